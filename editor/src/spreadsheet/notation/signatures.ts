import type { Language } from '@/localization/language';

/** German and English parameters of the functions common at school, most used first. */
const SIGNATURES: [names: string, de: string, en: string][] = [
  ['SUM AVERAGE MIN MAX', 'Zahl1; …', 'number1, …'],
  ['IF', 'Bedingung; Dann; [Sonst]', 'condition, then, [else]'],
  ['COUNT COUNTA', 'Wert1; …', 'value1, …'],
  ['ROUND ROUNDUP ROUNDDOWN', 'Zahl; Stellen', 'number, digits'],
  ['COUNTIF', 'Bereich; Kriterium', 'range, criterion'],
  ['SUMIF AVERAGEIF', 'Bereich; Kriterium; [Werte]', 'range, criterion, [values]'],
  ['VLOOKUP', 'Suchwert; Matrix; Spalte; [Ungefähr]', 'value, table, column, [approximate]'],
  ['MEDIAN PRODUCT STDEV STDEV.S STDEV.P MODE', 'Zahl1; …', 'number1, …'],
  ['SQRT ABS INT SIN COS TAN LN EXP RADIANS DEGREES FACT', 'Zahl', 'number'],
  ['POWER', 'Basis; Exponent', 'base, exponent'],
  ['MOD', 'Zahl; Divisor', 'number, divisor'],
  ['AND OR', 'Bedingung1; …', 'condition1, …'],
  ['NOT', 'Bedingung', 'condition'],
  ['IFERROR', 'Wert; Ersatzwert', 'value, replacement'],
  ['COUNTIFS', 'Bereich1; Kriterium1; …', 'range1, criterion1, …'],
  ['SUMIFS AVERAGEIFS', 'Werte; Bereich1; Kriterium1; …', 'values, range1, criterion1, …'],
  ['SUMPRODUCT', 'Matrix1; …', 'array1, …'],
  ['RANK', 'Zahl; Bereich; [Reihenfolge]', 'number, range, [order]'],
  ['LARGE SMALL', 'Bereich; k', 'range, k'],
  ['SLOPE INTERCEPT CORREL', 'Y-Werte; X-Werte', 'y values, x values'],
  ['HLOOKUP', 'Suchwert; Matrix; Zeile; [Ungefähr]', 'value, table, row, [approximate]'],
  ['XLOOKUP', 'Suchwert; Suchbereich; Ergebnisse; …', 'value, range, results, …'],
  ['INDEX', 'Matrix; Zeile; [Spalte]; [Bereich]', 'array, row, [column], [area]'],
  ['MATCH', 'Suchwert; Bereich; [Typ]', 'value, range, [type]'],
  ['TODAY NOW PI RAND', '', ''],
  ['RANDBETWEEN', 'Von; Bis', 'from, to'],
  ['DATE', 'Jahr; Monat; Tag', 'year, month, day'],
  ['YEAR MONTH DAY', 'Datum', 'date'],
  ['TEXT', 'Wert; Format', 'value, format'],
  ['CONCATENATE', 'Text1; …', 'text1, …'],
  ['LEFT RIGHT', 'Text; [Anzahl]', 'text, [count]'],
  ['MID', 'Text; Start; Anzahl', 'text, start, count'],
  ['LEN UPPER LOWER TRIM VALUE', 'Text', 'text'],
];

/** By English function name. */
export const PARAMETERS = new Map<string, Record<Language, string>>(
  SIGNATURES.flatMap(([names, de, en]) =>
    names.split(' ').map((name) => [name, { de, en }] as const),
  ),
);
