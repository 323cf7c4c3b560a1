import { normalizeNodeName } from '@/features/files/domain/nodeNames';
import type { Node } from '@/infrastructure/api/generated/schema';

export const MAX_FILE_BYTES = 1_000_000_000;

/** Finds the listed file that the server would treat as having the same name. */
export function findFileByName(nodes: readonly Node[], name: string): Node | undefined {
  const foldedName = normalizeNodeName(name).toLowerCase();
  return nodes.find((node) => node.kind !== 'folder' && node.name.toLowerCase() === foldedName);
}

/** Only the user's own file is replaced unasked. A file that the device has not listed never is. */
export function decideReplacement(
  listedFile: Node | undefined,
  userId: string,
): 'replace' | 'keepBoth' | 'ask' {
  if (listedFile?.ownerId === userId) return 'replace';
  return listedFile?.capabilities.canEdit ? 'ask' : 'keepBoth';
}
