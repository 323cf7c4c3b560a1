import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { cursorPagination, unwrapResponse, useApi } from '@/infrastructure/api/client';
import type { SearchType } from '@/infrastructure/api/generated/schema';

export const SEARCH_QUERY_KEY = ['search'] as const;
export const MAX_QUERY_LENGTH = 255;
const PAGE_SIZE = 25;

export interface SearchFilters {
  type?: SearchType;
  spaceId?: string;
  tag?: string;
  ownerId?: string;
}

export function useSearchQuery(text: string, filters: SearchFilters) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...SEARCH_QUERY_KEY, 'results', text, filters],
    queryFn: ({ pageParam, signal }) => {
      const query = { q: text, ...filters, cursor: pageParam, limit: PAGE_SIZE };
      return unwrapResponse(api.GET('/search', { params: { query }, signal }));
    },
    ...cursorPagination,
    placeholderData: keepPreviousData,
    // A repeated search must not briefly show a file to which access has ended.
    gcTime: 0,
  });
}

export function useRecentFilesQuery() {
  const api = useApi();
  return useQuery({
    queryKey: [...SEARCH_QUERY_KEY, 'recentFiles'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/search/recent', { signal })),
  });
}

export function useFilterOptionsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: [...SEARCH_QUERY_KEY, 'filterOptions'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/search/filters', { signal })),
  });
}

export function useTagSuggestionsQuery(text: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...SEARCH_QUERY_KEY, 'tags', text],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/search/tags', { params: { query: { q: text } }, signal })),
    select: (page) => page.items,
    placeholderData: keepPreviousData,
  });
}
