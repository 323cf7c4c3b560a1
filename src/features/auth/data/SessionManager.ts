import { createStore, type StoreApi } from 'zustand/vanilla';

import { BackgroundTask } from '@/infrastructure/api/BackgroundTask';
import { monitorConnectivity } from '@/infrastructure/api/connectivity';
import type { Session } from '@/infrastructure/api/session';
import type { AppServices } from '@/infrastructure/device/services';

import { exceedsIdleTimeout } from '../domain/idleTimeout';
import { openSession, type SessionEndReason } from './openSession';
import { loadSession, removeSession, saveSession, type StoredSession } from './storedSession';
import { revokeEndedToken, saveEndedToken } from './tokenRevocation';

export interface SessionState {
  session: Session | null;
  endReason: SessionEndReason | null;
}

/** Starts, restores and ends the device's one session. */
export class SessionManager {
  readonly store: StoreApi<SessionState> = createStore<SessionState>(() => ({
    session: null,
    endReason: null,
  }));
  private sessionController: AbortController | undefined;
  private readonly revocationTask: BackgroundTask;
  private cleanup: Promise<void> = Promise.resolve();

  /** All background work stops when `appSignal` aborts. */
  constructor(
    private readonly services: AppServices,
    private readonly appSignal: AbortSignal,
  ) {
    appSignal.addEventListener('abort', monitorConnectivity(services));
    appSignal.addEventListener('abort', () => this.sessionController?.abort());
    this.revocationTask = new BackgroundTask(() => revokeEndedToken(services), appSignal);
    this.revocationTask.requestRun();
  }

  async restoreSession(): Promise<void> {
    const stored = await loadSession(this.services);
    if (this.appSignal.aborted) return;
    if (!stored) {
      // The app may have been killed halfway through the last cleanup.
      await removeSession(this.services);
    } else if (exceedsIdleTimeout(Date.now() - stored.lastActiveAt, stored.isTrustedDevice)) {
      await this.endSession(stored.token, 'idle');
    } else {
      await this.activateSession(stored);
    }
  }

  async startSession(credentials: Omit<StoredSession, 'lastActiveAt'>): Promise<void> {
    await Promise.allSettled([this.cleanup]);
    const stored = { ...credentials, lastActiveAt: Date.now() };
    await saveSession(this.services, stored);
    await this.activateSession(stored);
  }

  endSession(token: string, endReason: SessionEndReason): Promise<void> {
    this.sessionController?.abort();
    this.store.setState({ session: null, endReason });
    this.cleanup = this.removeSessionData(token);
    return this.cleanup;
  }

  private async activateSession(stored: StoredSession): Promise<void> {
    this.sessionController = new AbortController();
    const { signal } = this.sessionController;
    const session = await openSession(this.services, stored, signal, (reason) => {
      // A late response to an earlier user's request must not end the current session.
      if (!signal.aborted) void this.endSession(stored.token, reason);
    });
    if (!signal.aborted) this.store.setState({ session, endReason: null });
  }

  private async removeSessionData(token: string): Promise<void> {
    await saveEndedToken(this.services, token);
    this.revocationTask.requestRun();
    await removeSession(this.services);
  }
}
