import { sortFoldersFirst } from '@/features/sync/domain/queueOverlay';
import type { Node } from '@/infrastructure/api/generated/schema';

import { FakeApiError, type FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';
import { addNameSuffix, findFreeName } from '../nodeNames';

const DEFAULT_PAGE_SIZE = 100;
const EXTENSIONS = { text: '.docx', spreadsheet: '.xlsx', presentation: '.pptx' };

const COMPARATORS = {
  name: (left: Node, right: Node) => left.name.localeCompare(right.name, 'de', { numeric: true }),
  updatedAt: (left: Node, right: Node) => left.updatedAt.localeCompare(right.updatedAt),
  size: (left: Node, right: Node) => left.sizeBytes - right.sizeBytes,
};

export function registerNodeHandlers(server: FakeServer, state: FakeState): void {
  const describeNode = (node: Node) => ({
    ...node,
    childCount: state.listChildren(node.id).length,
  });

  server.handle('get', '/nodes', ({ query, user }) => {
    const parent = state.getNode(query.parentId ?? user.rootNodeId);
    const nodes = state.listChildren(parent.id).sort(COMPARATORS[query.sort ?? 'name']);
    if (query.order === 'desc') nodes.reverse();
    const start = Number(query.cursor ?? 0);
    const end = start + Number(query.limit ?? DEFAULT_PAGE_SIZE);
    return {
      items: sortFoldersFirst(nodes).slice(start, end).map(describeNode),
      nextCursor: end < nodes.length ? String(end) : null,
    };
  });

  server.handle('get', '/nodes/{id}', ({ params }) => {
    const node = state.getNode(params.id);
    const breadcrumbs = state
      .listAncestors(node)
      .map(({ id, name, isRoot }) => ({ id, name, isRoot }));
    return { commentCount: 0, ...describeNode(node), breadcrumbs };
  });

  server.handle('post', '/nodes', ({ body, user }) => {
    const { kind, documentType = null } = body;
    const parentId = state.getNode(body.parentId ?? user.rootNodeId).id;
    const fullName = body.name + (documentType ? EXTENSIONS[documentType] : '');
    const name = findFreeName(state, { name: fullName, parentId });
    return state.addNode({ id: body.id ?? state.createId(), parentId, name, kind, documentType });
  });

  server.handle('patch', '/nodes/{id}', ({ params, body }) => {
    const { name, expectedName, parentId, tags, deleted } = body;
    let node = deleted === false ? state.nodes.get(params.id) : state.getNode(params.id);
    if (!node) throw new FakeApiError(404, 'not_found');
    const hasConflict = Boolean(expectedName) && expectedName !== node.name;
    if (hasConflict && node.kind !== 'folder')
      node = state.addNode({ ...node, id: state.createId() });

    if (name) node.name = hasConflict ? addNameSuffix(name, 'conflict') : name;
    if (parentId) node.parentId = parentId;
    if (tags) node.tags = tags;
    if (typeof deleted === 'boolean') node.deletedAt = deleted ? new Date().toISOString() : null;
    node.name = findFreeName(state, node);
    return describeNode(node);
  });

  server.handle('get', '/nodes/{id}/content', ({ params }) => {
    const content = state.contents.get(state.getNode(params.id).currentVersionId ?? '');
    if (!content) throw new FakeApiError(404, 'not_found');
    return content;
  });

  server.handle('post', '/nodes/access-check', ({ body }) => ({
    readableNodeIds: body.nodeIds.filter((id) => {
      const node = state.nodes.get(id);
      return node?.capabilities.canView && !state.isTrashed(node);
    }),
  }));
}
