import type { Snippet, TextRange } from '@/infrastructure/api/generated/schema';

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** `highlights` are sorted and do not overlap. */
export function splitTextSegments(text: string, highlights: readonly TextRange[]): TextSegment[] {
  const boundaries = [0, ...highlights.flatMap(({ start, end }) => [start, end])];
  return boundaries
    .map((start, index) => ({
      text: text.slice(start, boundaries[index + 1]),
      isHighlighted: index % 2 === 1,
    }))
    .filter((segment) => segment.text !== '');
}

/** Returns the text from `start` up to `end`, with the parts of the highlights inside it. */
export function sliceSnippet({ text, highlights }: Snippet, start: number, end: number): Snippet {
  return {
    text: text.slice(start, end),
    highlights: highlights
      .filter((range) => range.end > start && range.start < end)
      .map((range) => ({
        start: Math.max(range.start, start) - start,
        end: Math.min(range.end, end) - start,
      })),
  };
}
