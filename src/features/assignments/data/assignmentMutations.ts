import type { AssignmentCreation, AssignmentUpdate } from '@/infrastructure/api/generated/schema';
import { useApiMutation } from '@/infrastructure/api/useApiMutation';

import { assignmentKeys } from './assignmentQueries';

export function useCreateAssignmentMutation(id: string) {
  return useApiMutation(assignmentKeys.all, (api, body: AssignmentCreation) =>
    api.POST('/spaces/{id}/assignments', { params: { path: { id } }, body }),
  );
}

export function useUpdateAssignmentMutation(id: string) {
  return useApiMutation(assignmentKeys.all, (api, body: AssignmentUpdate) =>
    api.PATCH('/assignments/{id}', { params: { path: { id } }, body }),
  );
}

export function useDeleteAssignmentMutation() {
  return useApiMutation(assignmentKeys.lists, (api, id: string) =>
    api.DELETE('/assignments/{id}', { params: { path: { id } } }),
  );
}

/** The mutation's variable is the id of the submission. */
export function useSubmissionMutation(action: 'submit' | 'withdraw' | 'return') {
  return useApiMutation(assignmentKeys.all, (api, id: string) =>
    api.POST(`/submissions/{id}/${action}`, { params: { path: { id } } }),
  );
}
