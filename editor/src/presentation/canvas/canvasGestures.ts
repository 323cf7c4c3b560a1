import { meanBy } from 'es-toolkit';

import type { Presentation } from '../model/Presentation';
import { setShapeFrame } from '../model/shapes';
import type { Shape, Slide } from '../model/snapshots';
import { useViewStore } from '../viewStore';
import {
  addPoints,
  getBounds,
  getDistance,
  scalePoint,
  subtractPoints,
  type Point,
} from './geometry';
import { dragFrame, getSnapPoints, type Handle } from './snapping';
import type { Gesture } from './useGestures';
import type { Viewport } from './viewport';

const SNAP_DISTANCE = 5;

/** The viewport at the start of a gesture, and the screen position of the canvas's centre. */
export interface Projection extends Viewport {
  screenCenter: Point;
}

/** Pans with one pointer and zooms with two, keeping the touched point under the fingers. */
export function createViewportGesture(
  startPositions: Point[],
  projection: Projection,
  setViewport: (viewport: Viewport) => void,
): Gesture {
  const anchor = projectToSlide(getCentroid(startPositions), projection);
  return {
    onMove: (positions) => {
      const scale = (projection.scale * getSpread(positions)) / getSpread(startPositions);
      const screenOffset = subtractPoints(getCentroid(positions), projection.screenCenter);
      setViewport({ scale, center: subtractPoints(anchor, scalePoint(screenOffset, 1 / scale)) });
    },
  };
}

interface ShapeDrag {
  presentation: Presentation;
  slide: Slide;
  shape: Shape;
  handle: Handle;
}

/** Shows a draft of the frame while the pointer moves, and writes the document once at the end. */
export function createShapeGesture(
  startPosition: Point,
  projection: Projection,
  { presentation, slide, shape, handle }: ShapeDrag,
): Gesture {
  const { width, height } = presentation.design;
  const neighbours = slide.shapes.filter(({ id }) => id !== shape.id);
  const areas = [{ x: 0, y: 0, width, height }, ...neighbours.map(({ frame }) => getBounds(frame))];
  const snapping = {
    targets: areas.flatMap(getSnapPoints),
    tolerance: SNAP_DISTANCE / projection.scale,
  };
  const start = projectToSlide(startPosition, projection);
  const computeDraft = ([position = startPosition]: Point[]) =>
    dragFrame(shape.frame, handle, { start, end: projectToSlide(position, projection) }, snapping);
  const clearDraft = () => useViewStore.setState({ draft: null });

  return {
    onMove: (positions) => {
      useViewStore.setState({
        shapeId: shape.id,
        textTarget: null,
        draft: computeDraft(positions),
      });
    },
    onEnd: (positions) => {
      setShapeFrame(presentation, shape, computeDraft(positions).frame);
      clearDraft();
    },
    onCancel: clearDraft,
  };
}

function projectToSlide(position: Point, { center, scale, screenCenter }: Projection): Point {
  return addPoints(center, scalePoint(subtractPoints(position, screenCenter), 1 / scale));
}

function getCentroid(positions: Point[]): Point {
  return { x: meanBy(positions, ({ x }) => x), y: meanBy(positions, ({ y }) => y) };
}

function getSpread([first, second]: Point[]): number {
  return first && second ? Math.max(1, getDistance(first, second)) : 1;
}
