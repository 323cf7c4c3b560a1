const BYTES_PER_GIGABYTE = 1_000_000_000;
const MAX_GIGABYTES = 100_000;
const GIGABYTE_PATTERN = /^(\d+|\d*[.,]\d+)\s*(?:gb)?$/i;
/** `1.000` and `1,000` are a thousand in one language and one in the other. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads `5`, `2,5`, `2.5` or `2,5 GB` as bytes. Returns undefined for anything else. */
export function parseGigabytes(text: string): number | undefined {
  const number = GIGABYTE_PATTERN.exec(text.normalize('NFKC').trim())?.[1];
  if (number === undefined || AMBIGUOUS_NUMBER_PATTERN.test(number)) return undefined;
  const gigabytes = Number(number.replace(',', '.'));
  return gigabytes <= MAX_GIGABYTES ? Math.round(gigabytes * BYTES_PER_GIGABYTE) : undefined;
}

/** Returns the text of an input field that `parseGigabytes` reads as exactly `byteCount`. */
export function formatGigabytes(byteCount: number, language: string): string {
  const format = new Intl.NumberFormat(language, { useGrouping: false, maximumFractionDigits: 9 });
  const text = format.format(byteCount / BYTES_PER_GIGABYTE);
  return AMBIGUOUS_NUMBER_PATTERN.test(text) ? `${text}0` : text;
}
