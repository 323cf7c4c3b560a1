import { useSyncExternalStore } from 'react';

import type { EditHistory } from '@/components/EditorLayout';
import { showSnackbar } from '@/components/Snackbar';
import { commonTexts } from '@/localization/commonTexts';

import { isChangedBy } from './model/history';
import type { Presentation } from './model/Presentation';
import { usePresentation } from './presentationContext';
import { selectSlide, useViewStore } from './viewStore';

export function useHistory(): EditHistory {
  const presentation = usePresentation();
  const { subscribe, undoManager } = presentation;
  return {
    canUndo: useSyncExternalStore(subscribe, () => undoManager.canUndo()),
    canRedo: useSyncExternalStore(subscribe, () => undoManager.canRedo()),
    undo: () => stepHistory(presentation, 'undo'),
    redo: () => stepHistory(presentation, 'redo'),
  };
}

export function offerUndo(presentation: Presentation, message: string): void {
  const onSelect = () => stepHistory(presentation, 'undo');
  showSnackbar(message, { label: commonTexts.undo, onSelect });
}

/** Also shows the slide that the step changed. */
function stepHistory({ undoManager, getSlides }: Presentation, direction: 'undo' | 'redo'): void {
  const showChangedSlide = undoManager.on('stack-item-popped', (change) => {
    const slide = getSlides().find(({ record }) => isChangedBy(change, record));
    if (slide && slide.id !== useViewStore.getState().slideId) selectSlide(slide.id);
  });
  undoManager[direction]();
  undoManager.off('stack-item-popped', showChangedSlide);
}
