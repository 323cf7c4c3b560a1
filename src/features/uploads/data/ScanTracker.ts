import type { NodeCache } from '@/features/sync/data/NodeCache';
import { fetchReadableNode } from '@/features/sync/data/nodeRequests';
import { BackgroundTask } from '@/infrastructure/api/BackgroundTask';
import { unwrapResponse } from '@/infrastructure/api/client';
import type { Node } from '@/infrastructure/api/generated/schema';
import { queryKeys } from '@/infrastructure/api/queryKeys';
import { refreshQueries, waitForRefreshDelay } from '@/infrastructure/api/refreshQueries';
import type { Session } from '@/infrastructure/api/session';
import type { LiveUpdates } from '@/infrastructure/live/LiveUpdates';
import { RecordStore } from '@/infrastructure/storage/RecordStore';

/** The server scans in order, so after this many pending uploads the later ones are too. */
const MAX_PENDING_COUNT_PER_POLL = 3;

/** An upload that the server has accepted. */
export interface TrackedUpload {
  node: Node;
  isConflictCopy: boolean;
  /** The user has had its result on screen. */
  isSeen: boolean;
}

/** Polls this device's uploads until the virus scan has a result for each. */
export class ScanTracker {
  readonly records: RecordStore<TrackedUpload>;
  private readonly pollTask: BackgroundTask;

  constructor(
    private readonly session: Session,
    private readonly nodeCache: NodeCache,
    liveUpdates: LiveUpdates,
  ) {
    this.records = new RecordStore(session.cacheStorage, 'upload/');
    this.pollTask = new BackgroundTask(() => this.pollPendingScans(), session.signal);
    liveUpdates.addListener(() => this.pollTask.requestRun());
  }

  /** Restores the uploads that are still pending, or whose problem the user has not seen yet. */
  async start(): Promise<void> {
    await this.records.load();
    await this.removeFinishedUploads((upload) => !needsAttention(upload));
    this.pollTask.requestRun();
  }

  async trackUpload(node: Node, { isConflictCopy }: { isConflictCopy: boolean }): Promise<void> {
    await this.records.set(node.id, { node, isConflictCopy, isSeen: false });
    refreshQueries(this.session.queryClient, queryKeys.me);
    this.pollTask.requestRun();
  }

  async requestRescan(upload: TrackedUpload): Promise<void> {
    const params = { path: { id: upload.node.id } };
    const request = this.session.connection.client.POST('/nodes/{id}/rescan', { params });
    const node = await unwrapResponse(request);
    await this.nodeCache.storeNode(node);
    await this.trackUpload(node, upload);
  }

  async markResultsSeen(): Promise<void> {
    for (const upload of this.records.getAll().filter(needsAttention)) {
      await this.records.set(upload.node.id, { ...upload, isSeen: true });
    }
  }

  async removeFinishedUploads(predicate = (_upload: TrackedUpload) => true): Promise<void> {
    for (const upload of this.records.getAll()) {
      if (!isPending(upload) && predicate(upload)) await this.records.delete(upload.node.id);
    }
  }

  private async pollPendingScans(): Promise<'unfinished' | void> {
    // The server repeats a failed scan by itself once the scanner is back.
    const openUploads = this.records
      .getAll()
      .filter((upload) => isPending(upload) || upload.node.scanState === 'error');
    let pendingCount = 0;
    for (const upload of openUploads) {
      await waitForRefreshDelay(this.session.queryClient);
      const node = await fetchReadableNode(this.session, upload.node.id);
      await this.storeScanState(upload, node);
      if (node?.scanState === 'pending' && ++pendingCount >= MAX_PENDING_COUNT_PER_POLL) break;
    }
    if (this.records.getAll().some(isPending)) return 'unfinished';
  }

  private async storeScanState(upload: TrackedUpload, node: Node | null): Promise<void> {
    const nodeId = upload.node.id;
    const isSuperseded = this.records.get(nodeId) !== upload;
    if (isSuperseded || node?.scanState === upload.node.scanState) return;
    if (!node) return this.records.delete(nodeId);
    await this.records.set(nodeId, { ...upload, node, isSeen: false });
    refreshQueries(this.session.queryClient);
  }
}

export function isPending(upload: TrackedUpload): boolean {
  return upload.node.scanState === 'pending';
}

export function needsAttention({ node, isConflictCopy, isSeen }: TrackedUpload): boolean {
  return !isSeen && (isConflictCopy || node.scanState === 'blocked' || node.scanState === 'error');
}
