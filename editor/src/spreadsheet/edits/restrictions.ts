/** Checks that run before an edit writes anything, since Yjs cannot roll a transaction back. */
import { sumBy } from 'es-toolkit';

import {
  areOverlapping,
  containsArea,
  countCells,
  listPositions,
  MAX_COLUMN,
  MAX_ROW,
  type Area,
} from '../model/areas';
import type { Sheet } from '../model/Sheet';

export const MAX_CELL_COUNT = 200_000;
export const MAX_TEXT_LENGTH = 32_767;

export type RefusalReason =
  | 'protectedCell'
  | 'protectedSheet'
  | 'protectedWorkbook'
  | 'pivotTable'
  | 'dataTable'
  | 'arrayFormula'
  | 'tableRow'
  | 'mergeInTable'
  | 'mergedCells'
  | 'mergeLosesContent'
  | 'tooManyCells'
  | 'textTooLong'
  | 'formulaTooLong'
  | 'endOfSheet'
  | 'lastSheet'
  | 'linkedObjects'
  | 'invalidFormula'
  | 'argumentCount'
  | 'unknownSheet'
  | 'nothingToFill'
  | 'nothingToPaste'
  | 'nothingToSort'
  | 'noChartData';

export class EditRefusedError extends Error {
  constructor(readonly reason: RefusalReason) {
    super(`The edit was refused with reason=${reason}`);
  }
}

export function refuseIf(condition: unknown, reason: RefusalReason): void {
  if (condition) throw new EditRefusedError(reason);
}

export function requireUnprotected(sheet: Sheet): void {
  refuseIf(sheet.settings.isProtected, 'protectedSheet');
}

/** Lists the blocks of cells that must keep their shape. */
export function listFixedBlocks(sheet: Sheet): { reason: RefusalReason; area: Area }[] {
  const locks = sheet.settings.locks.flatMap(({ reason, area: storedArea }) => {
    const area = sheet.resolveArea(storedArea);
    return area ? { reason, area } : [];
  });
  return [
    ...locks,
    ...sheet.fixedArrays.map((area) => ({ reason: 'arrayFormula' as const, area })),
  ];
}

export function findContentRestriction(sheet: Sheet, area: Area): RefusalReason | undefined {
  if (sheet.settings.isProtected) {
    const isLocked =
      countCells(area) > MAX_CELL_COUNT ||
      listPositions(area).some((position) => !sheet.getStyle(position).isUnlocked);
    if (isLocked) return 'protectedCell';
  }
  return listFixedBlocks(sheet).find((block) => {
    const isReplaced = block.reason === 'arrayFormula' && containsArea(area, block.area);
    return areOverlapping(block.area, area) && !isReplaced;
  })?.reason;
}

export function requireEditableContent(sheet: Sheet, area: Area): void {
  const reason = findContentRestriction(sheet, area);
  if (reason) throw new EditRefusedError(reason);
}

/** Keeps the workbook within the size that the server can open again. */
export function requireCapacity(sheet: Sheet, area: Area): void {
  refuseIf(area.bottom > MAX_ROW || area.right > MAX_COLUMN, 'endOfSheet');
  const filledCount = sumBy(sheet.workbook.sheets, (entry) => entry.getMap('cells').size);
  const addedCount = countCells(area) - sheet.listEntries('cells', area).length;
  refuseIf(addedCount > 0 && filledCount + addedCount > MAX_CELL_COUNT, 'tooManyCells');
}
