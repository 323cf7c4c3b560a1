// @vitest-environment jsdom
import { expect, it } from 'vitest';

import { prepareChart } from './chartMarkup';
import { parseXml } from './xml';

it.each(['&lt;b>', '<![CDATA[<b>]]>'])(
  'leaves no HTML tag in the bubble series name %s',
  (name) => {
    const chart = `<c:chart xmlns:c="chart"><c:bubbleChart><c:v>${name}</c:v></c:bubbleChart></c:chart>`;
    expect(parseXml(prepareChart(chart)).textContent).toBe('＜b>');
  },
);
