import { Node } from '@tiptap/core';

import { createJsonAttributes, createStringAttributes } from './attributes';
import { TEXT_ALIGNMENTS, type TextAlignment } from './format';

export function parseTextAlignment(value: unknown): TextAlignment | undefined {
  return TEXT_ALIGNMENTS.find((alignment) => alignment === value);
}

/**
 * The only text block. Headings and list items are attributes, because changing a node's type
 * discards what a co-editor types into it at the same time.
 */
export const Paragraph = Node.create({
  name: 'paragraph',
  priority: 1000,
  group: 'block',
  content: 'inline*',
  addAttributes: () => ({
    ...createStringAttributes('textAlign', 'listType'),
    ...createJsonAttributes('source', 'listLevel'),
  }),
  parseHTML: () => [
    {
      tag: 'p, h1, h2, h3, h4, h5, h6',
      getAttrs: (element) => ({
        textAlign: parseTextAlignment(element.style.textAlign || element.getAttribute('align')),
      }),
    },
  ],
  renderHTML: ({ node, HTMLAttributes }) => {
    const alignment = parseTextAlignment(node.attrs.textAlign);
    return ['p', { ...HTMLAttributes, style: alignment && `text-align: ${alignment}` }, 0];
  },
});
