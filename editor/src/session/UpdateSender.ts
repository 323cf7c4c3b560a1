import { mergeUpdates } from 'yjs';

import { MAX_UPDATE_BYTES } from './protocol';

interface UpdateSenderOptions {
  /** Resolves to true once the server has committed `update`. */
  transmitUpdate: (update: Uint8Array, baseSequence: number) => Promise<boolean>;
  /** Receives all unacknowledged edits as one update, or null if there are none. */
  onUnsentChange: (update: Uint8Array | null) => void;
}

/** Sends local edits in order, one request at a time, and keeps them until acknowledged. */
export class UpdateSender {
  private inFlightUpdate: Uint8Array | null = null;
  private queuedUpdate: Uint8Array | null = null;
  /** The document had all updates up to this one when the oldest queued edit was made. */
  private queuedBaseSequence = 0;

  constructor(private readonly options: UpdateSenderOptions) {}

  /** Returns false, and queues nothing, if the unsent edits would exceed `MAX_UPDATE_BYTES`. */
  enqueueUpdate(update: Uint8Array, baseSequence: number): boolean {
    const unsentBytes = (this.inFlightUpdate?.length ?? 0) + (this.queuedUpdate?.length ?? 0);
    if (unsentBytes + update.length > MAX_UPDATE_BYTES) return false;
    if (!this.queuedUpdate) this.queuedBaseSequence = baseSequence;
    this.queuedUpdate = combineUpdates(this.queuedUpdate, update);
    this.options.onUnsentChange(combineUpdates(this.inFlightUpdate, this.queuedUpdate));
    void this.flushQueue();
    return true;
  }

  /** Sends until the queue is empty or a request fails. Sending an update twice is harmless. */
  async flushQueue(): Promise<void> {
    while (this.queuedUpdate && !this.inFlightUpdate) {
      const update = this.queuedUpdate;
      const baseSequence = this.queuedBaseSequence;
      this.inFlightUpdate = update;
      this.queuedUpdate = null;
      const isCommitted = await this.options.transmitUpdate(update, baseSequence);
      this.inFlightUpdate = null;
      if (!isCommitted) {
        this.queuedUpdate = combineUpdates(update, this.queuedUpdate);
        this.queuedBaseSequence = baseSequence;
        return;
      }
      this.options.onUnsentChange(this.queuedUpdate);
    }
  }
}

function combineUpdates(first: Uint8Array | null, second: Uint8Array | null): Uint8Array | null {
  return first && second ? mergeUpdates([first, second]) : (first ?? second);
}
