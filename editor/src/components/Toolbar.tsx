import type { ReactNode } from 'react';

import styles from './Toolbar.module.css';

/** A row of `IconButton`s that scrolls sideways when the screen is too narrow. */
export function Toolbar({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <div role="toolbar" aria-label={label} className={styles.toolbar}>
      {children}
    </div>
  );
}
