import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { groupBy } from 'es-toolkit';

import type {
  Grantee,
  LinkPolicy,
  Share,
  SharedNode,
  User,
} from '@/infrastructure/api/generated/schema';

import { FAKE_API_URL, FakeApiError, type FakeServer } from '../FakeServer';
import { type FakeState, VIEWER_CAPABILITIES } from '../FakeState';

export function buildGrantee(fields: Pick<Grantee, 'id' | 'type' | 'name'> & Partial<Grantee>) {
  const details = { role: null, className: null, schoolName: null, groupKind: null };
  return { active: true, memberCount: null, ...details, ...fields } satisfies Grantee;
}

export function buildUserGrantee({ id, displayName: name, role }: User): Grantee {
  return buildGrantee({
    id,
    type: 'user',
    name,
    role,
    className: role === 'student' ? '8b' : null,
  });
}

export const CLASS_8B: Grantee = buildGrantee({
  id: 'group-8b',
  type: 'class',
  name: '8b',
  groupKind: 'class',
  memberCount: 27,
});

export function listGrantees(state: FakeState): Grantee[] {
  return [CLASS_8B, ...Object.values(state.users).map(buildUserGrantee)];
}

export function formatFutureDate(dayCount: number): string {
  return formatISO(addDays(new Date(), dayCount), { representation: 'date' });
}

export function registerSharingHandlers(server: FakeServer, state: FakeState) {
  const shares = new Map<string, Share>();
  const linkPolicy: LinkPolicy = {
    availability: 'allowed',
    maxLinkDays: 30,
    minExpiryDate: formatFutureDate(0),
    defaultExpiryDate: formatFutureDate(7),
    maxExpiryDate: formatFutureDate(30),
  };

  /** Without a grantee, the share is a public link. */
  function addShare(nodeId: string, grantee: Grantee | null, fields: Partial<Share> = {}): Share {
    const id = state.createId();
    const share: Share = {
      id,
      nodeId,
      grantee,
      granteeId: grantee?.id ?? null,
      granteeType: grantee?.type ?? 'link',
      permission: 'view',
      token: grantee ? null : id,
      url: grantee ? null : `${FAKE_API_URL}/s/${id}`,
      hasPassword: false,
      expiresAt: null,
      expiryDate: grantee ? null : linkPolicy.defaultExpiryDate,
      isActive: true,
      uncoveredNames: [],
      createdBy: state.users.teacher.id,
      createdAt: new Date().toISOString(),
      ...fields,
    };
    shares.set(id, share);
    state.getNode(nodeId).isShared = true;
    return share;
  }

  function getShare(id: string): Share {
    const share = shares.get(id);
    if (!share) throw new FakeApiError(404, 'not_found');
    return share;
  }

  function listSharedNodes(isListed: (share: Share) => boolean): SharedNode[] {
    const sharesByNodeId = groupBy([...shares.values()].filter(isListed), (share) => share.nodeId);
    return [...state.nodes.values()].flatMap((node) => {
      const nodeShares = sharesByNodeId[node.id];
      if (!nodeShares || state.isTrashed(node)) return [];
      return {
        node,
        sharedAt: node.updatedAt,
        sharedByName: node.ownerName,
        grantees: nodeShares.flatMap((share) => share.grantee ?? []),
        hasLink: nodeShares.some((share) => share.token),
        needsRenewal: nodeShares.some((share) => share.uncoveredNames.length > 0),
      };
    });
  }

  server.handle('get', '/grantees', ({ query: { q = '' }, user }) => ({
    items: listGrantees(state).filter(
      ({ id, name }) => id !== user.id && name.toLowerCase().includes(q.toLowerCase()),
    ),
    nextCursor: null,
  }));
  server.handle('get', '/shared-nodes', ({ query, user }) => ({
    items: listSharedNodes(
      (share) => user.id === (query.direction === 'given' ? share.createdBy : share.granteeId),
    ),
    nextCursor: null,
  }));
  server.handle('get', '/nodes/{id}/link-policy', () => linkPolicy);
  server.handle('get', '/nodes/{id}/shares', ({ params }) => ({
    items: [...shares.values()].filter((share) => share.nodeId === params.id),
    nextCursor: null,
  }));
  server.handle('post', '/nodes/{id}/shares', ({ params, body, user }) =>
    addShare(params.id, listGrantees(state).find(({ id }) => id === body.granteeId) ?? null, {
      permission: body.permission,
      expiryDate: body.expiryDate ?? null,
      hasPassword: Boolean(body.password),
      createdBy: user.id,
    }),
  );
  server.handle('patch', '/shares/{id}', ({ params, body: { password, ...changes } }) => {
    const share = getShare(params.id);
    if (password !== undefined) share.hasPassword = password !== null;
    return Object.assign(share, changes);
  });
  server.handle('post', '/shares/{id}/renew', ({ params }) =>
    Object.assign(getShare(params.id), { uncoveredNames: [] }),
  );
  server.handle('delete', '/shares/{id}', ({ params }) => void shares.delete(params.id));

  function addSampleContent(): void {
    const { admin, teacher } = state.users;
    const plan = state.addNode({
      name: 'Aufsichtsplan.txt',
      content: 'Montag, Pausenhof: Frau Kaya',
      parentId: admin.rootNodeId,
      capabilities: VIEWER_CAPABILITIES,
    });
    addShare(plan.id, buildUserGrantee(teacher), { createdBy: admin.id });
    addShare(state.addNode({ name: 'Wandertag', kind: 'folder' }).id, CLASS_8B);
  }

  return { shares, linkPolicy, addShare, addSampleContent };
}
