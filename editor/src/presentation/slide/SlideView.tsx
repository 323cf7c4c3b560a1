import { memo, type CSSProperties, type ReactNode } from 'react';

import { useEditorSession } from '@/session/sessionContext';

import { Backdrop } from '../graphics/Backdrop';
import type { Slide } from '../model/snapshots';
import { usePresentation } from '../presentationContext';
import { getBulletImageDeclarations } from '../text/bulletImages';
import { ShapeView } from './ShapeView';
import styles from './slide.module.css';

interface SlideViewProps {
  slide: Slide;
  slideIndex: number;
  /** Shows prompts, and follows the selection. Only the canvas sets it. */
  isEditable?: boolean;
}

/** A slide at its natural size. */
export const SlideView = memo(function SlideView(props: SlideViewProps): ReactNode {
  const { slide, slideIndex, isEditable = false } = props;
  const { design } = usePresentation();
  const { getResourceUrl } = useEditorSession();
  const surface = { layoutId: slide.layoutId, backdrop: slide.backdrop };
  const style = {
    width: design.width,
    height: design.height,
    '--slide-number': `'${design.firstSlideNumber + slideIndex}'`,
    ...getBulletImageDeclarations(design, getResourceUrl),
  };
  return (
    <div key={slide.id} className={styles.slide} style={style as CSSProperties}>
      <Backdrop {...surface} background={slide.background} />
      {slide.shapes.map((shape) => (
        <ShapeView key={shape.id} {...surface} shape={shape} isEditable={isEditable} />
      ))}
    </div>
  );
});
