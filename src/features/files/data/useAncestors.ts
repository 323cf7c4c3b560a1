import { useSyncRuntime } from '@/features/sync/data/syncContext';
import type { Breadcrumb } from '@/infrastructure/api/generated/schema';
import { useSession } from '@/infrastructure/api/session';

import type { LocalNodeDetail } from './nodeQueries';

/** Returns the server's breadcrumbs or, without them, the ancestors that the device has cached. */
export function useAncestors(node: LocalNodeDetail): Breadcrumb[] {
  const { nodeCache } = useSyncRuntime();
  const { rootNodeId } = useSession().user;
  if (node.breadcrumbs) return node.breadcrumbs;

  const cachedNodes = nodeCache.getNodes();
  const ancestors: Breadcrumb[] = [];
  let { parentId } = node;
  while (parentId !== null) {
    if (parentId === rootNodeId) return [{ id: rootNodeId, name: '', isRoot: true }, ...ancestors];
    const parent = cachedNodes.get(parentId);
    // Lists that were cached before and after a move can form a cycle.
    if (!parent || ancestors.includes(parent)) break;
    ancestors.unshift(parent);
    parentId = parent.parentId;
  }
  return ancestors;
}
