import '@/styles/base';
import '@/styles/editorPage.css';

import { throttle } from 'es-toolkit/compat';
import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';

import { SnackbarHost } from '@/components/Snackbar';

import { sendToApp } from './bridge';
import { EditorSession } from './EditorSession';
import type { PageConfig } from './protocol';
import { SessionContext } from './sessionContext';
import { SessionGate } from './SessionGate';

const ACTIVITY_INTERVAL_MS = 10_000;

interface EditorDefinition {
  /** Equals `SCHEMA_VERSION` of the server's format package. */
  schemaVersion: number;
  /** Rendered once the document is loaded. */
  Editor: ComponentType;
}

export function mountEditor({ schemaVersion, Editor }: EditorDefinition): void {
  const container = document.getElementById('root');
  if (!container?.dataset.config) throw new Error('The page has no #root with data-config');
  const session = new EditorSession(JSON.parse(container.dataset.config) as PageConfig);
  void session.open(schemaVersion);
  reportUserActivity();

  const page = (
    <SessionContext value={session}>
      <SessionGate>
        <Editor />
      </SessionGate>
      <SnackbarHost />
    </SessionContext>
  );
  const root = createRoot(container, {
    onUncaughtError: (error) => {
      reportError(error);
      if (session.store.getState().failure) return;
      session.store.setState({ failure: 'crashed' });
      root.render(page);
    },
  });
  root.render(page);
}

/** The app's idle timeout cannot see input inside its WebView. */
function reportUserActivity(): void {
  const sendActivity = throttle(() => sendToApp({ type: 'userActivity' }), ACTIVITY_INTERVAL_MS);
  for (const eventName of ['pointerdown', 'keydown', 'input']) {
    window.addEventListener(eventName, sendActivity, { capture: true, passive: true });
  }
}
