import { describe, expect, it } from 'vitest';

import { formatArea } from '../model/areas';
import { resolveRule } from '../model/rules';
import {
  cloneWorkbook,
  createSheet,
  getConstant,
  getSheet,
  readInputs,
  setSheetSettings,
  synchronizeWorkbooks,
  toArea,
  typeInput,
} from '../testing/workbooks';
import { addSheet, deleteSheet, findSheetNameProblem, moveSheet, renameSheet } from './sheets';
import { findSortArea, sortRows } from './sort';
import { deleteLines, insertLines, mergeCells } from './structure';

const ASCENDING = { column: 1, isDescending: false };

describe('rows and columns', () => {
  it('extends a range over an inserted row', () => {
    const sheet = createSheet(['1'], ['2'], ['=SUMME(A1:A2)']);
    insertLines(sheet, 'row', 2, 2);
    expect(readInputs(sheet, 'A1:A5')).toEqual(['1', '', '', '2', '=SUMME(A1:A4)']);
  });

  it('turns a reference to a deleted column into an error', () => {
    const sheet = createSheet(['1', '2', '=A1+SUMME(A1:B1)']);
    deleteLines(sheet, 'column', 1, 1);
    expect(readInputs(sheet, 'B1')).toEqual(['=#BEZUG!+SUMME(A1:A1)']);
  });

  it('removes the cells of a deleted row from the document', () => {
    const sheet = createSheet(['Geheimnis']);
    deleteLines(sheet, 'row', 1, 1);
    expect(JSON.stringify(sheet.root.toJSON())).not.toContain('Geheimnis');
  });

  it('restores cells and references when a deletion is undone', () => {
    const sheet = createSheet(['1'], ['=A1']);
    sheet.workbook.edit(() => deleteLines(sheet, 'row', 1, 1));
    sheet.workbook.undoManager.undo();
    expect(readInputs(sheet, 'A1:A2')).toEqual(['1', '=A1']);
  });

  it('keeps a rule working after its first row is deleted', () => {
    const sheet = createSheet();
    deleteLines(sheet, 'row', 2, 2);
    const rule = { type: 'expression', areas: ['2,1,4,1'], formulas: ['\u00012,1\u0001>5'] };
    expect(resolveRule(rule, sheet)).toEqual({ areas: [toArea('A2:A3')], formulas: ['A2>5'] });
  });

  it('refuses a row inside a pivot table', () => {
    const sheet = setSheetSettings(createSheet(), {
      locks: [{ reason: 'pivotTable', area: '2,1,5,2' }],
    });
    expect(() => insertLines(sheet, 'row', 3, 1)).toThrow('pivotTable');
  });

  it('refuses to delete a part of an array formula', () => {
    const sheet = createSheet();
    sheet.getMap('cells').set('1,1', { formula: '{1;2}', mode: 'array', size: [2, 1] });
    expect(() => deleteLines(sheet, 'row', 2, 2)).toThrow('arrayFormula');
  });

  it('refuses to delete the header row of a table', () => {
    const table = {
      name: 'Liste',
      area: '1,1,4,2',
      headerRowCount: 1,
      totalsRowCount: 0,
      styles: {},
    };
    const sheet = setSheetSettings(createSheet(), { tables: [table] });
    expect(() => deleteLines(sheet, 'row', 1, 1)).toThrow('tableRow');
  });
});

describe('merging', () => {
  it('moves the only value into the first cell', () => {
    const sheet = createSheet(['', 'Titel']);
    mergeCells(sheet, toArea('A1:C1'));
    expect([sheet.merges.map(formatArea), readInputs(sheet, 'A1')]).toEqual([['A1:C1'], ['Titel']]);
  });

  it('refuses to hide a value', () => {
    expect(() => mergeCells(createSheet(['a', 'b']), toArea('A1:B1'))).toThrow('mergeLosesContent');
  });
});

describe('sorting', () => {
  it('orders numbers before text, in German order, with empty cells last', () => {
    const sheet = createSheet(['Zoe'], [''], ['Özil'], ['10'], ['anna'], ['9']);
    sortRows(sheet, toArea('A1:A6'), ASCENDING, getConstant);
    expect(readInputs(sheet, 'A1:A6')).toEqual(['9', '10', 'anna', 'Özil', 'Zoe', '']);
  });

  it('adjusts the formulas of moved rows and leaves the cells beside them', () => {
    const sheet = createSheet(['2', '=A1*$D$1', '', '7'], ['1', '=A2+1', '', '=A2']);
    sortRows(sheet, toArea('A1:B2'), ASCENDING, getConstant);
    expect(readInputs(sheet, 'A1:D2')).toEqual(['1', '=A1+1', '', '7', '2', '=A2*$D$1', '', '=A2']);
  });

  it('extends one column to its block, without the row of totals', () => {
    const sheet = createSheet(['b', '2'], ['a', '1'], ['Summe', '=SUMME(B1:B2)']);
    expect(formatArea(findSortArea(sheet, toArea('B:B')))).toBe('A1:B2');
  });

  it("keeps a co-editor's concurrent input in its row", () => {
    const sheet = createSheet(['Zoe'], ['Anna']);
    const other = cloneWorkbook(sheet.workbook);
    sortRows(sheet, toArea('A1:B2'), ASCENDING, getConstant);
    typeInput(getSheet(other), 'B1', 'Messwert von Zoe');
    synchronizeWorkbooks(sheet.workbook, other);
    expect(readInputs(sheet, 'A1:B2')).toEqual(['Anna', '', 'Zoe', 'Messwert von Zoe']);
  });
});

describe('sheets', () => {
  it('shows the new name in references', () => {
    const { workbook } = createSheet(['=Tabelle2!A1']);
    renameSheet(getSheet(workbook, 1), '7b');
    expect(readInputs(getSheet(workbook), 'A1')).toEqual(["='7b'!A1"]);
  });

  it('moves a sheet past its neighbour', () => {
    const sheet = createSheet();
    moveSheet(sheet, 1);
    expect(sheet.workbook.sheets.map(({ name }) => name)).toEqual(['Tabelle2', 'Tabelle1']);
  });

  it('restores a deleted sheet with its cells on undo', () => {
    const sheet = createSheet(['bleibt']);
    sheet.workbook.edit(() => deleteSheet(sheet));
    sheet.workbook.undoManager.undo();
    expect(readInputs(getSheet(sheet.workbook), 'A1')).toEqual(['bleibt']);
  });

  it('numbers sheets that co-editors added under one name', () => {
    const { workbook } = createSheet();
    const other = cloneWorkbook(workbook);
    [workbook, other].forEach((entry) => addSheet(entry, 'Tabelle'));
    synchronizeWorkbooks(workbook, other);
    expect(workbook.sheets.slice(2).map(({ name }) => name)).toEqual(['Tabelle3', 'Tabelle3 (2)']);
  });

  it.each([
    ['', 'length'],
    ['a/b', 'characters'],
    ['TABELLE2', 'duplicate'],
  ])('finds the problem of the name "%s"', (name, problem) => {
    expect(findSheetNameProblem(createSheet(), name)).toBe(problem);
  });
});
