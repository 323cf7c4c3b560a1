import { pick } from 'es-toolkit';
import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';

import { NO_FILL, type Borders, type Frame, type Side, type TextStyle } from '../model/design';
import type { Shape, Table } from '../model/snapshots';
import { computeGrid, type GridCell } from '../model/tables';
import { resolveCellFormat } from '../model/tableStyle';
import { TextBody } from '../text/TextBody';
import { useElementSize } from '../useElementSize';
import { useViewStore, type TextTarget } from '../viewStore';
import styles from './slide.module.css';

interface TableProps {
  shape: Shape;
  table: Table;
  textStyle: TextStyle;
  textTarget: TextTarget | null;
}

export function TableView(props: TableProps & { frame: Frame; isEditable: boolean }): ReactNode {
  const { shape, table, textStyle, textTarget, frame, isEditable } = props;
  const tableRef = useRef<HTMLTableElement>(null);
  const { height } = useElementSize(tableRef);
  const grid = useMemo(() => computeGrid(table), [table]);
  const rowScale = frame.height / shape.frame.height || 1;

  useEffect(() => {
    if (!isEditable) return;
    useViewStore.setState(({ tableHeights }) => ({
      tableHeights: { ...tableHeights, [shape.id]: height },
    }));
  }, [isEditable, shape.id, height]);

  return (
    <table ref={tableRef} className={styles.table}>
      <colgroup>
        {table.columns.map(({ id, size }) => (
          <col key={id} style={{ width: `${(100 * size) / shape.frame.width}%` }} />
        ))}
      </colgroup>
      <tbody>
        {table.rows.map((row, rowIndex) => (
          <tr key={row.id} style={{ height: row.size * rowScale }}>
            {grid[rowIndex]?.map((gridCell) => (
              <CellView
                key={gridCell.id}
                shape={shape}
                table={table}
                textStyle={textStyle}
                gridCell={gridCell}
                textTarget={textTarget?.cellId === gridCell.id ? textTarget : null}
              />
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

const CellView = memo(function CellView(props: TableProps & { gridCell: GridCell }): ReactNode {
  const { shape, table, textStyle, gridCell, textTarget } = props;
  const format = resolveCellFormat(table, shape.definition.tableStyle ?? {}, gridCell);
  const cellTextStyle = {
    ...textStyle,
    ...pick(format, ['insets', 'anchor', 'direction']),
    levels: textStyle.levels.map((level) => ({ ...level, ...pick(format, ['color', 'bold']) })),
  };
  return (
    <td
      rowSpan={gridCell.span.rows}
      colSpan={gridCell.span.columns}
      data-cell-id={gridCell.id}
      data-direction={cellTextStyle.direction}
      style={{
        verticalAlign: cellTextStyle.anchor,
        backgroundColor: format.fill === NO_FILL ? undefined : format.fill,
        borderTop: formatBorder(format.borders, 'top'),
        borderRight: formatBorder(format.borders, 'right'),
        borderBottom: formatBorder(format.borders, 'bottom'),
        borderLeft: formatBorder(format.borders, 'left'),
      }}
    >
      {gridCell.cell && (
        <TextBody text={gridCell.cell.text} textStyle={cellTextStyle} textTarget={textTarget} />
      )}
    </td>
  );
});

function formatBorder(borders: Borders | undefined, side: Side): string | undefined {
  const border = borders?.[side];
  return border && border.color !== NO_FILL ? `${border.width}px solid ${border.color}` : undefined;
}
