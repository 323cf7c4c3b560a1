import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/infrastructure/api/ApiError';
import {
  cursorPagination,
  flattenPages,
  unwrapResponse,
  useApi,
} from '@/infrastructure/api/client';
import type { OpenedLink } from '@/infrastructure/api/generated/schema';

/** What the screens need to read the nodes of a link that was opened. */
export type LinkAccess = Omit<OpenedLink, 'node'> & { token: string };

export function buildLinkHeaders({ accessToken }: LinkAccess): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

export function useOpenedLinkQuery(token: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['publicLink', token],
    queryFn: ({ signal }): Promise<OpenedLink | 'passwordRequired'> =>
      unwrapResponse(api.GET('/public/{token}', { params: { path: { token } }, signal })).catch(
        (error: unknown) => {
          if (hasErrorCode(error, 'password_required')) return 'passwordRequired';
          throw error;
        },
      ),
    // Each answer has a new access token, which would reload the preview.
    staleTime: 'static',
    // The next person at this device has to enter the password again.
    gcTime: 0,
  });
}

export function useUnlockLinkMutation(token: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { password: string }) =>
      unwrapResponse(api.POST('/public/{token}', { params: { path: { token } }, body })),
    onSuccess: (openedLink) => queryClient.setQueryData(['publicLink', token], openedLink),
  });
}

export function useLinkChildrenQuery(access: LinkAccess, folderId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: ['publicLink', access.token, folderId],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/public/{token}/nodes/{id}/children', {
          params: { path: { token: access.token, id: folderId }, query: { cursor } },
          headers: buildLinkHeaders(access),
          signal,
        }),
      ),
    select: flattenPages,
    gcTime: 0,
  });
}
