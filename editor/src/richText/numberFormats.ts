const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const ROMAN_NUMERALS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});
const MAX_SPELLED_NUMBER = 3999;

/** After "z", Word continues with "aa" and "bb". */
function formatLetters(value: number): string {
  return ALPHABET.charAt((value - 1) % ALPHABET.length).repeat(Math.ceil(value / ALPHABET.length));
}

function formatRoman(value: number): string {
  const numeral = ROMAN_NUMERALS.find(([, numeralValue]) => numeralValue <= value);
  return numeral ? numeral[0] + formatRoman(value - numeral[1]) : '';
}

/** `numberFormat` is a value of `w:numFmt`. Unknown formats are shown as decimal numbers. */
export function formatNumber(value: number, numberFormat = 'decimal'): string {
  if (numberFormat === 'none' || numberFormat === 'bullet') return '';
  if (value < 1 || value > MAX_SPELLED_NUMBER) return String(value);
  switch (numberFormat) {
    case 'lowerLetter':
      return formatLetters(value);
    case 'upperLetter':
      return formatLetters(value).toUpperCase();
    case 'lowerRoman':
      return formatRoman(value);
    case 'upperRoman':
      return formatRoman(value).toUpperCase();
    case 'decimalZero':
      return String(value).padStart(2, '0');
    default:
      return String(value);
  }
}
