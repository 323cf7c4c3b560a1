import type { ReactNode } from 'react';

import { findPointedArea } from '../commands/draft';
import { splitDraft } from '../footer/draftAnalysis';
import {
  areOverlapping,
  containsPosition,
  findWholeDimension,
  getBottomRight,
  getTopLeft,
  limitArea,
  type Area,
} from '../model/areas';
import { resolveReference } from '../model/storedFormulas';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import { startHandleDrag } from './gestures';
import { getFont } from './metrics';
import type { CoEditorSelection } from './presence';
import styles from './Selections.module.css';
import type { Viewport } from './Viewport';

/** How many cells from the rendered edge the handles of whole rows or columns sit. */
const LINE_HANDLE_INSET = { row: 13, column: 2 };

interface SelectionsProps {
  viewport: Viewport;
  paneArea: Area;
  coEditors: CoEditorSelection[];
}

/** The outlines above the cells: co-editors, the selection and its handles, and the draft. */
export function Selections({ viewport, paneArea, coEditors }: SelectionsProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { sheet, workbook, selection, state } = spreadsheet;
  const { draft, fillTarget, selectedDrawingId } = state;
  const draftSheet = workbook.findSheet(draft?.sheetId);
  const draftPosition =
    draft && draftSheet === sheet ? sheet.findPosition(draft.cellKey) : undefined;
  const isSelectionShown = !draft && !selectedDrawingId;
  const handleArea = isSelectionShown ? selection.area : findPointedArea(spreadsheet);
  const outline = { viewport, paneArea };

  return (
    <div className={styles.selections}>
      {coEditors.map(({ clientId, name, color, area }) => (
        <Outline key={clientId} {...outline} area={area} kind="coEditor" color={color}>
          <span
            className={styles.name}
            style={{ background: color }}
            data-below={area.top === paneArea.top}
          >
            {name.split(' ')[0]}
          </span>
        </Outline>
      ))}
      {isSelectionShown && (
        <Outline {...outline} area={selection.area} kind={state.selectedArea ? 'range' : 'cell'} />
      )}
      {fillTarget && <Outline {...outline} area={fillTarget} kind="reference" />}
      {splitDraft(draft?.text ?? '').map(({ text, color }, index) => {
        const target = color && draftSheet ? resolveReference(text, draftSheet) : undefined;
        return (
          target?.sheet === sheet && (
            <Outline key={index} {...outline} area={target.area} kind="reference" color={color} />
          )
        );
      })}
      {draftPosition && (
        <Outline {...outline} area={sheet.getCellArea(draftPosition)} kind="draft">
          <span aria-hidden style={{ font: getFont({}, sheet, state.zoom) }}>
            {draft?.text}
          </span>
        </Outline>
      )}
      {handleArea && <Handle {...outline} area={handleArea} corner="start" />}
      {handleArea && <Handle {...outline} area={handleArea} corner="end" />}
    </div>
  );
}

interface AreaProps {
  viewport: Viewport;
  paneArea: Area;
  area: Area;
}

interface OutlineProps extends AreaProps {
  kind: 'cell' | 'range' | 'coEditor' | 'reference' | 'draft';
  color?: string;
  children?: ReactNode;
}

function Outline({ viewport, paneArea, area, kind, color, children }: OutlineProps): ReactNode {
  if (!areOverlapping(area, paneArea)) return null;
  const visibleArea = limitArea(area, { row: paneArea.bottom + 1, column: paneArea.right + 1 });
  return (
    <div
      className={styles.outline}
      data-kind={kind}
      style={{ ...viewport.layout.getRectangle(visibleArea), color }}
    >
      {children}
    </div>
  );
}

function Handle({
  viewport,
  paneArea,
  area,
  corner,
}: AreaProps & { corner: 'start' | 'end' }): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { layout } = viewport;
  const cell = corner === 'start' ? getTopLeft(area) : getBottomRight(area);
  const dimension = findWholeDimension(area);
  const step = corner === 'end' ? 1 : 0;
  if (dimension === 'column') cell.row = paneArea.top + LINE_HANDLE_INSET.row - step;
  if (dimension === 'row') cell.column = paneArea.left + LINE_HANDLE_INSET.column - step;
  if (!containsPosition(paneArea, cell)) return null;
  return (
    <span
      role="img"
      aria-label={texts.handles[corner]}
      className={styles.handle}
      data-corner={corner}
      style={{
        left: layout.column.getStart(cell.column + step),
        top: layout.row.getStart(cell.row + step),
      }}
      onPointerDown={(event) => startHandleDrag(spreadsheet, viewport, event, corner)}
    />
  );
}
