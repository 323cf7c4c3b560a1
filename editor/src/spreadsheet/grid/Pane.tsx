import type { ReactNode } from 'react';

import { areOverlapping, listLines, type Area, type Dimension } from '../model/areas';
import { useSpreadsheet } from '../spreadsheetContext';
import { CellRow } from './CellRow';
import { Drawings } from './Drawings';
import styles from './Grid.module.css';
import { Headers } from './Headers';
import type { CoEditorSelection } from './presence';
import { Selections } from './Selections';
import type { Viewport } from './Viewport';

interface PaneProps {
  /** In a fixed dimension the pane shows the header and the frozen lines. */
  isFixed: Record<Dimension, boolean>;
  viewport: Viewport;
  renderedArea: Area;
  coEditors: CoEditorSelection[];
}

/** A window onto the sheet. Its children use the coordinates of the whole sheet. */
export function Pane({ isFixed, viewport, renderedArea, coEditors }: PaneProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { sheet, rowRevisions, session } = spreadsheet;
  const { layout, frozenCount, frozenSize, headerSize } = viewport;
  const area = {
    ...renderedArea,
    ...(isFixed.row && { top: 1, bottom: frozenCount.row }),
    ...(isFixed.column && { left: 1, right: frozenCount.column }),
  };
  const getOrigin = (dimension: Dimension): number =>
    isFixed[dimension] ? headerSize[dimension] : -frozenSize[dimension];
  const hasCells = area.bottom >= area.top && area.right >= area.left;
  // A merged cell belongs to the row in which it starts, which may be above the pane.
  const mergeRows = sheet.merges
    .filter((merge) => areOverlapping(merge, area))
    .map(({ top }) => top);
  const visibleRows = listLines(area, 'row').filter((row) => layout.row.getSize(row) > 0);

  return (
    <div
      className={styles.pane}
      data-fixed-rows={isFixed.row ? frozenCount.row : undefined}
      data-fixed-columns={isFixed.column ? frozenCount.column : undefined}
    >
      <div
        className={styles.origin}
        data-grid-lines={!sheet.settings.areGridLinesHidden}
        style={{ top: getOrigin('row'), left: getOrigin('column') }}
      >
        {hasCells && (
          <>
            {[...new Set([...visibleRows, ...mergeRows])].map((row) => (
              <CellRow
                key={row}
                spreadsheet={spreadsheet}
                layout={layout}
                revision={rowRevisions.getRevision(sheet.axes.row.getId(row))}
                row={row}
                left={area.left}
                right={area.right}
              />
            ))}
            {session.mode !== 'preview' && (
              <Selections viewport={viewport} paneArea={area} coEditors={coEditors} />
            )}
            <Drawings layout={layout} paneArea={area} />
          </>
        )}
        {isFixed.row && <Headers dimension="column" viewport={viewport} paneArea={area} />}
        {isFixed.column && <Headers dimension="row" viewport={viewport} paneArea={area} />}
      </div>
    </div>
  );
}
