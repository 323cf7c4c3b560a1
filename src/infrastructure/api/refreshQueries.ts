import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { delay } from 'es-toolkit';

const scheduledQueries = new WeakSet<Query>();
const refreshDelays = new WeakMap<QueryClient, number>();

/** Makes refetches, polls and writes of the query cache wait for `delayMs`, which batches them. */
export function setRefreshDelay(queryClient: QueryClient, delayMs: number): void {
  refreshDelays.set(queryClient, delayMs);
}

export async function waitForRefreshDelay(queryClient: QueryClient): Promise<void> {
  const delayMs = refreshDelays.get(queryClient);
  if (delayMs) await delay(delayMs);
}

/**
 * Refetches the active queries under `queryKey`. Unlike `invalidateQueries`, it lets a running
 * request finish and then refetches once, so a burst of events cannot starve a list.
 */
export function refreshQueries(queryClient: QueryClient, queryKey: QueryKey = []): void {
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  for (const query of queryClient.getQueryCache().findAll({ queryKey, type: 'active' })) {
    if (!scheduledQueries.has(query)) void refetchWhenIdle(queryClient, query);
  }
}

async function refetchWhenIdle(queryClient: QueryClient, query: Query): Promise<void> {
  scheduledQueries.add(query);
  await waitForRefreshDelay(queryClient);
  await Promise.allSettled([query.promise]);
  scheduledQueries.delete(query);
  await queryClient.refetchQueries({ queryKey: query.queryKey, exact: true, type: 'active' });
}
