import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { AppServices } from '../device/services';
import { ApiConnection } from './ApiConnection';
import { computeBackoffDelay } from './backoff';

/** True while the server answers. A captive portal or an unreachable server counts as offline. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** Calls `listener` on each reconnect and each return to the foreground until `signal` aborts. */
export function subscribeToResume(listener: () => void, signal: AbortSignal): void {
  for (const manager of [onlineManager, focusManager]) {
    const unsubscribe = manager.subscribe((isActive) => {
      if (isActive) listener();
    });
    signal.addEventListener('abort', unsubscribe);
  }
}

/**
 * Feeds TanStack Query's online and focus state. Each request reports whether the server answered;
 * while it does not, this probes it with backoff. Returns the function that stops monitoring.
 */
export function monitorConnectivity(services: AppServices): () => void {
  const { client } = new ApiConnection(services);
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function probeServer(): void {
    // The connection publishes the outcome to onlineManager.
    if (!onlineManager.isOnline()) client.GET('/health').catch(() => undefined);
  }

  function scheduleProbe(failureCount: number): void {
    probeTimer = setTimeout(() => {
      scheduleProbe(failureCount + 1);
      probeServer();
    }, computeBackoffDelay(failureCount));
  }

  onlineManager.setOnline(true);
  const unsubscribeFromOnlineState = onlineManager.subscribe((isOnline) => {
    clearTimeout(probeTimer);
    if (!isOnline) scheduleProbe(0);
  });
  const unsubscribeFromNetwork = services.subscribeToNetwork((isConnected) => {
    if (isConnected) probeServer();
    else onlineManager.setOnline(false);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') probeServer();
  });

  return () => {
    clearTimeout(probeTimer);
    unsubscribeFromOnlineState();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
