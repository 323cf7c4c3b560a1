import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

import type { ByteRange, FileStore, FileUpload } from '../../storage/FileStore';

const TRANSFER_DIRECTORY_NAME = 'transfers';
/** Where expo-document-picker puts its copies, below the cache directory. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const nativeFileStore: FileStore = {
  getFreeBytes: () => Paths.availableDiskSpace,

  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async moveFile(sourceUri, path) {
    await moveToPath(new File(sourceUri), path);
  },

  async readBytes(uri, maxByteCount) {
    const file = new File(uri);
    return readRange(file, { offset: 0, length: Math.min(maxByteCount, file.size) });
  },

  readBase64: (uri) => new File(uri).base64(),

  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async removeDirectory(path) {
    deleteIfPresent(new Directory(Paths.document, path));
  },

  async clearTemporaryFiles() {
    deleteIfPresent(new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME));
    deleteIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
    await Image.clearMemoryCache();
    await Image.clearDiskCache();
  },

  upload({ path, range, ...request }) {
    const file = new File(Paths.document, path);
    if (!range) return sendFile(file, request);
    // Only whole files can be streamed with progress, and File.slice() loads the whole file.
    return withTemporaryFile((partFile) => {
      partFile.write(readRange(file, range));
      return sendFile(partFile, request);
    });
  },

  download({ url, path, headers, signal, onProgress }) {
    // Android writes straight to the destination and leaves a partial file after a failure.
    return withTemporaryFile(async (temporaryFile) => {
      const downloadedFile = await File.downloadFileAsync(url, temporaryFile, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      const file = await moveToPath(downloadedFile, path);
      return { uri: file.uri, sizeBytes: file.size };
    });
  },
};

function sendFile(
  file: File,
  { url, method, headers, signal, onProgress }: Omit<FileUpload, 'path' | 'range'>,
): ReturnType<FileStore['upload']> {
  return file.upload(url, {
    httpMethod: method,
    uploadType: UploadType.BINARY_CONTENT,
    headers,
    signal,
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
}

function readRange(file: File, { offset, length }: ByteRange): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function moveToPath(source: File, path: string): Promise<File> {
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
  return destination;
}

async function withTemporaryFile<Result>(action: (file: File) => Promise<Result>): Promise<Result> {
  const file = new File(Paths.cache, TRANSFER_DIRECTORY_NAME, randomUUID());
  file.create({ intermediates: true });
  try {
    return await action(file);
  } finally {
    deleteIfPresent(file);
  }
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
