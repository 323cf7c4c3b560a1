import type { Attrs } from '@tiptap/pm/model';

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

/** Passes the size and placement of an image or a locked drawing to the style sheet. */
export function applyGeometry(element: HTMLElement, { width, height, placement }: Attrs): void {
  if (width > 0) element.style.setProperty('--width', String(Number(width)));
  if (height > 0) element.style.setProperty('--height', String(Number(height)));
  if (placement) element.dataset.placement = placement;
}
