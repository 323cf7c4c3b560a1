/** What this device shows and has selected. None of it is part of the document. */
import type { Editor } from '@tiptap/core';
import { create } from 'zustand';

import type { Point } from './canvas/geometry';
import type { SnappedFrame } from './canvas/snapping';
import type { Presentation } from './model/Presentation';

export interface TextTarget {
  cellId?: string;
  /** The screen position of the tap that opened the text. Without it, the caret is at the end. */
  caretPoint?: Point;
}

export type SheetName =
  | 'layouts'
  | 'slideMenu'
  | 'background'
  | 'shapes'
  | 'newTable'
  | 'fill'
  | 'outline'
  | 'order'
  | 'shapeMenu'
  | 'tableMenu';

interface ViewState {
  slideId: string | null;
  /** Selects a neighbour once the slide is deleted. */
  slideIndex: number;
  shapeId: string | null;
  /** Set while the text of the selected shape is being edited. */
  textTarget: TextTarget | null;
  textEditor: Editor | null;
  /** The selected shape's frame during a drag. */
  draft: SnappedFrame | null;
  /** Rows grow with their text, so a table can be taller than its frame. */
  tableHeights: Record<string, number>;
  sheetName: SheetName | null;
  areNotesOpen: boolean;
}

/** The fields that this editor adds to its awareness state. */
export interface PresenceFields {
  slideId: string;
  shapeId: string | null;
}

export const useViewStore = create<ViewState>(() => ({
  slideId: null,
  slideIndex: 0,
  shapeId: null,
  textTarget: null,
  textEditor: null,
  draft: null,
  tableHeights: {},
  sheetName: null,
  areNotesOpen: false,
}));

export function selectSlide(slideId: string): void {
  useViewStore.setState({ slideId });
  selectShape(null);
}

/** Does nothing for an index outside the presentation. */
export function selectSlideAt(presentation: Presentation, slideIndex: number): void {
  const slide = presentation.getSlides()[slideIndex];
  if (slide) selectSlide(slide.id);
}

export function selectShape(shapeId: string | null, textTarget: TextTarget | null = null): void {
  useViewStore.setState({ shapeId, textTarget, draft: null });
}

/** Leaves the text for its shape, or the shape for its slide. */
export function leaveSelection(): void {
  const { shapeId, textTarget } = useViewStore.getState();
  selectShape(textTarget ? shapeId : null);
}

export function openSheet(sheetName: SheetName): void {
  useViewStore.setState({ sheetName });
}

export function closeSheet(): void {
  useViewStore.setState({ sheetName: null });
}
