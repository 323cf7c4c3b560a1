import { getUserColor } from '@app/infrastructure/theme/tokens';
import { throttle } from 'es-toolkit/compat';
import { fromBase64, toBase64 } from 'lib0/buffer';
import {
  applyAwarenessUpdate,
  encodeAwarenessUpdate,
  modifyAwarenessUpdate,
  removeAwarenessStates,
  type Awareness,
} from 'y-protocols/awareness';

import { SERVER_ORIGIN, type EditorSocket, type Person } from './protocol';

const PRESENCE_INTERVAL_MS = 120;

/** The `user` field of each co-editor's awareness state. */
export interface Participant extends Person {
  color: string;
}

export function createParticipant(person: Person): Participant {
  return { ...person, color: getUserColor(person.id) };
}

export function synchronizePresence(socket: EditorSocket, awareness: Awareness): void {
  const sendLocalState = throttle(() => {
    if (socket.connected) {
      socket.emit('presence', toBase64(encodeAwarenessUpdate(awareness, [awareness.clientID])));
    }
  }, PRESENCE_INTERVAL_MS);
  // Setting the state again raises its clock, so that clients that removed it accept it.
  const renewLocalState = (): void => awareness.setLocalState(awareness.getLocalState());

  awareness.on('update', (_changes: unknown, origin: unknown) => {
    if (origin === 'local') sendLocalState();
  });
  socket.on('connect', renewLocalState);
  socket.on('joined', renewLocalState);
  socket.on('presence', ({ socketId, user, awarenessUpdate }) => {
    // The server's name for the sender replaces whatever the sender wrote.
    const verifiedUpdate = modifyAwarenessUpdate(
      fromBase64(awarenessUpdate),
      (state: object | null) => state && { ...state, socketId, user: createParticipant(user) },
    );
    applyAwarenessUpdate(awareness, verifiedUpdate, SERVER_ORIGIN);
  });
  socket.on('left', (socketId) => {
    const clientIds = [...awareness.getStates()]
      .filter(([, state]) => state.socketId === socketId)
      .map(([clientId]) => clientId);
    removeAwarenessStates(awareness, clientIds, SERVER_ORIGIN);
  });
}
