import type { de } from './de';

export const en: typeof de = {
  title: 'Public link',
  validUntil: 'Valid until %{date}',
  viewOnly: 'View only',
  folder: 'Folder',
  emptyFolder: 'This folder is empty.',
  download: 'Download',
  downloadAll: 'Download all',
  preview: 'Preview of %{name}',
  noPreview: {
    title: 'No preview',
    download: 'Download the file to open it.',
    view: 'Ask the person who sent the link for a download link.',
  },
  password: {
    title: 'This link is protected',
    message: 'Enter the password that you received for this link.',
    label: 'Password',
    required: 'Enter the password.',
    wrong: {
      one: 'The password is wrong. You have 1 attempt left.',
      other: 'The password is wrong. You have %{count} attempts left.',
    },
    submit: 'Open',
  },
  locked: {
    title: 'This link is locked for now',
    message: {
      one: 'The password was wrong too often. Try again in 1 minute.',
      other: 'The password was wrong too often. Try again in %{count} minutes.',
    },
  },
  unavailable: {
    title: 'This link is no longer available.',
    message: 'Ask the person who sent it for a new link.',
  },
};
