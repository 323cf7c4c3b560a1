import type { de } from './de';

export const en: typeof de = {
  title: 'Trash',
  retention: 'Deleted items stay here for 30 days and use storage until then.',
  emptyTitle: 'The trash is empty',
  deletedAt: 'Deleted: %{time}',
  deletedBy: 'Deleted by %{name}',
  daysLeft: { one: '1 day left', other: '%{count} days left' },
  restore: 'Restore',
  restored: 'Restored “%{name}”',
  open: 'Open',
  deletePermanently: 'Delete permanently',
  deleteTitle: 'Delete “%{name}” permanently?',
  deleteMessage: 'All versions and comments are deleted too. This cannot be undone.',
  deleted: 'Deleted “%{name}” permanently',
  emptyTrash: 'Empty trash',
  emptyTrashShort: 'Empty',
  emptyTrashTitle: 'Delete everything in the trash permanently?',
  emptied: 'Emptied the trash',
};
