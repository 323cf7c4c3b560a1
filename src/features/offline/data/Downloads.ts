import { onlineManager } from '@tanstack/react-query';
import { Mutex } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Node } from '@/infrastructure/api/generated/schema';
import type { Session } from '@/infrastructure/api/session';
import type { FileStore } from '@/infrastructure/storage/FileStore';
import { RecordStore } from '@/infrastructure/storage/RecordStore';

import { buildLocalFileName } from '../domain/localFileName';

/** The room for files that were only opened, and not made available offline. */
const MAX_CACHED_BYTES = 500_000_000;
/** Downloads leave this much free, so that the queue can still be stored. */
const RESERVED_BYTES = 50_000_000;

export interface DownloadRecord {
  nodeId: string;
  versionId: string | null;
  path: string;
  sizeBytes: number;
  lastUsedAt: number;
}

export class DeviceFullError extends Error {
  readonly code = 'device_full';

  constructor(sizeBytes: number, freeBytes: number) {
    super(`size_bytes=${sizeBytes} does not fit the device's free_bytes=${freeBytes}`);
  }
}

interface DownloadOptions {
  signal: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
  /** Leaves unsaved edits alone. Saving them adds a version, which would start the next download. */
  acceptsSavedVersion?: boolean;
}

/** The files on the device: at most one version of each node. */
export class Downloads {
  readonly records: RecordStore<DownloadRecord>;
  /** The fraction, from 0 to 1, of each running download by node id. */
  readonly progress: StoreApi<Record<string, number | undefined>> = createStore(() => ({}));
  private readonly locks = new Map<string, Mutex>();

  constructor(
    private readonly session: Session,
    private readonly fileStore: FileStore,
  ) {
    this.records = new RecordStore(session.cacheStorage, 'download/');
  }

  /** Like `fetchFile`, but without a connection an older version on the device will do. */
  async openFile(node: Node, options: DownloadOptions): Promise<string> {
    const storedUri = onlineManager.isOnline() ? null : await this.findStoredFile(node);
    return storedUri ?? this.fetchFile(node, options);
  }

  /** Resolves to the URI of the node's current version, and downloads it if necessary. */
  async fetchFile(node: Node, options: DownloadOptions): Promise<string> {
    const lock = this.locks.get(node.id) ?? new Mutex();
    this.locks.set(node.id, lock);
    await lock.acquire();
    try {
      const isCurrent = this.records.get(node.id)?.versionId === node.currentVersionId;
      const storedUri = isCurrent ? await this.findStoredFile(node) : null;
      return storedUri ?? (await this.downloadFile(node, options));
    } finally {
      lock.release();
    }
  }

  /** Resolves to the URI of whichever version is on the device, under the node's present name. */
  private async findStoredFile(node: Node): Promise<string | null> {
    const record = this.records.get(node.id);
    const storedUri = record && (await this.fileStore.getUri(record.path));
    if (!record || !storedUri) return null;
    const path = this.buildPath(node);
    if (path !== record.path) await this.fileStore.moveFile(storedUri, path);
    await this.records.set(node.id, { ...record, path, lastUsedAt: Date.now() });
    return this.fileStore.getUri(path);
  }

  async removeFile(nodeId: string): Promise<void> {
    await this.fileStore.removeDirectory(this.buildDirectoryPath(nodeId));
    await this.records.delete(nodeId);
  }

  /** Removes the least recently used files beyond `MAX_CACHED_BYTES`, except the kept ones. */
  async evictFiles(isKept: (nodeId: string) => boolean): Promise<void> {
    const newestFirst = this.records
      .getAll()
      .filter((record) => !isKept(record.nodeId))
      .sort((left, right) => right.lastUsedAt - left.lastUsedAt);
    let totalBytes = 0;
    for (const record of newestFirst) {
      totalBytes += record.sizeBytes;
      if (totalBytes > MAX_CACHED_BYTES) await this.removeFile(record.nodeId);
    }
  }

  private async downloadFile(
    node: Node,
    { signal, onProgress, acceptsSavedVersion }: DownloadOptions,
  ): Promise<string> {
    const freeBytes = this.fileStore.getFreeBytes() - RESERVED_BYTES;
    if (node.sizeBytes > freeBytes) throw new DeviceFullError(node.sizeBytes, freeBytes);
    // A file transfer reports no status and would store a captive portal's page as the file. This
    // request fails with the reason in both cases.
    const params = { path: { id: node.id } };
    await this.session.connection.client.GET('/nodes/{id}', { params, signal });
    // This gives an older version the present name, so that the new one overwrites it.
    await this.findStoredFile(node);
    const path = this.buildPath(node);
    try {
      const { uri, sizeBytes } = await this.session.connection.downloadFile({
        url: `/nodes/${node.id}/content`,
        path,
        headers: acceptsSavedVersion ? { 'Cache-Control': 'max-stale' } : {},
        signal: AbortSignal.any([signal, this.session.signal]),
        onProgress: (receivedBytes) => {
          this.progress.setState({ [node.id]: receivedBytes / Math.max(node.sizeBytes, 1) });
          onProgress?.(receivedBytes);
        },
      });
      const record = { nodeId: node.id, versionId: node.currentVersionId, path, sizeBytes };
      await this.records.set(node.id, { ...record, lastUsedAt: Date.now() });
      return uri;
    } finally {
      this.progress.setState({ [node.id]: undefined });
    }
  }

  private buildDirectoryPath(nodeId: string): string {
    return this.session.cacheStorage.resolvePath(`downloads/${nodeId}`);
  }

  private buildPath(node: Node): string {
    return `${this.buildDirectoryPath(node.id)}/${buildLocalFileName(node.name)}`;
  }
}
