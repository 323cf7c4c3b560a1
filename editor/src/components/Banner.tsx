import infoIcon from '@material-design-icons/svg/outlined/info.svg';
import type { ReactNode } from 'react';

import styles from './Banner.module.css';
import { Icon } from './Icon';

interface BannerProps {
  message: string;
  action?: { label: string; onSelect: () => void };
}

export function Banner({ message, action }: BannerProps): ReactNode {
  return (
    <div role="alert" className={styles.banner}>
      <Icon source={infoIcon} size={20} />
      {message}
      {action && (
        <button type="button" className={styles.action} onClick={action.onSelect}>
          {action.label}
        </button>
      )}
    </div>
  );
}
