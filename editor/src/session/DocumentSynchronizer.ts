import type { EditedText } from '@app/features/editor/domain/bridgeMessages';
import { fromBase64, toBase64 } from 'lib0/buffer';
import { encodeStateVector, type Doc } from 'yjs';

import { EditedTexts } from './EditedTexts';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  SERVER_ORIGIN,
  type DocumentStatus,
  type EditorSocket,
} from './protocol';
import { SequenceTracker } from './SequenceTracker';
import type { SessionStore } from './sessionStore';
import { UpdateSender } from './UpdateSender';

/** A status can overtake the broadcasts that it counts. They get this long to arrive. */
export const BROADCAST_GRACE_PERIOD_MS = 300;

interface DocumentSynchronizerOptions {
  document: Doc;
  socket: EditorSocket;
  store: SessionStore;
  /** Receives the unacknowledged edits as base64, or null, and the texts that they type into. */
  persistUnsentUpdate: (update: string | null, texts: EditedText[]) => void;
}

/** Keeps a Yjs document equal to the server's, across lost broadcasts and lost connections. */
export class DocumentSynchronizer {
  private readonly tracker = new SequenceTracker();
  private readonly sender = new UpdateSender({
    transmitUpdate: (update, baseSequence) => this.transmitUpdate(update, baseSequence),
    onUnsentChange: (update) => {
      const texts = update ? this.editedTexts.listUnconfirmedTexts() : [];
      this.options.persistUnsentUpdate(update && toBase64(update), texts);
      this.options.store.setState({ hasUnsentEdits: update !== null });
    },
  });

  private readonly editedTexts: EditedTexts;

  constructor(private readonly options: DocumentSynchronizerOptions) {
    this.editedTexts = new EditedTexts(options.document);
  }

  /** `loadedSequence` is the newest update that the document already contains. */
  start(loadedSequence: number): void {
    const { document, socket } = this.options;
    this.tracker.addSequencesUpTo(loadedSequence);
    document.on('update', this.handleDocumentUpdate);
    socket.on('status', (status) => this.handleStatus(status));
    socket.on('update', ({ sequence, update }) => {
      this.offerDiscardedTexts(this.editedTexts.applyBroadcast(fromBase64(update)));
      this.tracker.addSequence(sequence);
    });
  }

  private readonly handleDocumentUpdate = (update: Uint8Array, origin: unknown): void => {
    if (origin === SERVER_ORIGIN) return;
    if (this.sender.enqueueUpdate(update, this.tracker.getContiguousSequence())) return;
    // Later edits would depend on the refused one, so the document has to be reloaded.
    this.options.document.off('update', this.handleDocumentUpdate);
    this.options.store.setState({ failure: 'update_too_large' });
  };

  private handleStatus({ access, sequence, hasExportFailed }: DocumentStatus): void {
    this.options.store.setState({ access, hasExportFailed, isReconnecting: false });
    void this.sender.flushQueue();
    setTimeout(() => {
      if (!this.tracker.hasSequencesUpTo(sequence)) void this.fetchMissingUpdates();
      else if (!this.options.store.getState().hasUnsentEdits) this.editedTexts.confirmEdits();
    }, BROADCAST_GRACE_PERIOD_MS);
  }

  private offerDiscardedTexts(texts: string[]): void {
    if (texts.length === 0) return;
    this.options.store.setState(({ discardedTexts }) => ({
      discardedTexts: [...discardedTexts, ...texts],
    }));
  }

  // A request that fails is repeated at the next status, which arrives every few seconds.

  private async transmitUpdate(update: Uint8Array, baseSequence: number): Promise<boolean> {
    const { socket } = this.options;
    if (!socket.connected) return false;
    const response = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck('update', toBase64(update), baseSequence)
      .catch(() => null);
    if (!response || 'error' in response) return false;
    this.tracker.addSequence(response.sequence);
    this.offerDiscardedTexts(response.discardedTexts ?? []);
    return true;
  }

  private async fetchMissingUpdates(): Promise<void> {
    const { document, socket } = this.options;
    const response = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck('sync', encodeStateVector(document))
      .catch(() => null);
    if (!response || 'error' in response) return;
    this.offerDiscardedTexts(this.editedTexts.applyMissedUpdates(new Uint8Array(response.update)));
    this.tracker.addSequencesUpTo(response.sequence);
  }
}
