import type { Locator } from '@playwright/test';

import { expect } from '../support/fixtures';
import { PresentationEditor } from '../support/PresentationEditor';
import { defineCorpusTests } from './support';

const TYPED_TEXT = 'Größe<7b>';

function getLeft(shape: Locator): Promise<number> {
  return shape.evaluate((element) => new DOMMatrix(element.style.transform).e);
}

defineCorpusTests('pptx', async (session) => {
  const editor = new PresentationEditor(session);
  const { page, texts, selectedShape } = editor;
  const slideCount = await editor.thumbnails.count();
  // An error while any slide is drawn fails the test.
  for (const key of ['ArrowRight', 'ArrowLeft']) {
    for (let step = 1; step < slideCount; step++) await page.keyboard.press(key);
  }

  const textShape = editor.shapes.filter({ has: page.locator('[data-anchor]') }).first();
  if ((await textShape.count()) > 0) await textShape.press('Enter');
  else await editor.tapButtons(texts.addTextBox);
  await editor.typeText(TYPED_TEXT);
  await editor.tapButtons(editor.commonTexts.done);

  const initialLeft = await getLeft(selectedShape);
  await editor.touchscreen.dragElement(selectedShape, { x: 25, y: 15 });
  await expect.poll(() => getLeft(selectedShape)).toBeGreaterThan(initialLeft);
  const left = await getLeft(selectedShape);

  await editor.tapButtons(texts.addSlide);
  await page.getByRole('dialog').getByRole('listitem').first().tap();
  await expect(editor.thumbnails).toHaveCount(slideCount + 1);
  return { text: TYPED_TEXT, left };
});
