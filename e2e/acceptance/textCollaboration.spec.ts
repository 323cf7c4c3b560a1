import { expect, startCoEditing, test } from '../support/TextEditor';

test('words typed on both sides of a dropped connection end up once everywhere', async ({
  createTextDocument,
}) => {
  const document = await createTextDocument();
  const { teacher, student } = await startCoEditing(document, 'Tiere: , ');

  await teacher.typeText('Hu');
  await teacher.session.disconnect();
  await teacher.typeText('nd');
  await student.selectText(',', 'start');
  await student.typeText('Katze');
  await teacher.session.reconnect();

  await expect(teacher.body).toHaveText('Tiere: Katze, Hund');
  await expect(student.body).toHaveText('Tiere: Katze, Hund');
  await expect((await document.openSavedFile()).body).toHaveText('Tiere: Katze, Hund');
});

test("a moved caret stays when a co-editor's edit precedes the browser's event", async ({
  createTextDocument,
}) => {
  const { teacher, student } = await startCoEditing(await createTextDocument(), 'Tiere: Hun');
  await teacher.page.evaluate(() => {
    const holdBackEvent = (event: Event) => event.isTrusted && event.stopPropagation();
    window.addEventListener('selectionchange', holdBackEvent, { capture: true });
  });

  await teacher.page.keyboard.press('ArrowLeft');
  await student.selectText('Tiere', 'start');
  await student.typeText('2');
  await expect(teacher.body).toHaveText('2Tiere: Hun');
  await teacher.typeText('h');

  await expect(teacher.body).toHaveText('2Tiere: Huhn');
});

test('text typed offline is offered for copying if its paragraph is gone', async ({
  createTextDocument,
}) => {
  const document = await createTextDocument();
  const { teacher, student } = await startCoEditing(document, 'Tiere\nHund');

  await teacher.session.disconnect();
  await teacher.typeText(' und Katze');
  await student.joinParagraph('Hund');
  await student.session.waitForSaveState('saved');
  await teacher.session.reconnect();
  await teacher.tapButtons('Show', 'Copy text');

  await expect.poll(() => teacher.session.clipboardText).toBe('Hund und Katze');
});

test('a paragraph joined offline offers what a co-editor typed into it before leaving', async ({
  createTextDocument,
}) => {
  const document = await createTextDocument();
  const { teacher, student } = await startCoEditing(document, 'Tiere\nHund');

  await teacher.session.disconnect();
  await teacher.joinParagraph('Hund');
  await student.selectText('Hund', 'end');
  await student.typeText(' und Katze');
  await student.session.sendMessage({ type: 'back' });
  await student.session.waitForMessage('close');
  await student.page.close();
  await teacher.session.reconnect();
  await teacher.tapButtons('Show', 'Copy text');

  await expect.poll(() => teacher.session.clipboardText).toBe('Hund und Katze');
});

test('a character typed while a co-editor joins its paragraph is offered for copying', async ({
  createTextDocument,
}) => {
  const document = await createTextDocument();
  const { teacher, student } = await startCoEditing(document, 'Tiere\nHund');

  teacher.session.losesOwnUpdates = true;
  await teacher.typeText('e');
  await student.joinParagraph('Hund');
  await teacher.tapButtons('Show', 'Copy text');

  await expect.poll(() => teacher.session.clipboardText).toBe('Hunde');
});

test('a composed character survives a co-editor typing in the same paragraph', async ({
  createTextDocument,
}) => {
  const document = await createTextDocument();
  const teacher = await document.open();
  const student = await document.openAsStudent('edit');
  const keyboard = await teacher.page.context().newCDPSession(teacher.page);
  await teacher.body.tap();
  await teacher.typeText('Voici ch fort');
  await teacher.selectText('ch', 'end');
  await keyboard.send('Input.imeSetComposition', { text: '^', selectionStart: 1, selectionEnd: 1 });
  await expect(student.body).toHaveText('Voici ch^ fort');

  await student.selectText('ch', 'start');
  await student.typeText('le ');
  await student.selectText('fort', 'end');
  await student.typeText('!');
  await expect(teacher.body).toContainText('fort!');
  await keyboard.send('Input.insertText', { text: 'â' });
  await teacher.typeText('teau');

  await expect(teacher.body).toHaveText('Voici le château fort!');
  await expect(student.body).toHaveText('Voici le château fort!');
});

test('closing right after the last key keeps that key', async ({ createTextDocument }) => {
  const document = await createTextDocument();
  const editor = await document.open();
  await editor.body.tap();
  await editor.typeText('Ende');

  await editor.page.evaluate(() => {
    window.document.execCommand('insertText', false, '!');
    window.postMessage(JSON.stringify({ type: 'back' }));
  });
  await editor.session.waitForMessage('close');
  await editor.page.close();

  await expect((await document.openSavedFile()).body).toHaveText('Ende!');
});

test('undo takes back only one’s own edits', async ({ createTextDocument }) => {
  const document = await createTextDocument();
  const teacher = await document.open();
  const student = await document.openAsStudent('edit');
  await teacher.body.tap();
  await teacher.page.keyboard.insertText('Hund');
  await expect(student.body).toHaveText('Hund');
  await student.selectText('Hund', 'end');
  await student.typeText('Katze');
  await expect(teacher.body).toHaveText('HundKatze');

  await teacher.tapButtons('Undo');

  await expect(student.body).toHaveText('Katze');
});

test('a co-editor’s caret carries their name', async ({ createTextDocument }) => {
  const document = await createTextDocument();
  const teacher = await document.open();
  const student = await document.openAsStudent('edit', 'tobias.brandt');

  await student.body.tap();

  await expect(teacher.body.locator('[data-caret-name="Tobias"]')).toBeAttached();
});

test('a viewer follows edits live and cannot edit', async ({ createTextDocument }) => {
  const document = await createTextDocument();
  const teacher = await document.open();
  const viewer = await document.openAsStudent('view');

  await teacher.body.tap();
  await teacher.typeText('Tafelbild');

  await expect(viewer.body).toHaveText('Tafelbild');
  await expect(viewer.body).toHaveAttribute('contenteditable', 'false');
  await expect(viewer.page.getByRole('toolbar')).toBeHidden();
});
