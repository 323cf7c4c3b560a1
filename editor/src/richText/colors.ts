type Channels = [red: number, green: number, blue: number];

const HEX_COLOR = /^#[0-9a-f]{6}$/i;
const OPAQUE_RGB_COLOR = /^rgb\((\d+), (\d+), (\d+)\)$/;
const NEUTRAL_CHANNEL_SPREAD = 40;
const DARK_CHANNEL = 90;
const LIGHT_CHANNEL = 245;

/** Word writes its highlight colours to the clipboard by these names. */
const NAMED_COLORS = new Map(
  Object.entries({
    yellow: '#FFFF00',
    lime: '#00FF00',
    aqua: '#00FFFF',
    fuchsia: '#FF00FF',
    blue: '#0000FF',
    red: '#FF0000',
    navy: '#000080',
    teal: '#008080',
    green: '#008000',
    purple: '#800080',
    maroon: '#800000',
    olive: '#808000',
    gray: '#808080',
    silver: '#C0C0C0',
  }),
);

export function isHexColor(value: unknown): value is string {
  return typeof value === 'string' && HEX_COLOR.test(value);
}

/** Converts a colour as browsers serialize it to #RRGGBB. A translucent colour gives undefined. */
export function parseCssColor(cssColor: string): string | undefined {
  const channels = OPAQUE_RGB_COLOR.exec(cssColor)?.slice(1);
  if (!channels) return NAMED_COLORS.get(cssColor);
  const digits = channels.map((channel) => Number(channel).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

function getChannels(color: string): Channels {
  const readChannel = (offset: number) => Number.parseInt(color.slice(offset, offset + 2), 16);
  return [readChannel(1), readChannel(3), readChannel(5)];
}

export function isNearlyBlack(color: string): boolean {
  const channels = getChannels(color);
  const maximum = Math.max(...channels);
  return maximum < DARK_CHANNEL && maximum - Math.min(...channels) < NEUTRAL_CHANNEL_SPREAD;
}

export function isDark(color: string): boolean {
  const [red, green, blue] = getChannels(color);
  return 0.299 * red + 0.587 * green + 0.114 * blue < DARK_CHANNEL;
}

export function isNearlyWhite(color: string): boolean {
  return Math.min(...getChannels(color)) > LIGHT_CHANNEL;
}

/*
 * An ancestor with a dark background sets --dark-mix to 100%. Text then turns light and fills turn
 * dark, so that every pair of document colours stays readable.
 */
function mixDarkVariant(color: string, darkVariant: string): string {
  return `color-mix(in srgb, ${color}, ${darkVariant} var(--dark-mix, 0%))`;
}

export function getTextCssColor(color: string): string {
  const whitePercent = Math.max(...getChannels(color)) < DARK_CHANNEL ? 92 : 55;
  return mixDarkVariant(color, `color-mix(in srgb, ${color}, white ${whitePercent}%)`);
}

export function getFillCssColor(color: string): string {
  const transparentPercent = isNearlyWhite(color) ? 100 : 76;
  return mixDarkVariant(color, `color-mix(in srgb, ${color}, transparent ${transparentPercent}%)`);
}
