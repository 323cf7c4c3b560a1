import type { de } from './de';

export const en: typeof de = {
  title: 'Notifications',
  titleWithCount: 'Notifications, %{count} new',
  markAllRead: 'Mark all as read',
  unread: 'New',
  empty: 'New shares, spaces, comments and assignments appear here.',
  kinds: {
    shareReceived: '%{sender} shared this with you',
    spaceJoined: '%{sender} added you to the space',
    commentAdded: '%{sender} commented',
    assignmentCreated: '%{sender} set an assignment',
    submissionReturned: '%{sender} returned your work',
  },
};
