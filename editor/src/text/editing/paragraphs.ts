import { Extension, type Command } from '@tiptap/core';
import type { Attrs } from '@tiptap/pm/model';
import { Plugin, type EditorState, type Transaction } from '@tiptap/pm/state';
import { uuidv4 } from 'lib0/random';

import { isListItem, type ListType } from '@/richText/format';
import { updateParagraphs } from '@/richText/formatting';
import { TEXT_FORMAT_NAMES } from '@/richText/marks';
import { getSelectedParagraphs } from '@/richText/selection';

import { resolveParagraphFormat } from '../model/blockFormat';
import { findStyle, findStyleByName, type Definitions } from '../model/definitions';

export function setParagraphStyle(styleId: string | undefined): Command {
  return (props) => {
    const { tr, state } = props;
    // A size that was set by hand would hide the size of the style.
    for (const { node, position } of getSelectedParagraphs(tr)) {
      tr.removeMark(position, position + node.nodeSize, state.schema.marks.fontSize);
    }
    tr.setStoredMarks(null);
    return updateParagraphs(() => ({ styleId: styleId ?? null, markFormat: null }))(props);
  };
}

/** Returns the id of the list that the selected paragraph continues as an item of `listType`. */
function findPrecedingListId(
  definitions: Definitions,
  listType: ListType,
  tr: Transaction,
): string | undefined {
  const [paragraph] = getSelectedParagraphs(tr);
  if (!paragraph) return undefined;
  const ownLevel = paragraph.node.attrs.listLevel ?? 0;
  const siblings = paragraph.parent.children.slice(0, tr.doc.resolve(paragraph.position).index());
  for (const sibling of siblings.reverse()) {
    const format = resolveParagraphFormat(definitions, sibling.attrs);
    const level = format.listLevel ?? 0;
    if (format.listType === listType && level <= ownLevel) return format.listId;
    if (!isListItem(format) || level < ownLevel) break;
  }
  return undefined;
}

export function getListAttributes(
  definitions: Definitions,
  listType: ListType | 'none',
  tr: Transaction,
): Attrs {
  if (listType !== 'none') {
    return { listId: findPrecedingListId(definitions, listType, tr) ?? uuidv4(), indent: null };
  }
  // Word gives list items this style, whose indent would outlast the list.
  const listStyle = findStyleByName(definitions, 'list paragraph');
  const hasListStyle = listStyle && tr.selection.$from.parent.attrs.styleId === listStyle.id;
  return { listId: null, indent: null, ...(hasListStyle && { styleId: null }) };
}

/** At the end of a paragraph such as a heading, starts one of the style that follows it. */
function splitToNextStyle(definitions: Definitions): Command {
  return ({ tr }) => {
    const { $from, empty } = tr.selection;
    const paragraph = $from.parent;
    const style = findStyle(definitions, paragraph.attrs.styleId);
    const isAtEnd = empty && paragraph.isTextblock && $from.parentOffset === paragraph.content.size;
    if (!isAtEnd || !style || style.nextId === style.id) return false;
    tr.split($from.pos, 1, [{ type: paragraph.type, attrs: { styleId: style.nextId } }]);
    tr.scrollIntoView();
    return true;
  };
}

/** As in Word, text that is typed into an empty paragraph takes the format of its paragraph mark. */
function storeParagraphMarks(state: EditorState): Transaction | null {
  const { attrs, childCount } = state.selection.$from.parent;
  if (state.storedMarks || !state.selection.empty || childCount > 0 || !attrs.markFormat)
    return null;
  const names = TEXT_FORMAT_NAMES.filter((name) => attrs.markFormat[name] !== undefined);
  return state.tr.setStoredMarks(
    names.map((name) => state.schema.mark(name, { value: attrs.markFormat[name] })),
  );
}

export function createParagraphEditing(definitions: Definitions): Extension {
  return Extension.create({
    name: 'paragraphEditing',
    addKeyboardShortcuts() {
      const createStyleShortcut = (styleName: string) => () =>
        this.editor.commands.command(
          setParagraphStyle(findStyleByName(definitions, styleName)?.id),
        );
      return {
        Enter: ({ editor }) => editor.commands.command(splitToNextStyle(definitions)),
        'Mod-Alt-0': createStyleShortcut('normal'),
        'Mod-Alt-1': createStyleShortcut('heading 1'),
        'Mod-Alt-2': createStyleShortcut('heading 2'),
        'Mod-Alt-3': createStyleShortcut('heading 3'),
      };
    },
    addProseMirrorPlugins: () => [
      new Plugin({
        appendTransaction: (_transactions, _oldState, state) => storeParagraphMarks(state),
      }),
    ],
  });
}
