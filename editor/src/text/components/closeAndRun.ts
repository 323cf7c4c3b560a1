import type { Command, Editor } from '@tiptap/core';
import { flushSync } from 'react-dom';

/** Closes a dialog first, because the editor cannot move the browser's caret while one is open. */
export function closeAndRun(editor: Editor, closeDialog: () => void, command: Command): void {
  flushSync(closeDialog);
  editor.view.focus();
  editor.commands.command(command);
}
