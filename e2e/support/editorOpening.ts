import { expect, type Page } from '@playwright/test';

import { EditorInApp } from './EditorInApp';

interface OpeningOptions {
  fileName: string;
  /** Matches an element of the editor page once the document can be edited. */
  editableSelector: string;
  /** The preview in File detail runs the import and fills the cache. Otherwise it never loads. */
  hasPreview?: boolean;
}

/**
 * Returns the milliseconds from the tap on Edit until the editable document is painted and the
 * app has removed its loading overlay. The pages record the times, so polling adds nothing.
 */
export async function measureEditorOpening(app: Page, options: OpeningOptions): Promise<number> {
  const { fileName, editableSelector, hasPreview = false } = options;
  const editor = new EditorInApp(app);
  if (!hasPreview) await app.evaluate(suspendPreviewRequests);
  await app.getByText(fileName).tap();
  await expect(editor.editButton).toBeVisible();
  if (hasPreview) await expect(app.frameLocator('iframe').locator('main')).toBeVisible();

  await app.addInitScript(reportEditablePaint, editableSelector);
  const measurement = await app.evaluateHandle(startMeasurement);
  await editor.editButton.tap();
  return measurement.evaluate(({ duration }) => duration);
}

function suspendPreviewRequests(): void {
  const fetchResponse = window.fetch;
  window.fetch = (input, init) =>
    (input instanceof Request ? input.url : String(input)).includes('mode=preview')
      ? new Promise(() => {})
      : fetchResponse(input, init);
}

function reportEditablePaint(selector: string): void {
  requestAnimationFrame(function checkFrame() {
    // A timer that is set during a frame runs after its paint.
    if (document.querySelector(selector)) setTimeout(() => parent.postMessage('{}', '*'));
    else requestAnimationFrame(checkFrame);
  });
}

function startMeasurement(): { duration: Promise<number> } {
  const waitForMessage = (text: string) =>
    new Promise((resolve) =>
      addEventListener('message', ({ data }) => data === text && resolve(0)),
    );
  let tapTime = 0;
  addEventListener('touchend', ({ timeStamp }) => (tapTime = timeStamp), { capture: true });
  const duration = Promise.all([waitForMessage('{}'), waitForMessage('{"type":"ready"}')])
    .then(() => new Promise(requestAnimationFrame))
    .then(() => performance.now() - tapTime);
  return { duration };
}
