import type { Frame } from '../model/design';

const MIN_SHAPE_SIZE = 16;
const FULL_TURN = 360;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export function addPoints(left: Point, right: Point): Point {
  return { x: left.x + right.x, y: left.y + right.y };
}

export function subtractPoints(left: Point, right: Point): Point {
  return { x: left.x - right.x, y: left.y - right.y };
}

export function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

export function getDistance(left: Point, right: Point): number {
  return Math.hypot(left.x - right.x, left.y - right.y);
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

function rotatePoint({ x, y }: Point, degrees: number): Point {
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the smallest upright rectangle that contains the rotated `frame`. */
export function getBounds(frame: Frame): Rectangle {
  const horizontalEdge = rotatePoint({ x: frame.width, y: 0 }, frame.rotation);
  const verticalEdge = rotatePoint({ x: 0, y: frame.height }, frame.rotation);
  const width = Math.abs(horizontalEdge.x) + Math.abs(verticalEdge.x);
  const height = Math.abs(horizontalEdge.y) + Math.abs(verticalEdge.y);
  const center = getCenter(frame);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** `handle` is -1, 0 or 1 on each axis of the shape. The opposite side stays where it is. */
export function resizeFrameTo(frame: Frame, { width, height }: Size, handle: Point): Frame {
  const shift = {
    x: (handle.x * (width - frame.width)) / 2,
    y: (handle.y * (height - frame.height)) / 2,
  };
  const center = addPoints(getCenter(frame), rotatePoint(shift, frame.rotation));
  return { ...frame, x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function resizeFrameBy(
  frame: Frame,
  offset: Point,
  handle: Point,
  keepsAspectRatio = false,
): Frame {
  const localOffset = rotatePoint(offset, -frame.rotation);
  const resizeAxis = (size: number, axis: keyof Point) =>
    handle[axis] ? Math.max(MIN_SHAPE_SIZE, size + handle[axis] * localOffset[axis]) : size;
  const size = { width: resizeAxis(frame.width, 'x'), height: resizeAxis(frame.height, 'y') };
  if (!keepsAspectRatio) return resizeFrameTo(frame, size, handle);
  const scale = (size.width + size.height) / (frame.width + frame.height || 1);
  return resizeFrameTo(frame, { width: frame.width * scale, height: frame.height * scale }, handle);
}

/** Rotates `frame` by the angle between `start` and `end`, as seen from its centre. */
export function rotateFrame(frame: Frame, start: Point, end: Point): Frame {
  const getAngle = (point: Point) => {
    const { x, y } = subtractPoints(point, getCenter(frame));
    return Math.atan2(y, x) / RADIANS_PER_DEGREE;
  };
  const rotation = (frame.rotation + getAngle(end) - getAngle(start) + FULL_TURN) % FULL_TURN;
  return { ...frame, rotation };
}

/** A line runs along its frame's diagonal, from the top left unless it is flipped. */
export function getLineEnds(frame: Frame): [start: Point, end: Point] {
  const diagonal = {
    x: frame.flipX ? -frame.width : frame.width,
    y: frame.flipY ? -frame.height : frame.height,
  };
  const halfLine = rotatePoint(scalePoint(diagonal, 0.5), frame.rotation);
  return [subtractPoints(getCenter(frame), halfLine), addPoints(getCenter(frame), halfLine)];
}

export function createLineFrame(start: Point, end: Point): Frame {
  return {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
    rotation: 0,
    flipX: end.x < start.x,
    flipY: end.y < start.y,
  };
}
