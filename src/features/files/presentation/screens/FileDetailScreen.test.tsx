import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../../../dev/fakeApi/createFakeApi';
import { FakeApiError } from '../../../../../dev/fakeApi/FakeApiError';
import { VIEWER_CAPABILITIES } from '../../../../../dev/fakeApi/FakeState';
import { fillField, pressButtons, pressControl } from '../../../../../dev/testing/userActions';
import { renderScreen } from '../../../../../dev/testing/renderApp';

function createFile(fields = {}) {
  const api = createFakeApi();
  return { api, node: api.addNode({ name: 'Notiz.txt', content: 'Erste Fassung', ...fields }) };
}

async function renderDetail({ api, node }, tab = 'overview') {
  return { node, ...(await renderScreen('FileDetail', { nodeId: node.id, tab }, { api })) };
}

async function sendViewerEvent(event) {
  fireEvent(await screen.findByTestId('web-view'), 'message', JSON.stringify(event));
}

describe('the overview', () => {
  it('previews a text file', async () => {
    await renderDetail(createFile());

    expect(await screen.findByText('Erste Fassung')).toBeOnTheScreen();
  });

  it('hands the bytes of a PDF to the viewer page', async () => {
    const { device } = await renderDetail(createFile({ name: 'Blatt.pdf', content: '%PDF' }));

    await sendViewerEvent({ type: 'ready' });

    await waitFor(() =>
      expect(device.webViewMessages.map((text) => JSON.parse(text))).toEqual([
        { type: 'append', base64: btoa('%PDF') },
        { type: 'show' },
      ]),
    );
  });

  it('restarts a working PDF viewer after the system ends its process', async () => {
    await renderDetail(createFile({ name: 'Blatt.pdf' }));
    await sendViewerEvent({ type: 'page', pageNumber: 1, pageCount: 2 });
    const firstWebView = screen.getByTestId('web-view');

    fireEvent(firstWebView, 'processTerminated');

    expect(firstWebView).not.toBeOnTheScreen();
    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });

  it('explains why the viewer cannot show a PDF', async () => {
    await renderDetail(createFile({ name: 'Blatt.pdf' }));

    await sendViewerEvent({ type: 'failed', reason: 'damaged' });

    expect(await screen.findByText(/It may be damaged/)).toBeOnTheScreen();
  });

  it.each([
    [{ currentVersionId: null, scanState: 'pending' }, /after the virus scan/],
    [{ name: 'Noten.pdf', isEncrypted: true }, /protected by a password/],
    [{ name: 'Atlas.pdf', sizeBytes: 11e6 }, /Tap to load/],
    [{ name: 'Atlas.pdf', sizeBytes: 51e6 }, /over 50 MB/],
    [{ name: 'Projekt.sb3' }, /no preview for this file/],
    [{ content: '' }, /This file is empty/],
  ])('downloads nothing and gives the reason for %j', async (fields, expectedMessage) => {
    const { api } = await renderDetail(createFile(fields));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.requests.map(({ path }) => path)).not.toContain('/nodes/{id}/content');
  });

  it('says why an odt file has no Edit button', async () => {
    await renderDetail(createFile({ name: 'Brief.odt' }));

    expect(
      await screen.findByText(/cannot edit .odt files. Save the file as .docx/),
    ).toBeOnTheScreen();
  });

  it('says why a document over 100 MB has no Edit button', async () => {
    await renderDetail(createFile({ name: 'Film.pptx', kind: 'officeDoc', sizeBytes: 101e6 }));

    expect(await screen.findByText(/over 100 MB/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('disables Edit and Share with the reason while offline', async () => {
    const { device } = await renderDetail(
      createFile({ name: 'Brief.docx', kind: 'officeDoc', documentType: 'text' }),
    );
    await screen.findByRole('button', { name: 'Edit' });

    await act(async () => device.setConnected(false));

    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
    expect(screen.getByText('Editing and sharing need a connection.')).toBeOnTheScreen();
  });

  it('hands the file to another app', async () => {
    const { device } = await renderDetail(createFile());

    await pressButtons('Open in…');

    await waitFor(() =>
      expect(device.sharedFiles).toMatchObject([{ name: 'Notiz.txt', content: 'Erste Fassung' }]),
    );
  });

  it('scans again after a failed scan', async () => {
    await renderDetail(createFile({ scanState: 'error', currentVersionId: null }));

    await pressButtons('Scan again');

    expect(await screen.findByText('Erste Fassung')).toBeOnTheScreen();
  });

  it('hides comments, versions and the tag editor from a viewer', async () => {
    await renderDetail(createFile({ capabilities: VIEWER_CAPABILITIES }));
    await screen.findByText('Erste Fassung');

    expect(screen.queryAllByRole('tab')).toEqual([]);
    expect(screen.queryByRole('button', { name: 'Add tag' })).toBeNull();
  });
});

describe('tags', () => {
  it('saves a typed list of tags', async () => {
    const { node } = await renderDetail(createFile({ tags: ['mathe'] }));
    await pressButtons('Add tag');

    await fillField('New tag', 'algebra, #8b');
    await pressButtons('Add tag');

    await waitFor(() => expect(node.tags).toEqual(['mathe', 'algebra', '8b']));
  });

  it('removes a tag', async () => {
    const { node } = await renderDetail(createFile({ tags: ['mathe', 'alt'] }));

    await pressButtons('Add tag', 'Remove alt');

    await waitFor(() => expect(node.tags).toEqual(['mathe']));
  });

  it('keeps the typed tag when saving fails', async () => {
    const { api } = await renderDetail(createFile());
    api.failNext('patch', '/nodes/{id}', new FakeApiError(403, 'permission_denied'));
    await pressButtons('Add tag');

    await fillField('New tag', 'algebra');
    await pressButtons('Add tag');

    expect(await screen.findByText('You do not have permission to do this.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('algebra')).toBeOnTheScreen();
  });
});

describe('versions', () => {
  function createReplacedFile() {
    const { api, node } = createFile();
    api.versions.addVersion(node, new TextEncoder().encode('Zweite Fassung'));
    return { api, node };
  }

  it('restores an earlier version as the newest one', async () => {
    await renderDetail(createReplacedFile(), 'versions');

    await pressButtons('Restore version 1', 'Restore');

    expect(await screen.findByRole('button', { name: /^Version 3,/ })).toHaveTextContent(
      /from version 1Current/,
    );
  });

  it('adds a picked file of another name as a version', async () => {
    const { device, node } = await renderDetail(createFile(), 'versions');
    device.pickFiles({ name: 'Notiz final.TXT' });

    await pressButtons('Upload new version');

    expect(await screen.findByRole('button', { name: /^Version 2,/ })).toBeOnTheScreen();
    expect(node.name).toBe('Notiz.txt');
  });

  it('refuses a file of another type as a version', async () => {
    const { device } = await renderDetail(createFile(), 'versions');
    device.pickFiles({ name: 'Foto.jpg' });

    await pressButtons('Upload new version');

    expect(await screen.findByText(/not the same type of file/)).toBeOnTheScreen();
  });

  it('opens an earlier version in another app', async () => {
    const { device } = await renderDetail(createReplacedFile(), 'versions');

    await pressButtons(/^Version 1,/);

    await waitFor(() => expect(device.sharedFiles).toMatchObject([{ content: 'Erste Fassung' }]));
  });
});

describe('comments', () => {
  function createCommentedFile(role) {
    const { api, node } = createFile();
    api.comments.addComment(node.id, api.users[role], 'Wann fährt der Bus?');
    return { api, node };
  }

  it('adds a comment and clears the field', async () => {
    await renderDetail(createFile(), 'comments');

    await fillField('Comment', 'Sehr gut!');
    await pressButtons('Send');

    expect(await screen.findByText('Sehr gut!')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  });

  it('keeps the text when sending fails', async () => {
    const { api } = await renderDetail(createFile(), 'comments');
    api.failNext('post', '/nodes/{id}/comments', new FakeApiError(403, 'permission_denied'));

    await fillField('Comment', 'Sehr gut!');
    await pressButtons('Send');

    expect(await screen.findByText('You do not have permission to do this.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Sehr gut!')).toBeOnTheScreen();
  });

  it('keeps a draft while another tab is open', async () => {
    await renderDetail(createFile(), 'comments');
    await fillField('Comment', 'Halb fertig');

    await pressControl('Overview', 'tab');
    await pressControl('Comments', 'tab');

    expect(await screen.findByDisplayValue('Halb fertig')).toBeOnTheScreen();
  });

  it('names the length limit', async () => {
    await renderDetail(createFile(), 'comments');

    await fillField('Comment', 'a'.repeat(5001));

    expect(screen.getByText('A comment can have up to 5,000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('marks an own comment as edited after a change', async () => {
    await renderDetail(createCommentedFile('teacher'), 'comments');
    await pressButtons('Actions for the comment by Lena Kaya', 'Edit');

    await fillField('Comment', 'Um 8 Uhr?');
    await pressButtons('Save');

    expect(await screen.findByText('Um 8 Uhr?')).toBeOnTheScreen();
    expect(screen.getByText(/· edited/)).toBeOnTheScreen();
  });

  it("lets the owner delete, but not edit, someone else's comment", async () => {
    await renderDetail(createCommentedFile('student'), 'comments');

    await pressButtons('Actions for the comment by Emma Schneider');
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
    await pressButtons('Delete', 'Delete');

    await waitFor(() => expect(screen.queryByText('Wann fährt der Bus?')).toBeNull());
  });
});
