import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  cursorPagination,
  flattenPages,
  unwrapResponse,
  useApi,
} from '@/infrastructure/api/client';
import type { ShareDirection } from '@/infrastructure/api/generated/schema';
import { queryKeys } from '@/infrastructure/api/queryKeys';

export function useShareListQuery(nodeId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...queryKeys.node(nodeId), 'shares'],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/nodes/{id}/shares', {
          params: { path: { id: nodeId }, query: { cursor } },
          signal,
        }),
      ),
    select: flattenPages,
  });
}

export function useLinkPolicyQuery(nodeId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['linkPolicy', nodeId],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/nodes/{id}/link-policy', { params: { path: { id: nodeId } }, signal }),
      ),
    // The dates prefill a form, so yesterday's answer must not come from the cache.
    gcTime: 0,
  });
}

export function useSharedNodeListQuery(direction: ShareDirection) {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: ['shared', direction],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/shared-nodes', { params: { query: { direction, cursor } }, signal }),
      ),
    select: flattenPages,
  });
}
