import { EventEmitter } from 'node:events';

import { fromBase64, toBase64 } from 'lib0/buffer';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { applyUpdate, Doc, encodeStateAsUpdate, XmlText } from 'yjs';

import { BROADCAST_GRACE_PERIOD_MS, DocumentSynchronizer } from './DocumentSynchronizer';
import { MAX_UPDATE_BYTES, type EditorSocket } from './protocol';
import { createSessionStore } from './sessionStore';

class FakeSocket extends EventEmitter {
  readonly serverDocument = new Doc();
  connected = true;
  losesAcknowledgements = false;
  refusesUpdates = false;
  sequence = 0;
  discardedTexts?: string[];
  receivedBaseSequence?: number;

  timeout() {
    return this;
  }

  async emitWithAck(event: string, payload: string | Uint8Array, baseSequence?: number) {
    if (event === 'sync') {
      const update = encodeStateAsUpdate(this.serverDocument, payload as Uint8Array);
      return { sequence: this.sequence, update };
    }
    if (this.refusesUpdates) return { error: 'permission_denied' };
    applyUpdate(this.serverDocument, fromBase64(payload as string));
    this.sequence += 1;
    this.receivedBaseSequence = baseSequence;
    if (this.losesAcknowledgements) throw new Error('socket has been disconnected');
    return { sequence: this.sequence, discardedTexts: this.discardedTexts };
  }

  broadcastChange(changeDocument: (document: Doc) => void) {
    this.serverDocument.once('update', (update) =>
      this.emit('update', { sequence: ++this.sequence, update: toBase64(update) }),
    );
    changeDocument(this.serverDocument);
  }

  async sendStatus() {
    this.emit('status', { access: 'edit', sequence: this.sequence, hasExportFailed: false });
    await vi.advanceTimersByTimeAsync(BROADCAST_GRACE_PERIOD_MS);
  }
}

function startSynchronizer(socketState: Partial<FakeSocket> = {}) {
  const document = new Doc();
  const socket = Object.assign(new FakeSocket(), socketState);
  const store = createSessionStore('edit');
  const persistUnsentUpdate = vi.fn();
  new DocumentSynchronizer({
    document,
    socket: socket as unknown as EditorSocket,
    store,
    persistUnsentUpdate,
  }).start(0);

  async function typeText(...words: string[]) {
    for (const word of words) document.getText().insert(document.getText().length, word);
    await vi.advanceTimersByTimeAsync(0);
  }
  return { document, socket, store, persistUnsentUpdate, typeText };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('sends edits that were made while another was in flight', async () => {
  const { socket, typeText } = startSynchronizer();

  await typeText('Hund', ' und', ' Katze');

  expect(socket.serverDocument.getText().toString()).toBe('Hund und Katze');
});

it('sends offline edits after the reconnect', async () => {
  const { socket, typeText } = startSynchronizer({ connected: false });
  await typeText('Hund');

  socket.connected = true;
  await socket.sendStatus();

  expect(socket.serverDocument.getText().toString()).toBe('Hund');
});

it.each([{ losesAcknowledgements: true }, { refusesUpdates: true }])(
  'keeps an edit unsent with %o',
  async (socketState) => {
    const { store, typeText } = startSynchronizer(socketState);

    await typeText('Hund');

    expect(store.getState().hasUnsentEdits).toBe(true);
  },
);

it('gives the app all unsent edits as one update', async () => {
  const { persistUnsentUpdate, typeText } = startSynchronizer({ connected: false });
  await typeText('Hund', ' und', ' Katze');

  const recoveredDocument = new Doc();
  applyUpdate(recoveredDocument, fromBase64(persistUnsentUpdate.mock.lastCall?.[0]));

  expect(recoveredDocument.getText().toString()).toBe('Hund und Katze');
});

it("clears the app's copy after the acknowledgement", async () => {
  const { persistUnsentUpdate, typeText } = startSynchronizer();

  await typeText('Hund');

  expect(persistUnsentUpdate).toHaveBeenLastCalledWith(null, []);
});

it('catches up after a lost broadcast', async () => {
  const { document, socket } = startSynchronizer({ sequence: 1 });
  socket.serverDocument.getText().insert(0, 'Katze');

  await socket.sendStatus();

  expect(document.getText().toString()).toBe('Katze');
});

it.each([
  { connected: false, expectedTexts: ['Hund'] },
  { connected: true, expectedTexts: [] },
])(
  'offers $expectedTexts when a text typed with connected=$connected is deleted',
  async ({ connected, expectedTexts }) => {
    const { document, socket, store } = startSynchronizer();
    const text = document.getMap('paragraphs').set('first', new XmlText());
    await socket.sendStatus();
    socket.connected = connected;
    text.insert(0, 'Hund');
    await socket.sendStatus();

    socket.serverDocument.getMap('paragraphs').delete('first');
    socket.sequence += 1;
    socket.connected = true;
    await socket.sendStatus();

    expect(store.getState().discardedTexts).toEqual(expectedTexts);
  },
);

async function startWithParagraph(content: string) {
  const synchronizer = startSynchronizer();
  const text = synchronizer.document.getMap('paragraphs').set('first', new XmlText(content));
  await synchronizer.socket.sendStatus();
  const receiveDeletion = () =>
    synchronizer.socket.broadcastChange((document) =>
      document.getMap('paragraphs').delete('first'),
    );
  return { ...synchronizer, text, receiveDeletion };
}

it('offers a paragraph that was deleted without its newest character', async () => {
  const { socket, store, text, receiveDeletion } = await startWithParagraph('Hun');
  socket.refusesUpdates = true;
  text.insert(3, 'd');

  receiveDeletion();

  expect(store.getState().discardedTexts).toEqual(['Hund']);
});

it('does not offer a paragraph whose deleter had received all of it', async () => {
  const { store, text, receiveDeletion } = await startWithParagraph('Hun');
  text.insert(3, 'dt');
  text.delete(4, 1);
  await vi.advanceTimersByTimeAsync(0);

  receiveDeletion();

  expect(store.getState().discardedTexts).toEqual([]);
});

it('sends queued edits with the sequence at which the oldest was made', async () => {
  const { socket, typeText } = startSynchronizer({ connected: false });
  for (const word of ['Hund', 'Katze']) {
    socket.broadcastChange((document) => document.getText().insert(0, 'Maus'));
    await typeText(word);
  }

  socket.connected = true;
  await socket.sendStatus();

  expect(socket.receivedBaseSequence).toBe(1);
});

it('offers the texts that the server reports as discarded by an own edit', async () => {
  const { store, typeText } = startSynchronizer({ discardedTexts: ['Katze'] });

  await typeText('Hund');

  expect(store.getState().discardedTexts).toEqual(['Katze']);
});

it('gives the app the paragraphs that the unsent edits type into', async () => {
  const { document, socket, persistUnsentUpdate } = await startWithParagraph('Hund');
  socket.connected = false;

  const text = document.getMap('paragraphs').set('second', new XmlText('Katze'));

  expect(persistUnsentUpdate.mock.lastCall?.[1]).toEqual([
    { id: text._item?.id, content: 'Katze' },
  ]);
});

it('refuses an edit above the size limit', async () => {
  const { store, typeText } = startSynchronizer();

  await typeText('x'.repeat(MAX_UPDATE_BYTES));

  expect(store.getState().failure).toBe('update_too_large');
});
