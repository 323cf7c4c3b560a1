/** Reads an unfinished formula, which a strict tokenizer would reject. */
import type { Language } from '@/localization/language';

import { RULES } from '../calculation/rules';
import { parseArea } from '../model/storedFormulas';
import { LITERAL_PATTERN } from '../notation/formulaText';
import { PARAMETERS } from '../notation/signatures';
import { findFunction, FUNCTIONS, type FunctionNames } from '../notation/vocabulary';

const REFERENCE_COLORS = ['#1C7ED6', '#D9480F', '#9C36B5', '#2B8A3E'].map(
  (color) => `color-mix(in srgb, ${color} 80%, var(--color-text))`,
);
const CELL = String.raw`\$?[a-z]{1,3}\$?\d+`;
const STRING_OR_REFERENCE = new RegExp(
  String.raw`("[^"]*"?|(?:(?:'[^']+'|[\p{L}\d_]+)!)?(?:${CELL}(?::${CELL})?|\$?[a-z]{1,3}:\$?[a-z]{1,3})(?![\p{L}\d(])|[\p{L}\d_]+)`,
  'iu',
);

export interface DraftPart {
  text: string;
  /** Set for a reference. The grid outlines its cells in the same colour. */
  color?: string;
}

export function splitDraft(text: string): DraftPart[] {
  if (!text.startsWith('=')) return [{ text }];
  const parts = text.split(STRING_OR_REFERENCE);
  const references = parts.filter(
    (part, index) => index % 2 === 1 && !parts[index + 1]?.startsWith('(') && parseArea(part),
  );
  return parts.map((part) => ({
    text: part,
    color: REFERENCE_COLORS[references.indexOf(part) % REFERENCE_COLORS.length],
  }));
}

/** Lists the functions whose name starts with `prefix`, the common ones first. */
export function searchFunctions(prefix: string, language: Language): FunctionNames[] {
  const commonFunctions = [...PARAMETERS.keys()].flatMap((name) => findFunction(name) ?? []);
  const sortedFunctions = [...FUNCTIONS].sort((first, second) =>
    first[language].localeCompare(second[language]),
  );
  return [...new Set([...commonFunctions, ...sortedFunctions])].filter(
    (entry) =>
      entry[language].startsWith(prefix.toUpperCase()) &&
      !RULES.unsupportedFunctions.includes(entry.en),
  );
}

/** Returns the start of a function name at the end of `textBeforeCaret`; "" right after the `=`. */
export function findNamePrefix(textBeforeCaret: string): string | undefined {
  const code = removeLiterals(textBeforeCaret);
  if (!code.startsWith('=') || code.includes('"')) return undefined;
  return code === '=' ? '' : /[=(;,+\-*/^&<>\s](\p{L}[\p{L}\d.]*)$/u.exec(code)?.[1];
}

/** Returns the innermost function whose arguments are being typed. */
export function findOpenFunction(textBeforeCaret: string): FunctionNames | undefined {
  const openNames: string[] = [];
  for (const [bracket, name = ''] of removeLiterals(textBeforeCaret).matchAll(
    /([\p{L}\d.]*)\(|\)/gu,
  )) {
    if (bracket === ')') openNames.pop();
    else openNames.push(name);
  }
  return textBeforeCaret.startsWith('=')
    ? findFunction(openNames.findLast(Boolean) ?? '')
    : undefined;
}

export function formatSignature(names: FunctionNames, language: Language): string {
  return `${names[language]}(${PARAMETERS.get(names.en)?.[language] ?? '…'})`;
}

function removeLiterals(text: string): string {
  return text.replace(new RegExp(LITERAL_PATTERN, 'gu'), '0');
}
