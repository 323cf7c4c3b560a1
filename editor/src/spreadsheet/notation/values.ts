/** Reads a typed or pasted constant as its author means it, and writes it back for editing. */
import { parseValue } from 'numfmt';

import type { CellValue, NumberFormat } from '../model/schema';
import {
  formatValue,
  getEpochOffset,
  getFormatKind,
  NUMBER_FORMATS,
  roundToPrecision,
  type Notation,
} from './numberFormats';

export interface ParsedValue {
  value: number | string | boolean;
  /** The format that the spelling implies, such as percent for `12 %`. */
  numberFormat?: NumberFormat;
}

/** Postcodes, phone and account numbers, "(3)", and grades or scores such as "1-2" and "7/10". */
const NUMERIC_LOOKING_TEXT = /^(0\d+|\+\d{8,}|\d{16,}|\(.*\)|\d{1,2}\s?[-/]\s?\d{1,2})$/;
/** A number with both separators, or a date with its day first and a full year. */
const UNAMBIGUOUS_NUMERAL = /\d[.,]\d{3}[.,]\d|^\d\d?[. ][^/]+\d{4}/;
const EURO_PATTERN = /^(-?)(?:€|EUR) ?(.+)$|^(.+?) ?(?:€|EUR)$/;

export function parseValueInput(input: string, notation: Notation): ParsedValue {
  const text = input.replace(/\s+/g, ' ').trim().replace(/^[−–]/, '-');
  const [, sign = '', leadingAmount, trailingAmount] = EURO_PATTERN.exec(text) ?? [];
  const amount = leadingAmount ?? trailingAmount;
  const numeral = normalizeNumeral(amount ? sign + amount : text, notation);
  const parsed = NUMERIC_LOOKING_TEXT.test(text)
    ? undefined
    : parseInEitherLanguage(numeral, notation);
  if (typeof parsed?.value === 'boolean' && !amount) return { value: parsed.value };
  if (typeof parsed?.value !== 'number' || !Number.isFinite(parsed.value)) return { value: input };
  const numberFormat = amount ? NUMBER_FORMATS.currency : parsed.formatId;
  return { value: parsed.value - getEpochOffset(numberFormat, notation), numberFormat };
}

/** Returns text from which `parseValueInput` reads `value` again. */
export function formatValueInput(
  value: CellValue,
  numberFormat: NumberFormat | undefined,
  notation: Notation,
): string {
  const kind = getFormatKind(numberFormat);
  if (typeof value === 'string') {
    const isAmbiguous = /^[=']/.test(value) || parseValueInput(value, notation).value !== value;
    return isAmbiguous && kind !== 'text' ? `'${value}` : value;
  }
  if (typeof value !== 'number') return formatValue(value, undefined, notation);
  if (kind === 'time' && value >= 0)
    return formatValue(value, '[hh]:mm:ss', notation).replace(/:00$/, '');
  if (kind === 'date' && value >= 1) {
    const time = value % 1 ? ` ${formatValue(value, 'hh:mm:ss', notation)}` : '';
    return formatValue(value, NUMBER_FORMATS.date, notation) + time;
  }
  const text =
    kind === 'percent' ? `${roundToPrecision(value * 100)}%` : String(roundToPrecision(value));
  return notation.language === 'de' ? text.replace('.', ',') : text;
}

function parseInEitherLanguage(
  numeral: string,
  { language }: Notation,
): ReturnType<typeof parseValue> {
  const parsed = parseValue(numeral, { locale: language });
  if (parsed || !UNAMBIGUOUS_NUMERAL.test(numeral)) return parsed;
  return parseValue(numeral, { locale: language === 'de' ? 'en' : 'de' });
}

function normalizeNumeral(text: string, { language }: Notation): string {
  const numeral = text
    .replace(/^-?[1-9]\d{0,2}([ '’]\d{3})+(?=$|[.,])/, (digits) => digits.replace(/[ '’]/g, ''))
    .replace(/^(\d{4}-\d\d-\d\d)T(?=\d)/, '$1 ');
  // A mark that cannot be a thousands separator is a decimal mark in either language.
  const decimalMark = language === 'de' ? ',' : '.';
  const decimal = /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(numeral)
    ? numeral
    : numeral.replace(/^([-+]?\d+)[.,](?=\d+(e[-+]?\d+| ?%)?$)/i, `$1${decimalMark}`);
  // "14.5." is a date in the current year.
  return language === 'de'
    ? decimal.replace(/^\d{1,2}\.\d{1,2}\.$/, `$&${new Date().getFullYear()}`)
    : decimal;
}
