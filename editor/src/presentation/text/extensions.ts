import { Extension, getSchema, Node, type Extensions } from '@tiptap/core';
import { Document } from '@tiptap/extension-document';
import { Fragment, Slice } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

import { createRichTextExtensions } from '@/richText/extensions';
import { Paragraph } from '@/richText/paragraph';
import { getTextDeclarations, serializeDeclarations } from '@/richText/textStyle';

import type { TextStyle } from '../model/design';
import { computeParagraphAttributes, getInheritedFormat } from './paragraphLayout';

const HIDDEN_ATTRIBUTE = { default: null, rendered: false, parseHTML: () => null };

const SlideParagraph = Paragraph.extend({
  addAttributes() {
    return { ...this.parent?.(), source: HIDDEN_ATTRIBUTE, importedFormat: HIDDEN_ATTRIBUTE };
  },
});

/** A slide number or date. The server writes it back unchanged. */
const Field = Node.create({
  name: 'field',
  group: 'inline',
  inline: true,
  atom: true,
  addAttributes: () => ({
    source: HIDDEN_ATTRIBUTE,
    fieldType: HIDDEN_ATTRIBUTE,
    text: HIDDEN_ATTRIBUTE,
    format: HIDDEN_ATTRIBUTE,
  }),
  renderHTML: ({ node: { attrs } }) => {
    const style = serializeDeclarations(getTextDeclarations(attrs.format ?? {}));
    return attrs.fieldType === 'slidenum'
      ? ['span', { style, 'data-slide-number': '' }]
      : ['span', { style }, String(attrs.text ?? '')];
  },
});

const NODES = [Document, SlideParagraph, Field];

export const slideTextSchema = getSchema([...NODES, ...createRichTextExtensions()]);

export function createSlideTextExtensions(textStyle: TextStyle): Extensions {
  const layoutPlugin = new Plugin({
    props: {
      decorations: ({ doc }) => {
        const attributes = computeParagraphAttributes(doc, textStyle);
        const decorations: Decoration[] = [];
        doc.forEach(({ nodeSize }, offset, index) => {
          decorations.push(Decoration.node(offset, offset + nodeSize, attributes[index] ?? {}));
        });
        return DecorationSet.create(doc, decorations);
      },
      transformPasted: ({ content, openStart, openEnd }) =>
        new Slice(removeRunSources(content), openStart, openEnd),
    },
  });
  return [
    ...NODES,
    ...createRichTextExtensions({
      getInheritedFormat: (paragraph) => getInheritedFormat(paragraph, textStyle),
    }),
    Extension.create({ name: 'slideText', addProseMirrorPlugins: () => [layoutPlugin] }),
  ];
}

/** A run source is an index into one text body, and would name an unrelated run in another. */
function removeRunSources(content: Fragment): Fragment {
  const nodes = content.content.map((node) => {
    if (!node.isLeaf) return node.copy(removeRunSources(node.content));
    return node.mark(node.marks.filter((mark) => mark.type.name !== 'runSource'));
  });
  return Fragment.fromArray(nodes);
}
