import infoIcon from '@material-design-icons/svg/outlined/info.svg';
import type { ReactNode } from 'react';

import styles from './Banner.module.css';
import { Icon } from './Icon';

export function Banner({ message }: { message: string }): ReactNode {
  return (
    <div role="alert" className={styles.banner}>
      <Icon source={infoIcon} size={20} />
      {message}
    </div>
  );
}
