import type { JSONContent } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import type { NodeView } from '@tiptap/pm/view';

import { getLockedLabel } from '../texts';
import { applyGeometry, createElement } from './dom';
import { renderMath } from './math';

/** These show a reference in the text, and their content in a sheet. */
export const NOTE_KINDS = ['footnote', 'endnote', 'comment'];
const FRAMED_KINDS = ['chart', 'diagram', 'picture', 'shape', 'textBox'];

type Appearance = 'note' | 'separator' | 'frame' | 'content' | 'chip';

function isBlank(preview: unknown): boolean {
  const isEmptyParagraph = (node?: JSONContent) =>
    node?.type === 'paragraph' && !node.content?.length;
  return !Array.isArray(preview) || preview.every(isEmptyParagraph);
}

function chooseAppearance({ attrs: { kind, preview, math } }: Node): Appearance {
  if (NOTE_KINDS.includes(kind)) return 'note';
  if (kind === 'sectionBreak') return 'separator';
  if (FRAMED_KINDS.includes(kind) && (!isBlank(preview) || kind === 'chart')) return 'frame';
  return !isBlank(preview) || math ? 'content' : 'chip';
}

const ROLES: Record<Appearance, string> = {
  note: 'button',
  separator: 'separator',
  frame: 'figure',
  content: 'group',
  chip: 'img',
};

/** Shows the text or picture of locked content where it has one, and otherwise its label. */
export function createLockedView(node: Node, renderPreview: () => globalThis.Node): NodeView {
  const { kind, math } = node.attrs;
  const appearance = chooseAppearance(node);
  const dom = createElement(node.isInline ? 'span' : 'div', {
    'data-locked': appearance,
    'data-kind': kind,
    role: ROLES[appearance],
    'aria-label': getLockedLabel(kind),
  });
  applyGeometry(dom, node.attrs);
  if (appearance === 'frame' || appearance === 'content') {
    dom.append(math ? renderMath(math) : renderPreview());
  }
  return { dom };
}
