import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

async function signInAtDirectory(page: Page, userName: string) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in with school account' }).click();
  const directoryPage = await popup;
  await directoryPage.getByLabel('Benutzername').fill(userName);
  await directoryPage.getByRole('button', { name: 'Anmelden' }).click({ noWaitAfter: true });
}

test('signs in through the directory and stays signed in after a restart', async ({
  createAccount,
  openApp,
}) => {
  const student = await createAccount('student');
  await student.createFolder('Mathematik');
  const page = await openApp();

  await signInAtDirectory(page, student.code);
  await expect(page.getByText('Mathematik')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Mathematik')).toBeVisible();
});

test('names the reason of each failed sign-in', async ({ openApp }) => {
  const page = await openApp();

  await signInAtDirectory(page, 'nobody');
  await expect(page.getByText('The user name or password is wrong.')).toBeVisible();

  await signInAtDirectory(page, 'test-disabled');
  await expect(page.getByText('Your account is disabled.')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('Sign-in needs a connection')).toBeVisible();
});

test('a device that is signed out from another one leaves the files at once', async ({
  createAccount,
  openApp,
}) => {
  const student = await createAccount('student');
  const lostDevice = await openApp(student);
  const page = await openApp(student);

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Signed-in devices' }).click();
  await page.getByRole('button', { name: 'Sign out Browser' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect(lostDevice.getByText('Your session has ended.')).toBeVisible();
});
