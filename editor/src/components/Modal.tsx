import { useLayoutEffect, useRef, type ReactNode } from 'react';

import { useBackHandler } from '@/session/backNavigation';

import styles from './Modal.module.css';

interface ModalProps {
  label: string;
  position: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. The backdrop, Escape and Android's Back call `onClose`. */
export function Modal({ label, position, onClose, children }: ModalProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useBackHandler(onClose);
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // A focused first button would show a focus ring and answer a stray Enter.
    if (document.activeElement instanceof HTMLButtonElement) dialog?.focus();
    // Closing before the element is removed returns the focus to the editor.
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      tabIndex={-1}
      aria-label={label}
      className={styles.modal}
      data-position={position}
      onCancel={(event) => {
        event.preventDefault();
        event.stopPropagation();
        onClose();
      }}
      onClick={(event) => {
        if (event.target === event.currentTarget) onClose();
      }}
    >
      <div className={styles.content}>{children}</div>
    </dialog>
  );
}
