import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import {
  cursorPagination,
  flattenPages,
  unwrapResponse,
  useApi,
} from '@/infrastructure/api/client';
import { queryKeys } from '@/infrastructure/api/queryKeys';
import { refreshQueries } from '@/infrastructure/api/refreshQueries';

export function useVersionsQuery(id: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...queryKeys.node(id), 'versions'],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/nodes/{id}/versions', { params: { path: { id }, query: { cursor } }, signal }),
      ),
    ...cursorPagination,
    select: flattenPages,
  });
}

export function useRestoreVersionMutation(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (number: number) =>
      api.POST('/nodes/{id}/versions/{number}/restore', { params: { path: { id, number } } }),
    onSettled: () => refreshQueries(queryClient),
  });
}
