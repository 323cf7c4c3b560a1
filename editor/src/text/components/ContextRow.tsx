import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';

import styles from './bars.module.css';

interface ContextRowProps {
  icon: string;
  label: string;
  description?: string;
  children: ReactNode;
}

/** Names what is selected, beside the buttons that act on it. */
export function ContextRow({ icon, label, description, children }: ContextRowProps): ReactNode {
  return (
    <div className={styles.context}>
      <div role="toolbar" aria-label={label} className={styles.row}>
        <Icon source={icon} size={18} />
        <span className={styles.contextLabel}>
          <strong>{label}</strong>
          {description}
        </span>
        {children}
      </div>
    </div>
  );
}
