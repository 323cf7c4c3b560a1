import type { Node } from '@tiptap/pm/model';
import { Decoration } from '@tiptap/pm/view';
import { clamp, uniqBy } from 'es-toolkit';

import { formatPoints, serializeDeclarations } from '@/richText/textStyle';

import type { Definitions, FigureItem } from '../model/definitions';

type PlacedItem = FigureItem & Record<'source' | 'offset', number>;

function listItems({ figureItems }: Definitions, paragraph: Node): PlacedItem[] {
  const items: PlacedItem[] = [];
  paragraph.forEach(({ attrs: { source, width, height } }, offset) => {
    const item = figureItems?.[source];
    // A picture can have been resized since the import.
    if (item) items.push({ ...item, ...(width && { width, height }), source, offset });
  });
  // A pasted copy, or the figure of a joined paragraph, would cover the original.
  const ownItems = items.filter(({ figureId }) => figureId === items[0]?.figureId);
  return uniqBy(ownItems, ({ source }) => source);
}

function serializeNumbers(numbersByName: Record<string, number>): string {
  return Object.entries(numbersByName)
    .map(([name, value]) => `--figure-${name}: ${Number(value)}; `)
    .join('');
}

/** Keeps a paragraph's pictures and shapes in their arrangement. figures.css scales it to fit. */
export function createFigureDecorations(
  definitions: Definitions,
  paragraph: Node,
  position: number,
): Decoration[] {
  const items = listItems(definitions, paragraph);
  if (items.length < 2) return [];
  const left = Math.min(...items.map((item) => item.left));
  const width = Math.max(...items.map((item) => item.left + item.width)) - left;
  const bottom = Math.max(...items.map((item) => item.top + item.height));
  const height = bottom - Math.min(...items.map((item) => item.top));
  const alignment = clamp(left / Math.max(definitions.page.textWidth - width, 1), 0, 1);

  const decorateItem = (item: PlacedItem): Decoration => {
    const geometry = serializeNumbers({
      left: item.left - left,
      bottom: bottom - item.top - item.height,
      'item-width': item.width,
      'item-height': item.height,
      layer: item.layer,
      rotation: item.rotation ?? 0,
    });
    const appearance = serializeDeclarations({
      '--figure-shape': item.svg && `url("data:image/svg+xml,${encodeURIComponent(item.svg)}")`,
      'font-size': formatPoints(definitions.defaultFormat.fontSize),
      'justify-content': item.isTextCentered && 'center',
      color: item.isTextWhite ? '#fff' : '#000',
    });
    const from = position + 1 + item.offset;
    return Decoration.node(from, from + 1, { class: 'figure-item', style: geometry + appearance });
  };
  const style = serializeNumbers({ width, height, alignment });
  return [
    Decoration.node(position, position + paragraph.nodeSize, { class: 'figure', style }),
    ...items.map(decorateItem),
  ];
}
