import type { BulkQuotaUpdate, SchoolUpdate } from '@/infrastructure/api/generated/schema';
import { useApiMutation } from '@/infrastructure/api/useApiMutation';

import { ADMIN_QUERY_KEY } from './adminQueries';

export function useUpdateSchoolMutation(id: string) {
  return useApiMutation(ADMIN_QUERY_KEY, (api, body: SchoolUpdate) =>
    api.PATCH('/admin/schools/{id}', { params: { path: { id } }, body }),
  );
}

export function useConfirmSyncMutation() {
  return useApiMutation(ADMIN_QUERY_KEY, (api, id: string) =>
    api.POST('/admin/schools/{id}/directory-sync/confirm', { params: { path: { id } } }),
  );
}

export type QuotaSubject = Pick<BulkQuotaUpdate, 'userIds'> | { spaceId: string };

export function useSetQuotaMutation(subject: QuotaSubject) {
  return useApiMutation(ADMIN_QUERY_KEY, (api, quotaBytes: number) =>
    'spaceId' in subject
      ? api.PATCH('/admin/spaces/{id}', {
          params: { path: { id: subject.spaceId } },
          body: { quotaBytes },
        })
      : api.PATCH('/admin/users', { body: { ...subject, quotaBytes } }),
  );
}

export function useSignOutUserMutation() {
  return useApiMutation(ADMIN_QUERY_KEY, (api, id: string) =>
    api.DELETE('/admin/users/{id}/sessions', { params: { path: { id } } }),
  );
}

export function useDeleteStorageMutation() {
  return useApiMutation(ADMIN_QUERY_KEY, (api, id: string) =>
    api.DELETE('/admin/users/{id}/storage', { params: { path: { id } } }),
  );
}

export function useAssignManagerMutation(id: string) {
  return useApiMutation(ADMIN_QUERY_KEY, (api, userId: string) =>
    api.PUT('/admin/spaces/{id}/manager', { params: { path: { id } }, body: { userId } }),
  );
}

export function useRestoreSpaceMutation() {
  return useApiMutation(ADMIN_QUERY_KEY, (api, id: string) =>
    api.POST('/admin/spaces/{id}/restore', { params: { path: { id } } }),
  );
}

export function useRevokeLinkMutation() {
  return useApiMutation(ADMIN_QUERY_KEY, (api, id: string) =>
    api.DELETE('/admin/links/{id}', { params: { path: { id } } }),
  );
}
