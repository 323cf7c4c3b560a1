import { formatGigabytes, parseGigabytes } from './gigabytes';

it.each([
  ['5', 5_000_000_000],
  ['2,5', 2_500_000_000],
  ['2.5', 2_500_000_000],
  [' 2,5 GB ', 2_500_000_000],
  [',5', 500_000_000],
  ['0,001', 1_000_000],
  ['0', 0],
])('reads "%s" as %d bytes', (text, expectedByteCount) => {
  expect(parseGigabytes(text)).toBe(expectedByteCount);
});

it.each(['', '-1', 'viel', '500 MB', '1.000', '1,000', '1e3', '100001'])('rejects "%s"', (text) => {
  expect(parseGigabytes(text)).toBeUndefined();
});

it.each([1, 1_125_000_000, 2_500_000_000, 1_000_000_000_000])(
  'formats %d bytes as text that it reads back',
  (byteCount) => {
    expect(parseGigabytes(formatGigabytes(byteCount, 'de'))).toBe(byteCount);
  },
);
