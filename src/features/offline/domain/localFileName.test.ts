import { buildLocalFileName } from './localFileName';

it.each([
  ['Übung 1 (neu).pdf', 'Übung 1 (neu).pdf'],
  ['100% [fertig]?.txt', '100_ _fertig__.txt'],
  ['..\\notes.txt', '_._notes.txt'],
])('stores %s as %s', (name, expected) => {
  expect(buildLocalFileName(name)).toBe(expected);
});

it('shortens a long name to 255 bytes and keeps its extension', () => {
  const localName = buildLocalFileName(`${'🎒'.repeat(250)}.docx`);

  expect(Buffer.byteLength(localName)).toBeLessThanOrEqual(255);
  expect(localName).toMatch(/^🎒+\.docx$/u);
});
