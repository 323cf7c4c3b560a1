import { expect, it } from 'vitest';

import { encodeFormula } from '../model/storedFormulas';
import { createSheet, GERMAN } from '../testing/workbooks';
import { readChartValues } from './chartValues';

function readValues(sheet, chart) {
  const getValue = (_sheet, position) => sheet.getContent(position);
  return readChartValues({ type: 'bar', colors: [], ...chart }, sheet, getValue, GERMAN);
}

it('joins categories that span two columns', () => {
  const sheet = createSheet(['Anna', 'Berg', '1'], ['Cem', 'Kaya', '2']);
  const series = [
    { categories: encodeFormula('$A$1:$B$2', sheet), values: encodeFormula('$C$1:$C$2', sheet) },
  ];
  expect(readValues(sheet, { series }).categories).toEqual(['Anna Berg', 'Cem Kaya']);
});

it('does not stack a line on the bars of a combined chart', () => {
  const series = [{ values: [1] }, { values: [2] }, { values: [2], hasLine: true }];
  const values = readValues(createSheet(), { grouping: 'stacked', series });
  expect(values.series.map(({ points }) => points[0].y)).toEqual([1, 3, 2]);
});
