export const MAX_TAG_COUNT = 30;
export const MAX_TAG_LENGTH = 50;

/** Appends the comma-separated tags in `input`. Tags that differ only in case are one tag. */
export function addTags(tags: readonly string[], input: string): string[] {
  const result = [...tags];
  for (const part of input.normalize('NFC').split(/[,;]/)) {
    const tag = part.replace(/^\s*#/, '').replace(/\s+/g, ' ').trim();
    if (tag !== '' && !hasTag(result, tag)) result.push(tag);
  }
  return result;
}

export function hasTag(tags: readonly string[], tag: string): boolean {
  return tags.some((existingTag) => existingTag.toLowerCase() === tag.toLowerCase());
}

export function findTagError(tags: readonly string[]): 'tooMany' | 'tooLong' | undefined {
  if (tags.length > MAX_TAG_COUNT) return 'tooMany';
  return tags.some((tag) => [...tag].length > MAX_TAG_LENGTH) ? 'tooLong' : undefined;
}
