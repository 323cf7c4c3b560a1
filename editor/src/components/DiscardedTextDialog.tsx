import type { ReactNode } from 'react';

import { commonTexts } from '@/localization/commonTexts';
import { useEditorSession, useSessionState } from '@/session/sessionContext';

import { Dialog } from './Dialog';
import styles from './Dialog.module.css';

/** Offers what the user typed offline into paragraphs that no longer exist. */
export function DiscardedTextDialog(): ReactNode {
  const { store, writeClipboard } = useEditorSession();
  const text = useSessionState((state) => state.discardedTexts.join('\n'));
  if (!text) return null;

  const closeDialog = (): void => store.setState({ discardedTexts: [] });
  return (
    <Dialog
      title={commonTexts.discardedDialog.title}
      message={commonTexts.discardedDialog.message}
      cancelLabel={commonTexts.close}
      confirmLabel={commonTexts.discardedDialog.copy}
      onCancel={closeDialog}
      onConfirm={() => {
        writeClipboard(text);
        closeDialog();
      }}
    >
      <blockquote className={styles.quotation}>{text}</blockquote>
    </Dialog>
  );
}
