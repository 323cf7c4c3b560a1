import { isAccessError } from '@/infrastructure/api/ApiError';
import { unwrapResponse } from '@/infrastructure/api/client';
import type { Node } from '@/infrastructure/api/generated/schema';
import type { Session } from '@/infrastructure/api/session';

const MAX_PAGE_SIZE = 1000;

/** Resolves to null if the node is gone or the user may no longer read it. */
export async function fetchReadableNode(
  { connection, signal }: Session,
  id: string,
): Promise<Node | null> {
  try {
    const params = { path: { id } };
    return await unwrapResponse(connection.client.GET('/nodes/{id}', { params, signal }));
  } catch (error) {
    if (isAccessError(error)) return null;
    throw error;
  }
}

export async function fetchAllChildren(
  { connection, signal }: Session,
  parentId: string,
): Promise<Node[]> {
  const children: Node[] = [];
  let cursor: string | null | undefined;
  do {
    const params = { query: { parentId, cursor, limit: MAX_PAGE_SIZE } };
    const page = await unwrapResponse(connection.client.GET('/nodes', { params, signal }));
    children.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return children;
}
