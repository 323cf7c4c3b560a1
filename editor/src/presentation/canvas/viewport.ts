import { clamp } from 'es-toolkit';

import { getCenter, type Point, type Rectangle, type Size } from './geometry';

const MARGIN = 16;
const MAX_SCALE = 4;
/** The range of on-screen font sizes, in pixels, in which text is edited. */
const MIN_EDITED_FONT_SIZE = 13;
const MAX_EDITED_FONT_SIZE = 24;
/** From this canvas width on, text is enlarged only until it is readable, which crops less. */
const WIDE_CANVAS_WIDTH = 560;

export interface Viewport {
  /** Screen pixels per slide pixel. */
  scale: number;
  /** The point of the slide at the centre of the canvas. */
  center: Point;
}

/** `constrainViewport` turns this into the view of the whole slide. */
export const WHOLE_SLIDE: Viewport = { scale: 0, center: { x: 0, y: 0 } };

export function getFittingScale(content: Size, canvas: Size): number {
  const widthScale = (canvas.width - 2 * MARGIN) / content.width;
  return Math.max(0.01, Math.min(widthScale, (canvas.height - 2 * MARGIN) / content.height));
}

/** Keeps the slide at least as large as fits, and its edges from leaving the canvas's margin. */
export function constrainViewport(viewport: Viewport, slide: Size, canvas: Size): Viewport {
  const scale = Math.max(getFittingScale(slide, canvas), Math.min(viewport.scale, MAX_SCALE));
  const constrainAxis = (center: number, dimension: keyof Size) => {
    const halfExtent = Math.min((canvas[dimension] / 2 - MARGIN) / scale, slide[dimension] / 2);
    return clamp(center, halfExtent, slide[dimension] - halfExtent);
  };
  const { x, y } = viewport.center;
  return { scale, center: { x: constrainAxis(x, 'width'), y: constrainAxis(y, 'height') } };
}

/** Shows the whole width of `area` unless its text, of `fontSize` pixels, would be unreadable. */
export function zoomToText(area: Rectangle, fontSize: number, canvas: Size): Viewport {
  const widthScale = (canvas.width - 2 * MARGIN) / area.width;
  const maxFontSize =
    canvas.width < WIDE_CANVAS_WIDTH ? MAX_EDITED_FONT_SIZE : MIN_EDITED_FONT_SIZE;
  const scale = clamp(widthScale, MIN_EDITED_FONT_SIZE / fontSize, maxFontSize / fontSize);
  return { scale, center: getCenter(area) };
}

/** Pans as little as needed to show `area`. */
export function revealArea({ scale, center }: Viewport, area: Rectangle, canvas: Size): Viewport {
  const revealAxis = (axis: keyof Point, dimension: keyof Size) => {
    const halfExtent = (canvas[dimension] / 2 - 2 * MARGIN) / scale;
    return clamp(center[axis], area[axis] + area[dimension] - halfExtent, area[axis] + halfExtent);
  };
  return { scale, center: { x: revealAxis('x', 'width'), y: revealAxis('y', 'height') } };
}
