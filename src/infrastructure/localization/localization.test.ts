import { createTranslator } from './createTranslationHook';
import { createFormatters } from './formatters';

const german = createFormatters('de');
const english = createFormatters('en');

describe('formatByteCount', () => {
  it.each([
    [0, '0 B'],
    [48_000, '48 kB'],
    [999_999, '1 MB'],
    [6_400_000, '6,4 MB'],
    [10e9, '10 GB'],
  ])('formats %d bytes as %s', (byteCount, expectedText) => {
    expect(german.formatByteCount(byteCount)).toBe(expectedText);
  });

  it('uses a decimal point in English', () => {
    expect(english.formatByteCount(6_400_000)).toBe('6.4 MB');
  });
});

describe('formatRelativeTime', () => {
  const now = new Date('2027-01-09T12:00:00');

  it.each([
    ['2027-01-09T12:03:00', 'gerade eben'],
    ['2027-01-09T11:55:00', 'vor 5 Min.'],
    ['2027-01-09T09:12:00', '09:12'],
    ['2027-01-08T23:59:00', 'gestern'],
    ['2027-01-07T08:00:00', '7. Jan.'],
    ['2026-12-24T08:00:00', '24. Dez. 2026'],
  ])('formats %s as %s', (date, expectedText) => {
    expect(german.formatRelativeTime(date, now)).toBe(expectedText);
  });
});

describe('createTranslator', () => {
  const t = createTranslator('de', {
    moved: '%{name} nach %{folder}',
    items: { one: '1 Element', other: '%{count} Elemente' },
  });

  it('leaves placeholder syntax in a value as it is', () => {
    expect(t('moved', { name: '%{folder} $&', folder: 'Mathe' })).toBe('%{folder} $& nach Mathe');
  });

  it('selects the plural form and formats the count', () => {
    expect([t('items', { count: 1 }), t('items', { count: 1000 })]).toEqual([
      '1 Element',
      '1.000 Elemente',
    ]);
  });
});
