import type { Page } from '@playwright/test';

import type { Account } from '../support/Account';
import { APP_URL } from '../support/addresses';
import { pressButtons } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { createLink, LINK_PASSWORD, submitLinkPassword } from '../support/publicLinks';
import { createImage, createPdf } from '../support/sampleFiles';
import { captureScreenshot } from '../support/screenshots';

const MAX_ATTEMPT_COUNT = 5;

async function createFolderContent(teacher: Account, blankPage: Page) {
  const folder = await teacher.createFolder('Wandertag der 8b');
  const pdf = await createPdf(blankPage, 'Satz des Pythagoras');
  return {
    folder,
    empty: await teacher.createFolder('Fotos', folder.id),
    pdf: await teacher.uploadFile('Satz des Pythagoras.pdf', pdf, folder.id),
    image: await teacher.uploadFile('Tafelbild.jpg', await createImage(blankPage), folder.id),
    text: await teacher.uploadFile('Packliste.txt', 'Feste Schuhe\nRegenjacke', folder.id),
    office: await teacher.createDocument('spreadsheet', 'Kosten', folder.id),
    other: await teacher.uploadFile('Route.gpx', 'Burgruine', folder.id),
  };
}

/** Captures the password prompt, a wrong password, the lock and the revoked link. */
async function captureRefusals(page: Page, prefix: string, revokeLink: () => Promise<unknown>) {
  await expect(page.getByLabel(/^Passwor/)).toBeVisible();
  await captureScreenshot(page, `${prefix}-password`);
  await submitLinkPassword(page, 'falsch');
  await captureScreenshot(page, `${prefix}-wrong-password`);
  for (let attempt = 2; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
    await submitLinkPassword(page, 'falsch');
  }
  await expect(page.getByRole('heading', { name: /locked|gesperrt/ })).toBeVisible();
  await captureScreenshot(page, `${prefix}-locked`);
  await revokeLink();
  await page.reload();
  await expect(page.getByRole('heading', { name: /available|verfügbar/ })).toBeVisible();
  await captureScreenshot(page, `${prefix}-unavailable`);
}

test('link page', async ({ createAccount, openDevice }) => {
  const teacher = await createAccount('teacher');
  const page = await openDevice();
  const nodes = await createFolderContent(teacher, page);
  const link = await createLink(teacher, nodes.folder.id);
  for (const [name, node] of Object.entries(nodes)) {
    await page.goto(`${link.url}/${node.id}`, { waitUntil: 'networkidle' });
    await expect(page.locator('[aria-busy]')).toHaveCount(0);
    await captureScreenshot(page, `link-page-${name}`);
  }

  await teacher.request('PATCH', `/shares/${link.id}`, { permission: 'view' });
  await page.goto(link.url);
  await captureScreenshot(page, 'link-page-view-only');
  await teacher.request('PATCH', `/shares/${link.id}`, { password: LINK_PASSWORD });
  await page.reload();
  await captureRefusals(page, 'link-page', () => teacher.request('DELETE', `/shares/${link.id}`));
});

test('link in the app', async ({ createAccount, openDevice }) => {
  const teacher = await createAccount('teacher');
  const page = await openDevice();
  const nodes = await createFolderContent(teacher, page);
  const link = await createLink(teacher, nodes.folder.id);
  await page.goto(`${APP_URL}/public/${link.token}`);
  await expect(page.getByText(nodes.pdf.name)).toBeVisible();
  await captureScreenshot(page, 'link-app-folder');
  for (const name of ['empty', 'other', 'pdf'] as const) {
    await pressButtons(page, nodes[name].name);
    if (name === 'pdf') await expect(page.frameLocator('iframe').locator('canvas')).toBeVisible();
    await captureScreenshot(page, `link-app-${name}`);
    await page.getByRole('button', { name: /^(Back|Zurück)$/ }).click();
  }

  await teacher.request('PATCH', `/shares/${link.id}`, { password: LINK_PASSWORD });
  await page.goto(`${APP_URL}/public/${link.token}`);
  await captureRefusals(page, 'link-app', () => teacher.request('DELETE', `/shares/${link.id}`));
});
