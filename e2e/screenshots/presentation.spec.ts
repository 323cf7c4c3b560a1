import { test } from '../support/presentationFixtures';
import { captureScreenshot } from '../support/screenshots';
import { getCenter } from '../support/Touchscreen';

const KEYBOARD_HEIGHT = 300;

test('a new presentation and its sheets', async ({ openDeck }) => {
  const { editor } = await openDeck('new');
  const { page, texts, commonTexts } = editor;
  const captureSheet = async (name: string, ...buttonNames: string[]) => {
    await editor.tapButtons(...buttonNames);
    await captureScreenshot(page, `presentation-${name}`);
    await editor.tapButtons(commonTexts.close);
  };

  await captureScreenshot(page, 'presentation-new');
  await captureSheet('layouts', texts.addSlide);
  await captureSheet('slide-menu', texts.slideMenu);
  await captureSheet('background', texts.slideMenu, texts.background);
  await captureSheet('new-table', texts.addTable);
  await captureSheet('new-shape', texts.addShape);
  await editor.insertShape('star5');
  await captureSheet('fill', texts.fill);
  await captureSheet('outline', texts.outline);
  await captureSheet('order', texts.order);
  await captureSheet('shape-menu', texts.shapeMenu);
  await editor.tapButtons(commonTexts.done, texts.slideMenu, texts.deleteSlide);
  await captureScreenshot(page, 'presentation-empty');
});

test('editing together', async ({ openDeck, viewport }) => {
  const { editor, invitePerson } = await openDeck('sample');
  const { page, texts, commonTexts, shapes, touchscreen } = editor;
  const { width = 0, height = 0 } = viewport ?? {};
  const coEditor = await invitePerson('edit');
  await invitePerson('edit', 'tobias.berger');
  await coEditor.showSlide(2);
  await coEditor.editText(coEditor.shapes.nth(1));

  await editor.showSlide(2);
  await editor.tapButtons(texts.notes);
  await captureScreenshot(page, 'presentation-notes');
  await editor.tapButtons(texts.notes);

  await editor.editText(shapes.nth(1));
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await captureScreenshot(page, 'presentation-typing');
  await page.setViewportSize({ width, height });
  await editor.tapButtons(commonTexts.done);

  await editor.showSlide(3);
  await editor.editText(shapes.last());
  await captureScreenshot(page, 'presentation-table');
  await editor.tapButtons(texts.tableMenu);
  await captureScreenshot(page, 'presentation-table-menu');
  await editor.tapButtons(commonTexts.close, commonTexts.done);

  await editor.showSlide(5);
  await editor.tapCenter(shapes.last());
  await editor.tapCenter(shapes.last());
  await captureScreenshot(page, 'presentation-locked');

  await editor.showSlide(2);
  await editor.tapCenter(shapes.last());
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreenshot(page, 'presentation-selection');
  await touchscreen.pressFingers(await getCenter(shapes.last()));
  await touchscreen.moveFingers([{ x: -12, y: 0 }]);
  await captureScreenshot(page, 'presentation-snapping');
});

test('viewing and presenting', async ({ openDeck, openEditor, viewport }) => {
  const { owner, nodeId, invitePerson } = await openDeck('sample');
  const preview = await openEditor(owner, nodeId, { mode: 'preview' });
  await preview.page.setViewportSize({ width: 358, height: 270 });
  await captureScreenshot(preview.page, 'presentation-preview');

  const viewer = await invitePerson('view');
  const { page, texts } = viewer;
  await viewer.showSlide(4);
  await captureScreenshot(page, 'presentation-read-only');

  const { width = 0, height = 0 } = viewport ?? {};
  await viewer.showSlide(2);
  await viewer.tapButtons(texts.present);
  await page.setViewportSize({ width: height, height: width });
  await captureScreenshot(page, 'presentation-show');
  await viewer.slideShow.getByRole('button', { name: texts.notes }).tap();
  await captureScreenshot(page, 'presentation-show-notes');
  await viewer.slideShow.getByRole('button', { name: texts.notes }).tap();
  await page.keyboard.press('End');
  await page.keyboard.press('ArrowRight');
  await captureScreenshot(page, 'presentation-show-end');
});

test('a public link', async ({ openDeck, openDevice }) => {
  const { owner, nodeId, editor } = await openDeck('sample');
  const linkOptions = { granteeType: 'link', permission: 'view' };
  const link = await owner.request('POST', `/nodes/${nodeId}/shares`, linkOptions);
  const page = await openDevice();
  await page.goto(link.url);
  await page.frameLocator('iframe').getByRole('button', { name: editor.texts.nextSlide }).tap();
  await captureScreenshot(page, 'presentation-public');
});
