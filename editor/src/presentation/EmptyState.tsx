import addIcon from '@material-design-icons/svg/filled/add.svg';
import slidesIcon from '@material-design-icons/svg/filled/slideshow.svg';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { useIsEditable } from '@/session/sessionContext';

import styles from './PresentationEditor.module.css';
import { texts } from './texts';
import { openSheet } from './viewStore';

export function EmptyState(): ReactNode {
  const isEditable = useIsEditable();
  return (
    <div className={styles.empty}>
      <span className={styles.emptyIcon}>
        <Icon source={slidesIcon} size={40} />
      </span>
      <h2>{texts.noSlides}</h2>
      {isEditable && (
        <Button icon={addIcon} label={texts.addSlide} onClick={() => openSheet('layouts')} />
      )}
    </div>
  );
}
