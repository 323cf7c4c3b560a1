import type { Layout } from './design';
import { createRecord, insertEntry, moveEntry, type SharedRecord } from './entries';
import type { Presentation } from './Presentation';
import { createShapeRecord } from './shapes';
import { createEmptyText } from './sharedText';
import type { Slide } from './snapshots';

/** Returns the id of the new slide, which follows `previousSlide` or else comes first. */
export function addSlide(
  presentation: Presentation,
  layout: Layout,
  previousSlide?: Slide,
): string {
  const placeholders = layout.placeholders.map((template, position) => [
    template.definition.source,
    createShapeRecord(template, { position }),
  ]);
  const record = createRecord({
    layoutId: layout.id,
    backdrop: layout.backdrop,
    shapes: createRecord(Object.fromEntries(placeholders)),
    notes: createEmptyText(),
  });
  return insertSlide(presentation, record, previousSlide);
}

/** The copy's shapes keep their ids, by which the server keeps their animations. */
export function duplicateSlide(presentation: Presentation, slide: Slide): string {
  return insertSlide(presentation, slide.record.clone(), slide);
}

export function moveSlide(presentation: Presentation, slide: Slide, targetIndex: number): void {
  presentation.applyEdit(() => moveEntry(presentation.getSlides(), slide, targetIndex));
}

export function deleteSlide(presentation: Presentation, slide: Slide): void {
  presentation.applyEdit(() => presentation.slideCollection.delete(slide.id));
}

function insertSlide(presentation: Presentation, record: SharedRecord, previous?: Slide): string {
  const slides = presentation.getSlides();
  const index = slides.findIndex(({ id }) => id === previous?.id) + 1;
  return presentation.applyEdit(() =>
    insertEntry(presentation.slideCollection, slides, index, record),
  );
}
