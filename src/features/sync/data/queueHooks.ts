import { useStore } from 'zustand';

import { abandonUpload } from '@/features/uploads/data/sendUpload';
import type { Node } from '@/infrastructure/api/generated/schema';
import { useSession } from '@/infrastructure/api/session';
import { type PickedFile, useServices } from '@/infrastructure/device/services';

import { createsNode, type Operation } from '../domain/operation';
import { useSyncRuntime } from './syncContext';

export interface PlannedUpload {
  file: PickedFile;
  /** The file that gets a new version; without one, the upload is a new file. */
  replacedNode?: Node;
}

/** Each action resolves once its change is stored on the device. */
export interface QueueActions {
  /** Resolves to the new folder's id. */
  createFolder: (parentId: string, name: string) => Promise<string>;
  renameNode: (node: Pick<Node, 'id' | 'name'>, name: string) => Promise<void>;
  uploadFile: (parentId: string, upload: PlannedUpload) => Promise<void>;
  retryOperation: (operation: Operation) => Promise<void>;
  redirectOperation: (operation: Operation, parentId: string) => Promise<void>;
  discardOperation: (operation: Operation) => Promise<void>;
}

export function useQueueActions(): QueueActions {
  const { createUuid } = useServices();
  const { connection } = useSession();
  const { queue, uploadFiles } = useSyncRuntime();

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

export function useOperations(): readonly Operation[] {
  return useStore(useSyncRuntime().queue.store, (state) => state.operations);
}

/** True while a node exists only in the queue, so that the server would answer 404 for it. */
export function useIsUnsentNode(nodeId: string): boolean {
  return useStore(useSyncRuntime().queue.store, ({ operations }) =>
    operations.some((operation) => operation.nodeId === nodeId && createsNode(operation)),
  );
}

/** Counts the uploads into a folder that the server does not have yet, refused ones included. */
export function useQueuedUploadCount(folderId: string): number {
  return useStore(
    useSyncRuntime().queue.store,
    ({ operations }) =>
      operations.filter(
        (operation) => operation.type === 'upload' && operation.parentId === folderId,
      ).length,
  );
}

/** Returns the bytes sent so far while the operation is being uploaded, and null otherwise. */
export function useSentBytes(operationId: string | undefined): number | null {
  return useStore(useSyncRuntime().sender.progress, (progress) =>
    progress && progress.operationId === operationId ? progress.sentBytes : null,
  );
}
