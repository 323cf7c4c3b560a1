/** With up to four UTF-8 bytes each, this many characters fit a file system's 255 bytes. */
const MAX_CHARACTER_COUNT = 63;
const KEPT_SUFFIX_LENGTH = 16;
/** Reserved in paths or in file URIs. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%[\]{}^`]|^\./g;

/** Returns a name that a phone can store. Other apps see it, so its extension is kept. */
export function buildLocalFileName(name: string): string {
  const characters = [...name.replace(RESERVED_CHARACTERS, '_')];
  const excessCount = Math.max(0, characters.length - MAX_CHARACTER_COUNT);
  characters.splice(MAX_CHARACTER_COUNT - KEPT_SUFFIX_LENGTH, excessCount);
  return characters.join('');
}
