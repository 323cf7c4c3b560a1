import { Mark } from '@tiptap/core';
import type { ParseRule } from '@tiptap/pm/model';

import { parseJson } from './attributes';
import { isNearlyBlack, isNearlyWhite, parseCssColor } from './colors';
import type { TextFormatName } from './format';
import { getTextDeclarations, serializeDeclarations } from './textStyle';

const MIN_BOLD_WEIGHT = 600;

function matchTags(tags: string[], value: unknown): ParseRule[] {
  return tags.map((tag) => ({ tag, attrs: { value } }));
}

/** `parseValue` returns a falsy value for a declaration that gives no mark. */
function matchStyle(property: string, parseValue: (cssValue: string) => unknown): ParseRule {
  return {
    style: property,
    consuming: false,
    getAttrs: (cssValue) => {
      const value = parseValue(cssValue);
      return value ? { value } : false;
    },
  };
}

// Web pages state their default colours explicitly. Those must not override the document's own.
function parseAccentColor(cssValue: string): string | undefined {
  const color = parseCssColor(cssValue);
  return color && !isNearlyBlack(color) && !isNearlyWhite(color) ? color : undefined;
}

/** How pasted HTML maps to each mark. Earlier marks enclose later ones in the DOM. */
const PASTE_RULES: Record<TextFormatName, ParseRule[]> = {
  fontFamily: [],
  // Word processors state sizes in points. The pixel sizes of web pages are dropped.
  fontSize: [matchStyle('font-size', (size) => size.endsWith('pt') && Number.parseFloat(size))],
  capitalization: [],
  color: [matchStyle('color', parseAccentColor)],
  highlight: [matchStyle('background-color', parseAccentColor)],
  bold: [
    // Google Docs encloses everything that it copies in a <b> of normal weight.
    ...matchTags(['strong', 'b:not([style*="normal"][id])'], true),
    matchStyle('font-weight', (weight) => weight === 'bold' || Number(weight) >= MIN_BOLD_WEIGHT),
  ],
  italic: [
    ...matchTags(['em', 'i'], true),
    matchStyle('font-style', (style) => style === 'italic'),
  ],
  underline: [
    ...matchTags(['u'], true),
    matchStyle('text-decoration', (decoration) => decoration.includes('underline')),
  ],
  strike: [
    ...matchTags(['s', 'strike', 'del'], true),
    matchStyle('text-decoration', (decoration) => decoration.includes('line-through')),
  ],
  verticalAlign: [
    ...matchTags(['sup'], 'superscript'),
    ...matchTags(['sub'], 'subscript'),
    matchStyle(
      'vertical-align',
      (position) => /^(super|sub)$/.test(position) && `${position}script`,
    ),
  ],
};

export const TEXT_FORMAT_NAMES = Object.keys(PASTE_RULES) as TextFormatName[];

/** Creates a mark with the single attribute `value`. */
export function createValueMark(name: string, pasteRules: ParseRule[] = []): Mark {
  return Mark.create({
    name,
    addAttributes: () => ({ value: { default: null, rendered: false, parseHTML: () => null } }),
    parseHTML: () => [
      {
        tag: `span[data-mark="${name}"]`,
        getAttrs: (element: HTMLElement) => ({ value: parseJson(element.dataset.value) }),
      },
      ...pasteRules,
    ],
    renderHTML: ({ mark }) => [
      'span',
      {
        'data-mark': name,
        'data-value': JSON.stringify(mark.attrs.value),
        style: serializeDeclarations(getTextDeclarations({ [name]: mark.attrs.value })) || null,
      },
      0,
    ],
  });
}

/** Refers to the run of the imported file whose other properties the text keeps. */
export const RunSource = createValueMark('runSource');

export const textFormatMarks = TEXT_FORMAT_NAMES.map((name) =>
  createValueMark(name, PASTE_RULES[name]),
);
