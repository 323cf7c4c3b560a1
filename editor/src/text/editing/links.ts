import { Extension, InputRule, type Command } from '@tiptap/core';
import { Plugin, type EditorState } from '@tiptap/pm/state';

import { normalizeAddress } from '../model/address';

const WEB_ADDRESS = /^(https?:\/\/|www\.)\S+$/i;
const TYPED_WEB_ADDRESS = /\b((?:https?:\/\/|www\.)\S*[^\s.,;:!?)])[.,;:!?)]* $/i;

/** Returns the address of the link that the selection starts in, or that the caret touches. */
export function getSelectedAddress({ selection: { $from, empty } }: EditorState): string | null {
  const marks = [...($from.nodeAfter?.marks ?? []), ...((empty && $from.nodeBefore?.marks) || [])];
  const link = marks.find((mark) => mark.type.name === 'link');
  return link ? String(link.attrs.value) : null;
}

/** Links the selection or the link at the caret. Without either, inserts `text` as a link. */
export function setLink(address: string, text: string): Command {
  return ({ commands, tr, state: { schema } }) => {
    commands.extendMarkRange('link', {});
    const link = schema.mark('link', { value: address });
    const { from, to, empty } = tr.selection;
    if (empty) tr.insertText(text);
    tr.addMark(from, empty ? from + text.length : to, link);
    return true;
  };
}

export const removeLink: Command = ({ commands }) =>
  commands.unsetMark('link', { extendEmptyMarkRange: true });

/** Turns a web address into a link when it is pasted, or typed and followed by a space. */
export const AutomaticLinks = Extension.create({
  name: 'automaticLinks',

  addInputRules: () => [
    new InputRule({
      find: TYPED_WEB_ADDRESS,
      handler: ({ state: { tr, schema }, range, match: [typedText, addressText = ''] }) => {
        const value = normalizeAddress(addressText);
        if (!value) return null;
        // The space is not yet in the document, unless a keyboard composed it.
        tr.insertText(typedText.slice(range.to - range.from), range.to);
        tr.addMark(range.from, range.from + addressText.length, schema.mark('link', { value }));
        return undefined;
      },
    }),
  ],

  addProseMirrorPlugins() {
    const handlePaste = (_view: unknown, event: ClipboardEvent): boolean => {
      const text = event.clipboardData?.getData('text/plain').trim() ?? '';
      const isPlainAddress = WEB_ADDRESS.test(text) && !event.clipboardData?.getData('text/html');
      const address = isPlainAddress ? normalizeAddress(text) : null;
      return address !== null && this.editor.commands.command(setLink(address, text));
    };
    return [new Plugin({ props: { handlePaste } })];
  },
});
