import type { InsertedImage } from '@app/features/editor/domain/bridgeMessages';

import { commonTexts } from '@/localization/commonTexts';

type ImageRefusal = keyof typeof commonTexts.imageRefusals;

export type ImageUploadResult = { image: InsertedImage } | { refusal: ImageRefusal };

/** Sends `file` through the server's firewall and virus scan. `imagesUrl` has a query already. */
export async function uploadImage(imagesUrl: string, file: File): Promise<ImageUploadResult> {
  try {
    const url = `${imagesUrl}&name=${encodeURIComponent(file.name)}`;
    const response = await fetch(url, { method: 'POST', body: file });
    if (response.ok) return { image: (await response.json()) as InsertedImage };
    const { code } = (await response.json()) as { code: string };
    return { refusal: code in commonTexts.imageRefusals ? (code as ImageRefusal) : 'unreachable' };
  } catch {
    return { refusal: 'unreachable' };
  }
}
