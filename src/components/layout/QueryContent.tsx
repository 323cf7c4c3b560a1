import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isAccessError } from '@/infrastructure/api/ApiError';

import { ErrorState, OfflineState } from '../feedback/ErrorState';
import { Skeleton } from '../feedback/Skeleton';

/** The part of a TanStack Query result that decides which state a screen shows. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

/** Cached data outlives a failed refetch, except one that reports that access has ended. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isAccessError(query.error) ? undefined : query.data;
}

/** The skeleton, offline or error state of a query without visible data. */
export function QueryFallback({ query }: { query: QueryState }) {
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return query.fetchStatus === 'paused' ? <OfflineState /> : <Skeleton />;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const data = getVisibleData(query);
  return data === undefined ? <QueryFallback query={query} /> : children(data);
}
