import type { Node } from '@/infrastructure/api/generated/schema';

import type { FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';
import { findFreeName } from '../nodeNames';

export function registerFileHandlers(server: FakeServer, state: FakeState): void {
  function copyNode(
    { id, name, kind, documentType, currentVersionId }: Node,
    parentId: string,
  ): Node {
    const children = state.listChildren(id);
    const content = state.contents.get(currentVersionId ?? '');
    const copy = state.addNode({
      parentId,
      name: findFreeName(state, { name, parentId }),
      kind,
      documentType,
      content,
    });
    for (const child of children) copyNode(child, copy.id);
    return copy;
  }

  server.handle('post', '/nodes/{id}/copy', ({ params, body, user }) =>
    copyNode(state.getNode(params.id), body.parentId ?? user.rootNodeId),
  );
}
