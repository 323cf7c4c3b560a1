import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../../../dev/fakeApi/createFakeApi';
import { FakeApiError } from '../../../../../dev/fakeApi/FakeApiError';
import { VIEWER_CAPABILITIES } from '../../../../../dev/fakeApi/FakeState';
import { fillField, pressButtons, pressControl } from '../../../../../dev/testing/userActions';
import { renderApp, renderScreen, restartApp } from '../../../../../dev/testing/renderApp';

function createDrive() {
  const api = createFakeApi();
  const folder = api.addNode({ name: 'Mathe', kind: 'folder' });
  const file = api.addNode({ name: 'a.txt', content: 'short' });
  const otherFile = api.addNode({ name: 'b.txt', content: 'much longer' });
  return { api, folder, file, otherFile };
}

describe('My Files', () => {
  it('shows the empty state and an empty quota bar for a new account', async () => {
    await renderApp();

    expect(await screen.findByText('No files yet – upload or create one.')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Storage used' })).toHaveAccessibilityValue({
      now: 0,
    });
  });

  it('points to the trash when storage is almost full', async () => {
    const api = createFakeApi();
    api.users.teacher.usedBytes = 9.5e9;
    await renderApp({ api });

    expect(await screen.findByText(/Storage is almost full/)).toBeOnTheScreen();
  });

  it('loads the list on retry after an error', async () => {
    const { api } = createDrive();
    let isFailing = true;
    api.server.handle('get', '/nodes', ({ user }) => {
      if (isFailing) throw new FakeApiError(429, 'rate_limited');
      return { items: api.state.listChildren(user.rootNodeId), nextCursor: null };
    });
    await renderApp({ api });
    await screen.findByText('That did not work');

    isFailing = false;
    await pressButtons('Try again');

    expect(await screen.findByText('a.txt')).toBeOnTheScreen();
  });

  it('keeps the chosen sort order after a restart', async () => {
    const app = await renderApp(createDrive());
    await pressButtons('Sort');
    await pressControl('Largest first', 'radio');

    app.api.requests.length = 0;

    await restartApp(app);

    await waitFor(() =>
      expect(app.api.requests.find(({ path }) => path === '/nodes')?.query).toMatchObject({
        sort: 'size',
        order: 'desc',
      }),
    );
  });

  it('returns to an ancestor through the breadcrumbs', async () => {
    const { api, folder } = createDrive();
    api.addNode({ name: 'Geometrie', kind: 'folder', parentId: folder.id });
    await renderApp({ api });
    await pressButtons('Mathe', 'Geometrie');

    await pressControl('My Files', 'link');

    expect(await screen.findByRole('tab', { name: 'Mine' })).toBeOnTheScreen();
  });

  it('says so when a folder is no longer available', async () => {
    await renderScreen('Folder', { nodeId: 'missing' });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('the create sheet', () => {
  it('creates a folder in the folder on screen', async () => {
    const { api, folder } = createDrive();
    await renderApp({ api });
    await pressButtons('Mathe', 'New', 'New folder');

    await fillField('Name', ' Geometrie ');
    await pressButtons('Create');

    await waitFor(() =>
      expect(api.state.listChildren(folder.id)).toMatchObject([{ name: 'Geometrie' }]),
    );
  });

  it('targets My Files when the folder on screen is read-only', async () => {
    const api = createFakeApi();
    api.addNode({ name: 'Material', kind: 'folder', capabilities: VIEWER_CAPABILITIES });
    await renderApp({ api });

    await pressButtons('Material', 'New');

    expect(await screen.findByText('New in “My Files”')).toBeOnTheScreen();
    expect(screen.getByText('You cannot add anything to “Material”.')).toBeOnTheScreen();
  });

  it('names the rule that a folder name breaks', async () => {
    await renderApp();
    await pressButtons('New', 'New folder');

    await fillField('Name', '2026/27');
    await pressButtons('Create');

    expect(await screen.findByText(/cannot contain “\/”/)).toBeOnTheScreen();
  });

  it('asks before it discards a typed name', async () => {
    await renderApp();
    await pressButtons('New', 'New folder');
    await fillField('Name', 'Referat');

    await pressButtons('Close', 'Keep editing');

    expect(await screen.findByDisplayValue('Referat')).toBeOnTheScreen();
  });

  it('opens a new spreadsheet in the editor', async () => {
    const { api } = await renderApp();

    await pressButtons('New', 'New spreadsheet', 'Create');

    expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
    expect(api.state.listChildren(api.users.teacher.rootNodeId)).toMatchObject([
      { name: 'Spreadsheet.xlsx' },
    ]);
  });

  it('disables new documents while offline', async () => {
    const { device } = await renderApp();
    await act(async () => device.setConnected(false));

    await pressButtons('New');

    expect(await screen.findByRole('button', { name: 'New text document' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'New folder' })).toBeEnabled();
  });
});

describe('the action sheet', () => {
  it('offers a viewer no action that changes the file', async () => {
    const api = createFakeApi();
    api.addNode({ name: 'a.txt', capabilities: VIEWER_CAPABILITIES });
    await renderApp({ api });

    await userEvent.longPress(await screen.findByText('a.txt'));

    expect(await screen.findByRole('button', { name: 'Copy' })).toBeOnTheScreen();
    expect(screen.queryAllByText(/^(Share|Rename|Move|Tags|Versions|Delete)$/)).toEqual([]);
  });

  it('offers to keep the extension that a rename would drop', async () => {
    const { api, file } = createDrive();
    await renderApp({ api });
    await pressButtons('Actions for a.txt', 'Rename');

    await fillField('Name', 'Notiz');
    await pressButtons('Save', 'Keep “.txt”');

    await waitFor(() => expect(file.name).toBe('Notiz.txt'));
  });

  it('restores a deleted file with Undo', async () => {
    await renderApp(createDrive());
    await pressButtons('Actions for a.txt', 'Delete');
    await waitFor(() => expect(screen.queryByText('a.txt')).toBeNull());

    await pressButtons('Undo');

    expect(await screen.findByText('a.txt')).toBeOnTheScreen();
  });

  it('puts a file back and gives the reason when deleting fails', async () => {
    const { api } = await renderApp(createDrive());
    api.failNext('patch', '/nodes/{id}', new FakeApiError(403, 'permission_denied'));

    await pressButtons('Actions for a.txt', 'Delete');

    expect(
      await screen.findByText('“a.txt”: You do not have permission to do this.'),
    ).toBeOnTheScreen();
    expect(await screen.findByText('a.txt')).toBeOnTheScreen();
  });
});

describe('moving and copying', () => {
  it('moves a file into the chosen folder', async () => {
    const { api, file, folder } = createDrive();
    await renderApp({ api });

    await pressButtons('Actions for a.txt', 'Move', 'Mathe', 'Move here');

    expect(await screen.findByText('Moved “a.txt” to “Mathe”')).toBeOnTheScreen();
    expect(file.parentId).toBe(folder.id);
  });

  it('gives a file its folder and name back with Undo', async () => {
    const { api, file, folder } = createDrive();
    api.addNode({ name: 'a.txt', parentId: folder.id });
    await renderApp({ api });

    await pressButtons('Actions for a.txt', 'Move', 'Mathe', 'Move here', 'Undo');

    await waitFor(() => expect(file).toMatchObject({ name: 'a.txt', parentId: folder.parentId }));
  });

  it('offers neither a folder itself nor its parent as its destination', async () => {
    await renderApp(createDrive());

    await pressButtons('Actions for Mathe', 'Move');

    expect(await screen.findByText('There are no more folders here.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Move here' })).toBeDisabled();
  });

  it('warns that shares end before it moves a file to another drive', async () => {
    const { api, file } = createDrive();
    api.spaces.addSpace({ name: 'Physik', type: 'class' });
    await renderApp({ api });

    await pressButtons('Actions for a.txt', 'Move', 'All locations', 'Physik', 'Move here');

    expect(await screen.findByText(/This ends all shares/)).toBeOnTheScreen();
    expect(file.parentId).toBe(api.users.teacher.rootNodeId);
  });

  it('offers Copy when the move is forbidden', async () => {
    const { api, folder } = createDrive();
    await renderApp({ api });
    api.failNext('patch', '/nodes/{id}', new FakeApiError(403, 'permission_denied'));

    await pressButtons('Actions for a.txt', 'Move', 'Mathe', 'Move here', 'Copy');

    expect(await screen.findByText('Copied “a.txt” to “Mathe”')).toBeOnTheScreen();
    expect(api.state.listChildren(folder.id)).toMatchObject([{ name: 'a.txt' }]);
  });
});

describe('multi-select', () => {
  it('reports both outcomes when one of two files cannot be deleted', async () => {
    const { api } = await renderApp(createDrive());
    api.failNext('patch', '/nodes/{id}', new FakeApiError(403, 'permission_denied'));
    await pressButtons('Actions for a.txt', 'Select');
    await pressControl('b.txt', 'checkbox');

    await pressButtons('Delete');

    expect(
      await screen.findByText(/Moved “b.txt” to the trash “a.txt”: You do not/),
    ).toBeOnTheScreen();
  });

  it('selects the nodes of all pages', async () => {
    const { api } = createDrive();
    for (let index = 0; index < 120; index++) api.addNode({ name: `c${index}.txt` });
    await renderApp({ api });

    await pressButtons('Actions for a.txt', 'Select', 'Select all');

    expect(await screen.findByText('123 selected')).toBeOnTheScreen();
  });
});

describe('the trash', () => {
  async function renderTrash() {
    const drive = createDrive();
    drive.file.deletedAt = new Date().toISOString();
    await renderScreen('Trash', {}, drive);
    return drive;
  }

  it('shows how long an entry is kept', async () => {
    await renderTrash();

    expect(await screen.findByText('5 B · 30 days left')).toBeOnTheScreen();
  });

  it('restores an entry', async () => {
    const { file } = await renderTrash();

    await pressButtons('a.txt', 'Restore');

    expect(await screen.findByText('Restored “a.txt”')).toBeOnTheScreen();
    expect(file.deletedAt).toBeNull();
  });

  it('keeps an entry when permanent deletion is cancelled', async () => {
    const { api, file } = await renderTrash();

    await pressButtons('a.txt', 'Delete permanently', 'Cancel');

    expect(api.state.nodes.has(file.id)).toBe(true);
  });

  it('is emptied after confirmation', async () => {
    await renderTrash();

    await pressButtons('Empty trash', 'Empty trash');

    expect(await screen.findByText('The trash is empty')).toBeOnTheScreen();
  });
});
