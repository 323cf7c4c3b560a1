const LETTER_COUNT = 26;
const MAX_LIST_NUMBER = 32767;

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

/** `numberFormat` is a DrawingML scheme such as `alphaLcParenR`. */
export function formatListNumber(number: number, numberFormat = 'arabicPeriod'): string {
  const digits = formatDigits(Math.min(Math.max(number, 1), MAX_LIST_NUMBER), numberFormat);
  const label = numberFormat.includes('Uc') ? digits.toUpperCase() : digits;
  if (numberFormat.endsWith('ParenBoth')) return `(${label})`;
  if (numberFormat.endsWith('ParenR')) return `${label})`;
  return numberFormat.endsWith('Plain') ? label : `${label}.`;
}

function formatDigits(number: number, numberFormat: string): string {
  if (numberFormat.startsWith('alpha')) {
    const letter = String.fromCharCode('a'.charCodeAt(0) + ((number - 1) % LETTER_COUNT));
    return letter.repeat(Math.ceil(number / LETTER_COUNT));
  }
  if (!numberFormat.startsWith('roman')) return String(number);
  let remainder = number;
  let numeral = '';
  for (const [symbol, value] of ROMAN_NUMERALS) {
    numeral += symbol.repeat(Math.floor(remainder / value));
    remainder %= value;
  }
  return numeral;
}
