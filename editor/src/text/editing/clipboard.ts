import { Extension } from '@tiptap/core';
import { DOMSerializer, type Schema } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';

import { convertLists } from './pastedLists';

const INVISIBLE_CONTENT = [
  'style, script, template, [hidden]',
  '[style*="display:none"], [style*="display: none"]',
  '.msoDel, .MsoCommentReference, [style*="mso-element:comment-list"]',
].join();
const UNPASTABLE_CONTENT = 'img, [data-node="image"], [data-node^="locked"]:empty';
const DOCUMENT_BOUND_ELEMENTS =
  '[data-node^="locked"], [data-mark="runSource"], [data-mark="trackedInsertion"], a[data-address]';
/** All other data attributes have a meaning only in the document that they were copied from. */
const PORTABLE_DATA_NAMES = new Set([
  ...['pmSlice', 'mark', 'value', 'node', 'isChecked', 'colwidth'],
  ...['textAlign', 'listId', 'listType', 'listLevel'],
]);

function removeDocumentReferences(root: HTMLElement): void {
  for (const element of root.querySelectorAll(DOCUMENT_BOUND_ELEMENTS)) {
    element.replaceWith(...element.childNodes);
  }
  for (const { dataset } of root.querySelectorAll<HTMLElement>('*')) {
    // ProseMirror lists the enclosing nodes here, with all their attributes.
    if (dataset.pmSlice) dataset.pmSlice = dataset.pmSlice.replace(/\[.*/, '[]');
    for (const name in dataset) {
      if (!PORTABLE_DATA_NAMES.has(name)) delete dataset[name];
    }
  }
}

function convertOfficeMarkup(root: HTMLElement): void {
  for (const filler of root.querySelectorAll('o\\:p')) {
    if (!filler.textContent.trim()) filler.remove();
  }
  for (const lineBreak of root.querySelectorAll('br[style*="page-break-before"]')) {
    lineBreak.outerHTML = '<span data-node="pageBreak"></span>';
  }
  for (const font of root.querySelectorAll<HTMLElement>('font[color]')) {
    font.style.color = font.getAttribute('color') ?? '';
  }
  for (const headerCell of root.querySelectorAll('th')) headerCell.style.fontWeight = 'bold';
  // The link mark has its own look, which must end where the link ends.
  for (const link of root.querySelectorAll('a')) link.removeAttribute('style');
}

/** Converts HTML from Word, a web page or another document to what the schema parses. */
function convertForeignHtml(html: string, onContentOmitted: () => void): string {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  body.querySelectorAll(INVISIBLE_CONTENT).forEach((element) => element.remove());
  convertLists(body);
  const unpastableElements = body.querySelectorAll(UNPASTABLE_CONTENT);
  unpastableElements.forEach((element) => element.remove());
  if (unpastableElements.length > 0) onContentOmitted();
  convertOfficeMarkup(body);
  removeDocumentReferences(body);
  return body.innerHTML;
}

/** Labels copied HTML with the generation in which its source references and images exist. */
class ClipboardSerializer extends DOMSerializer {
  constructor(
    schema: Schema,
    private readonly generationId: string,
  ) {
    super(DOMSerializer.nodesFromSchema(schema), DOMSerializer.marksFromSchema(schema));
  }

  override serializeFragment(...args: Parameters<DOMSerializer['serializeFragment']>) {
    const result = super.serializeFragment(...args);
    result.firstElementChild?.setAttribute('data-generation-id', this.generationId);
    return result;
  }
}

/** Images must pass the virus scan, so pasted ones are left out and `onContentOmitted` is called. */
export function createClipboard(generationId: string, onContentOmitted: () => void): Extension {
  return Extension.create({
    name: 'documentClipboard',
    addProseMirrorPlugins() {
      const plugin = new Plugin({
        props: {
          clipboardSerializer: new ClipboardSerializer(this.editor.schema, generationId),
          transformPastedHTML: (html) =>
            html.includes(`data-generation-id="${generationId}"`)
              ? html
              : convertForeignHtml(html, onContentOmitted),
          handlePaste: (_view, event, slice) => {
            const isFileOnly = slice.size === 0 && Boolean(event.clipboardData?.files.length);
            if (isFileOnly) onContentOmitted();
            return isFileOnly;
          },
        },
      });
      return [plugin];
    },
  });
}
