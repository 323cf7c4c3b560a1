import { useSnackbar } from '@/components';
import { hasErrorCode } from '@/infrastructure/api/ApiError';
import { useServices } from '@/infrastructure/device/services';

import { useImageUpload } from '../data/useImageUpload';
import type { InsertedImage } from '../domain/bridgeMessages';
import { useEditorTranslation } from './useEditorTranslation';

const IMAGE_ERROR_CODES = [
  'image_blocked',
  'image_unreadable',
  'payload_too_large',
  'document_too_large',
] as const;

interface ImagePicker {
  /** Resolves to null if the user cancels, or after showing why the image was refused. */
  pickImage: (generationId: string) => Promise<InsertedImage | null>;
  isUploading: boolean;
}

export function useImagePicker(nodeId: string): ImagePicker {
  const t = useEditorTranslation();
  const { pickDocuments } = useServices();
  const { showError, showMessage } = useSnackbar();
  const upload = useImageUpload(nodeId);

  async function uploadPickedImage(generationId: string): Promise<InsertedImage | null> {
    const [file] = await pickDocuments({ multiple: false, mimeTypes: ['image/*'] });
    return file ? upload.mutateAsync({ file, generationId }) : null;
  }

  function showRefusal(error: unknown): null {
    const code = IMAGE_ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
    if (code) showMessage(t(`image.${code}`));
    else showError(error);
    return null;
  }

  return {
    pickImage: (generationId) => uploadPickedImage(generationId).catch(showRefusal),
    isUploading: upload.isPending,
  };
}
