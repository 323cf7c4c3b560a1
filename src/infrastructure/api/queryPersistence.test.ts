import { createMemoryStore } from '../../../dev/testing/memoryStores';
import { UserStorage } from '../storage/UserStorage';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { persistQueries } from './queryPersistence';
import { setRefreshDelay } from './refreshQueries';

const REFRESH_DELAY_MS = 1000;
const queryKey = queryKeys.node('file');

async function startDelayedPersistence() {
  const queryClient = createQueryClient();
  const storage = new UserStorage(createMemoryStore(), 'cache', 'user');
  await persistQueries(queryClient, storage, new AbortController().signal);
  setRefreshDelay(queryClient, REFRESH_DELAY_MS);
  return { queryClient, storage };
}

test('changes within the refresh delay are stored in one write', async () => {
  const { queryClient, storage } = await startDelayedPersistence();
  const setItem = jest.spyOn(storage, 'setItem');

  queryClient.setQueryData(queryKey, { name: 'first.txt' });
  queryClient.setQueryData(queryKey, { name: 'second.txt' });
  await jest.advanceTimersByTimeAsync(REFRESH_DELAY_MS);

  expect(setItem.mock.calls).toEqual([[expect.any(String), expect.stringContaining('second.txt')]]);
});

test('a query that is removed within the refresh delay is not stored', async () => {
  const { queryClient, storage } = await startDelayedPersistence();

  queryClient.setQueryData(queryKey, { name: 'secret.txt' });
  queryClient.removeQueries({ queryKey });
  await jest.advanceTimersByTimeAsync(REFRESH_DELAY_MS);

  expect(await storage.listKeys('')).toEqual([]);
});
