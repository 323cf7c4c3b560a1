import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { fetchAllChildren, fetchReadableNode } from '@/features/sync/data/nodeRequests';
import { BackgroundTask } from '@/infrastructure/api/BackgroundTask';
import type { Node } from '@/infrastructure/api/generated/schema';
import type { Session } from '@/infrastructure/api/session';
import type { LiveUpdates } from '@/infrastructure/live/LiveUpdates';
import { RecordStore } from '@/infrastructure/storage/RecordStore';

import {
  findOrphanIds,
  isDownloadMissing,
  listChildEntries,
  listPinnedNodes,
  type OfflineEntry,
  type OfflineTree,
} from '../domain/offlineTree';
import type { Downloads } from './Downloads';

const REFRESH_INTERVAL_MS = 5 * 60_000;
/** Changes in further folders arrive with the next periodic refresh. */
const MAX_SUBSCRIPTION_COUNT = 50;

/** Keeps the files and folders that are marked "Available offline" downloaded and current. */
export class OfflineNodes {
  readonly records: RecordStore<OfflineEntry>;
  /** Why the last run left a file missing, or null. */
  readonly downloadError: StoreApi<unknown> = createStore<unknown>(() => null);
  private readonly changedIds = new Set<string>();
  private readonly listTask: BackgroundTask;
  private readonly downloadTask: BackgroundTask;
  private activeDownload: { nodeId: string; controller: AbortController } | undefined;

  constructor(
    private readonly session: Session,
    private readonly downloads: Downloads,
    private readonly liveUpdates: LiveUpdates,
  ) {
    this.records = new RecordStore(session.cacheStorage, 'offline/');
    this.listTask = new BackgroundTask(() => this.listChangedNodes(), session.signal);
    this.downloadTask = new BackgroundTask(() => this.downloadMissingFiles(), session.signal);
    liveUpdates.addListener(({ id }) => this.markChanged(id));
  }

  private get tree(): OfflineTree {
    return this.records.store.getState();
  }

  async start(): Promise<void> {
    await this.records.load();
    await this.downloads.evictFiles((nodeId) => this.tree.has(nodeId));
    const refreshTask = new BackgroundTask(async () => this.refreshAll(), this.session.signal);
    refreshTask.runPeriodically(REFRESH_INTERVAL_MS);
  }

  async pinNode(node: Node): Promise<void> {
    await this.updateEntry(node, { isPinned: true });
    this.markChanged(node.id);
  }

  async unpinNode(node: Node): Promise<void> {
    await this.updateEntry(node, { isPinned: false });
    await this.removeOrphans();
  }

  refreshAll(): void {
    listPinnedNodes(this.tree).forEach((node) => this.markChanged(node.id));
  }

  /** Takes over the result of this device's own write, without waiting for the next listing. */
  async storeNode(node: Node): Promise<void> {
    if (!this.tree.has(node.id) && !this.tree.has(node.parentId ?? '')) return;
    await this.updateEntry(node, {});
    this.markChanged(node.id);
  }

  private markChanged(nodeId: string): void {
    if (!this.tree.has(nodeId)) return;
    this.changedIds.add(nodeId);
    this.listTask.requestRun();
  }

  private async listChangedNodes(): Promise<void> {
    for (const nodeId of [...this.changedIds]) {
      this.changedIds.delete(nodeId);
      try {
        const node = await fetchReadableNode(this.session, nodeId);
        await (node ? this.listSubtree(node) : this.removeNode(nodeId));
      } catch (error) {
        this.changedIds.add(nodeId);
        throw error;
      }
    }
    await this.removeOrphans();
    this.downloadTask.requestRun();
  }

  private async listSubtree(node: Node): Promise<void> {
    await this.updateEntry(node, {});
    if (node.kind !== 'folder') return;
    const children = await fetchAllChildren(this.session, node.id);
    for (const child of children) await this.listSubtree(child);

    // A child that is no longer listed was moved or deleted; its own request tells which.
    const childIds = new Set(children.map((child) => child.id));
    for (const entry of listChildEntries(this.tree, node.id)) {
      if (!childIds.has(entry.node.id)) this.markChanged(entry.node.id);
    }
    await this.updateEntry(node, { isListed: true });
  }

  private async downloadMissingFiles(): Promise<'unfinished' | void> {
    const isMissing = (nodeId: string) => {
      const entry = this.tree.get(nodeId);
      return (
        entry !== undefined && isDownloadMissing(entry.node, this.downloads.records.get(nodeId))
      );
    };
    let lastError: unknown = null;
    for (const { node } of this.records.getAll()) {
      if (!isMissing(node.id) || !onlineManager.isOnline()) continue;
      this.activeDownload = { nodeId: node.id, controller: new AbortController() };
      const { signal } = this.activeDownload.controller;
      // A file that fails stays missing and is retried, and does not hold up the others.
      await this.downloads
        .fetchFile(node, { signal, acceptsSavedVersion: true })
        .catch((error: unknown) => {
          if (!signal.aborted) lastError = error;
        });
    }
    this.downloadError.setState(lastError, true);
    if (this.records.getIds().some(isMissing)) return 'unfinished';
  }

  private updateEntry(node: Node, changes: Partial<OfflineEntry>): Promise<void> {
    const entry = this.records.get(node.id) ?? { isPinned: false, isListed: false };
    return this.records.set(node.id, { ...entry, node, ...changes });
  }

  private async removeOrphans(): Promise<void> {
    for (const nodeId of findOrphanIds(this.tree)) await this.removeNode(nodeId);
    const watchedEntries = this.records
      .getAll()
      .filter((entry) => entry.isPinned || entry.node.kind === 'folder')
      .slice(0, MAX_SUBSCRIPTION_COUNT);
    this.liveUpdates.setBackgroundNodeIds(watchedEntries.map((entry) => entry.node.id));
  }

  /** Removes a node's entry, if it has one, and its download. */
  async removeNode(nodeId: string): Promise<void> {
    if (this.activeDownload?.nodeId === nodeId) this.activeDownload.controller.abort();
    await this.records.delete(nodeId);
    await this.downloads.removeFile(nodeId);
  }
}
