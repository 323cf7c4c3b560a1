import { range } from 'es-toolkit';

import { MAX_COLUMN, type Dimension, type Position } from '../model/areas';
import { isFormula, isRichText, type CellStyle } from '../model/schema';
import type { MapName, Sheet } from '../model/Sheet';
import type { Workbook, WorkbookChange } from '../model/Workbook';
import { GridLayout, LineLayout } from './GridLayout';
import {
  CELL_PADDING,
  countWrappedLines,
  getDefaultLineSize,
  getFont,
  getFontSize,
  LINE_HEIGHT,
  PIXELS_PER_UNIT,
} from './metrics';

const VERTICAL_PADDING = 8;
const MAX_ROW_HEIGHT = 409 * PIXELS_PER_UNIT.row;
/** Up to this many changed cells, only their rows are measured again. */
const MAX_REMEASURED_CELLS = 20;
const UNRELATED_MAP_NAMES: MapName[] = ['storedValues', 'annotations', 'drawings'];

interface Measurement {
  sheet: Sheet;
  columns: LineLayout;
  /** The rows whose content needs more than the default height. */
  contentHeights: Map<number, number>;
}

/** Holds the layout of the sheet on screen, since measuring a large one takes several frames. */
export class LayoutCache {
  private measurement?: Measurement;
  private layout?: GridLayout;

  constructor(workbook: Workbook) {
    workbook.subscribe((change) => {
      if (change.maps.some((entry) => this.isAffectedBy(entry))) this.clear();
    });
  }

  getLayout(sheet: Sheet, zoom: number): GridLayout {
    if (this.measurement?.sheet !== sheet) {
      const columns = createLineLayout(sheet, 'column', new Map(), 1);
      const defaultHeight = getDefaultLineSize(sheet, 'row');
      const positions = sheet.findCellsByStyle((style) => canExceedHeight(style, defaultHeight));
      const contentHeights = measureRows(sheet, positions, columns);
      this.measurement = { sheet, columns, contentHeights };
      this.layout = undefined;
    }
    if (this.layout?.zoom !== zoom) {
      const rows = createLineLayout(sheet, 'row', this.measurement.contentHeights, zoom);
      this.layout = new GridLayout(rows, createLineLayout(sheet, 'column', new Map(), zoom), zoom);
    }
    return this.layout;
  }

  clear(): void {
    this.measurement = undefined;
  }

  private isAffectedBy({ sheet, name, keys }: WorkbookChange['maps'][number]): boolean {
    if (sheet !== this.measurement?.sheet || UNRELATED_MAP_NAMES.includes(name)) return false;
    if ((name !== 'cells' && name !== 'styles') || keys.size > MAX_REMEASURED_CELLS) return true;
    const { columns, contentHeights } = this.measurement;
    return [...keys]
      .flatMap((key) => sheet.findPosition(key) ?? [])
      .some(({ row }) => {
        const area = { top: row, left: 1, bottom: row, right: sheet.extent.column };
        return (
          measureRows(sheet, sheet.listEntries('cells', area), columns).get(row) !==
          contentHeights.get(row)
        );
      });
  }
}

function createLineLayout(
  sheet: Sheet,
  dimension: Dimension,
  contentSizes: Map<number, number>,
  zoom: number,
): LineLayout {
  const defaultSize = getDefaultLineSize(sheet, dimension);
  const sizes = new Map(contentSizes);
  const axis = sheet.axes[dimension];
  const indexes = [...sheet.getMap(`${dimension}Properties`).keys()].flatMap(
    (id) => axis.findIndex(id) ?? [],
  );
  const trailing = dimension === 'column' ? sheet.settings.trailingColumns : undefined;
  const trailingIndexes = trailing
    ? range(axis.findStart(String(trailing.start)), MAX_COLUMN + 1)
    : [];
  for (const index of [...indexes, ...trailingIndexes]) {
    const { size, isCustomSize, isHidden } = sheet.getLine(dimension, index);
    const isFixed = size !== undefined && (isCustomSize || dimension === 'column');
    const minimum = isFixed ? 0 : (contentSizes.get(index) ?? defaultSize);
    sizes.set(index, isHidden ? 0 : Math.max(minimum, (size ?? 0) * PIXELS_PER_UNIT[dimension]));
  }
  return new LineLayout(sizes, defaultSize, zoom, axis.maxIndex);
}

function measureRows(
  sheet: Sheet,
  positions: Position[],
  columns: LineLayout,
): Map<number, number> {
  const defaultHeight = getDefaultLineSize(sheet, 'row');
  const heights = new Map<number, number>();
  for (const position of positions) {
    const height = Math.min(measureCell(sheet, position, columns, defaultHeight), MAX_ROW_HEIGHT);
    if (height > (heights.get(position.row) ?? defaultHeight)) heights.set(position.row, height);
  }
  return heights;
}

function canExceedHeight(style: CellStyle, height: number): boolean {
  return Boolean(style.isWrapped) || getFontSize(style) * LINE_HEIGHT + VERTICAL_PADDING > height;
}

function measureCell(
  sheet: Sheet,
  position: Position,
  columns: LineLayout,
  defaultHeight: number,
): number {
  const style = sheet.getStyle(position);
  const lineHeight = getFontSize(style) * LINE_HEIGHT;
  if (!canExceedHeight(style, defaultHeight)) return 0;
  const area = sheet.getCellArea(position);
  if (area.top !== area.bottom || style.rotation) return 0;
  const content = sheet.getContent(position);
  const value = isFormula(content) ? sheet.getStoredValue(position) : content;
  const text = isRichText(value) ? value.text : value;
  const width = columns.getSize(area.left, area.right) - 2 * CELL_PADDING;
  const isWrapped = style.isWrapped && typeof text === 'string' && width > 0;
  const lineCount = isWrapped ? countWrappedLines(text, getFont(style, sheet, 1), width) : 1;
  return Math.ceil(lineCount * lineHeight + VERTICAL_PADDING);
}
