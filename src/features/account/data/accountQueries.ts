import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  cursorPagination,
  flattenPages,
  unwrapResponse,
  useApi,
} from '@/infrastructure/api/client';
import type {
  PreferencesUpdate,
  Session,
  StorageUsage,
  User,
} from '@/infrastructure/api/generated/schema';
import { queryKeys } from '@/infrastructure/api/queryKeys';
import { useApiMutation } from '@/infrastructure/api/useApiMutation';

const SESSIONS_KEY = [...queryKeys.me, 'sessions'];

export function useStorageUsageQuery(): UseQueryResult<StorageUsage> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.me, 'storage'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/me/storage', { signal })),
  });
}

export function useUpdatePreferencesMutation(): UseMutationResult<User, Error, PreferencesUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: PreferencesUpdate) => unwrapResponse(api.PATCH('/me', { body })),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me, user),
  });
}

export function useSessionsQuery(): UseInfiniteQueryResult<Session[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: SESSIONS_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/me/sessions', { params: { query: { cursor } }, signal })),
    select: flattenPages,
  });
}

export function useRevokeSessionMutation(): UseMutationResult<unknown, Error, string> {
  return useApiMutation(SESSIONS_KEY, (api, id: string) =>
    api.DELETE('/me/sessions/{id}', { params: { path: { id } } }),
  );
}
