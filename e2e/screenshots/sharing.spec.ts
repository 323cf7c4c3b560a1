import { de as filesDe } from '@/features/files/presentation/locales/de';
import { en as filesEn } from '@/features/files/presentation/locales/en';
import { de } from '@/features/sharing/presentation/locales/de';
import { en } from '@/features/sharing/presentation/locales/en';

import { openTab, pressButtons } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { createLink, LINK_PASSWORD } from '../support/publicLinks';
import { captureScreenshot } from '../support/screenshots';

const TEXTS = {
  de: { ...de, files: filesDe, bell: 'Mitteilungen', back: 'Zurück', close: 'Schließen' },
  en: { ...en, files: filesEn, bell: 'Notifications', back: 'Back', close: 'Close' },
};

test('share sheet', async ({ createAccount, openApp, language }) => {
  const texts = TEXTS[language];
  const teacher = await createAccount('teacher');
  await createAccount('teacher', 'tobias.brandt');
  await createAccount('student');
  await teacher.request('POST', '/spaces', { name: 'Fachschaft Mathematik', type: 'staff' });
  await teacher.uploadFile('Elternbrief Wandertag.txt', 'Liebe Eltern');
  const page = await openApp(teacher);
  await pressButtons(page, 'Elternbrief', texts.files.actions.share);
  await expect(page.getByText(texts.shares.empty)).toBeAttached();
  await captureScreenshot(page, 'sharing-people');

  await pressButtons(page, texts.people.add);
  await page.getByRole('checkbox', { name: '7a' }).first().click();
  await page.getByRole('checkbox', { name: 'Tobias Brandt' }).click();
  await captureScreenshot(page, 'sharing-picker');
  await page.getByRole('searchbox').fill('Xaver');
  await expect(page.getByText(texts.picker.noResults)).toBeVisible();
  await captureScreenshot(page, 'sharing-picker-empty');
  await pressButtons(page, texts.picker.confirmCount.replace('%{count}', '2'));
  await pressButtons(page, texts.options.permission);
  await captureScreenshot(page, 'sharing-permission');
  await page.getByRole('radio', { name: texts.permissionHints.comment }).click();
  await page.getByRole('switch').click();
  await captureScreenshot(page, 'sharing-selection');

  // Nobody can join a class a school year later within a test, so the list is amended.
  await page.route('**/shares', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    if (json.items?.[0]) json.items[0].uncoveredNames = ['Nele Köhler', 'Finn Koch'];
    await route.fulfill({ response, json });
  });
  await pressButtons(page, texts.people.submit);
  await expect(page.getByText(texts.coverage.renew)).toBeAttached();
  await openTab(page, texts.tabs.link);
  await captureScreenshot(page, 'sharing-link');
  await page.getByRole('switch').click();
  await pressButtons(page, texts.link.submit);
  await captureScreenshot(page, 'sharing-link-invalid');
  await page.getByLabel(texts.options.password).fill(LINK_PASSWORD);
  await pressButtons(page, texts.link.submit);
  await page.getByText(texts.link.nameWithPassword).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'sharing-active');
  await page.unrouteAll({ behavior: 'wait' });
  await pressButtons(page, texts.link.nameWithPassword);
  await captureScreenshot(page, 'sharing-edit');
  await pressButtons(page, texts.close, texts.shares.revoke.replace('%{name}', 'Tobias Brandt'));
  await captureScreenshot(page, 'sharing-revoke');
});

test('share sheet of a student', async ({ createAccount, openApp, language }) => {
  const texts = TEXTS[language];
  const student = await createAccount('student');
  await student.uploadFile('Referat.txt', 'Vulkane');
  const page = await openApp(student);
  await pressButtons(page, 'Referat', texts.files.actions.share);
  await openTab(page, texts.tabs.link);
  await expect(page.getByText(texts.shares.empty)).toBeVisible();
  await captureScreenshot(page, 'sharing-link-forbidden');

  await openTab(page, texts.tabs.people);
  await page.context().setOffline(true);
  await expect(page.getByText(texts.offline)).toBeVisible();
  await captureScreenshot(page, 'sharing-offline');
});

test('shared list and notifications', async ({ createAccount, openApp, language }) => {
  const texts = TEXTS[language];
  const teacher = await createAccount('teacher');
  const colleague = await createAccount('teacher', 'tobias.brandt');
  const page = await openApp(teacher);
  await openTab(page, texts.files.segments.shared);
  await expect(page.getByText(texts.sharedList.empty.received)).toBeVisible();
  await captureScreenshot(page, 'shared-empty');
  await pressButtons(page, texts.bell);
  await captureScreenshot(page, 'notifications-empty');

  const letter = await teacher.createDocument('text', 'Elternbrief Wandertag');
  await teacher.shareNode(letter.id, colleague, 'comment');
  await createLink(teacher, letter.id);
  const plan = await colleague.createDocument('spreadsheet', 'Aufsichtsplan');
  await colleague.shareNode(plan.id, teacher, 'edit');
  await colleague.shareNode((await colleague.createFolder('Projektwoche')).id, teacher, 'view');
  const space = await colleague.request('POST', '/spaces', { name: 'Robotik', type: 'staff' });
  await colleague.request('PUT', `/spaces/${space.id}/members/${teacher.user.id}`, {
    role: 'editor',
  });
  await colleague.request('POST', `/nodes/${letter.id}/comments`, { body: 'Um 8 Uhr?' });
  await expect(page.getByText(letter.name)).toBeVisible();
  await captureScreenshot(page, 'notifications-list');

  await pressButtons(page, texts.back);
  await expect(page.getByText(plan.name)).toBeVisible();
  await captureScreenshot(page, 'shared-received');
  await pressButtons(page, texts.sharedList.given);
  await expect(page.getByText(letter.name)).toBeVisible();
  await captureScreenshot(page, 'shared-given');
});
