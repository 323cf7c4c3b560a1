import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApiConnection } from '@/infrastructure/api/client';
import { useServices } from '@/infrastructure/device/services';

import { createsNode, type Operation, type UploadOperation } from '../domain/operation';
import { createQueueActions, type QueueActions } from './createQueueActions';
import { useSyncRuntime } from './syncContext';

export function useQueueActions(): QueueActions {
  return createQueueActions(useSyncRuntime(), useApiConnection(), useServices().createUuid);
}

export function useOperations(): readonly Operation[] {
  return useStore(useSyncRuntime().queue.store, (state) => state.operations);
}

/** Unlike `useOperations`, it causes no render when the operations of other nodes change. */
export function useNodeOperations(nodeId: string): readonly Operation[] {
  return useStore(
    useSyncRuntime().queue.store,
    useShallow(({ operations }) => operations.filter((operation) => operation.nodeId === nodeId)),
  );
}

/** True while a node exists only in the queue, so that the server would answer 404 for it. */
export function useIsUnsentNode(nodeId: string): boolean {
  return useStore(useSyncRuntime().queue.store, ({ operations }) =>
    operations.some((operation) => operation.nodeId === nodeId && createsNode(operation)),
  );
}

/** Counts the unsent uploads, refused ones included, into a folder and the folders below it. */
export function useQueuedUploadCount(folderId: string): number {
  const { nodeCache } = useSyncRuntime();
  const operations = useOperations();

  function findParentId(nodeId: string): string | null | undefined {
    const creation = operations.find((operation) => operation.nodeId === nodeId);
    if (creation?.type === 'createFolder') return creation.parentId;
    return nodeCache.getNodes().get(nodeId)?.parentId;
  }

  function isInFolder({ parentId }: UploadOperation): boolean {
    const ancestorIds = new Set([parentId]);
    for (const ancestorId of ancestorIds) ancestorIds.add(findParentId(ancestorId) ?? ancestorId);
    return ancestorIds.has(folderId);
  }

  return operations.filter((operation) => operation.type === 'upload' && isInFolder(operation))
    .length;
}

/** Returns the bytes sent so far while the operation is being uploaded, and null otherwise. */
export function useSentBytes(operationId: string | undefined): number | null {
  return useStore(useSyncRuntime().sender.progress, (progress) =>
    progress && progress.operationId === operationId ? progress.sentBytes : null,
  );
}
