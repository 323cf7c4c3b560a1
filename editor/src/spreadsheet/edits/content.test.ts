import { describe, expect, it } from 'vitest';

import { renderFormula } from '../model/storedFormulas';
import { getFormatKind } from '../notation/numberFormats';
import {
  createSheet,
  ENGLISH,
  GERMAN,
  getConstant,
  getSheet,
  readInputs,
  setSheetSettings,
  toArea,
  toPosition,
  typeInput,
} from '../testing/workbooks';
import { buildSeries } from './charts';
import { copyCells, moveCells, pasteCells } from './clipboard';
import { fillCells } from './fill';
import { pasteText } from './input';
import { applyBorder, applyStyle } from './styles';

describe('input', () => {
  it('shows a German formula in English to an English user', () => {
    const sheet = createSheet(['=SUMME(a2;B2)*1,5']);
    expect(readInputs(sheet, 'A1', ENGLISH)).toEqual(['=SUM(A2,B2)*1.5']);
  });

  it.each([
    ['=SUMME(A1:A2)', 'currency'],
    ['=A1/A1', 'general'],
    ['=B1+7', 'date'],
    ['=B1-B1', 'general'],
    ['=HEUTE()', 'date'],
    ['=ANZAHL(A1)', 'general'],
  ])('formats the result of %s as %s', (formula, kind) => {
    const sheet = createSheet(['3,50 €', '14.05.2027', formula]);
    expect(getFormatKind(sheet.getStyle(toPosition('C1')).numberFormat)).toBe(kind);
  });

  it('reads a plain number in a percent cell as a percentage', () => {
    const sheet = createSheet(['5 %']);
    typeInput(sheet, 'A1', '12');
    expect(sheet.getContent(toPosition('A1'))).toBe(0.12);
  });

  it('accepts input only in the unlocked cells of a protected sheet', () => {
    const unprotected = createSheet();
    applyStyle(unprotected, toArea('B1'), { isUnlocked: true });
    const sheet = setSheetSettings(unprotected, { isProtected: true });
    typeInput(sheet, 'B1', 'frei');
    expect(() => typeInput(sheet, 'A1', 'x')).toThrow('protectedCell');
    expect(readInputs(sheet, 'A1:B1')).toEqual(['', 'frei']);
  });
});

describe('clipboard', () => {
  it('moves the relative references of a pasted formula', () => {
    const sheet = createSheet(['1', '=A1+$A$1']);
    pasteCells(sheet, toArea('C2:C3'), copyCells(sheet, toArea('B1'), getConstant), false);
    expect(readInputs(sheet, 'C2:C3')).toEqual(['=B2+$A$1', '=B3+$A$1']);
  });

  it('lets references follow cut cells to another sheet', () => {
    const sheet = createSheet(['1', '=A1', '=$B$1']);
    const target = getSheet(sheet.workbook, 1);
    moveCells({ sheet, area: toArea('B1') }, target, toPosition('D4'));
    expect(readInputs(sheet, 'B1:C1')).toEqual(['', '=Tabelle2!$D$4']);
    expect(readInputs(target, 'D4')).toEqual(['=Tabelle1!A1']);
  });

  it('keeps pasted text that only looks like a formula', () => {
    const sheet = createSheet(['=> siehe oben']);
    expect(sheet.getContent(toPosition('A1'))).toBe('=> siehe oben');
  });

  it('refuses a paste beyond 200,000 cells without writing any', () => {
    const sheet = createSheet();
    expect(() => pasteText(sheet, toPosition('A1'), '1\n'.repeat(200_001), GERMAN)).toThrow(
      'tooManyCells',
    );
    expect(sheet.getMap('cells').size).toBe(0);
  });
});

describe('fill', () => {
  it.each([
    [
      ['0,1', '0,2'],
      ['0,3', '0,4'],
    ],
    [['5'], ['5', '5', '5']],
    [['30.05.2027'], ['31.05.2027', '01.06.2027', '02.06.2027']],
    [['Samstag'], ['Sonntag', 'Montag', 'Dienstag']],
    [['Gruppe 1'], ['Gruppe 2', 'Gruppe 3', 'Gruppe 4']],
    [
      ['ja', 'nein'],
      ['ja', 'nein'],
    ],
    [['=B1*B$1'], ['=B2*B$1', '=B3*B$1', '=B4*B$1']],
  ])('continues %j', (seeds, expected) => {
    const sheet = createSheet(...seeds.map((seed) => [seed]));
    fillCells(sheet, toArea(`A1:A${seeds.length}`), toArea('A1:A4'));
    expect(readInputs(sheet, 'A1:A4')).toEqual([...seeds, ...expected]);
  });
});

describe('formats', () => {
  it('combines the formats of a whole row and a whole column where they cross', () => {
    const sheet = createSheet();
    applyStyle(sheet, toArea('2:2'), { isBold: true });
    applyStyle(sheet, toArea('C:C'), { isItalic: true });
    expect(sheet.getStyle(toPosition('C2'))).toMatchObject({ isBold: true, isItalic: true });
  });

  it('draws an outer border only at the edges', () => {
    const sheet = createSheet();
    const line = { style: 'thin' };
    applyBorder(sheet, toArea('A1:B2'), 'outer', line);
    expect(sheet.getStyle(toPosition('B2'))).toEqual({
      base: 0,
      borderBottom: line,
      borderRight: line,
    });
  });
});

describe('chart series', () => {
  it.each([
    [
      'columns',
      [
        ['Name', 'Punkte'],
        ['Anna', '3'],
        ['Ben', '4'],
      ],
      'A1:B3',
      '$B$1 $A$2:$A$3 $B$2:$B$3',
    ],
    [
      'rows',
      [
        ['Tag', 'Mo', 'Di'],
        ['Grad', '3', '4'],
      ],
      'A1:C2',
      '$A$2 $B$1:$C$1 $B$2:$C$2',
    ],
  ])('finds the name, labels and values in %s', (_name, rows, reference, expected) => {
    const sheet = createSheet(...rows);
    const layout = { hasCategories: false, hasTrendline: false };
    const [series] = buildSeries({ sheet, area: toArea(reference) }, 'bar', layout, getConstant);
    const formulas = [series.name, series.categories, series.values].join(' ');
    expect(renderFormula(formulas, sheet).replaceAll('Tabelle1!', '')).toBe(expected);
  });
});
