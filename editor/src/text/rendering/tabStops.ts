import type { Node } from '@tiptap/pm/model';
import { Decoration } from '@tiptap/pm/view';

import type { BlockFormat } from '../model/definitions';

/** Relative to the font size. Estimating text widths avoids a layout pass after each key. */
const AVERAGE_CHARACTER_WIDTH = 0.45;
const WIDE_CHARACTER_WIDTH = 0.57;
const PRECEDING_SHARE_BY_ALIGNMENT: Record<string, number> = { center: 0.5, right: 1 };

/** Gives each tab character the `tab-size` that ends it at the paragraph's next tab stop. */
export function createTabDecorations(
  paragraph: Node,
  start: number,
  format: BlockFormat,
): Decoration[] {
  const { tabStops, fontSize = 0, indentLeft = 0, indentFirstLine = 0 } = format;
  if (!Array.isArray(tabStops)) return [];
  const segments = paragraph.textBetween(0, paragraph.content.size, '', ' ').split('\t');
  const decorations: Decoration[] = [];
  let position = start;
  let lineOffset = indentLeft + indentFirstLine;
  for (const [index, segment] of segments.slice(0, -1).entries()) {
    position += segment.length + 1;
    lineOffset += segment.length * fontSize * AVERAGE_CHARACTER_WIDTH;
    const stop = tabStops.find((candidate) => candidate.position > lineOffset);
    if (!stop) break;
    // A hanging indent is an implicit tab stop, at which the browser ends the tab by itself.
    lineOffset = lineOffset < indentLeft ? Math.min(stop.position, indentLeft) : stop.position;
    if (lineOffset <= indentLeft) continue;
    const followingWidth = (segments[index + 1]?.length ?? 0) * fontSize * WIDE_CHARACTER_WIDTH;
    const textOffset = followingWidth * (PRECEDING_SHARE_BY_ALIGNMENT[stop.alignment] ?? 0);
    decorations.push(
      Decoration.inline(position - 1, position, {
        'data-tab-leader': String(stop.leader),
        style: `--tab-position: ${lineOffset - indentLeft}; --tab-text-offset: ${textOffset}`,
      }),
    );
  }
  return decorations;
}
