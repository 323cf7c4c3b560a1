import type { ReactNode } from 'react';

import { commonTexts } from '@/localization/commonTexts';

import styles from './LoadingView.module.css';

const LINE_WIDTHS = ['55%', '100%', '92%', '97%', '70%'];

export function LoadingView(): ReactNode {
  return (
    <div role="progressbar" aria-label={commonTexts.loading} className={styles.skeleton}>
      {LINE_WIDTHS.map((width) => (
        <div key={width} style={{ width }} />
      ))}
    </div>
  );
}
