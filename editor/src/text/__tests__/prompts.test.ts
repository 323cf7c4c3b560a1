// @vitest-environment jsdom
import type { Editor } from '@tiptap/core';
import { expect, it, vi } from 'vitest';

import { createEditor, readLines, readMarks, typeText } from './createEditor';

/** Taps behind the first letter of a grey control that reads `text`. */
function tapControl(text: string): Editor {
  const { editor } = createEditor(
    `<p>Tier: <span data-mark="runSource" data-value="30" style="color: gray">${text}</span></p>`,
  );
  const position = 'Tier: '.length + 2;
  editor.commands.setTextSelection(position);
  const { view } = editor;
  vi.spyOn(view, 'posAtCoords').mockReturnValue({ pos: position, inside: 0 });
  view.dom.click();
  return editor;
}

it('replaces a tapped prompt with what is typed', () => {
  const editor = tapControl('Hier tippen');
  typeText(editor, 'Hund');
  expect(readLines(editor)).toEqual(['Tier: Hund']);
});

it('keeps the answer in the control, without the colour of the prompt', () => {
  const editor = tapControl('Hier tippen');
  typeText(editor, 'Hund');
  expect(readMarks(editor, 'Hund')).toEqual({ runSource: 30 });
});

it('does not replace a tapped answer', () => {
  const editor = tapControl('Hnd');
  typeText(editor, 'u');
  expect(readLines(editor)).toEqual(['Tier: Hund']);
});
