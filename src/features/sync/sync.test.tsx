import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { VIRUS_MARKER } from '../../../dev/fakeApi/FakeScanner';
import { FakeApiError } from '../../../dev/fakeApi/FakeServer';
import { advanceTime, renderApp, restartApp } from '../../../dev/testing/renderApp';
import {
  createFolder,
  findRow,
  pressControl,
  renameNode,
  setNetwork,
  uploadFiles,
  waitForBackgroundWork,
} from '../../../dev/testing/userActions';

/** Returns what the server holds in a folder: a file's text, or a folder's own content, by name. */
function readServerFolder(api, folderId = api.users.teacher.rootNodeId) {
  const readNode = (node) =>
    node.kind === 'folder'
      ? readServerFolder(api, node.id)
      : Buffer.from(api.state.contents.get(node.latestVersionId)).toString();
  return Object.fromEntries(
    api.state.listChildren(folderId).map((node) => [node.name, readNode(node)]),
  );
}

async function renderWithNode(options) {
  const api = createFakeApi();
  const node = api.addNode(options);
  const app = await renderApp({ api });
  await findRow(node.name);
  return { ...app, node };
}

describe('an upload', () => {
  it('shows its progress, and can be cancelled', async () => {
    const { api, device } = await renderApp();
    api.server.handle('post', '/uploads', () => new Promise(() => {}));
    await uploadFiles(device, { name: 'Foto.jpg', content: new Uint8Array(4000) });
    await pressControl('Show');
    expect(await screen.findByText('2 kB of 4 kB')).toBeOnTheScreen();

    await pressControl('Cancel Foto.jpg');
    await pressControl('Discard');

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
    expect(device.files.size).toBe(0);
  });

  it('is polled from scanning to clean if no live event arrives', async () => {
    const { api, device } = await renderApp();
    api.scanner.durationMs = Infinity;
    api.server.eventListeners.clear();
    await uploadFiles(device, { name: 'Referat.pdf' });
    await pressControl('Show');
    expect(await screen.findByText('Scanning')).toBeOnTheScreen();

    api.scanner.finishScans();

    expect(await screen.findByText('Clean')).toBeOnTheScreen();
  });

  it('reports a virus, after a restart too', async () => {
    const app = await renderApp();
    await uploadFiles(app.device, { name: 'Spiel.zip', content: VIRUS_MARKER });
    await restartApp(app);
    expect(await screen.findByText('1 file was blocked')).toBeOnTheScreen();

    await pressControl('Show');

    expect(await screen.findByText(/A virus was found/)).toBeOnTheScreen();
  });

  it('can be scanned again after a scanner error', async () => {
    const { api, device } = await renderApp();
    api.scanner.isFailing = true;
    await uploadFiles(device, { name: 'a.txt' });
    await waitForBackgroundWork();
    api.scanner.isFailing = false;

    await pressControl('Show');
    await pressControl('Scan a.txt again');

    expect(await screen.findByText('Clean')).toBeOnTheScreen();
  });

  it('is refused at once if the file is over 1 GB', async () => {
    const { device } = await renderApp();

    await uploadFiles(device, { name: 'Film.mp4', sizeBytes: 1_000_000_001 });

    expect(
      screen.getByText('“Film.mp4” is too large. A file can be up to 1 GB.'),
    ).toBeOnTheScreen();
  });

  it("replaces the user's own file unasked, whatever the case and Unicode form", async () => {
    const { api, device } = await renderWithNode({ name: 'Übung.txt', content: 'old' });

    await uploadFiles(device, { name: 'übung.TXT'.normalize('NFD'), content: 'new' });

    expect(readServerFolder(api)).toEqual({ 'Übung.txt': 'new' });
  });

  it.each([
    ['Replace', { 'a.txt': 'new' }],
    ['Keep both', { 'a.txt': 'old', 'a (2).txt': 'new' }],
    ['Cancel', { 'a.txt': 'old' }],
  ])("over someone else's file follows the answer %s", async (answer, expected) => {
    const { api, device } = await renderWithNode({
      name: 'a.txt',
      content: 'old',
      ownerId: 'other',
    });

    await uploadFiles(device, { name: 'a.txt', content: 'new' });
    await pressControl(answer);

    expect(readServerFolder(api)).toEqual(expected);
  });

  it('keeps a file of the same name that the device had not listed', async () => {
    const { api, device } = await renderApp();
    await setNetwork(device, 'offline');
    api.addNode({ name: 'a.txt', content: 'old' });

    await uploadFiles(device, { name: 'a.txt', content: 'new' });
    await setNetwork(device, 'online');

    expect(readServerFolder(api)).toEqual({ 'a.txt': 'old', 'a (2).txt': 'new' });
  });

  it('over 8 MB resumes after a restart, and is stored once if its last response is lost', async () => {
    const { api, device } = await renderApp();
    const content = Buffer.alloc(12_000_000, 'not a divisor');
    api.failNext('put', '/upload-sessions/{id}/parts/{number}', 'lostResponse');
    api.failNext('post', '/upload-sessions/{id}/complete', 'lostResponse');

    await uploadFiles(device, { name: 'Film.mp4', content });
    await restartApp({ api, device });
    await waitForBackgroundWork();

    const partRequests = api.requests.filter(({ method }) => method === 'put');
    expect(partRequests.map(({ params }) => params.number)).toEqual(['1', '2', '3']);
    const files = api.state.listChildren(api.users.teacher.rootNodeId);
    expect(files).toHaveLength(1);
    expect(content.equals(api.state.contents.get(files[0].latestVersionId))).toBe(true);
    expect(api.users.teacher.usedBytes).toBe(content.length);
  });
});

describe('offline changes', () => {
  it('show at once, with a badge and a banner', async () => {
    const { device } = await renderApp();
    await setNetwork(device, 'offline');

    await createFolder('Projekt');

    expect((await findRow('Projekt')).getByText('Queued')).toBeOnTheScreen();
    expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();
  });

  it('arrive once and in order after a restart', async () => {
    const { api, device } = await renderApp();
    await setNetwork(device, 'offline');
    await createFolder('Neu');
    await pressControl('Neu');
    await uploadFiles(device, { name: 'a.txt', content: 'text' });
    await renameNode('a.txt', 'b.txt');
    await pressControl('Back');
    await renameNode('Neu', 'Projekt');

    await restartApp({ api, device });
    await setNetwork(device, 'online');

    expect(readServerFolder(api)).toEqual({ Projekt: { 'b.txt': 'text' } });
  });

  it('keep their bytes when the system clears the cache directory', async () => {
    const { api, device } = await renderApp();
    await setNetwork(device, 'offline');
    await uploadFiles(device, { name: 'a.txt', content: 'text' });

    await device.services.fileStore.clearTemporaryFiles();
    await setNetwork(device, 'online');

    expect(readServerFolder(api)).toEqual({ 'a.txt': 'text' });
  });

  it('wait behind a captive portal until a probe reaches the server', async () => {
    const { api, device } = await renderApp();
    await setNetwork(device, 'captivePortal');
    await createFolder('Projekt');
    expect(await screen.findByText('Offline · 1 change waiting')).toBeOnTheScreen();

    await setNetwork(device, 'online');
    await advanceTime(30_000);

    expect(readServerFolder(api)).toEqual({ Projekt: {} });
  });

  it('keep both files if someone else has saved a version meanwhile', async () => {
    const { api, device, node } = await renderWithNode({ name: 'a.txt', content: 'first' });
    await setNetwork(device, 'offline');
    await uploadFiles(device, { name: 'a.txt', content: 'from A' });
    node.latestVersionId = api.state.addContent(Buffer.from('from B'));

    await setNetwork(device, 'online');
    await pressControl('Show');

    expect(readServerFolder(api)).toEqual({ 'a.txt': 'from B', 'a (conflict).txt': 'from A' });
    expect(screen.getByText(/Both copies are kept/)).toBeOnTheScreen();
  });

  it('mark a folder that someone else has renamed meanwhile', async () => {
    const { api, device, node } = await renderWithNode({ name: 'Neu', kind: 'folder' });
    await setNetwork(device, 'offline');
    await renameNode('Neu', 'Mathe');
    node.name = 'Physik';

    await setNetwork(device, 'online');

    expect(readServerFolder(api)).toEqual({ 'Mathe (conflict)': {} });
  });
});

describe('a refused operation', () => {
  it('names the blocked extension', async () => {
    const { device } = await renderApp();

    await uploadFiles(device, { name: 'setup.exe' });
    await pressControl('Show');

    expect(await screen.findByText('Your school does not allow .exe files.')).toBeOnTheScreen();
  });

  it('keeps its reason and its bytes across a restart, until a retry succeeds', async () => {
    const { api, device } = await renderApp();
    api.failNext('post', '/uploads', new FakeApiError(413, 'quota_exceeded', { freeBytes: 1e6 }));
    await uploadFiles(device, { name: 'a.txt', content: 'text' });
    await restartApp({ api, device });

    await pressControl('Show');
    await pressControl('Not enough storage: 1 MB free');
    await pressControl('Try again');

    expect(readServerFolder(api)).toEqual({ 'a.txt': 'text' });
  });

  it('can go to another destination if its folder was deleted', async () => {
    const { api, device, node } = await renderWithNode({ name: 'Alt', kind: 'folder' });
    await pressControl('Alt');
    await setNetwork(device, 'offline');
    await uploadFiles(device, { name: 'a.txt', content: 'text' });
    api.state.nodes.delete(node.id);
    await setNetwork(device, 'online');

    await pressControl('Show');
    await pressControl('Options for a.txt');
    await pressControl('Choose another location');
    await pressControl('Save here');

    expect(readServerFolder(api)).toEqual({ 'a.txt': 'text' });
  });
});
