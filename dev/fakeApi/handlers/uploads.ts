import { getExtension } from '@/features/files/domain/nodeNames';
import type { Node, UploadSessionCreation, User } from '@/infrastructure/api/generated/schema';

import { FakeScanner } from '../FakeScanner';
import { FakeApiError, type FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';
import { addNameSuffix, findFreeName } from '../nodeNames';

const BLOCKED_EXTENSIONS = ['exe', 'bat'];
const PART_SIZE_BYTES = 5_000_000;

type UploadTarget = Omit<UploadSessionCreation, 'id' | 'sizeBytes'>;

interface UploadSession {
  target: UploadTarget;
  bytes: Uint8Array;
  partNumbers: Set<number>;
}

export function registerUploadHandlers(
  server: FakeServer,
  state: FakeState,
): { scanner: FakeScanner } {
  const scanner = new FakeScanner(server, state);
  const sessions = new Map<string, UploadSession>();

  function resolveTargetNode(target: UploadTarget, user: User): Node {
    const parentId = state.getNode(target.parentId ?? user.rootNodeId).id;
    const replacedNode = state.nodes.get(target.nodeId ?? '');
    if (replacedNode && replacedNode.latestVersionId === target.baseVersionId) return replacedNode;
    const name = replacedNode ? addNameSuffix(target.name, 'conflict') : target.name;
    return state.addNode({
      id: (replacedNode ? null : target.nodeId) ?? state.createId(),
      parentId,
      name: findFreeName(state, { name, parentId }),
      currentVersionId: null,
    });
  }

  function storeUpload(target: UploadTarget, bytes: Uint8Array, user: User): Node {
    checkUpload(target.name, bytes.length, user);
    const node = Object.assign(resolveTargetNode(target, user), {
      latestVersionId: state.addContent(bytes),
      sizeBytes: bytes.length,
      updatedAt: new Date().toISOString(),
    });
    user.usedBytes += bytes.length;
    scanner.startScan(node);
    return node;
  }

  function getSession(id: string): UploadSession {
    const session = sessions.get(id);
    if (!session) throw new FakeApiError(404, 'not_found');
    return session;
  }

  server.handle('post', '/uploads', ({ query, body, user }) =>
    storeUpload({ ...query, nodeId: query.id }, body, user),
  );

  server.handle('post', '/upload-sessions', ({ body, user }) => {
    const id = body.id ?? state.createId();
    if (!sessions.has(id)) {
      checkUpload(body.name, body.sizeBytes, user);
      sessions.set(id, {
        target: body,
        bytes: new Uint8Array(body.sizeBytes),
        partNumbers: new Set(),
      });
    }
    const receivedPartNumbers = [...getSession(id).partNumbers];
    return { id, partSizeBytes: PART_SIZE_BYTES, receivedPartNumbers };
  });

  server.handle('put', '/upload-sessions/{id}/parts/{number}', ({ params, body }) => {
    const session = getSession(params.id);
    const partNumber = Number(params.number);
    session.bytes.set(body, (partNumber - 1) * PART_SIZE_BYTES);
    session.partNumbers.add(partNumber);
  });

  server.handle('post', '/upload-sessions/{id}/complete', ({ params, user }) => {
    const { target, bytes } = getSession(params.id);
    return storeUpload(target, bytes, user);
  });

  server.handle('delete', '/upload-sessions/{id}', ({ params }) => {
    sessions.delete(params.id);
  });

  server.handle('post', '/nodes/{id}/rescan', ({ params }) => {
    const node = state.getNode(params.id);
    scanner.startScan(node);
    return node;
  });

  return { scanner };
}

function checkUpload(name: string, sizeBytes: number, user: User): void {
  const extension = getExtension(name);
  if (BLOCKED_EXTENSIONS.includes(extension)) {
    throw new FakeApiError(415, 'extension_blocked', { extension });
  }
  const freeBytes = Math.max(0, user.quotaBytes - user.usedBytes);
  if (sizeBytes > freeBytes) throw new FakeApiError(413, 'quota_exceeded', { freeBytes });
}
