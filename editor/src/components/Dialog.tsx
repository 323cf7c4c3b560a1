import type { ReactNode } from 'react';

import { commonTexts } from '@/localization/commonTexts';

import { Button } from './Button';
import styles from './Dialog.module.css';
import { Modal } from './Modal';

interface DialogProps {
  title: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  message?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Form fields. Enter confirms. */
  children?: ReactNode;
}

/** A question or a short form. Open while mounted. */
export function Dialog(props: DialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel = commonTexts.cancel, onCancel } = props;
  return (
    <Modal label={title} position="center" onClose={onCancel}>
      <form
        noValidate
        className={styles.form}
        onSubmit={(event) => {
          event.preventDefault();
          props.onConfirm();
        }}
      >
        <h2>{title}</h2>
        {message && <p className={styles.message}>{message}</p>}
        {props.children}
        <div className={styles.actions}>
          <Button variant="secondary" label={cancelLabel} onClick={onCancel} />
          <Button variant={props.isDestructive ? 'destructive' : 'primary'} label={confirmLabel} />
        </div>
      </form>
    </Modal>
  );
}
