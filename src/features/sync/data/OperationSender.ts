import { onlineManager } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { sendUpload } from '@/features/uploads/data/sendUpload';
import type { ApiConnection } from '@/infrastructure/api/ApiConnection';
import { ApiError, hasErrorCode } from '@/infrastructure/api/ApiError';
import { unwrapResponse } from '@/infrastructure/api/client';
import type { Node } from '@/infrastructure/api/generated/schema';

import type { Operation } from '../domain/operation';
import type { SendOutcome } from '../domain/OperationQueue';
import type { UploadFiles } from './UploadFiles';

const RETRYABLE_CLIENT_ERROR_CODES = ['rate_limited', 'upload_interrupted', 'parts_missing'];
const PROGRESS_INTERVAL_MS = 250;

/** Turns an operation into API requests, and their result into an outcome for the queue. */
export class OperationSender {
  /** Sent bytes by operation id: of the active upload, and of applied ones still in the queue. */
  readonly progress = createStore<ReadonlyMap<string, number>>(() => new Map());
  private readonly sentBytesById = new Map<string, number>();
  private readonly publishProgress = throttle(
    () => this.progress.setState(new Map(this.sentBytesById), true),
    PROGRESS_INTERVAL_MS,
  );
  private readonly unshownResults: { operation: Operation; node: Node }[] = [];

  constructor(
    private readonly connection: ApiConnection,
    private readonly uploadFiles: UploadFiles,
    private readonly showResult: (operation: Operation, node: Node) => Promise<void>,
  ) {}

  async sendOperation(operation: Operation, signal: AbortSignal): Promise<SendOutcome> {
    if (!onlineManager.isOnline()) return { type: 'unanswered' };
    if (operation.type === 'upload' && !(await this.uploadFiles.hasFile(operation.id))) {
      return { type: 'refused', refusal: { code: 'file_missing', details: {} } };
    }
    try {
      const node = await this.sendRequests(operation, signal);
      this.unshownResults.push({ operation, node });
      const result = { nodeId: node.id, name: node.name, versionId: node.latestVersionId };
      return { type: 'applied', result };
    } catch (error) {
      this.clearProgress([operation.id]);
      if (!(error instanceof ApiError)) throw error;
      return classifyError(error);
    }
  }

  /** Shows the results since the last call. They start together, so that they share one render. */
  async showResults(): Promise<void> {
    const results = this.unshownResults.splice(0);
    await Promise.all(results.map(({ operation, node }) => this.showResult(operation, node)));
  }

  clearProgress(operationIds: string[]): void {
    for (const id of operationIds) {
      if (this.sentBytesById.delete(id)) this.publishProgress();
    }
  }

  private sendRequests(operation: Operation, signal: AbortSignal): Promise<Node> {
    const { client } = this.connection;
    const { nodeId: id, name } = operation;
    const options = { headers: { 'Idempotency-Key': operation.idempotencyKey }, signal };
    switch (operation.type) {
      case 'createFolder': {
        const body = { id, name, parentId: operation.parentId, kind: 'folder' as const };
        return unwrapResponse(client.POST('/nodes', { ...options, body }));
      }
      case 'rename': {
        const body = { name, expectedName: operation.expectedName };
        const params = { path: { id } };
        return unwrapResponse(client.PATCH('/nodes/{id}', { ...options, params, body }));
      }
      case 'upload': {
        const onProgress = (sentBytes: number) => {
          this.sentBytesById.set(operation.id, sentBytes);
          this.publishProgress();
        };
        onProgress(0);
        const path = this.uploadFiles.getPath(operation.id);
        return sendUpload(this.connection, operation, { path, signal, onProgress });
      }
    }
  }
}

function classifyError(error: ApiError): SendOutcome {
  const { status, code, details } = error;
  // An ended session says nothing about the operation, which waits for the next sign-in.
  if (status === 0 || hasErrorCode(error, 'unauthenticated', 'account_disabled')) {
    return { type: 'unanswered' };
  }
  const isRetryable = status >= 500 || RETRYABLE_CLIENT_ERROR_CODES.includes(code);
  return { type: isRetryable ? 'failed' : 'refused', refusal: { code, details } };
}
