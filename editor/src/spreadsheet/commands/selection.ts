import { clamp } from 'es-toolkit';

import {
  containsArea,
  getLineSpan,
  getTopLeft,
  spanPositions,
  type Area,
  type Dimension,
  type Position,
} from '../model/areas';
import type { Sheet } from '../model/Sheet';
import type { Spreadsheet } from '../Spreadsheet';

export interface Direction {
  dimension: Dimension;
  step: -1 | 1;
}

export function selectArea(spreadsheet: Spreadsheet, area: Area, active = getTopLeft(area)): void {
  const { sheet } = spreadsheet;
  spreadsheet.update({
    sheetId: sheet.id,
    activeKey: sheet.getKey(active),
    selectedArea: containsArea(sheet.getCellArea(active), area)
      ? undefined
      : sheet.encodeArea(area),
    selectedDrawingId: undefined,
  });
}

/** Selects `position`, or the cells up to it, and scrolls there. */
export function goToCell(spreadsheet: Spreadsheet, position: Position, isExtending = false): void {
  const active = isExtending ? spreadsheet.selection.active : position;
  selectArea(spreadsheet, spanPositions(active, position), active);
  spreadsheet.update({ revealedPosition: position });
}

export function showSheet(spreadsheet: Spreadsheet, sheetId: string): void {
  spreadsheet.update({ sheetId });
  goToCell(spreadsheet, { row: 1, column: 1 });
}

export function moveSelection(
  spreadsheet: Spreadsheet,
  direction: Direction,
  { isExtending = false, isJumping = false } = {},
): void {
  const { sheet, selection } = spreadsheet;
  const { active, area } = selection;
  const farCorner = {
    row: active.row === area.top ? area.bottom : area.top,
    column: active.column === area.left ? area.right : area.left,
  };
  const start = isExtending ? farCorner : active;
  goToCell(
    spreadsheet,
    (isJumping ? findDataEdge : findNeighbor)(sheet, start, direction),
    isExtending,
  );
}

/** Returns the next visible cell, or `position` at the edge of the sheet. */
function findNeighbor(sheet: Sheet, position: Position, { dimension, step }: Direction): Position {
  const [first, last] = getLineSpan(sheet.getCellArea(position), dimension);
  const isInside = (index: number): boolean =>
    index === clamp(index, 1, sheet.axes[dimension].maxIndex);
  let index = (step > 0 ? last : first) + step;
  while (isInside(index) && sheet.getLine(dimension, index).isHidden) index += step;
  return isInside(index) ? { ...position, [dimension]: index } : position;
}

/** Returns the end of the current run of filled cells, or else the start of the next one. */
function findDataEdge(sheet: Sheet, start: Position, { dimension, step }: Direction): Position {
  const limit = step > 0 ? Math.max(sheet.extent[dimension], start[dimension]) : 1;
  const isFilled = (index: number): boolean =>
    sheet.getContent({ ...start, [dimension]: index }) !== undefined;
  let index = start[dimension];
  const isInRun = isFilled(index) && isFilled(index + step);
  while (index !== limit) {
    index += step;
    if (isInRun ? !isFilled(index + step) : isFilled(index)) break;
  }
  return { ...start, [dimension]: index };
}
