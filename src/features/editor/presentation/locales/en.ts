import type { de } from './de';

export const en: typeof de = {
  editor: 'Editor',
  opening: 'Opening the document …',
  preview: 'Document preview',
  comments: 'Comments',
  previewOffline: 'The preview needs a connection.',
  previewFailed: 'The preview could not be loaded.',
  image: {
    uploading: 'Uploading and scanning the image …',
    image_blocked: 'The virus scan blocked this image.',
    image_unreadable: 'This file cannot be opened as an image.',
    payload_too_large: 'An image can be up to 25 MB.',
    document_too_large: 'With this image, the document would be larger than 100 MB.',
  },
  queuedEdit: 'Changes to “%{name}” will be sent once you are online.',
  refusedEdit: {
    banner: 'Changes to “%{name}” not saved',
    message:
      'Perhaps the document was deleted, or you can no longer edit it. Your latest changes stay on this device until you discard them.',
  },
  discardedText: {
    banner: 'Some text in “%{name}” needs a new place',
    message:
      'A paragraph was removed or joined while someone was writing in it. Copy the text and paste it back.\n\n“%{excerpt}”',
    copy: 'Copy text',
  },
  show: 'Show',
  discard: 'Discard',
};
