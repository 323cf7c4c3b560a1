export interface ByteRange {
  offset: number;
  length: number;
}

export interface FileTransfer {
  url: string;
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

export interface FileUpload extends FileTransfer {
  method: 'POST' | 'PUT';
  /** The part of the file to send; by default all of it. */
  range?: ByteRange;
}

/**
 * The app's private files. A `path` is relative to the store's root, because iOS moves the app's
 * directory on updates. A `uri` is valid only while the app runs.
 */
export interface FileStore {
  getFreeBytes: () => number;
  /** Resolves to null if there is no file at `path`. */
  getUri: (path: string) => Promise<string | null>;
  /** Moves a file, such as the picker's temporary copy, to `path`. */
  moveFile: (sourceUri: string, path: string) => Promise<void>;
  readBytes: (uri: string, maxByteCount: number) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  /** Resolves to the names of the entries; a missing directory has none. */
  listDirectory: (path: string) => Promise<string[]>;
  removeDirectory: (path: string) => Promise<void>;
  /** Removes the copies that the document picker and the image loader keep. */
  clearTemporaryFiles: () => Promise<void>;
  /** Resolves on any HTTP status, and rejects if there is no response. */
  upload: (upload: FileUpload) => Promise<{ status: number; body: string }>;
  /** Rejects unless the response is successful and complete; `path` then stays as it was. */
  download: (download: FileTransfer) => Promise<{ uri: string; sizeBytes: number }>;
}
