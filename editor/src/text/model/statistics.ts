import type { Node } from '@tiptap/pm/model';

export interface Statistics {
  wordCount: number;
  characterCount: number;
  nonSpaceCount: number;
}

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** Counts the text between two positions. A dash or symbol on its own is not a word. */
export function computeStatistics(
  document: Node,
  from = 0,
  to = document.content.size,
): Statistics {
  const text = document.textBetween(from, to, '\n').normalize();
  return {
    wordCount: text.split(/\s+/).filter((word) => WORD_CHARACTER.test(word)).length,
    characterCount: [...text.replaceAll('\n', '')].length,
    nonSpaceCount: [...text.replace(/\s/g, '')].length,
  };
}
