import type { Node } from '@tiptap/pm/model';

/** Each key is a mark whose only attribute, `value`, has the key's type. */
export interface TextFormat {
  bold: boolean;
  italic: boolean;
  underline: boolean;
  strike: boolean;
  verticalAlign: 'superscript' | 'subscript' | 'baseline';
  /** #RRGGBB */
  color: string;
  /** #RRGGBB */
  highlight: string;
  /** In points. */
  fontSize: number;
  fontFamily: string;
  capitalization: 'uppercase' | 'smallCaps' | 'none';
}

export type TextFormatName = keyof TextFormat;
export type ToggleName = 'bold' | 'italic' | 'underline' | 'strike';

export const TEXT_ALIGNMENTS = ['left', 'center', 'right', 'justify'] as const;
export type TextAlignment = (typeof TEXT_ALIGNMENTS)[number];

export type ListType = 'bullet' | 'number';
export const MAX_LIST_LEVEL = 8;

/** Each key is a paragraph attribute, which is null where the value is inherited. */
export interface ParagraphFormat {
  textAlign: TextAlignment;
  listType: ListType | 'none';
  listLevel: number;
}

export type Format = Partial<TextFormat & ParagraphFormat>;

/** Returns what `paragraph` inherits from its style or placeholder. */
export type InheritedFormatGetter = (paragraph: Node, parent: Node) => Format;

export function isListItem({ listType }: Format): boolean {
  return listType === 'bullet' || listType === 'number';
}
