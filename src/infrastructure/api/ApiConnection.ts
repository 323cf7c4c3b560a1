import { onlineManager } from '@tanstack/react-query';
import createClient, { type Client } from 'openapi-fetch';

import type { AppServices } from '../device/services';
import type { FileTransfer, FileUpload } from '../storage/FileStore';
import { ApiError, hasErrorCode, parseApiError } from './ApiError';
import type { paths } from './generated/schema';

export const INACTIVITY_TIMEOUT_MS = 30_000;

export type ApiClient = Client<paths>;

export interface Credentials {
  token: string;
  /** Seconds since the last user input, so that background requests extend no session. */
  getIdleSeconds: () => number;
  onRejected: (error: ApiError) => void;
}

type ConnectionServices = Pick<AppServices, 'apiUrl' | 'fetch' | 'fileStore' | 'createUuid'>;
type SendRequest<Result> = (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>;

/** Sends the requests and file transfers of one session. Every failure is an `ApiError`. */
export class ApiConnection {
  readonly client: ApiClient;

  constructor(
    private readonly services: ConnectionServices,
    private readonly credentials?: Credentials,
  ) {
    this.client = createClient<paths>({
      baseUrl: services.apiUrl,
      fetch: (request) => this.fetchJson(request),
    });
  }

  /** `upload.url` is relative to the server's address. Resolves to the response's JSON. */
  uploadFile<Result>(upload: FileUpload): Promise<Result> {
    return this.sendRequest(upload.signal, async (signal, restartTimeout) => {
      const { status, body } = await this.services.fileStore.upload(
        this.prepareTransfer(upload, signal, restartTimeout),
      );
      if (status >= 300) throw parseApiError(status, body);
      return status === 204 ? undefined : JSON.parse(body);
    });
  }

  /** `download.url` is relative to the server's address. */
  async downloadFile(download: FileTransfer): Promise<{ uri: string; sizeBytes: number }> {
    // The file system reports no status for a failed download, so it says nothing on connectivity.
    return runWithTimeout(download.signal, (signal, restartTimeout) =>
      this.services.fileStore.download(this.prepareTransfer(download, signal, restartTimeout)),
    );
  }

  private fetchJson(request: Request): Promise<Response> {
    for (const [name, value] of Object.entries(this.buildSessionHeaders())) {
      if (!request.headers.has(name)) request.headers.set(name, value);
    }
    if (request.method !== 'GET' && !request.headers.has('Idempotency-Key')) {
      request.headers.set('Idempotency-Key', this.services.createUuid());
    }
    return this.sendRequest(request.signal, async (signal, restartTimeout) => {
      const response = await this.services.fetch(request, { signal });
      if (response.status === 204) return response;
      restartTimeout();
      // Parsing here puts the body under the timeout, and rejects a captive portal's HTML page.
      const body = await response.text();
      if (!response.ok) throw parseApiError(response.status, body);
      JSON.parse(body);
      return new Response(body, { status: response.status });
    });
  }

  private async sendRequest<Result>(
    signal: AbortSignal,
    send: SendRequest<Result>,
  ): Promise<Result> {
    try {
      const result = await runWithTimeout(signal, send);
      onlineManager.setOnline(true);
      return result;
    } catch (error) {
      if (error instanceof ApiError && !signal.aborted) onlineManager.setOnline(error.status !== 0);
      if (hasErrorCode(error, 'unauthenticated', 'account_disabled')) {
        this.credentials?.onRejected(error);
      }
      throw error;
    }
  }

  private prepareTransfer<Transfer extends FileTransfer>(
    transfer: Transfer,
    signal: AbortSignal,
    restartTimeout: () => void,
  ): Transfer {
    return {
      ...transfer,
      url: this.services.apiUrl + transfer.url,
      headers: { ...this.buildSessionHeaders(), ...transfer.headers },
      signal,
      onProgress: (transferredBytes) => {
        restartTimeout();
        transfer.onProgress(transferredBytes);
      },
    };
  }

  private buildSessionHeaders(): Record<string, string> {
    if (!this.credentials) return {};
    return {
      Authorization: `Bearer ${this.credentials.token}`,
      'X-Idle-Seconds': String(this.credentials.getIdleSeconds()),
    };
  }
}

/** Aborts `send` when `callerSignal` aborts or after `INACTIVITY_TIMEOUT_MS` without progress. */
async function runWithTimeout<Result>(
  callerSignal: AbortSignal,
  send: SendRequest<Result>,
): Promise<Result> {
  const timeoutController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => timeoutController.abort(), INACTIVITY_TIMEOUT_MS);
  }

  restartTimeout();
  try {
    return await send(AbortSignal.any([callerSignal, timeoutController.signal]), restartTimeout);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (callerSignal.aborted) throw new ApiError(0, 'cancelled', 'The caller aborted the request.');
    if (timeoutController.signal.aborted) {
      throw new ApiError(0, 'timeout', `No progress for timeout_ms=${INACTIVITY_TIMEOUT_MS}.`);
    }
    throw new ApiError(0, 'network_error', `No response from the API: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}
