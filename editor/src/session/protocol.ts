/** What the server's `ranzen.editing` package and the page exchange. */
import type { Socket } from 'socket.io-client';

/** `live` has a socket and presence. `preview` and `public` are read-only renderings. */
export type EditorMode = 'live' | 'preview' | 'public';

export type Access = 'edit' | 'view' | 'storageFull' | 'replacementPending' | 'replaced' | 'none';

export interface Person {
  id: string;
  name: string;
}

/** The JSON that the server embeds in the page. */
export interface PageConfig {
  mode: EditorMode;
  fileName: string;
  generationId: string;
  access: Access;
  canComment: boolean;
  user: Person | null;
  /** Authenticates the page's requests and its socket, for this document only. */
  token: string;
}

export interface DocumentStatus {
  access: Access;
  /** Number of the newest committed update. */
  sequence: number;
  hasExportFailed: boolean;
}

export interface PresenceMessage {
  socketId: string;
  user: Person;
  awarenessUpdate: string;
}

type Acknowledge<Result> = (response: Result | { error: string }) => void;

interface ServerEvents {
  status: (status: DocumentStatus) => void;
  update: (message: { sequence: number; update: string }) => void;
  presence: (message: PresenceMessage) => void;
  joined: () => void;
  left: (socketId: string) => void;
}

// Updates are base64 text, because Socket.IO sends a binary argument as a second frame.
interface ClientEvents {
  /** `discardedTexts` are those that the update deletes with characters from after `baseSequence`. */
  update: (
    update: string,
    baseSequence: number,
    acknowledge: Acknowledge<{ sequence: number; discardedTexts?: string[] }>,
  ) => void;
  sync: (
    stateVector: Uint8Array,
    acknowledge: Acknowledge<{ sequence: number; update: ArrayBuffer }>,
  ) => void;
  presence: (awarenessUpdate: string) => void;
}

export type EditorSocket = Socket<ServerEvents, ClientEvents>;

export const MAX_UPDATE_BYTES = 15_000_000;
export const ACKNOWLEDGEMENT_TIMEOUT_MS = 30_000;

/** The Yjs transaction origin of everything that comes from the server. */
export const SERVER_ORIGIN = Symbol('server');
