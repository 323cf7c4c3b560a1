import { expect, it } from 'vitest';

import { isConcealed, listClicks } from './effects';

it('shows a shape between its entrance and its exit', () => {
  const effects = [
    { click: 1, shapeId: 'a', isEntrance: true },
    { click: 2, shapeId: 'a', isEntrance: false },
  ];

  expect([0, 1, 2].map((click) => isConcealed(effects, click, 'a'))).toEqual([true, false, true]);
});

it('conceals only the paragraphs in the range of an effect', () => {
  const effects = [{ click: 1, shapeId: 'a', isEntrance: true, paragraphRange: [1, 1] }];

  const results = [undefined, 0, 1].map((index) => isConcealed(effects, 0, 'a', index));

  expect(results).toEqual([false, false, true]);
});

it('skips the click of a deleted shape', () => {
  const effects = [
    { click: 1, shapeId: 'deleted' },
    { click: 2, shapeId: 'a' },
  ];

  expect(listClicks({ effects, shapes: [{ id: 'a' }] })).toEqual([0, 2]);
});
