import type { Editor } from '@tiptap/core';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Dialog } from '@/components/Dialog';

import type { DeletionRequest } from '../editing/lockedContentGuard';
import { getLockedLabel, texts } from '../texts';
import { closeAndRun } from './closeAndRun';

export function DeletionDialog(props: {
  editor: Editor;
  request: DeletionRequest;
  onClose: () => void;
}): ReactNode {
  const { editor, request, onClose } = props;
  return (
    <Dialog
      isDestructive
      title={texts.locked.confirmTitle}
      message={texts.locked.confirmMessage(uniq(request.kinds.map(getLockedLabel)).join(', '))}
      confirmLabel={texts.delete}
      onCancel={onClose}
      onConfirm={() => closeAndRun(editor, onClose, request.command)}
    />
  );
}
