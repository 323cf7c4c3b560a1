import { Extension } from '@tiptap/core';
import { DOMSerializer, type Schema } from '@tiptap/pm/model';
import { Plugin, Selection } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';

import type { InsertedImage } from '@/session/EditorSession';

import type { Definitions } from '../model/definitions';
import { fitImageToPage } from './insertion';
import { describeEmbeddedImages, describeImageFiles, type PastedImages } from './pastedImages';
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

interface ClipboardOptions {
  generationId: string;
  page: Definitions['page'];
  /** Resolves to null after showing why the image was refused. */
  uploadImage: (file: File) => Promise<InsertedImage | null>;
  onContentOmitted: () => void;
}

/** The uploaded images by the `src` of their element. Null stands for a refused one. */
type ImagesBySource = Map<string | null, InsertedImage | null>;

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

function parseVisibleContent(html: string): HTMLElement {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  body.querySelectorAll(INVISIBLE_CONTENT).forEach((element) => element.remove());
  return body;
}

/** Converts HTML from Word, a web page or another document to what the schema parses. */
function convertForeignHtml(
  html: string,
  imagesBySource: ImagesBySource,
  options: ClipboardOptions,
): string {
  const body = parseVisibleContent(html);
  convertLists(body);
  const unpastableElements = [...body.querySelectorAll(UNPASTABLE_CONTENT)].filter(
    (element) => !imagesBySource.has(element.getAttribute('src')),
  );
  unpastableElements.forEach((element) => element.remove());
  if (unpastableElements.length > 0) options.onContentOmitted();
  convertOfficeMarkup(body);
  removeDocumentReferences(body);
  for (const element of body.querySelectorAll('img')) {
    const image = imagesBySource.get(element.getAttribute('src'));
    element.replaceWith(image ? createImageElement(element, image, options.page) : '');
  }
  return body.innerHTML;
}

function createImageElement(
  original: HTMLImageElement,
  image: InsertedImage,
  page: Definitions['page'],
): HTMLElement {
  const scale = Math.abs(Number(original.getAttribute('width'))) / image.width || 1;
  const scaledImage = { ...image, width: image.width * scale, height: image.height * scale };
  const element = document.createElement('span');
  Object.assign(element.dataset, { node: 'image', ...fitImageToPage(scaledImage, page) });
  if (original.alt) element.dataset.label = original.alt;
  return element;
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

/** A paste with images waits until the server has scanned and stored them. */
export function createClipboard(options: ClipboardOptions): Extension {
  const { generationId, uploadImage, onContentOmitted } = options;
  const isForeign = (html: string): boolean =>
    !html.includes(`data-generation-id="${generationId}"`);
  /** Filled only during the `pasteHTML` call that follows an upload. */
  let pastedImages: ImagesBySource = new Map();

  async function uploadAndPaste(
    view: EditorView,
    { html, filesBySource }: PastedImages,
  ): Promise<void> {
    const selectedContent = view.state.selection.content();
    const imagesBySource: ImagesBySource = new Map();
    for (const [source, file] of filesBySource) imagesBySource.set(source, await uploadImage(file));
    if (view.isDestroyed || !view.editable) return;
    const { selection, tr } = view.state;
    const hasImage = [...imagesBySource.values()].some(Boolean);
    // Neither a refused image nor a late paste may delete what is selected now.
    if (!hasImage || !selection.content().eq(selectedContent)) {
      view.dispatch(tr.setSelection(Selection.near(selection.$to, -1)));
    }
    pastedImages = imagesBySource;
    view.pasteHTML(html, new Event('paste') as ClipboardEvent);
    pastedImages = new Map();
  }

  return Extension.create({
    name: 'documentClipboard',
    addProseMirrorPlugins() {
      const plugin = new Plugin({
        props: {
          clipboardSerializer: new ClipboardSerializer(this.editor.schema, generationId),
          transformPastedHTML: (html) =>
            isForeign(html) ? convertForeignHtml(html, pastedImages, options) : html,
          handleDOMEvents: {
            paste: (view, event) => {
              const { clipboardData } = event;
              const html = clipboardData?.getData('text/html') ?? '';
              if (!view.editable || !clipboardData || !isForeign(html)) return false;
              const body = parseVisibleContent(html);
              // Word adds a picture of the copied text as a file.
              const hasText = body.textContent.trim() !== '';
              const images =
                hasText || clipboardData.files.length === 0
                  ? describeEmbeddedImages(body)
                  : describeImageFiles([...clipboardData.files]);
              if (images.filesBySource.size === 0) return false;
              event.preventDefault();
              void uploadAndPaste(view, images);
              return true;
            },
          },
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
