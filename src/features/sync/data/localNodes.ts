import { sortBy, uniqBy } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { findOfflineChildren } from '@/features/offline/domain/offlineTree';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Node, User } from '@/infrastructure/api/generated/schema';
import { useSession } from '@/infrastructure/api/session';

import { applyOperations, buildUnsentNodes, overlayChildren } from '../domain/queueOverlay';
import { useNodeOperations, useOperations } from './queueHooks';
import { type SyncRuntime, useSyncRuntime } from './syncContext';

/**
 * Returns a folder's content with the queued operations laid over it. Without `serverNodes` it
 * uses what the device has stored, and returns undefined if that is nothing.
 */
export function useLocalChildren(
  folderId: string,
  serverNodes: readonly Node[] | undefined,
): Node[] | undefined {
  const { user } = useSession();
  const { nodeCache, offlineNodes } = useSyncRuntime();
  const operations = useOperations();
  const offlineTree = useStore(offlineNodes.records.store);
  const loadedNodes = useSyncExternalStore(
    nodeCache.subscribe,
    () => serverNodes ?? nodeCache.getChildren(folderId),
  );
  const isOnline = useIsOnline();
  // A folder that is available offline is kept complete and current, and a cached list is not.
  const offlineChildren =
    isOnline && loadedNodes ? undefined : findOfflineChildren(offlineTree, folderId);
  const nodes = offlineChildren ? sortLike(offlineChildren, loadedNodes) : loadedNodes;
  return overlayChildren(folderId, nodes, operations, user);
}

/** Like `useLocalChildren`, for an event handler. */
export function listLocalChildren(
  { nodeCache, offlineNodes, queue }: SyncRuntime,
  user: User,
  folderId: string,
): Node[] {
  const nodes =
    findOfflineChildren(offlineNodes.records.store.getState(), folderId) ??
    nodeCache.getChildren(folderId);
  return overlayChildren(folderId, nodes, queue.operations, user) ?? [];
}

/** Like `useLocalChildren`, for one node. */
export function useLocalNode<ServerNode extends Node>(
  nodeId: string,
  serverNode: ServerNode | undefined,
): ServerNode | Node | undefined {
  const { user } = useSession();
  const { nodeCache, offlineNodes } = useSyncRuntime();
  const operations = useNodeOperations(nodeId);
  const offlineNode = useStore(offlineNodes.records.store, (tree) => tree.get(nodeId)?.node);
  const loadedNode = useSyncExternalStore(
    nodeCache.subscribe,
    () => serverNode ?? nodeCache.getNodes().get(nodeId),
  );
  const node =
    loadedNode ?? offlineNode ?? buildUnsentNodes(operations, user).find(({ id }) => id === nodeId);
  return node && applyOperations(node, operations);
}

/** Returns every file and folder that the device knows of. */
export function useCachedNodes(): Node[] {
  const { user } = useSession();
  const { nodeCache, offlineNodes } = useSyncRuntime();
  const operations = useOperations();
  const offlineTree = useStore(offlineNodes.records.store);
  const cachedNodes = useSyncExternalStore(nodeCache.subscribe, () => nodeCache.getNodes());
  const nodes = [
    ...[...offlineTree.values()].map((entry) => entry.node),
    ...cachedNodes.values(),
    ...buildUnsentNodes(operations, user),
  ];
  return uniqBy(nodes, (node) => node.id)
    .filter((node) => node.id !== user.rootNodeId)
    .map((node) => applyOperations(node, operations));
}

/** Orders `nodes` as in `orderedNodes`, which keeps the sort order that the user has chosen. */
function sortLike(nodes: Node[], orderedNodes: readonly Node[] = []): Node[] {
  const indexById = new Map(orderedNodes.map((node, index) => [node.id, index]));
  return sortBy(nodes, [(node) => indexById.get(node.id) ?? indexById.size]);
}
