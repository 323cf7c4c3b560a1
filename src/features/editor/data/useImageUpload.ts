import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/infrastructure/api/session';
import { type PickedFile, useServices } from '@/infrastructure/device/services';

import type { InsertedImage } from '../domain/bridgeMessages';

interface ImageUpload {
  file: PickedFile;
  generationId: string;
}

export function useImageUpload(
  nodeId: string,
): UseMutationResult<InsertedImage, Error, ImageUpload> {
  const { connection, cacheStorage, signal } = useSession();
  const { createUuid, fileStore } = useServices();

  return useMutation({
    mutationFn: async ({ file, generationId }) => {
      const directory = cacheStorage.resolvePath(`insertedImages/${createUuid()}`);
      const path = `${directory}/content`;
      const query = new URLSearchParams({ generationId, name: file.name });
      const url = `/nodes/${nodeId}/document-images?${query}`;
      const headers = { 'Content-Type': 'application/octet-stream' };
      await fileStore.moveFile(file.uri, path);
      return connection
        .uploadFile<InsertedImage>({ method: 'POST', url, path, headers, signal, onProgress() {} })
        .finally(() => fileStore.removeDirectory(directory));
    },
  });
}
