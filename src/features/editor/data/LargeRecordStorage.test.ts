import { UserStorage } from '@/infrastructure/storage/UserStorage';

import { createMemoryStore } from '../../../../dev/testing/memoryStores';
import { LargeRecordStorage, MAX_ROW_LENGTH } from './LargeRecordStorage';

const LARGE_RECORD = { text: 'a'.repeat(2 * MAX_ROW_LENGTH) };
const OTHER_LARGE_RECORD = { text: 'b'.repeat(2 * MAX_ROW_LENGTH) };

function createDevice() {
  const rows = new Map<string, string>();
  const keyValueStore = createMemoryStore(rows);
  const openStorage = () =>
    new LargeRecordStorage<{ text: string }>(
      new UserStorage(keyValueStore, 'unsent', 'user'),
      'edits/',
    );
  const loadRecord = async () => (await openStorage().loadRecords()).get('page');
  return { rows, keyValueStore, storage: openStorage(), loadRecord };
}

async function interruptSecondWrite() {
  const device = createDevice();
  await device.storage.setRecord('page', LARGE_RECORD);
  const rowCount = device.rows.size;
  const { setItem } = device.keyValueStore;
  jest
    .spyOn(device.keyValueStore, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('app ended'));
  await expect(device.storage.setRecord('page', OTHER_LARGE_RECORD)).rejects.toThrow('app ended');
  return { ...device, rowCount };
}

it('writes no row above the limit', async () => {
  const { rows, storage } = createDevice();

  await storage.setRecord('page', LARGE_RECORD);

  expect(Math.max(...[...rows.values()].map((row) => row.length))).toBe(MAX_ROW_LENGTH);
});

it('loads the last of several overlapping writes', async () => {
  const { storage, loadRecord } = createDevice();

  const records = [LARGE_RECORD, { text: 'c' }, OTHER_LARGE_RECORD];
  await Promise.all(records.map((record) => storage.setRecord('page', record)));

  expect(await loadRecord()).toEqual(OTHER_LARGE_RECORD);
});

it('loads a record that an earlier release stored in one large row', async () => {
  const { rows, loadRecord } = createDevice();

  rows.set('unsent/user/edits/page', JSON.stringify(LARGE_RECORD));

  expect(await loadRecord()).toEqual(LARGE_RECORD);
});

it('splits no character between two rows', async () => {
  const { rows, storage } = createDevice();

  await storage.setRecord('page', { text: '🐕'.repeat(MAX_ROW_LENGTH) });

  expect([...rows.values()].some((row) => /\p{Surrogate}/u.test(row))).toBe(false);
});

it('keeps the previous record when a write is interrupted', async () => {
  const { loadRecord } = await interruptSecondWrite();

  expect(await loadRecord()).toEqual(LARGE_RECORD);
});

it('removes the parts of an interrupted write at the next start', async () => {
  const { rows, rowCount, loadRecord } = await interruptSecondWrite();

  await loadRecord();

  expect(rows.size).toBe(rowCount);
});

it('removes all rows of a record', async () => {
  const { rows, storage } = createDevice();
  await storage.setRecord('page', LARGE_RECORD);
  await storage.setRecord('page', OTHER_LARGE_RECORD);

  await storage.setRecord('page', undefined);

  expect(rows.size).toBe(0);
});
