import type { FileStore } from '@/infrastructure/storage/FileStore';
import type { KeyValueStore } from '@/infrastructure/storage/KeyValueStore';

const URI_SCHEME = 'memory://';

export function getMemoryUri(path: string): string {
  return URI_SCHEME + path;
}

export function createMemoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createMemoryFiles(
  files: Map<string, Uint8Array>,
): Omit<FileStore, 'upload' | 'download'> {
  function readFile(uri: string): Uint8Array {
    const bytes = files.get(uri.slice(URI_SCHEME.length));
    if (!bytes) throw new Error(`No file at uri=${uri}`);
    return bytes;
  }

  function listFilePaths(directoryPath: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async function removeDirectory(directoryPath: string): Promise<void> {
    listFilePaths(directoryPath).forEach((path) => files.delete(path));
  }

  return {
    getFreeBytes: () => Infinity,
    getUri: async (path) => (files.has(path) ? getMemoryUri(path) : null),
    moveFile: async (sourceUri, path) => {
      files.set(path, readFile(sourceUri));
      files.delete(sourceUri.slice(URI_SCHEME.length));
    },
    readBytes: async (uri, maxByteCount) => readFile(uri).subarray(0, maxByteCount),
    readBase64: async (uri) => Buffer.from(readFile(uri)).toString('base64'),
    listDirectory: async (path) => [
      ...new Set(listFilePaths(path).flatMap((file) => file.slice(path.length + 1).split('/', 1))),
    ],
    removeDirectory,
    clearTemporaryFiles: () => removeDirectory('temporary'),
  };
}
