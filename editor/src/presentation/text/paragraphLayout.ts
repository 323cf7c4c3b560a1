/** The HTML attributes of paragraphs, shared by the static rendering and the editor. */
import type { Node } from '@tiptap/pm/model';
import { omit } from 'es-toolkit';

import { isListItem, type TextFormat } from '@/richText/format';
import { formatPoints, getTextDeclarations, serializeDeclarations } from '@/richText/textStyle';

import type { LevelFormat, Spacing, TextStyle } from '../model/design';
import { getBulletImageProperty } from './bulletImages';
import { formatListNumber } from './listNumbers';

/** The server's text writer indents new lists by the same amount. */
const LIST_INDENT_PIXELS = 36;
const DEFAULT_TAB_SIZE = 96;
const SINGLE_LINE_HEIGHT = 1.2;
export const DEFAULT_FONT_SIZE = 18;

const MARKER_FIELDS = ['bulletCharacter', 'bulletImage', 'numberFormat', 'numberStart'] as const;

/** Returns the format of `paragraph` without the attributes that the user can change. */
export function getInheritedFormat(paragraph: Node, textStyle: TextStyle): LevelFormat {
  const importedFormat: LevelFormat = paragraph.attrs.importedFormat ?? {};
  return {
    ...textStyle.levels[paragraph.attrs.listLevel ?? 0],
    ...omit(importedFormat, ['textAlign', 'listType', 'listLevel']),
  };
}

export function computeParagraphAttributes(
  document: Node,
  textStyle: TextStyle,
): Record<string, string>[] {
  let counters: number[] = [];
  return document.children.map((paragraph) => {
    const format = resolveFormat(paragraph, textStyle);
    const level = format.listLevel ?? 0;
    const count = counters[level] ?? 0;
    if (paragraph.childCount > 0) {
      counters = counters.slice(0, level);
      if (format.listType === 'number') counters[level] = count + 1;
    }
    return {
      style: serializeStyle(paragraph, format, textStyle),
      dir: format.isRightToLeft ? 'rtl' : 'ltr',
      'data-alignment': format.textAlign ?? 'start',
      ...(isListItem(format) && { 'data-marker': getMarker(format, count) }),
    };
  });
}

function resolveFormat(paragraph: Node, textStyle: TextStyle): LevelFormat {
  const { textAlign, listType, importedFormat } = paragraph.attrs;
  const listLevel = paragraph.attrs.listLevel ?? 0;
  const inherited = getInheritedFormat(paragraph, textStyle);
  const hasImportedType = listType === (importedFormat?.listType ?? null);
  const format: LevelFormat = {
    ...(hasImportedType || listType === null ? inherited : omit(inherited, MARKER_FIELDS)),
    textAlign: textAlign ?? inherited.textAlign,
    listType: listType ?? inherited.listType,
    listLevel,
  };
  if (hasImportedType && listLevel === (importedFormat?.listLevel ?? 0)) return format;

  // A level's own indentation fits only while the paragraph agrees with it on having a marker.
  const levelFormat = textStyle.levels[listLevel] ?? {};
  if (isListItem(format) === isListItem(levelFormat)) {
    return { ...format, marginLeft: levelFormat.marginLeft, indent: levelFormat.indent };
  }
  const markerWidth = isListItem(format) ? LIST_INDENT_PIXELS : 0;
  const marginLeft = listLevel * LIST_INDENT_PIXELS + markerWidth;
  return { ...format, marginLeft, indent: -markerWidth };
}

function getMarker(format: LevelFormat, precedingCount: number): string {
  if (format.listType === 'bullet') return format.bulletCharacter ?? '•';
  return formatListNumber((format.numberStart ?? 1) + precedingCount, format.numberFormat);
}

function getRunFormat(run: Node): Partial<TextFormat> {
  const markValues = run.marks.map((mark) => [mark.type.name, mark.attrs.value]);
  return { ...run.attrs.format, ...Object.fromEntries(markValues) };
}

function serializeStyle(paragraph: Node, format: LevelFormat, textStyle: TextStyle): string {
  const { fontSize: inheritedSize = DEFAULT_FONT_SIZE, lineSpacing, bulletScale = 1 } = format;
  const runs = paragraph.children.filter((run) => run.type.name !== 'hardBreak').map(getRunFormat);
  const runSizes = runs.map((run) => run.fontSize ?? inheritedSize);
  // CSS makes a line at least as tall as the paragraph's own font, which PowerPoint does not.
  const hasOnlySizedRuns = runs.length > 0 && runs.every((run) => run.fontSize);
  const fontSize = hasOnlySizedRuns ? Math.min(...runSizes) : inheritedSize;
  // A descendant cannot remove a CSS text decoration.
  const underline = format.underline && runs.every((run) => run.underline !== false);
  const indent = Number(format.indent ?? 0);
  const formatSpacing = (spacing?: Spacing) =>
    spacing &&
    formatPoints(spacing.value * (spacing.unit === 'lines' ? fontSize * SINGLE_LINE_HEIGHT : 1));
  const lineCount = (lineSpacing?.value ?? 1) - textStyle.lineSpacingReduction;
  const padding = Math.max(format.marginLeft ?? 0, -indent);
  // CSS has only evenly spaced tab stops, which start at the padding.
  const tabStopOffset = (format.firstTabStop ?? 0) - padding;
  const tabSize = Math.max(tabStopOffset, format.tabSize ?? DEFAULT_TAB_SIZE);
  const bulletImage = format.listType === 'bullet' && format.bulletImage;
  const markerColor = getTextDeclarations({ color: format.bulletColor ?? runs[0]?.color }).color;

  return serializeDeclarations({
    ...getTextDeclarations({
      ...omit(format, ['highlight', 'verticalAlign']),
      fontSize,
      underline,
    }),
    'line-height':
      lineSpacing?.unit === 'points'
        ? formatSpacing(lineSpacing)
        : String(lineCount * SINGLE_LINE_HEIGHT),
    'padding-inline-start': `${padding}px`,
    'text-indent': `${indent}px`,
    'letter-spacing': formatPoints(format.letterSpacing),
    'tab-size': `${tabSize}px`,
    '--space-before': formatSpacing(format.spaceBefore),
    '--space-after': formatSpacing(format.spaceAfter),
    '--marker-font': format.listType === 'bullet' && 'Arial, sans-serif',
    '--marker-width': `max(${-indent}px, ${bulletImage ? 0.9 : 0}em)`,
    '--marker-size': formatPoints((runSizes[0] ?? inheritedSize) * bulletScale),
    '--marker-color': bulletImage ? 'transparent' : markerColor,
    '--marker-image': bulletImage && `var(${getBulletImageProperty(bulletImage)})`,
  });
}
