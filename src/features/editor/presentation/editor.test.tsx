import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import { FakeApiError } from '../../../../dev/fakeApi/FakeServer';
import { advanceTime, renderScreen, restartApp } from '../../../../dev/testing/renderApp';
import { pressControl } from '../../../../dev/testing/userActions';
import type { PageMessage } from '../domain/bridgeMessages';
import { EditorScreen } from './screens/EditorScreen';

const UNSENT_UPDATE = { generationId: 'generation-1', update: 'AAA=' };

async function sendFromPage(message: PageMessage) {
  const webView = screen.getByLabelText('Editor', { includeHiddenElements: true });
  await act(async () => webView.props.onMessage(JSON.stringify(message)));
}

/** Dispatches the action of Android's Back and of the swipe on iOS, then waits `pauseMs`. */
async function navigateBack(pauseMs = 0) {
  const { navigation } = screen.UNSAFE_getByType(EditorScreen).props;
  act(() => navigation.dispatch(CommonActions.goBack()));
  await advanceTime(pauseMs);
}

async function openEditor() {
  const api = createFakeApi();
  const node = api.addNode({ name: 'Brief.docx', kind: 'officeDoc', documentType: 'text' });
  const app = await renderScreen('Editor', { nodeId: node.id }, { api });
  await screen.findByLabelText('Editor');
  await sendFromPage({ type: 'ready' });
  return app;
}

async function openEditorWithUnsentUpdate() {
  const app = await openEditor();
  await sendFromPage({ type: 'unsentUpdate', ...UNSENT_UPDATE });
  return app;
}

async function closeWithRefusedUpdate() {
  const app = await openEditorWithUnsentUpdate();
  const refusal = new FakeApiError(403, 'permission_denied');
  app.api.failNext('post', '/nodes/{id}/document-updates', refusal);
  await sendFromPage({ type: 'close' });
  await advanceTime(1000);
  await userEvent.press(screen.getByRole('button', { name: 'Show' }));
  return app;
}

describe('editor screen', () => {
  it('loads the page with the session token', async () => {
    await openEditor();

    expect(screen.getByLabelText('Editor').props.source.headers.Authorization).toMatch(/^Bearer ./);
  });

  it("restricts the WebView to the editor's origin", async () => {
    const { device } = await openEditor();

    expect(screen.getByLabelText('Editor').props.allowedOrigin).toBe(device.services.apiUrl);
  });

  it('closes when the page asks for it', async () => {
    await openEditor();

    await sendFromPage({ type: 'close' });

    expect(screen.queryByLabelText('Editor')).toBeNull();
  });

  it('offers a retry when the page fails to load', async () => {
    await openEditor();

    fireEvent(screen.getByLabelText('Editor'), 'loadError');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('loads a new page when the system ends the WebView process', async () => {
    await openEditor();
    const firstUrl = screen.getByLabelText('Editor').props.source.uri;

    fireEvent(screen.getByLabelText('Editor'), 'processTerminated');

    expect((await screen.findByLabelText('Editor')).props.source.uri).not.toBe(firstUrl);
  });

  it('opens the comments over the editor', async () => {
    await openEditor();

    await sendFromPage({ type: 'openComments' });

    expect(await screen.findByRole('heading', { name: 'Comments' })).toBeOnTheScreen();
  });

  it('opens only web and mail links', async () => {
    const { device } = await openEditor();

    await sendFromPage({ type: 'openLink', url: 'tel:110' });
    await sendFromPage({ type: 'openLink', url: 'https://schule.example' });

    expect(device.openedUrls).toEqual(['https://schule.example']);
  });

  it('turns to landscape while presenting', async () => {
    const { device } = await openEditor();

    await sendFromPage({ type: 'presenting', isPresenting: true });

    expect(device.orientation).toBe('landscape');
  });
});

describe('Back', () => {
  it('closes an unresponsive page at the second press and sends its edits', async () => {
    const { api } = await openEditorWithUnsentUpdate();
    await navigateBack(1000);

    await navigateBack(1000);

    expect(screen.queryByLabelText('Editor')).toBeNull();
    expect(api.editor.receivedUpdates).toEqual([UNSENT_UPDATE]);
  });

  it('leaves closing to a page that acknowledged the previous press', async () => {
    await openEditor();
    await navigateBack(1000);
    await sendFromPage({ type: 'backReceived' });

    await navigateBack();

    expect(screen.getByLabelText('Editor')).toBeOnTheScreen();
  });

  it('does not close a busy page at a double press', async () => {
    await openEditor();
    await navigateBack(200);

    await navigateBack();

    expect(screen.getByLabelText('Editor')).toBeOnTheScreen();
  });

  it('closes a page that asked for it below the comments once those are closed', async () => {
    await openEditor();
    await sendFromPage({ type: 'openComments' });
    await sendFromPage({ type: 'close' });

    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Files' })).toBeOnTheScreen();
  });
});

describe('inserted images', () => {
  it('gives the page the uploaded image', async () => {
    const { device } = await openEditor();
    device.pickFiles({ name: 'Foto.jpg' });

    await sendFromPage({ type: 'pickImage', generationId: 'generation-1' });

    expect(JSON.parse(device.webViewMessages[0]).image).toHaveProperty('resourceId');
  });

  it('says why an image was refused', async () => {
    const { api, device } = await openEditor();
    api.failNext('post', '/nodes/{id}/document-images', new FakeApiError(422, 'image_blocked'));
    device.pickFiles({ name: 'Foto.jpg' });

    await sendFromPage({ type: 'pickImage', generationId: 'generation-1' });

    expect(await screen.findByText('The virus scan blocked this image.')).toBeOnTheScreen();
  });
});

describe('unsent edits', () => {
  it('sends them after the WebView process ends', async () => {
    const { api } = await openEditorWithUnsentUpdate();

    fireEvent(screen.getByLabelText('Editor'), 'processTerminated');
    await advanceTime(1000);

    expect(api.editor.receivedUpdates).toEqual([UNSENT_UPDATE]);
  });

  it('sends them after the app restarts', async () => {
    const app = await openEditorWithUnsentUpdate();

    await restartApp(app);
    await advanceTime(1000);

    expect(app.api.editor.receivedUpdates).toEqual([UNSENT_UPDATE]);
  });

  it('sends a large edit after the app restarts', async () => {
    const app = await openEditor();
    const largeUpdate = { ...UNSENT_UPDATE, update: 'A'.repeat(4_000_000) };
    await sendFromPage({ type: 'unsentUpdate', ...largeUpdate });

    await restartApp(app);
    await advanceTime(1000);

    expect(app.api.editor.receivedUpdates.map(({ update }) => update.length)).toEqual([4_000_000]);
  });

  it('sends them on reconnect after the editor was closed offline', async () => {
    const { api, device } = await openEditorWithUnsentUpdate();
    act(() => device.setConnected(false));
    await sendFromPage({ type: 'close' });
    await advanceTime(1000);

    act(() => device.setConnected(true));
    await advanceTime(1000);

    expect(api.editor.receivedUpdates).toEqual([UNSENT_UPDATE]);
  });

  it('says that they are waiting while offline', async () => {
    const { device } = await openEditorWithUnsentUpdate();
    act(() => device.setConnected(false));

    await sendFromPage({ type: 'close' });

    expect(await screen.findByText(/“Brief.docx” will be sent once/)).toBeOnTheScreen();
  });

  it('does not send edits that the server has acknowledged', async () => {
    const app = await openEditorWithUnsentUpdate();
    await sendFromPage({ type: 'unsentUpdate', ...UNSENT_UPDATE, update: null });

    await restartApp(app);
    await advanceTime(1000);

    expect(app.api.editor.receivedUpdates).toEqual([]);
  });

  it('reports edits that the server refuses as too large', async () => {
    const { api } = await openEditorWithUnsentUpdate();
    const refusal = new FakeApiError(413, 'payload_too_large');
    api.failNext('post', '/nodes/{id}/document-updates', refusal);

    await sendFromPage({ type: 'close' });

    expect(await screen.findByText('Changes to “Brief.docx” not saved')).toBeOnTheScreen();
  });

  it('keeps refused edits for a retry', async () => {
    const { api } = await closeWithRefusedUpdate();

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime(1000);

    expect(api.editor.receivedUpdates).toEqual([UNSENT_UPDATE]);
  });

  it('removes refused edits when the user discards them', async () => {
    await closeWithRefusedUpdate();

    await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

    expect(screen.queryByText('Changes to “Brief.docx” not saved')).toBeNull();
  });
});

describe('discarded text', () => {
  const BANNER_TEXT = 'Some text in “Brief.docx” needs a new place';

  it('offers the edited paragraphs that the server reports as deleted', async () => {
    const { api, device } = await openEditor();
    const texts = ['Hund', 'Katze'].map((content, clock) => ({
      id: { client: 7, clock },
      content,
    }));
    await sendFromPage({ type: 'unsentUpdate', ...UNSENT_UPDATE, texts });
    api.editor.deletedTextIds.push(texts[1].id);
    await sendFromPage({ type: 'close' });
    await advanceTime(1000);

    await pressControl('Show');
    await pressControl('Copy text');

    expect(device.clipboardText).toBe('Katze');
  });

  it("offers a co-editor's text that the delivered edits discard", async () => {
    const { api } = await openEditor();
    api.editor.discardedTexts.push('Katze');
    await sendFromPage({ type: 'unsentUpdate', ...UNSENT_UPDATE });

    await sendFromPage({ type: 'close' });
    await advanceTime(1000);

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('offers what the page still held when the app ended', async () => {
    const app = await openEditor();
    await sendFromPage({ type: 'discardedText', text: 'Hund' });

    await restartApp(app);

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('does not offer what was copied in the page', async () => {
    await openEditor();
    await sendFromPage({ type: 'discardedText', text: 'Hund' });
    await sendFromPage({ type: 'discardedText', text: '' });

    await sendFromPage({ type: 'close' });

    await screen.findByRole('heading', { name: 'Files' });
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});
