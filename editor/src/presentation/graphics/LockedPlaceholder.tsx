import lockIcon from '@material-design-icons/svg/outlined/lock.svg';
import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';

import type { ShapeKind } from '../model/design';
import { texts } from '../texts';
import styles from './graphics.module.css';

/** Stands for an object that cannot be drawn and stays in the file. */
export function LockedPlaceholder({ kind }: { kind: ShapeKind }): ReactNode {
  return (
    <div className={styles.placeholder}>
      <span className={styles.detail}>
        <Icon source={lockIcon} size={48} />
      </span>
      <strong>{texts.shapeKinds[kind]}</strong>
      <span className={styles.detail}>{texts.keptInFile}</span>
    </div>
  );
}
