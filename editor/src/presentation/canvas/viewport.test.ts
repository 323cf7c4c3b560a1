import { expect, it } from 'vitest';

import { constrainViewport, revealArea, WHOLE_SLIDE, zoomToText } from './viewport';

const SLIDE = { width: 1280, height: 720 };
const CANVAS = { width: 352, height: 600 };

it('centres the whole slide', () => {
  const expected = { scale: 0.25, center: { x: 640, y: 360 } };

  expect(constrainViewport(WHOLE_SLIDE, SLIDE, CANVAS)).toEqual(expected);
});

it('stops panning at the edge of the slide', () => {
  const viewport = { scale: 1, center: { x: -500, y: 360 } };

  expect(constrainViewport(viewport, SLIDE, CANVAS).center.x).toBe(160);
});

it('zooms beyond the width of a text box whose text would be unreadable', () => {
  expect(zoomToText({ x: 0, y: 0, ...SLIDE }, 13, CANVAS).scale).toBe(1);
});

it('keeps the whole slide in view on a tablet while its text is readable', () => {
  const canvas = { width: 672, height: 1000 };

  const viewport = zoomToText({ x: 80, y: 200, width: 500, height: 400 }, 32, canvas);

  expect(constrainViewport(viewport, SLIDE, canvas).scale).toBe(0.5);
});

it('pans only along the axis on which the caret is out of view', () => {
  const viewport = { scale: 1, center: { x: 200, y: 360 } };

  const { center } = revealArea(viewport, { x: 1000, y: 300, width: 0, height: 20 }, CANVAS);

  expect(center).toEqual({ x: 856, y: 360 });
});
