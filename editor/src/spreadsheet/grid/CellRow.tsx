import { range } from 'es-toolkit';
import { memo, type ReactNode } from 'react';

import {
  areOverlapping,
  containsPosition,
  formatPosition,
  spanPositions,
  type Area,
} from '../model/areas';
import type { Spreadsheet } from '../Spreadsheet';
import { texts } from '../texts';
import styles from './Cell.module.css';
import { describeCell } from './cellView';
import { MAX_OVERFLOW_COLUMNS } from './contentView';
import type { GridLayout } from './GridLayout';

interface CellRowProps {
  spreadsheet: Spreadsheet;
  layout: GridLayout;
  /** Unused except that a new value renders the row again. */
  revision: number;
  row: number;
  left: number;
  right: number;
}

export const CellRow = memo(function CellRow(props: CellRowProps): ReactNode {
  const { spreadsheet, layout, revision, row } = props;
  return (
    <div role="row" aria-rowindex={row}>
      {listCellAreas(props).map((area) => (
        <Cell
          key={area.left}
          spreadsheet={spreadsheet}
          layout={layout}
          revision={revision}
          {...area}
        />
      ))}
    </div>
  );
});

/** Lists the cells and merged cells that start in the row and can be seen between two columns. */
function listCellAreas({ spreadsheet: { sheet }, layout, row, left, right }: CellRowProps): Area[] {
  const overflowingColumn = range(left - 1, Math.max(0, left - 1 - MAX_OVERFLOW_COLUMNS), -1).find(
    (column) => sheet.getContent({ row, column }) !== undefined,
  );
  const columns = [...(overflowingColumn ? [overflowingColumn] : []), ...range(left, right + 1)];
  const rowArea = { top: row, left: overflowingColumn ?? left, bottom: row, right };
  const merges = sheet.merges.filter((merge) => areOverlapping(merge, rowArea));
  const cells = columns
    .map((column) => ({ row, column }))
    .filter(
      (cell) =>
        layout.column.getSize(cell.column) > 0 &&
        !merges.some((merge) => containsPosition(merge, cell)),
    );
  return [...cells.map((cell) => spanPositions(cell)), ...merges.filter(({ top }) => top === row)];
}

type CellProps = Pick<CellRowProps, 'spreadsheet' | 'layout' | 'revision'> & Area;

const Cell = memo(function Cell({
  spreadsheet,
  layout,
  top: row,
  left: column,
  bottom,
  right,
}: CellProps): ReactNode {
  const view = describeCell(spreadsheet, layout, { top: row, left: column, bottom, right });
  const { content, appearance: { bar, icon } = {} } = view;
  return (
    <div
      role="gridcell"
      aria-colindex={column}
      id={`cell-${formatPosition({ row, column })}`}
      className={styles.cell}
      style={view.box}
    >
      {bar && (
        <span
          className={styles.bar}
          style={{ width: `${bar.fraction * 100}%`, background: bar.color }}
        />
      )}
      {icon && (
        <span
          aria-hidden
          className={styles.icon}
          style={{ color: icon.color }}
          data-symbol={icon.symbol}
        />
      )}
      {content && (
        <span className={styles.content} style={content.box}>
          <span style={content.line}>
            {content.runs.map(({ text, style }, index) =>
              style ? (
                <span key={index} style={style}>
                  {text}
                </span>
              ) : (
                text
              ),
            )}
          </span>
        </span>
      )}
      {view.borders && <span className={styles.borders} style={view.borders} />}
      {view.hasNote && <span role="img" aria-label={texts.note} className={styles.note} />}
      {view.isUncomputed && (
        <span role="img" aria-label={texts.uncomputedMark} className={styles.uncomputed} />
      )}
    </div>
  );
});
