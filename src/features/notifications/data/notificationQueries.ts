import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  cursorPagination,
  flattenPages,
  unwrapResponse,
  useApi,
} from '@/infrastructure/api/client';
import type { ReadMarker } from '@/infrastructure/api/generated/schema';

export function useNotificationListQuery() {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: ['notifications', 'list'],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/notifications', { params: { query: { cursor } }, signal })),
    select: flattenPages,
  });
}

export function useUnreadNotificationCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['notifications', 'summary'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/notifications/summary', { signal })),
  });
  return data?.unreadCount ?? 0;
}

export function useMarkReadMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ReadMarker) => api.POST('/notifications/read', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
  });
}
