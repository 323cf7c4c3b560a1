import { debounce } from 'es-toolkit/compat';
import { io } from 'socket.io-client';

import type { EditorSocket } from './protocol';
import type { Failure, SessionStore } from './sessionStore';

const RECONNECT_DELAY_MS = 2000;
/** The server sends a status every 4 s, so this long a silence means a lost connection. */
const SILENCE_TIMEOUT_MS = 12_000;

const FAILURES_BY_REFUSAL: Record<string, Failure> = {
  unauthenticated: 'access_lost',
  not_found: 'access_lost',
  document_full: 'document_full',
  schema_mismatch: 'crashed',
};

/** Returns a socket that, once connected, reconnects until the server refuses it for good. */
export function createEditorSocket(
  credentials: { token: string; schemaVersion: number },
  store: SessionStore,
): EditorSocket {
  const socket: EditorSocket = io('/editor', {
    auth: credentials,
    autoConnect: false,
    transports: ['websocket'],
    timeout: SILENCE_TIMEOUT_MS,
    reconnectionDelay: 300,
    reconnectionDelayMax: RECONNECT_DELAY_MS,
  });
  const showReconnecting = (): void => store.setState({ isReconnecting: true });
  const handleConnectionLoss = (): void => {
    showReconnecting();
    // Socket.IO does not reconnect by itself after the server closed or refused the socket.
    if (!socket.active) setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  };

  socket.on('status', debounce(showReconnecting, SILENCE_TIMEOUT_MS));
  socket.on('disconnect', handleConnectionLoss);
  socket.on('connect_error', (error) => {
    const failure = FAILURES_BY_REFUSAL[error.message];
    if (failure) store.setState({ failure });
    else handleConnectionLoss();
  });
  return socket;
}
