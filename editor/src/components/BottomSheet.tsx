import closeIcon from '@material-design-icons/svg/filled/close.svg';
import type { ReactNode } from 'react';

import { commonTexts } from '@/localization/commonTexts';

import styles from './BottomSheet.module.css';
import { IconButton } from './IconButton';
import { Modal } from './Modal';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactNode {
  return (
    <Modal label={title} position="bottom" onClose={onClose}>
      <div className={styles.header}>
        <h2>{title}</h2>
        <IconButton icon={closeIcon} label={commonTexts.close} onClick={onClose} />
      </div>
      {children}
    </Modal>
  );
}

/** A labelled group of controls that wrap into rows. */
export function SheetSection(props: { label: string; children: ReactNode }): ReactNode {
  return (
    <div role="group" aria-label={props.label}>
      <h3 className={styles.sectionLabel}>{props.label}</h3>
      <div className={styles.sectionContent}>{props.children}</div>
    </div>
  );
}
