import { use } from 'react';
import { create } from 'zustand';

import { useSnackbar } from '@/components';
import { SyncContext } from '@/features/sync/data/syncContext';
import { useApiConnection } from '@/infrastructure/api/client';
import type { Node } from '@/infrastructure/api/generated/schema';
import { useServices } from '@/infrastructure/device/services';
import type { FileTransfer } from '@/infrastructure/storage/FileStore';

import { downloadExport, type ExportRequest } from '../data/downloadExport';

export interface ActiveDownload {
  name: string;
  /** Unknown for a file that the server builds while it sends it. */
  sizeBytes?: number;
  receivedBytes: number;
  cancel: () => void;
}

/** The download that the user is waiting for. `DownloadSheet` shows it. */
export const useActiveDownloadStore = create<ActiveDownload | null>(() => null);

type LoadFile = (transfer: Pick<FileTransfer, 'signal' | 'onProgress'>) => Promise<string>;

interface OpenInActions {
  /** Needs a session. Uses the copy on the device where there is one. */
  openNode: (node: Node) => Promise<void>;
  openDownload: (request: ExportRequest) => Promise<void>;
}

/** Returns functions that download a file and hand it to another app. */
export function useOpenIn(): OpenInActions {
  const { fileStore, shareFile } = useServices();
  const connection = useApiConnection();
  const runtime = use(SyncContext);
  const { showError } = useSnackbar();

  async function openFile(
    { name, mimeType, sizeBytes }: Omit<ExportRequest, 'url'>,
    loadFile: LoadFile,
  ): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const closeSheet = () => useActiveDownloadStore.setState(null, true);
    const cancel = () => controller.abort();
    const onProgress = (receivedBytes: number) => {
      if (!signal.aborted)
        useActiveDownloadStore.setState({ name, sizeBytes, receivedBytes, cancel });
    };
    signal.addEventListener('abort', closeSheet);
    onProgress(0);
    try {
      const uri = await loadFile({ signal, onProgress });
      if (signal.aborted) return;
      closeSheet();
      await shareFile(uri, mimeType);
    } catch (error) {
      if (signal.aborted) return;
      closeSheet();
      showError(error);
    }
  }

  return {
    openNode: (node) =>
      openFile({ ...node, mimeType: node.mime }, (transfer) => {
        if (!runtime) throw new Error('openNode requires a session.');
        return runtime.downloads.openFile(node, transfer);
      }),
    openDownload: (request) =>
      openFile(request, (transfer) => downloadExport(connection, fileStore, request, transfer)),
  };
}
