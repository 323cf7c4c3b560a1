import { pick } from 'es-toolkit';

import type { Node, OpenedLink, PublicNode } from '@/infrastructure/api/generated/schema';

import { FakeApiError, type FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';
import { formatFutureDate } from './sharing';

interface FakeLink {
  nodeId: string;
  permission: 'view' | 'download';
  password?: string;
  remainingAttempts: number;
}

/** The fake has no link page, so no file has a preview. */
function buildPublicNode(node: Node): PublicNode {
  return {
    ...pick(node, ['id', 'name', 'kind', 'mime', 'sizeBytes', 'updatedAt']),
    previewType: null,
  };
}

export function registerPublicLinkHandlers(server: FakeServer, state: FakeState) {
  const links = new Map<string, FakeLink>();

  /** Returns the link's token. */
  function addLink(nodeId: string, fields: Partial<FakeLink> = {}): string {
    const token = state.createId();
    links.set(token, { nodeId, permission: 'download', remainingAttempts: 5, ...fields });
    return token;
  }

  function getLink(token: string): FakeLink {
    const link = links.get(token);
    if (!link) throw new FakeApiError(404, 'link_unavailable');
    return link;
  }

  function openLink(token: string, password?: string | null): OpenedLink {
    const link = getLink(token);
    if (link.remainingAttempts === 0) {
      throw new FakeApiError(423, 'link_locked', { remainingMinutes: 10 });
    }
    if (link.password && !password) throw new FakeApiError(401, 'password_required');
    if (link.password && password !== link.password) {
      link.remainingAttempts -= 1;
      throw new FakeApiError(401, 'invalid_password', pick(link, ['remainingAttempts']));
    }
    return {
      node: buildPublicNode(state.getNode(link.nodeId)),
      permission: link.permission,
      expiryDate: formatFutureDate(7),
      accessToken: `access-${token}`,
    };
  }

  function requireAccess(token: string, headers: Headers): void {
    if (getLink(token).password && headers.get('Authorization') !== `Bearer access-${token}`) {
      throw new FakeApiError(401, 'password_required');
    }
  }

  server.handle('get', '/public/{token}', ({ params }) => openLink(params.token));
  server.handle('post', '/public/{token}', ({ params, body }) =>
    openLink(params.token, body.password),
  );
  server.handle('get', '/public/{token}/nodes/{id}/children', ({ params, headers }) => {
    requireAccess(params.token, headers);
    return { items: state.listChildren(params.id).map(buildPublicNode), nextCursor: null };
  });
  server.handle('get', '/public/{token}/nodes/{id}/content', ({ params, headers }) => {
    requireAccess(params.token, headers);
    return state.contents.get(state.getNode(params.id).currentVersionId ?? '');
  });

  return { links, addLink };
}
