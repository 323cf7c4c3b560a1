/** Returns the duration of `action` in milliseconds. */
export async function measureDuration(action: () => Promise<unknown>): Promise<number> {
  const startTime = performance.now();
  await action();
  return performance.now() - startTime;
}

/** Returns the nearest-rank percentile; `percent` 50 is the median. */
export function computePercentile(values: number[], percent: number): number {
  const sortedValues = values.toSorted((left, right) => left - right);
  return sortedValues[Math.max(0, Math.ceil((percent / 100) * values.length) - 1)];
}

/** Prints one result. A missed `target`, which is an upper limit, fails nothing. */
export function reportMeasurement(name: string, value: number, unit: string, target?: number) {
  const verdict = target !== undefined && value > target ? 'MISSED' : 'met';
  const targetText = target === undefined ? '' : ` (target ${target} ${unit}: ${verdict})`;
  console.log(`RESULT ${name}: ${Math.round(value * 10) / 10} ${unit}${targetText}`);
}
