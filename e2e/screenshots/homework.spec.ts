import { addDays } from 'date-fns';

import { de } from '@/features/assignments/presentation/locales/de';
import { en } from '@/features/assignments/presentation/locales/en';
import { de as filesDe } from '@/features/files/presentation/locales/de';
import { en as filesEn } from '@/features/files/presentation/locales/en';
import { de as spacesDe } from '@/features/spaces/presentation/locales/de';
import { en as spacesEn } from '@/features/spaces/presentation/locales/en';
import { de as commonDe } from '@/infrastructure/localization/locales/de';
import { en as commonEn } from '@/infrastructure/localization/locales/en';

import type { Account } from '../support/Account';
import { openTab, pressButtons } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { createClassSpace } from '../support/schoolActions';
import { captureScreenshot } from '../support/screenshots';

const TEXTS = {
  de: { ...de, common: commonDe, files: filesDe, spaces: spacesDe },
  en: { ...en, common: commonEn, files: filesEn, spaces: spacesEn },
};

async function createAssignment(
  teacher: Account,
  spaceId: string,
  title: string,
  dueInDays: number,
) {
  return teacher.request('POST', `/spaces/${spaceId}/assignments`, {
    title,
    instructions: 'Bearbeite die Aufgaben 1 bis 4 und schreibe den Rechenweg dazu.',
    dueAt: addDays(new Date(), dueInDays),
    templateNodeId: (await teacher.createDocument('text', title)).id,
  });
}

async function submitAssignment(student: Account, assignmentId: string) {
  const { id } = await student.request('PUT', `/assignments/${assignmentId}/submission`);
  return student.request('POST', `/submissions/${id}/submit`);
}

test('teacher', async ({ createAccount, openApp, language }) => {
  const texts = TEXTS[language];
  const teacher = await createAccount('teacher');
  const emma = await createAccount('student');
  const noah = await createAccount('student', 'noah.fischer');
  const mia = await createAccount('student', 'mia.sommer');
  const space = await createClassSpace(teacher, 'Mathematik 8b', [emma, noah, mia]);
  const page = await openApp(teacher);
  await openTab(page, texts.common.tabs.spaces);
  await pressButtons(page, 'Mathematik 8b');
  await openTab(page, texts.spaces.segments.assignments);
  await expect(page.getByText(texts.empty.title)).toBeVisible();
  await captureScreenshot(page, 'homework-empty');
  await pressButtons(page, texts.create, texts.form.publish);
  await captureScreenshot(page, 'homework-form-error');

  await createAssignment(teacher, space.id, 'Bruchgleichungen', 5);
  const { id } = await createAssignment(teacher, space.id, 'Satz des Pythagoras', 1);
  const { submittedAt } = await submitAssignment(emma, id);
  await teacher.request('PATCH', `/assignments/${id}`, { dueAt: submittedAt });
  await submitAssignment(noah, id);
  await pressButtons(page, texts.common.back);
  await expect(page.getByText(/^2 \w+ 3/)).toBeVisible();
  await captureScreenshot(page, 'homework-list');

  await pressButtons(page, 'Satz des Pythagoras');
  await expect(page.getByText('Emma Schneider')).toBeVisible();
  await captureScreenshot(page, 'homework-roster');
  await pressButtons(page, texts.manage.menu);
  await captureScreenshot(page, 'homework-actions');
  await pressButtons(page, texts.manage.delete);
  await captureScreenshot(page, 'homework-deletion');
  await pressButtons(page, texts.common.cancel, texts.manage.menu, texts.edit);
  await captureScreenshot(page, 'homework-form');
  await pressButtons(page, texts.common.back, 'Noah Fischer');
  await expect(page.getByText(texts.receipt.fileCount.one)).toBeVisible();
  await captureScreenshot(page, 'homework-review');
});

test('waiting for uploads', async ({ createAccount, openApp, language }) => {
  const texts = TEXTS[language];
  const teacher = await createAccount('teacher');
  const student = await createAccount('student');
  const space = await createClassSpace(teacher, 'Mathematik 8b', [student]);
  await createAssignment(teacher, space.id, 'Bruchgleichungen', 1);
  const page = await openApp(student);
  await page.route(/\/uploads\?/, () => {});
  await openTab(page, texts.common.tabs.spaces);
  await pressButtons(page, 'Bruchgleichungen', texts.work.add);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, texts.files.create.upload);
  const photo = { name: 'Rechenweg.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(460_000) };
  await (await fileChooser).setFiles(photo);
  await expect(page.getByText('Rechenweg.jpg')).toBeVisible();

  await pressButtons(page, texts.work.submit);
  await expect(page.getByText(texts.work.waiting.one)).toBeVisible();
  await captureScreenshot(page, 'homework-waiting');
  await pressButtons(page, texts.common.back);
  await expect(page.getByText(texts.work.leaveMessage)).toBeVisible();
  await captureScreenshot(page, 'homework-leave-confirmation');
});

test('student', async ({ createAccount, openApp, language }) => {
  const texts = TEXTS[language];
  const teacher = await createAccount('teacher');
  const student = await createAccount('student');
  const space = await createClassSpace(teacher, 'Mathematik 8b', [student]);
  await createAssignment(teacher, space.id, 'Bruchgleichungen', -1);
  const { id } = await createAssignment(teacher, space.id, 'Satz des Pythagoras', 1);
  const page = await openApp(student);
  await openTab(page, texts.common.tabs.spaces);
  await expect(page.getByText(texts.openAssignments)).toBeVisible();
  await captureScreenshot(page, 'homework-open');

  await pressButtons(page, 'Satz des Pythagoras');
  await expect(page.getByText('Satz des Pythagoras.docx')).toBeVisible();
  await captureScreenshot(page, 'homework-draft');
  await pressButtons(page, texts.work.submit);
  await expect(page.getByText(texts.work.withdraw)).toBeVisible();
  await captureScreenshot(page, 'homework-receipt');

  const submission = await student.request('PUT', `/assignments/${id}/submission`);
  const body = 'Sauber gerechnet. Bei Aufgabe 3 fehlt die Einheit.';
  await teacher.request('POST', `/nodes/${submission.rootNodeId}/comments`, { body });
  await teacher.request('POST', `/submissions/${submission.id}/return`);
  await expect(page.getByText(texts.work.submitAgain)).toBeVisible();
  await expect(page.getByText(texts.work.submitted)).toBeHidden();
  await captureScreenshot(page, 'homework-returned');
  await openTab(page, texts.tabs.comments);
  await expect(page.getByText(body)).toBeVisible();
  await captureScreenshot(page, 'homework-comments');

  await openTab(page, texts.tabs.files);
  await page.context().setOffline(true);
  await expect(page.getByText(texts.work.offline)).toBeVisible();
  await captureScreenshot(page, 'homework-offline');
  await teacher.request('PATCH', `/assignments/${id}`, { closed: true });
  await page.context().setOffline(false);
  await expect(page.getByText(texts.work.closed)).toBeVisible();
  await captureScreenshot(page, 'homework-closed');
});
