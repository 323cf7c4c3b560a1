import { useSortable } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import hiddenIcon from '@material-design-icons/svg/filled/visibility_off.svg';
import { uniqBy } from 'es-toolkit';
import { useEffect, useRef, type ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { useCoEditors } from '@/session/useCoEditors';

import type { Slide } from '../model/snapshots';
import { FittedSlide } from '../slide/FittedSlide';
import { SlideView } from '../slide/SlideView';
import { texts } from '../texts';
import type { PresenceFields } from '../viewStore';
import styles from './strip.module.css';

const MAX_INITIAL_COUNT = 4;

interface ThumbnailProps {
  slide: Slide;
  slideIndex: number;
  isCurrent: boolean;
  onPress: () => void;
}

export function Thumbnail({ slide, slideIndex, isCurrent, onPress }: ThumbnailProps): ReactNode {
  const { setNodeRef, listeners, transform, transition, isDragging } = useSortable({
    id: slide.id,
  });
  const buttonRef = useRef<HTMLButtonElement>(null);
  useEffect(() => {
    if (isCurrent) buttonRef.current?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, [isCurrent, slideIndex]);

  const label = texts.slideLabel(slideIndex + 1);
  return (
    <li
      ref={setNodeRef}
      className={styles.item}
      data-dragging={isDragging}
      style={{ transform: CSS.Translate.toString(transform), transition }}
      {...listeners}
    >
      <button
        ref={buttonRef}
        type="button"
        className={styles.thumbnail}
        aria-label={slide.isHidden ? `${label}, ${texts.skipped}` : label}
        aria-current={isCurrent}
        onClick={onPress}
      >
        <div inert className={styles.picture} data-hidden={slide.isHidden}>
          <FittedSlide>
            <SlideView slide={slide} slideIndex={slideIndex} />
          </FittedSlide>
        </div>
        <span className={styles.number}>
          {slideIndex + 1}
          {slide.isHidden && <Icon source={hiddenIcon} size={12} />}
        </span>
      </button>
      <CoEditorInitials slideId={slide.id} />
    </li>
  );
}

function CoEditorInitials({ slideId }: { slideId: string }): ReactNode {
  const coEditors = useCoEditors<PresenceFields>().filter((state) => state.slideId === slideId);
  const shownCoEditors = uniqBy(coEditors, ({ user }) => user.id).slice(0, MAX_INITIAL_COUNT);
  return (
    <span className={styles.initials}>
      {shownCoEditors.map(({ user }) => (
        <span key={user.id} role="img" aria-label={user.name} style={{ background: user.color }}>
          {[...user.name][0]}
        </span>
      ))}
    </span>
  );
}
