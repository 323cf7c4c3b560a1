import { onlineManager } from '@tanstack/react-query';

import { ApiError } from './ApiError';
import { computeBackoffDelay } from './backoff';
import { subscribeToResume } from './connectivity';

/** Collects the requests of one burst of events into one run. */
const START_DELAY_MS = 250;

/**
 * Runs a job that needs the server: one run at a time, only while online, and again on reconnect
 * and foreground. A run that fails or reports `unfinished` is repeated with backoff.
 */
export class BackgroundTask {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRequested = false;
  private isRunning = false;
  private repeatCount = 0;

  constructor(
    private readonly runJob: () => Promise<'unfinished' | void>,
    private readonly signal: AbortSignal,
  ) {
    subscribeToResume(() => this.requestRun(), signal);
    signal.addEventListener('abort', () => clearTimeout(this.timer));
  }

  requestRun(): void {
    if (this.isRequested) return;
    this.isRequested = true;
    this.repeatCount = 0;
    if (!this.isRunning) this.scheduleRun(START_DELAY_MS);
  }

  /** Requests a run now and after each interval. */
  runPeriodically(intervalMs: number): void {
    const interval = setInterval(() => this.requestRun(), intervalMs);
    this.signal.addEventListener('abort', () => clearInterval(interval));
    this.requestRun();
  }

  private scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.signal.aborted) this.timer = setTimeout(() => void this.executeRun(), delayMs);
  }

  private async executeRun(): Promise<void> {
    this.isRequested = false;
    if (!onlineManager.isOnline()) return;
    this.isRunning = true;
    let isFinished = false;
    try {
      isFinished = (await this.runJob()) !== 'unfinished';
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    } finally {
      this.isRunning = false;
      if (this.isRequested) this.scheduleRun(START_DELAY_MS);
      else if (!isFinished) this.scheduleRun(computeBackoffDelay(this.repeatCount++));
    }
  }
}
