import type { de } from './de';

export const en: typeof de = {
  transfer: {
    queued: 'Queued',
    uploading: 'Uploading',
    refused: 'Not sent',
    scanning: 'Scanning',
    blocked: 'Blocked',
    scanFailed: 'Not scanned',
    clean: 'Clean',
  },
  storage: {
    synced: 'In sync',
    downloading: 'Downloading',
    availableOffline: 'Available offline',
    onlineOnly: 'Only available online',
  },
  banner: {
    show: 'Show',
    offline: 'Offline',
    queued: { one: '%{count} change waiting', other: '%{count} changes waiting' },
    refused: { one: '%{count} change was not sent', other: '%{count} changes were not sent' },
    blocked: { one: '%{count} file was blocked', other: '%{count} files were blocked' },
    attention: { one: '%{count} upload needs a look', other: '%{count} uploads need a look' },
    uploading: { one: 'Uploading %{count} file', other: 'Uploading %{count} files' },
    scanning: { one: 'Checking %{count} file', other: 'Checking %{count} files' },
  },
};
