import type { Node } from '@/infrastructure/api/generated/schema';

import { getPreviewType } from './fileTypes';

/** A larger file is downloaded only on request, since school Wi-Fi and data plans are scarce. */
export const MAX_AUTOMATIC_PREVIEW_BYTES = 10_000_000;

/** The viewers hold the whole file in memory. */
const MAX_PREVIEW_BYTES = 50_000_000;

const MAX_DOCUMENT_BYTES = 100_000_000;

type PreviewRestriction =
  'blocked' | 'unscanned' | 'password' | 'empty' | 'unsupported' | 'tooLarge' | 'documentTooLarge';

/** Returns the reason why the file has no preview, if any. Such a document has no editor either. */
export function findPreviewRestriction(node: Node): PreviewRestriction | undefined {
  if (node.currentVersionId === null) return node.scanState === 'blocked' ? 'blocked' : 'unscanned';
  if (node.isEncrypted) return 'password';
  if (node.sizeBytes === 0) return 'empty';
  if (node.kind === 'officeDoc') {
    return node.sizeBytes > MAX_DOCUMENT_BYTES ? 'documentTooLarge' : undefined;
  }
  if (!getPreviewType(node.name)) return 'unsupported';
  return node.sizeBytes > MAX_PREVIEW_BYTES ? 'tooLarge' : undefined;
}
