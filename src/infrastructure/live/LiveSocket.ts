/** Names a resource whose data has changed. It never carries the data itself. */
export interface LiveEvent {
  topic: string;
  id: string;
}

/** The part of a Socket.IO client that live updates use. */
export interface LiveSocket {
  readonly connected: boolean;
  on(event: 'connect' | 'disconnect' | 'connect_error', listener: () => void): unknown;
  on(event: 'changed', listener: (event: LiveEvent) => void): unknown;
  emit(event: 'subscribe' | 'unsubscribe', resource: LiveEvent): unknown;
  connect(): unknown;
  disconnect(): unknown;
}
