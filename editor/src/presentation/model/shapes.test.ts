import { beforeEach, describe, expect, it } from 'vitest';

import type { Presentation } from './Presentation';
import { addPicture, addTable, duplicateShape, setShapeFrame } from './shapes';
import { computeGrid, deleteTrack, insertTrack, isBoundaryMerged } from './tables';
import { resolveCellFormat } from './tableStyle';
import { createClients, FRAME } from './testPresentation';

let presentation: Presentation;
const getSlide = () => presentation.getSlides()[0];
const getFrontShape = () => getSlide().shapes.at(-1);
const getTable = () => getFrontShape().table;

beforeEach(() => {
  [presentation] = createClients(1, 1).clients;
});

it('offsets a duplicate from its original', () => {
  duplicateShape(presentation, getSlide(), getFrontShape());

  expect(getFrontShape().frame).toMatchObject({ x: 132, y: 132 });
});

it('fits a picture into the placeholder that it replaces', () => {
  addPicture(presentation, getSlide(), { resourceId: 'a', width: 50, height: 50 }, getFrontShape());

  expect(getSlide().shapes.map(({ frame }) => frame)).toEqual([{ ...FRAME, x: 150, width: 100 }]);
});

it('skips a shape that another client has made malformed', () => {
  getFrontShape().record.set('frame', 'broken');

  expect(getSlide().shapes).toEqual([]);
});

describe('a table', () => {
  beforeEach(() => {
    addTable(presentation, getSlide(), { rowCount: 3, columnCount: 2 });
  });

  it('scales its columns when it is resized', () => {
    setShapeFrame(presentation, getFrontShape(), { ...FRAME, width: 600 });

    expect(getTable().columns.map(({ size }) => size)).toEqual([300, 300]);
  });

  it('keeps its width when a column is inserted', () => {
    insertTrack(presentation, getTable(), 'columns', { index: 1, model: getTable().columns[0] });

    expect(getFrontShape().frame.width).toBeCloseTo(FRAME.width);
  });

  it('deletes the cells of a deleted row', () => {
    deleteTrack(presentation, getTable(), 'rows', getTable().rows[0]);

    expect(getTable().cells.size).toBe(4);
  });

  it('hides the cells that a merged cell covers', () => {
    getTable().cells.get('0:0').record.set('rowSpan', 2);

    expect(computeGrid(getTable()).map((row) => row.length)).toEqual([2, 1, 2]);
  });

  it('reports the boundaries that a merged cell crosses', () => {
    getTable().cells.get('0:0').record.set('rowSpan', 2);

    const results = [0, 1, 2].map((index) => isBoundaryMerged(getTable(), 'rows', index));

    expect(results).toEqual([false, true, false]);
  });

  it('starts its bands below the header row', () => {
    const regions = {
      wholeTbl: { fill: 'plain' },
      firstRow: { fill: 'header' },
      band1H: { fill: 'band' },
    };

    const formats = computeGrid(getTable()).map(([cell]) =>
      resolveCellFormat(getTable(), regions, cell),
    );

    expect(formats.map(({ fill }) => fill)).toEqual(['header', 'band', 'plain']);
  });
});
