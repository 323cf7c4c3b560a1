import { type PropsWithChildren, type ReactElement, useCallback } from 'react';

import { Downloads } from '@/features/offline/data/Downloads';
import { OfflineNodes } from '@/features/offline/data/OfflineNodes';
import { ScanTracker } from '@/features/uploads/data/ScanTracker';
import { setRefreshDelay } from '@/infrastructure/api/refreshQueries';
import { type Session, useSession } from '@/infrastructure/api/session';
import { type AppServices, useServices } from '@/infrastructure/device/services';
import { LiveUpdates } from '@/infrastructure/live/LiveUpdates';
import { useAsyncResource } from '@/infrastructure/react/useAsyncResource';

import { findStalledOperations } from '../domain/queueTransitions';
import { NodeCache } from './NodeCache';
import { openQueue } from './openQueue';
import { OperationSender } from './OperationSender';
import { SyncContext, type SyncRuntime } from './syncContext';
import { UploadFiles } from './UploadFiles';
import { watchAccess } from './watchAccess';

/** With more operations to send than this, refetching after each would slow the replay down. */
const BACKLOG_OPERATION_COUNT = 5;
const BACKLOG_REFRESH_DELAY_MS = 1000;

export function SyncProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const createRuntime = useCallback(
    (session: Session, unmountSignal: AbortSignal) =>
      startSync(services, { ...session, signal: AbortSignal.any([session.signal, unmountSignal]) }),
    [services],
  );
  const runtime = useAsyncResource(createRuntime, useSession());
  return runtime && <SyncContext value={runtime}>{children}</SyncContext>;
}

async function startSync(services: AppServices, session: Session): Promise<SyncRuntime> {
  const { token, connection, queryClient, unsentStorage, signal } = session;
  const liveUpdates = new LiveUpdates(services.createSocket(token), queryClient, signal);
  const nodeCache = new NodeCache(queryClient);
  const scanTracker = new ScanTracker(session, nodeCache, liveUpdates);
  const downloads = new Downloads(session, services.fileStore);
  const offlineNodes = new OfflineNodes(session, downloads, liveUpdates);
  await Promise.all([scanTracker.start(), downloads.records.load()]);
  await offlineNodes.start();

  const uploadFiles = new UploadFiles(services.fileStore, unsentStorage);
  const sender = new OperationSender(connection, uploadFiles, async (operation, node) => {
    // Nothing is awaited first, since a later result of the same batch may belong in this folder.
    if (operation.type === 'createFolder') nodeCache.storeEmptyFolder(node.id);
    const isConflictCopy = node.id !== operation.nodeId;
    await Promise.all([
      nodeCache.storeNode(node),
      offlineNodes.storeNode(node),
      operation.type === 'upload' && scanTracker.trackUpload(node, { isConflictCopy }),
    ]);
  });
  const queue = await openQueue(session, sender, uploadFiles);
  queue.store.subscribe(({ operations }) => {
    const sendableCount = operations.length - findStalledOperations(operations).size;
    const hasBacklog = sendableCount > BACKLOG_OPERATION_COUNT;
    setRefreshDelay(queryClient, hasBacklog ? BACKLOG_REFRESH_DELAY_MS : 0);
  });

  const runtime = {
    queue,
    sender,
    uploadFiles,
    scanTracker,
    nodeCache,
    downloads,
    offlineNodes,
    liveUpdates,
  };
  watchAccess(session, runtime);
  return runtime;
}
