import {
  areOverlapping,
  containsArea,
  getLineSpan,
  getTopLeft,
  listLines,
  spanLines,
  spanPositions,
  type Area,
  type Dimension,
} from '../model/areas';
import { createLineIds } from '../model/lineIds';
import type { LineProperties } from '../model/schema';
import { CELL_MAP_NAMES, type Sheet } from '../model/Sheet';
import { deleteEntries, unmergeCells, updateLine, writeStyle } from './cells';
import { moveCells } from './clipboard';
import {
  listFixedBlocks,
  refuseIf,
  requireEditableContent,
  requireUnprotected,
} from './restrictions';

/** Inserts `count` lines before `index`. They take the format of the line at `templateIndex`. */
export function insertLines(
  sheet: Sheet,
  dimension: Dimension,
  index: number,
  count: number,
  templateIndex = index,
): void {
  requireUnprotected(sheet);
  const axis = sheet.axes[dimension];
  refuseIf(Math.max(sheet.extent[dimension], index - 1) + count > axis.maxIndex, 'endOfSheet');
  for (const { reason, area } of listFixedBlocks(sheet)) {
    const [first, last] = getLineSpan(area, dimension);
    refuseIf(first < index && index <= last, reason);
  }
  const properties = { ...sheet.getLine(dimension, templateIndex), isHidden: false };
  const styles = sheet
    .listEntries('styles', spanLines(dimension, templateIndex, templateIndex))
    .map((position) => ({ position, style: sheet.getStyleReference(position) }));

  setPresence(
    sheet,
    dimension,
    createLineIds(axis.getSlot(index - 1), axis.getSlot(index), count),
    true,
  );
  for (let line = index; line < index + count; line += 1) {
    updateLine(sheet, dimension, line, properties);
    styles.forEach(({ position, style }) =>
      writeStyle(sheet, { ...position, [dimension]: line }, style),
    );
  }
}

export function deleteLines(sheet: Sheet, dimension: Dimension, first: number, last: number): void {
  requireUnprotected(sheet);
  const lines = spanLines(dimension, first, last);
  requireEditableContent(sheet, lines);
  requireIntactTables(sheet, dimension, lines);
  deleteEntries(sheet, CELL_MAP_NAMES, lines);
  const lineIds = listLines(lines, dimension).map((index) => sheet.axes[dimension].getId(index));
  setPresence(sheet, dimension, lineIds, false);
}

export function updateLines(
  sheet: Sheet,
  dimension: Dimension,
  area: Area,
  changes: LineProperties,
): void {
  requireUnprotected(sheet);
  listLines(area, dimension).forEach((index) => updateLine(sheet, dimension, index, changes));
}

export function freezeLines(sheet: Sheet, dimension: Dimension, count: number): void {
  const key = dimension === 'row' ? 'frozenRow' : 'frozenColumn';
  sheet.root.set(key, sheet.axes[dimension].getSlot(count));
}

export function mergeCells(sheet: Sheet, area: Area): void {
  requireUnprotected(sheet);
  for (const block of listFixedBlocks(sheet))
    refuseIf(areOverlapping(block.area, area), block.reason);
  const tableAreas = sheet.settings.tables.flatMap((table) => sheet.resolveArea(table.area) ?? []);
  refuseIf(
    tableAreas.some((tableArea) => areOverlapping(tableArea, area)),
    'mergeInTable',
  );
  const [filled, ...otherFilled] = sheet
    .listEntries('cells', area)
    .filter((position) => sheet.getContent(position) !== undefined);
  refuseIf(otherFilled.length > 0, 'mergeLosesContent');
  unmergeCells(sheet, area);
  if (filled) moveCells({ sheet, area: spanPositions(filled) }, sheet, getTopLeft(area));
  sheet.getMap('merges').set(sheet.encodeArea(area), true);
}

function setPresence(
  sheet: Sheet,
  dimension: Dimension,
  lineIds: string[],
  isPresent: boolean,
): void {
  lineIds.forEach((lineId) => sheet.getMap(`${dimension}Presence`).set(lineId, isPresent));
  sheet.invalidate(`${dimension}Presence`);
}

function requireIntactTables(sheet: Sheet, dimension: Dimension, deleted: Area): void {
  for (const table of sheet.settings.tables) {
    const area = sheet.resolveArea(table.area);
    if (!area || !areOverlapping(area, deleted) || containsArea(deleted, area)) continue;
    const firstDataRow = area.top + table.headerRowCount;
    const lastDataRow = area.bottom - table.totalsRowCount;
    const losesRequiredRow =
      (table.headerRowCount > 0 && deleted.top < firstDataRow) ||
      (table.totalsRowCount > 0 && deleted.bottom > lastDataRow) ||
      (deleted.top <= firstDataRow && deleted.bottom >= lastDataRow);
    refuseIf(dimension === 'row' && losesRequiredRow, 'tableRow');
  }
}
