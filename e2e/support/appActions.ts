import type { Page } from '@playwright/test';

/** Presses the buttons whose names start with `names`, one after the other. */
export async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    await page.getByRole('button', { name: new RegExp(`^${escapedName}`) }).click();
  }
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function openCreateSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(New|Neu)$/ }).click();
}

/** Uploads a file to the folder on screen through the "+" sheet. */
export async function uploadFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  await openCreateSheet(page);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Upload file|Datei hochladen)/ }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
