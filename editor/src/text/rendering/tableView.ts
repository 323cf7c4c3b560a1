import type { Node } from '@tiptap/pm/model';
import { TableMap } from '@tiptap/pm/tables';
import type { NodeView } from '@tiptap/pm/view';
import { compact, isEqual, mean, range, sum } from 'es-toolkit';

import { createElement } from './dom';

const MAX_GROWING_WIDTH_RATIO = 0.85;

/** Returns each column's share of the table. A new column gets the mean width, as on export. */
function getColumnPercentages(table: Node): number[] {
  const map = TableMap.get(table);
  const widths = range(map.width).map((column) => {
    const cellPosition = map.map[column];
    if (!cellPosition) return 0;
    const spanIndex = column - map.colCount(cellPosition);
    return Number(table.nodeAt(cellPosition)?.attrs.colwidth?.[spanIndex]);
  });
  const defaultWidth = mean(compact(widths)) || 1;
  const completeWidths = widths.map((width) => width || defaultWidth);
  const totalWidth = sum(completeWidths);
  return completeWidths.map((width) => (100 * width) / totalWidth);
}

export function createTableView(table: Node): NodeView {
  const percentages = getColumnPercentages(table);
  const columns = percentages.map((percent) =>
    createElement('col', { style: `width: ${percent}%` }),
  );
  const contentDOM = createElement('tbody', {});
  const widthRatio = Number(table.attrs.widthRatio) || 1;
  const attributes = {
    'data-node': 'table',
    style: `--width-ratio: ${widthRatio}`,
    'data-can-grow': String(widthRatio < MAX_GROWING_WIDTH_RATIO),
    'data-alignment': table.attrs.alignment ?? 'left',
  };
  const element = createElement('table', {}, createElement('colgroup', {}, ...columns), contentDOM);
  return {
    dom: createElement('div', attributes, element),
    contentDOM,
    update: (node) => node.sameMarkup(table) && isEqual(getColumnPercentages(node), percentages),
  };
}
