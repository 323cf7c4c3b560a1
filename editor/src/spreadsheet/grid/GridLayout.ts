import { clamp } from 'es-toolkit';
import { sortedIndex, sortedLastIndex } from 'es-toolkit/compat';

import type { Area } from '../model/areas';

export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The pixel offsets of rows or columns, of which most have the default size. */
export class LineLayout {
  private readonly defaultSize: number;
  /** The lines with a size of their own, in ascending order, and where each of them ends. */
  private readonly indexes: number[] = [];
  private readonly ends: number[] = [];

  constructor(
    sizes: Map<number, number>,
    defaultSize: number,
    zoom: number,
    private readonly maxIndex: number,
  ) {
    this.defaultSize = Math.max(1, Math.round(defaultSize * zoom));
    for (const [index, size] of [...sizes].sort(([first], [second]) => first - second)) {
      this.ends.push(this.getStart(index) + Math.round(size * zoom));
      this.indexes.push(index);
    }
  }

  getStart(index: number): number {
    const previous = sortedIndex(this.indexes, index) - 1;
    return (
      (this.ends[previous] ?? 0) + (index - 1 - (this.indexes[previous] ?? 0)) * this.defaultSize
    );
  }

  getSize(first: number, last = first): number {
    return this.getStart(last + 1) - this.getStart(first);
  }

  findIndex(offset: number): number {
    const previous = sortedLastIndex(this.ends, offset) - 1;
    const defaultCount = Math.floor((offset - (this.ends[previous] ?? 0)) / this.defaultSize);
    const index = (this.indexes[previous] ?? 0) + 1 + defaultCount;
    return clamp(index, 1, this.indexes[previous + 1] ?? this.maxIndex);
  }
}

export class GridLayout {
  constructor(
    readonly row: LineLayout,
    readonly column: LineLayout,
    readonly zoom: number,
  ) {}

  getRectangle({ top, left, bottom, right }: Area): Rectangle {
    return {
      left: this.column.getStart(left),
      top: this.row.getStart(top),
      width: this.column.getSize(left, right),
      height: this.row.getSize(top, bottom),
    };
  }
}
