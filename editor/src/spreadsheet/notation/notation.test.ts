import { describe, expect, it } from 'vitest';

import { ENGLISH, GERMAN } from '../testing/workbooks';
import { formatDelimitedText, parseDelimitedText } from './delimitedText';
import { localizeFormula, parseFormulaInput } from './formulaText';
import { formatValue, getFormatKind, setDecimals } from './numberFormats';
import { formatValueInput, parseValueInput } from './values';

describe('typed values', () => {
  it.each([
    ['1.234,56', 1234.56, 'number'],
    ['1 234,56', 1234.56, 'general'],
    ['1.234', 1234, 'number'],
    ['1,234.56', 1234.56, 'number'],
    ['14/5/2027', 46521, 'date'],
    ['14 May 2027', 46521, 'date'],
    ['1,5', 1.5, 'general'],
    ['1.5', 1.5, 'general'],
    ['0.125', 0.125, 'general'],
    ['−3', -3, 'general'],
    ['14.05.2027', 46521, 'date'],
    ['2027-05-14', 46521, 'date'],
    ['8:30', 8.5 / 24, 'time'],
    ['12 %', 0.12, 'percent'],
    ['3,50 €', 3.5, 'currency'],
    ['-3,50\u00a0€', -3.5, 'currency'],
    ['wahr', true, 'general'],
  ])('reads the German %s', (input, value, kind) => {
    const parsed = parseValueInput(input, GERMAN);
    expect([parsed.value, getFormatKind(parsed.numberFormat)]).toEqual([value, kind]);
  });

  it.each([
    ['1,234.56', 1234.56],
    ['1.234', 1.234],
    ['5/14/2027', 46521],
    ['€3.50', 3.5],
  ])('reads the English %s', (input, value) => {
    expect(parseValueInput(input, ENGLISH).value).toBe(value);
  });

  it.each([
    '01067',
    '2+',
    '2-',
    '1-2',
    '7/10',
    '(3)',
    '31.02.2027',
    '7b',
    'Mai',
    '1234567890123456789',
    '1e999',
  ])('keeps %s as text', (input) => {
    expect(parseValueInput(input, GERMAN).value).toBe(input);
  });

  it.each(['1234,56', '14.05.2027', '14.05.2027 08:30:00', '08:30', '12,5%', 'WAHR'])(
    'shows %s for editing as it was typed',
    (input) => {
      const { value, numberFormat } = parseValueInput(input, GERMAN);
      expect(formatValueInput(value, numberFormat, GERMAN)).toBe(input);
    },
  );

  it('marks text that would be read as a number with an apostrophe', () => {
    expect(formatValueInput('12', undefined, GERMAN)).toBe("'12");
  });
});

describe('number formats', () => {
  it('shows a built-in date format in the language of each user', () => {
    expect([GERMAN, ENGLISH].map((notation) => formatValue(46521, 14, notation))).toEqual([
      '14.05.2027',
      '5/14/2027',
    ]);
  });

  it('shows a foreign currency with the separators of the user', () => {
    expect(formatValue(1234.5, '[$$-409]#,##0.00', GERMAN)).toBe('$1.234,50');
  });

  it('counts dates from 1904 in a workbook that does', () => {
    expect(formatValue(45059, 14, { ...GERMAN, isDate1904: true })).toBe('14.05.2027');
  });

  it.each([-1, 999, 1.5, '0;0;0;0;0;0', '['])(
    'shows a number in the invalid format %s',
    (format) => {
      expect(formatValue(1.5, format, GERMAN)).toBe('1,5');
    },
  );

  it.each([
    [0, '0.0'],
    [9, '0.0%'],
    ['#,##0.00\\ "€"', '#,##0.0\\ "€"'],
    ['0.00E+00', '0.0E+00'],
  ])('sets one decimal in the format %s', (format, expected) => {
    expect(setDecimals(format, 1, 'de')).toBe(expected);
  });
});

describe('formula text', () => {
  it.each([
    ['=SUMME(A1;B2)*1,5', 'SUM(A1,B2)*1.5'],
    ['=ZÄHLENWENN(A:A;">1,7")', 'COUNTIF(A:A,">1,7")'],
    ['=WENN(A1;"a;b";FALSCH)', 'IF(A1,"a;b",FALSE)'],
    ["='Klasse 7,5; b'!A1+Größe!$B$2", "'Klasse 7,5; b'!A1+Größe!$B$2"],
    ['=SUMME({1,5.-2;3.4})', 'SUM({1.5,-2;3,4})'],
    ['=WENNFEHLER(#NV;#WERT!)', 'IFERROR(#N/A,#VALUE!)'],
    ['=STABW.S(A1#)', '_xlfn.STDEV.S(_xlfn.ANCHORARRAY(A1))'],
    ['=LET(x;2;x*x)', '_xlfn.LET(_xlpm.x,2,_xlpm.x*_xlpm.x)'],
    ['=WENN(A1;;HEUTE())', 'IF(A1,,TODAY())'],
  ])('translates %s both ways', (german, english) => {
    expect(parseFormulaInput(german, 'de')).toBe(english);
    expect(localizeFormula(english, 'de')).toBe(german);
  });

  it.each([
    ['=summe(A1:A3', 'SUM(A1:A3)'],
    ['=SUM(A1;2.5)', 'SUM(A1,2.5)'],
    ['=WENN(A1=„ja“;2×3;1−1)', 'IF(A1="ja",2*3,1-1)'],
  ])('understands the loosely typed %s', (input, expected) => {
    expect(parseFormulaInput(input, 'de')).toBe(expected);
  });

  it('names the table of a reference to the own row', () => {
    expect(parseFormulaInput('=[@Punkte]*2', 'de', 'Liste')).toBe('Liste[[#This Row],[Punkte]]*2');
  });

  it.each([
    ['=1+', 'invalidFormula'],
    ['="offen', 'invalidFormula'],
    ['=1)', 'invalidFormula'],
    ['=SUMME(1 2)', 'invalidFormula'],
    ['=@SUMME(A1:A3)', 'invalidFormula'],
    ['=(A1)#', 'invalidFormula'],
    ['=1e400', 'invalidFormula'],
    ['=#FEHLER!', 'invalidFormula'],
    ['=RUNDEN(A1)', 'argumentCount'],
    ['=LOG10(8;2)', 'argumentCount'],
    ['=BINOM.VERT(3;10;0,5)', 'argumentCount'],
    ['=ZÄHLENWENNS(A:A;1;B:B)', 'argumentCount'],
    [`="${'x'.repeat(256)}"`, 'formulaTooLong'],
    [`=${'('.repeat(65)}1`, 'formulaTooLong'],
  ])('refuses %s', (input, reason) => {
    expect(() => parseFormulaInput(input, 'de')).toThrow(reason);
  });
});

describe('clipboard text', () => {
  it.each([
    [
      'tabs with a final line break',
      'a\t1\r\nb\t\r\n',
      [
        ['a', '1'],
        ['b', ''],
      ],
    ],
    [
      'semicolons',
      'a;1,5\nb;2',
      [
        ['a', '1,5'],
        ['b', '2'],
      ],
    ],
    [
      'commas',
      'a,1.5\nb,2',
      [
        ['a', '1.5'],
        ['b', '2'],
      ],
    ],
    ['decimal commas', '1,5\n2,5', [['1,5'], ['2,5']]],
    ['names with commas', 'Müller, Anna\nKaya, Cem', [['Müller, Anna'], ['Kaya, Cem']]],
    ['an unescaped quote', '"Faust" lesen\t3', [['"Faust" lesen', '3']]],
  ])('splits %s', (_name, text, rows) => {
    expect(parseDelimitedText(text)).toEqual(rows);
  });

  it('reads back fields with tabs, line breaks and quotes', () => {
    const rows = [
      ['a\tb', 'c\nd'],
      ['"e"', ''],
    ];
    expect(parseDelimitedText(formatDelimitedText(rows))).toEqual(rows);
  });
});
