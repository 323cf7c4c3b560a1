import { ApiConnection } from '@/infrastructure/api/ApiConnection';
import { subscribeToResume } from '@/infrastructure/api/connectivity';
import { createQueryClient } from '@/infrastructure/api/queryClient';
import { persistQueries } from '@/infrastructure/api/queryPersistence';
import type { Session } from '@/infrastructure/api/session';
import type { AppServices } from '@/infrastructure/device/services';
import { UserStorage } from '@/infrastructure/storage/UserStorage';

import { exceedsIdleTimeout } from '../domain/idleTimeout';
import { LAST_ACTIVITY_KEY, type StoredSession } from './storedSession';

const IDLE_CHECK_INTERVAL_MS = 10_000;
/** Input within this time of the last recorded one is not recorded again. */
const ACTIVITY_RESOLUTION_MS = 5000;

export type SessionEndReason = 'signedOut' | 'idle' | 'revoked' | 'disabled';

/** Builds a user's connection, cache and idle timeout. They live until `signal` aborts. */
export async function openSession(
  services: AppServices,
  storedSession: StoredSession,
  signal: AbortSignal,
  onEnd: (reason: SessionEndReason) => void,
): Promise<Session> {
  const { token, user, isTrustedDevice } = storedSession;
  const cacheStorage = new UserStorage(services.keyValueStore, 'cache', user.id, signal);
  const unsentStorage = new UserStorage(services.keyValueStore, 'unsent', user.id);
  let { lastActiveAt } = storedSession;

  function checkIdleTimeout(): void {
    if (exceedsIdleTimeout(Date.now() - lastActiveAt, isTrustedDevice)) onEnd('idle');
  }

  function recordUserActivity(): void {
    // Timers stop while the device sleeps; the first touch afterwards must not revive the session.
    checkIdleTimeout();
    if (Math.abs(Date.now() - lastActiveAt) < ACTIVITY_RESOLUTION_MS) return;
    lastActiveAt = Date.now();
    void cacheStorage.setItem(LAST_ACTIVITY_KEY, String(lastActiveAt));
  }

  const idleTimer = setInterval(checkIdleTimeout, IDLE_CHECK_INTERVAL_MS);
  subscribeToResume(checkIdleTimeout, signal);
  signal.addEventListener('abort', () => clearInterval(idleTimer));

  const connection = new ApiConnection(services, {
    token,
    getIdleSeconds: () => Math.max(0, Math.floor((Date.now() - lastActiveAt) / 1000)),
    onRejected: (error) => onEnd(error.code === 'account_disabled' ? 'disabled' : 'revoked'),
  });
  const queryClient = createQueryClient();
  await persistQueries(queryClient, cacheStorage, signal);

  return {
    token,
    user,
    isTrustedDevice,
    connection,
    queryClient,
    cacheStorage,
    unsentStorage,
    signal,
    recordUserActivity,
  };
}
