import { uniq } from 'es-toolkit';

import type { Effect, Slide } from '../model/snapshots';

/** Returns the click numbers at which `slide` changes, starting with 0 for its first state. */
export function listClicks({ effects = [], shapes }: Slide): number[] {
  const playedEffects = effects.filter(({ shapeId }) => shapes.some(({ id }) => id === shapeId));
  return uniq([0, ...playedEffects.map(({ click }) => click)]);
}

/** Tells whether a shape, or its paragraph with the imported `paragraphIndex`, is hidden. */
export function isConcealed(
  effects: Effect[],
  click: number,
  shapeId?: string,
  paragraphIndex?: number,
): boolean {
  const ownEffects = effects.filter((effect) => {
    if (effect.shapeId !== shapeId) return false;
    if (!effect.paragraphRange) return paragraphIndex === undefined;
    const [start, end] = effect.paragraphRange;
    return paragraphIndex !== undefined && start <= paragraphIndex && paragraphIndex <= end;
  });
  const lastPlayedEffect = ownEffects.findLast((effect) => effect.click <= click);
  return lastPlayedEffect ? !lastPlayedEffect.isEntrance : (ownEffects[0]?.isEntrance ?? false);
}
