import { delay } from 'es-toolkit';

import type { EngineRequest, EngineResponse, WorkerMessage } from './protocol';

const RESTART_DELAY_MS = 3000;

/** Resolves to null if the engine hung or crashed. The next request must then load a workbook. */
export type RunEngine = (
  request: EngineRequest,
  timeoutMs: number,
) => Promise<EngineResponse | null>;

/** Runs the engine in a Web Worker, and replaces the worker when it hangs or crashes. */
export class EngineWorker {
  private startedWorker: Promise<Worker> | undefined;
  private readyWorker: Worker | undefined;

  /** Starts the download of the engine ahead of the first request. */
  start(): Promise<Worker> {
    this.startedWorker ??= startWorker();
    return this.startedWorker;
  }

  /** A ready worker receives the request synchronously, and calculates while the page renders. */
  readonly run: RunEngine = async (request, timeoutMs) => {
    const worker = (this.readyWorker ??= await this.start());
    worker.postMessage(request);
    const message = await receiveMessage(worker, timeoutMs);
    if (message.type === 'calculated') return message.response;
    worker.terminate();
    this.startedWorker = this.readyWorker = undefined;
    return null;
  };
}

/** Retries until the script and the WebAssembly module have loaded, which needs a connection. */
async function startWorker(): Promise<Worker> {
  for (;;) {
    const worker = new Worker(new URL('./worker.ts', import.meta.url), { type: 'module' });
    if ((await receiveMessage(worker)).type === 'ready') return worker;
    worker.terminate();
    await delay(RESTART_DELAY_MS);
  }
}

function receiveMessage(worker: Worker, timeoutMs?: number): Promise<WorkerMessage> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<WorkerMessage>((resolve) => {
    worker.onmessage = (event: MessageEvent<WorkerMessage>) => resolve(event.data);
    worker.onerror = () => resolve({ type: 'failed' });
    if (timeoutMs !== undefined) timer = setTimeout(() => resolve({ type: 'failed' }), timeoutMs);
  }).finally(() => clearTimeout(timer));
}
