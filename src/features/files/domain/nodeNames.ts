export const MAX_NAME_LENGTH = 255;
const MAX_SHORT_NAME_LENGTH = 30;
const SHORT_NAME_SUFFIX_LENGTH = 9;

export type NameError = 'empty' | 'tooLong' | 'invalidCharacter';

/** Applies the server's normalization, so that a queued name looks as it will once it is saved. */
export function normalizeNodeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\s.]+$/, '')
    .trim();
}

export function findNameError(normalizedName: string): NameError | undefined {
  if (normalizedName === '') return 'empty';
  if ([...normalizedName].length > MAX_NAME_LENGTH) return 'tooLong';
  if (/[/\u0000-\u001f\u007f-\u009f]/.test(normalizedName)) return 'invalidCharacter';
  return undefined;
}

/** Cuts a long name in the middle, so that a message that quotes it stays a few lines long. */
export function shortenName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_SHORT_NAME_LENGTH) return name;
  const prefix = characters.slice(0, MAX_SHORT_NAME_LENGTH - SHORT_NAME_SUFFIX_LENGTH - 1);
  return [...prefix, '…', ...characters.slice(-SHORT_NAME_SUFFIX_LENGTH)].join('');
}

/** Returns the lower-case extension without its dot, or '' if the name has none. */
export function getExtension(fileName: string): string {
  return /.\.([a-z0-9]+)$/i.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function getBaseName(fileName: string): string {
  const extension = getExtension(fileName);
  return extension === '' ? fileName : fileName.slice(0, -extension.length - 1);
}
