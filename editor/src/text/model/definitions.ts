/** What the server's docx import writes beside the body. Lengths are in points. */
import type { JSONContent } from '@tiptap/core';
import type { Doc } from 'yjs';

import type { Format } from '@/richText/format';

export const SIDES = ['Top', 'Right', 'Bottom', 'Left'] as const;
type Side = (typeof SIDES)[number];

export interface Border {
  style: string;
  width: number;
  color: string;
}

export interface TabStop {
  position: number;
  alignment: string;
  leader: string;
}

export interface LineSpacing {
  /** With `auto`, `value` is a number of lines. */
  rule: 'auto' | 'exact' | 'atLeast';
  value: number;
}

interface Layout extends Record<`border${Side}`, Border>, Record<`padding${Side}`, number> {
  /** Separates paragraphs that would otherwise share one box, such as lines to write on. */
  borderBetween: Border;
  listId: string;
  indentLeft: number;
  indentRight: number;
  /** Negative for a hanging indent. */
  indentFirstLine: number;
  spaceBefore: number;
  spaceAfter: number;
  lineSpacing: LineSpacing;
  /** Removes the space between paragraphs of the same style. */
  hasContextualSpacing: boolean;
  /** Removes the space between items of the same list, and at the edges of a cell. */
  hasAutomaticSpacing: boolean;
  isRightToLeft: boolean;
  shading: string;
  tabStops: TabStop[];
  contentAlignment: string;
}

/** The format of a style, list level, paragraph or cell. */
export type BlockFormat = Format & Partial<Layout>;

export interface ParagraphStyle {
  id: string;
  name: string;
  /** The style of the paragraph that Enter starts after this one. */
  nextId: string;
  isCustom: boolean;
  format: BlockFormat;
}

export interface ListLevel {
  numberFormat: string;
  /** The marker, in which %1 to %9 stand for the numbers of the levels. */
  text: string;
  start: number;
  /** Whether the list starts anew instead of continuing its counter. */
  isRestart: boolean;
  format: BlockFormat;
}

export interface ListDefinition {
  counterId: string;
  levels: ListLevel[];
}

/** A picture or shape that keeps its position relative to the others of its paragraph. */
export interface FigureItem extends Record<'left' | 'top' | 'width' | 'height', number> {
  figureId: number;
  layer: number;
  /** In degrees. */
  rotation?: number;
  svg?: string;
  isTextCentered?: boolean;
  isTextWhite?: boolean;
}

/** What an empty content control shows. */
export interface Prompt {
  runSources: number[];
  text: string;
}

export interface Definitions {
  page: Record<'width' | 'height' | 'textWidth' | `margin${Side}`, number>;
  defaultFormat: BlockFormat;
  defaultStyleId: string;
  styles: ParagraphStyle[];
  lists: Record<string, ListDefinition>;
  cellFormats: BlockFormat[];
  /** By the `source` of the node. */
  figureItems?: Record<string, FigureItem>;
  prompts?: Prompt[];
  header?: JSONContent[];
  footer?: JSONContent[];
}

export function readDefinitions(document: Doc): Definitions {
  return document.getMap('definitions').toJSON() as Definitions;
}

/** Returns the default style for an id that is null or unknown. */
export function findStyle(definitions: Definitions, styleId: unknown): ParagraphStyle | undefined {
  const { styles, defaultStyleId } = definitions;
  return styles.find(({ id }) => id === styleId) ?? styles.find(({ id }) => id === defaultStyleId);
}

/** `name` is in lower case. Built-in styles have English names in files of every language. */
export function findStyleByName(
  definitions: Definitions,
  name: string,
): ParagraphStyle | undefined {
  return definitions.styles.find((style) => style.name.toLowerCase() === name);
}
