import previousIcon from '@material-design-icons/svg/filled/chevron_left.svg';
import nextIcon from '@material-design-icons/svg/filled/chevron_right.svg';
import closeIcon from '@material-design-icons/svg/filled/close.svg';
import notesIcon from '@material-design-icons/svg/filled/speaker_notes.svg';
import { useRef, useState, type ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { useKeyBindings } from '@/components/useKeyBindings';
import { useBackHandler } from '@/session/backNavigation';

import { createSwipeGesture, useGestures } from '../canvas/useGestures';
import type { Slide } from '../model/snapshots';
import { Notes } from '../notes/Notes';
import { useSlides } from '../presentationContext';
import { useLinkHandler } from '../slide/useLinkHandler';
import { texts } from '../texts';
import { selectSlide } from '../viewStore';
import { listClicks } from './effects';
import { ShowPage } from './ShowPage';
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
  const [played, setPlayed] = useState({ slideId: slide.id, click: 0 });
  const click = played.slideId === slide.id ? played.click : 0;
  const [showsNotes, setShowsNotes] = useState(false);
  const dialogRef = useRef<HTMLDialogElement>(null);
  const followLink = useLinkHandler(slide, selectSlide);
  useFullScreen(dialogRef);
  useBackHandler(onClose);

  const showSlide = (slideIndex: number, targetClick = 0) => {
    setHasEnded(slideIndex >= slides.length);
    const target = slides[slideIndex];
    if (!target) return;
    selectSlide(target.id);
    setPlayed({ slideId: target.id, click: targetClick });
  };
  const showNext = () => {
    const nextClick = listClicks(slide).find((candidate) => candidate > click);
    if (hasEnded) onClose();
    else if (nextClick === undefined) showSlide(index + 1);
    else showSlide(index, nextClick);
  };
  const showPrevious = () => {
    const previousClick = listClicks(slide).findLast((candidate) => candidate < click);
    const previousSlide = slides[index - 1];
    if (hasEnded) setHasEnded(false);
    else if (previousClick !== undefined) showSlide(index, previousClick);
    else if (previousSlide) showSlide(index - 1, listClicks(previousSlide).at(-1));
  };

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
            <ShowPage
              key={entry.id}
              slide={entry}
              slideIndex={allSlides.indexOf(entry)}
              isCurrent={!hasEnded && entry.id === slide.id}
              click={entry.id === slide.id ? click : 0}
            />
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
