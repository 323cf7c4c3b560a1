import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  cursorPagination,
  flattenPages,
  unwrapResponse,
  useApi,
} from '@/infrastructure/api/client';

export const assignmentKeys = {
  all: ['assignments'] as const,
  lists: ['assignments', 'lists'] as const,
};

export function useOpenAssignmentsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: [...assignmentKeys.lists, 'open'],
    queryFn: () => unwrapResponse(api.GET('/assignments')),
    select: (page) => page.items,
  });
}

export function useSpaceAssignmentsQuery(id: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...assignmentKeys.lists, 'space', id],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/spaces/{id}/assignments', { params: { path: { id }, query: { cursor } } }),
      ),
    ...cursorPagination,
    select: flattenPages,
  });
}

export function useAssignmentQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...assignmentKeys.all, 'detail', id],
    queryFn: () => unwrapResponse(api.GET('/assignments/{id}', { params: { path: { id } } })),
  });
}

/** Without a `submissionId`, the first request creates the student's submission. */
export function useOwnSubmissionQuery(assignmentId: string, submissionId: string | null) {
  const api = useApi();
  return useQuery({
    queryKey: [...assignmentKeys.all, 'ownSubmission', assignmentId],
    queryFn: () =>
      unwrapResponse(
        submissionId
          ? api.GET('/submissions/{id}', { params: { path: { id: submissionId } } })
          : api.PUT('/assignments/{id}/submission', { params: { path: { id: assignmentId } } }),
      ),
  });
}

export function useRosterQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...assignmentKeys.all, 'roster', id],
    queryFn: () =>
      unwrapResponse(api.GET('/assignments/{id}/submissions', { params: { path: { id } } })),
    select: (page) => page.items,
  });
}

export function useSubmissionQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...assignmentKeys.all, 'submission', id],
    queryFn: () => unwrapResponse(api.GET('/submissions/{id}', { params: { path: { id } } })),
    placeholderData: keepPreviousData,
  });
}
