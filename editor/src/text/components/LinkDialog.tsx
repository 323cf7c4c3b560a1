import type { Editor } from '@tiptap/core';
import { useState, type ReactNode } from 'react';

import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/TextField';

import { getSelectedAddress, setLink } from '../editing/links';
import { normalizeAddress } from '../model/address';
import { texts } from '../texts';
import { closeAndRun } from './closeAndRun';

export function LinkDialog({
  editor,
  onClose,
}: {
  editor: Editor;
  onClose: () => void;
}): ReactNode {
  const [address, setAddress] = useState(() => getSelectedAddress(editor.state) ?? '');
  const [needsText] = useState(() => editor.state.selection.empty && !address);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  const applyLink = (): void => {
    const url = normalizeAddress(address);
    if (!url) {
      setError(texts.link.invalidAddress);
      return;
    }
    closeAndRun(editor, onClose, setLink(url, text.trim() || address.trim()));
  };

  return (
    <Dialog
      title={texts.link.title}
      confirmLabel={texts.apply}
      onConfirm={applyLink}
      onCancel={onClose}
    >
      <TextField
        label={texts.link.address}
        value={address}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect="off"
        onChange={setAddress}
      />
      {needsText && <TextField label={texts.link.text} value={text} onChange={setText} />}
    </Dialog>
  );
}
