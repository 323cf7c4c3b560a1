import { useQueries } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';

import { useQueuedEdits } from '@/features/editor/data/UnsentEditProvider';
import { buildNodeQueryOptions } from '@/features/files/data/nodeQueries';
import { useCachedNodes } from '@/features/sync/data/localNodes';
import { useOperations } from '@/features/sync/data/queueHooks';
import { isAccessError } from '@/infrastructure/api/ApiError';
import { useApi } from '@/infrastructure/api/client';
import { useSession } from '@/infrastructure/api/session';

/**
 * Counts the queued operations and document edits below a folder. A change whose path is not cached
 * counts until its missing ancestors have been fetched and place it elsewhere.
 */
export function useUnsentChangeCount(folderId: string): number {
  const api = useApi();
  const { rootNodeId } = useSession().user;
  const parentIdsById = new Map(useCachedNodes().map(({ id, parentId }) => [id, parentId]));
  const operations = useOperations();
  const edits = useQueuedEdits();

  function listPathIds(nodeId: string): string[] {
    // A set, because lists that were cached before and after a move can form a cycle.
    const pathIds = new Set([nodeId]);
    for (const id of pathIds) pathIds.add(parentIdsById.get(id) ?? id);
    return [...pathIds];
  }

  const paths = [
    ...operations.map((operation) =>
      operation.type === 'rename' ? operation.nodeId : operation.parentId,
    ),
    ...edits.map(({ nodeId }) => nodeId),
  ].map(listPathIds);
  const uncachedIds = uniq(paths.flat()).filter(
    (id) => !parentIdsById.has(id) && id !== rootNodeId && id !== folderId,
  );
  const queries = useQueries({ queries: uncachedIds.map((id) => buildNodeQueryOptions(api, id)) });
  // The user can read everything below `folderId`, so an unreadable node is not part of it.
  const unresolvedIds = uncachedIds.filter((_, index) => !isAccessError(queries[index]?.error));
  return paths.filter((path) => path.some((id) => id === folderId || unresolvedIds.includes(id)))
    .length;
}
