import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@/infrastructure/api/ApiError';
import { BackgroundTask } from '@/infrastructure/api/BackgroundTask';
import { type Session, UNSENT_EDITS_KEY_PREFIX } from '@/infrastructure/api/session';

/** Android cannot read back an AsyncStorage row of over 2 MB. Larger edits stay in memory. */
const MAX_STORED_UPDATE_LENGTH = 1_800_000;
const REFUSAL_CODES = ['not_found', 'permission_denied', 'validation_failed'];

/** The edits of one editor page that the server has not acknowledged. */
export interface UnsentEdit {
  formatVersion: 1;
  nodeId: string;
  fileName: string;
  generationId: string;
  /** One Yjs update in base64. */
  update: string;
}

type QueueSession = Pick<Session, 'connection' | 'unsentStorage' | 'signal'>;

/** Keeps a copy of each editor page's unsent edits, and sends it once that page is gone. */
export class UnsentEditQueue {
  /** By page id. A refused edit is kept until the user retries or discards it. */
  readonly refusedEdits = createStore<ReadonlyMap<string, UnsentEdit>>(() => new Map());
  private readonly edits = new Map<string, UnsentEdit>();
  private readonly openPageIds = new Set<string>();
  private readonly task: BackgroundTask;

  private constructor(private readonly session: QueueSession) {
    this.task = new BackgroundTask(() => this.sendEdits(), session.signal);
  }

  static async load(session: QueueSession): Promise<UnsentEditQueue> {
    const queue = new UnsentEditQueue(session);
    for (const [key, text] of await session.unsentStorage.listEntries(UNSENT_EDITS_KEY_PREFIX)) {
      queue.edits.set(key.slice(UNSENT_EDITS_KEY_PREFIX.length), JSON.parse(text) as UnsentEdit);
      queue.task.requestRun();
    }
    return queue;
  }

  async storeEdit(pageId: string, edit: UnsentEdit): Promise<void> {
    this.openPageIds.add(pageId);
    this.edits.set(pageId, edit);
    if (edit.update.length > MAX_STORED_UPDATE_LENGTH) return;
    const key = UNSENT_EDITS_KEY_PREFIX + pageId;
    await this.session.unsentStorage.setItem(key, JSON.stringify(edit));
  }

  async removeEdit(pageId: string): Promise<void> {
    this.edits.delete(pageId);
    this.clearRefusal(pageId);
    await this.session.unsentStorage.removeItem(UNSENT_EDITS_KEY_PREFIX + pageId);
  }

  /** Call it when the page has closed or crashed, and to retry after a refusal. */
  requestSending(pageId: string): void {
    this.openPageIds.delete(pageId);
    this.clearRefusal(pageId);
    if (this.edits.has(pageId)) this.task.requestRun();
  }

  private async sendEdits(): Promise<void> {
    for (const [pageId, edit] of this.edits) {
      if (this.openPageIds.has(pageId) || this.refusedEdits.getState().has(pageId)) continue;
      try {
        await this.session.connection.client.POST('/nodes/{id}/document-updates', {
          params: { path: { id: edit.nodeId } },
          body: { generationId: edit.generationId, update: edit.update },
        });
        await this.removeEdit(pageId);
      } catch (error) {
        if (!hasErrorCode(error, ...REFUSAL_CODES)) throw error;
        this.refusedEdits.setState((edits) => new Map(edits).set(pageId, edit), true);
      }
    }
  }

  private clearRefusal(pageId: string): void {
    const edits = new Map(this.refusedEdits.getState());
    if (edits.delete(pageId)) this.refusedEdits.setState(edits, true);
  }
}
