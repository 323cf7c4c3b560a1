import type { ReactNode } from 'react';

import { useEditorSession } from '@/session/sessionContext';

import { BackButton } from './BackButton';
import styles from './EditorHeader.module.css';

interface EditorHeaderProps {
  subtitle?: ReactNode;
  children?: ReactNode;
}

/** Shown in live mode only. The other modes are embedded in a page with its own header. */
export function EditorHeader({ subtitle, children }: EditorHeaderProps): ReactNode {
  const { mode, config } = useEditorSession();
  if (mode !== 'live') return null;
  return (
    <header className={styles.header}>
      <BackButton />
      <div className={styles.titles}>
        <h1>{config.fileName.replace(/\.\w+$/, '')}</h1>
        {subtitle}
      </div>
      {children}
    </header>
  );
}
