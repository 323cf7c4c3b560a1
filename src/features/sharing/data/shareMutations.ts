import { useMutation, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse, useApi } from '@/infrastructure/api/client';
import type { Grantee, SharePermission, ShareUpdate } from '@/infrastructure/api/generated/schema';

type NewShareOptions = ShareUpdate & { permission: SharePermission };

function useShareMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // The share lists change, and so does the marker on the node's row in its folder.
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: ['node'] });
      void queryClient.invalidateQueries({ queryKey: ['shared'] });
    },
  });
}

export function useShareWithGranteesMutation(nodeId: string) {
  const api = useApi();
  return useShareMutation(async (request: { grantees: Grantee[]; options: NewShareOptions }) => {
    for (const grantee of request.grantees) {
      await api.POST('/nodes/{id}/shares', {
        params: { path: { id: nodeId } },
        body: { ...request.options, granteeType: grantee.type, granteeId: grantee.id },
      });
    }
  });
}

export function useCreateLinkMutation(nodeId: string) {
  const api = useApi();
  return useShareMutation((options: NewShareOptions) =>
    unwrapResponse(
      api.POST('/nodes/{id}/shares', {
        params: { path: { id: nodeId } },
        body: { ...options, granteeType: 'link' },
      }),
    ),
  );
}

export function useUpdateShareMutation(shareId: string) {
  const api = useApi();
  return useShareMutation((body: ShareUpdate) =>
    api.PATCH('/shares/{id}', { params: { path: { id: shareId } }, body }),
  );
}

export function useRenewShareMutation() {
  const api = useApi();
  return useShareMutation((id: string) =>
    api.POST('/shares/{id}/renew', { params: { path: { id } } }),
  );
}

export function useRevokeShareMutation() {
  const api = useApi();
  return useShareMutation((id: string) => api.DELETE('/shares/{id}', { params: { path: { id } } }));
}
