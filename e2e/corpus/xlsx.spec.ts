import { expect } from '../support/fixtures';
import { SpreadsheetEditor } from '../support/SpreadsheetEditor';
import { defineCorpusTests } from './support';

const MARKER = 'Geprüft ✓';

// A row above the first one moves every reference of the sheet and splits no pivot table or array.
defineCorpusTests('xlsx', async (editor) => {
  const sheet = new SpreadsheetEditor(editor, 'en');
  await expect(sheet.grid).toBeVisible();
  const isProtected = (await sheet.status.textContent())?.includes(
    sheet.texts.refusals.protectedCell,
  );
  if (isProtected) await sheet.tapButtons('Add sheet');

  await sheet.tapButtons('Insert', 'Row above');
  await sheet.input.fill(MARKER);
  await sheet.tapButtons('Confirm input');

  await expect(sheet.input).toHaveValue(MARKER);
  await expect(sheet.getButton('Confirm input')).toBeHidden();
  const tab = editor.page
    .getByRole('group', { name: 'Sheets' })
    .getByRole('button', { pressed: true });
  return { marker: MARKER, sheetName: await tab.textContent() };
});
