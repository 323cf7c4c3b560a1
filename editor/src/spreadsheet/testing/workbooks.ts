/** Helpers for the tests of this directory. */
import * as Y from 'yjs';

import { enterCellInput, formatCellInput, parseCellInput, pasteText } from '../edits/input';
import { addSheet } from '../edits/sheets';
import { getTopLeft, listPositions, type Area, type Position } from '../model/areas';
import type { ValueReader } from '../model/regions';
import type { Sheet } from '../model/Sheet';
import { parseArea } from '../model/storedFormulas';
import { Workbook } from '../model/Workbook';
import type { Notation } from '../notation/numberFormats';

export const GERMAN: Notation = { language: 'de' };
export const ENGLISH: Notation = { language: 'en' };

export function toArea(reference: string): Area {
  const area = parseArea(reference);
  if (!area) throw new Error(`reference=${reference} is not in A1 notation`);
  return area;
}

export function toPosition(reference: string): Position {
  return getTopLeft(toArea(reference));
}

export function getSheet(workbook: Workbook, index = 0): Sheet {
  const sheet = workbook.sheets[index];
  if (!sheet) throw new Error(`The workbook has no sheet at index=${index}`);
  return sheet;
}

/** Returns the first of two sheets, with `rows` typed by a German user. */
export function createSheet(...rows: string[][]): Sheet {
  const workbook = new Workbook(new Y.Doc());
  addSheet(workbook, 'Tabelle');
  addSheet(workbook, 'Tabelle');
  const sheet = getSheet(workbook);
  rows.forEach((fields, index) =>
    pasteText(sheet, { row: index + 1, column: 1 }, fields.join('\t'), GERMAN),
  );
  return sheet;
}

export function cloneWorkbook(workbook: Workbook, clientId?: number): Workbook {
  const document = new Y.Doc();
  Y.applyUpdate(document, Y.encodeStateAsUpdate(workbook.document));
  document.clientID = clientId ?? document.clientID;
  return new Workbook(document);
}

export function synchronizeWorkbooks(...workbooks: Workbook[]): void {
  const updates = workbooks.map(({ document }) => Y.encodeStateAsUpdate(document));
  workbooks.forEach(({ document }) => updates.forEach((update) => Y.applyUpdate(document, update)));
}

export function typeInput(sheet: Sheet, reference: string, input: string, notation = GERMAN): void {
  const position = toPosition(reference);
  sheet.workbook.edit(() =>
    enterCellInput(sheet, position, parseCellInput(sheet, position, input, notation)),
  );
}

/** Returns what the formula bar shows for each cell, row by row. */
export function readInputs(sheet: Sheet, reference: string, notation = GERMAN): string[] {
  return listPositions(toArea(reference)).map((position) =>
    formatCellInput(sheet, position, notation),
  );
}

/** Replaces the imported settings of `sheet`, and returns the sheet's new object. */
export function setSheetSettings(sheet: Sheet, settings: object): Sheet {
  sheet.root.set('settings', settings);
  return getSheet(
    sheet.workbook,
    sheet.workbook.sheets.findIndex(({ id }) => id === sheet.id),
  );
}

export const getConstant: ValueReader = (sheet, position) => {
  const content = sheet.getContent(position);
  return typeof content === 'object' ? undefined : content;
};
