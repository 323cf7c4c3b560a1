import { DIMENSIONS, type Area, type Dimension, type Position } from '../model/areas';
import type { Sheet } from '../model/Sheet';
import type { GridLayout } from './GridLayout';

/** Frozen lines that would cover more of a small screen than this scroll like the others. */
const MAX_FROZEN_FRACTION = 0.6;
/** The rendered area moves in steps of this many pixels, which bounds the new cells per frame. */
export const SCROLL_STEP = 96;
/** The rendered area extends at least this many pixels past the screen. */
const OVERSCAN = 192;

/** Pixels along the rows (vertically) and along the columns (horizontally). */
export type Lengths = Record<Dimension, number>;

/** A row or column of 0 stands for the header. */
export type GridTarget = Position;

/** The geometry of the scrolling element that shows a sheet. */
export class Viewport {
  /** The height of the column headers and the width of the row headers. */
  readonly headerSize: Lengths;
  readonly frozenCount: Position = { row: 0, column: 0 };
  readonly frozenSize: Lengths = { row: 0, column: 0 };

  constructor(
    sheet: Sheet,
    readonly layout: GridLayout,
    readonly size: Lengths,
  ) {
    const digitCount = Math.max(3, String(sheet.extent.row).length);
    this.headerSize = {
      row: Math.round(32 * layout.zoom),
      column: Math.round((13 + 8 * digitCount) * layout.zoom),
    };
    for (const dimension of DIMENSIONS) {
      const count = sheet.getFrozenCount(dimension);
      const frozenSize = layout[dimension].getStart(count + 1);
      if (frozenSize + this.headerSize[dimension] > size[dimension] * MAX_FROZEN_FRACTION) continue;
      this.frozenCount[dimension] = count;
      this.frozenSize[dimension] = frozenSize;
    }
  }

  /** Returns the scrolling cells to render after `steps` times `SCROLL_STEP` pixels. */
  getRenderedArea(steps: Lengths): Area {
    const findFirst = (dimension: Dimension): number =>
      this.layout[dimension].findIndex(
        this.frozenSize[dimension] + Math.max(0, steps[dimension] * SCROLL_STEP - OVERSCAN),
      );
    const findLast = (dimension: Dimension): number =>
      this.layout[dimension].findIndex(
        (steps[dimension] + 1) * SCROLL_STEP + OVERSCAN + this.size[dimension],
      );
    return {
      top: findFirst('row'),
      left: findFirst('column'),
      bottom: findLast('row'),
      right: findLast('column'),
    };
  }

  /** Without `includesHeaders`, a point on a header gives the nearest cell. */
  findTarget(
    scroller: HTMLElement,
    point: { clientX: number; clientY: number },
    includesHeaders = true,
  ): GridTarget {
    const bounds = scroller.getBoundingClientRect();
    const findIndex = (dimension: Dimension, distance: number, scrollOffset: number): number => {
      const offset = distance - this.headerSize[dimension];
      if (offset < 0 && includesHeaders) return 0;
      const isFrozen = Math.max(0, offset) < this.frozenSize[dimension];
      return this.layout[dimension].findIndex(isFrozen ? offset : offset + scrollOffset);
    };
    return {
      row: findIndex('row', point.clientY - bounds.top, scroller.scrollTop),
      column: findIndex('column', point.clientX - bounds.left, scroller.scrollLeft),
    };
  }

  scrollIntoView(scroller: HTMLElement, position: Position): void {
    const findOffset = (dimension: Dimension, current: number): number => {
      const index = position[dimension];
      if (index <= this.frozenCount[dimension]) return current;
      const lines = this.layout[dimension];
      const minimum = lines.getStart(index + 1) + this.headerSize[dimension] - this.size[dimension];
      return Math.min(
        Math.max(current, minimum),
        lines.getStart(index) - this.frozenSize[dimension],
      );
    };
    scroller.scrollTo(
      findOffset('column', scroller.scrollLeft),
      findOffset('row', scroller.scrollTop),
    );
  }
}
