/** The parts of the Yjs document that the server's import writes and no client changes. */
import type { ParagraphFormat, TextFormat } from '@/richText/format';

export const NO_FILL = 'none';

/** In CSS pixels and clockwise degrees. A shape is flipped first, then rotated. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
  rotation: number;
  flipX: boolean;
  flipY: boolean;
}

export interface XmlPart {
  xml: string;
  /** The `target` of an image is `<resource id>.<extension>`; any other is a part name. */
  relationships: { id: string; kind: string; target: string }[];
}

export type RelatedParts = Record<string, XmlPart & { kind: string }>;

/** The DrawingML of one shape without its editable text, or of a slide without its shapes. */
export interface Graphic extends XmlPart {
  parts: RelatedParts;
}

export interface Spacing {
  unit: 'points' | 'lines';
  value: number;
}

export interface LevelFormat extends Partial<TextFormat & ParagraphFormat> {
  marginLeft?: number;
  indent?: number;
  isRightToLeft?: boolean;
  tabSize?: number;
  firstTabStop?: number;
  /** In points. */
  letterSpacing?: number;
  lineSpacing?: Spacing;
  spaceBefore?: Spacing;
  spaceAfter?: Spacing;
  bulletCharacter?: string;
  /** A key of `Design.bulletImages`, or empty. */
  bulletImage?: string;
  bulletColor?: string;
  bulletScale?: number;
  numberFormat?: string;
  numberStart?: number;
}

export interface TextStyle {
  /** Top, right, bottom and left. */
  insets: [number, number, number, number];
  anchor: 'top' | 'middle' | 'bottom';
  wraps: boolean;
  direction: 'horizontal' | 'down' | 'up';
  columnCount: number;
  autofit: 'none' | 'shrinkText' | 'resizeShape';
  lineSpacingReduction: number;
  linkColor: string;
  levels: LevelFormat[];
}

export type Side = 'top' | 'right' | 'bottom' | 'left';
export type Borders = Partial<
  Record<Side | 'insideH' | 'insideV', { color: string; width: number }>
>;

export interface CellFormat extends Partial<Pick<TextStyle, 'insets' | 'anchor' | 'direction'>> {
  fill?: string;
  color?: string;
  bold?: boolean;
  borders?: Borders;
}

/** Colours are #RRGGBB or NO_FILL. */
export interface Appearance {
  fill: string;
  outlineColor: string;
  /** In points. */
  outlineWidth: number;
}

export const SHAPE_KINDS = [
  'shape',
  'line',
  'picture',
  'table',
  'group',
  'chart',
  'diagram',
  'media',
  'equation',
  'object',
] as const;

export type ShapeKind = (typeof SHAPE_KINDS)[number];

export interface ShapeDefinition {
  /** The shape of the imported file, or the template, from which the server builds this shape. */
  source: string;
  kind: ShapeKind;
  appearance: Appearance;
  graphic?: Graphic;
  /** The resource of an inserted picture. */
  imageId?: string;
  preset?: string;
  placeholderType?: string;
  description?: string;
  link?: string;
  isHidden?: boolean;
  textStyleIndex?: number;
  /** The format of each enabled region, such as `firstRow`. */
  tableStyle?: Record<string, CellFormat>;
}

export interface ShapeTemplate {
  definition: ShapeDefinition;
  frame: Frame;
}

export interface Layout {
  id: string;
  name: string;
  backdrop: Graphic;
  placeholders: ShapeTemplate[];
  templateSetId: string;
}

export interface Design {
  width: number;
  height: number;
  firstSlideNumber: number;
  layouts: Layout[];
  /** Layouts, masters and themes. */
  parts: RelatedParts;
  templateSets: Record<string, ShapeTemplate[]>;
  textStyles: TextStyle[];
  /** The resource id of each picture bullet, by part name. */
  bulletImages?: Record<string, string>;
}
