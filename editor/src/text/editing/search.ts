import { Extension, type Editor } from '@tiptap/core';
import { TextSelection, type Command, type EditorState } from '@tiptap/pm/state';
import {
  findNext,
  getMatchHighlights,
  search,
  SearchQuery,
  setSearchState,
} from 'prosemirror-search';

export const Search = Extension.create({ name: 'search', addProseMirrorPlugins: () => [search()] });

function listMatches(state: EditorState): { from: number; to: number }[] {
  return getMatchHighlights(state)
    .find()
    .sort((left, right) => left.from - right.from);
}

// ProseMirror scrolls to the selection only while the editor has the focus.
function revealActiveMatch(editor: Editor): void {
  const match = editor.view.dom.querySelector('.ProseMirror-active-search-match');
  match?.scrollIntoView({ block: 'center' });
}

/** Highlights all matches and selects the first one from the caret.  */
export function setSearchQuery(editor: Editor, searchText: string): void {
  const { state } = editor;

  const query = new SearchQuery({ search: searchText, literal: true });
  const transaction = setSearchState(state.tr, query);
  const match =
    query.valid && (query.findNext(state, state.selection.from) ?? query.findNext(state));
  if (match) transaction.setSelection(TextSelection.create(state.doc, match.from, match.to));
  editor.view.dispatch(transaction);
  revealActiveMatch(editor);
}

// The replace commands of prosemirror-search would interpret "$" in the replacement.
export function replaceAllMatches({ state, view }: Editor, replacement: string): void {
  const { tr } = state;
  for (const { from, to } of listMatches(state).reverse()) tr.insertText(replacement, from, to);
  view.dispatch(tr);
}

export function replaceSelectedMatch(editor: Editor, replacement: string): void {
  const { state, view } = editor;
  if (getSearchProgress(state).matchNumber > 0) view.dispatch(state.tr.insertText(replacement));
  runSearchCommand(editor, findNext);
}

/** Runs a command of prosemirror-search. */
export function runSearchCommand(editor: Editor, command: Command): void {
  command(editor.state, editor.view.dispatch);
  revealActiveMatch(editor);
}

/** `matchNumber` counts from 1, and is 0 if no match is selected. */
export function getSearchProgress(state: EditorState): { matchNumber: number; matchCount: number } {
  const { selection } = state;
  const matches = listMatches(state);
  const index = matches.findIndex(({ from, to }) => from === selection.from && to === selection.to);
  return { matchNumber: index + 1, matchCount: matches.length };
}
