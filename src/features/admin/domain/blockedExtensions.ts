const EXTENSION_PATTERN = /^[\p{L}\p{N}_+~-]{1,30}(\.[\p{L}\p{N}_+~-]{1,30})?$/u;

/** Reads a list such as `EXE, .bat; *.msi` as sorted lower-case extensions without duplicates. */
export function parseExtensionList(text: string): string[] {
  const entries = text
    .normalize('NFKC')
    .toLowerCase()
    .split(/[\s,;]+/);
  const extensions = entries.filter(Boolean).map((entry) => entry.replace(/^[*.]+/, '') || entry);
  return [...new Set(extensions)].sort();
}

export function findInvalidExtension(extensions: readonly string[]): string | undefined {
  return extensions.find((extension) => !EXTENSION_PATTERN.test(extension));
}
