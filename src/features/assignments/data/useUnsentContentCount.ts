import { useQueuedEdits } from '@/features/editor/data/UnsentEditProvider';
import { useCachedNodes } from '@/features/sync/data/localNodes';
import { useOperations } from '@/features/sync/data/queueHooks';

/** Counts the uploads and document edits below a folder that are still only on this device. */
export function useUnsentContentCount(folderId: string): number {
  const parentIdsById = new Map(useCachedNodes().map(({ id, parentId }) => [id, parentId]));
  const uploads = useOperations().filter((operation) => operation.type === 'upload');
  const edits = useQueuedEdits();

  function isInFolder(nodeId: string): boolean {
    // A set, because lists that were cached before and after a move can form a cycle.
    const pathIds = new Set([nodeId]);
    for (const id of pathIds) pathIds.add(parentIdsById.get(id) ?? id);
    return pathIds.has(folderId);
  }

  const nodeIds = [
    ...uploads.map(({ parentId }) => parentId),
    ...edits.map(({ nodeId }) => nodeId),
  ];
  return nodeIds.filter(isInFolder).length;
}
