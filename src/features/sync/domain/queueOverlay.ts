import { partition } from 'es-toolkit';

import type { Node, User } from '@/infrastructure/api/generated/schema';

import {
  type CreateFolderOperation,
  createsNode,
  type Operation,
  type UploadOperation,
} from './operation';

type Author = Pick<User, 'id' | 'displayName'>;

/** An unsent node keeps its identity while its operation does, so its row is not rendered again. */
const unsentNodesByOperation = new WeakMap<Operation, Node>();

/** Lays the queue over a folder's list. Returns undefined if nothing is known of the folder. */
export function overlayChildren(
  folderId: string,
  nodes: readonly Node[] | undefined,
  operations: readonly Operation[],
  author: Author,
): Node[] | undefined {
  const unsentNodes = buildUnsentNodes(operations, author);
  const unsentChildren = unsentNodes.filter((node) => node.parentId === folderId);
  const isUnsentFolder = unsentNodes.some((node) => node.id === folderId);
  if (!nodes && !isUnsentFolder && unsentChildren.length === 0) return undefined;
  const changes = operations.filter((operation) => !createsNode(operation));
  return insertNodes(nodes ?? [], unsentChildren).map((node) => applyOperations(node, changes));
}

/** Returns the nodes that exist only in the queue so far. */
export function buildUnsentNodes(operations: readonly Operation[], author: Author): Node[] {
  return operations.flatMap((operation) => {
    if (operation.type === 'rename' || !createsNode(operation)) return [];
    const node = unsentNodesByOperation.get(operation) ?? buildUnsentNode(operation, author);
    unsentNodesByOperation.set(operation, node);
    return node;
  });
}

/** Shows queued renames and replacements. A node without any keeps its identity. */
export function applyOperations<Target extends Node>(
  node: Target,
  operations: readonly Operation[],
): Target {
  let result = node;
  for (const operation of operations) {
    if (operation.nodeId !== node.id || operation.refusal) continue;
    if (operation.type === 'rename') result = { ...result, name: operation.name };
    if (operation.type === 'upload') result = { ...result, sizeBytes: operation.sizeBytes };
  }
  return result;
}

/** Adds the nodes that `nodes` lacks: folders at the top, and files above the other files. */
export function insertNodes(nodes: readonly Node[], newNodes: readonly Node[]): Node[] {
  const listedIds = new Set(nodes.map((node) => node.id));
  return sortFoldersFirst([...newNodes.filter((node) => !listedIds.has(node.id)), ...nodes]);
}

export function sortFoldersFirst(nodes: readonly Node[]): Node[] {
  return partition(nodes, (node) => node.kind === 'folder').flat();
}

function buildUnsentNode(operation: CreateFolderOperation | UploadOperation, author: Author): Node {
  const node = {
    ...buildBlankNode(operation.createdAt),
    id: operation.nodeId,
    parentId: operation.parentId,
    name: operation.name,
    ownerId: author.id,
    ownerName: author.displayName,
  };
  return operation.type === 'upload'
    ? { ...node, mime: operation.mimeType, sizeBytes: operation.sizeBytes, scanState: 'pending' }
    : { ...node, kind: 'folder', capabilities: { ...node.capabilities, canAddChildren: true } };
}

/** Returns a file without a name, an owner or content. */
export function buildBlankNode(createdAt: string): Node {
  return {
    id: '',
    parentId: null,
    isRoot: false,
    driveId: '',
    name: '',
    kind: 'file',
    mime: 'application/octet-stream',
    sizeBytes: 0,
    ownerId: '',
    ownerName: '',
    spaceId: null,
    documentType: null,
    tags: [],
    scanState: 'clean',
    scanReason: null,
    currentVersionId: null,
    latestVersionId: null,
    childCount: 0,
    isShared: false,
    isEncrypted: false,
    hasThumbnail: false,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    // Only what the queue itself can carry; the other actions need the node on the server.
    capabilities: {
      canView: true,
      canRename: true,
      canAddChildren: false,
      canComment: false,
      canEdit: false,
      canMove: false,
      canTrash: false,
      canShare: false,
      canModerateComments: false,
      canMoveToOtherDrive: false,
      canDeletePermanently: false,
    },
  };
}
