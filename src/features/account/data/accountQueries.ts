import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { cursorPagination, unwrapResponse, useApi } from '@/infrastructure/api/client';
import type { PreferencesUpdate } from '@/infrastructure/api/generated/schema';
import { queryKeys } from '@/infrastructure/api/queryKeys';

const SESSIONS_KEY = [...queryKeys.me, 'sessions'];

export function useStorageUsageQuery() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.me, 'storage'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/me/storage', { signal })),
  });
}

export function useUpdatePreferencesMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: PreferencesUpdate) => unwrapResponse(api.PATCH('/me', { body })),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me, user),
  });
}

export function useSessionsQuery() {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: SESSIONS_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/me/sessions', { params: { query: { cursor } }, signal })),
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useRevokeSessionMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.DELETE('/me/sessions/{id}', { params: { path: { id } } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SESSIONS_KEY }),
  });
}
