import type { ReactNode } from 'react';

import type { Slide } from '../model/snapshots';
import { usePresentation } from '../presentationContext';
import { FittedSlide } from './FittedSlide';
import styles from './slide.module.css';
import { SlideView } from './SlideView';

/** Shows a slide as large as its container allows, centred in it. */
export function ContainedSlide(props: { slide: Slide; slideIndex: number }): ReactNode {
  const { width, height } = usePresentation().design;
  return (
    <div className={styles.container}>
      <div style={{ width: `min(100cqw, ${(100 * width) / height}cqh)` }}>
        <FittedSlide>
          <SlideView {...props} />
        </FittedSlide>
      </div>
    </div>
  );
}
