import { isEqual } from 'es-toolkit';

import {
  areOverlapping,
  countCells,
  limitArea,
  listLines,
  listPositions,
  uniteAreas,
  type Area,
  type Position,
} from './areas';
import type { CellValue } from './schema';
import type { Sheet } from './Sheet';

/** Returns a constant, or the result of a formula. */
export type ValueReader = (sheet: Sheet, position: Position) => CellValue | undefined;

/** Grows `area` until it cuts through no merged cell. */
export function includeMerges(sheet: Sheet, area: Area): Area {
  const grown = sheet.merges
    .filter((merge) => areOverlapping(merge, area))
    .reduce(uniteAreas, area);
  return isEqual(grown, area) ? area : includeMerges(sheet, grown);
}

/** Returns the used part of `selection`, or for a single cell the filled block around it. */
export function findDataRegion(sheet: Sheet, selection: Area): Area {
  if (countCells(selection) > 1) return limitArea(selection, sheet.extent);
  const region = { ...selection };
  const hasContent = (edge: Partial<Area>): boolean =>
    listPositions({ ...region, ...edge }).some((entry) => sheet.getContent(entry) !== undefined);
  const hasRow = (row: number): boolean => row >= 1 && hasContent({ top: row, bottom: row });
  const hasColumn = (column: number): boolean =>
    column >= 1 && hasContent({ left: column, right: column });
  for (let previousCount = 0; previousCount < countCells(region);) {
    previousCount = countCells(region);
    while (hasColumn(region.left - 1)) region.left -= 1;
    while (hasColumn(region.right + 1)) region.right += 1;
    while (hasRow(region.top - 1)) region.top -= 1;
    while (hasRow(region.bottom + 1)) region.bottom += 1;
  }
  return region;
}

/** A header is a first row of text that is frozen, or set off by its type or weight. */
export function hasHeaderRow(sheet: Sheet, area: Area, getValue: ValueReader): boolean {
  const columns = listLines(area, 'column');
  const isNumber = (row: number, column: number): boolean =>
    typeof getValue(sheet, { row, column }) === 'number';
  const isBold = (row: number, column: number): boolean =>
    Boolean(sheet.getStyle({ row, column }).isBold);
  if (area.top === area.bottom || columns.some((column) => isNumber(area.top, column)))
    return false;
  return (
    sheet.getFrozenCount('row') === area.top ||
    columns.some(
      (column) =>
        isNumber(area.top + 1, column) ||
        (isBold(area.top, column) && !isBold(area.top + 1, column)),
    )
  );
}
