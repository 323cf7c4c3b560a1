import { onlineManager } from '@tanstack/react-query';

import { ApiConnection, INACTIVITY_TIMEOUT_MS } from './ApiConnection';

function createConnection({ fetch, upload, onRejected = () => {} }) {
  const services = {
    apiUrl: 'https://api.invalid',
    fetch,
    fileStore: { upload },
    createUuid: () => 'generated',
  };
  return new ApiConnection(services, { token: 'secret', getIdleSeconds: () => 42, onRejected });
}

const respondWithError = (status, code, details) => async () =>
  Response.json({ code, message: code, details }, { status });

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

beforeEach(() => onlineManager.setOnline(true));

it('sends the token, the idle time and an idempotency key with a write', async () => {
  const fetch = jest.fn(async () => new Response(null, { status: 204 }));

  await createConnection({ fetch }).client.POST('/auth/logout');

  expect(Object.fromEntries(fetch.mock.calls[0][0].headers)).toEqual({
    authorization: 'Bearer secret',
    'x-idle-seconds': '42',
    'idempotency-key': 'generated',
  });
});

it("throws the server's refusal with its details", async () => {
  const { client } = createConnection({
    fetch: respondWithError(413, 'quota_exceeded', { freeBytes: 1 }),
  });

  await expect(client.GET('/me')).rejects.toMatchObject({
    status: 413,
    code: 'quota_exceeded',
    details: { freeBytes: 1 },
  });
});

it.each([200, 401, 502, 511])('counts an HTML page with status %i as offline', async (status) => {
  const { client } = createConnection({ fetch: async () => new Response('<html>', { status }) });

  await expect(client.GET('/me')).rejects.toMatchObject({ code: 'network_error' });

  expect(onlineManager.isOnline()).toBe(false);
});

it("treats a proxy's HTML page with status 413 as a refusal", async () => {
  const connection = createConnection({ upload: async () => ({ status: 413, body: '<html>' }) });
  const transfer = { url: '/uploads', signal: new AbortController().signal };

  await expect(connection.uploadFile(transfer)).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});

it.each([
  ['unauthenticated', 1],
  ['invalid_password', 0],
])('reports code=%s as a rejected session %i times', async (code, expectedCount) => {
  const onRejected = jest.fn();
  const { client } = createConnection({ fetch: respondWithError(401, code), onRejected });

  await expect(client.GET('/me')).rejects.toMatchObject({ code });

  expect(onRejected).toHaveBeenCalledTimes(expectedCount);
});

it('times out after 30 seconds without a response', async () => {
  const { client } = createConnection({ fetch: (_request, { signal }) => rejectOnAbort(signal) });

  const failure = client.GET('/me').catch((error) => error);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await failure).toMatchObject({ code: 'timeout' });
});

it('lets a transfer run past the timeout while it makes progress', async () => {
  async function upload({ signal, onProgress }) {
    for (const sentBytes of [1, 2, 3]) {
      jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1);
      if (signal.aborted) throw new Error('The upload was aborted.');
      onProgress(sentBytes);
    }
    return { status: 200, body: '{"id": "node"}' };
  }
  const transfer = { url: '/uploads', signal: new AbortController().signal, onProgress: () => {} };

  await expect(createConnection({ upload }).uploadFile(transfer)).resolves.toEqual({ id: 'node' });
});

it('stays online when the caller cancels a request', async () => {
  const controller = new AbortController();
  const { client } = createConnection({ fetch: (_request, { signal }) => rejectOnAbort(signal) });

  const request = client.GET('/me', { signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  expect(onlineManager.isOnline()).toBe(true);
});
