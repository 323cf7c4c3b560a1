import { fontSizes } from './tokens';

/** Android does not select a weight within a custom family, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
};

export const textVariants = {
  screenTitle: { fontFamily: fontFamilies.bold, fontSize: fontSizes.screenTitle, lineHeight: 36 },
  header: { fontFamily: fontFamilies.semibold, fontSize: fontSizes.header, lineHeight: 24 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: fontSizes.body, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: fontSizes.body, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: fontSizes.secondary, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: fontSizes.badge, lineHeight: 16 },
};

/** Limits text scaling in bars that cannot grow, such as the tab bar. */
export const BAR_MAX_FONT_SCALE = 1.3;
