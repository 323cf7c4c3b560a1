import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/infrastructure/api/ApiError';
import { BackgroundTask } from '@/infrastructure/api/BackgroundTask';
import { unwrapResponse } from '@/infrastructure/api/client';
import { type Session, UNSENT_EDITS_KEY_PREFIX } from '@/infrastructure/api/session';

import type { EditedText } from '../domain/bridgeMessages';
import { LargeRecordStorage } from './LargeRecordStorage';

const DISCARDED_TEXTS_KEY_PREFIX = 'discardedTexts/';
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
  /** The paragraphs that `update` types into. Their content never leaves the device. */
  texts?: EditedText[];
}

/** What one editor typed into paragraphs that another removed without having received it. */
interface DiscardedText {
  fileName: string;
  text: string;
}

type EditsByPageId = ReadonlyMap<string, UnsentEdit>;
type QueueSession = Pick<Session, 'connection' | 'unsentStorage' | 'signal'>;

/** Keeps a copy of each editor page's unsent edits, and sends it once that page is gone. */
export class UnsentEditQueue {
  /** The edits of closed pages, by page id. */
  readonly queuedEdits = createStore<EditsByPageId>(() => new Map());
  /** The queued edits that wait for the user to retry or discard them. */
  readonly refusedEdits = createStore<EditsByPageId>(() => new Map());
  /** These wait for the user to copy or discard them. */
  readonly discardedTexts = createStore<ReadonlyMap<string, DiscardedText>>(() => new Map());
  private readonly editStorage: LargeRecordStorage<UnsentEdit>;
  private readonly discardedTextStorage: LargeRecordStorage<DiscardedText>;
  private readonly openPageEdits = new Map<string, UnsentEdit>();
  private readonly task: BackgroundTask;

  private constructor(private readonly session: QueueSession) {
    this.editStorage = new LargeRecordStorage(session.unsentStorage, UNSENT_EDITS_KEY_PREFIX);
    this.discardedTextStorage = new LargeRecordStorage(
      session.unsentStorage,
      DISCARDED_TEXTS_KEY_PREFIX,
    );
    this.task = new BackgroundTask(() => this.sendEdits(), session.signal);
  }

  static async load(session: QueueSession): Promise<UnsentEditQueue> {
    const queue = new UnsentEditQueue(session);
    const [edits, discardedTexts] = await Promise.all([
      queue.editStorage.loadRecords(),
      queue.discardedTextStorage.loadRecords(),
    ]);
    queue.queuedEdits.setState(edits, true);
    queue.discardedTexts.setState(discardedTexts, true);
    if (edits.size > 0) queue.task.requestRun();
    return queue;
  }

  async storeEdit(pageId: string, edit: UnsentEdit): Promise<void> {
    this.openPageEdits.set(pageId, edit);
    await this.editStorage.setRecord(pageId, edit);
  }

  async removeEdit(pageId: string): Promise<void> {
    this.openPageEdits.delete(pageId);
    deleteEntry(this.queuedEdits, pageId);
    deleteEntry(this.refusedEdits, pageId);
    await this.editStorage.setRecord(pageId, undefined);
  }

  /** Undefined removes the text. */
  async setDiscardedText(id: string, discardedText: DiscardedText | undefined): Promise<void> {
    if (discardedText) setEntry(this.discardedTexts, id, discardedText);
    else deleteEntry(this.discardedTexts, id);
    await this.discardedTextStorage.setRecord(id, discardedText);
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
        const text = await this.deliverEdit(edit);
        if (text)
          await this.setDiscardedText(`${pageId}/delivery`, { fileName: edit.fileName, text });
        await this.removeEdit(pageId);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        setEntry(this.refusedEdits, pageId, edit);
      }
    }
  }

  /** Resolves to the content of the paragraphs that lost the user's or a co-editor's typing. */
  private async deliverEdit({
    nodeId,
    generationId,
    update,
    texts = [],
  }: UnsentEdit): Promise<string> {
    const { deletedTextIds, discardedTexts } = await unwrapResponse(
      this.session.connection.client.POST('/nodes/{id}/document-updates', {
        params: { path: { id: nodeId } },
        body: { generationId, update, textIds: texts.map(({ id }) => id) },
      }),
    );
    const deletedKeys = new Set(deletedTextIds.map(formatItemId));
    const deletedTexts = texts.filter(({ id }) => deletedKeys.has(formatItemId(id)));
    return [...deletedTexts.map(({ content }) => content), ...discardedTexts].join('\n');
  }
}

function formatItemId({ client, clock }: EditedText['id']): string {
  return `${client}:${clock}`;
}

function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 400 && error.status < 500 && !RETRYABLE_CODES.includes(error.code);
}

function setEntry<Value>(
  store: StoreApi<ReadonlyMap<string, Value>>,
  key: string,
  value: Value,
): void {
  store.setState((entries) => new Map(entries).set(key, value), true);
}

function deleteEntry<Value>(store: StoreApi<ReadonlyMap<string, Value>>, key: string): void {
  const entries = new Map(store.getState());
  if (entries.delete(key)) store.setState(entries, true);
}
