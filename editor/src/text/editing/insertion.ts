import type { Command } from '@tiptap/core';
import { createTable } from '@tiptap/extension-table';
import { NodeSelection, Selection } from '@tiptap/pm/state';

import type { InsertedImage } from '@/session/EditorSession';

import type { Definitions } from '../model/definitions';

const POINTS_PER_PIXEL = 0.75;
/** An inserted portrait photo leaves room for text on its page. */
const MAX_INSERTED_HEIGHT_RATIO = 0.5;

export const insertPageBreak: Command = ({ chain }) =>
  chain().insertContent({ type: 'pageBreak' }).splitBlock().run();

/** Returns the attributes of an image node, whose size is in points. */
export function fitImageToPage(image: InsertedImage, page: Definitions['page']): InsertedImage {
  const maxHeight = page.height * MAX_INSERTED_HEIGHT_RATIO;
  const scale = Math.min(POINTS_PER_PIXEL, page.textWidth / image.width, maxHeight / image.height);
  return { ...image, width: image.width * scale, height: image.height * scale };
}

export function insertImage(image: InsertedImage, page: Definitions['page']): Command {
  const attrs = fitImageToPage(image, page);
  return ({ chain, tr }) =>
    chain().insertContentAt(tr.selection.to, { type: 'image', attrs }).scrollIntoView().run();
}

export function updateSelectedImage(attributes: object): Command {
  return ({ tr }) => {
    const { selection } = tr;
    if (!(selection instanceof NodeSelection) || selection.node.type.name !== 'image') return false;
    for (const [name, value] of Object.entries(attributes)) {
      tr.setNodeAttribute(selection.from, name, value);
    }
    return true;
  };
}

/** Inserts the table below the current paragraph, and keeps a paragraph to continue in after it. */
export function insertTable(rowCount: number, columnCount: number): Command {
  return ({ tr, state: { schema } }) => {
    const { $to } = tr.selection;
    let position = $to.pos;
    if ($to.parent.isTextblock) position = $to.parent.childCount > 0 ? $to.after() : $to.before();
    const table = createTable(schema, rowCount, columnCount, false);
    const { nodeBefore, nodeAfter } = tr.doc.resolve(position);
    // Touch screens offer no caret between blocks, and Word joins tables that touch.
    const nodesBefore = nodeBefore?.isTextblock ? [] : [schema.node('paragraph')];
    const nodesAfter = nodeAfter?.isTextblock ? [] : [schema.node('paragraph')];
    tr.insert(position, [table, ...nodesAfter]);
    tr.setSelection(Selection.near(tr.doc.resolve(position + 1)));
    tr.insert(position, nodesBefore).scrollIntoView();
    return true;
  };
}

/** Places the caret at the end of the document, in a new paragraph if that ends with a table. */
export const focusDocumentEnd: Command = ({ tr, state, commands }) => {
  if (!tr.doc.lastChild?.isTextblock)
    tr.insert(tr.doc.content.size, state.schema.node('paragraph'));
  return commands.focus('end');
};
