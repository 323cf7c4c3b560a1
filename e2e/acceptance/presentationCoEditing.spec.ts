import type { Locator } from '@playwright/test';

import type { PresentationEditor } from '../support/PresentationEditor';
import { expect, test } from '../support/presentationFixtures';

/** Each function focuses a text of the sample deck that has one paragraph. */
const TEXT_OPENERS: Record<string, (editor: PresentationEditor) => Promise<Locator>> = {
  'a text box': async (editor) => {
    await editor.editText(editor.shapes.first());
    return editor.textEditor;
  },
  'a table cell': async (editor) => {
    await editor.showSlide(3);
    await editor.editText(editor.canvas.getByRole('table'));
    return editor.textEditor;
  },
  'the notes': async (editor) => {
    await editor.tapButtons(editor.texts.notes);
    const notes = editor.page.getByRole('textbox', { name: editor.texts.notes });
    await notes.tap();
    return notes;
  },
};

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

for (const [name, openText] of Object.entries(TEXT_OPENERS)) {
  test(`offers text typed offline into a joined paragraph of ${name}`, async ({ openDeck }) => {
    const { editor, invitePerson } = await openDeck('sample', { canDisconnect: true });
    const coEditor = await invitePerson('edit');
    const [text, coEditorText] = [await openText(editor), await openText(coEditor)];
    await expect(coEditorText).toBeFocused();
    await coEditor.page.keyboard.press('Enter');
    await text.locator('p').nth(1).tap();
    await editor.session.disconnect();

    await editor.page.keyboard.type('Magma');
    await expect(text.locator('p').nth(1)).toHaveText('Magma');
    await coEditor.page.keyboard.press('Backspace');
    await expect(coEditorText.locator('p')).toHaveCount(1);
    await coEditor.session.waitForSaveState('saved');
    await editor.session.reconnect();

    await editor.tapButtons(editor.commonTexts.discardedText.show);
    await expect(editor.page.getByRole('blockquote')).toHaveText('Magma');
  });
}
