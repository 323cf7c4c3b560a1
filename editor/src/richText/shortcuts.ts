import { Extension, InputRule, type Editor } from '@tiptap/core';

import { isListItem, type ListType } from './format';
import { getSelectionFormat } from './selection';

/** Moves the list item up one level, or out of the list, if the caret is at its start. */
function liftListItem(editor: Editor): boolean {
  const { empty, $from } = editor.state.selection;
  const { listType = 'none' } = getSelectionFormat(editor);
  if (!empty || $from.parentOffset > 0 || listType === 'none') return false;
  return editor.commands.changeListLevel(-1) || editor.commands.toggleListType(listType);
}

function indentListItem(editor: Editor, levelOffset: 1 | -1): boolean {
  editor.commands.changeListLevel(levelOffset);
  return isListItem(getSelectionFormat(editor));
}

function createListInputRule(editor: Editor, find: RegExp, listType: ListType): InputRule {
  return new InputRule({
    find,
    handler: ({ chain, range }) => {
      if (isListItem(getSelectionFormat(editor))) return null;
      chain().deleteRange(range).toggleListType(listType).run();
      return undefined;
    },
  });
}

/** The shortcuts of Google Docs, and lists that start by typing "- " or "1) ". */
export const FormattingShortcuts = Extension.create({
  name: 'formattingShortcuts',

  addKeyboardShortcuts: () => ({
    'Mod-b': ({ editor }) => editor.commands.toggleTextFormat('bold'),
    'Mod-i': ({ editor }) => editor.commands.toggleTextFormat('italic'),
    'Mod-u': ({ editor }) => editor.commands.toggleTextFormat('underline'),
    'Mod-Shift-x': ({ editor }) => editor.commands.toggleTextFormat('strike'),
    'Mod-.': ({ editor }) => editor.commands.toggleVerticalAlign('superscript'),
    'Mod-,': ({ editor }) => editor.commands.toggleVerticalAlign('subscript'),
    'Mod-\\': ({ editor }) => editor.commands.clearTextFormat(),
    'Mod-Shift-l': ({ editor }) => editor.commands.setTextAlignment('left'),
    'Mod-Shift-e': ({ editor }) => editor.commands.setTextAlignment('center'),
    'Mod-Shift-r': ({ editor }) => editor.commands.setTextAlignment('right'),
    'Mod-Shift-j': ({ editor }) => editor.commands.setTextAlignment('justify'),
    'Mod-Shift-7': ({ editor }) => editor.commands.toggleListType('number'),
    'Mod-Shift-8': ({ editor }) => editor.commands.toggleListType('bullet'),
    Tab: ({ editor }) => indentListItem(editor, 1),
    'Shift-Tab': ({ editor }) => indentListItem(editor, -1),
    Backspace: ({ editor }) => editor.commands.undoInputRule() || liftListItem(editor),
    Enter: ({ editor }) =>
      editor.state.selection.$from.parent.childCount === 0 && liftListItem(editor),
  }),

  addInputRules() {
    // "1. " starts no list, because German dates and ordinals begin that way.
    return [
      createListInputRule(this.editor, /^[-*] $/, 'bullet'),
      createListInputRule(this.editor, /^1\) $/, 'number'),
    ];
  },
});
