import type { de } from './de';

export const en: typeof de = {
  title: 'Uploads',
  summary: '%{finished} of %{total} finished',
  sections: { refused: 'Needs your attention', active: 'In progress', finished: 'Finished' },
  clearFinished: 'Clear finished',
  empty: {
    title: 'Everything is sent',
    message: 'Upload a file with “+”, and you will see its progress here.',
  },
  progress: '%{sent} of %{total}',
  newFolder: 'New folder',
  renamedFrom: 'Was: %{name}',
  dependsOnRefused: 'Waiting for a change that was not sent.',
  conflict: 'The file was changed elsewhere in the meantime. Both copies are kept.',
  scanFailed: 'The virus scan was not possible. Your file is kept.',
  blockedReasons: {
    virus: 'A virus was found in this file. It was not stored.',
    encrypted: 'Archives with a password cannot be checked for viruses.',
    unscannable: 'This file cannot be fully checked for viruses.',
  },
  actions: {
    cancel: 'Cancel %{name}',
    more: 'Options for %{name}',
    rescan: 'Scan %{name} again',
    redirect: 'Choose another location',
    redirectConfirm: 'Save here',
    discard: 'Discard',
    discardChange: 'Do not send',
  },
  discard: {
    title: 'Discard “%{name}”?',
    message: {
      one: 'This change will not be sent, and is removed from this device.',
      other:
        '%{count} changes belong to it. They will not be sent, and are removed from this device.',
    },
    keep: 'Keep',
  },
  tooLarge: '“%{name}” is too large. A file can be up to %{limit}.',
  duplicate: {
    title: '“%{name}” already exists here',
    message:
      'The file belongs to %{owner}. If you replace it, the old content is kept as a version.',
    replace: 'Replace',
    keepBoth: 'Keep both',
  },
};
