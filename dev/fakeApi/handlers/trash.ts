import { addDays } from 'date-fns/addDays';

import type { TrashEntry, User } from '@/infrastructure/api/generated/schema';

import type { FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

const RETENTION_DAYS = 30;

export function registerTrashHandlers(server: FakeServer, state: FakeState): void {
  function listEntries(user: User, spaceId: string | null = null): TrashEntry[] {
    return [...state.nodes.values()].flatMap((node) => {
      const isInDrive = node.spaceId === spaceId && (spaceId !== null || node.ownerId === user.id);
      if (!isInDrive || node.deletedAt === null) return [];
      return {
        ...node,
        deletedByName: node.ownerName,
        purgeAt: addDays(node.deletedAt, RETENTION_DAYS).toISOString(),
      };
    });
  }

  function deleteNode({ id }: { id: string }): void {
    state.listChildren(id).forEach(deleteNode);
    state.nodes.delete(id);
  }

  server.handle('get', '/trash', ({ query, user }) => ({
    items: listEntries(user, query.spaceId),
    nextCursor: null,
  }));
  server.handle('delete', '/trash', ({ query, user }) =>
    listEntries(user, query.spaceId).forEach(deleteNode),
  );
  server.handle('delete', '/trash/{id}', ({ params }) => deleteNode(params));
}
