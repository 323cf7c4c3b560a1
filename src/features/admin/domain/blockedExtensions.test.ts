import { findInvalidExtension, parseExtensionList } from './blockedExtensions';

it('reads the spellings of an extension as one entry', () => {
  expect(parseExtensionList('EXE .exe *.exe')).toEqual(['exe']);
});

it('accepts commas, semicolons and line breaks between entries', () => {
  expect(parseExtensionList('msi,bat; tar.gz\r\n7z,')).toEqual(['7z', 'bat', 'msi', 'tar.gz']);
});

it.each(['*.*', 'a/b', 'exe.'])('reports the invalid entry %s', (entry) => {
  expect(findInvalidExtension(parseExtensionList(`exe ${entry} tar.gz`))).toBe(entry);
});
