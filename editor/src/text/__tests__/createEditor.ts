import { Editor } from '@tiptap/core';
import { onTestFinished, vi } from 'vitest';
import { Awareness } from 'y-protocols/awareness';
import * as Y from 'yjs';

import type { InsertedImage } from '@/session/EditorSession';

import type { DeletionRequest } from '../editing/lockedContentGuard';
import { createTextExtensions } from '../extensions';
import type { Definitions } from '../model/definitions';
import { DocumentRenderer } from '../rendering/DocumentRenderer';

// jsdom has no layout, which ProseMirror reads to scroll to the caret.
Range.prototype.getClientRects = () => document.body.getClientRects();
Range.prototype.getBoundingClientRect = () => document.body.getBoundingClientRect();
document.elementFromPoint = () => null;
window.scrollBy = () => {};

const MARGINS = { marginTop: 70, marginRight: 70, marginBottom: 70, marginLeft: 70 };
const DEFINITIONS: Definitions = {
  page: { width: 595, height: 842, textWidth: 455, ...MARGINS },
  defaultFormat: { fontSize: 11 },
  defaultStyleId: 'Standard',
  styles: [
    { id: 'Standard', name: 'Normal', nextId: 'Standard', isCustom: false, format: {} },
    {
      id: 'berschrift1',
      name: 'heading 1',
      nextId: 'Standard',
      isCustom: false,
      format: { bold: true },
    },
  ],
  lists: {},
  cellFormats: [{ shading: '#FFEE00' }],
  figureItems: {
    21: { figureId: 20, layer: 0, left: 0, top: 0, width: 160, height: 80 },
    22: { figureId: 20, layer: 1, left: 120, top: 60, width: 40, height: 20 },
  },
  prompts: [{ runSources: [30], text: 'Hier tippen' }],
};

export const EQUATION =
  '<span data-node="lockedInline" data-kind="equation" data-source="5"></span>';

/** Creates an editor on a Yjs document of its own. `html` is in the editor's clipboard format. */
export function createEditor(html?: string, generationId = 'worksheet') {
  const sharedDocument = new Y.Doc();
  const awareness = new Awareness(sharedDocument);
  const callbacks = {
    onDeletionRequest: vi.fn<(request: DeletionRequest) => void>(),
    onPastedContentOmitted: vi.fn(),
    uploadPastedImage: vi.fn<(file: File) => Promise<InsertedImage | null>>(async () => ({
      resourceId: 'photo',
      width: 400,
      height: 200,
    })),
  };
  const renderer = new DocumentRenderer(DEFINITIONS, (id) => `/${id}`);
  const editor = new Editor({
    extensions: createTextExtensions({ generationId, awareness, renderer, ...callbacks }),
  });
  if (html) editor.chain().setContent(html).setTextSelection(0).run();
  onTestFinished(() => {
    editor.destroy();
    sharedDocument.destroy();
  });
  return { editor, sharedDocument, awareness, ...callbacks };
}

type Client = ReturnType<typeof createEditor>;

/** Delivers the updates that each client has made so far to the other one. */
export function exchangeUpdates(first: Client, second: Client): void {
  const firstUpdate = Y.encodeStateAsUpdate(first.sharedDocument);
  Y.applyUpdate(first.sharedDocument, Y.encodeStateAsUpdate(second.sharedDocument));
  Y.applyUpdate(second.sharedDocument, firstUpdate);
}

export function createClientPair(html: string): [Client, Client] {
  const clients: [Client, Client] = [createEditor(html), createEditor()];
  exchangeUpdates(...clients);
  return clients;
}

export function typeText({ view }: Editor, text: string): void {
  for (const character of text) {
    const { from, to } = view.state.selection;
    const insertCharacter = () => view.state.tr.insertText(character);
    const isHandled = view.someProp('handleTextInput', (handle) =>
      handle(view, from, to, character, insertCharacter),
    );
    if (!isHandled) view.dispatch(insertCharacter());
  }
}

export function pressKey({ view }: Editor, key: string): void {
  view.dom.dispatchEvent(new KeyboardEvent('keydown', { key }));
}

export function pasteHtml(editor: Editor, html: string): void {
  editor.view.pasteHTML(html, new Event('paste') as ClipboardEvent);
}

export function copyDocument({ state, view }: Editor): string {
  return view.serializeForClipboard(state.doc.slice(0)).dom.innerHTML;
}

/** Returns each paragraph as it reads, with its list marker. */
export function readLines(editor: Editor): string[] {
  const paragraphs = [...editor.view.dom.querySelectorAll<HTMLElement>('p, h1')];
  return paragraphs.map(({ dataset, textContent }) =>
    `${dataset.marker ?? ''} ${textContent}`.trim(),
  );
}

/** Returns the value of each mark of the text node that reads `text`. */
export function readMarks(editor: Editor, text: string): Record<string, unknown> | undefined {
  let values: Record<string, unknown> | undefined;
  editor.state.doc.descendants((node) => {
    if (node.text !== text) return;
    values = Object.fromEntries(node.marks.map((mark) => [mark.type.name, mark.attrs.value]));
  });
  return values;
}
