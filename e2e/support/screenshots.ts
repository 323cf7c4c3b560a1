import { test, type Page } from '@playwright/test';

/** Sheets and screen transitions are animated in JavaScript, which Playwright cannot skip. */
const ANIMATION_DURATION_MS = 500;

/** Writes `output/screenshots-<variant>/<name>.png`. */
export async function captureScreenshot(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `output/${test.info().project.name}/${name}.png` });
}
