/** Works out how a cell's value is set inside it. */
import { maxBy } from 'es-toolkit';
import type { CSSProperties } from 'react';

import { getTextCssColor, isNearlyBlack } from '@/richText/colors';

import { countCells, type Area, type Position } from '../model/areas';
import { isRichText, type CellStyle, type CellValue } from '../model/schema';
import type { Sheet } from '../model/Sheet';
import { formatValue, getFormatColor, getFormatKind } from '../notation/numberFormats';
import type { Spreadsheet } from '../Spreadsheet';
import type { GridLayout } from './GridLayout';
import { CELL_PADDING, getFont, measureText } from './metrics';

const INDENT_WIDTH = 10;
const MAX_PADDING_FRACTION = 0.1;
const MIN_NUMBER_SCALE = 0.6;
const MIN_TEXT_SCALE = 0.75;
const SCRIPT_SCALE = 0.7;
export const MAX_OVERFLOW_COLUMNS = 20;
const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' };
const VERTICAL_ALIGNMENTS: Record<string, string> = {
  top: 'flex-start',
  center: 'center',
  bottom: 'flex-end',
};
const SCRIPT_ALIGNMENTS: Record<string, string> = { superscript: 'super', subscript: 'sub' };
/** A row up to this height centres text whose vertical alignment is the default. */
const MAX_CENTERED_HEIGHT = 36;

export interface ContentView {
  box: CSSProperties;
  line: CSSProperties;
  runs: { text: string; style?: CSSProperties }[];
}

interface CellContext {
  spreadsheet: Spreadsheet;
  sheet: Sheet;
  layout: GridLayout;
  position: Position;
  area: Area;
  style: CellStyle;
}

export function describeContent(context: CellContext, value: CellValue): ContentView {
  const { sheet, layout, position, area, style } = context;
  const { width, height } = layout.getRectangle(area);
  const alignment = getAlignment(style, value);
  const indent = (style.indent ?? 0) * INDENT_WIDTH * layout.zoom;
  const padding = Math.min(CELL_PADDING * layout.zoom, width * MAX_PADDING_FRACTION);
  const availableWidth = width - 2 * padding - indent;
  const { text, scale, overflow } = fitValue(context, value, availableWidth);
  const font = getFont(style, sheet, layout.zoom * scale);
  const formatColor =
    typeof value === 'number' ? getFormatColor(value, style.numberFormat) : undefined;
  const isLow = height <= MAX_CENTERED_HEIGHT * layout.zoom;
  const vertical = isLow && style.vertical !== 'top' ? 'center' : (style.vertical ?? 'bottom');
  const content = sheet.getContent(position);
  return {
    box: {
      ...describeText(style, font),
      ...(formatColor && { color: getTextCssColor(formatColor) }),
      ...overflow,
      justifyContent: FLEX_ALIGNMENTS[alignment],
      alignItems: VERTICAL_ALIGNMENTS[vertical],
      paddingBlock: isLow ? 0 : padding / 2,
      paddingLeft: padding + (alignment === 'left' ? indent : 0),
      paddingRight: padding + (alignment === 'right' ? indent : 0),
    },
    line: {
      textAlign: alignment,
      ...(style.isWrapped &&
        typeof value === 'string' && {
          whiteSpace: 'pre-wrap',
          overflowWrap: 'anywhere',
          maxHeight: '100%',
        }),
      ...describeRotation(style.rotation),
    },
    runs: isRichText(content)
      ? content.runs.map((run) => describeRun(context, run, scale))
      : [{ text }],
  };
}

function getAlignment({ horizontal }: CellStyle, value: CellValue): keyof typeof FLEX_ALIGNMENTS {
  if (horizontal === 'left' || horizontal === 'right') return horizontal;
  if (horizontal?.startsWith('center') || horizontal === 'distributed') return 'center';
  if (typeof value === 'number') return 'right';
  return typeof value === 'string' ? 'left' : 'center';
}

/** As in Excel, a number in the general format loses decimals that do not fit. */
function formatToWidth(
  { spreadsheet: { notation }, style }: CellContext,
  value: CellValue,
  font: string,
  width: number,
): string {
  let text = formatValue(value, style.numberFormat, notation);
  if (typeof value !== 'number' || getFormatKind(style.numberFormat) !== 'general') return text;
  const minimumDigits = Math.max(3, Math.abs(Math.trunc(value)).toString().length + 1);
  for (let digits = 9; digits >= minimumDigits && measureText(text, font) > width; digits -= 1) {
    text = formatValue(Number(value.toPrecision(digits)), undefined, notation);
  }
  return text;
}

/**
 * Long content shrinks a little or runs over empty neighbours. Beyond that, text is cut off, and a
 * number becomes ###, because a cut-off number would be a wrong one.
 */
function fitValue(
  context: CellContext,
  value: CellValue,
  width: number,
): { text: string; scale: number; overflow?: CSSProperties } {
  const { sheet, layout, style } = context;
  const font = getFont(style, sheet, layout.zoom);
  const text = formatToWidth(context, value, font, width);
  const isText = typeof value === 'string';
  if (style.rotation) return { text, scale: 1 };
  if (isText && style.isWrapped) return { text, scale: fitLongestWord(text, font, width) };
  const textWidth = measureText(text, font);
  if (textWidth <= Math.max(width, 0)) return { text, scale: 1 };
  if (!isText && width / textWidth >= MIN_NUMBER_SCALE) return { text, scale: width / textWidth };

  const alignment = getAlignment(style, value);
  const left = alignment === 'left' ? 0 : measureFreeWidth(context, -1, textWidth - width);
  const right = alignment === 'right' ? 0 : measureFreeWidth(context, 1, textWidth - width);
  const freeWidth = alignment === 'center' ? 2 * Math.min(left, right) : left + right;
  const scale = Math.min(1, (width + freeWidth) / textWidth);
  const overflow = {
    overflow: 'visible',
    clipPath: `inset(0 ${-right}px 0 ${-left}px)`,
    zIndex: 2,
  };
  if (scale >= MIN_TEXT_SCALE) return { text, scale, overflow };
  return isText ? { text, scale: 1, overflow } : { text: '###', scale: 1 };
}

/** Wrapped text shrinks a little if that saves its longest word from breaking. */
function fitLongestWord(text: string, font: string, width: number): number {
  const longestWord = maxBy(text.split(/[\s-]/), (word) => word.length) ?? '';
  const scale = (width - 1) / measureText(longestWord, font);
  return scale >= MIN_TEXT_SCALE ? Math.min(scale, 1) : 1;
}

function measureFreeWidth(
  { spreadsheet, sheet, layout, position, area }: CellContext,
  step: number,
  neededWidth: number,
): number {
  if (countCells(area) > 1) return 0;
  let width = 0;
  for (let distance = 1; distance <= MAX_OVERFLOW_COLUMNS && width < neededWidth; distance += 1) {
    const column = position.column + step * distance;
    const isFree =
      column >= 1 && spreadsheet.calculator.getValue(sheet, { ...position, column }) === undefined;
    if (!isFree) break;
    width += layout.column.getSize(column);
  }
  return width;
}

function describeText(style: CellStyle, font: string): CSSProperties {
  const decorations = [style.isUnderlined && 'underline', style.isStruck && 'line-through'];
  return {
    font,
    color:
      style.color && !isNearlyBlack(style.color)
        ? getTextCssColor(style.color)
        : 'var(--color-text)',
    textDecoration: decorations.filter(Boolean).join(' '),
  };
}

function describeRun(
  { sheet, layout, style }: CellContext,
  { text, ...runStyle }: CellStyle & { text: string },
  scale: number,
): { text: string; style: CSSProperties } {
  // A run with properties of its own inherits none from the cell.
  const format =
    Object.keys(runStyle).length > 0 ? { fontName: style.fontName, ...runStyle } : style;
  const verticalAlign = SCRIPT_ALIGNMENTS[format.script ?? ''];
  const font = getFont(format, sheet, layout.zoom * scale * (verticalAlign ? SCRIPT_SCALE : 1));
  return { text, style: { ...describeText(format, font), verticalAlign } };
}

/** Files count 1 to 90 degrees upwards, 91 to 180 downwards, and use 255 for stacked letters. */
function describeRotation(rotation = 0): CSSProperties {
  if (rotation === 255) return { writingMode: 'vertical-lr', textOrientation: 'upright' };
  if (rotation === 180) return { writingMode: 'vertical-rl' };
  if (rotation === 90) return { writingMode: 'vertical-rl', rotate: '180deg' };
  return rotation
    ? { rotate: `${rotation > 90 ? rotation - 90 : -rotation}deg`, alignSelf: 'center' }
    : {};
}
