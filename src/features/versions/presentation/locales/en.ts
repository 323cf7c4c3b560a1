import type { de } from './de';

export const en: typeof de = {
  version: 'Version %{number}',
  current: 'Current',
  restoredFrom: 'from version %{number}',
  restore: 'Restore',
  restoreVersion: 'Restore version %{number}',
  restoreTitle: 'Restore version %{number}?',
  restoreMessage: 'Its content becomes the newest version. All existing versions are kept.',
  restored: 'Restored version %{number}',
  upload: 'Upload new version',
  otherFileType: '“%{pickedName}” is not the same type of file as “%{name}”.',
  hint: 'Tap a version to open it in another app. The newest 50 are always kept.',
  empty: 'The first version will appear after the upload.',
  offline: 'Restoring needs a connection.',
};
