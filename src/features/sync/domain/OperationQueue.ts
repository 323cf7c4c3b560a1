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
/** The results of this period share one write and one render, while the replay goes on. */
export const RESULT_BATCH_DURATION_MS = 500;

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
  /** Runs before applied operations leave the queue, so that no node disappears from view. */
  showResults: () => Promise<void>;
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
  /** Applied, but still in the stored queue. A restart sends them again with the same keys. */
  private readonly unstoredResults: (Operation & { result: OperationResult })[] = [];
  private storeTimer: ReturnType<typeof setTimeout> | undefined;
  private isReplaying = false;
  private retryCount = 0;
  private failureCount = 0;

  constructor(private readonly dependencies: QueueDependencies) {
    dependencies.signal.addEventListener('abort', () => {
      clearTimeout(this.retryTimer);
      clearTimeout(this.storeTimer);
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
      while (this.hasSendableOperation() && (await this.runReplayStep())) {
        this.retryCount = 0;
        this.failureCount = 0;
      }
    } finally {
      this.isReplaying = false;
      if (this.hasSendableOperation()) this.scheduleRetry();
    }
  }

  private hasSendableOperation(): boolean {
    return !this.dependencies.signal.aborted && findNextOperation(this.operations) !== undefined;
  }

  /** Resolves to false if the step has to be repeated after a delay. */
  private async runReplayStep(): Promise<boolean> {
    const operation = this.findUnappliedOperation();
    // `completeOperation` rewrites the later operations on a node, so they wait for it.
    const isRebased = !this.unstoredResults.some(({ nodeId }) => nodeId === operation?.nodeId);
    if (!operation || !isRebased) return this.storeResults();
    await this.processOperation(operation);
    return this.findUnappliedOperation()?.id !== operation.id;
  }

  private findUnappliedOperation(): Operation | undefined {
    const appliedIds = new Set(this.unstoredResults.map(({ id }) => id));
    return findNextOperation(this.operations.filter(({ id }) => !appliedIds.has(id)));
  }

  private async processOperation(operation: Operation): Promise<void> {
    const controller = new AbortController();
    this.activeSend = { operationId: operation.id, controller };
    const outcome = await this.dependencies.sendOperation(operation, controller.signal);
    this.activeSend = undefined;
    if (outcome.type === 'unanswered') return;
    if (outcome.type === 'applied') {
      this.unstoredResults.push({ ...operation, result: outcome.result });
      this.storeTimer ??= setTimeout(() => void this.storeResults(), RESULT_BATCH_DURATION_MS);
    } else if (outcome.type === 'refused' || ++this.failureCount >= MAX_FAILURE_COUNT) {
      // If the refusal cannot be stored, the operation is sent again with the same key.
      await Promise.allSettled([
        this.update((operations) => setRefusal(operations, operation.id, outcome.refusal)),
      ]);
    }
  }

  /** Removes the applied operations in one write. Resolves to false if that fails. */
  private async storeResults(): Promise<boolean> {
    clearTimeout(this.storeTimer);
    this.storeTimer = undefined;
    try {
      await this.runExclusively(async () => {
        const batch = [...this.unstoredResults];
        await this.dependencies.showResults();
        await this.storeOperations(
          batch.reduce(
            (operations, applied) => completeOperation(operations, applied, applied.result),
            this.operations,
          ),
        );
        this.unstoredResults.splice(0, batch.length);
      });
      return true;
    } catch {
      return false;
    }
  }

  private scheduleRetry(): void {
    const delayMs = this.dependencies.computeRetryDelay(this.retryCount++);
    this.retryTimer = setTimeout(() => void this.replay(), delayMs);
  }

  private update(
    transition: (operations: readonly Operation[]) => readonly Operation[],
  ): Promise<void> {
    return this.runExclusively(() => this.storeOperations(transition(this.operations)));
  }

  /** Runs one change at a time. */
  private runExclusively(applyChange: () => Promise<void>): Promise<void> {
    const update = this.lastUpdate.then(() => {
      this.assertRunning();
      return applyChange();
    });
    this.lastUpdate = Promise.allSettled([update]);
    return update;
  }

  /** Shows `operations` only after they have been stored. */
  private async storeOperations(operations: readonly Operation[]): Promise<void> {
    this.assertRunning();
    await this.dependencies.writeQueue(serializeQueue(operations));
    this.store.setState({ operations });
  }

  private assertRunning(): void {
    if (this.dependencies.signal.aborted) throw new Error('The operation queue is stopped.');
  }
}
