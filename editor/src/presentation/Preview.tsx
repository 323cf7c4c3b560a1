import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { useSlides } from './presentationContext';
import styles from './PresentationEditor.module.css';
import { ContainedSlide } from './slide/ContainedSlide';

const MAX_SLIDE_COUNT = 5;

/** The card in File detail: the first slide, above small pictures of those that follow. */
export function Preview(): ReactNode {
  const slides = useSlides().slice(0, MAX_SLIDE_COUNT);
  if (slides.length === 0) return <EmptyState />;
  return (
    <main className={styles.preview}>
      {slides.map((slide, slideIndex) => (
        <ContainedSlide key={slide.id} slide={slide} slideIndex={slideIndex} />
      ))}
    </main>
  );
}
