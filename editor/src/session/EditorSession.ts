import type { InsertedImage } from '@app/features/editor/domain/bridgeMessages';
import { Awareness } from 'y-protocols/awareness';
import { Doc } from 'yjs';

import { requestFromApp, sendToApp } from './bridge';
import { createEditorSocket } from './connection';
import { DocumentSynchronizer } from './DocumentSynchronizer';
import { loadDocument } from './loadDocument';
import { protectPendingSelection } from './pendingSelection';
import { synchronizePresence } from './presence';
import { type EditorMode, type PageConfig } from './protocol';
import { createSessionStore, waitForAcknowledgement, type SessionStore } from './sessionStore';
import { uploadImage, type ImageUploadResult } from './uploadImage';

export type { InsertedImage };

const SAVE_ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

/** One open document: its content, its co-editors, and the services of the server and the app. */
export class EditorSession {
  readonly document = new Doc();
  readonly awareness = new Awareness(this.document);
  readonly mode: EditorMode;
  readonly store: SessionStore;

  constructor(readonly config: PageConfig) {
    this.mode = config.mode;
    this.store = createSessionStore(config.access);
  }

  async open(schemaVersion: number): Promise<void> {
    const { document, store } = this;
    const { generationId, token } = this.config;
    const result = await loadDocument(document, this.buildUrl('state'));
    if ('failure' in result) {
      store.setState(result);
      return;
    }
    if (this.mode === 'live') {
      const socket = createEditorSocket({ token, schemaVersion }, store);
      new DocumentSynchronizer({
        document,
        socket,
        store,
        persistUnsentUpdate: (update, texts) =>
          sendToApp({ type: 'unsentUpdate', generationId, update, texts }),
      }).start(result.sequence);
      store.subscribe(({ discardedTexts }, previousState) => {
        if (discardedTexts === previousState.discardedTexts) return;
        sendToApp({ type: 'discardedText', text: discardedTexts.join('\n') });
      });
      synchronizePresence(socket, this.awareness);
      protectPendingSelection(socket);
      socket.connect();
    }
    store.setState({ isLoaded: true });
  }

  /** Resolves to true once a version holds all edits. */
  async saveVersion(): Promise<boolean> {
    const isSent = await waitForAcknowledgement(this.store, SAVE_ACKNOWLEDGEMENT_TIMEOUT_MS);
    if (!isSent) return false;
    const response = await fetch(this.buildUrl('save'), { method: 'POST' }).catch(() => null);
    return response?.status === 204;
  }

  readonly getResourceUrl = (resourceId: string): string =>
    this.buildUrl(`resources/${encodeURIComponent(resourceId)}`);

  /** Opens the app's file picker. Null means cancelled or refused; the app shows the reason. */
  readonly pickImage = async (): Promise<InsertedImage | null> => {
    const { generationId } = this.config;
    return (await requestFromApp({ type: 'pickImage', generationId }, 'imagePicked')).image;
  };

  readonly uploadImage = (file: File): Promise<ImageUploadResult> =>
    uploadImage(this.buildUrl('images'), file);

  readonly readClipboard = async (): Promise<string> =>
    (await requestFromApp({ type: 'readClipboard' }, 'clipboardRead')).text;

  readonly writeClipboard = (text: string): void => {
    if (this.mode === 'live') sendToApp({ type: 'writeClipboard', text });
    else void navigator.clipboard.writeText(text);
  };

  /** Opens an http, https or mailto address outside the editor, and ignores any other. */
  readonly openLink = (url: string): void => {
    if (!/^(https?|mailto):/i.test(url)) return;
    if (this.mode === 'live') sendToApp({ type: 'openLink', url });
    else window.open(url, '_blank', 'noopener,noreferrer');
  };

  /** Asks the app for landscape without a status bar, and to keep the screen on. */
  readonly setPresenting = (isPresenting: boolean): void =>
    sendToApp({ type: 'presenting', isPresenting });

  // The token is in the address because an <img> cannot send a header.
  private buildUrl(path: string): string {
    return `/editor/${path}?token=${this.config.token}`;
  }
}
