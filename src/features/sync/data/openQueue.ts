import { computeBackoffDelay } from '@/infrastructure/api/backoff';
import { subscribeToResume } from '@/infrastructure/api/connectivity';
import type { Session } from '@/infrastructure/api/session';

import { OperationQueue } from '../domain/OperationQueue';
import type { OperationSender } from './OperationSender';
import type { UploadFiles } from './UploadFiles';

const QUEUE_KEY = 'queue';

/** Loads a user's queue, and replays it now, on reconnect and on each return to the foreground. */
export async function openQueue(
  { unsentStorage, signal }: Pick<Session, 'unsentStorage' | 'signal'>,
  sender: OperationSender,
  uploadFiles: UploadFiles,
): Promise<OperationQueue> {
  const queue = new OperationQueue({
    readQueue: () => unsentStorage.getItem(QUEUE_KEY),
    writeQueue: (text) => unsentStorage.setItem(QUEUE_KEY, text),
    sendOperation: (operation, sendSignal) => sender.sendOperation(operation, sendSignal),
    showResults: () => sender.showResults(),
    computeRetryDelay: computeBackoffDelay,
    signal,
  });
  await queue.load();
  await uploadFiles.removeOrphans(queue.operations);

  queue.store.subscribe(({ operations }, previousState) => {
    const remainingIds = new Set(operations.map((operation) => operation.id));
    const removedUploadIds = previousState.operations
      .filter(({ id, type }) => type === 'upload' && !remainingIds.has(id))
      .map(({ id }) => id);
    sender.clearProgress(removedUploadIds);
    for (const id of removedUploadIds) void uploadFiles.removeFile(id);
  });
  subscribeToResume(() => void queue.replay(), signal);
  void queue.replay();
  return queue;
}
