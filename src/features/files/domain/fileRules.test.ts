import { decodeText } from './decodeText';
import { getEditableExtension, getFileType, getPreviewType } from './fileTypes';
import {
  findNameError,
  getBaseName,
  getExtension,
  normalizeNodeName,
  shortenName,
} from './nodeNames';
import { addTags, findTagError } from './tags';

describe('node names', () => {
  it('composes umlauts and removes outer spaces and trailing dots', () => {
    expect(normalizeNodeName('  U\u0308bung. . ')).toBe('Übung');
  });

  it.each([
    ['', 'empty'],
    ['a/b', 'invalidCharacter'],
    ['a\tb', 'invalidCharacter'],
  ])('refuses %j as %s', (name, expectedError) => {
    expect(findNameError(name)).toBe(expectedError);
  });

  it.each([
    ['Elternbrief Wandertag.docx', 'Elternbrief Wandertag.docx'],
    ['Lösungen zu allen Aufgaben der Klassenarbeit.txt', 'Lösungen zu allen Au…rbeit.txt'],
  ])('shortens %s to %s', (name, expectedName) => {
    expect(shortenName(name)).toBe(expectedName);
  });

  it('counts the length limit in characters', () => {
    expect(findNameError('🎒'.repeat(255))).toBeUndefined();
    expect(findNameError('a'.repeat(256))).toBe('tooLong');
  });

  it.each([
    ['Blatt.v2.PDF', 'Blatt.v2', 'pdf'],
    ['.gitignore', '.gitignore', ''],
    ['Brief an Dr. Kaya', 'Brief an Dr. Kaya', ''],
  ])('splits %s into its base name and extension', (name, baseName, extension) => {
    expect([getBaseName(name), getExtension(name)]).toEqual([baseName, extension]);
  });
});

describe('file types', () => {
  it('ignores the extension of a folder', () => {
    expect(getFileType({ name: 'Scans.pdf', kind: 'folder' })).toBe('folder');
  });

  it('previews HTML as text', () => {
    expect(getPreviewType('index.html')).toBe('text');
  });

  it.each([
    ['Brief.odt', 'docx'],
    ['Noten.XLS', 'xlsx'],
    ['Brief.docx', undefined],
    ['Notiz.txt', undefined],
  ])('suggests converting %s to %s', (name, expectedExtension) => {
    expect(getEditableExtension(name)).toBe(expectedExtension);
  });
});

describe('tags', () => {
  it('splits a typed list and drops hash signs and empty parts', () => {
    expect(addTags([], ' #algebra,, klasse  8; test ')).toEqual(['algebra', 'klasse 8', 'test']);
  });

  it('does not add a tag that differs only in case', () => {
    expect(addTags(['Algebra'], 'algebra')).toEqual(['Algebra']);
  });

  it('refuses the 31st tag', () => {
    const tags = Array.from({ length: 31 }, (_, index) => `tag ${index}`);
    expect([findTagError(tags.slice(1)), findTagError(tags)]).toEqual([undefined, 'tooMany']);
  });
});

describe('decodeText', () => {
  it.each([
    ['UTF-8', Buffer.from('Maß 5 €')],
    ['UTF-8 with a byte order mark', Buffer.from('\ufeffMaß 5 €')],
    ['UTF-16 LE', Buffer.from('\ufeffMaß 5 €', 'utf16le')],
    ['UTF-16 BE', Buffer.from('\ufeffMaß 5 €', 'utf16le').swap16()],
    ['Windows-1252', Buffer.from('Ma\xdf 5 \x80', 'latin1')],
  ])('decodes %s', (_encoding, bytes) => {
    expect(decodeText(Uint8Array.from(bytes))).toBe('Maß 5 €');
  });

  it('keeps UTF-8 for a text that is truncated inside a character', () => {
    expect(decodeText(Uint8Array.from(Buffer.from('Maß €').subarray(0, -1)), true)).toBe('Maß ');
  });
});
