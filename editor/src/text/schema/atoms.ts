/** Nodes without editable content. Their HTML serves the clipboard; node views draw them. */
import { Extension, Node, type Attributes, type JSONContent } from '@tiptap/core';
import type { Node as DocumentNode } from '@tiptap/pm/model';

import { createJsonAttributes, createStringAttributes } from '@/richText/attributes';

/** Locked content of these kinds is part of the running text. */
const TEXT_KINDS = ['field', 'symbol', 'other'];

const geometryAttributes = {
  ...createJsonAttributes('width', 'height'),
  ...createStringAttributes('placement', 'label'),
};
const lockedAttributes = { ...createStringAttributes('kind'), ...createJsonAttributes('preview') };

function getPreviewText(preview: unknown): string {
  const getNodeText = (node: JSONContent | null): string =>
    node?.text ?? `${getPreviewText(node?.content ?? node?.attrs?.preview)} `;
  return Array.isArray(preview) ? preview.map(getNodeText).join('') : '';
}

function getAtomText(node: DocumentNode): string {
  if (node.type.name === 'pageBreak' || node.type.name === 'hardBreak') return '\n';
  return TEXT_KINDS.includes(node.attrs.kind) ? getPreviewText(node.attrs.preview) : '';
}

function createAtom(name: string, group: 'inline' | 'block', attributes: Attributes = {}): Node {
  const tag = group === 'inline' ? 'span' : 'div';
  return Node.create({
    name,
    group,
    inline: group === 'inline',
    atom: true,
    addAttributes: () => ({ ...createJsonAttributes('source'), ...attributes }),
    parseHTML: () => [{ tag: `${tag}[data-node="${name}"]` }],
    renderHTML: ({ node, HTMLAttributes }) => [
      tag,
      { ...HTMLAttributes, 'data-node': name },
      getAtomText(node),
    ],
    renderText: ({ node }) => getAtomText(node),
  });
}

export function isLocked(node: DocumentNode): boolean {
  return node.type.name === 'lockedInline' || node.type.name === 'lockedBlock';
}

export const atoms = [
  createAtom('image', 'inline', {
    ...geometryAttributes,
    ...createStringAttributes('resourceId'),
    ...createJsonAttributes('crop', 'isMetafile'),
  }),
  createAtom('pageBreak', 'inline'),
  createAtom('checkbox', 'inline', createJsonAttributes('isChecked')),
  createAtom('lockedInline', 'inline', {
    ...lockedAttributes,
    ...geometryAttributes,
    ...createJsonAttributes('math'),
  }),
  createAtom('lockedBlock', 'block', lockedAttributes),
  Extension.create({
    name: 'atomSchema',
    // The source of a line break can be a column break, which an export restores.
    addGlobalAttributes: () => [
      { types: ['hardBreak'], attributes: createJsonAttributes('source') },
    ],
    extendNodeSchema: () => ({ leafText: getAtomText }),
  }),
];
