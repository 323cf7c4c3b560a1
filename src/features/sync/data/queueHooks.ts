import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApiConnection } from '@/infrastructure/api/client';
import { useServices } from '@/infrastructure/device/services';

import { createsNode, type Operation } from '../domain/operation';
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

/** Returns the bytes sent so far while the operation is being uploaded, and null otherwise. */
export function useSentBytes(operationId: string | undefined): number | null {
  return useStore(useSyncRuntime().sender.progress, (progress) =>
    operationId ? (progress.get(operationId) ?? null) : null,
  );
}
