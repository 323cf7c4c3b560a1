import { DOMSerializer, Fragment, type Node, type Schema } from '@tiptap/pm/model';
import { EditorState, Plugin } from '@tiptap/pm/state';
import { EditorView, type DecorationSet } from '@tiptap/pm/view';

import type { Definitions } from '../model/definitions';
import { createCheckboxView, createImageView, createPageBreakView } from './atomViews';
import { createLockedView } from './lockedView';
import { createParagraphDecorations } from './paragraphDecorations';
import { createTableView } from './tableView';

/** Draws the editable body and the previews of locked content in the same way. */
export class DocumentRenderer {
  constructor(
    readonly definitions: Definitions,
    private readonly getResourceUrl: (resourceId: string) => string,
  ) {}

  createPlugin(): Plugin {
    const { definitions, getResourceUrl } = this;
    const createLocked = (node: Node) =>
      createLockedView(node, () => this.renderPreview(node.type.schema, node.attrs.preview));
    return new Plugin<DecorationSet>({
      state: {
        init: (_config, { doc }) => createParagraphDecorations(definitions, doc),
        apply: ({ doc, docChanged }, decorations) =>
          docChanged ? createParagraphDecorations(definitions, doc) : decorations,
      },
      props: {
        decorations(state) {
          return this.getState(state);
        },
        nodeViews: {
          table: createTableView,
          image: (node) => createImageView(node, getResourceUrl),
          pageBreak: createPageBreakView,
          checkbox: createCheckboxView,
          lockedInline: createLocked,
          lockedBlock: createLocked,
        },
      },
    });
  }

  /** Returns static DOM for `preview`, a list of inline or block nodes as JSON. */
  renderPreview(schema: Schema, preview: unknown): DocumentFragment | HTMLElement {
    const content = parsePreview(schema, preview);
    const isTextOnly = content.content.every((node) => node.isText);
    if (isTextOnly) return DOMSerializer.fromSchema(schema).serializeFragment(content);
    const rootType = content.firstChild?.isBlock ? schema.topNodeType : schema.nodes.paragraph;
    const state = EditorState.create({
      doc: rootType?.create(null, content),
      plugins: [this.createPlugin()],
    });
    const view = new EditorView(null, { state, editable: () => false });
    view.destroy();
    const result = document.createDocumentFragment();
    result.append(...view.dom.childNodes);
    return result;
  }
}

/** Co-editors can store any value, so a malformed preview is shown as an empty one. */
function parsePreview(schema: Schema, preview: unknown): Fragment {
  try {
    return Fragment.fromJSON(schema, preview);
  } catch {
    return Fragment.empty;
  }
}
