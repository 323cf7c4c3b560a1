import { range } from 'es-toolkit';

import { createRecord, insertEntry, type SharedRecord } from './entries';
import type { Presentation } from './Presentation';
import { createEmptyText, getFirstParagraphAttributes } from './sharedText';
import type { Cell, Table, Track } from './snapshots';

const ROW_HEIGHT = 56;

export type Axis = 'rows' | 'columns';

/** A visible cell with the index and number of the rows and columns that it covers. */
export interface GridCell {
  id: string;
  /** Missing where one person's new row crosses another's new column. */
  cell?: Cell;
  start: Record<Axis, number>;
  span: Record<Axis, number>;
}

export function createTableFields(
  { rowCount, columnCount }: { rowCount: number; columnCount: number },
  width: number,
): { fields: Table['collections']; height: number } {
  const createTracks = (count: number, size: number) =>
    createRecord(range(count).map((position) => createRecord({ position, size })));
  const cells = createRecord();
  for (const rowIndex of range(rowCount)) {
    for (const columnIndex of range(columnCount)) {
      cells.set(getCellId(String(rowIndex), String(columnIndex)), createCell());
    }
  }
  const rows = createTracks(rowCount, ROW_HEIGHT);
  const columns = createTracks(columnCount, width / columnCount);
  return { fields: { rows, columns, cells }, height: rowCount * ROW_HEIGHT };
}

/** Returns the cells of each row, without those that a merged cell covers. */
export function computeGrid({ rows, columns, cells }: Table): GridCell[][] {
  const coveredIds = new Set<string>();
  return rows.map((row, rowIndex) =>
    columns.flatMap((column, columnIndex) => {
      const id = getCellId(row.id, column.id);
      if (coveredIds.has(id)) return [];
      const cell = cells.get(id);
      const coveredRows = rows.slice(rowIndex, rowIndex + (cell?.rowSpan ?? 1));
      const coveredColumns = columns.slice(columnIndex, columnIndex + (cell?.columnSpan ?? 1));
      for (const { id: rowId } of coveredRows) {
        for (const { id: columnId } of coveredColumns) coveredIds.add(getCellId(rowId, columnId));
      }
      const span = { rows: coveredRows.length, columns: coveredColumns.length };
      return [{ id, cell, start: { rows: rowIndex, columns: columnIndex }, span }];
    }),
  );
}

/** Returns whether a merged cell crosses the boundary before the row or column at `index`. */
export function isBoundaryMerged(table: Table, axis: Axis, index: number): boolean {
  return computeGrid(table)
    .flat()
    .some(({ start, span }) => start[axis] < index && index < start[axis] + span[axis]);
}

/** Inserts a row or column at `index` with the format of `model`. The table keeps its width. */
export function insertTrack(
  presentation: Presentation,
  table: Table,
  axis: Axis,
  { index, model }: { index: number; model: Track },
): void {
  presentation.applyEdit(() => {
    const width = table.columns.reduce((sum, column) => sum + column.size, 0);
    const scale = axis === 'columns' ? width / (width + model.size) : 1;
    const record = createRecord({ size: model.size * scale });
    const trackId = insertEntry(table.collections[axis], table[axis], index, record);
    if (axis === 'columns') scaleTracks(table.columns, width, width * scale);
    const modelCells = getTrackCellIds(table, axis, model.id).map((id) => table.cells.get(id));
    getTrackCellIds(table, axis, trackId).forEach((cellId, cellIndex) => {
      table.collections.cells.set(cellId, createCell(modelCells[cellIndex]));
    });
  });
}

export function deleteTrack(presentation: Presentation, table: Table, axis: Axis, track: Track) {
  presentation.applyEdit(() => {
    table.collections[axis].delete(track.id);
    for (const id of getTrackCellIds(table, axis, track.id)) table.collections.cells.delete(id);
  });
}

export function ensureCell(presentation: Presentation, table: Table, cellId: string): void {
  if (table.cells.has(cellId)) return;
  presentation.applyEdit(() => table.collections.cells.set(cellId, createCell()));
}

export function scaleTracks(tracks: Track[], totalSize: number, targetSize: number): void {
  if (targetSize === totalSize) return;
  for (const { record, size } of tracks) {
    const share = totalSize > 0 ? size / totalSize : 1 / tracks.length;
    record.set('size', share * targetSize);
  }
}

function getCellId(rowId: string, columnId: string): string {
  return `${rowId}:${columnId}`;
}

function getTrackCellIds(table: Table, axis: Axis, trackId: string): string[] {
  return axis === 'rows'
    ? table.columns.map((column) => getCellId(trackId, column.id))
    : table.rows.map((row) => getCellId(row.id, trackId));
}

function createCell(model?: Cell): SharedRecord {
  const text = createEmptyText(model && getFirstParagraphAttributes(model.text));
  return createRecord({ source: model?.source, format: model?.format, fill: model?.fill, text });
}
