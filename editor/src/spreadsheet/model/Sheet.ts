import { memoize } from 'es-toolkit';
import type * as Y from 'yjs';

import {
  containsPosition,
  countCells,
  DIMENSIONS,
  hasWholeLines,
  listPositions,
  MAX_COLUMN,
  MAX_ROW,
  removeOverlaps,
  spanLines,
  spanPositions,
  spanSize,
  type Area,
  type Dimension,
  type Position,
} from './areas';
import { Axis } from './Axis';
import { isLineId } from './lineIds';
import * as schema from './schema';
import type { Workbook } from './Workbook';

/** The maps whose keys are `rowId,columnId`. */
export const CELL_MAP_NAMES = ['cells', 'storedValues', 'styles', 'annotations'] as const;
export const AXIS_MAP_NAMES = ['rowPresence', 'rowSortKeys', 'columnPresence'] as const;
export const MAP_NAMES = [
  ...CELL_MAP_NAMES,
  ...AXIS_MAP_NAMES,
  'rowProperties',
  'columnProperties',
  'merges',
  'drawings',
] as const;
export type MapName = (typeof MAP_NAMES)[number];
export type CellMapName = (typeof CELL_MAP_NAMES)[number];

interface CellIndex {
  extent: Position;
  fixedArrays: Map<string, Area>;
}

const parseSettings = schema.createParser(schema.sheetSettingsSchema);
const parseContent = schema.createParser(schema.objectContentSchema);
const parseError = schema.createParser(schema.errorSchema);
const parseStylePatch = schema.createParser(schema.stylePatchSchema);
const parseLine = schema.createParser(schema.lineSchema);
const parseAnnotation = schema.createParser(schema.annotationSchema);
const parseDrawing = schema.createParser(schema.drawingSchema);
const DEFAULT_SETTINGS = schema.sheetSettingsSchema.parse({});

function isPrimitiveValue(value: unknown): value is number | string | boolean {
  return Number.isFinite(value) || typeof value === 'string' || typeof value === 'boolean';
}

function readStyleReference(value: unknown): schema.StyleReference | undefined {
  return typeof value === 'number' ? value : parseStylePatch(value);
}

function readContent(value: unknown): schema.CellContent | undefined {
  return isPrimitiveValue(value) ? value : parseContent(value);
}

/** Reads one sheet of the Yjs document by position. The functions in ../edits write to it. */
export class Sheet {
  /** Unique in the workbook, which sets it. */
  name = '';
  private cachedAxes?: Record<Dimension, Axis>;
  private cachedMerges?: Area[];
  private cachedCellIndex?: CellIndex;

  constructor(
    readonly workbook: Workbook,
    readonly id: string,
    readonly root: Y.Map<unknown>,
  ) {}

  getMap(name: MapName): Y.Map<unknown> {
    return this.root.get(name) as Y.Map<unknown>;
  }

  get settings(): schema.SheetSettings {
    return parseSettings(this.root.get('settings')) ?? DEFAULT_SETTINGS;
  }

  get tabPosition(): number {
    const position = this.root.get('position');
    return Number.isFinite(position) ? Number(position) : 0;
  }

  get axes(): Record<Dimension, Axis> {
    const readEntries = (name: MapName): Map<string, unknown> => new Map(this.getMap(name));
    this.cachedAxes ??= {
      row: new Axis(readEntries('rowPresence'), readEntries('rowSortKeys'), MAX_ROW),
      column: new Axis(readEntries('columnPresence'), new Map(), MAX_COLUMN),
    };
    return this.cachedAxes;
  }

  /** No cell after this row or column has content. */
  get extent(): Position {
    return this.cellIndex.extent;
  }

  /** The areas of array formulas with a fixed size of more than one cell. */
  get fixedArrays(): Area[] {
    return [...this.cellIndex.fixedArrays.values()];
  }

  private get cellIndex(): CellIndex {
    if (!this.cachedCellIndex) {
      const index: CellIndex = { extent: { row: 1, column: 1 }, fixedArrays: new Map() };
      this.getMap('cells').forEach((value, key) => this.indexCell(index, key, value));
      this.cachedCellIndex = index;
    }
    return this.cachedCellIndex;
  }

  /** Concurrent edits can leave merges that overlap. */
  get merges(): Area[] {
    this.cachedMerges ??= removeOverlaps(
      [...this.getMap('merges').keys()].flatMap((key) => this.resolveArea(key) ?? []),
    );
    return this.cachedMerges;
  }

  get drawings(): Map<string, schema.Drawing> {
    const drawings = new Map<string, schema.Drawing>();
    // The ids of imported drawings count up in stacking order.
    const ids = [...this.getMap('drawings').keys()].sort();
    for (const id of ids.sort((first, second) => first.length - second.length)) {
      const drawing = parseDrawing(this.getMap('drawings').get(id));
      if (drawing) drawings.set(id, drawing);
    }
    return drawings;
  }

  /** Discards what was derived from the map `name`, of which `keys` changed. */
  invalidate(name: MapName, keys: Iterable<string> = []): void {
    if (name === 'cells') this.indexCells(keys);
    if (name === 'merges') this.cachedMerges = undefined;
    if (AXIS_MAP_NAMES.some((axisName) => axisName === name)) {
      this.cachedAxes = this.cachedMerges = this.cachedCellIndex = undefined;
    }
  }

  /** Takes changed or spilled cells into `extent` and `fixedArrays`. */
  indexCells(cellKeys: Iterable<string>): void {
    if (!this.cachedCellIndex) return;
    const cells = this.getMap('cells');
    for (const key of cellKeys) this.indexCell(this.cachedCellIndex, key, cells.get(key));
  }

  private indexCell({ extent, fixedArrays }: CellIndex, key: string, value: unknown): void {
    const position = this.findPosition(key);
    if (!position) return;
    extent.row = Math.max(extent.row, position.row);
    extent.column = Math.max(extent.column, position.column);
    const content = parseContent(value);
    const size = schema.isFormula(content) && content.mode === 'array' ? content.size : undefined;
    if (size && size[0] * size[1] > 1) fixedArrays.set(key, spanSize(position, ...size));
    else fixedArrays.delete(key);
  }

  getKey(position: Position, axes = this.axes): string {
    return `${axes.row.getId(position.row)},${axes.column.getId(position.column)}`;
  }

  findPosition(cellKey: string): Position | undefined {
    const separatorIndex = cellKey.indexOf(',');
    const row = this.axes.row.findIndex(cellKey.slice(0, separatorIndex));
    const column = this.axes.column.findIndex(cellKey.slice(separatorIndex + 1));
    return row && column && separatorIndex > 0 ? { row, column } : undefined;
  }

  /** Returns the positions in `area` that have an entry in the map `name`. */
  listEntries(name: CellMapName, area: Area): Position[] {
    const map = this.getMap(name);
    if (countCells(area) < MAX_COLUMN) {
      return listPositions(area).filter((position) => map.has(this.getKey(position)));
    }
    const positions: Position[] = [];
    map.forEach((_value, key) => {
      const position = this.findPosition(key);
      if (position && containsPosition(area, position)) positions.push(position);
    });
    return positions;
  }

  /** Returns a form of `area` that follows later insertions and deletions. */
  encodeArea(area: Area): string {
    const getRowSlot = (row: number): string =>
      hasWholeLines(area, 'column') ? '' : this.axes.row.getSlot(row);
    const getColumnSlot = (column: number): string =>
      hasWholeLines(area, 'row') ? '' : this.axes.column.getSlot(column);
    const { top, left, bottom, right } = area;
    return [getRowSlot(top), getColumnSlot(left), getRowSlot(bottom), getColumnSlot(right)].join();
  }

  /** Returns undefined if all rows or all columns of the stored area were deleted. */
  resolveArea(storedArea: string): Area | undefined {
    const [top = '', left = '', bottom = top, right = left] = storedArea.split(',');
    const rows = this.resolveSpan('row', top, bottom);
    const columns = this.resolveSpan('column', left, right);
    if (!rows || !columns) return undefined;
    return spanPositions(
      { row: rows[0], column: columns[0] },
      { row: rows[1], column: columns[1] },
    );
  }

  /** Two empty coordinates stand for every line. */
  resolveSpan(dimension: Dimension, first: string, last: string): [number, number] | undefined {
    const axis = this.axes[dimension];
    if (!first && !last) return [1, axis.maxIndex];
    const [firstSlot, lastSlot] = [first.replace('$', ''), last.replace('$', '')];
    return isLineId(firstSlot) && isLineId(lastSlot)
      ? axis.findSpan(firstSlot, lastSlot)
      : undefined;
  }

  getContent(position: Position): schema.CellContent | undefined {
    return readContent(this.getMap('cells').get(this.getKey(position)));
  }

  /** Visits every filled cell, several times faster than `getContent` for each position. */
  forEachContent(
    visit: (content: schema.CellContent | undefined, position: Position) => void,
  ): void {
    this.getMap('cells').forEach((value, key) => {
      const position = this.findPosition(key);
      if (position) visit(readContent(value), position);
    });
  }

  /** Returns the result that the imported file holds for a formula or a spilled cell. */
  getStoredValue(position: Position): schema.CellValue | undefined {
    const value = this.getMap('storedValues').get(this.getKey(position));
    return isPrimitiveValue(value) ? value : parseError(value);
  }

  getStyle(position: Position): schema.CellStyle {
    return this.resolveStyle(this.getStyleReference(position));
  }

  /** Returns the filled cells whose style satisfies `isMatch`. */
  findCellsByStyle(isMatch: (style: schema.CellStyle) => boolean): Position[] {
    const isMatchingReference = memoize(
      (reference: schema.StyleReference | undefined) =>
        reference !== undefined && isMatch(this.resolveStyle(reference)),
    );
    const lines = DIMENSIONS.flatMap((dimension) => [
      ...this.getMap(`${dimension}Properties`).values(),
    ]);
    const inheritedStyles = [
      0,
      this.settings.trailingColumns?.style,
      ...lines.map((line) => parseLine(line)?.style),
    ];
    if (inheritedStyles.some(isMatchingReference)) {
      return this.listEntries('cells', spanLines('row', 1, MAX_ROW)).filter((position) =>
        isMatchingReference(this.getStyleReference(position)),
      );
    }
    const cells = this.getMap('cells');
    const keys: string[] = [];
    this.getMap('styles').forEach((value, key) => {
      if (isMatchingReference(readStyleReference(value)) && cells.has(key)) keys.push(key);
    });
    return keys.flatMap((key) => this.findPosition(key) ?? []);
  }

  private resolveStyle(reference: schema.StyleReference): schema.CellStyle {
    const { styles } = this.workbook.settings;
    if (typeof reference === 'number') return styles[reference] ?? {};
    return { ...styles[reference.base], ...reference };
  }

  getStyleReference(position: Position): schema.StyleReference {
    const style = this.getMap('styles').get(this.getKey(position));
    return readStyleReference(style) ?? this.getInheritedStyle(position);
  }

  getInheritedStyle({ row, column }: Position): schema.StyleReference {
    return this.getLine('row', row).style ?? this.getLine('column', column).style ?? 0;
  }

  getLine(dimension: Dimension, index: number): schema.LineProperties {
    const lineId = this.axes[dimension].getId(index);
    const properties = parseLine(this.getMap(`${dimension}Properties`).get(lineId));
    const trailing = dimension === 'column' ? this.settings.trailingColumns : undefined;
    return properties ?? (trailing && Number(lineId) >= trailing.start ? trailing : {});
  }

  getAnnotation(position: Position): schema.Annotation | undefined {
    return parseAnnotation(this.getMap('annotations').get(this.getKey(position)));
  }

  getFrozenCount(dimension: Dimension): number {
    const slot = this.root.get(dimension === 'row' ? 'frozenRow' : 'frozenColumn');
    const axis = this.axes[dimension];
    return isLineId(slot) ? axis.findEnd(slot) % axis.maxIndex : 0;
  }

  /** Returns the merged area around `position`, or the cell alone. */
  getCellArea(position: Position): Area {
    return (
      this.merges.find((merge) => containsPosition(merge, position)) ?? spanPositions(position)
    );
  }
}
