import type { TextRange } from '@/infrastructure/api/generated/schema';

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
