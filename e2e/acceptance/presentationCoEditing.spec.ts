import { expect, test } from '../support/presentationFixtures';

test('two people type into one text box at once', async ({ openDeck }) => {
  const { editor, invitePerson, downloadSlides } = await openDeck('sample');
  const coEditor = await invitePerson('edit');
  await editor.editText(editor.shapes.first());
  await coEditor.editText(coEditor.shapes.first());
  await coEditor.typeText('\nE');
  await expect(editor.textEditor.locator('p')).toHaveText(['Vulkane', 'E']);

  await Promise.all([editor.typeText(' Europas'), coEditor.typeText('in Referat')]);

  const expectedLines = ['Vulkane Europas', 'Ein Referat'];
  await expect(editor.textEditor.locator('p')).toHaveText(expectedLines);
  await expect(coEditor.textEditor.locator('p')).toHaveText(expectedLines);
  expect((await downloadSlides())[0].shapes[0].text).toBe(expectedLines.join('\n'));
});

test('the strip shows who is on which slide', async ({ openDeck }) => {
  const { editor, invitePerson } = await openDeck('sample');
  const coEditor = await invitePerson('edit');

  await coEditor.showSlide(2);

  await expect(editor.thumbnails.nth(1).getByRole('img', { name: 'Emma Schneider' })).toBeVisible();
});

test('concurrent reorder, delete and edit converge with no slide doubled', async ({ openDeck }) => {
  const { editor, invitePerson, downloadSlides } = await openDeck('sample', {
    canDisconnect: true,
  });
  const coEditor = await invitePerson('edit');
  await editor.session.disconnect();

  await editor.showSlide(2);
  await editor.tapButtons('Slide options', 'Move slide earlier');
  await editor.editText(editor.shapes.first());
  await editor.typeText('!');
  await editor.tapButtons('Done');
  await coEditor.showSlide(2);
  await coEditor.tapButtons('Slide options', 'Move slide later');
  await coEditor.showSlide(1);
  await coEditor.tapButtons('Slide options', 'Delete slide');
  await editor.session.reconnect();

  await expect(editor.thumbnails).toHaveCount(4);
  const titles = (await downloadSlides()).map((slide) => slide.shapes[0].text);
  expect(titles.toSorted()).toEqual([
    'Höhen im Vergleich',
    'Schichtvulkane!',
    'Unser Modell',
    'Vulkane in Europa',
  ]);
  for (const { thumbnails } of [editor, coEditor]) {
    await expect(thumbnails.first()).toContainText(titles[0]);
  }
});

test('a viewer follows edits but cannot select a shape', async ({ openDeck }) => {
  const { editor, invitePerson } = await openDeck('new');
  const viewer = await invitePerson('view');

  await editor.tapCenter(editor.shapes.first());
  await editor.typeText('Vulkane');

  await expect(viewer.shapes.first()).toHaveText('Vulkane');
  await viewer.tapCenter(viewer.shapes.first());
  await expect(viewer.selectedShape).toHaveCount(0);
});

test('editing ends when a co-editor deletes the shape', async ({ openDeck }) => {
  const { editor, invitePerson } = await openDeck('sample');
  const coEditor = await invitePerson('edit');
  await editor.editText(editor.shapes.first());

  await coEditor.tapCenter(coEditor.shapes.first());
  await coEditor.tapButtons('Delete');

  await expect(editor.page.getByRole('toolbar', { name: 'Slide tools' })).toBeVisible();
});

for (const { name, slideNumber } of [
  { name: 'a text box', slideNumber: 1 },
  { name: 'a table cell', slideNumber: 3 },
]) {
  test(`text typed offline into a joined paragraph of ${name} is offered`, async ({ openDeck }) => {
    const { editor, invitePerson } = await openDeck('sample', { canDisconnect: true });
    if (slideNumber > 1) await editor.showSlide(slideNumber);
    await editor.editText(editor.shapes.last());
    await editor.typeText('\n');
    await editor.session.waitForSaveState('saved');
    const coEditor = await invitePerson('edit');
    if (slideNumber > 1) await coEditor.showSlide(slideNumber);
    await editor.session.disconnect();

    await editor.typeText('Magma');
    await coEditor.editText(coEditor.shapes.last());
    await expect(coEditor.textEditor.locator('p')).toHaveCount(2);
    await coEditor.page.keyboard.press('Backspace');
    await expect(coEditor.textEditor.locator('p')).toHaveCount(1);
    await coEditor.session.waitForSaveState('saved');
    await editor.session.reconnect();

    await editor.tapButtons(editor.commonTexts.discardedText.show);
    await expect(editor.page.getByRole('blockquote')).toHaveText('Magma');
  });
}
