import { tz } from '@date-fns/tz';
import { addDays, format } from 'date-fns';

import { openTab, pressButtons } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { LINK_PASSWORD, submitLinkPassword } from '../support/publicLinks';

test('a link with a password works until the end of its last day', async ({
  createAccount,
  openApp,
  openDevice,
}) => {
  const teacher = await createAccount('teacher');
  await teacher.uploadFile('Elternbrief.txt', 'Liebe Eltern');
  const tomorrow = format(addDays(Date.now(), 1, { in: tz('Europe/Berlin') }), 'yyyy-MM-dd');
  const app = await openApp(teacher);
  await pressButtons(app, 'Actions for Elternbrief.txt', 'Share');
  await openTab(app, 'Public link');
  await pressButtons(app, 'Valid until');
  await app.getByRole('textbox', { name: 'Valid until' }).fill(tomorrow);
  await app.getByRole('switch', { name: 'Password' }).click();
  await app.getByLabel('Password for the link').fill(LINK_PASSWORD);
  await pressButtons(app, 'Create and copy link');
  await expect(app.getByText('Link copied')).toBeVisible();
  const url = await app.evaluate(() => navigator.clipboard.readText());

  const visitor = await openDevice();
  await visitor.goto(url);
  await expect(visitor.getByText('Elternbrief')).toHaveCount(0);
  await submitLinkPassword(visitor, 'falsches Passwort');
  await expect(visitor.getByRole('alert')).toContainText('The password is wrong');
  await submitLinkPassword(visitor);
  await expect(visitor.getByText('Liebe Eltern')).toBeVisible();

  await teacher.request('POST', '/dev/links/age/2');
  await visitor.reload();
  await expect(visitor.getByRole('heading')).toHaveText('This link is no longer available.');
});

test('a student with a view share cannot edit, rename, delete or comment', async ({
  createAccount,
  openApp,
}) => {
  const [teacher, student] = [await createAccount('teacher'), await createAccount('student')];
  const document = await teacher.createDocument('text', 'Lesetext');
  const teacherApp = await openApp(teacher);
  await pressButtons(teacherApp, 'Actions for Lesetext', 'Share', 'People, classes or spaces');
  await teacherApp.getByRole('searchbox').fill('emma');
  await teacherApp.getByRole('checkbox', { name: 'Emma Schneider' }).click();
  await pressButtons(teacherApp, 'Add 1', 'Share now');
  await expect(teacherApp.getByText('Shared with Emma Schneider')).toBeVisible();

  const app = await openApp(student);
  await openTab(app, 'Shared');
  await pressButtons(app, 'Actions for Lesetext');
  await expect(app.getByRole('button', { name: 'Copy' })).toBeVisible();
  const forbiddenActions = app.getByRole('button', { name: /^(Edit|Rename|Delete|Share)$/ });
  await expect(forbiddenActions).toHaveCount(0);
  await pressButtons(app, 'Close', 'Lesetext');
  await expect(app.getByText('Virus scan')).toBeVisible();
  await expect(forbiddenActions.or(app.getByRole('tab', { name: 'Comments' }))).toHaveCount(0);
  const path = `/nodes/${document.id}`;
  await expect(student.request('PATCH', path, { name: 'a.docx' })).rejects.toThrow('returned 403');
  await expect(student.request('PATCH', path, { deleted: true })).rejects.toThrow('returned 403');
});

test('three taps share a file with a class, whose students are notified', async ({
  createAccount,
  openApp,
}) => {
  const [teacher, student] = [await createAccount('teacher'), await createAccount('student')];
  await teacher.uploadFile('Wochenplan.txt', 'Montag: Seite 42');
  const [teacherApp, studentApp] = [await openApp(teacher), await openApp(student)];
  await pressButtons(teacherApp, 'Wochenplan.txt');

  await pressButtons(teacherApp, 'Share', 'Class 7a', 'Share now');

  await pressButtons(studentApp, 'Notifications, 1 new', 'Wochenplan.txt');
  await expect(studentApp.getByText('Montag: Seite 42')).toBeVisible();
});
