// @vitest-environment jsdom
import { describe, expect, it } from 'vitest';
import * as Y from 'yjs';

import { setParagraphStyle } from '../editing/paragraphs';
import {
  createClientPair,
  exchangeUpdates,
  pressKey,
  readLines,
  readMarks,
  typeText,
} from './createEditor';

describe('concurrent edits', () => {
  it('writes nothing to the shared document on opening it', () => {
    const [, { sharedDocument }] = createClientPair('<h1>A</h1><table><tr><td>B</td></tr></table>');
    expect(Y.getState(sharedDocument.store, sharedDocument.clientID)).toBe(0);
  });

  it('keeps text typed while a co-editor makes the paragraph a numbered heading', () => {
    const [first, second] = createClientPair('<p>Katze</p>');
    typeText(first.editor, 'Hund ');
    second.editor.chain().command(setParagraphStyle('berschrift1')).toggleListType('number').run();
    exchangeUpdates(first, second);
    expect(readLines(second.editor)).toEqual(['1. Hund Katze']);
  });

  it('keeps text typed while a co-editor presses Enter in the same paragraph', () => {
    const [first, second] = createClientPair('<p>Katze Maus</p>');
    typeText(first.editor, 'Hund ');
    second.editor.commands.setTextSelection(7);
    pressKey(second.editor, 'Enter');
    exchangeUpdates(first, second);
    expect(readLines(second.editor)).toEqual(['Hund Katze', 'Maus']);
  });

  it('keeps the format chosen for the next character when a co-editor types first', () => {
    const [first, second] = createClientPair('<p>Katze</p><p>Maus</p>');
    first.editor.commands.toggleTextFormat('bold');
    second.editor.commands.setTextSelection(Infinity);
    typeText(second.editor, 'efalle');
    exchangeUpdates(first, second);
    typeText(first.editor, 'Hund');
    expect(readMarks(first.editor, 'Hund')).toEqual({ bold: true });
  });

  it('keeps what a co-editor typed into a table when its insertion is undone', () => {
    const [first, second] = createClientPair('<p>Text</p>');
    second.editor.commands.insertTable({ rows: 1, cols: 1, withHeaderRow: false });
    exchangeUpdates(first, second);
    first.editor.commands.setTextSelection(second.editor.state.selection.from);
    typeText(first.editor, 'Hund');
    exchangeUpdates(first, second);
    second.editor.commands.undo();
    expect(second.editor.getText()).toContain('Hund');
  });

  it('ignores the malformed caret of another client', () => {
    const [first, second] = createClientPair('<p>Katze</p>');
    second.awareness.states.set(1, { cursor: { anchor: {}, head: 7 } });
    typeText(first.editor, 'Hund ');
    exchangeUpdates(first, second);
    expect(readLines(second.editor)).toEqual(['Hund Katze']);
  });
});
