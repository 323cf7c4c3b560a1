import type { Point } from './geometry';

const PAINTED_SELECTOR = 'img, canvas, path, p, td';

export interface Hit {
  shapeId: string;
  cellId?: string;
}

/** Returns the shapes at a screen position: those painted there first, each group front to back. */
export function findHits({ x, y }: Point): Hit[] {
  const elements = document.elementsFromPoint(x, y);
  const paintedElements = elements.filter((element) => element.matches(PAINTED_SELECTOR));
  return [...paintedElements, ...elements].flatMap((element) => {
    const shapeId = element.closest<HTMLElement>('[data-shape-id]')?.dataset.shapeId;
    const cellId = element.closest<HTMLElement>('[data-cell-id]')?.dataset.cellId;
    return shapeId ? [{ shapeId, cellId }] : [];
  });
}
