import { expect, it } from 'vitest';

import { addSheet } from '../edits/sheets';
import { insertLines } from '../edits/structure';
import {
  cloneWorkbook,
  createSheet,
  getSheet,
  readInputs,
  synchronizeWorkbooks,
  typeInput,
} from '../testing/workbooks';
import { DIMENSIONS } from './areas';

function typeAsCoEditor(workbook, sheetIndex, reference) {
  const coEditor = cloneWorkbook(workbook);
  typeInput(getSheet(coEditor, sheetIndex), reference, 'Ben');
  synchronizeWorkbooks(workbook, coEditor);
}

it.each(DIMENSIONS)(
  'keeps an inserted %s on undo once a co-editor has typed into it',
  (dimension) => {
    const sheet = createSheet(['Anna']);
    sheet.workbook.edit(() => insertLines(sheet, dimension, 1, 1));
    typeAsCoEditor(sheet.workbook, 0, 'A1');
    sheet.workbook.undoManager.undo();
    expect(readInputs(sheet, 'A1')).toEqual(['Ben']);
  },
);

it('keeps an added sheet on undo once a co-editor has typed into it', () => {
  const { workbook } = createSheet();
  workbook.edit(() => addSheet(workbook, 'Tabelle'));
  typeAsCoEditor(workbook, 2, 'A1');
  workbook.undoManager.undo();
  expect(readInputs(getSheet(workbook, 2), 'A1')).toEqual(['Ben']);
});

it('removes an inserted row on undo if a co-editor has typed elsewhere', () => {
  const sheet = createSheet(['Anna']);
  sheet.workbook.edit(() => insertLines(sheet, 'row', 1, 1));
  typeAsCoEditor(sheet.workbook, 0, 'A3');
  sheet.workbook.undoManager.undo();
  expect(readInputs(sheet, 'A1:A2')).toEqual(['Anna', 'Ben']);
});
