import { range } from 'es-toolkit';

import {
  countCells,
  findWholeDimension,
  hasWholeLines,
  limitWholeLines,
  listLines,
  listPositions,
  type Area,
  type Dimension,
  type Position,
} from '../model/areas';
import type { Border, CellStyle, StyleReference } from '../model/schema';
import type { Sheet } from '../model/Sheet';
import { updateLine, writeStyle } from './cells';
import { MAX_CELL_COUNT, refuseIf, requireUnprotected } from './restrictions';

export type BorderPreset = 'all' | 'outer' | 'inner' | 'top' | 'bottom' | 'left' | 'right' | 'none';
type StyleChange = (style: StyleReference) => StyleReference;

/** "Select all" formats at least the columns A to Z. */
const MIN_FORMATTED_COLUMNS = 26;
const SIDES = [
  { edge: 'top', key: 'borderTop', neighborKey: 'borderBottom', dimension: 'row', step: -1 },
  { edge: 'bottom', key: 'borderBottom', neighborKey: 'borderTop', dimension: 'row', step: 1 },
  { edge: 'left', key: 'borderLeft', neighborKey: 'borderRight', dimension: 'column', step: -1 },
  { edge: 'right', key: 'borderRight', neighborKey: 'borderLeft', dimension: 'column', step: 1 },
] as const;

export function patchCellStyle(sheet: Sheet, position: Position, changes: CellStyle): void {
  writeStyle(sheet, position, patchStyle(sheet.getStyleReference(position), changes));
}

export function applyStyle(sheet: Sheet, area: Area, changes: CellStyle): void {
  changeStyles(sheet, area, (style) => patchStyle(style, changes));
}

export function clearStyles(sheet: Sheet, area: Area): void {
  changeStyles(sheet, area, () => 0);
}

export function applyBorder(
  sheet: Sheet,
  selection: Area,
  preset: BorderPreset,
  line: Border,
): void {
  requireUnprotected(sheet);
  const area = limitWholeLines(selection, sheet.extent);
  refuseIf(countCells(area) > MAX_CELL_COUNT, 'tooManyCells');
  const border = preset === 'none' ? null : line;
  for (const position of listPositions(area)) {
    for (const { edge, key, neighborKey, dimension, step } of SIDES) {
      const isOuter = position[dimension] === area[edge];
      const presets = isOuter ? ['all', 'none', 'outer', edge] : ['all', 'none', 'inner'];
      if (!presets.includes(preset)) continue;
      patchCellStyle(sheet, position, { [key]: border });
      const neighbor = { ...position, [dimension]: position[dimension] + step };
      if (isOuter && neighbor[dimension] >= 1 && sheet.getStyle(neighbor)[neighborKey]) {
        patchCellStyle(sheet, neighbor, { [neighborKey]: border });
      }
    }
  }
}

function patchStyle(style: StyleReference, changes: CellStyle): StyleReference {
  return { ...(typeof style === 'number' ? { base: style } : style), ...changes };
}

function changeStyles(sheet: Sheet, area: Area, changeStyle: StyleChange): void {
  requireUnprotected(sheet);
  const dimension = findWholeDimension(area);
  refuseIf(!dimension && countCells(area) > MAX_CELL_COUNT, 'tooManyCells');
  const lines = dimension ? listFormattedLines(sheet, area, dimension) : [];
  const positions = dimension
    ? [...sheet.listEntries('styles', area), ...listStyledCrossings(sheet, dimension, lines)]
    : listPositions(area);
  const cells = positions.map((position) => ({
    position,
    style: sheet.getStyleReference(position),
  }));
  if (dimension) {
    for (const index of lines) {
      const style = changeStyle(sheet.getLine(dimension, index).style ?? 0);
      updateLine(sheet, dimension, index, { style });
    }
  }
  cells.forEach(({ position, style }) => writeStyle(sheet, position, changeStyle(style)));
}

function listFormattedLines(sheet: Sheet, area: Area, dimension: Dimension): number[] {
  const isWholeSheet = hasWholeLines(area, 'row') && hasWholeLines(area, 'column');
  const columnCount = Math.max(sheet.extent.column, MIN_FORMATTED_COLUMNS);
  return isWholeSheet ? range(1, columnCount + 1) : listLines(area, dimension);
}

/** A cell inherits from its row or its column, so it needs its own style where both have one. */
function listStyledCrossings(sheet: Sheet, dimension: Dimension, lines: number[]): Position[] {
  const other = dimension === 'row' ? 'column' : 'row';
  return [...sheet.getMap(`${other}Properties`).keys()]
    .flatMap((lineId) => sheet.axes[other].findIndex(lineId) ?? [])
    .filter((index) => sheet.getLine(other, index).style !== undefined)
    .flatMap((index) => lines.map((line) => ({ row: line, column: line, [other]: index })));
}
