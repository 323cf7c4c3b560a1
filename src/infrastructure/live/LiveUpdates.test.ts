import { QueryObserver } from '@tanstack/react-query';
import { EventEmitter } from 'node:events';

import { createQueryClient } from '../api/queryClient';
import { setRefreshDelay } from '../api/refreshQueries';
import { LiveUpdates } from './LiveUpdates';

const FOLDER = { topic: 'node', id: 'folder' };

/** Starts live updates with one folder's list on screen. */
async function showFolder() {
  const server = new EventEmitter();
  const socket = {
    connected: true,
    on: (name, listener) => server.on(name, listener),
    emit: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
  };
  const queryClient = createQueryClient();
  const controller = new AbortController();
  new LiveUpdates(socket, queryClient, controller.signal);
  const fetchList = jest.fn(async () => []);
  const options = { queryKey: ['node', 'folder', 'children'], queryFn: fetchList };
  const closeScreen = new QueryObserver(queryClient, options).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  fetchList.mockClear();
  return { server, socket, queryClient, controller, fetchList, closeScreen };
}

it('is subscribed to a node only while one of its queries is on screen', async () => {
  const { socket, closeScreen } = await showFolder();

  closeScreen();

  expect(socket.emit.mock.calls).toEqual([
    ['subscribe', FOLDER],
    ['unsubscribe', FOLDER],
  ]);
});

it.each([
  [FOLDER, 1],
  [{ topic: 'user', id: 'me' }, 1],
  [{ topic: 'node', id: 'other' }, 0],
  [{ topic: 'notifications', id: 'me' }, 0],
])('answers the event %j with %i requests for the list', async (event, expectedCount) => {
  const { server, fetchList } = await showFolder();

  server.emit('changed', event);
  await jest.advanceTimersByTimeAsync(0);

  expect(fetchList).toHaveBeenCalledTimes(expectedCount);
});

it('refetches once more for all events that arrive during a request', async () => {
  const { server, fetchList } = await showFolder();
  fetchList.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, [])));

  for (let count = 0; count < 20; count++) {
    server.emit('changed', FOLDER);
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.advanceTimersByTimeAsync(5000);

  expect(fetchList).toHaveBeenCalledTimes(2);
});

it('collects the events within the refresh delay into one request', async () => {
  const { server, queryClient, fetchList } = await showFolder();
  setRefreshDelay(queryClient, 1000);

  server.emit('changed', FOLDER);
  await jest.advanceTimersByTimeAsync(500);
  server.emit('changed', FOLDER);
  await jest.advanceTimersByTimeAsync(5000);

  expect(fetchList).toHaveBeenCalledTimes(1);
});

it('subscribes again and catches up after a reconnect', async () => {
  const { server, socket, fetchList } = await showFolder();
  socket.emit.mockClear();

  server.emit('connect');
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.emit.mock.calls).toEqual([['subscribe', FOLDER]]);
  expect(fetchList).toHaveBeenCalledTimes(1);
});

it('makes up for a lost event within a minute', async () => {
  const { fetchList } = await showFolder();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(fetchList).toHaveBeenCalledTimes(1);
});

it('closes the socket when the session ends', async () => {
  const { socket, controller } = await showFolder();

  controller.abort();

  expect(socket.disconnect).toHaveBeenCalled();
});
