import { mapValues, sumBy } from 'es-toolkit';

import { buildBlankNode } from '@/features/sync/domain/queueOverlay';
import type {
  Capabilities,
  Node,
  Role,
  Session,
  User,
} from '@/infrastructure/api/generated/schema';

import { FakeApiError } from './FakeApiError';

const SCHOOL = { id: 'school-1', name: 'Gymnasium am See' };

const ALL_CAPABILITIES: Capabilities = {
  canView: true,
  canComment: true,
  canEdit: true,
  canAddChildren: true,
  canRename: true,
  canMove: true,
  canTrash: true,
  canShare: true,
  canModerateComments: true,
  canMoveToOtherDrive: true,
  canDeletePermanently: true,
};

export const VIEWER_CAPABILITIES: Capabilities = {
  ...mapValues(ALL_CAPABILITIES, () => false),
  canView: true,
};

export type NodeOptions = Partial<Omit<Node, 'capabilities'>> & {
  name: string;
  content?: string | Uint8Array;
  capabilities?: Partial<Capabilities>;
};

export interface FakeSession extends Omit<Session, 'isCurrent'> {
  token: string;
  user: User;
}

/** The users, sessions and nodes that all handlers share. */
export class FakeState {
  readonly nodes = new Map<string, Node>();
  /** The bytes of each version, by version id. */
  readonly contents = new Map<string, Uint8Array>();
  readonly sessions = new Map<string, FakeSession>();
  private idCount = 0;
  readonly users: Record<Role, User> = {
    admin: this.createUser('admin', 'Maria Weber'),
    teacher: this.createUser('teacher', 'Lena Kaya'),
    student: this.createUser('student', 'Emma Schneider'),
  };

  createId(): string {
    return `00000000-0000-4000-8000-${String(++this.idCount).padStart(12, '0')}`;
  }

  /** Adds a clean file, or a folder, by default to the teacher's root. */
  addNode({ content, capabilities, ...fields }: NodeOptions): Node {
    const { parentId = this.users.teacher.rootNodeId, kind = 'file' } = fields;
    const parent = parentId === null ? undefined : this.nodes.get(parentId);
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const versionId = kind === 'folder' ? null : this.addContent(bytes ?? new Uint8Array());
    const node: Node = {
      ...buildBlankNode(new Date().toISOString()),
      id: this.createId(),
      parentId,
      kind,
      driveId: parent?.driveId ?? this.createId(),
      ownerId: parent?.ownerId ?? '',
      ownerName: parent?.ownerName ?? '',
      spaceId: parent?.spaceId ?? null,
      sizeBytes: bytes?.length ?? 0,
      currentVersionId: versionId,
      latestVersionId: versionId,
      ...fields,
      capabilities: { ...ALL_CAPABILITIES, canAddChildren: kind === 'folder', ...capabilities },
    };
    this.nodes.set(node.id, node);
    return node;
  }

  /** Returns the id of the new version. */
  addContent(bytes: Uint8Array): string {
    const versionId = this.createId();
    this.contents.set(versionId, bytes);
    return versionId;
  }

  /** Refuses a missing, trashed or forbidden node as the server does. */
  getNode(id: string): Node {
    const node = this.nodes.get(id);
    if (!node || this.isTrashed(node)) throw new FakeApiError(404, 'not_found');
    if (!node.capabilities.canView) throw new FakeApiError(403, 'permission_denied');
    return node;
  }

  isTrashed(node: Node): boolean {
    return [...this.listAncestors(node), node].some(({ deletedAt }) => deletedAt !== null);
  }

  /** Returns the folders above a node, root first. */
  listAncestors(node: Node): Node[] {
    const parent = node.parentId === null ? undefined : this.nodes.get(node.parentId);
    return parent ? [...this.listAncestors(parent), parent] : [];
  }

  listChildren(parentId: string): Node[] {
    return [...this.nodes.values()].filter(
      (node) =>
        node.parentId === parentId &&
        node.deletedAt === null &&
        (node.scanState !== 'blocked' || node.currentVersionId !== null),
    );
  }

  sumTrashedBytes(user: User): number {
    const trashed = [...this.nodes.values()].filter(
      (node) => node.ownerId === user.id && this.isTrashed(node),
    );
    return sumBy(trashed, (node) => node.sizeBytes);
  }

  addSession(user: User, fields: Partial<FakeSession> = {}): FakeSession {
    const id = this.createId();
    const now = new Date().toISOString();
    const session = {
      id,
      token: `token-${id}`,
      user,
      deviceName: null,
      isTrustedDevice: true,
      createdAt: now,
      lastActiveAt: now,
      ...fields,
    };
    this.sessions.set(session.id, session);
    return session;
  }

  findSession(headers: Headers): FakeSession | undefined {
    const authorization = headers.get('Authorization');
    return [...this.sessions.values()].find(({ token }) => authorization === `Bearer ${token}`);
  }

  private createUser(role: Role, displayName: string): User {
    const id = this.createId();
    const owner = { ownerId: id, ownerName: displayName };
    const root = this.addNode({
      ...owner,
      name: displayName,
      kind: 'folder',
      parentId: null,
      isRoot: true,
    });
    return {
      id,
      directoryId: `test-${role}`,
      displayName,
      role,
      schoolIds: [SCHOOL.id],
      schools: [{ ...SCHOOL, role }],
      active: true,
      quotaBytes: role === 'student' ? 2e9 : 10e9,
      usedBytes: 0,
      rootNodeId: root.id,
      email: role === 'student' ? null : `${role}@school.example`,
      language: 'en',
      mailNotificationsEnabled: true,
    };
  }
}
