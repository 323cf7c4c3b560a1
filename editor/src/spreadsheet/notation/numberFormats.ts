import { memoize } from 'es-toolkit';
import { format, formatColor, getFormatFromId, getFormatInfo, isValidFormat } from 'numfmt';

import type { Language } from '@/localization/language';

import type { CellValue, NumberFormat } from '../model/schema';
import { localizeError } from './vocabulary';

export const FORMAT_KINDS = [
  'general',
  'number',
  'percent',
  'currency',
  'date',
  'time',
  'text',
] as const;
export type FormatKind = (typeof FORMAT_KINDS)[number];

/** How one user reads and writes the values of one workbook. */
export interface Notation {
  language: Language;
  isDate1904?: boolean;
}

export const NUMBER_FORMATS = {
  general: 0,
  number: 4,
  percent: 9,
  currency: '#,##0.00\\ "€"',
  date: 14,
  time: 20,
  text: 49,
} satisfies Record<FormatKind, NumberFormat>;
export const DATE_TIME_FORMAT = 22;

const FIRST_CUSTOM_FORMAT_ID = 164;
const DAYS_FROM_1900_TO_1904 = 1462;
/** In Excel, the locale in `[$€-413]` does not change the user's separators. */
const CURRENCY_WITH_LOCALE = /(\[\$[^\]-]+)-[^\]]*\]/g;
const KINDS_BY_TYPE: Record<string, FormatKind> = {
  general: 'general',
  percent: 'percent',
  currency: 'currency',
  date: 'date',
  datetime: 'date',
  time: 'time',
  text: 'text',
};

const classifyFormat = memoize((numberFormat: NumberFormat): FormatKind => {
  const pattern = getPattern(numberFormat, 'en');
  return pattern.includes('€')
    ? 'currency'
    : (KINDS_BY_TYPE[getFormatInfo(pattern).type] ?? 'number');
});
const isUsablePattern = memoize(isValidFormat);

export function getFormatKind(numberFormat: NumberFormat = 0): FormatKind {
  return classifyFormat(numberFormat);
}

/** The days to add to a cell's number to get a date in the 1900 system. */
export function getEpochOffset(numberFormat: NumberFormat | undefined, notation: Notation): number {
  return notation.isDate1904 && getFormatKind(numberFormat) === 'date' ? DAYS_FROM_1900_TO_1904 : 0;
}

/** Rounds to the 15 significant digits that spreadsheets keep. */
export function roundToPrecision(number: number): number {
  return Number(number.toPrecision(15));
}

export function formatValue(
  value: CellValue | undefined,
  numberFormat: NumberFormat | undefined,
  notation: Notation,
): string {
  const { language } = notation;
  if (value === undefined) return '';
  if (typeof value === 'object') return localizeError(value.error, language);
  const shifted =
    typeof value === 'number' ? value + getEpochOffset(numberFormat, notation) : value;
  const pattern = getPattern(numberFormat, language).replace(CURRENCY_WITH_LOCALE, '$1]');
  return format(pattern, shifted, { locale: language, throws: false });
}

/** Returns the CSS colour that a pattern such as `0;[Red]-0` gives to `value`. */
export function getFormatColor(value: number, numberFormat?: NumberFormat): string | undefined {
  const pattern = getPattern(numberFormat, 'en');
  const color = pattern.includes('[') ? formatColor(pattern, value, { throws: false }) : undefined;
  return typeof color === 'string' ? color : undefined;
}

export function countDecimals(value: number, numberFormat?: NumberFormat): number {
  const text = formatValue(value, numberFormat, { language: 'en' });
  return /\.(\d+)/.exec(text)?.[1]?.length ?? 0;
}

export function setDecimals(
  numberFormat: NumberFormat | undefined,
  count: number,
  language: Language,
): string {
  const isNumeric = ['number', 'percent', 'currency'].includes(getFormatKind(numberFormat));
  const digits = count > 0 ? `0.${'0'.repeat(count)}` : '0';
  const literalOrLastDigit = /("[^"]*"|\[[^\]]*\]|\\.|E[+-]0+)|0(?:\.[0#?]*|(?![\d#,]))/g;
  const pattern = isNumeric ? getPattern(numberFormat, language) : '0';
  return pattern.replace(literalOrLastDigit, (_match, literal?: string) => literal ?? digits);
}

function getPattern(numberFormat: NumberFormat = 0, language: Language): string {
  if (typeof numberFormat === 'number' && numberFormat >= FIRST_CUSTOM_FORMAT_ID) return 'General';
  const pattern =
    typeof numberFormat === 'number' ? getFormatFromId(numberFormat, language) : numberFormat;
  return pattern && isUsablePattern(pattern) ? pattern : 'General';
}
