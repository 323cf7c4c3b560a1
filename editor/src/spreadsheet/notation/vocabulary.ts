/** The German and English names of functions and errors. */
import { invert } from 'es-toolkit';

import type { Language } from '@/localization/language';

import germanNamesBySpelling from '../../../../server/ranzen/ooxml/xlsx/calculation/functions.json';

export interface FunctionNames extends Record<Language, string> {
  /** The name in a file, where functions newer than Excel 2007 have a prefix. */
  spelling: string;
}

const GERMAN_ERRORS: Record<string, string> = {
  '#REF!': '#BEZUG!',
  '#VALUE!': '#WERT!',
  '#N/A': '#NV',
  '#NUM!': '#ZAHL!',
  '#SPILL!': '#ÜBERLAUF!',
  '#CALC!': '#KALK!',
  '#ERROR!': '#FEHLER!',
  '#CIRC!': '#ZIRKEL!',
};
const ENGLISH_ERRORS = invert(GERMAN_ERRORS);

/** Every function that the engine knows. */
export const FUNCTIONS: FunctionNames[] = Object.entries(germanNamesBySpelling).map(
  ([spelling, de]) => ({ spelling, de, en: normalizeFunctionName(spelling) }),
);
const FUNCTIONS_BY_NAME = new Map(
  FUNCTIONS.flatMap((entry) => [entry.de, entry.en].map((name) => [name, entry] as const)),
);

export function normalizeFunctionName(name: string): string {
  return name.toUpperCase().replace(/_XL(FN|WS)\./g, '');
}

/** Accepts a name of either language, in any case. */
export function findFunction(name: string): FunctionNames | undefined {
  return FUNCTIONS_BY_NAME.get(normalizeFunctionName(name.normalize()));
}

export function localizeError(error: string, language: Language): string {
  return language === 'de' && error.startsWith('#') ? (GERMAN_ERRORS[error] ?? error) : error;
}

export function delocalizeError(error: string): string {
  return ENGLISH_ERRORS[error.toUpperCase()] ?? error;
}
