import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Presentation } from './model/Presentation';
import type { Slide } from './model/snapshots';

export const PresentationContext = createContext<Presentation | null>(null);

export function usePresentation(): Presentation {
  const presentation = useContext(PresentationContext);
  if (!presentation) throw new Error('usePresentation was called outside of PresentationContext');
  return presentation;
}

export function useSlides(): Slide[] {
  const { subscribe, getSlides } = usePresentation();
  return useSyncExternalStore(subscribe, getSlides);
}
