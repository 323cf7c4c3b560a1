import { randomInt, range } from 'es-toolkit';

const LINE_ID_PATTERN = /^(?:[1-9]\d{0,6}|(?:0|[1-9]\d{0,6})\.\d*[1-9])$/;
const RANDOM_DIGIT_COUNT = 8;

export function isLineId(value: unknown): value is string {
  return typeof value === 'string' && LINE_ID_PATTERN.test(value);
}

export function getWholePart(lineId: string): number {
  return Number.parseInt(lineId, 10);
}

/** Compares two ids as decimal numbers of any precision. */
export function compareLineIds(first: string, second: string): number {
  const difference = getWholePart(first) - getWholePart(second);
  return difference || Number(first > second) - Number(first < second);
}

/**
 * Returns `count` ascending ids between two neighbours; `previous` is "0" before the first line.
 * They share random digits, so lines that two people insert at one index never interleave.
 */
export function createLineIds(previous: string, next: string, count: number): string[] {
  const whole = getWholePart(previous);
  const upperDigits = getWholePart(next) === whole ? getFractionDigits(next) : null;
  const digits = findDigitsBetween(getFractionDigits(previous), upperDigits);
  const randomDigits = range(RANDOM_DIGIT_COUNT).map(() => randomInt(10));
  const prefix = `${whole}.${digits}${randomDigits.join('')}`;
  const width = String(count).length;
  return range(count).map((index) => `${prefix}${String(index).padStart(width, '0')}5`);
}

function getFractionDigits(lineId: string): string {
  return lineId.split('.')[1] ?? '';
}

/** Every fraction that starts with the result lies between the two; null stands for 1. */
function findDigitsBetween(lowerDigits: string, upperDigits: string | null): string {
  for (let length = 1; ; length += 1) {
    const truncate = (digits: string): bigint =>
      BigInt(digits.padEnd(length, '0').slice(0, length));
    const lower = truncate(lowerDigits);
    const upper = upperDigits === null ? 10n ** BigInt(length) : truncate(upperDigits);
    if (upper - lower > 1n) return String((lower + upper) / 2n).padStart(length, '0');
  }
}
