import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { readContent, writeContent } from '../edits/cells';
import { addSheet, moveSheet, renameSheet } from '../edits/sheets';
import { sortRows } from '../edits/sort';
import { deleteLines, insertLines } from '../edits/structure';
import {
  cloneWorkbook,
  createSheet,
  getConstant,
  synchronizeWorkbooks,
  toArea,
} from '../testing/workbooks';
import { formatArea, listPositions, spanPositions } from './areas';
import { formatSheetPrefix, listReferencedAreas } from './storedFormulas';

const DATA_AREA = toArea('A1:E5');
const WHOLE_SHEET = toArea('A:XFD');
const OPTIONS = { seed: 2027, numRuns: 150 };

const index = fc.integer({ min: 1, max: 5 });
const position = fc.record({ row: index, column: index });
const reference = fc.record({ sheetIndex: fc.nat(1), first: position, second: position });

const OPERATIONS = {
  insert: (sheet, step) => insertLines(sheet, step.dimension, step.index, step.count),
  delete: (sheet, step) =>
    deleteLines(sheet, step.dimension, step.index, step.index + step.count - 1),
  rename: (sheet, step) => renameSheet(sheet, `Klasse ${step.count}`),
  move: (sheet, step) => moveSheet(sheet, step.count === 1 ? -1 : 1),
  sort: (sheet, step) =>
    sortRows(
      sheet,
      { ...WHOLE_SHEET, bottom: step.index + 1 },
      { column: step.index, isDescending: step.count === 1 },
      getConstant,
    ),
};

function createSteps(kinds) {
  const step = fc.record({
    client: fc.nat(2),
    kind: fc.constantFrom(...kinds, 'synchronize'),
    sheetIndex: fc.nat(1),
    dimension: fc.constantFrom('row', 'column'),
    index,
    count: fc.integer({ min: 1, max: 2 }),
  });
  return fc.array(step, { minLength: 6, maxLength: 20 });
}

/** Each data cell holds a label that names its original sheet, row and column. */
function createLabeledWorkbook() {
  const { workbook } = createSheet();
  workbook.sheets.forEach((sheet, sheetIndex) =>
    listPositions(DATA_AREA).forEach((cell) =>
      writeContent(sheet, cell, `${sheetIndex}/${cell.row}/${cell.column}`),
    ),
  );
  return workbook;
}

function runSteps(workbook, steps) {
  // Line ids contain random digits, which the seed must determine too.
  const digits = fc.sample(fc.nat(999), { seed: OPTIONS.seed, numRuns: 500, unbiased: true });
  vi.spyOn(Math, 'random').mockImplementation(() => (digits.pop() ?? 0) / 1000);
  const sheetIds = workbook.sheets.map(({ id }) => id);
  const clients = range(3).map((client) => cloneWorkbook(workbook, client + 1));
  for (const step of steps) {
    const client = clients[step.client];
    if (step.kind === 'synchronize')
      synchronizeWorkbooks(client, clients[(step.client + step.count) % 3]);
    else if (step.kind === 'undo') client.undoManager.undo();
    else
      client.edit(() => OPERATIONS[step.kind](client.findSheet(sheetIds[step.sheetIndex]), step));
  }
  synchronizeWorkbooks(...clients);
  return clients;
}

function listFilledCells(sheet, area = WHOLE_SHEET) {
  return sortBy(sheet.listEntries('cells', area), ['row', 'column']);
}

function describeWorkbook({ sheets }) {
  return sheets.map((sheet) => ({
    name: sheet.name,
    cells: listFilledCells(sheet).map((cell) => ({ ...cell, content: readContent(sheet, cell) })),
  }));
}

function listLabels({ sheet, area }) {
  return listFilledCells(sheet, area).map((cell) => sheet.getContent(cell));
}

afterEach(() => vi.restoreAllMocks());

it('converges on three clients under concurrent structural edits', () => {
  const property = fc.property(createSteps([...Object.keys(OPERATIONS), 'undo']), (steps) => {
    const [first, ...others] = runSteps(createLabeledWorkbook(), steps).map(describeWorkbook);
    expect(others).toEqual([first, first]);
  });
  fc.assert(property, OPTIONS);
});

it('keeps references from another sheet on exactly their surviving cells', () => {
  const steps = createSteps(['insert', 'delete', 'rename', 'move', 'undo']);
  const property = fc.property(
    fc.array(reference, { minLength: 5 }),
    steps,
    (references, stepList) => {
      const workbook = createLabeledWorkbook();
      const formulaSheetId = addSheet(workbook, 'Formeln');
      const originalLabels = references.map(({ sheetIndex, first, second }, offset) => {
        const target = { sheet: workbook.sheets[sheetIndex], area: spanPositions(first, second) };
        const formula = `COUNTA(${formatSheetPrefix(target.sheet.name)}${formatArea(target.area)})`;
        writeContent(
          workbook.findSheet(formulaSheetId),
          { row: offset + 1, column: 1 },
          { formula },
        );
        return listLabels(target);
      });

      const [client] = runSteps(workbook, stepList);

      const survivors = client.sheets.flatMap((sheet) => listLabels({ sheet, area: WHOLE_SHEET }));
      const formulaSheet = client.findSheet(formulaSheetId);
      originalLabels.forEach((labels, offset) => {
        const { formula } = readContent(formulaSheet, { row: offset + 1, column: 1 });
        const expected = labels.filter((label) => survivors.includes(label));
        expect(listReferencedAreas(formula, formulaSheet).flatMap(listLabels)).toEqual(expected);
      });
    },
  );
  fc.assert(property, OPTIONS);
});

it('keeps every row whole, with its formula, under concurrent sorts and insertions', () => {
  const property = fc.property(createSteps(['insert', 'sort', 'sort', 'undo']), (steps) => {
    const workbook = createLabeledWorkbook();
    range(1, 6).forEach((row) =>
      writeContent(
        workbook.sheets[0],
        { row, column: 6 },
        { formula: `COUNTA(A${row}:E${row})+${row}` },
      ),
    );

    const [sheet] = runSteps(workbook, steps)[0].sheets;

    const formulas = listFilledCells(sheet).flatMap(
      (cell) => readContent(sheet, cell).formula ?? [],
    );
    expect(formulas).toHaveLength(5);
    for (const formula of formulas) {
      const expected = range(1, 6).map((column) => `0/${formula.at(-1)}/${column}`);
      expect(listReferencedAreas(formula, sheet).flatMap(listLabels)).toEqual(expected);
    }
  });
  fc.assert(property, OPTIONS);
});
