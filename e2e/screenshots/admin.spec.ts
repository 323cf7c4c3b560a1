import type { Page } from '@playwright/test';

import { de } from '@/features/admin/presentation/locales/de';
import { en } from '@/features/admin/presentation/locales/en';
import { de as commonDe } from '@/infrastructure/localization/locales/de';
import { en as commonEn } from '@/infrastructure/localization/locales/en';

import { openTab, pressButtons } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { createClassSpace, EICAR_TEST_FILE } from '../support/schoolActions';
import { captureScreenshot } from '../support/screenshots';

const TEXTS = { de: { ...de, common: commonDe }, en: { ...en, common: commonEn } };

const createContent = (megabytes: number) => new Uint8Array(megabytes * 1_000_000);

async function captureState(page: Page, expectedText: string, name: string) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreenshot(page, `admin-${name}`);
}

/** Stands in for states that only a directory sync can cause. */
async function patchResponse(page: Page, url: RegExp, patch: (json: string) => string) {
  await page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: patch(await response.text()) });
  });
}

test('school in use', async ({ createAccount, openApp, language }) => {
  const texts = TEXTS[language];
  const { back, close, cancel, save } = texts.common;
  const admin = await createAccount('admin');
  const teacher = await createAccount('teacher');
  const student = await createAccount('student');
  await admin.request('PATCH', `/admin/users/${student.user.id}`, { quotaBytes: 5_000_000 });
  await admin.request('PATCH', `/admin/schools/${admin.user.schoolIds[0]}`, { maxLinkDays: 60 });
  await student.uploadFile('Spiel.zip', EICAR_TEST_FILE);
  await student.uploadFile('Video.mp4', createContent(4.7));
  await expect(student.uploadFile('setup.exe', 'MZ')).rejects.toThrow('extension_blocked');
  const song = await teacher.uploadFile('Chorprobe.mp3', createContent(2));
  await teacher.request('POST', `/nodes/${song.id}/shares`, {
    granteeType: 'link',
    permission: 'download',
    password: 'Sommerfest',
  });
  const space = await createClassSpace(teacher, 'Mathematik 8b', [student]);
  await teacher.uploadFile('Versuch.mp4', createContent(3), space.rootNodeId);
  await teacher.request('DELETE', `/spaces/${(await createClassSpace(teacher, 'Physik 10a')).id}`);

  const page = await openApp(admin);
  await openTab(page, texts.common.tabs.account);
  await pressButtons(page, texts.title);
  await captureState(page, texts.categories.classSpaces, 'overview');
  await page.getByText(texts.sync.title, { exact: true }).scrollIntoViewIfNeeded();
  await captureState(page, 'Spiel.zip', 'overview-end');

  await pressButtons(page, texts.settings.title);
  await captureState(page, texts.settings.allowPublicLinks, 'settings');
  await page.getByLabel(texts.settings.blockedExtensions).fill('exe, *.*');
  await pressButtons(page, save);
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureState(page, texts.settings.invalid, 'settings-error');

  await pressButtons(page, back, texts.common.discard.confirm, texts.users.title);
  await captureState(page, 'Maria Weber', 'users');
  await pressButtons(page, 'Emma Schneider');
  await captureState(page, texts.users.signOut, 'user-actions');
  await pressButtons(page, texts.quota.change);
  await captureState(page, texts.quota.hint, 'quota');
  await pressButtons(page, close, texts.users.select, texts.users.selectAll);
  await captureState(page, texts.quota.change, 'users-selection');

  await pressButtons(page, texts.users.endSelection, back, texts.spaces.title);
  await captureState(page, 'Physik 10a', 'spaces');
  await pressButtons(page, back, texts.links.title);
  await captureState(page, 'Chorprobe.mp3', 'links');
  await pressButtons(page, texts.links.revokeNamed.replace('%{name}', 'Chorprobe.mp3'));
  await captureState(page, texts.links.revokeTitle, 'link-revocation');
  await pressButtons(page, cancel, back, texts.audit.title);
  await captureState(page, 'setup.exe', 'audit-files');
  await openTab(page, texts.audit.actions);
  await captureState(page, texts.auditActions.settings_changed, 'audit-actions');
});

test('new school that needs attention', async ({ createAccount, openApp, language }) => {
  const texts = TEXTS[language];
  const { back, close } = texts.common;
  await createClassSpace(await createAccount('teacher'), 'Theater-AG');
  const page = await openApp(await createAccount('admin'));
  await patchResponse(page, /\/overview$/, (json) => json.replaceAll('Count":0', 'Count":1'));
  await patchResponse(page, /\/admin\/.*\/spaces/, (json) => json.replace('["Lena Kaya"]', '[]'));
  await openTab(page, texts.common.tabs.account);
  await pressButtons(page, texts.title);
  await captureState(page, texts.sync.confirm, 'overview-attention');

  await pressButtons(page, texts.overview.show, 'Theater-AG');
  await captureState(page, texts.spaces.assignManager, 'space-actions');
  await pressButtons(page, texts.spaces.assignManager);
  await captureState(page, 'Lena Kaya', 'manager');
  await pressButtons(page, close, back, texts.links.title);
  await captureState(page, texts.links.emptyTitle, 'links-empty');
  await pressButtons(page, back, texts.audit.title);
  await captureState(page, texts.audit.emptyTitle, 'audit-empty');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(true);
  await pressButtons(page, back, texts.settings.title);
  await captureState(page, texts.common.states.offlineTitle, 'offline');
});
