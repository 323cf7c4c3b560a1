import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  cursorPagination,
  flattenPages,
  unwrapResponse,
  useApi,
  type Page,
} from '@/infrastructure/api/client';
import type {
  AuditAction,
  Role,
  ScanReason,
  UserState,
} from '@/infrastructure/api/generated/schema';

export const ADMIN_QUERY_KEY = ['admin'] as const;
const MAX_PAGE_SIZE = 1000;

export interface UserFilters {
  q?: string;
  role?: Role;
  groupId?: string;
  state?: UserState;
}

/** `data` holds the items of all loaded pages. */
function useAdminListQuery<Item>(
  key: readonly unknown[],
  requestPage: (cursor: string | undefined) => Promise<{ data?: Page<Item> }>,
) {
  return useInfiniteQuery({
    queryKey: [...ADMIN_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => unwrapResponse(requestPage(pageParam)),
    ...cursorPagination,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useSchoolQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...ADMIN_QUERY_KEY, id, 'settings'],
    queryFn: () => unwrapResponse(api.GET('/admin/schools/{id}', { params: { path: { id } } })),
    // The settings form starts from this value, so it must not come from an earlier visit.
    gcTime: 0,
  });
}

export function useSchoolOverviewQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...ADMIN_QUERY_KEY, id, 'overview'],
    queryFn: () =>
      unwrapResponse(api.GET('/admin/schools/{id}/overview', { params: { path: { id } } })),
  });
}

export function useSchoolUsersQuery(id: string, filters: UserFilters) {
  const api = useApi();
  return useAdminListQuery([id, 'users', filters], (cursor) =>
    api.GET('/admin/schools/{id}/users', {
      params: { path: { id }, query: { ...filters, cursor } },
    }),
  );
}

export function useSchoolGroupsQuery(id: string) {
  const api = useApi();
  return useAdminListQuery([id, 'groups'], (cursor) =>
    api.GET('/admin/schools/{id}/groups', {
      params: { path: { id }, query: { cursor, limit: MAX_PAGE_SIZE } },
    }),
  );
}

export function useSchoolSpacesQuery(id: string, q: string) {
  const api = useApi();
  return useAdminListQuery([id, 'spaces', q], (cursor) =>
    api.GET('/admin/schools/{id}/spaces', { params: { path: { id }, query: { q, cursor } } }),
  );
}

export function useSchoolLinksQuery(id: string, q: string) {
  const api = useApi();
  return useAdminListQuery([id, 'links', q], (cursor) =>
    api.GET('/admin/schools/{id}/links', { params: { path: { id }, query: { q, cursor } } }),
  );
}

export function useScanEventsQuery(id: string, filters: { q: string; reason?: ScanReason }) {
  const api = useApi();
  return useAdminListQuery([id, 'scanEvents', filters], (cursor) =>
    api.GET('/admin/schools/{id}/scan-events', {
      params: { path: { id }, query: { ...filters, cursor } },
    }),
  );
}

export function useAuditEventsQuery(id: string, filters: { q: string; action?: AuditAction }) {
  const api = useApi();
  return useAdminListQuery([id, 'auditEvents', filters], (cursor) =>
    api.GET('/admin/schools/{id}/audit-events', {
      params: { path: { id }, query: { ...filters, cursor } },
    }),
  );
}
