// @vitest-environment jsdom
import { describe, expect, it, vi } from 'vitest';

import { runDeletion } from '../editing/lockedContentGuard';
import { deleteRow } from '../editing/tables';
import { createEditor, EQUATION, pressKey, readLines, typeText } from './createEditor';

type Client = ReturnType<typeof createEditor>;

function countLockedNodes({ editor }: Client) {
  return editor.view.dom.querySelectorAll('[data-locked]').length;
}

function waitForRequest({ onDeletionRequest }: Client) {
  return vi.waitUntil(() => onDeletionRequest.mock.lastCall?.[0]);
}

describe('locked content', () => {
  it('is not replaced by typing over a selection', async () => {
    const client = createEditor(`<p>A${EQUATION}B</p>`);
    client.editor.commands.selectAll();
    typeText(client.editor, 'x');
    expect((await waitForRequest(client)).kinds).toEqual(['equation']);
    expect(countLockedNodes(client)).toBe(1);
  });

  it('is not removed by Backspace at the start of the next paragraph', async () => {
    const sectionBreak = '<div data-node="lockedBlock" data-kind="sectionBreak"></div>';
    const client = createEditor(`<p>A</p>${sectionBreak}<p>B</p>`);
    client.editor.commands.setTextSelection(5);
    pressKey(client.editor, 'Backspace');
    await waitForRequest(client);
    expect(countLockedNodes(client)).toBe(1);
  });

  it('is deleted with its row after a confirmation', async () => {
    const client = createEditor(`<table><tr><td>A${EQUATION}</td></tr><tr><td>B</td></tr></table>`);
    runDeletion(client.editor, deleteRow);
    client.editor.commands.command((await waitForRequest(client)).command);
    expect(readLines(client.editor)).toEqual(['B']);
  });

  it('moves with its paragraph without a question', () => {
    const { editor } = createEditor(`<p>A</p><p>${EQUATION}B</p>`);
    editor.commands.setTextSelection(4);
    pressKey(editor, 'Backspace');
    expect(readLines(editor)).toEqual(['AB']);
  });

  it('draws only MathML tags of an equation', () => {
    const { editor } = createEditor(EQUATION.replace('>', ` data-math='["script", ["mi", "x"]]'>`));
    expect(editor.view.dom.querySelector('math')?.innerHTML).toBe('<mrow><mi>x</mi></mrow>');
  });

  it.each(['7', '[{"type":"unknown"}]', '[{"type":"table","content":[{"type":"paragraph"}]}]'])(
    'stays editable around the malformed preview %s',
    (preview) => {
      const { editor } = createEditor(EQUATION.replace('>', ` data-preview='${preview}'>`));
      typeText(editor, 'Text');
      expect(editor.getText()).toBe('Text');
    },
  );
});
