import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/infrastructure/api/ApiError';
import { BackgroundTask } from '@/infrastructure/api/BackgroundTask';
import { type Session, UNSENT_EDITS_KEY_PREFIX } from '@/infrastructure/api/session';

/** Android cannot read back an AsyncStorage row of over 2 MB. Larger edits stay in memory. */
const MAX_STORED_UPDATE_LENGTH = 1_800_000;
/** These client errors say nothing about the edit, which is sent again later. */
const RETRYABLE_CODES = ['unauthenticated', 'account_disabled', 'rate_limited'];

/** The edits of one editor page that the server has not acknowledged. */
export interface UnsentEdit {
  formatVersion: 1;
  nodeId: string;
  fileName: string;
  generationId: string;
  /** One Yjs update in base64. */
  update: string;
}

type EditsByPageId = ReadonlyMap<string, UnsentEdit>;
type QueueSession = Pick<Session, 'connection' | 'unsentStorage' | 'signal'>;

/** Keeps a copy of each editor page's unsent edits, and sends it once that page is gone. */
export class UnsentEditQueue {
  /** The edits of closed pages, by page id. */
  readonly queuedEdits = createStore<EditsByPageId>(() => new Map());
  /** The queued edits that wait for the user to retry or discard them. */
  readonly refusedEdits = createStore<EditsByPageId>(() => new Map());
  private readonly openPageEdits = new Map<string, UnsentEdit>();
  private readonly task: BackgroundTask;

  private constructor(private readonly session: QueueSession) {
    this.task = new BackgroundTask(() => this.sendEdits(), session.signal);
  }

  static async load(session: QueueSession): Promise<UnsentEditQueue> {
    const queue = new UnsentEditQueue(session);
    for (const [key, text] of await session.unsentStorage.listEntries(UNSENT_EDITS_KEY_PREFIX)) {
      const pageId = key.slice(UNSENT_EDITS_KEY_PREFIX.length);
      setEntry(queue.queuedEdits, pageId, JSON.parse(text) as UnsentEdit);
      queue.task.requestRun();
    }
    return queue;
  }

  async storeEdit(pageId: string, edit: UnsentEdit): Promise<void> {
    this.openPageEdits.set(pageId, edit);
    if (edit.update.length > MAX_STORED_UPDATE_LENGTH) return;
    const key = UNSENT_EDITS_KEY_PREFIX + pageId;
    await this.session.unsentStorage.setItem(key, JSON.stringify(edit));
  }

  async removeEdit(pageId: string): Promise<void> {
    this.openPageEdits.delete(pageId);
    deleteEntry(this.queuedEdits, pageId);
    deleteEntry(this.refusedEdits, pageId);
    await this.session.unsentStorage.removeItem(UNSENT_EDITS_KEY_PREFIX + pageId);
  }

  /** Call it when the page has closed or crashed, and to retry after a refusal. */
  requestSending(pageId: string): void {
    const edit = this.openPageEdits.get(pageId);
    if (edit) setEntry(this.queuedEdits, pageId, edit);
    this.openPageEdits.delete(pageId);
    deleteEntry(this.refusedEdits, pageId);
    if (this.queuedEdits.getState().has(pageId)) this.task.requestRun();
  }

  private async sendEdits(): Promise<void> {
    for (const [pageId, edit] of this.queuedEdits.getState()) {
      if (this.refusedEdits.getState().has(pageId)) continue;
      try {
        await this.session.connection.client.POST('/nodes/{id}/document-updates', {
          params: { path: { id: edit.nodeId } },
          body: { generationId: edit.generationId, update: edit.update },
        });
        await this.removeEdit(pageId);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        setEntry(this.refusedEdits, pageId, edit);
      }
    }
  }
}

function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 400 && error.status < 500 && !RETRYABLE_CODES.includes(error.code);
}

function setEntry(store: StoreApi<EditsByPageId>, pageId: string, edit: UnsentEdit): void {
  store.setState((edits) => new Map(edits).set(pageId, edit), true);
}

function deleteEntry(store: StoreApi<EditsByPageId>, pageId: string): void {
  const edits = new Map(store.getState());
  if (edits.delete(pageId)) store.setState(edits, true);
}
