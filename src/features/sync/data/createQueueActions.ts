import { abandonUpload } from '@/features/uploads/data/sendUpload';
import type { ApiConnection } from '@/infrastructure/api/ApiConnection';
import type { Node } from '@/infrastructure/api/generated/schema';
import type { PickedFile } from '@/infrastructure/device/services';

import type { Operation } from '../domain/operation';
import type { SyncRuntime } from './syncContext';

interface PlannedUpload {
  file: PickedFile;
  /** The file that gets a new version; without one, the upload is a new file. */
  replacedNode?: Node;
}

/** Each action resolves once its change is stored on the device. */
export interface QueueActions {
  /** Resolves to the new folder's id. */
  createFolder: (parentId: string, name: string) => Promise<string>;
  renameNode: (node: Pick<Node, 'id' | 'name'>, name: string) => Promise<void>;
  /** Resolves to the file's id. */
  uploadFile: (parentId: string, upload: PlannedUpload) => Promise<string>;
  retryOperation: (operation: Operation) => Promise<void>;
  redirectOperation: (operation: Operation, parentId: string) => Promise<void>;
  discardOperation: (operation: Operation) => Promise<void>;
}

export function createQueueActions(
  { queue, uploadFiles }: Pick<SyncRuntime, 'queue' | 'uploadFiles'>,
  connection: ApiConnection,
  createUuid: () => string,
): QueueActions {
  const buildCommonFields = (nodeId: string, name: string) => ({
    id: createUuid(),
    idempotencyKey: createUuid(),
    nodeId,
    name,
    createdAt: new Date().toISOString(),
    refusal: null,
  });

  return {
    async createFolder(parentId, name) {
      const fields = buildCommonFields(createUuid(), name);
      await queue.enqueue({ ...fields, type: 'createFolder', parentId });
      return fields.nodeId;
    },

    async renameNode(node, name) {
      const fields = buildCommonFields(node.id, name);
      await queue.enqueue({ ...fields, type: 'rename', expectedName: node.name });
    },

    async uploadFile(parentId, { file, replacedNode }) {
      const fields = buildCommonFields(
        replacedNode?.id ?? createUuid(),
        (replacedNode ?? file).name,
      );
      await uploadFiles.addFile(fields.id, file.uri);
      await queue.enqueue({
        ...fields,
        type: 'upload',
        parentId,
        mimeType: file.mimeType,
        sizeBytes: file.sizeBytes,
        isReplacement: replacedNode !== undefined,
        baseVersionId: replacedNode?.latestVersionId ?? null,
      });
      return fields.nodeId;
    },

    retryOperation: (operation) => queue.retry(operation.id),

    async redirectOperation(operation, parentId) {
      const redirection = { parentId, idempotencyKey: createUuid(), newNodeId: createUuid() };
      await abandonUpload(connection, operation);
      await queue.redirect(operation.id, redirection);
    },

    async discardOperation(operation) {
      await queue.discard(operation.id);
      void abandonUpload(connection, operation);
    },
  };
}
