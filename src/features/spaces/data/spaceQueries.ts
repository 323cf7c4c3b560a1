import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { isAccessError } from '@/infrastructure/api/ApiError';
import {
  cursorPagination,
  flattenPages,
  unwrapResponse,
  useApi,
} from '@/infrastructure/api/client';
import { queryKeys } from '@/infrastructure/api/queryKeys';

/** The list is grouped by type on the device, which needs all spaces at once. */
const SPACE_PAGE_SIZE = 1000;

export function useSpacesQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.spaces,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/spaces', { params: { query: { cursor, limit: SPACE_PAGE_SIZE } }, signal }),
      ),
    ...cursorPagination,
    select: flattenPages,
  });
}

/** Until the space has loaded, and offline, `data` is its entry in the list of spaces. */
export function useSpaceQuery(id: string) {
  const api = useApi();
  const listedSpace = useSpacesQuery().data?.find((space) => space.id === id);
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: queryKeys.space(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/spaces/{id}', { params: { path: { id } }, signal })),
  });
  return {
    data: isAccessError(error) ? undefined : (data ?? listedSpace),
    error,
    fetchStatus,
    refetch,
  };
}

export function useSpaceMembersQuery(id: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...queryKeys.space(id), 'members'],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/spaces/{id}/members', { params: { path: { id }, query: { cursor } }, signal }),
      ),
    ...cursorPagination,
    select: flattenPages,
  });
}
