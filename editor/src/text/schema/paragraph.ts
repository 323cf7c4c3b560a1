import type { Node } from '@tiptap/core';

import { createJsonAttributes, createStringAttributes } from '@/richText/attributes';
import { isListItem } from '@/richText/format';
import { Paragraph } from '@/richText/paragraph';
import { serializeDeclarations } from '@/richText/textStyle';

import { resolveParagraphFormat } from '../model/blockFormat';
import { findStyle, findStyleByName, type Definitions } from '../model/definitions';
import { getParagraphDeclarations } from '../rendering/blockStyle';

const HEADING_STYLE_NAME = /^heading ([1-6])$/i;

/** Maps <h1> to "heading 1", and Word's class="MsoTitle" to "title". */
function getPastedStyleName(element: HTMLElement): string {
  const headingLevel = /^H([1-6])$/.exec(element.tagName)?.[1];
  if (headingLevel) return `heading ${Math.min(Number(headingLevel), 3)}`;
  return /^Mso(Title|Subtitle|Quote)/.exec(element.className)?.[1]?.toLowerCase() ?? '';
}

export function createParagraph(definitions: Definitions): Node {
  return Paragraph.extend({
    // A paragraph that is pasted into an empty one keeps its style.
    defining: true,

    addAttributes() {
      return {
        ...this.parent?.(),
        ...createStringAttributes('listId'),
        // These three are only displayed. An export takes them from the source paragraph.
        ...createJsonAttributes('indent', 'layout', 'markFormat'),
        styleId: {
          ...createStringAttributes('styleId').styleId,
          parseHTML: (element) =>
            element.dataset.styleId ??
            findStyleByName(definitions, getPastedStyleName(element))?.id,
        },
      };
    },

    renderHTML({ node, HTMLAttributes }) {
      const format = resolveParagraphFormat(definitions, node.attrs);
      const styleName = findStyle(definitions, node.attrs.styleId)?.name ?? '';
      const headingLevel = HEADING_STYLE_NAME.exec(styleName)?.[1];
      const attributes = {
        ...HTMLAttributes,
        'data-marker-type': isListItem(format) ? format.listType : null,
        dir: format.isRightToLeft ? 'rtl' : null,
        style: serializeDeclarations(getParagraphDeclarations(format, node.attrs.markFormat ?? {})),
      };
      return [headingLevel ? `h${headingLevel}` : 'p', attributes, 0];
    },
  });
}
