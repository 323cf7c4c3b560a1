import type { de } from './de';

export const en: typeof de = {
  title: 'Spaces',
  newSpace: 'New space',
  emptyTitle: 'No spaces yet',
  emptyForStaff: 'In a space, a class or a team works on the same files.',
  emptyForStudents: 'When a teacher adds you to a space, it will appear here.',
  memberCount: { one: '1 member', other: '%{count} members' },
  schoolCount: { one: '1 school', other: '%{count} schools' },
  segments: { files: 'Files', assignments: 'Assignments' },
  onlyMember: 'Nobody else is in this space yet.',
  types: {
    class: { section: 'Classes', label: 'Class', hint: 'Material and assignments for lessons' },
    staff: { section: 'Staff', label: 'Staff', hint: 'Staff room, subject group or team' },
    crossSchool: {
      section: 'Cross-school',
      label: 'Cross-school',
      hint: 'With teachers of other schools',
    },
  },
  roles: {
    viewer: { label: 'Viewer', hint: 'Open files and hand in assignments' },
    editor: { label: 'Editor', hint: 'Add, change, delete and comment on files' },
    manager: { label: 'Manager', hint: 'Also manage members and settings' },
  },
  name: {
    label: 'Name',
    placeholder: 'e.g. Maths 8b',
    rename: 'Rename space',
    empty: 'Enter a name.',
    tooLong: 'A name can have up to 255 characters.',
  },
  settings: { title: 'Space settings', trash: 'Trash', offline: 'Changes need a connection.' },
  quota: {
    title: 'Storage limit',
    label: 'Storage limit in GB',
    hint: 'Up to %{maxSize}. A school admin can allow more.',
    invalid: 'Enter a number, such as 2.5.',
  },
  members: {
    title: 'Members',
    add: 'Add members',
    addShort: 'Add',
    chooseRole: 'Choose a role',
    remove: 'Remove from space',
    removeTitle: 'Remove %{name}?',
    removeMessage: 'Access through this membership ends at once. All files stay in the space.',
    demoteTitle: 'Step down as manager?',
    demoteMessage: 'You will no longer be able to change members and settings.',
    demote: 'Step down',
  },
  leave: {
    action: 'Leave space',
    title: 'Leave “%{name}”?',
    message: 'Your files stay in the space. Only a manager can add you again.',
  },
  delete: {
    action: 'Delete space',
    warning:
      'All members lose access to all files and submissions. A school admin can restore the space for 30 days.',
    label: 'Type “%{name}” to confirm',
    done: 'Deleted “%{name}”',
  },
};
