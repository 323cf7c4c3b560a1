import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import {
  cursorPagination,
  flattenPages,
  unwrapResponse,
  useApi,
} from '@/infrastructure/api/client';
import { refreshQueries } from '@/infrastructure/api/refreshQueries';

/** Lists the trash of a space, or without `spaceId` that of the user's drive. */
export function useTrashQuery(spaceId: string | undefined) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['trash', spaceId],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/trash', { params: { query: { spaceId, cursor } }, signal })),
    ...cursorPagination,
    select: flattenPages,
  });
}

export function useTrashWrites() {
  const api = useApi();
  const queryClient = useQueryClient();

  function refreshAfter<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
    return unwrapResponse(request).finally(() => refreshQueries(queryClient));
  }

  return {
    restoreEntry: (id: string) =>
      refreshAfter(
        api.PATCH('/nodes/{id}', { params: { path: { id } }, body: { deleted: false } }),
      ),
    deleteEntry: (id: string) =>
      refreshAfter(api.DELETE('/trash/{id}', { params: { path: { id } } })),
    emptyTrash: (spaceId: string | undefined) =>
      refreshAfter(api.DELETE('/trash', { params: { query: { spaceId } } })),
  };
}
