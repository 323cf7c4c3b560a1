import { readFile } from 'node:fs/promises';

import { API_URL, APP_URL } from '../support/addresses';
import { pressButtons } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { createLink, LINK_PASSWORD, submitLinkPassword } from '../support/publicLinks';
import { createPdf } from '../support/sampleFiles';

test('a visitor browses a folder and downloads a file without JavaScript', async ({
  createAccount,
  browser,
}) => {
  const teacher = await createAccount('teacher');
  const folder = await teacher.createFolder('Wandertag');
  const subfolder = await teacher.createFolder('Listen', folder.id);
  await teacher.uploadFile('Packliste für Übernachtung.txt', 'Regenjacke', subfolder.id);
  const page = await browser.newPage({ javaScriptEnabled: false });

  await page.goto((await createLink(teacher, folder.id, { password: LINK_PASSWORD })).url);
  await submitLinkPassword(page);
  await page.getByRole('link', { name: /^Listen/ }).click();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download Packliste' }).click();

  expect(await readFile(await (await downloadEvent).path(), 'utf8')).toBe('Regenjacke');
  await page.close();
});

test('a view link draws a PDF and contacts no other host', async ({
  createAccount,
  openDevice,
}) => {
  const teacher = await createAccount('teacher');
  const page = await openDevice();
  const file = await teacher.uploadFile('Blatt.pdf', await createPdf(page, 'Pythagoras'));
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto((await createLink(teacher, file.id, { permission: 'view' })).url);

  await expect(page.getByLabel('Preview of Blatt.pdf').locator('canvas')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Download' })).toHaveCount(0);
  expect([...origins]).toEqual([API_URL]);
});

test('a link shows an office document read-only', async ({
  createAccount,
  openDevice,
  openEditor,
}) => {
  const teacher = await createAccount('teacher');
  const document = await teacher.createDocument('text', 'Elternbrief');
  const editor = await openEditor(teacher, document.id);
  await editor.page.locator('[contenteditable=true]').pressSequentially('Liebe Eltern');
  await editor.waitForSaveState('saved');
  // A download saves the live edits as the current version.
  await teacher.downloadFile(document.id);
  const page = await openDevice();

  await page.goto((await createLink(teacher, document.id, { password: LINK_PASSWORD })).url);
  await submitLinkPassword(page);

  const preview = page.frameLocator('iframe');
  await expect(preview.getByText('Liebe Eltern')).toBeVisible();
  await expect(preview.locator('[contenteditable=true]')).toHaveCount(0);
});

test('"Open in app" shows the link in the app without sign-in', async ({
  createAccount,
  openDevice,
}) => {
  const teacher = await createAccount('teacher');
  const folder = await teacher.createFolder('Wandertag');
  await teacher.uploadFile('Packliste.txt', 'Regenjacke', folder.id);
  const page = await openDevice();
  await page.goto((await createLink(teacher, folder.id, { password: LINK_PASSWORD })).url);
  const appUrl = await page.getByRole('link', { name: 'Open in app' }).getAttribute('href');

  await page.goto(String(appUrl).replace('ranzen:/', APP_URL));
  await submitLinkPassword(page);
  await pressButtons(page, 'Packliste.txt');

  await expect(page.frameLocator('iframe').getByText('Regenjacke')).toBeVisible();
});
