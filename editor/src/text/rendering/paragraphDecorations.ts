import type { Node } from '@tiptap/pm/model';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

import { getInheritedFormat } from '../model/blockFormat';
import type { BlockFormat, Definitions } from '../model/definitions';
import { findList, ListCounter } from '../model/lists';
import { createTabDecorations } from './tabStops';

// Nodes are immutable, so only the edited paragraph is resolved again after a key.
const formatsByParagraph = new WeakMap<Node, BlockFormat>();

/** Draws what depends on a paragraph's surroundings: its number, contextual spacing and tabs. */
export function createParagraphDecorations(
  definitions: Definitions,
  document: Node,
): DecorationSet {
  const counter = new ListCounter();
  const decorations: Decoration[] = [];
  document.descendants((node, position, parent, index) => {
    if (!node.isTextblock || !parent) return true;
    const format = formatsByParagraph.get(node) ?? getInheritedFormat(definitions, node, parent);
    formatsByParagraph.set(node, format);

    const attributes: Record<string, string> = {};
    const list = findList(definitions, format);
    if (list) attributes['data-marker'] = counter.getNextMarker(list, format.listLevel ?? 0);
    if (isJoined(node, format, parent.maybeChild(index - 1)))
      attributes['data-joins-previous'] = '';
    if (isJoined(node, format, parent.maybeChild(index + 1))) attributes['data-joins-next'] = '';
    if (list || format.hasContextualSpacing) {
      decorations.push(Decoration.node(position, position + node.nodeSize, attributes));
    }
    decorations.push(...createTabDecorations(node, position + 1, format));
    return false;
  });
  return DecorationSet.create(document, decorations);
}

/** Whether Word leaves no space between a paragraph and its `sibling`. */
function isJoined({ attrs }: Node, format: BlockFormat, sibling: Node | null): boolean {
  if (format.hasContextualSpacing) return sibling?.attrs.styleId === attrs.styleId;
  return (
    Boolean(format.hasAutomaticSpacing && attrs.listId) && sibling?.attrs.listId === attrs.listId
  );
}
