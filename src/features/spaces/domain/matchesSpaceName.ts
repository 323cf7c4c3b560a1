/** Ignores what a phone keyboard changes by itself: case, spaces, and the style of dashes and quotes. */
export function matchesSpaceName(typedName: string, spaceName: string): boolean {
  return foldName(typedName) === foldName(spaceName);
}

function foldName(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[–—]/g, '-')
    .replace(/["„“”‚‘’]/g, "'");
}
