import { expect, it } from 'vitest';

import { FRAME } from '../model/testPresentation';
import { getBounds, type Point } from './geometry';
import { dragFrame, type Handle } from './snapping';

const SNAPPING = { targets: [{ x: 640, y: 360 }], tolerance: 10 };
const CORNER: Handle = { type: 'resize', direction: { x: 1, y: 1 }, keepsAspectRatio: false };

function dragBy(handle: Handle, offset: Point, frame = FRAME) {
  return dragFrame(frame, handle, { start: { x: 0, y: 0 }, end: offset }, SNAPPING);
}

it('snaps the centre of a moved shape on one axis only', () => {
  expect(dragBy({ type: 'move' }, { x: 435, y: 20 })).toEqual({
    frame: { ...FRAME, x: 540, y: 120 },
    guides: { x: 640 },
  });
});

it('does not snap beyond the tolerance', () => {
  expect(dragBy({ type: 'move' }, { x: 425, y: 0 }).frame.x).toBe(525);
});

it('snaps a resized edge', () => {
  expect(dragBy(CORNER, { x: 335, y: 0 }).frame).toEqual({ ...FRAME, width: 540 });
});

it('keeps a minimum size', () => {
  expect(dragBy(CORNER, { x: -900, y: -900 }).frame).toEqual({ ...FRAME, width: 16, height: 16 });
});

it('keeps the aspect ratio of a picture', () => {
  const { frame } = dragBy({ ...CORNER, keepsAspectRatio: true }, { x: 300, y: 0 });

  expect(frame).toEqual({ ...FRAME, width: 400, height: 200 });
});

it('keeps the opposite side of a rotated shape in place', () => {
  const rotatedFrame = { ...FRAME, rotation: 90 };

  const { frame } = dragBy({ ...CORNER, direction: { x: 1, y: 0 } }, { x: 0, y: 50 }, rotatedFrame);

  expect(frame.width).toBeCloseTo(250);
  expect(getBounds(frame).y).toBeCloseTo(getBounds(rotatedFrame).y);
});

it('snaps a rotation to multiples of 45 degrees', () => {
  const pointer = { start: { x: 200, y: 50 }, end: { x: 100, y: 155 } };

  expect(dragFrame(FRAME, { type: 'rotate' }, pointer, SNAPPING).frame.rotation).toBe(270);
});

it('flips a line whose end passes its start', () => {
  const { frame } = dragBy({ type: 'lineEnd' }, { x: -250, y: 0 });

  expect(frame).toEqual({ ...FRAME, x: 50, width: 50, flipX: true });
});

it('makes a nearly horizontal line horizontal', () => {
  expect(dragBy({ type: 'lineEnd' }, { x: 0, y: -95 }).frame.height).toBe(0);
});
