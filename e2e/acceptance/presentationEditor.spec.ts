import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/presentationFixtures';
import { getBox, getCenter } from '../support/Touchscreen';

const SLIDE_WIDTH_EMU = 12_192_000;

test.describe('slides', () => {
  test('a slide from a layout is saved with its text, notes and background', async ({
    openDeck,
  }) => {
    const { editor, downloadSlides } = await openDeck('new');

    await editor.tapButtons('New slide', 'Two columns');
    await editor.tapCenter(editor.shapes.nth(2));
    await editor.typeText('Lava\nAsche');
    await editor.tapButtons('Done', 'Done', 'Slide options', 'Background colour', 'Yellow');
    await editor.tapButtons('Speaker notes');
    await editor.page.getByRole('textbox', { name: 'Speaker notes' }).pressSequentially('Laut');

    expect((await downloadSlides())[1]).toMatchObject({
      shapes: [{ text: '' }, { text: '' }, { text: 'Lava\nAsche' }],
      background: 'FFE600',
      notes: 'Laut',
    });
  });

  test('a duplicated slide follows its original', async ({ openDeck }) => {
    const { editor, downloadSlides } = await openDeck('sample');
    await editor.showSlide(2);

    await editor.tapButtons('Slide options', 'Duplicate slide');

    const slides = await downloadSlides();
    expect(slides[2].shapes).toMatchObject([{ text: 'Schichtvulkane' }, {}, { type: 'PICTURE' }]);
  });

  test('a long press drags a slide to another position', async ({ openDeck }) => {
    const { thumbnails, touchscreen } = (await openDeck('sample')).editor;

    await touchscreen.pressFingers(await getCenter(thumbnails.nth(1)));
    await expect(thumbnails.nth(1)).toHaveAttribute('data-dragging', 'true');
    await touchscreen.moveFingers([{ x: -100, y: 0 }]);
    await expect(thumbnails.first()).toHaveAttribute('style', /translate3d\(1\d\d/);
    await touchscreen.liftFingers();

    await expect(thumbnails.first()).toContainText('Schichtvulkane');
  });

  test('undo restores a deleted slide', async ({ openDeck }) => {
    const { editor } = await openDeck('new');
    await editor.tapButtons('Slide options', 'Delete slide');
    await expect(editor.page.getByText('No slides yet')).toBeVisible();

    await editor.tapButtons('Undo');

    await expect(editor.thumbnails).toHaveCount(1);
  });
});

test.describe('objects', () => {
  test('a dragged shape snaps to the centre of the slide', async ({ openDeck }) => {
    const { editor, downloadSlides } = await openDeck('new');
    await editor.tapButtons('New slide', 'Blank');
    await editor.insertShape('rect');

    await editor.touchscreen.dragElement(editor.selectedShape, { x: 3, y: -72 });

    const [{ left, top, width }] = (await downloadSlides())[1].shapes;
    expect({ center: left + width / 2, top }).toEqual({ center: SLIDE_WIDTH_EMU / 2, top: 0 });
  });

  test('the handles resize and rotate a shape', async ({ openDeck }) => {
    const { editor, downloadSlides } = await openDeck('new');
    const { canvas, touchscreen } = editor;
    await editor.insertShape('ellipse');

    await touchscreen.dragElement(canvas.locator('[data-handle=resize]').last(), { x: 60, y: 0 });
    const handle = canvas.locator('[data-handle=rotate]');
    const radius = (await getCenter(editor.selectedShape)).y - (await getCenter(handle)).y;
    await touchscreen.dragElement(handle, { x: radius, y: radius });

    const shape = (await downloadSlides())[0].shapes[2];
    expect([Math.round(shape.width / shape.height), shape.rotation]).toEqual([2, 90]);
  });

  test('fill, outline and order are saved', async ({ openDeck }) => {
    const { editor, downloadSlides } = await openDeck('new');
    await editor.insertShape('star5');

    await editor.tapButtons('Fill colour', 'Yellow', 'Outline', 'Red', 'Close');
    await editor.tapButtons('Order', 'Send to back');

    await expect(editor.selectedShape.locator('path')).toHaveCSS('fill', 'rgb(255, 230, 0)');
    expect((await downloadSlides())[0].shapes[0].xml).toMatch(/star5.*FFE600.*<a:ln.*D32F2F/s);
  });

  test('an arrow points to where its end is dragged', async ({ openDeck }) => {
    const { editor, downloadSlides } = await openDeck('new');
    await editor.insertShape('arrow');

    const handle = editor.canvas.locator('[data-handle=lineEnd]');
    await editor.touchscreen.dragElement(handle, { x: 0, y: -50 });

    expect((await downloadSlides())[0].shapes[2].xml).toMatch(/flipV="1".*type="triangle"/s);
  });

  test('a picked picture is shown and saved', async ({ openDeck }) => {
    const { editor, downloadSlides } = await openDeck('new');
    editor.session.pickedImage = { name: 'icon.png', content: await readFile('assets/icon.png') };

    await editor.tapButtons('Insert picture');

    await expect(editor.selectedShape.locator('img')).toBeVisible();
    expect((await downloadSlides())[0].shapes[2].type).toBe('PICTURE');
  });

  test('a new table takes text and another row', async ({ openDeck }) => {
    const { editor, downloadSlides } = await openDeck('new');
    await editor.tapButtons('Insert table', 'Decrease Rows', 'Decrease Columns', 'Insert');

    await editor.tapButtons('Edit text');
    await editor.typeText('Name');
    await editor.page.keyboard.press('Tab');
    await editor.typeText('Land');
    await editor.tapButtons('Rows and columns', 'Above');

    const { cells } = (await downloadSlides())[0].shapes[2];
    expect(cells.map((row) => row.join())).toEqual([',', 'Name,Land', ',']);
  });

  test('a text box grows with its text', async ({ openDeck }) => {
    const { editor } = await openDeck('new');
    await editor.tapButtons('Insert text box');

    await editor.typeText('eins\nzwei\ndrei');

    await expect(editor.selectedShape).toHaveCSS('height', /^12\d/);
  });

  test('a one-line text box can be dragged between its handles', async ({ openDeck }) => {
    const { editor } = await openDeck('new');
    const { selectedShape } = editor;
    await editor.tapButtons('Insert text box', 'Done');
    const { x } = await getCenter(selectedShape);

    await editor.touchscreen.dragElement(selectedShape, { x: 60, y: 0 });

    await expect.poll(async () => (await getCenter(selectedShape)).x).toBeGreaterThan(x + 50);
  });

  test('a button takes a tap directly after a quick swipe', async ({ openDeck }) => {
    const { editor } = await openDeck('new');

    await editor.touchscreen.dragElement(editor.canvas, { x: -180, y: 0 });
    await editor.tapButtons('New slide');

    await expect(editor.page.getByRole('button', { name: 'Two columns' })).toBeVisible();
  });

  test('an object that cannot be drawn is a labelled placeholder', async ({ openDeck }) => {
    const { editor } = await openDeck('sample');

    await editor.showSlide(5);

    await expect(editor.shapes.last()).toHaveText(/Embedded object.*Kept in the file/);
  });
});

test.describe('zoom', () => {
  test('a pinch enlarges the slide', async ({ openDeck }) => {
    const { shapes, touchscreen } = (await openDeck('new')).editor;
    const getWidth = async () => (await getBox(shapes.first())).width;
    const initialWidth = await getWidth();

    await touchscreen.pressFingers({ x: 150, y: 400 }, { x: 250, y: 400 });
    await touchscreen.moveFingers([
      { x: -50, y: 0 },
      { x: 50, y: 0 },
    ]);
    await touchscreen.liftFingers();

    await expect.poll(getWidth).toBeCloseTo(2 * initialWidth, 0);
  });

  test('small text is enlarged only while it is edited', async ({ openDeck }) => {
    const { editor } = await openDeck('sample');
    await editor.showSlide(2);
    const getWidth = async () => (await getBox(editor.shapes.nth(1))).width;
    const initialWidth = await getWidth();

    await editor.editText(editor.shapes.nth(1));
    await expect.poll(getWidth).toBeGreaterThan(2 * initialWidth);
    await editor.tapButtons('Done');

    await expect.poll(getWidth).toBe(initialWidth);
  });
});

test.describe('presenting', () => {
  test('tap, swipe and keyboard change the slide', async ({ openDeck }) => {
    const { editor } = await openDeck('sample');
    const progress = editor.slideShow.getByRole('status');
    await editor.tapButtons('Present');

    await editor.tapCenter(editor.slideShow);
    await expect(progress).toHaveText('2/5');
    await editor.touchscreen.dragElement(editor.slideShow, { x: -120, y: 0 });
    await expect(progress).toHaveText('3/5');
    await editor.page.keyboard.press('ArrowLeft');
    await expect(progress).toHaveText('2/5');
    await editor.page.keyboard.press('Space');
    await expect(progress).toHaveText('3/5');
  });

  test('an animated chart appears only after a tap', async ({ openDeck }) => {
    const { editor } = await openDeck('sample');
    const chart = editor.slideShow.getByLabel('Chart', { exact: true });
    await editor.showSlide(4);
    await editor.tapButtons('Present');
    await expect(chart).toHaveCSS('opacity', '0');

    await editor.tapCenter(editor.slideShow);

    await expect(chart).toBeVisible();
  });

  test('an empty placeholder is not drawn', async ({ openDeck }) => {
    const { editor } = await openDeck('new');

    await editor.tapButtons('Present');

    await expect(editor.slideShow.locator('[data-shape-id]').first()).toHaveCSS('display', 'none');
  });

  test('the app is in landscape from the start of the show until Back', async ({ openDeck }) => {
    const { editor } = await openDeck('new');
    const { session } = editor;

    await editor.tapButtons('Present');
    await session.sendMessage({ type: 'back' });

    await expect
      .poll(() => session.messages.filter(({ type }) => type === 'presenting'))
      .toMatchObject([{ isPresenting: true }, { isPresenting: false }]);
  });
});
