/** Design tokens of the app, the editors and the public link page. This file imports nothing. */

const lightColors = {
  primary: '#1C2A4E',
  onPrimary: '#FFFFFF',
  accent: '#4DABF7',
  background: '#F8F9FA',
  surface: '#FFFFFF',
  input: '#F0F0F0',
  border: '#E0E0E0',
  text: '#333333',
  secondaryText: '#666666',
  success: '#1B7A36',
  warning: '#9A5500',
  error: '#C62828',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  primary: '#4DABF7',
  onPrimary: '#0B1530',
  accent: '#4DABF7',
  background: '#121212',
  surface: '#1E1E1E',
  input: '#2C2C2E',
  border: '#333333',
  text: '#F0F0F0',
  secondaryText: '#AAAAAA',
  success: '#32D74B',
  warning: '#FF9F0A',
  error: '#FF453A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const colorSchemes = { light: lightColors, dark: darkColors };

export type ColorSchemeName = keyof typeof colorSchemes;

export const fileTypeTints = {
  folder: '#4DABF7',
  text: '#3B6FE0',
  spreadsheet: '#1FA24A',
  presentation: '#F08200',
  pdf: '#FF3B30',
  image: '#AF52DE',
  other: '#8A8F98',
};

export const TILE_TINT_OPACITY = 0.13;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 12, card: 16, sheet: 20 };

export const sizes = { touchTarget: 44, tile: 48, createButton: 64 };

export const fontSizes = { screenTitle: 28, header: 18, body: 16, secondary: 13, badge: 12 };

/** Each has a contrast of at least 4.5:1 with white text. */
const AVATAR_COLORS = [
  '#C2410C',
  '#7E22CE',
  '#0F766E',
  '#1D4ED8',
  '#BE185D',
  '#4D7C0F',
  '#0E7490',
  '#A16207',
] as const;

/** Returns the same colour for a user in avatars, carets and selections. */
export function getUserColor(userId: string): string {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}
