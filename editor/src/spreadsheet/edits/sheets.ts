import { uuidv4 } from 'lib0/random';
import * as Y from 'yjs';

import { MAP_NAMES, type Sheet } from '../model/Sheet';
import {
  INVALID_SHEET_NAME_CHARACTERS,
  MAX_SHEET_NAME_LENGTH,
  type Workbook,
} from '../model/Workbook';
import { refuseIf } from './restrictions';

export type SheetNameProblem = 'length' | 'characters' | 'duplicate';

/** Returns an id for a sheet or a chart. It never equals one that the import assigns. */
export function createObjectId(): string {
  return `n${uuidv4().slice(-12)}`;
}

/** Appends a sheet whose name is `namePrefix` and a free number, and returns its id. */
export function addSheet(workbook: Workbook, namePrefix: string): string {
  requireUnlockedStructure(workbook);
  let number = workbook.sheets.length + 1;
  while (workbook.findSheetByName(namePrefix + number)) number += 1;
  const root = new Y.Map<unknown>(MAP_NAMES.map((name) => [name, new Y.Map()]));
  root.set('name', namePrefix + number);
  root.set('position', (workbook.sheets.at(-1)?.tabPosition ?? 0) + 1);
  const sheetId = createObjectId();
  workbook.sheetRoots.set(sheetId, root);
  return sheetId;
}

export function findSheetNameProblem(sheet: Sheet, name: string): SheetNameProblem | undefined {
  if (name.length === 0 || name.length > MAX_SHEET_NAME_LENGTH) return 'length';
  if (name.match(INVALID_SHEET_NAME_CHARACTERS)) return 'characters';
  const namesake = sheet.workbook.findSheetByName(name);
  return namesake && namesake.id !== sheet.id ? 'duplicate' : undefined;
}

export function renameSheet(sheet: Sheet, name: string): void {
  requireUnlockedStructure(sheet.workbook);
  sheet.root.set('name', name);
}

/** Moves the sheet past its visible neighbour. */
export function moveSheet(sheet: Sheet, step: -1 | 1): void {
  const { sheets, visibleSheets } = sheet.workbook;
  requireUnlockedStructure(sheet.workbook);
  const neighbor = visibleSheets[visibleSheets.indexOf(sheet) + step];
  if (!neighbor) return;
  const orderedSheets = sheets.filter((entry) => entry !== sheet);
  orderedSheets.splice(sheets.indexOf(neighbor), 0, sheet);
  orderedSheets.forEach((entry, position) => entry.root.set('position', position));
}

export function deleteSheet(sheet: Sheet): void {
  const { workbook } = sheet;
  requireUnlockedStructure(workbook);
  refuseIf(workbook.visibleSheets.length === 1, 'lastSheet');
  refuseIf(sheet.settings.hasLinkedObjects, 'linkedObjects');
  workbook.sheetRoots.delete(sheet.id);
}

function requireUnlockedStructure(workbook: Workbook): void {
  refuseIf(workbook.settings.isStructureLocked, 'protectedWorkbook');
}
