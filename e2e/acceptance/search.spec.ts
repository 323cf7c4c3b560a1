import type { Page } from '@playwright/test';

import { openTab, pressButtons, uploadFile } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { createPdf } from '../support/sampleFiles';

async function searchFor(page: Page, text: string) {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill(text);
}

test('check 10: tag and content find a file, but not for a user without access', async ({
  createAccount,
  openApp,
  page: blankPage,
}) => {
  const teacher = await createAccount('teacher');
  const page = await openApp(teacher);
  await uploadFile(page, 'Blatt.pdf', await createPdf(blankPage, 'Satz des Pythagoras'));
  await expect.poll(() => teacher.listItems('/search?q=Pythagoras')).toHaveLength(1);
  await pressButtons(page, 'Blatt.pdf', 'Add tag');
  await page.getByLabel('New tag').fill('algebra');
  await page.getByLabel('New tag').press('Enter');
  await expect.poll(() => teacher.listItems('/search?q=algebra')).toHaveLength(1);
  await pressButtons(page, 'Close', 'Back');

  const result = page.getByRole('button', { name: /^Blatt\.pdf/ });
  await searchFor(page, 'algebra');
  await expect(result).toContainText('algebra');
  await searchFor(page, 'Pythagoras');
  await expect(result).toContainText('Satz des Pythagoras');

  const studentPage = await openApp(await createAccount('student'));
  for (const text of ['algebra', 'Pythagoras']) {
    await searchFor(studentPage, text);
    await expect(studentPage.getByText('No results')).toBeVisible();
    await pressButtons(studentPage, 'Clear search');
    await expect(studentPage.getByText('Find anything')).toBeVisible();
  }
});
