import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import {
  cursorPagination,
  flattenPages,
  unwrapResponse,
  useApi,
} from '@/infrastructure/api/client';

const PAGE_SIZE = 30;

export function useGranteeSearchQuery(q: string, includeSpaces: boolean) {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: ['grantees', q, includeSpaces],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/grantees', {
          params: { query: { q, includeSpaces, cursor, limit: PAGE_SIZE } },
          signal,
        }),
      ),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
