/** The average width of a character, and the distance between lines, in a chart's labels. */
export const CHARACTER_WIDTH = 6;
export const LINE_SPACING = 17;

export function shortenLabel(text: string, width: number): string {
  const length = Math.max(2, Math.floor(width / CHARACTER_WIDTH));
  return text.length > length ? `${text.slice(0, length - 1)}…` : text;
}
