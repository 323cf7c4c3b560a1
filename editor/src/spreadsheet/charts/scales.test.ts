import { expect, it } from 'vitest';

import { computeScaledTicks, computeTicks, fitTrendline } from './scales';

it.each([
  [
    [0, 9.86],
    [0, 2, 4, 6, 8, 10],
  ],
  [
    [-0.15, 0.3],
    [-0.2, -0.1, 0, 0.1, 0.2, 0.3],
  ],
  [[0], [0, 1]],
  [[], [0, 1]],
  [
    [0, 5e-324],
    [0, 1e-300],
  ],
])('covers %j with round ticks', (values, expected) => {
  expect(computeTicks(values, 5)).toEqual(expected);
});

it.each([
  [{ minimum: 1, maximum: 6, isReversed: true }, [6, 5, 4, 3, 2, 1]],
  [{ maximum: 9 }, [0, 2, 4, 6, 8, 9]],
  [{ minimum: 3, maximum: 3 }, [0, 1, 2, 3, 4]],
])('follows the scale %j', (scale, expected) => {
  expect(computeScaledTicks([0, 2.3, 3.7], 5, scale)).toEqual(expected);
});

it('fits a line through scattered points', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 2, y: 3 },
    { x: 1, y: 3 },
  ];
  expect(fitTrendline(points)).toMatchObject([
    { x: 0, y: 0.5 },
    { x: 2, y: 3.5 },
  ]);
});
