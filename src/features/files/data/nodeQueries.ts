import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useLocalChildren, useLocalNode } from '@/features/sync/data/localNodes';
import { useIsUnsentNode } from '@/features/sync/data/queueHooks';
import type { ApiClient } from '@/infrastructure/api/ApiConnection';
import { isAccessError } from '@/infrastructure/api/ApiError';
import {
  cursorPagination,
  flattenPages,
  unwrapResponse,
  useApi,
} from '@/infrastructure/api/client';
import type { Node, NodeDetail } from '@/infrastructure/api/generated/schema';
import { queryKeys } from '@/infrastructure/api/queryKeys';

import { useSortOrder } from './useSortOrder';

/** A small first page appears quickly; large later pages keep a long scroll from stalling. */
const FIRST_PAGE_SIZE = 100;
const LATER_PAGE_SIZE = 1000;

const SORT_PARAMETERS = {
  nameAscending: { sort: 'name', order: 'asc' },
  nameDescending: { sort: 'name', order: 'desc' },
  newest: { sort: 'updatedAt', order: 'desc' },
  oldest: { sort: 'updatedAt', order: 'asc' },
  largest: { sort: 'size', order: 'desc' },
} as const;

/** A node that is known only from a list or from the operation queue lacks the detail fields. */
export type LocalNodeDetail = Node & Partial<NodeDetail>;

export function buildNodeQueryOptions(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: queryKeys.node(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/nodes/{id}', { params: { path: { id } }, signal })),
  });
}

/** Until the server answers, and offline, `data` is what the device knows of the node. */
export function useNodeQuery(id: string) {
  const api = useApi();
  const isUnsent = useIsUnsentNode(id);
  const { data, error, fetchStatus, refetch } = useQuery({
    ...buildNodeQueryOptions(api, id),
    enabled: !isUnsent,
  });
  const node: LocalNodeDetail | undefined = useLocalNode(id, data);
  return {
    data: isAccessError(error) ? undefined : node,
    error,
    fetchStatus,
    refetch: () => (isUnsent ? undefined : refetch()),
  };
}

/** Lists a folder in the user's sort order, with the queued operations laid over it. */
export function useChildrenQuery(parentId: string) {
  const api = useApi();
  const isUnsent = useIsUnsentNode(parentId);
  const { sortOrder, isLoaded } = useSortOrder();
  const { data, error, fetchStatus, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [...queryKeys.children(parentId), sortOrder],
    queryFn: ({ pageParam: cursor, signal }) => {
      const limit = cursor ? LATER_PAGE_SIZE : FIRST_PAGE_SIZE;
      const query = { parentId, cursor, limit, ...SORT_PARAMETERS[sortOrder] };
      return unwrapResponse(api.GET('/nodes', { params: { query }, signal }));
    },
    ...cursorPagination,
    select: flattenPages,
    enabled: isLoaded && !isUnsent,
  });
  const nodes = useLocalChildren(parentId, data);

  /** Loads the remaining pages and resolves to the nodes of all pages. */
  async function fetchAllNodes(): Promise<Node[]> {
    let result = { data: nodes, hasNextPage };
    while (result.hasNextPage) result = await fetchNextPage({ throwOnError: true });
    return result.data ?? [];
  }

  return {
    data: nodes,
    error,
    fetchStatus,
    refetch: () => (isUnsent ? undefined : refetch()),
    hasNextPage,
    fetchNextPage,
    fetchAllNodes,
  };
}
