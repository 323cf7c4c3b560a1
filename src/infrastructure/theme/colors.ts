import { TILE_TINT_OPACITY, type Colors } from './tokens';

export type ColorName = keyof Colors;

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

/** The strongest tint on which text in every tone keeps a contrast of 4.5:1. */
export const TEXT_TINT_OPACITY = 0.08;

export function getToneColorName(tone: Tone): ColorName {
  return tone === 'neutral' ? 'secondaryText' : tone;
}

/** Returns the translucent background for content drawn in `hexColor` (`#RRGGBB`). */
export function getTintColor(hexColor: string, opacity = TILE_TINT_OPACITY): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
