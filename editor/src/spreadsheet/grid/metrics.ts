/** Sizes on screen at 100% zoom. Cells are larger than in Excel, so that a finger can hit them. */
import { getFontStack } from '@/richText/textStyle';

import type { Dimension } from '../model/areas';
import type { CellStyle } from '../model/schema';
import type { Sheet } from '../model/Sheet';

/** Pixels per point of a row's height, and per character of a column's width. */
export const PIXELS_PER_UNIT: Record<Dimension, number> = { row: 1.6, column: 8 };
export const CELL_PADDING = 5;
export const LINE_HEIGHT = 1.25;
export const DEFAULT_FONT_SIZE = 11;
export const PIXELS_PER_FONT_POINT = 1.3;
const MIN_AUTOMATIC_ROW_HEIGHT = 32;
const DEFAULT_COLUMN_WIDTH = 10.9;
const DEFAULT_FONT_STACK = 'Outfit, system-ui, sans-serif';

const measuringContext = document.createElement('canvas').getContext('2d');
let measuringFont = '';

export function getDefaultLineSize({ settings }: Sheet, dimension: Dimension): number {
  if (dimension === 'column')
    return (settings.defaultColumnWidth ?? DEFAULT_COLUMN_WIDTH) * PIXELS_PER_UNIT.column;
  return Math.max(MIN_AUTOMATIC_ROW_HEIGHT, (settings.defaultRowHeight ?? 0) * PIXELS_PER_UNIT.row);
}

export function getFontSize(style: CellStyle): number {
  return (style.fontSize ?? DEFAULT_FONT_SIZE) * PIXELS_PER_FONT_POINT;
}

/** Returns a CSS `font`. The workbook's default typeface is shown as the app's. */
export function getFont(style: CellStyle, sheet: Sheet, scale: number): string {
  const { fontName, isBold, isItalic } = style;
  const isDefault = !fontName || fontName === sheet.workbook.settings.styles[0]?.fontName;
  const family = isDefault ? DEFAULT_FONT_STACK : getFontStack(fontName);
  return `${isItalic ? 'italic ' : ''}${isBold ? 600 : 400} ${getFontSize(style) * scale}px/${LINE_HEIGHT} ${family}`;
}

export function measureText(text: string, font: string): number {
  if (!measuringContext) return 0;
  if (font !== measuringFont) measuringContext.font = measuringFont = font;
  return measuringContext.measureText(text).width;
}

export function countWrappedLines(text: string, font: string, width: number): number {
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.match(/\n|[^\s-]+-? *|[ -]+/g) ?? []) {
    const overflows = lineWidth > 0 && lineWidth + measureText(word.trimEnd(), font) > width;
    if (word === '\n' || overflows) [lineCount, lineWidth] = [lineCount + 1, 0];
    if (word === '\n') continue;
    // A word that is wider than the cell breaks anywhere.
    const breakCount = Math.max(0, Math.ceil(measureText(word.trimEnd(), font) / width) - 1);
    lineCount += breakCount;
    lineWidth += measureText(word, font) - breakCount * width;
  }
  return lineCount;
}
