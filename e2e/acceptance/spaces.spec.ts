import { openTab, pressButtons, uploadFile } from '../support/appActions';
import { expect, test } from '../support/fixtures';

test("a class gets a new space's files, and loses them when it is deleted", async ({
  createAccount,
  openApp,
}) => {
  const teacherPage = await openApp(await createAccount('teacher'));
  const studentPage = await openApp(await createAccount('student'));

  await openTab(teacherPage, 'Spaces');
  await teacherPage.getByRole('button', { name: 'New space' }).first().click();
  await teacherPage.getByRole('textbox', { name: 'Name' }).fill('Mathematik');
  await pressButtons(teacherPage, 'Create', 'Add members');
  await teacherPage.getByRole('checkbox', { name: /^Class 7a/ }).click();
  await pressButtons(teacherPage, 'Add 1');
  await teacherPage.getByRole('button', { name: 'Add', exact: true }).click();
  await uploadFile(teacherPage, 'Aufgabe.txt', Buffer.from('Seite 42'));

  await openTab(studentPage, 'Spaces');
  await pressButtons(studentPage, 'Mathematik', 'Aufgabe.txt');
  await expect(studentPage.getByText('Seite 42')).toBeVisible();

  await pressButtons(teacherPage, 'Space settings', 'Delete space');
  await teacherPage.getByRole('textbox').fill('Mathematik');
  await pressButtons(teacherPage, 'Delete space');
  await expect(teacherPage.getByText('No spaces yet')).toBeVisible();
  await expect(studentPage.getByRole('heading', { name: 'No access' })).toBeVisible();
});

test("a comment appears live for the file's owner, who can delete it", async ({
  createAccount,
  openApp,
}) => {
  const [teacher, student] = [await createAccount('teacher'), await createAccount('student')];
  const file = await teacher.uploadFile('Wandertag.txt', 'Treffpunkt 8 Uhr');
  await teacher.shareNode(file.id, student, 'comment');
  const [teacherPage, studentPage] = [await openApp(teacher), await openApp(student)];
  await openTab(studentPage, 'Shared');
  for (const page of [teacherPage, studentPage]) {
    await pressButtons(page, 'Wandertag.txt');
    await openTab(page, 'Comments');
  }

  await studentPage.getByRole('textbox').fill('<b>Schon</b> um 8?');
  await pressButtons(studentPage, 'Send');
  await expect(teacherPage.getByText('<b>Schon</b> um 8?')).toBeVisible();

  await pressButtons(teacherPage, 'Actions for the comment', 'Delete');
  await teacherPage
    .getByRole('dialog', { name: 'Delete this comment?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(studentPage.getByText('No comments yet')).toBeVisible();
});
