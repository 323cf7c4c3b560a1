import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/infrastructure/api/ApiConnection';
import { unwrapResponse, useApi } from '@/infrastructure/api/client';
import type {
  Grantee,
  SpaceCreation,
  SpaceRole,
  SpaceUpdate,
} from '@/infrastructure/api/generated/schema';

type MemberReference = Pick<Grantee, 'id' | 'type'>;

/** A space's name and roles show in breadcrumbs and capabilities, so a write refreshes all. */
function useSpaceMutation<Variables, Result>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
  onSuccess?: () => void,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess,
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

export function useCreateSpaceMutation() {
  return useSpaceMutation((api, body: SpaceCreation) =>
    unwrapResponse(api.POST('/spaces', { body })),
  );
}

export function useUpdateSpaceMutation(id: string) {
  return useSpaceMutation((api, body: SpaceUpdate) =>
    api.PATCH('/spaces/{id}', { params: { path: { id } }, body }),
  );
}

/** Calls `onDeleted` even if the live update has already removed the space from the screen. */
export function useDeleteSpaceMutation(onDeleted: () => void) {
  return useSpaceMutation(
    (api, id: string) => api.DELETE('/spaces/{id}', { params: { path: { id } } }),
    onDeleted,
  );
}

/** Adds the members, or changes the role of those that the space already has. */
export function useSetRoleMutation(id: string) {
  return useSpaceMutation(
    async (api, { members, role }: { members: MemberReference[]; role: SpaceRole }) => {
      for (const member of members) {
        if (member.type === 'user') {
          await api.PUT('/spaces/{id}/members/{userId}', {
            params: { path: { id, userId: member.id } },
            body: { role },
          });
        } else if (role !== 'manager') {
          await api.PUT('/spaces/{id}/groups/{groupId}', {
            params: { path: { id, groupId: member.id } },
            body: { role },
          });
        } else {
          throw new Error(`A group cannot be a manager: groupId=${member.id}`);
        }
      }
    },
  );
}

export function useRemoveMemberMutation(id: string) {
  return useSpaceMutation((api, member: MemberReference) =>
    member.type === 'user'
      ? api.DELETE('/spaces/{id}/members/{userId}', { params: { path: { id, userId: member.id } } })
      : api.DELETE('/spaces/{id}/groups/{groupId}', {
          params: { path: { id, groupId: member.id } },
        }),
  );
}

export function useRenewGroupMutation(id: string) {
  return useSpaceMutation((api, groupId: string) =>
    api.POST('/spaces/{id}/groups/{groupId}/renew', { params: { path: { id, groupId } } }),
  );
}
