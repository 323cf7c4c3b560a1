import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useSyncRuntime } from '@/features/sync/data/syncContext';
import { unwrapResponse, useApi } from '@/infrastructure/api/client';
import type { NodeCreation, NodeDetail } from '@/infrastructure/api/generated/schema';
import { queryKeys } from '@/infrastructure/api/queryKeys';
import { refreshQueries } from '@/infrastructure/api/refreshQueries';
import { useServices } from '@/infrastructure/device/services';

/** Creates one document. Its id is fixed, so a retry after a lost response adds no second one. */
export function useCreateDocumentMutation() {
  const api = useApi();
  const { nodeCache } = useSyncRuntime();
  const [id] = useState(useServices().createUuid);
  return useMutation({
    mutationFn: (document: Pick<NodeCreation, 'parentId' | 'name' | 'documentType'>) =>
      unwrapResponse(api.POST('/nodes', { body: { ...document, id, kind: 'officeDoc' } })),
    onSuccess: (node) => nodeCache.storeNode(node),
  });
}

/** Shows the new tags at once, and sends successive changes in order. */
export function useTagsMutation(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.node(id);
  const mutationKey = [...queryKey, 'tags'];
  return useMutation({
    mutationKey,
    scope: { id },
    mutationFn: (tags: string[]) =>
      api.PATCH('/nodes/{id}', { params: { path: { id } }, body: { tags } }),
    async onMutate(tags) {
      await queryClient.cancelQueries({ queryKey, exact: true });
      const previousNode = queryClient.getQueryData<NodeDetail>(queryKey);
      queryClient.setQueryData(queryKey, previousNode && { ...previousNode, tags });
      return previousNode;
    },
    onError: (_error, _tags, previousNode) => queryClient.setQueryData(queryKey, previousNode),
    onSettled() {
      const isLastChange = queryClient.isMutating({ mutationKey }) === 1;
      if (isLastChange) refreshQueries(queryClient);
    },
  });
}

export function useRescanMutation(id: string) {
  const api = useApi();
  const { nodeCache } = useSyncRuntime();
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/nodes/{id}/rescan', { params: { path: { id } } })),
    onSuccess: (node) => nodeCache.storeNode(node),
  });
}
