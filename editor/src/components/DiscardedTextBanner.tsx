import { useState, type ReactNode } from 'react';

import { commonTexts } from '@/localization/commonTexts';
import { useEditorSession, useSessionState } from '@/session/sessionContext';

import { Banner } from './Banner';
import { Dialog } from './Dialog';
import styles from './Dialog.module.css';

/** Offers what the user typed into paragraphs that no longer exist, and interrupts no typing. */
export function DiscardedTextBanner(): ReactNode {
  const { store, writeClipboard } = useEditorSession();
  const text = useSessionState((state) => state.discardedTexts.join('\n'));
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!text) return null;

  const { title, message, show, copy } = commonTexts.discardedText;
  const copyText = (): void => {
    writeClipboard(text);
    setIsDialogOpen(false);
    store.setState({ discardedTexts: [] });
  };
  return (
    <>
      <Banner message={title} action={{ label: show, onSelect: () => setIsDialogOpen(true) }} />
      {isDialogOpen && (
        <Dialog
          title={title}
          message={message}
          cancelLabel={commonTexts.close}
          confirmLabel={copy}
          onCancel={() => setIsDialogOpen(false)}
          onConfirm={copyText}
        >
          <blockquote className={styles.quotation}>{text}</blockquote>
        </Dialog>
      )}
    </>
  );
}
