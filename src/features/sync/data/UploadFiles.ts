import type { FileStore } from '@/infrastructure/storage/FileStore';
import type { UserStorage } from '@/infrastructure/storage/UserStorage';

import type { Operation } from '../domain/operation';

/** The bytes of queued uploads, kept where the system does not clear them. */
export class UploadFiles {
  private readonly rootDirectory: string;

  constructor(
    private readonly fileStore: FileStore,
    unsentStorage: UserStorage,
  ) {
    this.rootDirectory = unsentStorage.resolvePath('uploads');
  }

  getPath(operationId: string): string {
    return `${this.rootDirectory}/${operationId}/content`;
  }

  async hasFile(operationId: string): Promise<boolean> {
    return (await this.fileStore.getUri(this.getPath(operationId))) !== null;
  }

  addFile(operationId: string, sourceUri: string): Promise<void> {
    return this.fileStore.moveFile(sourceUri, this.getPath(operationId));
  }

  removeFile(operationId: string): Promise<void> {
    return this.fileStore.removeDirectory(`${this.rootDirectory}/${operationId}`);
  }

  /** Removes the files that a crash has left without an operation. */
  async removeOrphans(operations: readonly Operation[]): Promise<void> {
    const operationIds = new Set(operations.map((operation) => operation.id));
    for (const operationId of await this.fileStore.listDirectory(this.rootDirectory)) {
      if (!operationIds.has(operationId)) await this.removeFile(operationId);
    }
  }
}
