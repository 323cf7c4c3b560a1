import { createQuerySerializer } from 'openapi-fetch';

import type { Operation, UploadOperation } from '@/features/sync/domain/operation';
import type { ApiConnection } from '@/infrastructure/api/ApiConnection';
import { unwrapResponse } from '@/infrastructure/api/client';
import type { Node, paths } from '@/infrastructure/api/generated/schema';
import type { FileTransfer } from '@/infrastructure/storage/FileStore';

/** A larger file is sent in parts, so that a dropped connection costs one part at most. */
const MAX_SINGLE_REQUEST_BYTES = 8_000_000;
const BINARY_HEADERS = { 'Content-Type': 'application/octet-stream' };

type Transfer = Pick<FileTransfer, 'path' | 'signal' | 'onProgress'>;
type UploadTarget = paths['/uploads']['post']['parameters']['query'];

export function sendUpload(
  connection: ApiConnection,
  operation: UploadOperation,
  transfer: Transfer,
): Promise<Node> {
  if (isResumable(operation)) return sendParts(connection, operation, transfer);
  return connection.uploadFile<Node>({
    ...transfer,
    method: 'POST',
    url: `/uploads?${createQuerySerializer()(buildTarget(operation))}`,
    headers: { ...BINARY_HEADERS, 'Idempotency-Key': operation.idempotencyKey },
  });
}

/** Releases the quota that a resumable upload holds. If this fails, the server's expiry does it. */
export async function abandonUpload(
  connection: ApiConnection,
  operation: Operation,
): Promise<void> {
  if (!isResumable(operation)) return;
  const params = { path: { id: operation.idempotencyKey } };
  await Promise.allSettled([connection.client.DELETE('/upload-sessions/{id}', { params })]);
}

function isResumable(operation: Operation): boolean {
  return operation.type === 'upload' && operation.sizeBytes > MAX_SINGLE_REQUEST_BYTES;
}

function buildTarget(operation: UploadOperation): UploadTarget {
  return {
    id: operation.nodeId,
    name: operation.name,
    parentId: operation.parentId,
    baseVersionId: operation.baseVersionId,
    onConflict: operation.isReplacement ? 'replace' : 'rename',
  };
}

/** The server records the received parts under the operation's key, so the device stores none. */
async function sendParts(
  connection: ApiConnection,
  operation: UploadOperation,
  { path, signal, onProgress }: Transfer,
): Promise<Node> {
  const { idempotencyKey: id, sizeBytes, nodeId } = operation;
  const body = { ...buildTarget(operation), id, nodeId, sizeBytes };
  const { partSizeBytes, receivedPartNumbers } = await unwrapResponse(
    connection.client.POST('/upload-sessions', { body, signal }),
  );

  for (let offset = 0; offset < sizeBytes; offset += partSizeBytes) {
    const partNumber = offset / partSizeBytes + 1;
    if (receivedPartNumbers.includes(partNumber)) continue;
    await connection.uploadFile({
      method: 'PUT',
      url: `/upload-sessions/${id}/parts/${partNumber}`,
      headers: BINARY_HEADERS,
      path,
      range: { offset, length: Math.min(partSizeBytes, sizeBytes - offset) },
      signal,
      onProgress: (sentBytes) => onProgress(offset + sentBytes),
    });
  }

  return unwrapResponse(
    connection.client.POST('/upload-sessions/{id}/complete', {
      params: { path: { id } },
      headers: { 'Idempotency-Key': id },
      signal,
    }),
  );
}
