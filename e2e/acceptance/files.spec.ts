import { openTab, pressButtons, uploadFile } from '../support/appActions';
import { expect, test } from '../support/fixtures';
import { createImage, createPdf, padPdf } from '../support/sampleFiles';

test('check 1: a fresh account shows the empty state and a quota bar at 0%', async ({
  createAccount,
  openApp,
}) => {
  const page = await openApp(await createAccount('student'));

  await expect(page.getByText('No files yet – upload or create one.')).toBeVisible();
  await expect(page.getByText('0%', { exact: true })).toBeVisible();
});

test('check 2: a 2 MB PDF is scanned, listed and charged', async ({
  createAccount,
  openApp,
  page: blankPage,
}) => {
  const pdf = padPdf(await createPdf(blankPage, 'Pythagoras'), 2_000_000);
  const page = await openApp(await createAccount('student'));
  await expect(page.getByText('No files yet')).toBeVisible();
  const row = page.getByRole('button', { name: /^Blatt\.pdf/ });
  // The scan takes milliseconds, so its result is withheld until the row has shown "Scanning".
  const scanningShown = expect(row).toContainText('Scanning', { timeout: 120_000 });
  await page.route(/\/nodes/, (route) => scanningShown.then(() => route.continue()));

  await uploadFile(page, 'Blatt.pdf', pdf);

  await scanningShown;
  await expect(row).not.toContainText('Scanning');
  await expect(row).toContainText('2 MB');
  await expect(page.getByText('2 MB of 2 GB used')).toBeVisible();
  await row.click();
  await expect(page.getByText('Clean', { exact: true })).toBeVisible();
});

test('check 5: an upload beyond the quota is refused with the free space', async ({
  createAccount,
  openApp,
}) => {
  const [admin, student] = [await createAccount('admin'), await createAccount('student')];
  await admin.request('PATCH', `/admin/users/${student.user.id}`, { quotaBytes: 1_000_000 });
  const page = await openApp(student);

  await uploadFile(page, 'Video.mp4', Buffer.alloc(5_000_000));

  await expect(page.getByRole('button', { name: /^Video\.mp4/ })).toContainText('Not sent');
  await pressButtons(page, 'Show');
  await expect(page.getByText('Not enough storage: 1 MB free', { exact: true })).toBeVisible();
  expect(await student.listItems('/nodes')).toEqual([]);
});

test('a PDF is uploaded, previewed, replaced and restored to version 1', async ({
  createAccount,
  openApp,
  page: blankPage,
}) => {
  const firstPdf = await createPdf(blankPage, 'Erste Fassung');
  const secondPdf = await createPdf(blankPage, 'Zweite Fassung');
  const teacher = await createAccount('teacher');
  const page = await openApp(teacher);
  const renderedPage = page.frameLocator('iframe').locator('canvas');

  await uploadFile(page, 'Blatt.pdf', firstPdf);
  await pressButtons(page, 'Blatt.pdf');
  await expect(renderedPage).toContainText('Erste Fassung');

  await pressButtons(page, 'Back');
  await uploadFile(page, 'Blatt.pdf', secondPdf);
  await pressButtons(page, 'Blatt.pdf');
  await expect(renderedPage).toContainText('Zweite Fassung');

  await openTab(page, 'Versions');
  await pressButtons(page, 'Restore version 1');
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByRole('button', { name: /^Version 3/ })).toContainText('Current');
  await openTab(page, 'Overview');
  await expect(renderedPage).toContainText('Erste Fassung');
  const [node] = await teacher.listItems('/nodes');
  expect(await teacher.downloadFile(node.id)).toEqual(firstPdf);
});

test('a long PDF draws only the pages near the viewport', async ({
  createAccount,
  openApp,
  page: blankPage,
}) => {
  const teacher = await createAccount('teacher');
  const headings = Array.from({ length: 30 }, (_, index) => `Kapitel ${index + 1}`);
  await teacher.uploadFile('Buch.pdf', await createPdf(blankPage, ...headings));
  const page = await openApp(teacher);
  await pressButtons(page, 'Buch.pdf', 'View full screen');
  const viewer = page.locator('iframe:visible').contentFrame();

  await viewer.getByLabel('30 / 30').scrollIntoViewIfNeeded();

  await expect(viewer.getByLabel('30 / 30')).toContainText('Kapitel 30');
  await expect(viewer.getByLabel('1 / 30', { exact: true })).toBeEmpty();
});

test('a damaged PDF is reported instead of drawn', async ({ createAccount, openApp }) => {
  const teacher = await createAccount('teacher');
  await teacher.uploadFile('Kaputt.pdf', 'This is not a PDF.');
  const page = await openApp(teacher);

  await pressButtons(page, 'Kaputt.pdf');

  await expect(page.getByText('It may be damaged.')).toBeVisible();
});

test('a double tap zooms into an image', async ({ createAccount, openApp, page: blankPage }) => {
  const teacher = await createAccount('teacher');
  await teacher.uploadFile('Tafel.jpg', await createImage(blankPage));
  const page = await openApp(teacher);
  await pressButtons(page, 'Tafel.jpg', 'View full screen');
  const image = page.getByRole('img', { name: 'Preview of Tafel.jpg' });
  await expect(image).toBeVisible();

  // On a loaded machine the two taps can arrive too far apart to count as one gesture.
  await expect(async () => {
    await page.mouse.dblclick(200, 400);
    await expect
      .poll(async () => (await image.boundingBox())?.width, { timeout: 5000 })
      .toBeGreaterThan(900);
  }).toPass();
});

test('an edit recipient is offered Copy when moving a file into their own drive', async ({
  createAccount,
  openApp,
}) => {
  const [teacher, student] = [await createAccount('teacher'), await createAccount('student')];
  const folder = await teacher.createFolder('Projekt');
  await teacher.uploadFile('Plan.txt', 'Plan', folder.id);
  await teacher.shareNode(folder.id, student, 'edit');
  const page = await openApp(student);
  await openTab(page, 'Shared');

  await pressButtons(
    page,
    'Projekt',
    'Actions for Plan.txt',
    'Move',
    'All locations',
    'My Files',
    'Move here',
    'Copy',
  );

  await expect(page.getByText('Copied “Plan.txt” to “My Files”')).toBeVisible();
  expect(await student.listItems('/nodes')).toMatchObject([{ name: 'Plan.txt' }]);
  expect(await teacher.listItems(`/nodes?parentId=${folder.id}`)).toHaveLength(1);
});

test('a deleted file is restored from the trash', async ({ createAccount, openApp }) => {
  const teacher = await createAccount('teacher');
  await teacher.uploadFile('Notiz.txt', 'Bitte nicht verlieren');
  const page = await openApp(teacher);
  await pressButtons(page, 'Actions for Notiz.txt', 'Delete');
  await expect(page.getByText('Moved “Notiz.txt” to the trash')).toBeVisible();

  await openTab(page, 'Account');
  await pressButtons(page, 'Trash', 'Notiz.txt', 'Restore', 'Open');

  await expect(page.getByText('Bitte nicht verlieren')).toBeVisible();
});

test('scrolling loads the rows after the first page', async ({ createAccount, openApp }) => {
  const teacher = await createAccount('teacher');
  for (let number = 1; number <= 105; number++) await teacher.createFolder(`Blatt ${number}`);
  const page = await openApp(teacher);
  await page.getByText('Blatt 2', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Blatt 105')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
