import type { Notification } from '@/infrastructure/api/generated/schema';

import type { FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

export function registerNotificationHandlers(server: FakeServer, state: FakeState) {
  const notifications: Notification[] = [];

  /** Adds an unread notification from the admin. Every user receives it. */
  function addNotification(nodeId: string, fields: Partial<Notification> = {}): void {
    const node = state.getNode(nodeId);
    notifications.unshift({
      id: state.createId(),
      kind: 'shareReceived',
      senderId: state.users.admin.id,
      senderName: state.users.admin.displayName,
      subjectName: node.name,
      nodeId,
      nodeKind: node.kind,
      spaceId: null,
      assignmentId: null,
      createdAt: new Date().toISOString(),
      readAt: null,
      ...fields,
    });
  }

  server.handle('get', '/notifications', () => ({ items: notifications, nextCursor: null }));
  server.handle('get', '/notifications/summary', () => ({
    unreadCount: notifications.filter(({ readAt }) => readAt === null).length,
  }));
  server.handle('post', '/notifications/read', ({ body }) => {
    for (const notification of notifications) {
      if (!body.id || body.id === notification.id) notification.readAt = new Date().toISOString();
    }
  });

  function addSampleContent(): void {
    for (const node of state.nodes.values()) {
      if (node.isShared && node.ownerId === state.users.admin.id) addNotification(node.id);
    }
  }

  return { addNotification, addSampleContent };
}
