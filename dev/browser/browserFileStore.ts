import { once } from 'es-toolkit';

import type { FileStore, FileTransfer } from '@/infrastructure/storage/FileStore';

/** Cache Storage keeps large blobs across reloads, as a phone keeps files across restarts. */
const openCache = once(() => caches.open('files'));
/** Each cache call is a round trip to another process, so the blob handles are kept in memory. */
const getBlobsByPath = once(loadBlobsByPath);
const pathsByUri = new Map<string, string>();

export function getFileName(uri: string): string {
  return pathsByUri.get(uri)?.split('/').at(-1) ?? '';
}

export const browserFileStore: FileStore = {
  getFreeBytes: () => Infinity,

  async getUri(path) {
    const blob = await readBlob(path);
    return blob ? createUri(path, blob) : null;
  },

  async moveFile(sourceUri, path) {
    await writeBlob(path, await fetchBlob(sourceUri));
    const sourcePath = pathsByUri.get(sourceUri);
    if (sourcePath) await deleteBlob(sourcePath);
  },

  async readBytes(uri, maxByteCount) {
    const blob = await fetchBlob(uri);
    return new Uint8Array(await blob.slice(0, maxByteCount).arrayBuffer());
  },

  async readBase64(uri) {
    const reader = new FileReader();
    reader.readAsDataURL(await fetchBlob(uri));
    await new Promise((resolve) => reader.addEventListener('loadend', resolve));
    return String(reader.result).replace(/^data:.*?base64,/, '');
  },

  async listDirectory(path) {
    const filePaths = await listFilePaths(path);
    return [...new Set(filePaths.flatMap((file) => file.slice(path.length + 1).split('/', 1)))];
  },

  async removeDirectory(path) {
    await Promise.all((await listFilePaths(path)).map(deleteBlob));
  },

  async clearTemporaryFiles() {
    for (const uri of pathsByUri.keys()) URL.revokeObjectURL(uri);
    pathsByUri.clear();
  },

  async upload(upload) {
    const { range } = upload;
    const blob = await readBlob(upload.path);
    const body = range ? blob?.slice(range.offset, range.offset + range.length) : blob;
    const request = await sendRequest(upload.method, upload, body);
    return { status: request.status, body: request.responseText };
  },

  async download(download) {
    const { status, response: blob } = await sendRequest('GET', download);
    if (status !== 200) throw new Error(`The download failed with status=${status}`);
    await writeBlob(download.path, blob);
    return { uri: createUri(download.path, blob), sizeBytes: blob.size };
  },
};

function buildCacheKey(path: string): string {
  return `/file?${new URLSearchParams({ path })}`;
}

function createUri(path: string, blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  pathsByUri.set(uri, path);
  return uri;
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function loadBlobsByPath(): Promise<Map<string, Blob>> {
  const cache = await openCache();
  const blobsByPath = new Map<string, Blob>();
  for (const request of await cache.keys()) {
    const path = new URL(request.url).searchParams.get('path');
    const response = await cache.match(request);
    if (path && response) blobsByPath.set(path, await response.blob());
  }
  return blobsByPath;
}

async function readBlob(path: string): Promise<Blob | undefined> {
  return (await getBlobsByPath()).get(path);
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await openCache();
  await cache.put(buildCacheKey(path), new Response(blob));
  // `blob` may refer to a picked file, which the user can still change or delete.
  const storedCopy = await cache.match(buildCacheKey(path));
  if (storedCopy) (await getBlobsByPath()).set(path, await storedCopy.blob());
}

async function deleteBlob(path: string): Promise<void> {
  const cache = await openCache();
  await cache.delete(buildCacheKey(path));
  (await getBlobsByPath()).delete(path);
}

async function listFilePaths(directoryPath: string): Promise<string[]> {
  return [...(await getBlobsByPath()).keys()].filter((path) =>
    path.startsWith(`${directoryPath}/`),
  );
}

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function sendRequest(method: string, transfer: FileTransfer, body?: Blob): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    transfer.signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(method, transfer.url);
    request.responseType = method === 'GET' ? 'blob' : 'text';
    for (const [name, value] of Object.entries(transfer.headers)) {
      request.setRequestHeader(name, value);
    }
    const progressSource = body ? request.upload : request;
    progressSource.onprogress = (event) => transfer.onProgress(event.loaded);
    request.onload = () => resolve(request);
    request.onerror = request.onabort = (event) =>
      reject(new Error(`${method} ${transfer.url} ended with event=${event.type}`));
    transfer.signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}
