import { useLayoutEffect, useRef, type ReactNode } from 'react';

import type { Effect, Slide } from '../model/snapshots';
import { ContainedSlide } from '../slide/ContainedSlide';
import { isConcealed } from './effects';
import styles from './SlideShow.module.css';

interface ShowPageProps {
  slide: Slide;
  slideIndex: number;
  isCurrent: boolean;
  /** The effects up to this click have played. */
  click: number;
}

export function ShowPage({ slide, slideIndex, isCurrent, click }: ShowPageProps): ReactNode {
  const { effects } = slide;
  const pageRef = useRef<HTMLDivElement>(null);

  // Paragraphs are rendered outside React, and again after each edit by a co-editor.
  useLayoutEffect(() => {
    const page = pageRef.current;
    if (!page || !effects) return;
    const observer = new MutationObserver(() => applyEffects(page, effects, click));
    observer.observe(page, { childList: true, subtree: true });
    applyEffects(page, effects, click);
    return () => observer.disconnect();
  }, [effects, click]);

  return (
    <div ref={pageRef} className={styles.page} inert={!isCurrent}>
      <ContainedSlide slide={slide} slideIndex={slideIndex} />
    </div>
  );
}

function applyEffects(page: HTMLElement, effects: Effect[], click: number): void {
  for (const shape of page.querySelectorAll<HTMLElement>('[data-shape-id]')) {
    const { shapeId } = shape.dataset;
    shape.toggleAttribute('data-concealed', isConcealed(effects, click, shapeId));
    for (const paragraph of shape.querySelectorAll<HTMLElement>('p[data-source]')) {
      const index = Number(paragraph.dataset.source);
      paragraph.toggleAttribute('data-concealed', isConcealed(effects, click, shapeId, index));
    }
  }
}
