import { de as commentsDe } from '@/features/comments/presentation/locales/de';
import { en as commentsEn } from '@/features/comments/presentation/locales/en';
import { de } from '@/features/files/presentation/locales/de';
import { en } from '@/features/files/presentation/locales/en';
import { de as trashDe } from '@/features/trash/presentation/locales/de';
import { en as trashEn } from '@/features/trash/presentation/locales/en';
import { de as commonDe } from '@/infrastructure/localization/locales/de';
import { en as commonEn } from '@/infrastructure/localization/locales/en';

import { openCreateSheet, openTab, pressButtons } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { createImage, createPdf } from '../support/sampleFiles';
import { EICAR_TEST_FILE } from '../support/schoolActions';
import { captureScreenshot } from '../support/screenshots';
import { failRequests } from './failRequests';

const TEXTS = {
  de: { ...de, common: commonDe, comments: commentsDe, trash: trashDe },
  en: { ...en, common: commonEn, comments: commentsEn, trash: trashEn },
};

const getMenuLabel = (texts: typeof de, name: string) =>
  texts.actions.menu.replace('%{name}', name);

test('lists and their sheets', async ({ createAccount, openApp, language, page: blankPage }) => {
  const texts = TEXTS[language];
  const teacher = await createAccount('teacher');
  const page = await openApp(teacher);
  await expect(page.getByText(texts.emptyFolder)).toBeVisible();
  await captureScreenshot(page, 'files-empty');

  const folder = await teacher.createFolder('Mathematik 8b');
  const subfolder = await teacher.createFolder('Geometrie', folder.id);
  await teacher.uploadFile(
    'Lösungen zu allen Aufgaben der Klassenarbeit.txt',
    '5 cm',
    subfolder.id,
  );
  await teacher.createDocument('text', 'Elternbrief Wandertag');
  await teacher.createDocument('spreadsheet', 'Messwerte Pendel');
  await teacher.createDocument('presentation', 'Referat Vulkane');
  await teacher.uploadFile('Satz des Pythagoras.pdf', await createPdf(blankPage, 'Pythagoras'));
  await teacher.uploadFile('Tafelbild.jpg', await createImage(blankPage));
  await teacher.shareNode(folder.id, await createAccount('student'), 'view');
  await expect(page.getByRole('img', { name: texts.isShared })).toBeVisible();
  await captureScreenshot(page, 'files-list');

  await openCreateSheet(page);
  await captureScreenshot(page, 'files-create');
  await pressButtons(page, texts.create.folder.title, texts.common.create);
  await captureScreenshot(page, 'files-name-error');
  await pressButtons(page, texts.common.close, texts.sort.title);
  await captureScreenshot(page, 'files-sort');

  const menuLabel = getMenuLabel(texts, 'Elternbrief');
  await pressButtons(page, texts.common.close, menuLabel);
  await captureScreenshot(page, 'files-actions');
  await pressButtons(page, texts.actions.rename);
  await captureScreenshot(page, 'files-rename');
  await pressButtons(page, texts.common.close, menuLabel, texts.actions.select);
  await page.getByRole('checkbox', { name: 'Messwerte' }).click();
  await captureScreenshot(page, 'files-selection');

  await teacher.request('POST', '/spaces', { name: 'Lehrerzimmer', type: 'staff' });
  await pressButtons(page, texts.actions.move);
  await captureScreenshot(page, 'files-picker');
  await pressButtons(page, texts.picker.allLocations);
  await captureScreenshot(page, 'files-picker-locations');
  await pressButtons(page, 'Lehrerzimmer', texts.move.confirm);
  await captureScreenshot(page, 'files-move-warning');

  await pressButtons(page, texts.common.cancel, 'Mathematik 8b', 'Geometrie');
  await captureScreenshot(page, 'files-folder');
  await pressButtons(page, getMenuLabel(texts, 'Lösungen'), texts.actions.delete);
  await expect(page.getByRole('button', { name: texts.common.undo })).toBeVisible();
  await captureScreenshot(page, 'files-undo');

  await openTab(page, texts.common.tabs.account);
  await pressButtons(page, texts.trash.title);
  await captureScreenshot(page, 'trash-list');
  await pressButtons(page, 'Lösungen');
  await captureScreenshot(page, 'trash-actions');
  await pressButtons(page, texts.trash.deletePermanently);
  await captureScreenshot(page, 'trash-confirmation');
  await pressButtons(page, texts.trash.deletePermanently);
  await expect(page.getByText(texts.trash.emptyTitle)).toBeVisible();
  await captureScreenshot(page, 'trash-empty');
});

test('list states', async ({ createAccount, openApp, language }) => {
  const { common, quota } = TEXTS[language];
  const admin = await createAccount('admin');
  for (const name of ['Biologie', 'Chemie', 'Deutsch', 'Englisch']) await admin.createFolder(name);
  await admin.uploadFile('Aufnahme.mp3', Buffer.alloc(950_000));
  await admin.request('PATCH', `/admin/users/${admin.user.id}`, { quotaBytes: 1_000_000 });
  const page = await openApp(admin);
  await expect(page.getByText(quota.almostFull)).toBeVisible();
  await expect(page.getByText('Biologie')).toBeVisible();
  await captureScreenshot(page, 'files-storage-warning');

  await page.route(/\/nodes\?/, () => {});
  await pressButtons(page, 'Biologie');
  await captureScreenshot(page, 'files-loading');

  await failRequests(page, /\/nodes\?/);
  await pressButtons(page, common.back, 'Chemie');
  await expect(page.getByText(common.states.errorTitle)).toBeVisible();
  await captureScreenshot(page, 'files-error');

  await failRequests(page, /\/nodes\?/, 403, 'permission_denied');
  await pressButtons(page, common.back, 'Englisch');
  await expect(page.getByText(common.states.forbiddenTitle)).toBeVisible();
  await captureScreenshot(page, 'files-no-access');

  await page.context().setOffline(true);
  await pressButtons(page, common.back, 'Deutsch');
  await expect(page.getByText(common.states.offlineTitle)).toBeVisible();
  await captureScreenshot(page, 'files-offline');
});

test('scan notices', async ({ createAccount, openApp, language }) => {
  const { common, scan } = TEXTS[language];
  const teacher = await createAccount('teacher');
  await teacher.uploadFile('Packliste für den Wandertag der 8b.txt', 'Feste Schuhe');
  await teacher.uploadFile('Packliste für den Wandertag der 8b.txt', EICAR_TEST_FILE);
  const { id } = await teacher.uploadFile('Protokoll.txt', 'Versuch 1');
  const page = await openApp(teacher);

  await pressButtons(page, 'Packliste für den Wandertag der 8b.txt');
  await expect(page.getByText(scan.blockedMessage)).toBeVisible();
  await captureScreenshot(page, 'detail-blocked');

  await page.route(`**/nodes/${id}`, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), scanState: 'error', currentVersionId: null };
    await route.fulfill({ response, json });
  });
  await pressButtons(page, common.back, 'Protokoll.txt');
  await expect(page.getByText(scan.errorMessage)).toBeVisible();
  await captureScreenshot(page, 'detail-scan-error');
});

test('file detail', async ({ createAccount, openApp, language, page: blankPage }) => {
  const texts = TEXTS[language];
  const { back, close } = texts.common;
  const [teacher, student] = [await createAccount('teacher'), await createAccount('student')];
  await teacher.uploadFile('Pythagoras.pdf', await createPdf(blankPage, 'Entwurf'));
  const { id } = await teacher.uploadFile(
    'Pythagoras.pdf',
    await createPdf(blankPage, 'Satz des Pythagoras', 'Übungen'),
  );
  await teacher.request('PATCH', `/nodes/${id}`, { tags: ['geometrie', '8b'] });
  await teacher.shareNode(id, student, 'comment');
  await teacher.uploadFile('Tafelbild.jpg', await createImage(blankPage));
  await teacher.uploadFile('Packliste.txt', 'Bitte mitbringen:\n\n- feste Schuhe\n- Regenjacke');
  await teacher.uploadFile('Elternbrief.odt', 'Brief');
  await teacher.createDocument('spreadsheet', 'Messwerte');
  const page = await openApp(teacher);
  const renderedPage = page.locator('iframe:visible').contentFrame().locator('canvas').first();

  await pressButtons(page, 'Pythagoras.pdf');
  await expect(renderedPage).toBeVisible();
  await captureScreenshot(page, 'detail-pdf');
  await pressButtons(page, texts.preview.expand);
  await expect(renderedPage).toBeVisible();
  await captureScreenshot(page, 'detail-pdf-full-screen');
  await pressButtons(page, back, texts.tags.add);
  await captureScreenshot(page, 'detail-tags');
  await pressButtons(page, close);

  await openTab(page, texts.detail.versions);
  await captureScreenshot(page, 'detail-versions');
  await openTab(page, texts.detail.comments);
  await expect(page.getByText(texts.comments.emptyTitle)).toBeVisible();
  await captureScreenshot(page, 'detail-comments-empty');
  await student.request('POST', `/nodes/${id}/comments`, {
    body: 'Dürfen wir den Taschenrechner benutzen?',
  });
  await teacher.request('POST', `/nodes/${id}/comments`, { body: 'Ja, ab Aufgabe 3.' });
  await expect(page.getByText('ab Aufgabe 3')).toBeVisible();
  await captureScreenshot(page, 'detail-comments');

  await pressButtons(page, back, 'Packliste.txt');
  await expect(page.getByText('Regenjacke')).toBeVisible();
  await captureScreenshot(page, 'detail-text');
  await pressButtons(page, back, 'Elternbrief.odt');
  await captureScreenshot(page, 'detail-no-preview');
  await pressButtons(page, back, 'Messwerte.xlsx');
  await expect(page.frameLocator('iframe').getByText('B', { exact: true })).toBeVisible();
  await captureScreenshot(page, 'detail-document');
  await pressButtons(page, back, 'Tafelbild.jpg');
  await expect(page.getByRole('img', { name: 'Tafelbild.jpg' })).toBeVisible();
  await captureScreenshot(page, 'detail-image');
});
