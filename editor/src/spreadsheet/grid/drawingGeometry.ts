import type { Dimension } from '../model/areas';
import type { Drawing, Marker } from '../model/schema';
import type { Sheet } from '../model/Sheet';
import type { GridLayout, Rectangle } from './GridLayout';
import { PIXELS_PER_UNIT } from './metrics';

const EMU_PER_POINT = 12_700;
const PIXELS_PER_EMU = PIXELS_PER_UNIT.row / EMU_PER_POINT;

export function getDrawingRectangle(
  anchor: Drawing['anchor'],
  sheet: Sheet,
  layout: GridLayout,
): Rectangle {
  const scale = PIXELS_PER_EMU * layout.zoom;
  const getOffset = (dimension: Dimension, marker: Marker): number =>
    layout[dimension].getStart(sheet.axes[dimension].findStart(marker[dimension])) +
    (dimension === 'row' ? marker.y : marker.x) * scale;
  const { start, end, width = 0, height = 0 } = anchor;
  const [left, top] = [getOffset('column', start), getOffset('row', start)];
  return {
    left,
    top,
    width: end ? Math.max(0, getOffset('column', end) - left) : width * scale,
    height: end ? Math.max(0, getOffset('row', end) - top) : height * scale,
  };
}

export function createAnchor(
  sheet: Sheet,
  layout: GridLayout,
  { left, top, width, height }: Rectangle,
): { start: Marker; end: Marker } {
  const createMarker = (x: number, y: number): Marker => {
    const [row, column] = [layout.row.findIndex(y), layout.column.findIndex(x)];
    const convertToEmu = (pixels: number): number =>
      Math.round(pixels / (PIXELS_PER_EMU * layout.zoom));
    return {
      row: sheet.axes.row.getSlot(row),
      column: sheet.axes.column.getSlot(column),
      x: convertToEmu(x - layout.column.getStart(column)),
      y: convertToEmu(y - layout.row.getStart(row)),
    };
  };
  return { start: createMarker(left, top), end: createMarker(left + width, top + height) };
}
