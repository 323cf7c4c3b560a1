import { de as editorDe } from '../../editor/src/localization/locales/de';
import { en as editorEn } from '../../editor/src/localization/locales/en';
import { de } from '../../src/infrastructure/localization/locales/de';
import { en } from '../../src/infrastructure/localization/locales/en';
import { captureScreenshot } from '../support/screenshots';
import { expect, startCoEditing, test } from '../support/TextEditor';

test('crash screen', async ({ createAccount, openApp, language }) => {
  const student = await createAccount('student');
  const page = await openApp(student);

  const queueKey = `unsent/${student.user.id}/queue`;
  await page.evaluate((key) => localStorage.setItem(key, '{"formatVersion":0}'), queueKey);
  await page.reload();

  await expect(page.getByText({ de, en }[language].states.crashTitle)).toBeVisible();
  await captureScreenshot(page, 'crash');
});

test('text whose paragraph a co-editor has removed', async ({ createTextDocument, language }) => {
  const { discardedText } = { de: editorDe, en: editorEn }[language];
  const document = await createTextDocument();
  const { teacher, student } = await startCoEditing(document, 'Wandertag\nTreffpunkt');

  await teacher.session.disconnect();
  await teacher.typeText(' ist um 8 Uhr am Haupteingang. Bitte seid pünktlich.');
  await student.joinParagraph('Treffpunkt');
  await student.session.waitForSaveState('saved');
  await teacher.session.reconnect();

  await expect(teacher.page.getByRole('button', { name: discardedText.show })).toBeVisible();
  await captureScreenshot(teacher.page, 'editor-discarded-text-notice');
  await teacher.tapButtons(discardedText.show);
  await captureScreenshot(teacher.page, 'editor-discarded-text');
});
