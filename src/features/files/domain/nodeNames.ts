export const MAX_NAME_LENGTH = 255;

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

/** Returns the lower-case extension without its dot, or '' if the name has none. */
export function getExtension(fileName: string): string {
  return /.\.([a-z0-9]+)$/i.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function getBaseName(fileName: string): string {
  const extension = getExtension(fileName);
  return extension === '' ? fileName : fileName.slice(0, -extension.length - 1);
}
