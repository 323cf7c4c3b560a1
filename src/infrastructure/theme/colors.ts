import { TILE_TINT_OPACITY, type Colors } from './tokens';

export type ColorName = keyof Colors;

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export function getToneColorName(tone: Tone): ColorName {
  return tone === 'neutral' ? 'secondaryText' : tone;
}

/** Returns the translucent background for content drawn in `hexColor` (`#RRGGBB`). */
export function getTintColor(hexColor: string, opacity = TILE_TINT_OPACITY): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
