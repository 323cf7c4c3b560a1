import previousIcon from '@material-design-icons/svg/filled/chevron_left.svg';
import nextIcon from '@material-design-icons/svg/filled/chevron_right.svg';
import closeIcon from '@material-design-icons/svg/filled/close.svg';
import notesIcon from '@material-design-icons/svg/filled/speaker_notes.svg';
import { useRef, useState, type ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { useBackHandler } from '@/session/backNavigation';

import { createSwipeGesture, useGestures } from '../canvas/useGestures';
import type { Slide } from '../model/snapshots';
import { Notes } from '../notes/Notes';
import { useSlides } from '../presentationContext';
import { ContainedSlide } from '../slide/ContainedSlide';
import { useLinkHandler } from '../slide/useLinkHandler';
import { texts } from '../texts';
import { useKeyBindings } from '../useKeyBindings';
import { selectSlide } from '../viewStore';
import styles from './SlideShow.module.css';
import { useFullScreen } from './useFullScreen';

/** A tap in this share of the width, from the left, goes back. */
const BACK_AREA_SHARE = 0.3;

interface SlideShowProps {
  slide: Slide;
  onClose: () => void;
}

export function SlideShow({ slide, onClose }: SlideShowProps): ReactNode {
  const allSlides = useSlides();
  // A skipped slide still shows when the presentation starts on it or a link leads to it.
  const slides = allSlides.filter((candidate) => !candidate.isHidden || candidate.id === slide.id);
  const index = slides.findIndex(({ id }) => id === slide.id);
  const [hasEnded, setHasEnded] = useState(false);
  const [showsNotes, setShowsNotes] = useState(false);
  const dialogRef = useRef<HTMLDialogElement>(null);
  const followLink = useLinkHandler(slide, selectSlide);
  useFullScreen(dialogRef);
  useBackHandler(onClose);

  const showSlide = (slideIndex: number) => {
    setHasEnded(slideIndex >= slides.length);
    if (slides[slideIndex]) selectSlide(slides[slideIndex].id);
  };
  const showNext = () => (hasEnded ? onClose() : showSlide(index + 1));
  const showPrevious = () => showSlide(hasEnded ? index : index - 1);

  useKeyBindings((target) => ({
    ArrowRight: showNext,
    ArrowDown: showNext,
    PageDown: showNext,
    ArrowLeft: showPrevious,
    ArrowUp: showPrevious,
    PageUp: showPrevious,
    Backspace: showPrevious,
    Home: () => showSlide(0),
    End: () => showSlide(slides.length - 1),
    ...(!target.closest('button') && { ' ': showNext, Enter: showNext }),
  }));
  const gestureHandlers = useGestures({
    startGesture: ([position]) =>
      position
        ? createSwipeGesture(position, (step) => (step > 0 ? showNext() : showPrevious()))
        : null,
    onTap: ({ x }, event) => {
      if (followLink(event)) return;
      if (x < window.innerWidth * BACK_AREA_SHARE) showPrevious();
      else showNext();
    },
  });

  return (
    <dialog ref={dialogRef} aria-label={texts.present} className={styles.dialog} onCancel={onClose}>
      <div className={styles.show}>
        <div className={styles.screen} {...gestureHandlers}>
          {/* The next slide is drawn in advance, so that its pictures are loaded when it shows. */}
          {slides.slice(index, index + 2).map((entry) => (
            <div key={entry.id} className={styles.page} inert={hasEnded || entry.id !== slide.id}>
              <ContainedSlide slide={entry} slideIndex={allSlides.indexOf(entry)} />
            </div>
          ))}
          {hasEnded && <p className={styles.end}>{texts.endOfShow}</p>}
        </div>
        <div className={styles.controls}>
          <IconButton icon={closeIcon} label={texts.stopPresenting} onClick={onClose} />
          {slide.notes && (
            <IconButton
              icon={notesIcon}
              label={texts.notes}
              isActive={showsNotes}
              onClick={() => setShowsNotes(!showsNotes)}
            />
          )}
          <IconButton icon={previousIcon} label={texts.previousSlide} onClick={showPrevious} />
          <span role="status">{`${index + 1}/${slides.length}`}</span>
          <IconButton icon={nextIcon} label={texts.nextSlide} onClick={showNext} />
        </div>
        {showsNotes && slide.notes && <Notes text={slide.notes} isEditable={false} />}
      </div>
    </dialog>
  );
}
