import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Operation,
  type OperationResult,
  parseQueue,
  type Refusal,
  serializeQueue,
} from './operation';
import {
  completeOperation,
  discardOperation,
  findNextOperation,
  type Redirection,
  redirectOperation,
  setRefusal,
} from './queueTransitions';

/** Keeps the stored queue below the 2 MB that Android can read from one row. */
export const MAX_OPERATION_COUNT = 1500;
/** An operation that fails this often in a row is set aside, so that it blocks no other. */
const MAX_FAILURE_COUNT = 5;

export class QueueFullError extends Error {
  readonly code = 'queue_full';

  constructor() {
    super(`The queue already holds max_operation_count=${MAX_OPERATION_COUNT} operations.`);
  }
}

export type SendOutcome =
  | { type: 'applied'; result: OperationResult }
  /** The server has decided against the operation. */
  | { type: 'refused'; refusal: Refusal }
  /** The server has answered with an error of its own, which may pass. */
  | { type: 'failed'; refusal: Refusal }
  /** There was no answer. The operation may or may not have been applied. */
  | { type: 'unanswered' };

export interface QueueDependencies {
  readQueue: () => Promise<string | null>;
  writeQueue: (text: string) => Promise<void>;
  sendOperation: (operation: Operation, signal: AbortSignal) => Promise<SendOutcome>;
  computeRetryDelay: (retryCount: number) => number;
  /** Once it aborts, the queue neither sends nor writes. */
  signal: AbortSignal;
}

export interface QueueState {
  operations: readonly Operation[];
}

/** One user's unsent writes. Sends them one at a time, in order, until each has an answer. */
export class OperationQueue {
  readonly store: StoreApi<QueueState> = createStore<QueueState>(() => ({ operations: [] }));
  private lastUpdate: Promise<unknown> = Promise.resolve();
  private activeSend: { operationId: string; controller: AbortController } | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isReplaying = false;
  private retryCount = 0;
  private failureCount = 0;

  constructor(private readonly dependencies: QueueDependencies) {
    dependencies.signal.addEventListener('abort', () => {
      clearTimeout(this.retryTimer);
      this.activeSend?.controller.abort();
    });
  }

  get operations(): readonly Operation[] {
    return this.store.getState().operations;
  }

  async load(): Promise<void> {
    this.store.setState({ operations: parseQueue(await this.dependencies.readQueue()) });
  }

  /** Resolves once the operation is stored. */
  async enqueue(operation: Operation): Promise<void> {
    await this.update((operations) => {
      if (operations.length >= MAX_OPERATION_COUNT) throw new QueueFullError();
      return [...operations, operation];
    });
    void this.replay();
  }

  async retry(operationId: string): Promise<void> {
    await this.update((operations) => setRefusal(operations, operationId, null));
    void this.replay();
  }

  async redirect(operationId: string, redirection: Redirection): Promise<void> {
    await this.update((operations) => redirectOperation(operations, operationId, redirection));
    void this.replay();
  }

  /** Removes an operation with its dependents, and aborts it if it is being sent. */
  async discard(operationId: string): Promise<void> {
    await this.update((operations) => discardOperation(operations, operationId));
    if (this.activeSend?.operationId === operationId) this.activeSend.controller.abort();
    void this.replay();
  }

  /** Sends what can be sent now, without waiting for a scheduled retry. */
  async replay(): Promise<void> {
    if (this.isReplaying) return;
    clearTimeout(this.retryTimer);
    this.isReplaying = true;
    try {
      let operation = this.findSendableOperation();
      while (operation) {
        await this.processOperation(operation);
        const nextOperation = this.findSendableOperation();
        if (nextOperation?.id === operation.id) break;
        this.retryCount = 0;
        this.failureCount = 0;
        operation = nextOperation;
      }
    } finally {
      this.isReplaying = false;
      if (this.findSendableOperation()) this.scheduleRetry();
    }
  }

  private findSendableOperation(): Operation | undefined {
    return this.dependencies.signal.aborted ? undefined : findNextOperation(this.operations);
  }

  private async processOperation(operation: Operation): Promise<void> {
    const controller = new AbortController();
    this.activeSend = { operationId: operation.id, controller };
    const outcome = await this.dependencies.sendOperation(operation, controller.signal);
    this.activeSend = undefined;
    // If the outcome cannot be stored, the operation stays and is sent again with the same key.
    await Promise.allSettled([this.storeOutcome(operation, outcome)]);
  }

  private async storeOutcome(operation: Operation, outcome: SendOutcome): Promise<void> {
    if (outcome.type === 'unanswered') return;
    if (outcome.type === 'applied') {
      await this.update((operations) => completeOperation(operations, operation, outcome.result));
    } else if (outcome.type === 'refused' || ++this.failureCount >= MAX_FAILURE_COUNT) {
      await this.update((operations) => setRefusal(operations, operation.id, outcome.refusal));
    }
  }

  private scheduleRetry(): void {
    const delayMs = this.dependencies.computeRetryDelay(this.retryCount++);
    this.retryTimer = setTimeout(() => void this.replay(), delayMs);
  }

  /** Applies one change at a time, and shows it only after it has been stored. */
  private update(
    transition: (operations: readonly Operation[]) => readonly Operation[],
  ): Promise<void> {
    const update = this.lastUpdate.then(async () => {
      if (this.dependencies.signal.aborted) throw new Error('The operation queue is stopped.');
      const operations = transition(this.operations);
      await this.dependencies.writeQueue(serializeQueue(operations));
      this.store.setState({ operations });
    });
    this.lastUpdate = Promise.allSettled([update]);
    return update;
  }
}
