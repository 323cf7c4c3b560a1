import type { Editor } from '@tiptap/core';
import type { Mark, Node } from '@tiptap/pm/model';
import type { EditorState, Transaction } from '@tiptap/pm/state';

import type { Format, InheritedFormatGetter } from './format';

export interface SelectedParagraph {
  node: Node;
  parent: Node;
  position: number;
}

type SelectionState = EditorState | Transaction;

export function getSelectedParagraphs({ doc, selection }: SelectionState): SelectedParagraph[] {
  const paragraphs: SelectedParagraph[] = [];
  for (const { $from, $to } of selection.ranges) {
    doc.nodesBetween($from.pos, $to.pos, (node, position, parent) => {
      if (node.isTextblock && parent) paragraphs.push({ node, parent, position });
      return !node.isTextblock;
    });
  }
  return paragraphs;
}

/** Returns the inherited format of `paragraph` with its own attributes applied. */
export function getParagraphFormat(
  { node, parent }: Omit<SelectedParagraph, 'position'>,
  getInheritedFormat: InheritedFormatGetter,
): Format {
  const inherited = getInheritedFormat(node, parent);
  return {
    ...inherited,
    textAlign: node.attrs.textAlign ?? inherited.textAlign,
    listType: node.attrs.listType ?? inherited.listType,
    listLevel: node.attrs.listLevel ?? inherited.listLevel,
  };
}

function getLeadingMarks({ doc, selection, storedMarks }: SelectionState): readonly Mark[] {
  if (selection.empty) return storedMarks ?? selection.$from.marks();
  let marks: readonly Mark[] | undefined;
  doc.nodesBetween(selection.from, selection.to, (node) => {
    if (node.isText) marks ??= node.marks;
    return !marks;
  });
  return marks ?? [];
}

/** Returns the effective format at the caret, or of the first selected character. */
export function getSelectionFormat(editor: Editor, state: SelectionState = editor.state): Format {
  const [paragraph] = getSelectedParagraphs(state);
  const markValues = getLeadingMarks(state).map((mark) => [mark.type.name, mark.attrs.value]);
  return {
    ...(paragraph && getParagraphFormat(paragraph, editor.storage.formatting.getInheritedFormat)),
    ...Object.fromEntries(markValues),
  };
}
