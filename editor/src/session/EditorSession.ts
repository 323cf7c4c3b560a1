import type { InsertedImage } from '@app/features/editor/domain/bridgeMessages';
import { Awareness } from 'y-protocols/awareness';
import { Doc } from 'yjs';

import { sendToApp, subscribeToApp } from './bridge';
import { createEditorSocket } from './connection';
import { DocumentSynchronizer } from './DocumentSynchronizer';
import { loadDocument } from './loadDocument';
import { synchronizePresence } from './presence';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  type EditorMode,
  type EditorSocket,
  type PageConfig,
} from './protocol';
import { createSessionStore, waitForAcknowledgement, type SessionStore } from './sessionStore';

export type { InsertedImage };

const SAVE_ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

/** One open document: its content, its co-editors, and the services of the server and the app. */
export class EditorSession {
  readonly document = new Doc();
  readonly awareness = new Awareness(this.document);
  readonly mode: EditorMode;
  readonly store: SessionStore;
  private socket: EditorSocket | null = null;

  constructor(readonly config: PageConfig) {
    this.mode = config.mode;
    this.store = createSessionStore(config.access);
  }

  async open(schemaVersion: number): Promise<void> {
    const { document, store } = this;
    const { generationId, stateUrl, token } = this.config;
    const result = await loadDocument(document, stateUrl);
    if ('failure' in result) {
      store.setState(result);
      return;
    }
    if (token) {
      const socket = createEditorSocket({ token, schemaVersion }, store);
      new DocumentSynchronizer({
        document,
        socket,
        store,
        persistUnsentUpdate: (update) => sendToApp({ type: 'unsentUpdate', generationId, update }),
      }).start(result.sequence);
      synchronizePresence(socket, this.awareness);
      this.socket = socket.connect();
    }
    store.setState({ isLoaded: true });
  }

  /** Resolves to true once a version holds all edits. */
  async saveVersion(): Promise<boolean> {
    const isSent = await waitForAcknowledgement(this.store, SAVE_ACKNOWLEDGEMENT_TIMEOUT_MS);
    if (!isSent || !this.socket?.connected) return false;
    const response = await this.socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck('save')
      .catch(() => null);
    return response !== null && 'isSaved' in response && response.isSaved;
  }

  readonly getResourceUrl = (resourceId: string): string =>
    this.config.resourceUrlTemplate.replace('RESOURCE_ID', encodeURIComponent(resourceId));

  /** Opens the app's file picker. Null means cancelled or refused; the app shows the reason. */
  readonly pickImage = (): Promise<InsertedImage | null> =>
    new Promise((resolve) => {
      const unsubscribe = subscribeToApp((message) => {
        if (message.type !== 'imagePicked') return;
        unsubscribe();
        resolve(message.image);
      });
      sendToApp({ type: 'pickImage', generationId: this.config.generationId });
    });

  /** Opens an http, https or mailto address outside the editor, and ignores any other. */
  readonly openLink = (url: string): void => {
    if (!/^(https?|mailto):/i.test(url)) return;
    if (window.ReactNativeWebView) sendToApp({ type: 'openLink', url });
    else window.open(url, '_blank', 'noopener,noreferrer');
  };

  /** Asks the app for landscape without a status bar, and to keep the screen on. */
  readonly setPresenting = (isPresenting: boolean): void =>
    sendToApp({ type: 'presenting', isPresenting });
}
