import { Extension, type Command } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin, Selection, type EditorState, type Transaction } from '@tiptap/pm/state';
import {
  cellAround,
  CellSelection,
  findTable,
  fixTablesKey,
  nextCell,
  TableMap,
} from '@tiptap/pm/tables';
import { ySyncPluginKey } from '@tiptap/y-tiptap';

/** Touch screens cannot select several cells, so merging starts from the cell with the caret. */
export function mergeWithNextCell(axis: 'horiz' | 'vert'): Command {
  return ({ tr, chain }) => {
    const { selection } = tr;
    const $cell = cellAround(selection.$from);
    const $nextCell = $cell && nextCell($cell, axis, 1);
    if (!$cell || !$nextCell) return false;
    tr.setSelection(new CellSelection($cell, $nextCell));
    const isMerged = chain().mergeCells().run();
    tr.setSelection(tr.docChanged ? Selection.near(tr.doc.resolve($cell.pos + 1)) : selection);
    return isMerged;
  };
}

/** Deleting the last row or column deletes the table. */
export const deleteRow: Command = ({ commands }) => commands.deleteRow() || commands.deleteTable();

export const deleteColumn: Command = ({ commands }) =>
  commands.deleteColumn() || commands.deleteTable();

function hasImportedFormat(cell: Node | null | undefined): cell is Node {
  return typeof cell?.attrs.formatIndex === 'number';
}

/** Gives each new cell of the selected table the borders and shading of an imported neighbour. */
function formatNewCells(state: EditorState): Transaction | null {
  const table = findTable(state.selection.$from);
  if (!table || table.node.attrs.source === null) return null;
  const { tr } = state;
  for (const offset of new Set(TableMap.get(table.node).map)) {
    const cell = table.node.nodeAt(offset);
    if (cell?.attrs.formatIndex !== null || cell.attrs.isFiller) continue;
    const $cell = state.doc.resolve(table.start + offset);
    const neighbours = [
      nextCell($cell, 'horiz', 1),
      nextCell($cell, 'horiz', -1),
      nextCell($cell, 'vert', 1),
      nextCell($cell, 'vert', -1),
    ];
    const model = neighbours.map(($neighbour) => $neighbour?.nodeAfter).find(hasImportedFormat);
    if (!model) continue;
    tr.setNodeAttribute($cell.pos, 'formatIndex', model.attrs.formatIndex);
    tr.setNodeAttribute($cell.pos, 'formatSource', model.attrs.source ?? model.attrs.formatSource);
  }
  return tr.docChanged ? tr : null;
}

/** y-tiptap excludes each change that comes from the shared document from the history. */
function isLastChangeLocal(state: EditorState): boolean {
  return ySyncPluginKey.getState(state)?.addToHistory !== false;
}

export const TableEditing = Extension.create({
  name: 'tableEditing',
  addProseMirrorPlugins: () => [
    new Plugin({
      // If every client repaired a ragged table on receiving it, their repairs would add up and
      // make it ragged again, without end. Only the next client that edits the table repairs it.
      filterTransaction: (transaction, state) =>
        !transaction.getMeta(fixTablesKey) || isLastChangeLocal(state),
      appendTransaction: (_transactions, oldState, state) =>
        oldState.doc !== state.doc && isLastChangeLocal(state) ? formatNewCells(state) : null,
    }),
  ],
});
