import { Extension, type Editor } from '@tiptap/core';
import { TextSelection, type Command, type EditorState } from '@tiptap/pm/state';
import { getMatchHighlights, search, SearchQuery, setSearchState } from 'prosemirror-search';

export const Search = Extension.create({ name: 'search', addProseMirrorPlugins: () => [search()] });

// ProseMirror scrolls to the selection only while the editor has the focus.
function revealActiveMatch(editor: Editor): void {
  const match = editor.view.dom.querySelector('.ProseMirror-active-search-match');
  match?.scrollIntoView({ block: 'center' });
}

/** Highlights all matches and selects the first one from the caret. Both texts are literal. */
export function setSearchQuery(editor: Editor, searchText: string, replacement: string): void {
  const { state } = editor;
  const replace = replacement.replaceAll('$', () => '$$');
  const query = new SearchQuery({ search: searchText, replace, literal: true });
  const transaction = setSearchState(state.tr, query);
  const match =
    query.valid && (query.findNext(state, state.selection.from) ?? query.findNext(state));
  if (match) transaction.setSelection(TextSelection.create(state.doc, match.from, match.to));
  editor.view.dispatch(transaction);
  revealActiveMatch(editor);
}

/** Runs a command of prosemirror-search. */
export function runSearchCommand(editor: Editor, command: Command): void {
  command(editor.state, editor.view.dispatch);
  revealActiveMatch(editor);
}

/** `matchNumber` counts from 1, and is 0 if no match is selected. */
export function getSearchProgress(state: EditorState): { matchNumber: number; matchCount: number } {
  const starts = getMatchHighlights(state)
    .find()
    .map((match) => match.from)
    .sort((left, right) => left - right);
  return { matchNumber: starts.indexOf(state.selection.from) + 1, matchCount: starts.length };
}
