import {
  closestCenter,
  DndContext,
  MouseSensor,
  TouchSensor,
  useSensor,
  useSensors,
  type Announcements,
  type DragEndEvent,
} from '@dnd-kit/core';
import { SortableContext } from '@dnd-kit/sortable';
import addIcon from '@material-design-icons/svg/filled/add.svg';
import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { useIsEditable } from '@/session/sessionContext';

import { moveSlide } from '../model/slides';
import type { Slide } from '../model/snapshots';
import { usePresentation } from '../presentationContext';
import { texts } from '../texts';
import { openSheet, selectSlide } from '../viewStore';
import styles from './strip.module.css';
import { Thumbnail } from './Thumbnail';

const MOUSE_OPTIONS = { activationConstraint: { distance: 6 } };
const TOUCH_OPTIONS = { activationConstraint: { delay: 300, tolerance: 8 } };

interface SlideStripProps {
  slides: Slide[];
  currentSlide?: Slide;
  direction: 'row' | 'column';
}

export function SlideStrip({ slides, currentSlide, direction }: SlideStripProps): ReactNode {
  const presentation = usePresentation();
  const isEditable = useIsEditable();
  const sensors = useSensors(
    useSensor(MouseSensor, MOUSE_OPTIONS),
    useSensor(TouchSensor, TOUCH_OPTIONS),
  );
  const findIndex = (slideId: unknown) => slides.findIndex(({ id }) => id === slideId);

  const handleDragEnd = ({ active, over }: DragEndEvent) => {
    const slide = slides[findIndex(active.id)];
    const targetIndex = findIndex(over?.id);
    if (isEditable && slide && targetIndex >= 0 && over?.id !== slide.id) {
      moveSlide(presentation, slide, targetIndex);
    }
  };
  const announcements: Announcements = {
    onDragStart: ({ active }) => texts.slideLabel(findIndex(active.id) + 1),
    onDragOver: ({ over }) => (over ? texts.slideLabel(findIndex(over.id) + 1) : undefined),
    onDragEnd: () => undefined,
    onDragCancel: () => undefined,
  };
  const handlePress = (slide: Slide) => {
    if (isEditable && slide === currentSlide) openSheet('slideMenu');
    else selectSlide(slide.id);
  };

  return (
    <nav aria-label={texts.slides} className={styles.strip} data-direction={direction}>
      <DndContext
        sensors={sensors}
        collisionDetection={closestCenter}
        accessibility={{ announcements }}
        onDragEnd={handleDragEnd}
      >
        <SortableContext items={slides} disabled={!isEditable}>
          <ol className={styles.list}>
            {slides.map((slide, slideIndex) => (
              <Thumbnail
                key={slide.id}
                slide={slide}
                slideIndex={slideIndex}
                isCurrent={slide === currentSlide}
                onPress={() => handlePress(slide)}
              />
            ))}
          </ol>
        </SortableContext>
      </DndContext>
      {isEditable && (
        <button
          type="button"
          className={styles.addButton}
          aria-label={texts.addSlide}
          onClick={() => openSheet('layouts')}
        >
          <Icon source={addIcon} />
        </button>
      )}
    </nav>
  );
}
