import { getFillCssColor, getTextCssColor, isHexColor } from './colors';
import type { TextFormat } from './format';

/** CSS values by property name. An entry that is not a string is left out. */
export type Declarations = Record<string, string | false | null | undefined>;

const SERIF_FONT =
  /times|cambria|georgia|garamond|palatino|book antiqua|bookman|century(?! gothic)|(^|[^s] )serif/i;
const MONOSPACE_FONT = /courier|consolas|\bmono\b|menlo/i;

/** Phones lack most desktop fonts, so each font is followed by similar ones. */
export function getFontStack(fontFamily: string): string {
  const name = `"${fontFamily.replace(/[^\p{L}\p{N} _-]/gu, '')}"`;
  if (MONOSPACE_FONT.test(fontFamily)) return `${name}, "Courier New", monospace`;
  if (SERIF_FONT.test(fontFamily)) return `${name}, "Times New Roman", serif`;
  if (/calibri|aptos/i.test(fontFamily)) return `${name}, Carlito, Arial, sans-serif`;
  if (/comic/i.test(fontFamily)) return `${name}, "Chalkboard SE", casual, sans-serif`;
  return `${name}, Arial, sans-serif`;
}

/** Returns a CSS length that an ancestor scales by setting --point. */
export function formatPoints(points: unknown): string | undefined {
  return typeof points === 'number' ? `calc(${points} * var(--point, 1pt))` : undefined;
}

function selectToggleValue(value: unknown, onValue: string, offValue: string): string | undefined {
  if (typeof value !== 'boolean') return undefined;
  return value ? onValue : offValue;
}

/** Co-editors can store any value in `format`, so none reaches CSS unchecked. */
export function getTextDeclarations(format: Partial<TextFormat>): Declarations {
  const { color, highlight, fontFamily, verticalAlign, capitalization } = format;
  const decorations = [format.underline && 'underline', format.strike && 'line-through'];
  const isScript = verticalAlign === 'superscript' || verticalAlign === 'subscript';
  return {
    'font-weight': selectToggleValue(format.bold, '700', '400'),
    'font-style': selectToggleValue(format.italic, 'italic', 'normal'),
    'font-size': isScript ? '0.66em' : formatPoints(format.fontSize),
    'font-family': typeof fontFamily === 'string' && getFontStack(fontFamily),
    'text-decoration': decorations.filter(Boolean).join(' '),
    'vertical-align': isScript && (verticalAlign === 'superscript' ? 'super' : 'sub'),
    'line-height': isScript && '0',
    'text-transform': capitalization && (capitalization === 'uppercase' ? 'uppercase' : 'none'),
    'font-variant-caps': capitalization === 'smallCaps' && 'small-caps',
    color: isHexColor(color) && getTextCssColor(color),
    'background-color': isHexColor(highlight) && getFillCssColor(highlight),
  };
}

export function serializeDeclarations(declarations: Declarations): string {
  return Object.entries(declarations)
    .filter(([, value]) => value)
    .map(([property, value]) => `${property}: ${value}`)
    .join('; ');
}
