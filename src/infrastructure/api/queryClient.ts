import {
  type Query,
  QueryCache,
  type QueryCacheNotifyEvent,
  QueryClient,
} from '@tanstack/react-query';

import { ApiError, isAccessError, isConnectionError } from './ApiError';
import { PERSISTED_KEY_ROOTS } from './queryKeys';

const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  const queryCache: QueryCache = new QueryCache({
    onError: (error, query) => {
      if (isAccessError(error)) dropInaccessibleData(queryCache, query, error);
    },
  });
  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: {
      // After a connection error the app is offline, so the retry pauses until the server is back.
      queries: { retry: shouldRetryQuery, retryDelay: 250 },
      mutations: { networkMode: 'always' },
    },
  });
  for (const keyRoot of PERSISTED_KEY_ROOTS) {
    queryClient.setQueryDefaults([keyRoot], { gcTime: Infinity });
  }
  return queryClient;
}

export function changesQueryData(event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated') return event.type === 'removed';
  return event.action.type === 'success' || event.action.type === 'setState';
}

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isServerError = error instanceof ApiError && error.status >= 500;
  return failureCount < MAX_RETRY_COUNT && (isConnectionError(error) || isServerError);
}

/** TanStack Query keeps the last data beside an error. Data that the user has lost must go. */
function dropInaccessibleData(
  queryCache: QueryCache,
  failedQuery: Pick<Query, 'queryKey'>,
  error: Error,
): void {
  for (const query of queryCache.findAll({ queryKey: failedQuery.queryKey })) {
    query.setState({ data: undefined, dataUpdatedAt: 0, status: 'error', error });
  }
}
