import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import type { Query, QueryClient } from '@tanstack/react-query';

import type { UserStorage } from '../storage/UserStorage';
import { changesQueryData } from './queryClient';
import { PERSISTED_KEY_ROOTS } from './queryKeys';
import { waitForRefreshDelay } from './refreshQueries';

/** Raise it when a response changes so that the app cannot show older data. */
const FORMAT_VERSION = '1';
const KEY_PREFIX = 'query';
/** Android cannot read an AsyncStorage row of more than about 2 MB. */
const MAX_ROW_LENGTH = 1_200_000;
const MAX_QUERY_COUNT = 500;

/** Restores the stored queries, then stores each change, one row per query, until `signal` aborts. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: UserStorage,
  signal: AbortSignal,
): Promise<void> {
  const persister = experimental_createQueryPersister({
    prefix: KEY_PREFIX,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    storage: {
      getItem: (key) => storage.getItem(key),
      setItem: (key, value) =>
        value.length > MAX_ROW_LENGTH ? storage.removeItem(key) : storage.setItem(key, value),
      removeItem: (key) => storage.removeItem(key),
      entries: () => storage.listEntries(KEY_PREFIX),
    },
  });
  await persister.restoreQueries(queryClient);
  await queryClient.invalidateQueries();

  const changedQueries = new Set<Query>();
  async function scheduleWrite(query: Query): Promise<void> {
    changedQueries.add(query);
    await waitForRefreshDelay(queryClient);
    if (changedQueries.delete(query)) await persister.persistQuery(query);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const query: Query = event.query;
    if (!changesQueryData(event) || !PERSISTED_KEY_ROOTS.includes(query.queryKey[0])) return;
    if (event.type === 'removed' || query.state.data === undefined) {
      changedQueries.delete(query);
      void storage.removeItem(`${KEY_PREFIX}-${query.queryHash}`);
    } else if (!changedQueries.has(query)) {
      void scheduleWrite(query);
    }
  });
  signal.addEventListener('abort', unsubscribe);
  evictOldestQueries(queryClient);
}

function evictOldestQueries(queryClient: QueryClient): void {
  const queryCache = queryClient.getQueryCache();
  const newestFirst = queryCache
    .getAll()
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
  for (const query of newestFirst.slice(MAX_QUERY_COUNT)) {
    queryCache.remove(query);
  }
}
