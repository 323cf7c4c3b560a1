import type { Borders, CellFormat } from './design';
import type { Table } from './snapshots';
import type { Axis, GridCell } from './tables';

/** Combines the regions of the table style that contain `gridCell` with the cell's own format. */
export function resolveCellFormat(
  table: Table,
  regions: Record<string, CellFormat>,
  { cell, start, span }: GridCell,
): CellFormat {
  const isFirst = (axis: Axis) => start[axis] === 0;
  const isLast = (axis: Axis) => start[axis] + span[axis] === table[axis].length;
  const isOddBand = (axis: Axis, header?: CellFormat) => (start[axis] + (header ? 1 : 0)) % 2 === 0;
  // From the lowest precedence up: each region, and the axes along which it has several cells.
  const layers: [CellFormat | false | undefined, Axis[]][] = [
    [regions.wholeTbl, ['rows', 'columns']],
    [isOddBand('rows', regions.firstRow) ? regions.band1H : regions.band2H, ['columns']],
    [isOddBand('columns', regions.firstCol) ? regions.band1V : regions.band2V, ['rows']],
    [isLast('columns') && regions.lastCol, ['rows']],
    [isFirst('columns') && regions.firstCol, ['rows']],
    [isLast('rows') && regions.lastRow, ['columns']],
    [isFirst('rows') && regions.firstRow, ['columns']],
    [cell?.format, []],
  ];

  const format: CellFormat = {};
  const borders: Borders = {};
  for (const [layer, axes] of layers) {
    if (!layer) continue;
    const { top, right, bottom, left, insideH, insideV } = layer.borders ?? {};
    const [hasRows, hasColumns] = [axes.includes('rows'), axes.includes('columns')];
    Object.assign(format, layer);
    borders.top = (hasRows && !isFirst('rows') ? insideH : top) ?? borders.top;
    borders.bottom = (hasRows && !isLast('rows') ? insideH : bottom) ?? borders.bottom;
    borders.left = (hasColumns && !isFirst('columns') ? insideV : left) ?? borders.left;
    borders.right = (hasColumns && !isLast('columns') ? insideV : right) ?? borders.right;
  }
  return { ...format, borders, fill: cell?.fill ?? format.fill };
}
