// @vitest-environment jsdom
import type { Editor } from '@tiptap/core';
import { describe, expect, it } from 'vitest';

import { insertTable } from '../editing/insertion';
import { deleteColumn, mergeWithNextCell } from '../editing/tables';
import { createClientPair, createEditor, exchangeUpdates, typeText } from './createEditor';

const TABLE = '<table><tr><td>A</td><td>B</td></tr><tr><td>C</td><td>D</td></tr></table>';

function readCells(editor: Editor) {
  const rows = [...editor.view.dom.querySelectorAll('tr')];
  return rows.map((row) => [...row.cells].map((cell) => cell.textContent));
}

describe('tables', () => {
  it('leaves a paragraph before and after a new table', () => {
    const { editor } = createEditor();
    editor.commands.command(insertTable(1, 2));
    expect(editor.state.doc.children.map((node) => node.type.name)).toEqual([
      'paragraph',
      'table',
      'paragraph',
    ]);
  });

  it('keeps the text of both cells when they are merged', () => {
    const { editor } = createEditor(TABLE);
    editor.commands.command(mergeWithNextCell('vert'));
    typeText(editor, 'x');
    expect(readCells(editor)).toEqual([['xAC', 'B'], ['D']]);
  });

  it('deletes the table with its last column', () => {
    const { editor } = createEditor('<table><tr><td>A</td></tr></table>');
    editor.commands.command(deleteColumn);
    expect(readCells(editor)).toEqual([]);
  });

  it('gives a new row the format of the imported row beside it', () => {
    const { editor } = createEditor(
      '<table data-source="1"><tr><td data-source="3" data-format-index="0">A</td></tr></table>',
    );
    editor.commands.addRowAfter();
    const newCell = editor.state.doc.firstChild?.lastChild?.firstChild;
    expect(newCell?.attrs).toMatchObject({ source: null, formatIndex: 0, formatSource: 3 });
  });

  it('does not grow when one client adds a row while another adds a column', () => {
    const [first, second] = createClientPair(TABLE);
    first.editor.commands.addRowAfter();
    second.editor.chain().setTextSelection(0).addColumnAfter().run();
    exchangeUpdates(first, second);
    typeText(first.editor, 'x');
    exchangeUpdates(first, second);
    exchangeUpdates(first, second);
    expect(readCells(second.editor)).toEqual([
      ['xA', '', 'B'],
      ['', '', ''],
      ['C', '', 'D'],
    ]);
  });
});
