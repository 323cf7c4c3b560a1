import { clamp, meanBy, range, sumBy, uniq } from 'es-toolkit';

import type { Scale } from '../model/schema';
import { roundToPrecision } from '../notation/numberFormats';
import type { ChartPoint } from './chartValues';

/** A smaller step underflows to zero. */
const MIN_STEP = 1e-300;

/** Returns about `count` round, evenly spaced numbers whose span covers `values`. */
export function computeTicks(values: number[], count: number): number[] {
  const minimum = values.reduce((first, second) => Math.min(first, second), values[0] ?? 0);
  const maximum = values.reduce((first, second) => Math.max(first, second), values[0] ?? 0);
  const roughStep = Math.max(maximum / count - minimum / count || Math.abs(maximum) || 1, MIN_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const first = Math.floor(roundToPrecision(minimum / step));
  const stepCount = Math.max(1, Math.ceil(roundToPrecision(maximum / step)) - first);
  return range(stepCount + 1).map((index) => roundToPrecision((first + index) * step));
}

/** Like `computeTicks`, with the limits and the direction that the file prescribes. */
export function computeScaledTicks(values: number[], count: number, scale: Scale = {}): number[] {
  const { minimum = -Infinity, maximum = Infinity } = scale;
  const limits = [minimum, maximum].filter(Number.isFinite);
  const clampAll = (numbers: number[]): number[] =>
    minimum < maximum ? numbers.map((number) => clamp(number, minimum, maximum)) : numbers;
  const roundTicks = computeTicks([...limits, ...clampAll(values)], count);
  const limitedTicks = uniq(clampAll(roundTicks));
  const ticks = limitedTicks.length > 1 ? limitedTicks : roundTicks;
  return scale.isReversed ? ticks.reverse() : ticks;
}

/** Returns where `value` lies between the first and the last tick, from 0 to 1. */
export function getFraction(value: number, ticks: number[]): number {
  const [first = 0, last = 1] = [ticks[0], ticks.at(-1)];
  return (value - first) / (last - first);
}

/** Returns the two ends of the least-squares line through `points`, or none if there is no line. */
export function fitTrendline(points: ChartPoint[]): ChartPoint[] {
  const meanX = meanBy(points, ({ x }) => x);
  const meanY = meanBy(points, ({ y }) => y);
  const variance = sumBy(points, ({ x }) => (x - meanX) ** 2);
  if (variance === 0) return [];
  const slope = sumBy(points, ({ x, y }) => (x - meanX) * (y - meanY)) / variance;
  const xValues = points.map(({ x }) => x).sort((first, second) => first - second);
  return [...xValues.slice(0, 1), ...xValues.slice(-1)].map((x) => ({
    x,
    y: meanY + slope * (x - meanX),
    base: 0,
  }));
}
