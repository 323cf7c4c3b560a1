import type { Node } from '@tiptap/pm/model';
import type { EditorView, NodeView } from '@tiptap/pm/view';

import { texts } from '../texts';
import { applyGeometry, createElement } from './dom';
import { convertMetafileToDataUrl } from './metafiles';

/** Enlarges and shifts the image, so that its frame shows only the part that is not cropped. */
function getCropStyle(crop: unknown): string {
  if (!Array.isArray(crop)) return '';
  const [top = 0, right = 0, bottom = 0, left = 0] = crop.map(Number);
  const scale = `scale(${100 / (100 - left - right)}, ${100 / (100 - top - bottom)})`;
  return `transform: ${scale} translate(${-left}%, ${-top}%)`;
}

export function createImageView(node: Node, getResourceUrl: (id: string) => string): NodeView {
  const { resourceId, label, crop, isMetafile } = node.attrs;
  const image = createElement('img', {
    loading: 'lazy',

    alt: label ?? texts.image.title,
    draggable: 'false',
    style: getCropStyle(crop),
  });
  const url = getResourceUrl(resourceId);
  // An image that cannot be loaded or converted shows its alternative text.
  const displayUrl = isMetafile
    ? convertMetafileToDataUrl(url).catch(() => url)
    : Promise.resolve(url);
  void displayUrl.then((source) => image.setAttribute('src', source));
  const dom = createElement('span', { 'data-node': 'image' }, image);
  applyGeometry(dom, node.attrs);
  return { dom };
}

export function createPageBreakView(): NodeView {
  const attributes = { 'data-node': 'pageBreak', role: 'separator', 'aria-label': texts.pageBreak };
  return { dom: createElement('span', attributes) };
}

export function createCheckboxView(
  node: Node,
  view: EditorView,
  getPosition: () => number | undefined,
): NodeView {
  const input = createElement('input', { type: 'checkbox', 'aria-label': texts.checkbox });
  input.checked = node.attrs.isChecked === true;
  input.addEventListener('click', (event) => {
    const position = getPosition();
    if (!view.editable || position === undefined) event.preventDefault();
    else view.dispatch(view.state.tr.setNodeAttribute(position, 'isChecked', input.checked));
  });
  return {
    dom: createElement('label', { 'data-node': 'checkbox' }, input),
    stopEvent: () => true,
    update: ({ attrs }) => {
      input.checked = attrs.isChecked === true;
      return true;
    },
  };
}
