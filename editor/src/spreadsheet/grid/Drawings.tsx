import lockIcon from '@material-design-icons/svg/outlined/lock.svg';
import { useState, type PointerEvent, type ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { getFillCssColor } from '@/richText/colors';

import { readChartValues } from '../charts/chartValues';
import { ChartView } from '../charts/ChartView';
import { commitDraft, stopTyping } from '../commands/draft';
import { writeDrawing } from '../edits/charts';
import type { Area } from '../model/areas';
import type { Drawing } from '../model/schema';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import { startDrag } from './drag';
import { createAnchor, getDrawingRectangle } from './drawingGeometry';
import styles from './Drawings.module.css';
import type { GridLayout, Rectangle } from './GridLayout';
import selectionStyles from './Selections.module.css';

const MIN_SIZE = 80;

export function Drawings({ layout, paneArea }: { layout: GridLayout; paneArea: Area }): ReactNode {
  const { sheet } = useSpreadsheet();
  const pane = layout.getRectangle(paneArea);
  return [...sheet.drawings].map(([id, drawing]) => {
    const bounds = getDrawingRectangle(drawing.anchor, sheet, layout);
    const isVisible =
      bounds.left < pane.left + pane.width &&
      pane.left < bounds.left + bounds.width &&
      bounds.top < pane.top + pane.height &&
      pane.top < bounds.top + bounds.height;
    return (
      isVisible && (
        <DrawingFrame key={id} id={id} drawing={drawing} layout={layout} bounds={bounds} />
      )
    );
  });
}

interface DrawingFrameProps {
  id: string;
  drawing: Drawing;
  layout: GridLayout;
  bounds: Rectangle;
}

/** A tap selects a chart or an image. A selected one can be dragged, and resized by its corner. */
function DrawingFrame({ id, drawing, layout, bounds }: DrawingFrameProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const [draggedBounds, setDraggedBounds] = useState<Rectangle>();
  const isSelectable = spreadsheet.isEditable && ['chart', 'image'].includes(drawing.kind);
  const isSelected = isSelectable && spreadsheet.state.selectedDrawingId === id;

  const dragBounds = (
    event: PointerEvent,
    getChanges: (x: number, y: number) => Partial<Rectangle>,
  ): void => {
    let changedBounds: Rectangle | undefined;
    startDrag(event, {
      onMove: (_point, { x, y }) => {
        changedBounds = { ...bounds, ...getChanges(x, y) };
        setDraggedBounds(changedBounds);
      },
      onEnd: () => {
        setDraggedBounds(undefined);
        spreadsheet.edit((sheet) => {
          if (changedBounds)
            writeDrawing(sheet, id, {
              ...drawing,
              anchor: createAnchor(sheet, layout, changedBounds),
            });
        });
      },
    });
  };

  return (
    <div
      className={styles.frame}
      data-selectable={isSelectable}
      data-selected={isSelected}
      style={draggedBounds ?? bounds}
      onPointerDown={(event) => {
        event.stopPropagation();
        if (isSelected)
          dragBounds(event, (x, y) => ({
            left: Math.max(0, bounds.left + x),
            top: Math.max(0, bounds.top + y),
          }));
      }}
      onClick={(event) => {
        event.stopPropagation();
        if (!commitDraft(spreadsheet)) return;
        stopTyping(spreadsheet);
        spreadsheet.update({ selectedDrawingId: id });
      }}
    >
      <DrawingContent drawing={drawing} bounds={draggedBounds ?? bounds} />
      {isSelected && (
        <span
          role="img"
          aria-label={texts.resizeDrawing}
          className={selectionStyles.handle}
          style={{ left: '100%', top: '100%' }}
          onPointerDown={(event) =>
            dragBounds(event, (x, y) => ({
              width: Math.max(MIN_SIZE, bounds.width + x),
              height: Math.max(MIN_SIZE, bounds.height + y),
            }))
          }
        />
      )}
    </div>
  );
}

function DrawingContent({ drawing, bounds }: { drawing: Drawing; bounds: Rectangle }): ReactNode {
  const { sheet, calculator, notation, session, state } = useSpreadsheet();
  if (drawing.chart) {
    const values = readChartValues(drawing.chart, sheet, calculator.getValue, notation);
    return (
      <ChartView
        chart={drawing.chart}
        values={values}
        width={bounds.width / state.zoom}
        height={bounds.height / state.zoom}
      />
    );
  }
  if (drawing.resourceId) {
    return (
      <img
        className={styles.image}
        src={session.getResourceUrl(drawing.resourceId)}
        alt={drawing.text ?? texts.image}
        draggable={false}
      />
    );
  }
  if (drawing.kind === 'shape') {
    return (
      <div
        className={styles.shape}
        style={{ background: drawing.fill && getFillCssColor(drawing.fill) }}
      >
        {drawing.text}
      </div>
    );
  }
  return (
    <div className={styles.placeholder}>
      <Icon source={lockIcon} size={18} />
      <strong>{drawing.kind === 'otherChart' ? texts.otherChart : texts.otherObject}</strong>
      {drawing.text || texts.keptInFile}
    </div>
  );
}
