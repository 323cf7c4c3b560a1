import { groupBy, sumBy } from 'es-toolkit';

import type { Node } from '@/infrastructure/api/generated/schema';

export interface OfflineEntry {
  node: Node;
  /** The user has chosen this node itself, and not only a folder above it. */
  isPinned: boolean;
  /** For a folder: its children are in the tree too. */
  isListed: boolean;
}

/** The pinned nodes and all that is below them, by node id. */
export type OfflineTree = ReadonlyMap<string, OfflineEntry>;

const nameCollator = new Intl.Collator('de', { numeric: true });
const childIndexes = new WeakMap<OfflineTree, Record<string, OfflineEntry[]>>();

export function listChildEntries(tree: OfflineTree, folderId: string): OfflineEntry[] {
  if (!childIndexes.has(tree)) {
    childIndexes.set(
      tree,
      groupBy([...tree.values()], (entry) => entry.node.parentId ?? ''),
    );
  }
  return childIndexes.get(tree)?.[folderId] ?? [];
}

function listNodesByName(entries: OfflineEntry[]): Node[] {
  return entries
    .map((entry) => entry.node)
    .sort((left, right) => nameCollator.compare(left.name, right.name));
}

/** Returns undefined unless the tree holds the folder's complete list. */
export function findOfflineChildren(tree: OfflineTree, folderId: string): Node[] | undefined {
  if (!tree.get(folderId)?.isListed) return undefined;
  return listNodesByName(listChildEntries(tree, folderId));
}

/** Returns a node's entry and those of all nodes below it. */
export function listSubtree(tree: OfflineTree, nodeId: string): OfflineEntry[] {
  const root = tree.get(nodeId);
  // A set, because entries of different age can form a cycle after two folders have been swapped.
  const subtree = new Set(root ? [root] : []);
  for (const entry of subtree) {
    listChildEntries(tree, entry.node.id).forEach((child) => subtree.add(child));
  }
  return [...subtree];
}

export function listPinnedNodes(tree: OfflineTree): Node[] {
  return listNodesByName([...tree.values()].filter((entry) => entry.isPinned));
}

/** Returns the ids of the entries that are neither pinned nor below a pinned folder. */
export function findOrphanIds(tree: OfflineTree): string[] {
  const kept = new Set(listPinnedNodes(tree).flatMap((node) => listSubtree(tree, node.id)));
  return [...tree.values()].filter((entry) => !kept.has(entry)).map((entry) => entry.node.id);
}

export function sumFileBytes(entries: Iterable<OfflineEntry>): number {
  return sumBy([...entries], ({ node }) => (node.kind === 'folder' ? 0 : node.sizeBytes));
}

/** A folder, and a file whose first version is not scanned yet, have nothing to download. */
export function isDownloadMissing(node: Node, download?: { versionId: string | null }): boolean {
  return node.currentVersionId !== null && node.currentVersionId !== download?.versionId;
}
