import { Extension } from '@tiptap/core';
import { isChangeOrigin } from '@tiptap/extension-collaboration';
import type { Node, ResolvedPos } from '@tiptap/pm/model';
import { Plugin, TextSelection, type EditorState, type Transaction } from '@tiptap/pm/state';

import type { Prompt } from '../model/definitions';

function isPartOf({ runSources }: Prompt, node: Node | null): boolean {
  const runSource = node?.marks.find(({ type }) => type.name === 'runSource');
  return runSources.includes(runSource?.attrs.value);
}

/** Returns a selection of the prompt at `$position`, unless someone has typed into it. */
function findPrompt(prompts: Prompt[], $position: ResolvedPos): TextSelection | undefined {
  const { nodeBefore, nodeAfter, parent, doc } = $position;
  const prompt = prompts.find((item) => isPartOf(item, nodeAfter) || isPartOf(item, nodeBefore));
  if (!prompt) return undefined;
  const nodes = parent.children.filter((node) => isPartOf(prompt, node));
  if (nodes.map(({ text }) => text).join('') !== prompt.text) return undefined;
  const from = $position.posAtIndex(parent.children.findIndex((node) => node === nodes[0]));
  return TextSelection.create(doc, from, from + prompt.text.length);
}

function removePromptColor(state: EditorState, from: number): Transaction | null {
  const { tr, selection, schema } = state;
  const { color } = schema.marks;
  if (!color || !selection.empty || selection.to < from) return null;
  return tr.removeMark(from, selection.to, color).removeStoredMark(color);
}

/** As in Word, a tap selects the prompt of an empty content control, and typing replaces it. */
export function createPromptReplacement(prompts: Prompt[] = []): Extension {
  const plugin = new Plugin({
    props: {
      handleDOMEvents: {
        // `handleClick` runs before a tap has focused the editor and placed the caret.
        click: (view, { clientX, clientY }) => {
          if (!view.editable || getSelection()?.type === 'Range') return;
          const target = view.posAtCoords({ left: clientX, top: clientY });
          const selection = target && findPrompt(prompts, view.state.doc.resolve(target.pos));
          if (selection) view.dispatch(view.state.tr.setSelection(selection));
        },
      },
    },
    appendTransaction: (transactions, { doc, selection }, state) => {
      const isOwnEdit = doc !== state.doc && !transactions.some(isChangeOrigin);
      const isReplaced = isOwnEdit && findPrompt(prompts, selection.$from)?.eq(selection);
      return isReplaced ? removePromptColor(state, selection.from) : null;
    },
  });
  return Extension.create({ name: 'promptReplacement', addProseMirrorPlugins: () => [plugin] });
}
