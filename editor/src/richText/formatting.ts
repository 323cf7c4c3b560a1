import { Extension, type Command } from '@tiptap/core';
import type { Attrs } from '@tiptap/pm/model';
import type { Transaction } from '@tiptap/pm/state';

import {
  isListItem,
  MAX_LIST_LEVEL,
  type InheritedFormatGetter,
  type ListType,
  type TextAlignment,
  type TextFormat,
  type TextFormatName,
  type ToggleName,
} from './format';
import { TEXT_FORMAT_NAMES } from './marks';
import {
  getParagraphFormat,
  getSelectedParagraphs,
  getSelectionFormat,
  type SelectedParagraph,
} from './selection';

export interface FormattingOptions {
  getInheritedFormat: InheritedFormatGetter;
  /** Returns further attributes for the selected paragraphs when their list type changes. */
  getListAttributes: (listType: ListType | 'none', transaction: Transaction) => Attrs;
}

declare module '@tiptap/core' {
  interface Commands<ReturnType> {
    formatting: {
      /** A `value` of null returns to the inherited value. */
      setTextFormat: (name: TextFormatName, value: TextFormat[TextFormatName] | null) => ReturnType;
      toggleTextFormat: (name: ToggleName) => ReturnType;
      toggleVerticalAlign: (value: 'superscript' | 'subscript') => ReturnType;
      clearTextFormat: () => ReturnType;
      setTextAlignment: (alignment: TextAlignment) => ReturnType;
      toggleListType: (listType: ListType) => ReturnType;
      changeListLevel: (levelOffset: 1 | -1) => ReturnType;
    };
  }

  interface Storage {
    formatting: FormattingOptions;
  }
}

/** Sets the attributes that `getAttributes` returns on each selected paragraph. */
export function updateParagraphs(getAttributes: (paragraph: SelectedParagraph) => Attrs): Command {
  return ({ tr }) => {
    const { storedMarks } = tr;
    for (const paragraph of getSelectedParagraphs(tr)) {
      const attributes = { ...paragraph.node.attrs, ...getAttributes(paragraph) };
      tr.setNodeMarkup(paragraph.position, undefined, attributes);
    }
    tr.setStoredMarks(storedMarks);
    return true;
  };
}

export const Formatting = Extension.create<FormattingOptions, FormattingOptions>({
  name: 'formatting',

  addOptions: () => ({ getInheritedFormat: () => ({}), getListAttributes: () => ({}) }),

  addStorage() {
    return this.options;
  },

  addCommands() {
    const { getInheritedFormat, getListAttributes } = this.options;
    return {
      setTextFormat:
        (name, value) =>
        ({ commands }) =>
          value === null ? commands.unsetMark(name) : commands.setMark(name, { value }),

      toggleTextFormat:
        (name) =>
        ({ editor, tr, commands }) => {
          const value = !getSelectionFormat(editor, tr)[name];
          const isInherited = getSelectedParagraphs(tr).every(
            ({ node, parent }) => (getInheritedFormat(node, parent)[name] ?? false) === value,
          );
          return commands.setTextFormat(name, isInherited ? null : value);
        },

      toggleVerticalAlign:
        (value) =>
        ({ editor, tr, commands }) => {
          const isActive = getSelectionFormat(editor, tr).verticalAlign === value;
          return commands.setTextFormat('verticalAlign', isActive ? null : value);
        },

      clearTextFormat:
        () =>
        ({ commands }) =>
          TEXT_FORMAT_NAMES.every((name) => commands.unsetMark(name)),

      setTextAlignment: (textAlign) => updateParagraphs(() => ({ textAlign })),

      toggleListType: (listType) => (props) => {
        if (getSelectionFormat(props.editor, props.tr).listType !== listType) {
          const attributes = { listType, ...getListAttributes(listType, props.tr) };
          return updateParagraphs(() => attributes)(props);
        }
        return updateParagraphs(({ node, parent }) => ({
          listType: isListItem(getInheritedFormat(node, parent)) ? 'none' : null,
          listLevel: null,
          ...getListAttributes('none', props.tr),
        }))(props);
      },

      changeListLevel: (levelOffset) => (props) => {
        const getTargetLevel = (paragraph: SelectedParagraph) => {
          const format = getParagraphFormat(paragraph, getInheritedFormat);
          const level = (format.listLevel ?? 0) + levelOffset;
          return isListItem(format) && level >= 0 && level <= MAX_LIST_LEVEL ? level : null;
        };
        const paragraphs = getSelectedParagraphs(props.tr);
        if (paragraphs.every((paragraph) => getTargetLevel(paragraph) === null)) return false;
        return updateParagraphs((paragraph) => {
          const listLevel = getTargetLevel(paragraph);
          // A paragraph's own indent, where the schema has one, would hide the new level.
          return listLevel === null ? {} : { listLevel, indent: null };
        })(props);
      },
    };
  },
});
