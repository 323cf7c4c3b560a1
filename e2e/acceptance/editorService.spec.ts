import type { Page } from '@playwright/test';

import type { Account } from '../support/Account';
import { APP_URL } from '../support/addresses';
import { EditorInApp } from '../support/EditorInApp';
import { expect, test } from '../support/fixtures';

let teacher: Account;

test.beforeEach(async ({ createAccount }) => {
  teacher = await createAccount('teacher');
});

function locateText(page: Page) {
  return page.locator('.ProseMirror');
}

async function typeText(page: Page, text: string) {
  await locateText(page).tap();
  await page.keyboard.type(text);
}

test('check 6: two edits give versions 1 to 3, and restoring 1 gives 4', async ({ openApp }) => {
  const page = await openApp(teacher);
  const editor = new EditorInApp(page);
  await page.getByRole('button', { name: 'New', exact: true }).tap();
  await page.getByRole('button', { name: /New text document/ }).tap();
  await page.getByRole('button', { name: 'Create', exact: true }).tap();
  await expect(editor.text).toBeVisible();
  const [node] = await teacher.listItems('/nodes');
  const firstContent = await teacher.downloadFile(node.id);

  await editor.typeText('Erster Entwurf');
  await editor.close();
  await expect.poll(() => teacher.listItems(`/nodes/${node.id}/versions`)).toHaveLength(2);
  await editor.editButton.tap();
  await editor.typeText(', überarbeitet');
  await editor.close();
  await page.getByRole('tab', { name: 'Versions' }).tap();
  await expect(page.getByRole('button', { name: /^Restore version/ })).toHaveCount(2);
  await page.getByRole('button', { name: 'Restore version 1' }).tap();
  await page.getByRole('button', { name: 'Restore', exact: true }).tap();

  await expect(page.getByRole('button', { name: /^Restore version/ })).toHaveCount(3);
  expect(await teacher.downloadFile(node.id)).toEqual(firstContent);
});

test('edits made without a connection survive the end of the app', async ({
  openApp,
  openEditor,
}) => {
  const node = await teacher.createDocument('text', 'Aufsatz');
  const page = await openApp(teacher);
  await page.routeWebSocket(/socket\.io/, (route) => route.close());
  const editor = await EditorInApp.open(page, node.name);
  await editor.typeText('Nicht verloren');
  await editor.waitForAppMessages();

  await page.reload();

  await expect(locateText((await openEditor(teacher, node.id)).page)).toHaveText('Nicht verloren');
});

test('offline text is offered in Files if its paragraph is gone when it is delivered', async ({
  openApp,
  openEditor,
}) => {
  const node = await teacher.createDocument('text', 'Aufsatz');
  const coEditor = await openEditor(teacher, node.id);
  await typeText(coEditor.page, 'Tiere\nHund');
  await coEditor.waitForSaveState('saved');
  const page = await openApp(teacher);
  await page.routeWebSocket(/socket\.io/, (route) => route.close());
  const editor = await EditorInApp.open(page, node.name);
  await editor.frame.getByTestId('document-end').tap();
  await expect(editor.text).toBeFocused();
  await page.keyboard.type(' und Katze');
  await editor.waitForAppMessages();
  await coEditor.page.keyboard.press('Home');
  await coEditor.page.keyboard.press('Backspace');
  await expect(locateText(coEditor.page).locator('p')).toHaveCount(1);
  await coEditor.waitForSaveState('saved');

  await page.goto(APP_URL);
  await page.getByRole('button', { name: 'Show', exact: true }).tap();

  await expect(page.getByText('“Hund und Katze”')).toBeVisible();
});

test('comments are reachable while editing', async ({ openApp }) => {
  const node = await teacher.createDocument('text', 'Aufsatz');
  await teacher.request('POST', `/nodes/${node.id}/comments`, { body: 'Schluss fehlt noch' });
  const page = await openApp(teacher);
  const editor = await EditorInApp.open(page, node.name);

  await editor.frame.getByRole('button', { name: 'More actions' }).tap();
  await editor.frame.getByRole('button', { name: 'Comments' }).tap();

  await expect(page.getByText('Schluss fehlt noch')).toBeVisible();
});

test('Back asks before it leaves unsent edits', async ({ openEditor }) => {
  const node = await teacher.createDocument('text', 'Aufsatz');
  const editor = await openEditor(teacher, node.id, { canDisconnect: true });
  await editor.disconnect();
  await typeText(editor.page, 'Hund');

  await editor.sendMessage({ type: 'back' });

  await expect(editor.page.getByRole('dialog', { name: 'Not saved yet' })).toBeVisible();
});

test('the editor turns read-only when edit is revoked', async ({ createAccount, openEditor }) => {
  const student = await createAccount('student');
  const node = await teacher.createDocument('text', 'Aufsatz');
  const share = await teacher.shareNode(node.id, student, 'edit');
  const { page } = await openEditor(student, node.id);

  await teacher.request('PATCH', `/shares/${share.id}`, { permission: 'view' });

  await expect(page.getByText('You can no longer edit this document.')).toBeVisible();
  await expect(locateText(page)).toHaveAttribute('contenteditable', 'false');
});

test('a watcher catches up when broadcasts are lost', async ({ createAccount, openEditor }) => {
  const student = await createAccount('student');
  const node = await teacher.createDocument('text', 'Aufsatz');
  await teacher.shareNode(node.id, student, 'view');
  const watcher = await openEditor(student, node.id, { canDisconnect: true });
  watcher.losesBroadcasts = true;

  await typeText((await openEditor(teacher, node.id)).page, 'Katze');

  await expect(locateText(watcher.page)).toContainText('Katze');
});

test('an open editor reloads with a restored version', async ({ openApp }) => {
  const node = await teacher.createDocument('text', 'Aufsatz');
  const editor = await EditorInApp.open(await openApp(teacher), node.name);
  await editor.typeText('Entwurf');
  await expect(editor.frame.locator('[data-save-state=saved]')).toBeVisible();

  await teacher.request('POST', `/nodes/${node.id}/versions/1/restore`);

  await expect(editor.text).toHaveText('');
});

test('a public link shows the saved document read-only', async ({ openDevice, openEditor }) => {
  const node = await teacher.createDocument('text', 'Elternbrief');
  const editor = await openEditor(teacher, node.id);
  await typeText(editor.page, 'Liebe Eltern');
  await editor.page.keyboard.press('Control+s');
  await expect(editor.page.getByText('Version saved')).toBeVisible();
  const linkOptions = { granteeType: 'link', permission: 'view' };
  const link = await teacher.request('POST', `/nodes/${node.id}/shares`, linkOptions);

  const visitorPage = await openDevice();
  await visitorPage.goto(link.url);

  const text = visitorPage.frameLocator('iframe').locator('.ProseMirror[contenteditable=false]');
  await expect(text).toHaveText('Liebe Eltern');
});
