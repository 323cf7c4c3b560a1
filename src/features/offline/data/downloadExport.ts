import type { ApiConnection } from '@/infrastructure/api/ApiConnection';
import type { FileStore, FileTransfer } from '@/infrastructure/storage/FileStore';

import { buildLocalFileName } from '../domain/localFileName';

/** In the cache area, so that the end of a session removes it. */
const EXPORT_DIRECTORY = 'cache/export';

/** A file that is not a node's current version: an older one, an archive, or a public link's. */
export interface ExportRequest {
  /** Relative to the server's address. */
  url: string;
  name: string;
  mimeType: string;
  sizeBytes?: number;
  headers?: Record<string, string>;
}

/** Resolves to the file's URI. It stays on the device until the next export. */
export async function downloadExport(
  connection: ApiConnection,
  fileStore: FileStore,
  { url, name, headers = {} }: ExportRequest,
  transfer: Pick<FileTransfer, 'signal' | 'onProgress'>,
): Promise<string> {
  await fileStore.removeDirectory(EXPORT_DIRECTORY);
  const path = `${EXPORT_DIRECTORY}/${buildLocalFileName(name)}`;
  const { uri } = await connection.downloadFile({ ...transfer, url, path, headers });
  return uri;
}
