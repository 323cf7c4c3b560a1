import type { Page } from '@playwright/test';

import { openTab, pressButtons, uploadFile } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { EICAR_TEST_FILE } from '../support/schoolActions';

async function openPortalSection(page: Page, section: string) {
  await openTab(page, 'Account');
  await pressButtons(page, 'Admin portal', section);
}

test('check 3: an extension that the school blocks is refused', async ({
  createAccount,
  openApp,
}) => {
  const admin = await createAccount('admin');
  await admin.request('PATCH', `/admin/schools/${admin.user.schoolIds[0]}`, {
    blockedExtensions: [],
  });
  const adminPage = await openApp(admin);
  await openPortalSection(adminPage, 'Settings');
  await adminPage.getByLabel('Blocked extensions').fill('.exe');
  await pressButtons(adminPage, 'Save');
  await expect(adminPage.getByText('Settings saved')).toBeVisible();

  const student = await createAccount('student');
  const page = await openApp(student);
  await uploadFile(page, 'setup.exe', Buffer.from('MZ'));

  await expect(page.getByText('Your school does not allow .exe files.').last()).toBeVisible();
  expect(await student.listItems('/nodes')).toEqual([]);
  expect(await student.request('GET', '/me')).toMatchObject({ usedBytes: 0 });
});

test('check 4: a virus is blocked, removed and listed in the audit', async ({
  createAccount,
  openApp,
}) => {
  const student = await createAccount('student');
  const page = await openApp(student);
  await uploadFile(page, 'Spiel.txt', EICAR_TEST_FILE);
  await expect(page.getByText('1 file was blocked')).toBeVisible();
  expect(await student.listItems('/nodes')).toEqual([]);

  const adminPage = await openApp(await createAccount('admin'));
  await openPortalSection(adminPage, 'Audit');

  for (const text of ['Spiel.txt', 'Virus found', 'Emma Schneider']) {
    await expect(adminPage.getByText(text).filter({ visible: true })).toBeVisible();
  }
});

test('check 12: a raised quota shows in the quota bar of the student', async ({
  createAccount,
  openApp,
}) => {
  const page = await openApp(await createAccount('student'));
  await expect(page.getByText('0 B of 2 GB used')).toBeVisible();

  const adminPage = await openApp(await createAccount('admin'));
  await openPortalSection(adminPage, 'People');
  await adminPage.getByRole('button', { name: 'Emma Schneider' }).click();
  await pressButtons(adminPage, 'Change storage');
  await adminPage.getByLabel('Storage in GB').fill('5');
  await pressButtons(adminPage, 'Save');

  await expect(page.getByText('0 B of 5 GB used')).toBeVisible();
});
