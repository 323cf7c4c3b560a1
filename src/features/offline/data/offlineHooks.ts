import { sumBy } from 'es-toolkit';
import { useStore } from 'zustand';

import { useSyncRuntime } from '@/features/sync/data/syncContext';

import { isDownloadMissing, listSubtree, type OfflineTree } from '../domain/offlineTree';

export function useOfflineTree(): OfflineTree {
  return useStore(useSyncRuntime().offlineNodes.records.store);
}

/** Returns null for a node that is not marked "Available offline", by itself or by a folder. */
export function useOfflineState(nodeId: string): 'complete' | 'incomplete' | null {
  const subtree = listSubtree(useOfflineTree(), nodeId);
  const isIncomplete = useStore(useSyncRuntime().downloads.records.store, (downloads) =>
    subtree.some(({ node, isListed }) =>
      node.kind === 'folder' ? !isListed : isDownloadMissing(node, downloads.get(node.id)),
    ),
  );
  if (subtree.length === 0) return null;
  return isIncomplete ? 'incomplete' : 'complete';
}

/** Returns how many bytes of the files at or below a node are on the device. */
export function useDownloadedBytes(nodeId: string): number {
  const { downloads } = useSyncRuntime();
  const records = useStore(downloads.records.store);
  const progress = useStore(downloads.progress);
  return sumBy(listSubtree(useOfflineTree(), nodeId), ({ node }) => {
    if (node.kind === 'folder') return 0;
    const fraction = isDownloadMissing(node, records.get(node.id)) ? (progress[node.id] ?? 0) : 1;
    return node.sizeBytes * fraction;
  });
}
