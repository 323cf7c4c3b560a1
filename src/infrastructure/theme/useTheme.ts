import { StyleSheet, useColorScheme } from 'react-native';

import { useAppearanceStore } from './appearanceStore';
import { colorSchemes, type Colors, type ColorSchemeName } from './tokens';

export interface Theme {
  scheme: ColorSchemeName;
  colors: Colors;
}

export function useTheme(): Theme {
  const preference = useAppearanceStore((appearance) => appearance.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return { scheme, colors: colorSchemes[scheme] };
}

/** Builds one style sheet per colour scheme and returns a hook that selects the active one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(colorSchemes.light)),
    dark: StyleSheet.create(buildStyles(colorSchemes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
