import { de as accountDe } from '../../src/features/account/presentation/locales/de';
import { en as accountEn } from '../../src/features/account/presentation/locales/en';
import { de as authDe } from '../../src/features/auth/presentation/locales/de';
import { en as authEn } from '../../src/features/auth/presentation/locales/en';
import { de as offlineDe } from '../../src/features/offline/presentation/locales/de';
import { en as offlineEn } from '../../src/features/offline/presentation/locales/en';
import { de as syncDe } from '../../src/features/sync/presentation/locales/de';
import { en as syncEn } from '../../src/features/sync/presentation/locales/en';
import { de as uploadsDe } from '../../src/features/uploads/presentation/locales/de';
import { en as uploadsEn } from '../../src/features/uploads/presentation/locales/en';
import { APP_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { EICAR_TEST_FILE } from '../support/schoolActions';
import { captureScreenshot } from '../support/screenshots';
import { SyncDevice } from '../support/SyncDevice';

const TEXTS = {
  de: { account: accountDe, auth: authDe, offline: offlineDe, sync: syncDe, uploads: uploadsDe },
  en: { account: accountEn, auth: authEn, offline: offlineEn, sync: syncEn, uploads: uploadsEn },
};

test('sign-in', async ({ openDevice, language }) => {
  const { auth } = TEXTS[language];
  const page = await openDevice();
  await page.goto(`${APP_URL}/?login=test-disabled`);
  await expect(page.getByText(auth.tagline)).toBeVisible();
  await captureScreenshot(page, 'sign-in');

  await page.getByRole('button', { name: auth.signIn }).click();
  await expect(page.getByText(auth.errors.disabled)).toBeVisible();
  await captureScreenshot(page, 'sign-in-disabled');

  await page.getByRole('switch').click();
  await page.context().setOffline(true);
  await captureScreenshot(page, 'sign-in-offline');
});

test('account', async ({ createAccount, openApp, language }) => {
  const { account } = TEXTS[language];
  const admin = await createAccount('admin');
  await admin.uploadFile('Konferenz.mp3', Buffer.alloc(2_000_000));
  await admin.uploadFile('Konferenz.mp3', Buffer.alloc(6_400_000));
  const oldFile = await admin.uploadFile('Alt.mp3', Buffer.alloc(1_100_000));
  await admin.request('PATCH', `/nodes/${oldFile.id}`, { deleted: true });
  await admin.request('PATCH', `/admin/users/${admin.user.id}`, { quotaBytes: 30_000_000 });
  const page = await openApp(admin);
  const device = new SyncDevice(page, language);

  await page.getByRole('tab', { name: account.title }).click();
  await expect(page.getByText(/ 2 MB$/)).toBeVisible();
  await captureScreenshot(page, 'account');
  const screens = {
    devices: account.devices.title,
    appearance: account.appearance.title,
    'uploads-empty': account.uploads,
  };
  for (const [name, title] of Object.entries(screens)) {
    await device.pressButton(title);
    await captureScreenshot(page, `account-${name}`);
    await device.goBack();
  }

  await device.disconnect();
  await device.createFolder('Projektwoche');
  await page.getByRole('tab', { name: account.title }).click();
  await device.pressButton(account.signOut.action);
  await captureScreenshot(page, 'account-sign-out-unsent');
});

test('uploads', async ({ createAccount, openApp, language }) => {
  const { sync, uploads } = TEXTS[language];
  const admin = await createAccount('admin');
  await admin.request('PATCH', `/admin/users/${admin.user.id}`, { quotaBytes: 1_000_000 });
  const page = await openApp(admin);
  const device = new SyncDevice(page, language);
  await page.route(/uploads.*Versuchsaufbau/, () => {});

  await device.uploadFiles({
    'Messwerte Pendel.csv': 'Länge;Zeit',
    'Spiel.txt': EICAR_TEST_FILE,
    'setup.exe': 'MZ',
    'Interview.mp3': Buffer.alloc(5_000_000),
    'Versuchsaufbau.jpg': Buffer.alloc(460_000),
    'Protokoll.docx': Buffer.alloc(48_000),
  });
  await expect(device.getText(sync.transfer.refused)).toBeVisible();
  await captureScreenshot(page, 'uploads-in-files');
  await device.pressButton(sync.banner.show);
  await expect(device.getText(uploads.blockedReasons.virus)).toBeVisible();
  await captureScreenshot(page, 'uploads');

  await device.getRow('Interview.mp3').click();
  await captureScreenshot(page, 'uploads-refused');
  await device.pressButton(uploads.actions.discard);
  await captureScreenshot(page, 'uploads-discard');
});

test('replacement and conflict', async ({ createAccount, openApp, language }) => {
  const { sync, uploads } = TEXTS[language];
  const student = await createAccount('student');
  const teacher = await createAccount('teacher');
  const folder = await teacher.createFolder('Gruppenarbeit');
  await teacher.uploadFile('Ergebnisse.txt', 'Version 1', folder.id);
  await teacher.shareNode(folder.id, student, 'edit');
  const page = await openApp(student);
  const device = new SyncDevice(page, language);
  await device.selectSegment('shared');
  await device.getRow('Gruppenarbeit').click();
  await expect(device.getRow('Ergebnisse.txt')).toBeVisible();

  await device.disconnect();
  await device.uploadFiles({ 'Ergebnisse.txt': 'Meine Fassung' });
  await captureScreenshot(page, 'uploads-replace');
  await device.pressButton(uploads.duplicate.replace);
  await teacher.uploadFile('Ergebnisse.txt', 'Version 2', folder.id);
  await device.pressButton(sync.banner.show);
  await device.reconnect();
  await expect(device.getText(uploads.conflict)).toBeVisible();
  await captureScreenshot(page, 'uploads-conflict');
});

test('offline', async ({ createAccount, openApp, language }) => {
  const { offline, sync } = TEXTS[language];
  const student = await createAccount('student');
  const folder = await student.createFolder('Mathematik 8b');
  await student.uploadFile('Formeln.txt', Buffer.alloc(640_000, 'a'), folder.id);
  const video = await student.uploadFile('Vulkane.mp4', Buffer.alloc(6_400_000));
  await student.uploadFile('Messwerte Pendel.csv', Buffer.alloc(21_000, '1'));
  const page = await openApp(student);
  const device = new SyncDevice(page, language);
  await page.route(`**/nodes/${video.id}/content`, () => {});

  await device.selectSegment('offline');
  await captureScreenshot(page, 'offline-empty');
  await device.selectSegment('mine');
  await device.chooseAction('Vulkane.mp4', device.files.actions.openIn);
  await captureScreenshot(page, 'offline-download');
  await device.pressButton(device.common.cancel);

  await device.chooseAction('Mathematik 8b', offline.pin);
  await expect(page.getByLabel(sync.storage.availableOffline)).toBeVisible();
  await device.chooseAction('Vulkane.mp4', offline.pin);
  await device.selectSegment('offline');
  await captureScreenshot(page, 'offline-list');

  await device.selectSegment('mine');
  await device.disconnect();
  await device.createFolder('Projektwoche');
  await device.uploadFiles({ 'Hausaufgabe.jpg': Buffer.alloc(2_200_000) });
  await expect(device.getRow('Hausaufgabe.jpg')).toBeVisible();
  await captureScreenshot(page, 'offline-files');
  await device.pressButton(sync.banner.show);
  await captureScreenshot(page, 'offline-queue');
});
