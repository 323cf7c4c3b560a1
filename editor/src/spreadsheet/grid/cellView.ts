/** Works out what one cell looks like. */
import { isNil, omitBy } from 'es-toolkit';
import type { CSSProperties } from 'react';

import { getFillCssColor, getTextCssColor, isNearlyBlack } from '@/richText/colors';

import type { ConditionalAppearance } from '../calculation/protocol';
import { containsPosition, countCells, type Area, type Position } from '../model/areas';
import {
  isFormula,
  isRichText,
  type Border,
  type CellStyle,
  type CellValue,
} from '../model/schema';
import type { Sheet } from '../model/Sheet';
import { formatValue, getFormatColor, getFormatKind } from '../notation/numberFormats';
import type { Spreadsheet } from '../Spreadsheet';
import type { GridLayout } from './GridLayout';
import { CELL_PADDING, getFont, measureText } from './metrics';

const INDENT_WIDTH = 10;
const MIN_NUMBER_SCALE = 0.6;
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

export interface CellView {
  box: CSSProperties;
  borders?: CSSProperties;
  content?: {
    box: CSSProperties;
    line: CSSProperties;
    runs: { text: string; style?: CSSProperties }[];
  };
  appearance?: ConditionalAppearance;
  isUncomputed: boolean;
  hasNote: boolean;
}

interface CellContext {
  spreadsheet: Spreadsheet;
  sheet: Sheet;
  layout: GridLayout;
  position: Position;
  area: Area;
  style: CellStyle;
}

export function describeCell(spreadsheet: Spreadsheet, layout: GridLayout, area: Area): CellView {
  const { sheet, calculator } = spreadsheet;
  const position = { row: area.top, column: area.left };
  const { appearance, isUncomputed = false } = calculator.getResult(sheet, position) ?? {};
  const style = {
    ...applyTableStyle(sheet, position, sheet.getStyle(position)),
    ...appearance?.style,
  };
  const value =
    calculator.getValue(sheet, position) ?? (isFormula(sheet.getContent(position)) ? '…' : '');
  const isBlank =
    value === '' || appearance?.isValueHidden || (value === 0 && sheet.settings.areZerosHidden);
  const fill = style.fill
    ? { background: getFillCssColor(style.fill), boxShadow: 'none' }
    : undefined;
  return {
    box: { ...layout.getRectangle(area), ...fill },
    borders: describeBorders(sheet, area, style),
    content: isBlank
      ? undefined
      : describeContent({ spreadsheet, sheet, layout, position, area, style }, value),
    appearance,
    isUncomputed,
    hasNote: Boolean(sheet.getAnnotation(position)?.note),
  };
}

/** A table's style shows wherever the cell has no format of its own. */
function applyTableStyle(sheet: Sheet, position: Position, style: CellStyle): CellStyle {
  for (const { area: storedArea, headerRowCount, totalsRowCount, styles } of sheet.settings
    .tables) {
    const area = sheet.resolveArea(storedArea);
    if (!area || !containsPosition(area, position)) continue;
    const dataIndex = position.row - area.top - headerRowCount;
    let part = dataIndex % 2 === 0 ? styles.oddRow : styles.evenRow;
    if (dataIndex < 0) part = styles.header;
    if (position.row > area.bottom - totalsRowCount) part = styles.totals;
    const hasOwnColor = style.color !== sheet.workbook.settings.styles[0]?.color;
    const ownStyle = omitBy({ ...style, color: hasOwnColor ? style.color : undefined }, isNil);
    return {
      fill: styles.body?.fill,
      color: styles.body?.color ?? style.color,
      ...part,
      ...ownStyle,
    };
  }
  return style;
}

function describeBorders(sheet: Sheet, area: Area, style: CellStyle): CSSProperties | undefined {
  const lastStyle =
    countCells(area) > 1 ? sheet.getStyle({ row: area.bottom, column: area.right }) : style;
  const borders = {
    borderTop: formatBorder(style.borderTop),
    borderLeft: formatBorder(style.borderLeft),
    borderBottom: formatBorder(lastStyle.borderBottom ?? style.borderBottom),
    borderRight: formatBorder(lastStyle.borderRight ?? style.borderRight),
  };
  return Object.values(borders).some(Boolean) ? borders : undefined;
}

function formatBorder(border: Border | null | undefined): string | undefined {
  if (!border) return undefined;
  const width =
    { thick: 3, double: 3 }[border.style] ?? (border.style.startsWith('medium') ? 2 : 1);
  const pattern =
    { double: 'double', dotted: 'dotted', hair: 'dotted' }[border.style] ??
    (/dash/i.test(border.style) ? 'dashed' : 'solid');
  return `${width}px ${pattern} color-mix(in srgb, ${border.color ?? '#000000'}, gray var(--dark-mix, 0%))`;
}

function describeContent(context: CellContext, value: CellValue): CellView['content'] {
  const { spreadsheet, sheet, layout, position, area, style } = context;
  const { width, height } = layout.getRectangle(area);
  const alignment = getAlignment(style, value);
  const indent = (style.indent ?? 0) * INDENT_WIDTH * layout.zoom;
  const padding = CELL_PADDING * layout.zoom;
  const availableWidth = width - 2 * padding - indent;
  const { text, scale } =
    typeof value === 'string' || style.rotation
      ? { text: formatValue(value, style.numberFormat, spreadsheet.notation), scale: 1 }
      : fitValue(context, value, availableWidth);
  const font = getFont(style, sheet, layout.zoom * scale);
  const canOverflow =
    typeof value === 'string' && !style.isWrapped && !style.rotation && countCells(area) === 1;
  const excess = canOverflow ? measureText(text, font) - availableWidth : 0;
  const formatColor =
    typeof value === 'number' ? getFormatColor(value, style.numberFormat) : undefined;
  const isLow = height <= MAX_CENTERED_HEIGHT * layout.zoom;
  const vertical = isLow && style.vertical !== 'top' ? 'center' : (style.vertical ?? 'bottom');
  const content = sheet.getContent(position);
  return {
    box: {
      ...describeText(style, font),
      ...(formatColor && { color: getTextCssColor(formatColor) }),
      ...(excess > 0 && describeOverflow(context, alignment, excess)),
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
    runs: isRichText(content) ? content.runs.map((run) => describeRun(context, run)) : [{ text }],
  };
}

function getAlignment({ horizontal }: CellStyle, value: CellValue): keyof typeof FLEX_ALIGNMENTS {
  if (horizontal === 'left' || horizontal === 'right') return horizontal;
  if (horizontal?.startsWith('center') || horizontal === 'distributed') return 'center';
  if (typeof value === 'number') return 'right';
  return typeof value === 'string' ? 'left' : 'center';
}

/** A cut-off number would be a wrong number: it loses decimals, then shrinks, then becomes ###. */
function fitValue(
  { spreadsheet, sheet, layout, style }: CellContext,
  value: CellValue,
  width: number,
): { text: string; scale: number } {
  const font = getFont(style, sheet, layout.zoom);
  let text = formatValue(value, style.numberFormat, spreadsheet.notation);
  if (typeof value === 'number' && getFormatKind(style.numberFormat) === 'general') {
    const minimumDigits = Math.max(3, Math.abs(Math.trunc(value)).toString().length + 1);
    for (let digits = 9; digits >= minimumDigits && measureText(text, font) > width; digits -= 1) {
      text = formatValue(Number(value.toPrecision(digits)), undefined, spreadsheet.notation);
    }
  }
  const scale = Math.min(1, width / measureText(text, font));
  return scale < MIN_NUMBER_SCALE && text ? { text: '###', scale: 1 } : { text, scale };
}

/** Lets long text run over empty neighbours, by clipping the content outside of its cell. */
function describeOverflow(context: CellContext, alignment: string, excess: number): CSSProperties {
  const { spreadsheet, sheet, layout, position } = context;
  const measureFreeWidth = (step: number): number => {
    let width = 0;
    for (let distance = 1; distance <= MAX_OVERFLOW_COLUMNS && width < excess; distance += 1) {
      const column = position.column + step * distance;
      if (
        column < 1 ||
        spreadsheet.calculator.getValue(sheet, { ...position, column }) !== undefined
      )
        break;
      width += layout.column.getSize(column);
    }
    return width;
  };
  const left = alignment === 'left' ? 0 : measureFreeWidth(-1);
  const right = alignment === 'right' ? 0 : measureFreeWidth(1);
  return { overflow: 'visible', clipPath: `inset(0 ${-right}px 0 ${-left}px)`, zIndex: 2 };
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
): { text: string; style: CSSProperties } {
  // A run with properties of its own inherits none from the cell.
  const format =
    Object.keys(runStyle).length > 0 ? { fontName: style.fontName, ...runStyle } : style;
  const verticalAlign = SCRIPT_ALIGNMENTS[format.script ?? ''];
  const font = getFont(format, sheet, layout.zoom * (verticalAlign ? SCRIPT_SCALE : 1));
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
