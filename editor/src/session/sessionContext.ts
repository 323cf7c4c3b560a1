import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { EditorSession } from './EditorSession';
import type { SessionState } from './sessionStore';

export const SessionContext = createContext<EditorSession | null>(null);

export function useEditorSession(): EditorSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useEditorSession was called outside of SessionContext');
  return session;
}

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useEditorSession().store, selectValue);
}

/** Can change while the editor is open. Nothing may write to the document while it is false. */
export function useIsEditable(): boolean {
  return useSessionState((state) => state.access === 'edit');
}
