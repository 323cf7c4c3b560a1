import { isEqual } from 'es-toolkit';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import { startTyping, stopTyping } from '../commands/draft';
import { formatPosition, type Dimension } from '../model/areas';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import { getDrawingRectangle } from './drawingGeometry';
import { handleContextMenu, handleTap, startMouseSelection } from './gestures';
import styles from './Grid.module.css';
import { Pane } from './Pane';
import { useSharedSelections } from './presence';
import { useHardwareKeys } from './useHardwareKeys';
import { usePinchZoom } from './usePinchZoom';
import { SCROLL_STEP, Viewport, type Lengths } from './Viewport';

/** The empty space after the content and the rendered cells, so that scrolling never ends early. */
const TRAILING_SPACE = 1200;
/** Whether each of the four panes stays in place vertically and horizontally. */
const PANES = [
  { row: true, column: true },
  { row: true, column: false },
  { row: false, column: true },
  { row: false, column: false },
];

/** Renders only the cells near the screen. The browser scrolls, and sticky panes hold the headers. */
export function Grid(): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { sheet, state, gridRef } = spreadsheet;
  const [size, setSize] = useState<Lengths>({ row: window.innerHeight, column: window.innerWidth });
  const [scrollSteps, setScrollSteps] = useState<Lengths>({ row: 0, column: 0 });
  const pointerTypeRef = useRef('');
  const coEditors = useSharedSelections(spreadsheet);
  useHardwareKeys(spreadsheet);
  usePinchZoom(spreadsheet);

  const layout = spreadsheet.layouts.getLayout(sheet, state.zoom);
  const viewport = new Viewport(sheet, layout, size);
  const renderedArea = viewport.getRenderedArea(scrollSteps);

  useLayoutEffect(() => {
    const scroller = gridRef.current;
    if (!scroller) return;
    if (spreadsheet.session.mode === 'live' && !spreadsheet.state.isInputFocused)
      stopTyping(spreadsheet);
    const observer = new ResizeObserver(() =>
      setSize({ row: scroller.clientHeight, column: scroller.clientWidth }),
    );
    observer.observe(scroller);
    return () => observer.disconnect();
  }, [gridRef, spreadsheet]);

  const revealPosition = useEffectEvent(() => {
    if (gridRef.current && state.revealedPosition)
      viewport.scrollIntoView(gridRef.current, state.revealedPosition);
  });
  // The keyboard shrinks the grid after typing has started.
  const heightWhileTyping = state.isInputFocused && size.row;
  useEffect(() => revealPosition(), [state.revealedPosition]);
  useEffect(() => {
    if (heightWhileTyping) revealPosition();
  }, [heightWhileTyping]);

  const drawingBounds = [...sheet.drawings.values()].map(({ anchor }) =>
    getDrawingRectangle(anchor, sheet, layout),
  );
  const getTracks = (
    dimension: Dimension,
    lastRenderedLine: number,
    drawingEnds: number[],
  ): string => {
    const lines = layout[dimension];
    const lastLine = Math.max(
      sheet.extent[dimension],
      lastRenderedLine,
      spreadsheet.selection.active[dimension],
    );
    const end = Math.max(lines.getStart(lastLine + 1), ...drawingEnds) + TRAILING_SPACE;
    const length = Math.min(end, lines.getStart(sheet.axes[dimension].maxIndex + 1));
    const frozenSize = viewport.frozenSize[dimension];
    return `${viewport.headerSize[dimension] + frozenSize}px ${length - frozenSize}px`;
  };

  return (
    <div
      ref={gridRef}
      role="grid"
      tabIndex={0}
      aria-label={texts.grid(sheet.name)}
      aria-busy={spreadsheet.calculator.isStarting}
      aria-readonly={!spreadsheet.isEditable}
      aria-activedescendant={`cell-${formatPosition(spreadsheet.selection.active)}`}
      className={styles.scroller}
      data-mode={spreadsheet.session.mode}
      onScroll={({ currentTarget: { scrollTop, scrollLeft } }) => {
        const steps = {
          row: Math.floor(scrollTop / SCROLL_STEP),
          column: Math.floor(scrollLeft / SCROLL_STEP),
        };
        if (!isEqual(steps, scrollSteps)) setScrollSteps(steps);
      }}
      onPointerDown={(event) => {
        pointerTypeRef.current = event.pointerType;
        const isOnScrollbar = event.target === event.currentTarget;
        if (event.pointerType === 'mouse' && event.button === 0 && !isOnScrollbar)
          startMouseSelection(spreadsheet, viewport, event);
      }}
      // Taking the focus would close the keyboard while the user picks a reference.
      onMouseDown={(event) => event.preventDefault()}
      onClick={(event) => {
        if (pointerTypeRef.current !== 'mouse')
          handleTap(spreadsheet, viewport.findTarget(event.currentTarget, event));
        else if (event.detail === 2) startTyping(spreadsheet);
      }}
      onContextMenu={(event) => handleContextMenu(spreadsheet, viewport, event)}
    >
      <div
        className={styles.panes}
        style={{
          gridTemplateRows: getTracks(
            'row',
            renderedArea.bottom,
            drawingBounds.map(({ top, height }) => top + height),
          ),
          gridTemplateColumns: getTracks(
            'column',
            renderedArea.right,
            drawingBounds.map(({ left, width }) => left + width),
          ),
          fontSize: 12 * state.zoom,
        }}
      >
        {PANES.map((isFixed, index) => (
          <Pane
            key={index}
            isFixed={isFixed}
            viewport={viewport}
            renderedArea={renderedArea}
            coEditors={coEditors}
          />
        ))}
      </div>
    </div>
  );
}
