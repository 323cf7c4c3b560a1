/** Pasted lists become paragraphs with list attributes, since the schema has no list nodes. */
import { uuidv4 } from 'lib0/random';

import { MAX_LIST_LEVEL, type ListType } from '@/richText/format';

const WORD_LIST_STYLE = /mso-list:\s*(l\d+)\s+level(\d+)\s+(lfo\d+)/i;
const NUMBER_MARKER = /\d|\w[.)]/;
const PARAGRAPH_SELECTOR = 'p, h1, h2, h3, h4, h5, h6';
const BLOCK_SELECTOR = `${PARAGRAPH_SELECTOR}, ul, ol, table`;

interface ListItem {
  paragraph: HTMLElement;
  listKey: string;
  listType: ListType;
  level: number;
}

/** Word copies a list as paragraphs that start with their marker as text. */
function extractWordListItems(root: HTMLElement): ListItem[] {
  return [...root.querySelectorAll<HTMLElement>(PARAGRAPH_SELECTOR)].flatMap((paragraph) => {
    const match = WORD_LIST_STYLE.exec(paragraph.getAttribute('style') ?? '');
    if (!match) return [];
    const marker = paragraph.querySelector('[style*="mso-list"][style*="Ignore"]');
    marker?.remove();
    const listType = NUMBER_MARKER.test(marker?.textContent ?? '') ? 'number' : 'bullet';
    return { paragraph, listKey: `${match[1]}${match[3]}`, listType, level: Number(match[2]) - 1 };
  });
}

/** Returns the paragraph that holds the first line of `item`, and creates it if there is none. */
function ensureFirstParagraph(item: HTMLElement): HTMLElement {
  for (const division of item.querySelectorAll('div'))
    division.replaceWith(...division.childNodes, ' ');
  const firstBlock = [...item.children].find((child) => child.matches(BLOCK_SELECTOR));
  const paragraph = item.ownerDocument.createElement('p');
  while (item.firstChild && item.firstChild !== firstBlock) paragraph.append(item.firstChild);
  const startsWithParagraph =
    !paragraph.textContent.trim() && firstBlock?.matches(PARAGRAPH_SELECTOR);
  if (startsWithParagraph) return firstBlock as HTMLElement;
  item.prepend(paragraph);
  return paragraph;
}

function extractHtmlListItems(root: HTMLElement): ListItem[] {
  const lists = [...root.querySelectorAll('ul, ol')];
  return [...root.querySelectorAll('li')].map((item) => {
    const enclosingLists = lists.filter((list) => list.contains(item));
    const ownList = enclosingLists.at(-1);
    return {
      paragraph: ensureFirstParagraph(item),
      listKey: `list${ownList && lists.indexOf(ownList)}`,
      listType: ownList?.tagName === 'OL' ? 'number' : 'bullet',
      level: Math.max(enclosingLists.length - 1, 0),
    };
  });
}

/** Items from another document of this editor refer to that document's list definitions. */
function findForeignListItems(root: HTMLElement): ListItem[] {
  return [...root.querySelectorAll<HTMLElement>('[data-marker-type]')].map((paragraph) => ({
    paragraph,
    listKey: `id${paragraph.dataset.listId}`,
    listType: paragraph.dataset.markerType === 'number' ? 'number' : 'bullet',
    level: Number(paragraph.dataset.listLevel ?? 0),
  }));
}

export function convertLists(root: HTMLElement): void {
  const pasteId = uuidv4();
  const items = [
    ...findForeignListItems(root),
    ...extractWordListItems(root),
    ...extractHtmlListItems(root),
  ];
  for (const { paragraph, listKey, listType, level } of items) {
    paragraph.dataset.listId = `${pasteId}-${listKey}`;
    paragraph.dataset.listType = listType;
    paragraph.dataset.listLevel = String(Math.min(level, MAX_LIST_LEVEL));
  }
}
