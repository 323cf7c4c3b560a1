import { useEffect } from 'react';

import { useBackHandler } from '@/session/backNavigation';
import { useEditorSession, useIsEditable } from '@/session/sessionContext';

import type { Shape, Slide } from './model/snapshots';
import { leaveSelection, selectShape, useViewStore } from './viewStore';

interface Selection {
  slide?: Slide;
  slideIndex: number;
  shape?: Shape;
}

/** Resolves the selected ids, which co-editors can delete at any time, and shares them. */
export function useSelection(slides: Slide[]): Selection {
  const { awareness } = useEditorSession();
  const isEditable = useIsEditable();
  const slideIndex = useViewStore((state) => {
    const index = slides.findIndex(({ id }) => id === state.slideId);
    return index >= 0 ? index : Math.max(0, Math.min(state.slideIndex, slides.length - 1));
  });
  const slide = slides[slideIndex];
  const shape = useViewStore((state) =>
    isEditable ? slide?.shapes.find(({ id }) => id === state.shapeId) : undefined,
  );
  const slideId = slide?.id ?? null;
  const shapeId = shape?.id ?? null;

  useEffect(() => useViewStore.setState({ slideId, slideIndex }), [slideId, slideIndex]);
  useEffect(() => {
    if (!shapeId) selectShape(null);
    awareness.setLocalState({ ...awareness.getLocalState(), slideId, shapeId });
  }, [awareness, slideId, shapeId]);
  useBackHandler(leaveSelection, shape !== undefined);

  return { slide, slideIndex, shape };
}
