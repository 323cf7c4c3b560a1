import type { Page } from '@playwright/test';

import { openTab, pressButtons } from '../support/appActions';
import { EditorInApp } from '../support/EditorInApp';
import { expect, test } from '../support/fixtures';
import { createClassSpace } from '../support/schoolActions';

async function submitAnswer(page: Page, answer: string) {
  await openTab(page, 'Spaces');
  await pressButtons(page, 'Hypotenuse');
  const editor = await EditorInApp.open(page, 'Arbeitsblatt.docx');
  await editor.typeText(answer);
  await editor.close();
  await pressButtons(page, 'Back', 'Hand in');
  await expect(page.getByText(/^Handed in on/)).toBeVisible();
}

async function expectAnswer(page: Page, answer: string) {
  await pressButtons(page, 'Arbeitsblatt.docx');
  await expect(page.frameLocator('iframe').locator('.ProseMirror')).toHaveText(answer);
  await pressButtons(page, 'Back');
}

test('a worksheet is set, filled in by two students, commented on and returned', async ({
  createAccount,
  openApp,
}) => {
  test.slow();
  const teacher = await createAccount('teacher');
  const emma = await createAccount('student');
  const noah = await createAccount('student', 'noah.fischer');
  await createClassSpace(teacher, 'Mathematik', [emma, noah]);
  await teacher.createDocument('text', 'Arbeitsblatt');

  const page = await openApp(teacher);
  await openTab(page, 'Spaces');
  await pressButtons(page, 'Mathematik');
  await openTab(page, 'Assignments');
  await pressButtons(page, 'New assignment');
  await page.getByLabel('Title').fill('Hypotenuse');
  await pressButtons(page, 'Choose a template', 'Arbeitsblatt.docx', 'Assign');
  await expect(page.getByText('0 of 2 handed in')).toBeVisible();

  const emmaPage = await openApp(emma);
  await submitAnswer(emmaPage, 'c ist 5 cm');
  await submitAnswer(await openApp(noah), 'c ist 7 cm');

  await expect(page.getByText('2 of 2 handed in')).toBeVisible();
  await pressButtons(page, 'Hypotenuse', 'Noah Fischer');
  await expectAnswer(page, 'c ist 7 cm');
  await pressButtons(page, 'Previous submission');
  await expect(page.getByRole('heading', { name: 'Emma Schneider' })).toBeVisible();
  await expectAnswer(page, 'c ist 5 cm');
  await openTab(page, 'Comments');
  await page.getByRole('textbox', { name: 'Comment' }).fill('Richtig gerechnet');
  await pressButtons(page, 'Send');
  await openTab(page, 'Files');
  await pressButtons(page, 'Return');

  await expect(emmaPage.getByText(/^Returned: /)).toBeVisible();
  await openTab(emmaPage, 'Comments');
  await expect(emmaPage.getByText('Richtig gerechnet')).toBeVisible();
});

test('handing in saves what is typed in an editor that is still open', async ({
  createAccount,
  openEditor,
}) => {
  const teacher = await createAccount('teacher');
  const student = await createAccount('student');
  const space = await createClassSpace(teacher, 'Deutsch', [student]);
  const body = { title: 'Aufsatz', dueAt: '2099-01-01T00:00:00Z' };
  const assignment = await teacher.request('POST', `/spaces/${space.id}/assignments`, body);
  const submission = await student.request('PUT', `/assignments/${assignment.id}/submission`);
  const document = await student.createDocument('text', 'Aufsatz', submission.rootNodeId);
  const { page } = await openEditor(student, document.id);
  const teacherEditor = await openEditor(teacher, document.id);
  await page.locator('.ProseMirror').tap();
  await page.keyboard.type('Schlusssatz');
  await expect(teacherEditor.page.locator('.ProseMirror')).toContainText('Schlusssatz');

  const receipt = await student.request('POST', `/submissions/${submission.id}/submit`);

  expect(receipt.files).toMatchObject([{ versionNumber: 2, isSuperseded: false }]);
  await expect.poll(() => teacher.listItems('/search?q=Schlusssatz')).toHaveLength(1);
});
