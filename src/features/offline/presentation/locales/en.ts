import type { de } from './de';

export const en: typeof de = {
  pin: 'Make available offline',
  unpin: 'Stop keeping offline',
  pinned: '“%{name}” will be kept on this device.',
  pinnedWhileOffline: '“%{name}” will be downloaded once you are online.',
  unpinned: '“%{name}” is no longer available offline.',
  totalSize: '%{size} in total',
  sharedDevice: 'Signing out removes these files from the device.',
  fileCount: { one: '%{count} file', other: '%{count} files' },
  progress: '%{received} of %{total}',
  cancelDownload: 'Cancel the download of %{name}',
  downloading: 'Downloading',
  empty: {
    title: 'Nothing offline yet',
    message:
      'Choose “Make available offline” for a file or folder to have it with you without internet.',
  },
};
