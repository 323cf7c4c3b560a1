import type { Node, Version } from '@/infrastructure/api/generated/schema';

import { FakeApiError, type FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

export function registerVersionHandlers(server: FakeServer, state: FakeState) {
  const versionsByNodeId = new Map<string, Version[]>();

  /** Records the node's current content as a version, unless it is one already. */
  function recordCurrentVersion(node: Node, fields: Partial<Version> = {}): Version {
    const versions = versionsByNodeId.get(node.id) ?? [];
    const knownVersion = versions.find(({ id }) => id === node.currentVersionId);
    if (knownVersion) return knownVersion;
    const version: Version = {
      id: node.currentVersionId ?? '',
      nodeId: node.id,
      number: versions.length + 1,
      sizeBytes: node.sizeBytes,
      sha256: null,
      authorId: node.ownerId,
      authorName: node.ownerName,
      source: 'upload',
      restoredFromNumber: null,
      scanState: 'clean',
      isCurrent: true,
      createdAt: node.updatedAt,
      ...fields,
    };
    versionsByNodeId.set(node.id, [
      version,
      ...versions.map((older) => ({ ...older, isCurrent: false })),
    ]);
    return version;
  }

  function addVersion(node: Node, content: Uint8Array, fields: Partial<Version> = {}): Version {
    recordCurrentVersion(node);
    const id = state.addContent(content);
    Object.assign(node, {
      currentVersionId: id,
      latestVersionId: id,
      sizeBytes: content.length,
      updatedAt: new Date().toISOString(),
    });
    return recordCurrentVersion(node, fields);
  }

  function getContent(params: { id: string; number: string }): Uint8Array {
    const version = versionsByNodeId
      .get(params.id)
      ?.find(({ number }) => String(number) === params.number);
    const content = version && state.contents.get(version.id);
    if (!content) throw new FakeApiError(404, 'not_found');
    return content;
  }

  server.handle('get', '/nodes/{id}/versions', ({ params }) => {
    const node = state.getNode(params.id);
    if (node.currentVersionId) recordCurrentVersion(node);
    return { items: versionsByNodeId.get(node.id) ?? [], nextCursor: null };
  });
  server.handle('get', '/nodes/{id}/versions/{number}/content', ({ params }) => getContent(params));
  server.handle('post', '/nodes/{id}/versions/{number}/restore', ({ params }) =>
    addVersion(state.getNode(params.id), getContent(params), {
      source: 'restore',
      restoredFromNumber: Number(params.number),
    }),
  );

  return { addVersion };
}
