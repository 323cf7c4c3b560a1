import type { MouseEvent, PointerEvent } from 'react';

import {
  findPointedArea,
  isExpectingReference,
  pointAtArea,
  startTyping,
  stopTyping,
} from '../commands/draft';
import { openPanel } from '../commands/general';
import { selectArea } from '../commands/selection';
import { fillCells } from '../edits/fill';
import {
  containsArea,
  countCells,
  findWholeDimension,
  getBottomRight,
  getTopLeft,
  MAX_COLUMN,
  MAX_ROW,
  spanPositions,
  uniteAreas,
  type Area,
  type Position,
} from '../model/areas';
import type { Spreadsheet } from '../Spreadsheet';
import { startDrag } from './drag';
import type { GridTarget, Viewport } from './Viewport';

/** A header stands for its whole row or column. */
function spanTarget({ row, column }: GridTarget): Area {
  return { top: row || 1, left: column || 1, bottom: row || MAX_ROW, right: column || MAX_COLUMN };
}

/** A tap selects. A second tap edits the cell, or opens the menu of a larger selection. */
export function handleTap(spreadsheet: Spreadsheet, target: GridTarget): void {
  const { selection, state, isEditable } = spreadsheet;
  const area = spanTarget(target);
  const isSelected =
    containsArea(selection.area, area) &&
    findWholeDimension(area) === findWholeDimension(selection.area);
  if (!isSelected || state.selectedDrawingId || isExpectingReference(spreadsheet))
    pointAtArea(spreadsheet, area);
  else if (state.selectedArea || !isEditable) openPanel(spreadsheet, 'cells');
  else startTyping(spreadsheet);
  if (!spreadsheet.state.isInputFocused && !spreadsheet.state.panel) stopTyping(spreadsheet);
}

export function handleContextMenu(
  spreadsheet: Spreadsheet,
  viewport: Viewport,
  event: MouseEvent<HTMLElement>,
): void {
  event.preventDefault();
  const area = spanTarget(viewport.findTarget(event.currentTarget, event));
  if (!containsArea(spreadsheet.selection.area, area)) pointAtArea(spreadsheet, area);
  openPanel(spreadsheet, 'cells');
}

/** A mouse selects by dragging, where a finger would scroll. */
export function startMouseSelection(
  spreadsheet: Spreadsheet,
  viewport: Viewport,
  event: PointerEvent<HTMLElement>,
): void {
  const target = viewport.findTarget(event.currentTarget, event);
  const anchor = event.shiftKey ? spanPositions(spreadsheet.selection.active) : spanTarget(target);
  pointAtArea(spreadsheet, uniteAreas(anchor, spanTarget(target)), getTopLeft(anchor));
  if (!spreadsheet.state.draft) stopTyping(spreadsheet);
  dragOverCells(spreadsheet, viewport, event, (position) =>
    pointAtArea(spreadsheet, uniteAreas(anchor, spanPositions(position)), getTopLeft(anchor)),
  );
}

/** Drags one corner of the selection, or of the reference that was just inserted. */
export function startHandleDrag(
  spreadsheet: Spreadsheet,
  viewport: Viewport,
  event: PointerEvent,
  corner: 'start' | 'end',
): void {
  const pointedArea = findPointedArea(spreadsheet);
  const area = pointedArea ?? spreadsheet.selection.area;
  const dimension = findWholeDimension(area);
  const isFillHandle =
    event.pointerType === 'mouse' && corner === 'end' && !pointedArea && !dimension;
  if (isFillHandle && spreadsheet.isEditable) return startFillDrag(spreadsheet, viewport, event);
  const fixed = corner === 'end' ? getTopLeft(area) : getBottomRight(area);
  const anchor = spanTarget(
    dimension ? { row: 0, column: 0, [dimension]: fixed[dimension] } : fixed,
  );
  dragOverCells(spreadsheet, viewport, event, (position) =>
    pointAtArea(spreadsheet, uniteAreas(anchor, spanPositions(position))),
  );
}

function startFillDrag(spreadsheet: Spreadsheet, viewport: Viewport, event: PointerEvent): void {
  const source = spreadsheet.selection.area;
  const previewFill = ({ row, column }: Position): void => {
    const vertical = uniteAreas(source, spanPositions({ row, column: source.left }));
    const horizontal = uniteAreas(source, spanPositions({ row: source.top, column }));
    spreadsheet.update({
      fillTarget: countCells(vertical) >= countCells(horizontal) ? vertical : horizontal,
    });
  };
  dragOverCells(spreadsheet, viewport, event, previewFill, () => {
    const target = spreadsheet.state.fillTarget;
    spreadsheet.update({ fillTarget: undefined });
    if (!target || containsArea(source, target)) return;
    if (spreadsheet.edit((sheet) => fillCells(sheet, source, target)))
      selectArea(spreadsheet, target);
  });
}

function dragOverCells(
  { gridRef }: Spreadsheet,
  viewport: Viewport,
  event: PointerEvent,
  onEnterCell: (position: Position) => void,
  onEnd?: () => void,
): void {
  const scroller = gridRef.current;
  if (!scroller) return;
  startDrag(event, {
    scroller,
    onEnd,
    onMove: (point) => onEnterCell(viewport.findTarget(scroller, point, false)),
  });
}
