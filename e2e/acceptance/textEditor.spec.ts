import { readFile } from 'node:fs/promises';

import { expect, test as baseTest, type TextEditor } from '../support/TextEditor';

const WORD_CLIPBOARD = `
  <h1>Hausaufgaben<o:p></o:p></h1>
  <p class=MsoNormal>Bis <b><span style='color:#C00000'>Montag</span></b><o:p></o:p></p>
  <p class=MsoListParagraph style='text-indent:-18.0pt;mso-list:l0 level1 lfo1'>
    <![if !supportLists]><span style='mso-list:Ignore'>1.<span>&nbsp; </span></span><![endif]>Lesen
  </p>`;

interface EditedDocument {
  editor: TextEditor;
  /** Resolves to a new editor on the saved file. */
  reopen: () => Promise<TextEditor>;
}

const test = baseTest.extend<{
  editDocument: (sampleName?: 'worksheet') => Promise<EditedDocument>;
}>({
  editDocument: ({ createTextDocument }, provide) =>
    provide(async (sampleName) => {
      const document = await createTextDocument(sampleName);
      const editor = await document.open();
      await editor.page.getByTestId('document-end').tap();
      await expect(editor.body).toBeFocused();
      const reopen = async () => {
        await editor.session.waitForSaveState('saved');
        return document.openSavedFile();
      };
      return { editor, reopen };
    }),
});

test('formatting from the toolbar is saved', async ({ editDocument }) => {
  const { editor, reopen } = await editDocument();
  await editor.typeText('Abfahrt um acht Uhr');
  await editor.selectText('acht');
  await editor.tapButtons('Bold', 'Colour', 'Red', 'Close', 'Alignment', 'Centre');

  const word = (await reopen()).body.locator('[data-value*="#D32F2F"]').getByText('acht');
  await expect(word).toHaveCSS('font-weight', '700');
  await expect(word).toHaveCSS('text-align', 'center');
});

test('typing continues in normal text after a heading', async ({ editDocument }) => {
  const { editor, reopen } = await editDocument();
  await editor.tapButtons('Format text', 'Heading 1', 'Close');
  await editor.typeText('Wandertag\nLiebe Eltern');

  const { body } = await reopen();
  await expect(body.getByRole('heading', { level: 1 })).toHaveText('Wandertag');
  await expect(body.getByRole('paragraph')).toHaveText('Liebe Eltern');
});

test('a nested numbered list is saved with its numbers', async ({ editDocument }) => {
  const { editor, reopen } = await editDocument();
  await editor.tapButtons('List', 'Numbered list');
  await editor.typeText('Essen\nBrot');
  await editor.tapButtons('List', 'Increase indent');
  await editor.typeText('\n\nKleidung');

  const { body } = await reopen();
  await expect(body.locator('[data-marker="a."]')).toHaveText('Brot');
  await expect(body.locator('[data-marker="2."]')).toHaveText('Kleidung');
});

test('a new table is saved with its added column and without its deleted row', async ({
  editDocument,
}) => {
  const { editor, reopen } = await editDocument();
  await editor.tapButtons('Insert', 'Table', 'Insert');
  await editor.typeText('Uhrzeit');
  await editor.tapButtons('Rows and columns', 'Insert column left');
  await editor.body.getByRole('cell').last().tap();
  await editor.tapButtons('Rows and columns', 'Delete row');

  await expect((await reopen()).body.getByRole('cell')).toHaveText(['', 'Uhrzeit', '', '', '', '']);
});

test('an image from the file picker is saved with its description', async ({ editDocument }) => {
  const { editor, reopen } = await editDocument();
  editor.session.pickedImage = { name: 'Logo.png', content: await readFile('assets/icon.png') };
  await editor.tapButtons('Insert', 'Image');
  await editor.body.getByRole('img', { name: 'Image' }).tap();
  await editor.tapButtons('Make image smaller', 'Describe image');
  await editor.page.getByLabel('What does it show?').fill('Schulranzen');
  await editor.tapButtons('Apply');

  const image = (await reopen()).body.getByRole('img', { name: 'Schulranzen' });
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('a typed address becomes a link that the app opens', async ({ editDocument }) => {
  const { editor } = await editDocument();
  await editor.tapButtons('Insert', 'Link');
  await editor.page.getByLabel('Address').fill('example.org/plan');
  await editor.tapButtons('Apply', 'Open link');

  await expect
    .poll(() => editor.session.messages)
    .toContainEqual({ type: 'openLink', url: 'https://example.org/plan' });
});

test('hardware shortcuts format text and break the page', async ({ editDocument }) => {
  const { editor, reopen } = await editDocument();
  await editor.page.keyboard.press('ControlOrMeta+i');
  await editor.typeText('Deckblatt');
  await editor.page.keyboard.press('ControlOrMeta+Enter');

  const { body } = await reopen();
  await expect(body.getByText('Deckblatt')).toHaveCSS('font-style', 'italic');
  await expect(body.getByRole('separator', { name: 'Page break' })).toBeVisible();
});

test('replace all changes every match', async ({ editDocument }) => {
  const { editor } = await editDocument();
  await editor.typeText('Der Hund sieht einen hund.');
  await editor.tapButtons('More actions', 'Find and replace');
  await editor.page.getByLabel('Find').fill('Hund');
  await editor.page.getByLabel('Replace with').fill('Fuchs');
  await editor.tapButtons('All');

  await expect(editor.body).toHaveText('Der Fuchs sieht einen Fuchs.');
});

test('the word count follows the text', async ({ editDocument }) => {
  const { editor } = await editDocument();
  await editor.typeText('Ein kurzer Satz');
  await editor.tapButtons('More actions', 'Word count');

  await expect(editor.page.getByRole('definition')).toHaveText(['3', '15', '13']);
});

test('a pasted screenshot is in the saved file', async ({ createTextDocument }) => {
  const document = await createTextDocument();
  const editor = await document.open();
  await editor.body.tap();
  await editor.page.evaluate(async () => {
    const canvas = new OffscreenCanvas(40, 20);
    canvas.getContext('2d')?.fillRect(0, 0, 40, 20);
    await navigator.clipboard.write([new ClipboardItem({ 'image/png': canvas.convertToBlob() })]);
  });

  await editor.page.keyboard.press('ControlOrMeta+v');
  await expect(editor.body.locator('[data-node=image]')).toBeVisible();
  await editor.session.waitForSaveState('saved');

  const savedImage = (await document.openSavedFile()).body.locator('[data-node=image] img');
  await expect(savedImage).toHaveJSProperty('naturalWidth', 40);
});

test('text pasted from Word keeps its heading, emphasis and list', async ({ editDocument }) => {
  const { editor, reopen } = await editDocument();
  await editor.pasteHtml(WORD_CLIPBOARD);
  await expect(editor.body).toContainText('Lesen');

  const { body } = await reopen();
  await expect(body.getByRole('heading')).toHaveText('Hausaufgaben');
  await expect(body.getByText('Montag')).toHaveCSS('font-weight', '700');
  await expect(body.locator('[data-marker="1."]')).toHaveText('Lesen');
});

test('Backspace deletes an equation only after a confirmation', async ({ editDocument }) => {
  const { editor } = await editDocument('worksheet');
  const equation = editor.body.locator('math');
  await editor.selectText(' für jede Länge', 'start');
  await editor.page.keyboard.press('Backspace');
  await expect(editor.page.getByRole('dialog')).toContainText('Equation');
  await expect(equation).toBeVisible();

  await editor.tapButtons('Delete');
  await expect(equation).toBeHidden();
});

test('a tap on a footnote reference shows the footnote', async ({ editDocument }) => {
  const { editor } = await editDocument('worksheet');
  await editor.tapButtons('Footnote');

  await expect(editor.page.getByRole('dialog')).toContainText('Galileo Galilei');
});

test('the caret and the toolbar stay visible when the keyboard opens', async ({ editDocument }) => {
  const { editor } = await editDocument('worksheet');
  await editor.page.setViewportSize({ width: 390, height: 320 });

  await expect(editor.body.getByText('Ergebnis')).toBeInViewport();
  await expect(editor.page.getByRole('toolbar', { name: 'Formatting' })).toBeInViewport();
});

test('an answer replaces the prompt of a control', async ({ createTextDocument }) => {
  const editor = await (await createTextDocument('quiz')).open();

  await editor.body.getByText('Hier tippen').tap();
  await editor.page.waitForFunction(() => String(getSelection()) === 'Hier tippen');
  await editor.typeText('Proton');

  await expect(editor.body.getByRole('paragraph').last()).toHaveText('Antwort: Proton');
});

test('a shape covers the same corner of a picture as in the file', async ({
  createTextDocument,
}) => {
  const { body } = await (await createTextDocument('quiz')).open();
  const objects = body.locator('[data-kind=shape], [data-node=image]');
  await expect(objects).toHaveCount(2);

  const [shapeCorner, pictureCorner] = await objects.evaluateAll((elements) =>
    elements
      .map((element) => element.getBoundingClientRect())
      .map(({ right, bottom }) => [right, bottom]),
  );

  expect(shapeCorner).toEqual(pictureCorner.map((pixels) => expect.closeTo(pixels, 0)));
});
