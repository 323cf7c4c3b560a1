import { useStore } from 'zustand';

import { useOfflineState } from '@/features/offline/data/offlineHooks';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Node } from '@/infrastructure/api/generated/schema';

import type { Operation } from '../domain/operation';
import { useSentBytes } from './queueHooks';
import { useSyncRuntime } from './syncContext';

/** The stages of a change, from the queue to the result of the virus scan. */
export type TransferState =
  'queued' | 'uploading' | 'refused' | 'scanning' | 'blocked' | 'scanFailed' | 'clean';

/** Where the content of a node is. */
export type StorageState = 'synced' | 'downloading' | 'availableOffline' | 'onlineOnly';

export const TRANSFER_STATES_BY_SCAN_STATE = {
  pending: 'scanning',
  blocked: 'blocked',
  error: 'scanFailed',
  clean: 'clean',
} as const;

export function getOperationState(operation: Operation, sentBytes: number | null): TransferState {
  if (!operation.refusal) return sentBytes === null ? 'queued' : 'uploading';
  return operation.refusal.code === 'extension_blocked' ? 'blocked' : 'refused';
}

export function useTransferState(node: Node): TransferState {
  const operation = useStore(useSyncRuntime().queue.store, ({ operations }) =>
    operations.find(({ nodeId }) => nodeId === node.id),
  );
  const sentBytes = useSentBytes(operation?.id);
  if (operation) return getOperationState(operation, sentBytes);
  // A blocked replacement leaves the file as it was.
  const hasKeptCleanVersion = node.scanState === 'blocked' && node.currentVersionId !== null;
  return hasKeptCleanVersion ? 'clean' : TRANSFER_STATES_BY_SCAN_STATE[node.scanState];
}

export function useStorageState(node: Node): StorageState | null {
  const isOnline = useIsOnline();
  const offlineState = useOfflineState(node.id);
  const isDownloaded = useStore(useSyncRuntime().downloads.records.store, (downloads) =>
    downloads.has(node.id),
  );
  if (offlineState) return offlineState === 'complete' ? 'availableOffline' : 'downloading';
  if (node.kind === 'folder') return null;
  return isOnline || isDownloaded ? 'synced' : 'onlineOnly';
}
