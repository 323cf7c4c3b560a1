import type { Node } from '@tiptap/pm/model';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import { isEqual } from 'es-toolkit';

import { isHexColor } from '@/richText/colors';

import { getInheritedFormat } from '../model/blockFormat';
import { SIDES, type BlockFormat, type Definitions } from '../model/definitions';
import { findList, ListCounter } from '../model/lists';
import { createFigureDecorations } from './figures';
import { createTabDecorations } from './tabStops';

const BORDER_NAMES = SIDES.map((side) => `border${side}` as const);

// Nodes are immutable, so only the edited paragraph is resolved again after a key.
const formatsByParagraph = new WeakMap<Node, BlockFormat>();

/** Draws what depends on a paragraph's surroundings: its number, contextual spacing and tabs. */
export function createParagraphDecorations(
  definitions: Definitions,
  document: Node,
): DecorationSet {
  const counter = new ListCounter();
  const decorations: Decoration[] = [];
  const getFormat = (paragraph: Node, parent: Node): BlockFormat => {
    const format =
      formatsByParagraph.get(paragraph) ?? getInheritedFormat(definitions, paragraph, parent);
    formatsByParagraph.set(paragraph, format);
    return format;
  };
  document.descendants((node, position, parent, index) => {
    if (!node.isTextblock || !parent) return true;
    const format = getFormat(node, parent);
    const next = parent.maybeChild(index + 1);

    const attributes: Record<string, string> = {};
    const list = findList(definitions, format);
    if (list) attributes['data-marker'] = counter.getNextMarker(list, format.listLevel ?? 0);
    if (isJoined(node, format, parent.maybeChild(index - 1)))
      attributes['data-joins-previous'] = '';
    if (isJoined(node, format, next)) attributes['data-joins-next'] = '';
    if (hasBox(format) && next?.isTextblock && isSameBox(format, getFormat(next, parent))) {
      attributes['data-box-continues'] = '';
    }
    if (Object.keys(attributes).length > 0) {
      decorations.push(Decoration.node(position, position + node.nodeSize, attributes));
    }
    decorations.push(
      ...createTabDecorations(node, position + 1, format),
      ...createFigureDecorations(definitions, node, position),
    );
    return false;
  });
  return DecorationSet.create(document, decorations);
}

function hasBox(format: BlockFormat): boolean {
  return BORDER_NAMES.some((name) => format[name]?.width) || isHexColor(format.shading);
}

/** Word draws one box around consecutive paragraphs that have the same borders and indents. */
function isSameBox(format: BlockFormat, nextFormat: BlockFormat): boolean {
  const describeBox = (box: BlockFormat) => [
    ...BORDER_NAMES.map((name) => box[name]),
    (box.indentLeft ?? 0) + Math.min(box.indentFirstLine ?? 0, 0),
    box.indentRight ?? 0,
    isHexColor(box.shading) && box.shading,
  ];
  return !format.borderBetween?.width && isEqual(describeBox(format), describeBox(nextFormat));
}

/** Whether Word leaves no space between a paragraph and its `sibling`. */
function isJoined({ attrs }: Node, format: BlockFormat, sibling: Node | null): boolean {
  if (!sibling) return Boolean(format.hasAutomaticSpacing);
  if (format.hasContextualSpacing) return sibling.attrs.styleId === attrs.styleId;
  return (
    Boolean(format.hasAutomaticSpacing && attrs.listId) && sibling.attrs.listId === attrs.listId
  );
}
