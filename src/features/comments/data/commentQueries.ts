import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import {
  cursorPagination,
  flattenPages,
  unwrapResponse,
  useApi,
} from '@/infrastructure/api/client';
import { queryKeys } from '@/infrastructure/api/queryKeys';

/** The server lists the oldest first, so a thread is loaded whole to show its end. */
const PAGE_SIZE = 1000;

export function useCommentsQuery(nodeId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...queryKeys.node(nodeId), 'comments'],
    queryFn: ({ pageParam: cursor, signal }) => {
      const params = { path: { id: nodeId }, query: { cursor, limit: PAGE_SIZE } };
      return unwrapResponse(api.GET('/nodes/{id}/comments', { params, signal }));
    },
    ...cursorPagination,
    select: flattenPages,
  });
}

/** Adds a comment, or changes the one with `commentId`. */
export function useSaveCommentMutation(nodeId: string, onSaved: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ commentId, ...body }: { commentId?: string; body: string }) =>
      commentId
        ? api.PATCH('/comments/{id}', { params: { path: { id: commentId } }, body })
        : api.POST('/nodes/{id}/comments', { params: { path: { id: nodeId } }, body }),
    onSuccess() {
      onSaved();
      void queryClient.invalidateQueries({ queryKey: queryKeys.node(nodeId) });
    },
  });
}

export function useDeleteCommentMutation(nodeId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.DELETE('/comments/{id}', { params: { path: { id } } }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.node(nodeId) }),
  });
}
