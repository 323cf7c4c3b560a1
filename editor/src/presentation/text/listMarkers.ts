import type { LevelFormat } from '../model/design';

const DEFAULT_BULLET = '•';
const SYMBOL_FONT = /^(wingdings|webdings|symbol)/i;
const PRIVATE_USE_START = 0xe000;
const PRIVATE_USE_END = 0xf8ff;
const LETTER_COUNT = 26;
const MAX_LIST_NUMBER = 32767;

/** Phones have no symbol fonts. These are the bullets that PowerPoint offers, by character code. */
const SYMBOL_BULLETS: Record<number, string> = {
  0x2d: '–',
  0x6c: '●',
  0x6e: '■',
  0x6f: '□',
  0x71: '❑',
  0x75: '◆',
  0x76: '❖',
  0xa7: '▪',
  0xd8: '➢',
  0xe0: '→',
  0xe8: '➔',
  0xf0: '⇨',
  0xfc: '✓',
};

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

export function getBulletCharacter(format: LevelFormat): string {
  const { bulletCharacter = DEFAULT_BULLET, bulletFont = '' } = format;
  const code = bulletCharacter.charCodeAt(0);
  const isPrivateUse = code >= PRIVATE_USE_START && code <= PRIVATE_USE_END;
  if (!isPrivateUse && !(SYMBOL_FONT.test(bulletFont) && code <= 0xff)) return bulletCharacter;
  // Wingdings 3 consists of arrows.
  return bulletFont === 'Wingdings 3' ? '►' : (SYMBOL_BULLETS[code & 0xff] ?? DEFAULT_BULLET);
}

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
