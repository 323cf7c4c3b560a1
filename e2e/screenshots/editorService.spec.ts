import { EditorInApp } from '../support/EditorInApp';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshots';

test('editor in the app', async ({ createAccount, openApp, openEditor }) => {
  const teacher = await createAccount('teacher');
  const student = await createAccount('student');
  const node = await teacher.createDocument('text', 'Elternbrief Wandertag');
  await teacher.shareNode(node.id, student, 'view');
  const page = await openApp(teacher);
  const editor = await EditorInApp.open(page, node.name);
  const viewer = await openEditor(student, node.id);
  await editor.typeText('Liebe Eltern, am 14. Mai wandern wir zur Burgruine.');
  await captureScreenshot(page, 'editor-in-app');
  await captureScreenshot(viewer.page, 'editor-read-only');

  await editor.frame.getByRole('button', { name: /Emma Schneider/ }).tap();
  await captureScreenshot(page, 'editor-participants');
  await page.keyboard.press('Escape');
  await editor.close();
  await expect(page.frameLocator('iframe').getByText('Liebe Eltern')).toBeVisible();
  await captureScreenshot(page, 'editor-preview');

  await page.route('**/edit-session?mode=live*', () => {});
  await editor.editButton.tap();
  await captureScreenshot(page, 'editor-opening');
});

test('editor without a connection', async ({ createAccount, openEditor }) => {
  const teacher = await createAccount('teacher');
  const node = await teacher.createDocument('text', 'Aufsatz');
  const editor = await openEditor(teacher, node.id, { canDisconnect: true });
  await editor.disconnect();
  await editor.page.locator('.ProseMirror').pressSequentially('Mein schönstes Ferienerlebnis');
  await editor.sendMessage({ type: 'back' });
  await expect(editor.page.getByRole('dialog')).toBeVisible();
  await captureScreenshot(editor.page, 'editor-unsent-edits');
});

test('editor on a full drive', async ({ createAccount, openEditor }) => {
  const admin = await createAccount('admin');
  const node = await admin.createDocument('text', 'Aufsatz');
  await admin.request('PATCH', `/admin/users/${admin.user.id}`, { quotaBytes: 1 });
  await captureScreenshot((await openEditor(admin, node.id)).page, 'editor-storage-full');
});

test('editor with a damaged file', async ({ createAccount, openEditor }) => {
  const teacher = await createAccount('teacher');
  const node = await teacher.uploadFile('Arbeitsblatt.docx', 'not a zip archive');
  await captureScreenshot((await openEditor(teacher, node.id)).page, 'editor-damaged-file');
});
