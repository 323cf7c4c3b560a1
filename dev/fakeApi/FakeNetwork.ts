import type { AppServices } from '@/infrastructure/device/services';
import type { LiveEvent, LiveSocket } from '@/infrastructure/live/LiveSocket';
import type { FileStore } from '@/infrastructure/storage/FileStore';

import type { FakeRequest, FakeResponse, FakeServer } from './FakeServer';

/** `captivePortal` answers everything with a login page while the device reports a connection. */
export type NetworkCondition = 'online' | 'offline' | 'captivePortal';

type WriteFile = (path: string, bytes: Uint8Array) => Promise<void>;

/** One device's way to the fake server. */
export class FakeNetwork {
  private condition: NetworkCondition = 'online';
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(private readonly server: FakeServer) {}

  setCondition(condition: NetworkCondition): void {
    const isReported = [this.condition, condition].includes('offline');
    this.condition = condition;
    if (isReported) this.listeners.forEach((listener) => listener(condition !== 'offline'));
  }

  readonly subscribeToNetwork: AppServices['subscribeToNetwork'] = (listener) => {
    listener(this.condition !== 'offline');
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly fetch: AppServices['fetch'] = async (request, { signal }) => {
    const { method, url, headers } = request;
    const requestBody = await request.text();
    const { status, body } = await this.send({ method, url, headers, body: requestBody }, signal);
    return new Response(String(body) || null, { status });
  };

  /** The socket is always connected, and receives every event while the device is online. */
  readonly createSocket = (): LiveSocket => {
    let onChanged: ((event: LiveEvent) => void) | undefined;
    const receiveEvent = (event: LiveEvent) => {
      if (this.condition === 'online') onChanged?.(event);
    };
    this.server.eventListeners.add(receiveEvent);
    return {
      connected: true,
      on: (name: string, listener: (event: LiveEvent) => void) => {
        if (name === 'changed') onChanged = listener;
      },
      emit: () => {},
      connect: () => {},
      disconnect: () => this.server.eventListeners.delete(receiveEvent),
    };
  };

  /** Returns the `FileStore` transfers between `files` and the fake server. */
  createTransfers(
    files: Pick<FileStore, 'getUri' | 'readBytes'>,
    writeFile: WriteFile,
  ): Pick<FileStore, 'upload' | 'download'> {
    async function requireUri(path: string): Promise<string> {
      const uri = await files.getUri(path);
      if (!uri) throw new Error(`No file at path=${path}`);
      return uri;
    }

    return {
      upload: async ({ method, url, path, range, headers, signal, onProgress }) => {
        const { offset = 0, length = Number.MAX_SAFE_INTEGER } = range ?? {};
        const bytes = await files.readBytes(await requireUri(path), offset + length);
        const body = bytes.subarray(offset);
        onProgress(Math.floor(body.length / 2));
        const request = { method, url, headers: new Headers(headers), body };
        const response = await this.send(request, signal);
        return { status: response.status, body: String(response.body) };
      },
      download: async ({ url, path, headers, signal }) => {
        const request = { method: 'GET', url, headers: new Headers(headers), body: '' };
        const { status, body } = await this.send(request, signal);
        if (status !== 200) throw new Error(`The download failed with status=${status}`);
        const bytes = typeof body === 'string' ? new TextEncoder().encode(body) : body;
        await writeFile(path, bytes);
        return { uri: await requireUri(path), sizeBytes: bytes.length };
      },
    };
  }

  private async send(request: FakeRequest, signal: AbortSignal): Promise<FakeResponse> {
    if (this.condition === 'offline' || signal.aborted) throw new TypeError('The request failed.');
    if (this.condition === 'captivePortal') return { status: 200, body: '<html>Login</html>' };
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new TypeError('The request was aborted.')));
      this.server.respond(request).then(resolve, reject);
    });
  }
}
