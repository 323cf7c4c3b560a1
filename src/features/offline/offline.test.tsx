import { act, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { renderApp, renderScreen, restartApp } from '../../../dev/testing/renderApp';
import {
  chooseNodeAction,
  findRow,
  pressButtons,
  pressControl,
  setNetwork,
  waitForBackgroundWork,
} from '../../../dev/testing/userActions';

/** Renders My Files with `Notiz.txt` and `Mathe/Geometrie/Satz.txt`. */
async function renderDrive() {
  const api = createFakeApi();
  const note = api.addNode({ name: 'Notiz.txt', content: 'Heft mitbringen' });
  const folder = api.addNode({ name: 'Mathe', kind: 'folder' });
  const subfolder = api.addNode({ name: 'Geometrie', kind: 'folder', parentId: folder.id });
  const file = api.addNode({ name: 'Satz.txt', content: 'Pythagoras', parentId: subfolder.id });
  const { device } = await renderApp({ api });
  await findRow(note.name);
  return { api, device, note, folder, subfolder, file };
}

async function renderPinnedFolder() {
  const drive = await renderDrive();
  await chooseNodeAction('Mathe', 'Make available offline');
  await waitForBackgroundWork();
  return drive;
}

async function publishEvent(api, event) {
  act(() => api.server.publishEvent(event));
  await waitForBackgroundWork();
}

function addVersion(api, node, content) {
  node.currentVersionId = api.state.addContent(Buffer.from(content));
}

const listDownloads = (device) =>
  [...device.files.values()].map((bytes) => Buffer.from(bytes).toString());

describe('a cold start without a connection', () => {
  it('shows the cached list, and which files need a connection', async () => {
    const app = await renderDrive();
    await setNetwork(app.device, 'offline');

    await restartApp(app);

    expect((await findRow('Notiz.txt')).getByLabelText('Only available online')).toBeOnTheScreen();
  });

  it('shows a file that was opened before', async () => {
    const app = await renderDrive();
    await pressControl('Notiz.txt');
    await screen.findByText('Heft mitbringen');
    await setNetwork(app.device, 'offline');

    await restartApp(app);
    await pressControl('Notiz.txt');

    expect(await screen.findByText('Heft mitbringen')).toBeOnTheScreen();
  });

  it('says so in a folder that was never loaded', async () => {
    const app = await renderDrive();
    await setNetwork(app.device, 'offline');

    await restartApp(app);
    await pressControl('Mathe');

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  });
});

describe('a folder that is available offline', () => {
  it('can be read offline although it was never opened', async () => {
    const app = await renderPinnedFolder();
    await setNetwork(app.device, 'offline');
    await restartApp(app);

    await pressButtons('Mathe', 'Geometrie', 'Satz.txt');

    expect(await screen.findByText('Pythagoras')).toBeOnTheScreen();
  });

  it('is listed in the Offline segment with its size', async () => {
    await renderPinnedFolder();

    await pressControl('Offline', 'tab');

    expect((await findRow('Mathe')).getByText('10 B · 1 file')).toBeOnTheScreen();
  });

  it('follows new versions, new files and deletions', async () => {
    const { api, device, folder, file, note } = await renderPinnedFolder();

    addVersion(api, file, 'Thales');
    note.parentId = folder.id;
    await publishEvent(api, { topic: 'node', id: folder.id });
    expect(listDownloads(device)).toEqual(['Thales', 'Heft mitbringen']);

    api.state.nodes.delete(note.id);
    await publishEvent(api, { topic: 'node', id: folder.id });
    expect(listDownloads(device)).toEqual(['Thales']);
  });

  it('does not make the server save live edits for its downloads', async () => {
    const { api } = await renderPinnedFolder();

    const download = api.requests.find(({ path }) => path === '/nodes/{id}/content');

    expect(download.headers.get('Cache-Control')).toBe('max-stale');
  });

  it('catches up after a reconnect', async () => {
    const { api, device, file } = await renderPinnedFolder();
    await setNetwork(device, 'offline');
    addVersion(api, file, 'Thales');

    await setNetwork(device, 'online');

    expect(listDownloads(device)).toEqual(['Thales']);
  });

  it('says so if the device is full', async () => {
    const { device } = await renderDrive();
    device.services.fileStore.getFreeBytes = () => 0;

    await chooseNodeAction('Mathe', 'Make available offline');
    await pressControl('Offline', 'tab');

    expect(await screen.findByText(/not enough free space on this device/)).toBeOnTheScreen();
  });

  it('frees its downloads when it is no longer kept', async () => {
    const { device } = await renderPinnedFolder();

    await chooseNodeAction('Mathe', 'Stop keeping offline');

    expect(listDownloads(device)).toEqual([]);
  });
});

describe('losing access', () => {
  it('removes a folder with its cached lists and downloads', async () => {
    const { api, device, folder } = await renderPinnedFolder();
    await pressButtons('Mathe', 'Geometrie', 'Back', 'Back');

    folder.deletedAt = new Date().toISOString();
    await publishEvent(api, { topic: 'user', id: api.users.teacher.id });

    expect(listDownloads(device)).toEqual([]);
    expect([...device.storedValues.values()].join()).not.toMatch(/Mathe|Geometrie|Satz/);
  });

  it('removes a space from the cached list of spaces', async () => {
    const api = createFakeApi();
    const space = api.spaces.addSpace({ name: 'Klasse 7b', type: 'class' });
    const app = await renderScreen('Spaces', undefined, { api });
    await findRow('Klasse 7b');

    api.state.nodes.delete(space.rootNodeId);
    await restartApp(app);
    await waitForBackgroundWork();

    expect([...app.device.storedValues.values()].join()).not.toContain('Klasse 7b');
  });

  it('takes an open file off the screen and the device', async () => {
    const { api, device, note } = await renderDrive();
    await pressControl('Notiz.txt');
    await screen.findByText('Heft mitbringen');

    note.capabilities.canView = false;
    await publishEvent(api, { topic: 'node', id: note.id });

    expect(screen.getByText('No access')).toBeOnTheScreen();
    expect(listDownloads(device)).toEqual([]);
  });
});

describe('"Open in…"', () => {
  it('hands over the download under its present name, without loading it again', async () => {
    const { api, device, note } = await renderDrive();
    await chooseNodeAction('Notiz.txt', 'Open in…');
    note.name = 'Merkzettel.txt';
    await publishEvent(api, { topic: 'node', id: note.parentId });

    await chooseNodeAction('Merkzettel.txt', 'Open in…');

    expect(device.sharedFiles[1]).toMatchObject({
      name: 'Merkzettel.txt',
      content: 'Heft mitbringen',
    });
    expect(api.requests.filter(({ path }) => path === '/nodes/{id}/content')).toHaveLength(1);
  });

  it('can be cancelled while it downloads', async () => {
    const { api, device } = await renderDrive();
    api.server.handle(
      'get',
      '/nodes/{id}/content',
      () => new Promise((resolve) => setTimeout(resolve, 1000, new Uint8Array(1))),
    );
    await chooseNodeAction('Notiz.txt', 'Open in…');
    expect(screen.getByRole('progressbar', { name: 'Notiz.txt' })).toBeOnTheScreen();

    await pressControl('Cancel');
    await waitForBackgroundWork();

    expect([...device.sharedFiles, ...device.files]).toEqual([]);
  });
});
