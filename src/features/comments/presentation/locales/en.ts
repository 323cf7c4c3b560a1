import type { de } from './de';

export const en: typeof de = {
  emptyTitle: 'No comments yet',
  emptyMessage: 'Ask a question or give feedback.',
  label: 'Comment',
  placeholder: 'Write a comment…',
  send: 'Send',
  edited: 'edited',
  editTitle: 'Edit comment',
  menu: 'Actions for the comment by %{name}',
  deleteTitle: 'Delete this comment?',
  deleteMessage: 'This cannot be undone.',
  empty: 'Enter a comment.',
  tooLong: 'A comment can have up to 5,000 characters.',
  offline: 'Sending needs a connection. Your text is kept.',
};
