import type { EditorSocket } from './protocol';

function reportSelection(): void {
  document.dispatchEvent(new Event('selectionchange'));
}

/**
 * A browser reports a moved caret in a later task. If ProseMirror draws a co-editor's change
 * before that, it restores the previous selection, and the tap or arrow key is lost.
 */
export function protectPendingSelection(socket: EditorSocket): void {
  socket.onAny(reportSelection);
  // Co-editors' carets are drawn from a timer, so a tap can fall between message and drawing.
  document.addEventListener('mouseup', reportSelection);
}
