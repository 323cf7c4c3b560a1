import type { Plugin } from 'vite';

import {
  colorSchemes,
  fileTypeTints,
  fontSizes,
  radii,
  sizes,
  spacing,
} from '../../src/infrastructure/theme/tokens.ts';

const MODULE_ID = 'virtual:design-tokens.css';

function declareVariables(prefix: string, tokens: Record<string, string | number>): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const kebabName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return `--${prefix}-${kebabName}: ${typeof value === 'number' ? `${value}px` : value};`;
    })
    .join('');
}

function buildStylesheet(): string {
  const darkScheme = `color-scheme: dark; ${declareVariables('color', colorSchemes.dark)}`;
  return `
    :root {
      ${declareVariables('color', colorSchemes.light)}
      ${declareVariables('tint', fileTypeTints)}
      ${declareVariables('space', spacing)}
      ${declareVariables('radius', radii)}
      ${declareVariables('size', sizes)}
      ${declareVariables('font-size', fontSizes)}
    }
    :root[data-theme='dark'] { ${darkScheme} }
    @media (prefers-color-scheme: dark) { :root:not([data-theme='light']) { ${darkScheme} } }`;
}

/** Serves the app's design tokens as CSS variables. */
export function provideDesignTokens(): Plugin {
  return {
    name: 'design-tokens',
    resolveId: (id) => (id === MODULE_ID ? `\0${MODULE_ID}` : null),
    load: (id) => (id === `\0${MODULE_ID}` ? buildStylesheet() : null),
  };
}
