import { minBy } from 'es-toolkit';

import type { Frame } from '../model/design';
import {
  addPoints,
  createLineFrame,
  getBounds,
  getCenter,
  getLineEnds,
  resizeFrameBy,
  rotateFrame,
  subtractPoints,
  type Point,
  type Rectangle,
} from './geometry';

const ROTATION_STEP = 45;
const ROTATION_TOLERANCE = 5;

export type Handle =
  | { type: 'move' | 'rotate' | 'lineStart' | 'lineEnd' }
  | { type: 'resize'; direction: Point; keepsAspectRatio: boolean };

export interface Snapping {
  /** A coordinate within `tolerance` of the x or y of a target takes that value. */
  targets: Point[];
  tolerance: number;
}

export interface SnappedFrame {
  frame: Frame;
  /** The coordinates to which the frame snapped. */
  guides: Partial<Point>;
}

/** Returns the points that hold the edges and the centre of `rectangle`. */
export function getSnapPoints(rectangle: Rectangle): Point[] {
  const { x, y, width, height } = rectangle;
  return [getCenter(rectangle), { x, y }, { x: x + width, y: y + height }];
}

/** Returns `frame` after `handle` was dragged from `start` to `end`. */
export function dragFrame(
  frame: Frame,
  handle: Handle,
  { start, end }: { start: Point; end: Point },
  snapping: Snapping,
): SnappedFrame {
  const offset = subtractPoints(end, start);
  switch (handle.type) {
    case 'move': {
      const snapped = snapOffset(getSnapPoints(getBounds(frame)), offset, snapping);
      return { frame: { ...frame, ...addPoints(frame, snapped.offset) }, guides: snapped.guides };
    }
    case 'resize':
      return dragEdges(frame, handle, offset, snapping);
    case 'rotate':
      return { frame: snapRotation(rotateFrame(frame, start, end)), guides: {} };
    default:
      return dragLineEnd(frame, handle.type === 'lineStart', offset, snapping);
  }
}

function dragEdges(
  frame: Frame,
  { direction, keepsAspectRatio }: Extract<Handle, { type: 'resize' }>,
  offset: Point,
  snapping: Snapping,
): SnappedFrame {
  if (frame.rotation !== 0 || keepsAspectRatio) {
    return { frame: resizeFrameBy(frame, offset, direction, keepsAspectRatio), guides: {} };
  }
  const handleOffset = { x: (direction.x * frame.width) / 2, y: (direction.y * frame.height) / 2 };
  const snapped = snapOffset([addPoints(getCenter(frame), handleOffset)], offset, snapping);
  return {
    frame: resizeFrameBy(frame, snapped.offset, direction),
    guides: {
      x: direction.x ? snapped.guides.x : undefined,
      y: direction.y ? snapped.guides.y : undefined,
    },
  };
}

function dragLineEnd(
  frame: Frame,
  isStart: boolean,
  offset: Point,
  { targets, tolerance }: Snapping,
): SnappedFrame {
  const [start, end] = getLineEnds(frame);
  const [dragged, fixed] = isStart ? [start, end] : [end, start];
  const snapped = snapOffset([dragged], offset, { targets: [fixed, ...targets], tolerance });
  const point = addPoints(dragged, snapped.offset);
  return {
    frame: isStart ? createLineFrame(point, end) : createLineFrame(start, point),
    guides: snapped.guides,
  };
}

function snapRotation(frame: Frame): Frame {
  const nearestStep = Math.round(frame.rotation / ROTATION_STEP) * ROTATION_STEP;
  const isNear = Math.abs(nearestStep - frame.rotation) <= ROTATION_TOLERANCE;
  return { ...frame, rotation: (isNear ? nearestStep : Math.round(frame.rotation)) % 360 };
}

/** Adjusts `offset` on each axis so that one of the moved `points` meets the nearest target. */
function snapOffset(points: Point[], offset: Point, { targets, tolerance }: Snapping) {
  const snapped = { offset: { ...offset }, guides: {} as Partial<Point> };
  for (const axis of ['x', 'y'] as const) {
    const candidates = points.flatMap((point) =>
      targets.map((target) => ({ guide: target[axis], offset: target[axis] - point[axis] })),
    );
    const getError = (candidate: { offset: number }) => Math.abs(candidate.offset - offset[axis]);
    const nearest = minBy(candidates, getError);
    if (!nearest || getError(nearest) > tolerance) continue;
    snapped.offset[axis] = nearest.offset;
    snapped.guides[axis] = nearest.guide;
  }
  return snapped;
}
