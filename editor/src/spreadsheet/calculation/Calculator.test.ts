import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { initSync } from '@ironcalc/wasm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import shared from '../../../../server/tests/ooxml/xlsx/calculation_cases.json';
import { writeContent, writeEntry } from '../edits/cells';
import { addSheet } from '../edits/sheets';
import { insertLines } from '../edits/structure';
import { listPositions } from '../model/areas';
import {
  createSheet,
  getSheet,
  setSheetSettings,
  toArea,
  toPosition,
  typeInput,
} from '../testing/workbooks';
import { Calculator } from './Calculator';
import { Engine } from './Engine';

initSync({
  module: readFileSync(createRequire(import.meta.url).resolve('@ironcalc/wasm/wasm_bg.wasm')),
});

/** Runs the engine in this process. A formula with the number 666 stands for one that hangs it. */
function createCalculator({ workbook }) {
  let engine;
  const runEngine = async (request) => {
    if (
      request.cells.some(({ content }) => content?.formula?.includes('666') && !content.isExcluded)
    )
      return null;
    if (request.workbook) engine = new Engine(request.workbook);
    return engine.calculate(request.cells);
  };
  const calculator = new Calculator(workbook, runEngine, {
    onResults: () => {},
    isEditable: () => true,
  });
  const readCells = async (reference, readCell) => {
    await calculator.waitUntilIdle();
    return listPositions(toArea(reference)).map((position) =>
      readCell(getSheet(workbook), position),
    );
  };
  return {
    readValues: (reference) => readCells(reference, calculator.getValue),
    readResults: (reference) =>
      readCells(reference, (sheet, cell) => calculator.getResult(sheet, cell)),
  };
}

function importFormula(sheet, reference, formula, storedValue) {
  writeContent(sheet, toPosition(reference), { formula });
  writeEntry(sheet, 'storedValues', toPosition(reference), storedValue);
}

describe('results', () => {
  it.each(shared.cases)('calculates in %s: %s', async (language, formula, expected) => {
    const sheet = createSheet();
    Object.entries(shared.cells).forEach(([reference, value]) =>
      writeContent(sheet, toPosition(reference), value),
    );
    writeContent(sheet, toPosition('A100'), { formula, language, mode: 'dynamic' });
    expect(await createCalculator(sheet).readValues('A100')).toEqual([expected]);
  });

  it('follows an edit after an inserted row', async () => {
    const sheet = createSheet(['1'], ['2'], ['=SUMME(A1:A2)']);
    const calculator = createCalculator(sheet);
    await calculator.readValues('A3');
    insertLines(sheet, 'row', 2, 1);
    typeInput(sheet, 'A2', '10');
    expect(await calculator.readValues('A4')).toEqual([13]);
  });

  it('keeps parentheses when a sheet is added', async () => {
    const sheet = createSheet(['10', '30', '=(A1+B1)%']);
    const calculator = createCalculator(sheet);
    await calculator.readValues('C1');
    addSheet(sheet.workbook, 'Tabelle');
    expect(await calculator.readValues('C1')).toEqual([0.4]);
  });

  it('distinguishes formulas that differ only in their parentheses', async () => {
    const sheet = createSheet(['=(2^3)^2', '=2^(3^2)', '=(1+2)%', '=1+2%']);
    expect(await createCalculator(sheet).readValues('A1:D1')).toEqual([64, 512, 0.03, 1.02]);
  });

  it('follows an edit within a range of sheets', async () => {
    const sheet = createSheet(['1']);
    addSheet(sheet.workbook, 'Tabelle');
    typeInput(sheet, 'B1', '=SUMME(Tabelle1:Tabelle3!A1)');
    const calculator = createCalculator(sheet);
    await calculator.readValues('B1');
    typeInput(sheet.workbook.sheets[1], 'A1', '2');
    expect(await calculator.readValues('B1')).toEqual([3]);
  });

  it('clears the cells that a formula no longer spills into', async () => {
    const sheet = createSheet(['=SEQUENZ(B1)', '3']);
    const calculator = createCalculator(sheet);
    expect(await calculator.readValues('A1:A3')).toEqual([1, 2, 3]);
    typeInput(sheet, 'B1', '2');
    expect(await calculator.readValues('A1:A3')).toEqual([1, 2, undefined]);
  });

  it.each(['Liste[Punkte]', '[Punkte]'])('resolves a name that stands for %s', async (formula) => {
    const table = {
      name: 'Liste',
      area: '1,1,3,1',
      headerRowCount: 1,
      totalsRowCount: 0,
      columnNames: ['Punkte'],
      styles: {},
    };
    const sheet = setSheetSettings(createSheet(['Punkte', '=SUMME(Alle)'], ['2'], ['3']), {
      tables: [table],
    });
    sheet.workbook.document
      .getMap('workbook')
      .set('settings', { names: [{ name: 'Alle', formula }] });
    expect(await createCalculator(sheet).readValues('B1')).toEqual([5]);
  });

  it('applies the conditional format with the highest priority', async () => {
    const createRule = (limit, fill) => ({
      type: 'cellIs',
      operator: 'lessThan',
      areas: ['1,1,3,1'],
      formulas: [limit],
      style: { fill },
    });
    const conditionalFormats = [createRule('2', '#00FF00'), createRule('5', '#FFFF00')];
    const sheet = setSheetSettings(createSheet(['1'], ['3'], ['6']), { conditionalFormats });
    const results = await createCalculator(sheet).readResults('A1:A3');
    expect(results.map((result) => result?.appearance.style.fill)).toEqual([
      '#00FF00',
      '#FFFF00',
      undefined,
    ]);
  });

  it('removes a stored result that repeats deleted text', async () => {
    const sheet = createSheet(['Geheimnis']);
    importFormula(sheet, 'B1', 'A1', 'Geheimnis');
    const calculator = createCalculator(sheet);
    typeInput(sheet, 'A1', '');
    await calculator.readValues('B1');
    expect(JSON.stringify(sheet.root.toJSON())).not.toContain('Geheimnis');
  });
});

describe('results after an edit', () => {
  it.each([
    ['a chain of formulas', ['=C1+1', '=D1*2', '1'], 'D1', 11],
    ['a whole column', ['=SUMME(D:D)'], 'D5000', 5],
    ['a range across many rows', ['=SUMME(D1:D200)'], 'D100', 5],
    ['INDIRECT', ['=INDIREKT("D1")'], 'D1', 5],
    ['OFFSET', ['=BEREICH.VERSCHIEBEN(C1;0;1)'], 'D1', 5],
    ['a spilled cell', ['=C3*2', '=SEQUENZ(D1)', '1'], 'D1', 6],
    ['a spill that is blocked', ['=ZÄHLENWENN(C1:C2;">0")', '=SEQUENZ(3)'], 'C3', 0],
  ])('follow a change through %s', async (_name, [formula, ...others], reference, expected) => {
    const sheet = createSheet([formula, '=1+1', ...others]);
    const calculator = createCalculator(sheet);
    await calculator.readValues('A1');
    typeInput(sheet, reference, '5');
    expect(await calculator.readValues('A1')).toEqual([expected]);
  });

  it.each(["'1,234", '=1&","&234'])('read the new text %s as a German number', async (input) => {
    const sheet = createSheet(['=B1*2', '1']);
    const calculator = createCalculator(sheet);
    await calculator.readValues('A1');
    typeInput(sheet, 'B1', input);
    expect(await calculator.readValues('A1')).toEqual([2.468]);
  });

  it('keep parentheses when a new formula needs a lambda', async () => {
    const sheet = createSheet(['10', '30', '=(A1+B1)%']);
    const calculator = createCalculator(sheet);
    await calculator.readValues('C1');
    typeInput(sheet, 'D1', '=C1&""');
    expect(await calculator.readValues('C1:D1')).toEqual([0.4, '0,4']);
  });

  it('equal those of a new calculation after random edits', async () => {
    const reference = fc
      .tuple(fc.constantFrom('A', 'B', 'C', 'D'), fc.integer({ min: 1, max: 4 }))
      .map((parts) => parts.join(''));
    const templates = ['', '2', '3', '=X+1', '=SUMME(X:D4)', '=SEQUENZ(2;1;X)', '=1/X'];
    const edit = fc.tuple(reference, fc.constantFrom(...templates), reference);
    const property = fc.asyncProperty(fc.array(edit, { maxLength: 12 }), async (edits) => {
      const sheet = createSheet();
      const calculator = createCalculator(sheet);
      for (const [target, template, source] of edits) {
        await calculator.readValues('A1');
        typeInput(sheet, target, template.replace('X', source));
      }
      const values = await calculator.readValues('A1:D5');
      expect(values).toEqual(await createCalculator(sheet).readValues('A1:D5'));
    });
    await fc.assert(property, { seed: 8, numRuns: 100 });
  });
});

describe('formulas that the engine cannot compute', () => {
  it.each([
    'IFERROR(WEBSERVICE(C1),0)',
    '[1]Extern!A1',
    'SMALL(Tabelle1:Tabelle2!C1,1)',
    'PRICE(46000,47000,0.03,0.04,100,2)',
    'SUM(C1:INDEX(C1:C3,2))',
    'COUNTIFS(C1:C3,"<>x",D1:D3,1)',
    'NPV(0.1,C1:C3*2)',
    '_xlfn.LET(_xlpm.x,C1:C3*2,NPV(0.1,_xlpm.x))',
    'SUM(ROUND(OFFSET(C1,0,0,3),D1:D3))',
    'SUM(ROUND(C1:C3,D1:D3))',
    'SMALL((C1,C2),1)',
    'INDIRECT("Faktor")',
    'ROW(INDEX(C1:C3,2))',
    'SUMIF(C1:C3,1,D1:D9)',
    'A1+1',
  ])('keeps and marks the stored value of %s, and marks what depends on it', async (formula) => {
    const sheet = createSheet(['', '=A1*2']);
    importFormula(sheet, 'A1', formula, 7);
    expect(await createCalculator(sheet).readResults('A1:B1')).toEqual([
      { value: 7, isUncomputed: true },
      { value: 14, isUncomputed: true },
    ]);
  });

  it('isolates the formulas that hang the engine and calculates the others', async () => {
    const sheet = createSheet(['=1+1', '=666', '=2+2', '=666*2', '=3+3']);
    const failure = { error: '#CALC!' };
    expect(await createCalculator(sheet).readValues('A1:E1')).toEqual([2, failure, 4, failure, 6]);
  });
});
