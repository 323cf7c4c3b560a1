import { remove, sumBy } from 'es-toolkit';

import type {
  AuditEvent,
  ScanEvent,
  School,
  SchoolLink,
  SchoolOverview,
  SchoolSpace,
  SchoolUser,
} from '@/infrastructure/api/generated/schema';

import type { FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

const buildPage = <Item>(items: Item[]) => ({ items, nextCursor: null });
const getTimestamp = () => new Date().toISOString();
const containsText = (name: string, text = '') => name.toLowerCase().includes(text.toLowerCase());

function updateItem<Item extends { id: string }>(
  items: Item[],
  id: string,
  changes: Partial<Item>,
) {
  Object.assign(items.find((item) => item.id === id) ?? {}, changes);
}

/** The records of the sample school's admin portal. */
class FakeSchool {
  readonly settings: School = {
    id: 'school-1',
    name: 'Gymnasium am See',
    stateCode: 'NI_12345',
    allowPublicLinks: true,
    allowStudentPublicLinks: false,
    defaultLinkDays: 7,
    maxLinkDays: 30,
    blockedExtensions: ['bat', 'exe'],
    defaultUserQuotaBytes: 2e9,
    defaultTeacherQuotaBytes: 10e9,
    defaultSpaceQuotaBytes: 10e9,
  };
  readonly users: SchoolUser[] = [];
  readonly spaces: SchoolSpace[] = [];
  readonly links: SchoolLink[] = [];
  readonly scanEvents: ScanEvent[] = [];
  readonly auditEvents: AuditEvent[] = [];

  constructor(private readonly state: FakeState) {
    for (const { id, displayName, role, quotaBytes } of Object.values(state.users)) {
      this.addUser({ id, displayName, role, quotaBytes });
    }
  }

  addUser(fields: Partial<SchoolUser> & Pick<SchoolUser, 'displayName'>): void {
    const id = this.state.createId();
    this.users.push({
      id,
      role: 'student',
      classNames: [],
      state: 'active',
      quotaBytes: 2e9,
      usedBytes: 0,
      ...fields,
    });
  }

  addSpace(fields: Partial<SchoolSpace> & Pick<SchoolSpace, 'name'>): void {
    const id = this.state.createId();
    this.spaces.push({
      id,
      type: 'class',
      managerNames: [],
      quotaBytes: 10e9,
      usedBytes: 0,
      deletedAt: null,
      ...fields,
    });
  }

  addLink(nodeName: string): void {
    this.links.push({
      id: this.state.createId(),
      nodeName,
      nodeKind: 'file',
      creatorName: this.state.users.teacher.displayName,
      permission: 'view',
      hasPassword: true,
      expiresAt: getTimestamp(),
      expiryDate: getTimestamp().slice(0, 10),
      createdAt: getTimestamp(),
    });
  }

  addScanEvent(fields: Pick<ScanEvent, 'fileName' | 'reason'>): void {
    const { id: uploaderId, displayName: uploaderName } = this.state.users.student;
    const id = this.state.createId();
    this.scanEvents.push({
      id,
      versionId: null,
      uploaderId,
      uploaderName,
      result: 'blocked',
      signature: null,
      at: getTimestamp(),
      ...fields,
    });
  }

  addAuditEvent(action: AuditEvent['action'], details: Partial<AuditEvent['details']>): void {
    this.auditEvents.push({
      id: this.state.createId(),
      action,
      actorName: this.state.users.admin.displayName,
      details: {
        name: null,
        managerName: null,
        sizeBytes: null,
        userCount: null,
        settings: null,
        ...details,
      },
      at: getTimestamp(),
    });
  }

  addSampleContent(): void {
    this.addUser({ displayName: 'Noah Fischer', classNames: ['8b'], usedBytes: 1.9e9 });
    this.addUser({ displayName: 'Paul Richter', state: 'inactive', usedBytes: 3e8 });
    this.addSpace({ name: 'Mathematik 8b', managerNames: ['Lena Kaya'], usedBytes: 2.4e9 });
    this.addSpace({ name: 'Theater-AG', usedBytes: 6e8 });
    this.addLink('Elternbrief Wandertag.docx');
    this.addScanEvent({ fileName: 'setup.exe', reason: 'extension_blocked' });
    this.addAuditEvent('user_quota_changed', { name: 'Noah Fischer', sizeBytes: 2e9 });
  }

  buildOverview(): SchoolOverview {
    const { users, spaces } = this;
    return {
      storage: [
        { category: 'students', usedBytes: sumBy(users, (user) => user.usedBytes) },
        { category: 'classSpaces', usedBytes: sumBy(spaces, (space) => space.usedBytes) },
      ],
      fullestDrives: users
        .filter((user) => user.usedBytes > 0)
        .map((user) => ({ ...user, ownerId: user.id, name: user.displayName, isSpace: false })),
      recentBlockedFiles: this.scanEvents,
      unmanagedSpaceCount: spaces.filter((space) => space.managerNames.length === 0).length,
      lastSync: { result: 'succeeded', finishedAt: getTimestamp() },
      pendingDeactivationCount: users.filter((user) => user.state === 'pending').length,
    };
  }
}

export function registerAdminHandlers(server: FakeServer, state: FakeState) {
  const school = new FakeSchool(state);
  const { settings, links, scanEvents, auditEvents } = school;

  server.handle('get', '/admin/schools/{id}', () => settings);
  server.handle('patch', '/admin/schools/{id}', ({ body }) => Object.assign(settings, body));
  server.handle('get', '/admin/schools/{id}/overview', () => school.buildOverview());
  server.handle('get', '/admin/schools/{id}/links', ({ query }) =>
    buildPage(links.filter((link) => containsText(link.nodeName, query.q))),
  );
  server.handle('delete', '/admin/links/{id}', ({ params }) => {
    remove(links, (link) => link.id === params.id);
  });
  server.handle('get', '/admin/schools/{id}/scan-events', ({ query: { reason } }) =>
    buildPage(scanEvents.filter((event) => !reason || event.reason === reason)),
  );
  server.handle('get', '/admin/schools/{id}/audit-events', ({ query: { action } }) =>
    buildPage(auditEvents.filter((event) => !action || event.action === action)),
  );
  registerUserHandlers(server, school);
  registerSchoolSpaceHandlers(server, school);
  return school;
}

function registerUserHandlers(server: FakeServer, { users }: FakeSchool): void {
  server.handle('get', '/admin/schools/{id}/groups', () => buildPage([{ id: '8b', name: '8b' }]));
  server.handle('get', '/admin/schools/{id}/users', ({ query: { q, role, groupId, state } }) =>
    buildPage(
      users
        .filter((user) => containsText(user.displayName, q))
        .filter((user) => !groupId || user.classNames.includes(groupId))
        .filter((user) => (!role || user.role === role) && (!state || user.state === state)),
    ),
  );
  server.handle('patch', '/admin/users', ({ body: { userIds, quotaBytes } }) =>
    userIds.forEach((id) => updateItem(users, id, { quotaBytes })),
  );
  server.handle('delete', '/admin/users/{id}/sessions', () => undefined);
  server.handle('delete', '/admin/users/{id}/storage', ({ params }) =>
    updateItem(users, params.id, { usedBytes: 0 }),
  );
  server.handle('post', '/admin/schools/{id}/directory-sync/confirm', () => {
    for (const user of users.filter(({ state }) => state === 'pending')) user.state = 'inactive';
  });
}

function registerSchoolSpaceHandlers(server: FakeServer, { spaces, users }: FakeSchool): void {
  server.handle('get', '/admin/schools/{id}/spaces', ({ query }) =>
    buildPage(spaces.filter((space) => containsText(space.name, query.q))),
  );
  server.handle('patch', '/admin/spaces/{id}', ({ params, body }) =>
    updateItem(spaces, params.id, body),
  );
  server.handle('post', '/admin/spaces/{id}/restore', ({ params }) =>
    updateItem(spaces, params.id, { deletedAt: null }),
  );
  server.handle('put', '/admin/spaces/{id}/manager', ({ params, body }) => {
    const managers = users.filter((user) => user.id === body.userId);
    updateItem(spaces, params.id, { managerNames: managers.map((user) => user.displayName) });
  });
}
