import { sumBy } from 'es-toolkit';

import type {
  Grantee,
  Space,
  SpaceCreation,
  SpaceMember,
  SpaceRole,
  User,
} from '@/infrastructure/api/generated/schema';

import { FakeApiError, type FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';
import { buildUserGrantee, CLASS_8B, listGrantees } from './sharing';

const DEFAULT_QUOTA_BYTES = 10e9;

interface FakeSpace extends Omit<Space, 'memberCount' | 'myRole' | 'canLeave'> {
  /** By grantee id. */
  members: Map<string, SpaceMember>;
}

function setMember(space: FakeSpace, grantee: Grantee, role: SpaceRole): SpaceMember {
  const isUser = grantee.type === 'user';
  const member = {
    spaceId: space.id,
    userId: isUser ? grantee.id : null,
    groupId: isUser ? null : grantee.id,
    role,
    grantee,
    uncoveredNames: [],
  };
  space.members.set(grantee.id, member);
  return member;
}

/** Returns undefined for a user who is not a member. */
function describeSpace({ members, ...space }: FakeSpace, user: User): Space | undefined {
  const classMember = user.role === 'student' ? members.get(CLASS_8B.id) : undefined;
  const member = members.get(user.id) ?? classMember;
  const memberCount = sumBy([...members.values()], ({ grantee }) => grantee.memberCount ?? 1);
  return member && { ...space, memberCount, myRole: member.role, canLeave: members.has(user.id) };
}

function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new FakeApiError(404, 'not_found');
  return value;
}

export function registerSpaceHandlers(server: FakeServer, state: FakeState) {
  const spaces = new Map<string, FakeSpace>();
  const getSpace = (id: string) => requireFound(spaces.get(id));
  const getGrantee = (id: string) =>
    requireFound(listGrantees(state).find((grantee) => grantee.id === id));

  function addSpace(creation: SpaceCreation, manager = state.users.teacher): FakeSpace {
    const id = state.createId();
    const root = state.addNode({
      name: creation.name,
      kind: 'folder',
      parentId: null,
      isRoot: true,
      spaceId: id,
      ownerId: manager.id,
      ownerName: manager.displayName,
    });
    const space: FakeSpace = {
      ...creation,
      id,
      schoolIds: manager.schoolIds,
      rootNodeId: root.id,
      quotaBytes: DEFAULT_QUOTA_BYTES,
      maxQuotaBytes: DEFAULT_QUOTA_BYTES,
      usedBytes: 0,
      createdBy: manager.id,
      createdAt: root.createdAt,
      members: new Map(),
    };
    spaces.set(id, space);
    setMember(space, buildUserGrantee(manager), 'manager');
    return space;
  }

  function removeMember(spaceId: string, granteeId: string): void {
    const { members } = getSpace(spaceId);
    const hasOtherManager = [...members].some(
      ([id, { role }]) => id !== granteeId && role === 'manager',
    );
    if (!hasOtherManager) throw new FakeApiError(409, 'last_manager');
    members.delete(granteeId);
  }

  server.handle('get', '/spaces', ({ user }) => ({
    items: [...spaces.values()].flatMap((space) => describeSpace(space, user) ?? []),
    nextCursor: null,
  }));
  server.handle('post', '/spaces', ({ body, user }) =>
    requireFound(describeSpace(addSpace(body, user), user)),
  );
  server.handle('get', '/spaces/{id}', ({ params, user }) =>
    requireFound(describeSpace(getSpace(params.id), user)),
  );
  server.handle('patch', '/spaces/{id}', ({ params, body, user }) =>
    requireFound(describeSpace(Object.assign(getSpace(params.id), body), user)),
  );
  server.handle('delete', '/spaces/{id}', ({ params }) => void spaces.delete(params.id));
  server.handle('get', '/spaces/{id}/members', ({ params }) => ({
    items: [...getSpace(params.id).members.values()],
    nextCursor: null,
  }));
  server.handle('put', '/spaces/{id}/members/{userId}', ({ params, body }) =>
    setMember(getSpace(params.id), getGrantee(params.userId), body.role),
  );
  server.handle('put', '/spaces/{id}/groups/{groupId}', ({ params, body }) =>
    setMember(getSpace(params.id), getGrantee(params.groupId), body.role),
  );
  server.handle('delete', '/spaces/{id}/members/{userId}', ({ params }) =>
    removeMember(params.id, params.userId),
  );
  server.handle('delete', '/spaces/{id}/groups/{groupId}', ({ params }) =>
    removeMember(params.id, params.groupId),
  );
  server.handle('post', '/spaces/{id}/groups/{groupId}/renew', ({ params }) =>
    Object.assign(requireFound(getSpace(params.id).members.get(params.groupId)), {
      uncoveredNames: [],
    }),
  );

  function addSampleContent(): void {
    const classSpace = addSpace({ name: 'Mathematik 8b', type: 'class' });
    setMember(classSpace, CLASS_8B, 'editor');
    state.addNode({ parentId: classSpace.rootNodeId, name: 'Geometrie', kind: 'folder' });
    const staffSpace = addSpace({ name: 'Lehrerzimmer', type: 'staff' }, state.users.admin);
    setMember(staffSpace, buildUserGrantee(state.users.teacher), 'editor');
  }

  return { spaces, addSpace, setMember, addSampleContent };
}
