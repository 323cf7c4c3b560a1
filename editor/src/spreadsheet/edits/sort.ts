import { isEqual, minBy, uniq } from 'es-toolkit';

import {
  areOverlapping,
  containsArea,
  getTopLeft,
  listLines,
  listPositions,
  spanLines,
  spanPositions,
  type Area,
  type Position,
} from '../model/areas';
import { findDataRegion, type ValueReader } from '../model/regions';
import { isFormula, type CellValue } from '../model/schema';
import { CELL_MAP_NAMES, type Sheet } from '../model/Sheet';
import { listReferencedAreas } from '../model/storedFormulas';
import { offsetContent, readContent, writeContent, writeEntry } from './cells';
import { listFixedBlocks, refuseIf, requireUnprotected } from './restrictions';

export interface SortOrder {
  column: number;
  isDescending: boolean;
}

const TYPE_ORDER = ['number', 'string', 'boolean', 'object'];
const collator = new Intl.Collator('de', { numeric: true });

/**
 * Returns the selection if it has several columns. Sorting one column alone would tear its rows
 * apart, so that gives the surrounding block, without the rows that sum it up.
 */
export function findSortArea(sheet: Sheet, selection: Area): Area {
  if (selection.left !== selection.right) return findDataRegion(sheet, selection);
  const firstFilled = minBy(sheet.listEntries('cells', selection), ({ row }) => row);
  const area = findDataRegion(sheet, spanPositions(firstFilled ?? getTopLeft(selection)));
  const isTotal = (position: Position): boolean => {
    const content = readContent(sheet, position);
    const ranges = isFormula(content) ? listReferencedAreas(content.formula, sheet) : [];
    const cellsAbove = {
      ...spanPositions(position),
      top: position.row - 2,
      bottom: position.row - 1,
    };
    return ranges.some((range) => range.sheet === sheet && containsArea(range.area, cellsAbove));
  };
  while (listPositions({ ...area, top: area.bottom }).some(isTotal) && area.bottom > area.top)
    area.bottom -= 1;
  const table = sheet.settings.tables.find((entry) => isEqual(sheet.resolveArea(entry.area), area));
  return { ...area, bottom: area.bottom - (table?.totalsRowCount ?? 0) };
}

/**
 * Sorts by moving whole rows to other slots, so that a co-editor's concurrent edit stays in its
 * row. Cells beside `area` are then moved back. Hidden rows keep their index, as in Excel.
 */
export function sortRows(sheet: Sheet, area: Area, order: SortOrder, getValue: ValueReader): void {
  requireUnprotected(sheet);
  for (const block of listFixedBlocks(sheet))
    refuseIf(areOverlapping(block.area, area), block.reason);
  refuseIf(
    sheet.merges.some((merge) => areOverlapping(merge, area)),
    'mergedCells',
  );
  const rows = listLines(area, 'row').filter((row) => !sheet.getLine('row', row).isHidden);
  refuseIf(rows.length < 2, 'nothingToSort');
  const sortedRows = rows
    .map((row) => ({ row, value: getValue(sheet, { row, column: order.column }) }))
    .sort((first, second) => compareValues(first.value, second.value, order.isDescending));
  moveRows(sheet, area, new Map(sortedRows.map(({ row }, index) => [row, rows[index] ?? row])));
}

/** Empty cells come last in both directions. */
function compareValues(
  first: CellValue = '',
  second: CellValue = '',
  isDescending: boolean,
): number {
  if (first === '' || second === '') return Number(first === '') - Number(second === '');
  const typeDifference = TYPE_ORDER.indexOf(typeof first) - TYPE_ORDER.indexOf(typeof second);
  const valueDifference =
    typeof first === 'string'
      ? collator.compare(first, String(second))
      : Number(first) - Number(second);
  return (typeDifference || valueDifference || 0) * (isDescending ? -1 : 1);
}

function moveRows(sheet: Sheet, area: Area, targetRows: Map<number, number>): void {
  const wholeRows = spanLines('row', area.top, area.bottom);
  const isBeside = (column: number): boolean => column < area.left || column > area.right;
  const formulas = sheet
    .listEntries('cells', wholeRows)
    .filter((position) => isFormula(sheet.getContent(position)))
    .map((position) => ({ position, content: readContent(sheet, position) }));
  const sideEntries = CELL_MAP_NAMES.flatMap((name) => {
    const columns = uniq(sheet.listEntries(name, wholeRows).map(({ column }) => column));
    return columns.filter(isBeside).flatMap((column) =>
      [...targetRows.keys()].map((row) => {
        // A deletion would lose against a concurrent sort's value, and duplicate that cell.
        const value = sheet.getMap(name).get(sheet.getKey({ row, column })) ?? null;
        return { name, position: { row, column }, value };
      }),
    );
  });

  const axis = sheet.axes.row;
  targetRows.forEach((target, row) =>
    sheet.getMap('rowSortKeys').set(axis.getId(row), axis.getSlot(target)),
  );
  sheet.invalidate('rowSortKeys');

  sideEntries.forEach(({ name, position, value }) => writeEntry(sheet, name, position, value));
  for (const { position, content } of formulas) {
    const row = isBeside(position.column) ? undefined : targetRows.get(position.row);
    const target = { ...position, row: row ?? position.row };
    writeContent(sheet, target, offsetContent(content, position, target));
  }
}
