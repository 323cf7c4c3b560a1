/** Formats as CSS. document.css reads the custom properties, which inherit like Word's defaults. */
import { pick } from 'es-toolkit';

import { getFillCssColor, isDark, isHexColor } from '@/richText/colors';
import { isListItem, type Format } from '@/richText/format';
import { parseTextAlignment } from '@/richText/paragraph';
import { formatPoints, getTextDeclarations, type Declarations } from '@/richText/textStyle';

import { SIDES, type BlockFormat, type Border, type LineSpacing } from '../model/definitions';

/** The height of a single-spaced line, relative to the font size, in common office fonts. */
const SINGLE_LINE_HEIGHT = 1.2;
const CSS_BORDER_STYLES = ['dotted', 'dashed', 'double'];

function formatScalar(value: unknown): string | undefined {
  return typeof value === 'number' ? String(value) : undefined;
}

function formatLineHeight({ rule, value }: LineSpacing): string | undefined {
  if (rule === 'auto') return formatScalar(value * SINGLE_LINE_HEIGHT);
  const minimum = rule === 'exact' ? 1 : SINGLE_LINE_HEIGHT;
  return `max(${minimum}em, ${formatPoints(value)})`;
}

function formatBorder({ style, width, color }: Border): string | undefined {
  if (!width || !isHexColor(color)) return undefined;
  const cssStyle = CSS_BORDER_STYLES.find((name) => name === style) ?? 'solid';
  const minimumWidth = cssStyle === 'double' ? '3px' : '1px';
  const cssColor = `color-mix(in srgb, ${color}, #777 var(--dark-mix, 0%))`;
  return `max(${minimumWidth}, ${formatPoints(width)}) ${cssStyle} ${cssColor}`;
}

function getBoxDeclarations(format: BlockFormat): Declarations {
  const { shading } = format;
  const borders = SIDES.map((side) => {
    const border = format[`border${side}`];
    return [`border-${side.toLowerCase()}`, border && formatBorder(border)];
  });
  return {
    ...Object.fromEntries(borders),
    'background-color': isHexColor(shading) && getFillCssColor(shading),
    // Word turns text of automatic colour white on a dark shading.
    ...(isHexColor(shading) && isDark(shading) && !format.color && { color: '#fff' }),
  };
}

/** Returns what the document, a cell or a paragraph passes down to its text. */
export function getInheritedDeclarations(format: BlockFormat): Declarations {
  const alignment = parseTextAlignment(format.textAlign);
  return {
    ...getTextDeclarations({ ...format, verticalAlign: undefined }),
    // Word mirrors left and right in right-to-left paragraphs.
    'text-align': alignment?.replace('left', 'start').replace('right', 'end'),
    '--line-height': format.lineSpacing && formatLineHeight(format.lineSpacing),
    '--space-before': formatScalar(format.spaceBefore),
    '--space-after': formatScalar(format.spaceAfter),
  };
}

/** `markFormat` is the format of the paragraph mark, which sizes an empty line and a list marker. */
export function getParagraphDeclarations(format: BlockFormat, markFormat: Format): Declarations {
  const { indentLeft = 0, indentFirstLine = 0 } = format;
  const markerWidth = isListItem(format) ? Math.max(-indentFirstLine, 0) : 0;
  const mark = getTextDeclarations(pick(markFormat, ['fontSize', 'fontFamily', 'bold', 'color']));
  return {
    ...getInheritedDeclarations(format),
    ...getBoxDeclarations(format),
    padding: SIDES.some((side) => format[`border${side}`]?.width) && '0.15em 0.3em',
    '--indent-left': formatScalar(indentLeft - markerWidth || undefined),
    '--indent-right': formatScalar(format.indentRight),
    '--indent-first-line': formatScalar(indentFirstLine + markerWidth || undefined),
    '--marker-width': formatScalar(markerWidth || undefined),
    '--mark-font-size': mark['font-size'],
    '--mark-font-family': mark['font-family'],
    '--mark-font-weight': mark['font-weight'],
    '--mark-color': mark.color,
  };
}

export function getCellDeclarations(format: BlockFormat): Declarations {
  const paddings = SIDES.map((side) => [
    `padding-${side.toLowerCase()}`,
    formatPoints(format[`padding${side}`]),
  ]);
  const { contentAlignment } = format;
  return {
    ...getInheritedDeclarations(format),
    ...getBoxDeclarations(format),
    ...Object.fromEntries(paddings),
    'vertical-align':
      contentAlignment === 'center' ? 'middle' : contentAlignment === 'bottom' && 'bottom',
  };
}
