/**
 * A key starts with the resource that the data belongs to. While a query under `['node', id]` or
 * `['space', id]` is on screen, the app subscribes to that resource's live updates.
 */
export const queryKeys = {
  me: ['me'] as const,
  node: (nodeId: string) => ['node', nodeId] as const,
  /** The prefix of a folder's infinite list queries; each appends its sort order. */
  children: (folderId: string) => ['node', folderId, 'children'] as const,
  spaces: ['spaces'] as const,
  space: (spaceId: string) => ['space', spaceId] as const,
};

/** Queries whose key starts with one of these are stored for offline reading. */
export const PERSISTED_KEY_ROOTS: readonly unknown[] = [
  'me',
  'node',
  'shared',
  'spaces',
  'space',
  'notifications',
  'assignments',
];
