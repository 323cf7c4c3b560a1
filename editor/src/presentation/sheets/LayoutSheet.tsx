import type { ReactNode } from 'react';

import { BottomSheet } from '@/components/BottomSheet';

import { Backdrop } from '../graphics/Backdrop';
import type { Layout } from '../model/design';
import { addSlide } from '../model/slides';
import type { Slide } from '../model/snapshots';
import { usePresentation } from '../presentationContext';
import { FittedSlide } from '../slide/FittedSlide';
import { getFrameStyle } from '../slide/frameStyle';
import { texts } from '../texts';
import { closeSheet, selectSlide } from '../viewStore';
import styles from './sheets.module.css';

export function LayoutSheet({ previousSlide }: { previousSlide?: Slide }): ReactNode {
  const presentation = usePresentation();
  const selectLayout = (layout: Layout) => {
    closeSheet();
    selectSlide(addSlide(presentation, layout, previousSlide));
  };
  return (
    <BottomSheet title={texts.addSlide} onClose={closeSheet}>
      <ul className={styles.layouts}>
        {presentation.design.layouts.map((layout, layoutIndex) => (
          <li key={layout.id}>
            <button type="button" onClick={() => selectLayout(layout)}>
              <div inert aria-hidden className={styles.layoutPicture}>
                <FittedSlide>
                  <Backdrop layoutId={layout.id} backdrop={layout.backdrop} />
                  {layout.placeholders.map(({ frame }, index) => (
                    <div key={index} className={styles.placeholder} style={getFrameStyle(frame)} />
                  ))}
                </FittedSlide>
              </div>
              {layout.name || texts.layoutLabel(layoutIndex + 1)}
            </button>
          </li>
        ))}
      </ul>
    </BottomSheet>
  );
}
