import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { sendUpload } from '@/features/uploads/data/sendUpload';
import type { ApiConnection } from '@/infrastructure/api/ApiConnection';
import { ApiError, hasErrorCode } from '@/infrastructure/api/ApiError';
import { unwrapResponse } from '@/infrastructure/api/client';
import type { Node } from '@/infrastructure/api/generated/schema';

import type { Operation } from '../domain/operation';
import type { SendOutcome } from '../domain/OperationQueue';
import type { UploadFiles } from './UploadFiles';

const RETRYABLE_CLIENT_ERROR_CODES = ['rate_limited', 'upload_interrupted', 'parts_missing'];

export interface UploadProgress {
  operationId: string;
  sentBytes: number;
}

/** Turns an operation into API requests, and their result into an outcome for the queue. */
export class OperationSender {
  readonly progress: StoreApi<UploadProgress | null> = createStore<UploadProgress | null>(
    () => null,
  );

  constructor(
    private readonly connection: ApiConnection,
    private readonly uploadFiles: UploadFiles,
    /** Runs before the operation leaves the queue, so that the node never disappears from view. */
    private readonly onApplied: (operation: Operation, node: Node) => Promise<void>,
  ) {}

  async sendOperation(operation: Operation, signal: AbortSignal): Promise<SendOutcome> {
    if (!onlineManager.isOnline()) return { type: 'unanswered' };
    if (operation.type === 'upload' && !(await this.uploadFiles.hasFile(operation.id))) {
      return { type: 'refused', refusal: { code: 'file_missing', details: {} } };
    }
    try {
      const node = await this.sendRequests(operation, signal);
      await this.onApplied(operation, node);
      const result = { nodeId: node.id, name: node.name, versionId: node.latestVersionId };
      return { type: 'applied', result };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return classifyError(error);
    } finally {
      this.progress.setState(null, true);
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
        const onProgress = (sentBytes: number) =>
          this.progress.setState({ operationId: operation.id, sentBytes }, true);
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
