import { randomUUID } from 'node:crypto';

import { expect, test as baseTest, type BrowserContext, type Page } from '@playwright/test';

import { Account } from './Account';
import { API_URL, APP_URL } from './addresses';
import { EditorPage, type EditorOptions } from './EditorPage';

interface Fixtures {
  language: 'de' | 'en';
  /** Signs in a person of this test's own school. `name` is `first.last`, in lower case. */
  createAccount: (role: 'admin' | 'teacher' | 'student', name?: string) => Promise<Account>;
  /** Opens a blank page on a new device. */
  openDevice: () => Promise<Page>;
  /** Opens the app on a new device, signed in as `account` if one is given. */
  openApp: (account?: Account) => Promise<Page>;
  /** Opens a document's editor page on a new device, without the app. */
  openEditor: (account: Account, nodeId: string, options?: EditorOptions) => Promise<EditorPage>;
}

const DEFAULT_NAMES = { admin: 'maria.weber', teacher: 'lena.kaya', student: 'emma.schneider' };

export const test = baseTest.extend<Fixtures>({
  language: ({ locale }, provide) => provide(locale?.startsWith('de') ? 'de' : 'en'),

  createAccount: async ({}, provide) => {
    const schoolKey = randomUUID().slice(0, 8);
    await provide((role, name = DEFAULT_NAMES[role]) =>
      Account.signIn(`test-${role}-${name}@${schoolKey}`),
    );
  },

  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (event) => pageErrors.push(event.error().stack ?? ''));
      await context.addInitScript(`window.RANZEN_API_URL = ${JSON.stringify(API_URL)}`);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  openApp: ({ openDevice }, provide) =>
    provide(async (account) => {
      const page = await openDevice();
      await page.goto(account ? `${APP_URL}/?login=${encodeURIComponent(account.code)}` : APP_URL);
      if (account) {
        await page.getByRole('button', { name: /school account|Schulkonto/ }).click();
        await expect(page.getByRole('tab', { name: /^(Files|Dateien)$/ })).toBeVisible();
      }
      return page;
    }),

  openEditor: ({ openDevice, language }, provide) =>
    provide(async (account, nodeId, options) => {
      const editor = new EditorPage(await openDevice(), account, nodeId);
      await editor.open(language, options);
      return editor;
    }),
});

export { expect };
