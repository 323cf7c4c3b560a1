import loadIronCalc from '@ironcalc/wasm';

import { Engine } from './Engine';
import type { EngineRequest, WorkerMessage } from './protocol';

let engine: Engine | undefined;

function sendMessage(message: WorkerMessage): void {
  self.postMessage(message);
}

self.addEventListener('message', ({ data: { workbook, cells } }: MessageEvent<EngineRequest>) => {
  try {
    if (workbook) {
      engine?.free();
      engine = new Engine(workbook);
    }
    sendMessage(
      engine ? { type: 'calculated', response: engine.calculate(cells) } : { type: 'failed' },
    );
  } catch {
    // The page replaces this worker, because a panic leaves the module's memory undefined.
    sendMessage({ type: 'failed' });
  }
});

loadIronCalc().then(
  () => sendMessage({ type: 'ready' }),
  () => sendMessage({ type: 'failed' }),
);
