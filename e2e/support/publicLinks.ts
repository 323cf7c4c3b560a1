import type { Page } from '@playwright/test';

import type { Account } from './Account';

export const LINK_PASSWORD = 'Schultüte 2027';

export function createLink(
  account: Account,
  nodeId: string,
  options: { permission?: 'view' | 'download'; password?: string } = {},
): Promise<{ id: string; token: string; url: string }> {
  const body = { granteeType: 'link', permission: 'download', ...options };
  return account.request('POST', `/nodes/${nodeId}/shares`, body);
}

/** Works on the link's web page and on its screen in the app. */
export async function submitLinkPassword(page: Page, password = LINK_PASSWORD): Promise<void> {
  await page.getByLabel(/^Passwor[dt]$/).fill(password);
  const response = page.waitForResponse((candidate) => candidate.request().method() === 'POST');
  await page.getByRole('button', { name: /^(Open|Öffnen)$/ }).click();
  await response;
}
