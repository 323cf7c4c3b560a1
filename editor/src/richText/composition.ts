import { Extension } from '@tiptap/core';
import { isChangeOrigin } from '@tiptap/extension-collaboration';
import type { EditorState } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';
import { simpleDiffString } from 'lib0/diff';

const ATOM_CHARACTER = '\ufffc';

function splitAtCaret({ selection: { $head } }: EditorState): { before: string; after: string } {
  const text = $head.parent.textBetween(0, $head.parent.content.size, '', ATOM_CHARACTER);
  return { before: text.slice(0, $head.parentOffset), after: text.slice($head.parentOffset) };
}

/** Applies the change from `oldText`, which starts at `offset` of `node`, if it lies inside. */
function patchTextNode(node: Text, offset: number, oldText: string, newText: string): void {
  const { index, remove, insert } = simpleDiffString(oldText, newText);
  const start = offset + index;
  if (oldText !== newText && start >= 0 && start + remove <= node.length) {
    node.replaceData(start, remove, insert);
  }
}

function patchComposedText(view: EditorView, nextState: EditorState): void {
  const node = document.getSelection()?.focusNode;
  if (!(node instanceof Text) || !view.dom.contains(node)) return;
  const paragraphOffset = view.state.selection.$head.start() - view.posAtDOM(node, 0);
  const [current, next] = [splitAtCaret(view.state), splitAtCaret(nextState)];
  patchTextNode(node, paragraphOffset + current.before.length, current.after, next.after);
  patchTextNode(node, paragraphOffset, current.before, next.before);
}

/**
 * ProseMirror rewrites a changed DOM text node as a whole, which ends a keyboard's composition in
 * it and leaves "^â" for "â". A co-editor's change is therefore applied to that node in place first.
 */
export const CompositionProtection = Extension.create({
  name: 'compositionProtection',
  onBeforeCreate() {
    this.editor.on('beforeTransaction', ({ editor: { view }, transaction, nextState }) => {
      if (view.composing && isChangeOrigin(transaction)) patchComposedText(view, nextState);
    });
  },
});
