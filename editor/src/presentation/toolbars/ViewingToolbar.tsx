import previousIcon from '@material-design-icons/svg/filled/chevron_left.svg';
import nextIcon from '@material-design-icons/svg/filled/chevron_right.svg';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { Toolbar } from '@/components/Toolbar';

import { usePresentation, useSlides } from '../presentationContext';
import { texts } from '../texts';
import { selectSlideAt } from '../viewStore';

export function ViewingToolbar(props: { slideIndex: number; children: ReactNode }): ReactNode {
  const { slideIndex, children } = props;
  const presentation = usePresentation();
  const slideCount = useSlides().length;
  return (
    <Toolbar label={texts.slideTools}>
      <IconButton
        icon={previousIcon}
        label={texts.previousSlide}
        isDisabled={slideIndex === 0}
        onClick={() => selectSlideAt(presentation, slideIndex - 1)}
      />
      {texts.slideProgress(slideIndex + 1, slideCount)}
      <IconButton
        icon={nextIcon}
        label={texts.nextSlide}
        isDisabled={slideIndex === slideCount - 1}
        onClick={() => selectSlideAt(presentation, slideIndex + 1)}
      />
      {children}
    </Toolbar>
  );
}
