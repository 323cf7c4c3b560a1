import { expect, test } from '../support/fixtures';
import { SyncDevice } from '../support/SyncDevice';

test('check 11: a folder created in airplane mode reaches a second device', async ({
  createAccount,
  openApp,
}) => {
  const student = await createAccount('student');
  const phone = new SyncDevice(await openApp(student));
  const tablet = new SyncDevice(await openApp(student));

  await phone.waitForEmptyFolder();
  await phone.disconnect();
  await phone.createFolder('Projektwoche');
  await expect(phone.getRow('Projektwoche')).toContainText('Queued');

  await phone.reconnect();
  await expect(tablet.getRow('Projektwoche')).toBeVisible();
  await expect(phone.getRow('Projektwoche')).not.toContainText('Queued');
});

test('offline changes survive a restart and arrive once, in order', async ({
  createAccount,
  openApp,
}) => {
  const student = await createAccount('student');
  const phone = new SyncDevice(await openApp(student));
  await phone.waitForEmptyFolder();
  await phone.disconnect();
  await phone.createFolder('Neu');
  await phone.getRow('Neu').click();
  await phone.uploadFiles({ 'a.txt': 'Hausaufgabe' });
  await phone.renameNode('a.txt', 'Aufsatz.txt');
  await phone.goBack();
  await phone.renameNode('Neu', 'Deutsch');

  await phone.restartOffline();
  await expect(phone.getText('Offline · 4 changes waiting')).toBeVisible();
  await phone.reconnect();
  await expect(phone.getRow('Deutsch')).not.toContainText('Queued');

  const folders = await student.listItems('/nodes');
  expect(folders).toMatchObject([{ name: 'Deutsch' }]);
  const files = await student.listItems(`/nodes?parentId=${folders[0].id}`);
  expect(files).toMatchObject([{ name: 'Aufsatz.txt' }]);
  await student.waitForScan(files[0].id);
  expect(await student.listItems(`/nodes/${files[0].id}/versions`)).toHaveLength(1);
});

test('an offline replacement is kept beside a version that someone else has saved', async ({
  createAccount,
  openApp,
}) => {
  const student = await createAccount('student');
  const teacher = await createAccount('teacher');
  const folder = await student.createFolder('Gruppe');
  await student.shareNode(folder.id, teacher, 'edit');
  await student.uploadFile('a.txt', 'version 1', folder.id);
  const phone = new SyncDevice(await openApp(student));
  await phone.getRow('Gruppe').click();
  await expect(phone.getRow('a.txt')).toBeVisible();

  await phone.disconnect();
  await phone.uploadFiles({ 'a.txt': 'from A' });
  await expect(phone.getRow('a.txt')).toContainText('Queued');
  await teacher.uploadFile('a.txt', 'from B', folder.id);
  await phone.reconnect();
  await expect(phone.getRow('a (conflict).txt').getByLabel('In sync')).toBeVisible();

  const contentsByName: Record<string, string> = {};
  for (const node of await student.listItems(`/nodes?parentId=${folder.id}`)) {
    contentsByName[node.name] = String(await student.downloadFile(node.id));
  }
  expect(contentsByName).toEqual({ 'a.txt': 'from B', 'a (conflict).txt': 'from A' });
});

test('a 50 MB upload that is cut at 60% and loses its last response is stored once', async ({
  createAccount,
  openApp,
}) => {
  const student = await createAccount('student');
  const phone = new SyncDevice(await openApp(student));
  const content = Buffer.alloc(50_000_000, 'not a divisor');
  const deliveredParts: string[] = [];
  phone.page.on('response', (response) => {
    if (response.request().method() === 'PUT') deliveredParts.push(response.url().slice(-1));
  });
  // Part 4 holds the bytes from 48% to 64%.
  await phone.page.route('**/parts/4', (route) => route.abort());
  const cutRequest = phone.page.waitForRequest('**/parts/4', { timeout: 120_000 });
  await phone.uploadFiles({ 'Film.mp4': content });
  await cutRequest;

  await phone.restartOffline();
  await phone.page.unroute('**/parts/4');
  await phone.page.route('**/complete', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.reconnect();
  await expect(phone.getRow('Film.mp4').getByLabel('In sync')).toBeVisible({ timeout: 120_000 });

  const nodes = await student.listItems('/nodes');
  expect(deliveredParts.join()).toBe('1,2,3,4,5,6,7');
  expect(nodes).toHaveLength(1);
  expect(await student.listItems(`/nodes/${nodes[0].id}/versions`)).toHaveLength(1);
  expect((await student.request('GET', '/me')).usedBytes).toBe(content.length);
  expect((await student.downloadFile(nodes[0].id)).equals(content)).toBe(true);
});

test('a shared file is readable offline until the share is revoked', async ({
  createAccount,
  openApp,
}) => {
  const student = await createAccount('student');
  const teacher = await createAccount('teacher');
  const file = await teacher.uploadFile('Lesetext.txt', 'Es war einmal');
  const share = await teacher.shareNode(file.id, student, 'view');
  const phone = new SyncDevice(await openApp(student));
  await phone.selectSegment('shared');
  await phone.chooseAction('Lesetext.txt', 'Make available offline');
  await phone.selectSegment('offline');
  await expect(phone.getRow('Lesetext.txt').getByLabel('Available offline')).toBeVisible();

  await phone.restartOffline();
  await teacher.request('DELETE', `/shares/${share.id}`);
  await phone.selectSegment('offline');
  await phone.getRow('Lesetext.txt').click();
  await expect(phone.getText('Es war einmal')).toBeVisible();

  await phone.goBack();
  await phone.reconnect();
  await expect(phone.getText('Nothing offline yet')).toBeVisible();
  const listStoredFiles = async () => (await caches.open('files')).keys();
  await expect.poll(() => phone.page.evaluate(listStoredFiles)).toEqual([]);
});
