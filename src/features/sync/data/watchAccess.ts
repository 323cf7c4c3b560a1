import { chunk } from 'es-toolkit';

import { isAccessError } from '@/infrastructure/api/ApiError';
import { BackgroundTask } from '@/infrastructure/api/BackgroundTask';
import { unwrapResponse } from '@/infrastructure/api/client';
import { waitForRefreshDelay } from '@/infrastructure/api/refreshQueries';
import type { Session } from '@/infrastructure/api/session';

import type { SyncRuntime } from './syncContext';

const MAX_NODE_IDS_PER_REQUEST = 1000;
/** A share that expires causes no event. */
const CHECK_INTERVAL_MS = 5 * 60_000;

/** Removes the cached data and the downloads of nodes that the user can no longer read. */
export function watchAccess(session: Session, runtime: SyncRuntime): void {
  const task = new BackgroundTask(() => removeUnreadableNodes(session, runtime), session.signal);
  session.queryClient.getQueryCache().subscribe((event) => {
    const isRefusal =
      event.type === 'updated' &&
      event.action.type === 'error' &&
      isAccessError(event.action.error);
    if (isRefusal) task.requestRun();
  });
  runtime.liveUpdates.addListener(({ topic }) => {
    if (topic === 'user') task.requestRun();
  });
  task.runPeriodically(CHECK_INTERVAL_MS);
}

async function removeUnreadableNodes(
  { connection, queryClient }: Session,
  { nodeCache, downloads, offlineNodes }: SyncRuntime,
): Promise<void> {
  await waitForRefreshDelay(queryClient);
  const storedIds = new Set([
    ...nodeCache.listEntryNodeIds(),
    ...downloads.records.getIds(),
    ...offlineNodes.records.getIds(),
  ]);
  for (const nodeIds of chunk([...storedIds], MAX_NODE_IDS_PER_REQUEST)) {
    const request = connection.client.POST('/nodes/access-check', { body: { nodeIds } });
    const readableIds = new Set((await unwrapResponse(request)).readableNodeIds);
    const lostIds = nodeIds.filter((nodeId) => !readableIds.has(nodeId));
    nodeCache.removeNodes(new Set(lostIds));
    for (const nodeId of lostIds) await offlineNodes.removeNode(nodeId);
  }
}
