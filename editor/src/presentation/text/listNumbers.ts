import { formatNumber } from '@/richText/numberFormats';

const NUMERALS_BY_PREFIX: Record<string, string> = {
  alphaLc: 'lowerLetter',
  alphaUc: 'upperLetter',
  romanLc: 'lowerRoman',
  romanUc: 'upperRoman',
};

/** `scheme` is a DrawingML numbering scheme such as `alphaLcParenR`. */
export function formatListNumber(number: number, scheme = 'arabicPeriod'): string {
  const label = formatNumber(number, NUMERALS_BY_PREFIX[scheme.slice(0, 'alphaLc'.length)]);
  if (scheme.endsWith('ParenBoth')) return `(${label})`;
  if (scheme.endsWith('ParenR')) return `${label})`;
  return scheme.endsWith('Plain') ? label : `${label}.`;
}
