import { createStore, type StoreApi } from 'zustand';

import type { de } from '@/localization/locales/de';

import type { Access } from './protocol';

export type Failure = keyof typeof de.failures;

export interface SessionState {
  access: Access;
  isLoaded: boolean;
  isReconnecting: boolean;
  hasUnsentEdits: boolean;
  hasExportFailed: boolean;
  /** The paragraphs that a co-editor removed without having received what this user typed. */
  discardedTexts: string[];
  /** Replaces the editor with a message. */
  failure: Failure | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(access: Access): SessionStore {
  return createStore<SessionState>(() => ({
    access,
    isLoaded: false,
    isReconnecting: false,
    hasUnsentEdits: false,
    hasExportFailed: false,
    discardedTexts: [],
    failure: null,
  }));
}

/** Resolves to false if edits are still unacknowledged after `timeoutMs`. */
export function waitForAcknowledgement(store: SessionStore, timeoutMs: number): Promise<boolean> {
  if (!store.getState().hasUnsentEdits) return Promise.resolve(true);
  return new Promise((resolve) => {
    const timer = setTimeout(() => settle(false), timeoutMs);
    const unsubscribe = store.subscribe((state) => {
      if (!state.hasUnsentEdits) settle(true);
    });
    function settle(isAcknowledged: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(isAcknowledged);
    }
  });
}
