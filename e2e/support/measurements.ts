import type { Page } from '@playwright/test';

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

/** Returns the time between consecutive frames, in milliseconds, while `action` runs. */
export async function measureFrames(page: Page, action: () => Promise<void>): Promise<number[]> {
  const recording = await page.evaluateHandle(() => {
    const frameTimes: number[] = [];
    requestAnimationFrame(function recordFrame(time) {
      frameTimes.push(time);
      requestAnimationFrame(recordFrame);
    });
    return frameTimes;
  });
  await action();
  const frameTimes = await recording.jsonValue();
  return frameTimes.slice(1).map((time, index) => time - frameTimes[index]);
}

/** Returns the transferred bytes of the page's scripts, styles and fonts. */
export function measureDownloadBytes(page: Page): Promise<number> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    return (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name }) => name.includes('/static/'))
      .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0);
  });
}
