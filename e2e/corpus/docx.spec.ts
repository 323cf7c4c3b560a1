import { TextEditor } from '../support/TextEditor';
import { defineCorpusTests } from './support';

const EDIT = {
  leadingText: 'Präfix7',
  trailingText: 'Suffix7',
  boldListItemText: 'Neuer Punkt für 8b',
};

defineCorpusTests('docx', async (session) => {
  const editor = new TextEditor(session);
  await editor.body.focus();
  await editor.typeText(EDIT.leadingText);

  await editor.page.getByTestId('document-end').tap();
  await editor.typeText(`${EDIT.trailingText}\n`);
  const paragraph = editor.body.locator('> :last-child');
  if ((await paragraph.getAttribute('data-marker')) === null) {
    await editor.tapButtons('List', 'Bulleted list');
  }
  const boldButton = editor.page.getByRole('button', { name: 'Bold', pressed: false });
  if (await boldButton.isVisible()) await boldButton.tap();
  await editor.typeText(EDIT.boldListItemText);
  return EDIT;
});
