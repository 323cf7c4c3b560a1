import type { de } from './de';

export const en: typeof de = {
  title: 'Account',
  roles: { student: 'Student', teacher: 'Teacher', admin: 'School admin' },
  storage: {
    title: 'Storage',
    usage: '%{used} of %{quota}',
    files: 'Files %{size}',
    versions: 'Versions %{size}',
    trash: 'Trash %{size}',
    almostFull: 'Your storage is almost full. Empty the trash or ask your school for more.',
  },
  trash: 'Trash',
  uploads: 'Uploads',
  mail: 'Email for new shares',
  school: 'School',
  admin: { title: 'Admin portal', description: 'Settings, storage, audit' },
  appearance: {
    title: 'Language and theme',
    language: 'Language',
    theme: 'Theme',
    systemLanguage: 'Device language',
    systemTheme: 'Same as device',
    light: 'Light',
    dark: 'Dark',
  },
  devices: {
    title: 'Signed-in devices',
    hint: 'Lost a device, or forgot to sign out? Sign it out here.',
    unknown: 'Unknown device',
    current: 'This device',
    trusted: 'Own device',
    shared: 'Shared device',
    revoke: 'Sign out %{name}',
    confirmTitle: 'Sign out “%{name}”?',
    confirmMessage:
      'The device loses access at once. It removes your downloads as soon as it is online.',
    revoked: '“%{name}” is signed out.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    offlineFiles: 'Your offline files will be removed from this device.',
    unsentTitle: {
      one: '%{count} change has not been sent yet',
      other: '%{count} changes have not been sent yet',
    },
    unsentMessage:
      'Unsent work exists only on this device. It will not be sent until you sign in here again.',
    anyway: 'Sign out anyway',
    stay: 'Stay signed in',
  },
};
