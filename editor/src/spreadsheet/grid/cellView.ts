/** Works out what one cell looks like. */
import { isNil, omitBy } from 'es-toolkit';
import type { CSSProperties } from 'react';

import { getFillCssColor } from '@/richText/colors';

import type { ConditionalAppearance } from '../calculation/protocol';
import { containsPosition, countCells, type Area, type Position } from '../model/areas';
import { isFormula, type Border, type CellStyle } from '../model/schema';
import type { Sheet } from '../model/Sheet';
import type { Spreadsheet } from '../Spreadsheet';
import { describeContent, type ContentView } from './contentView';
import type { GridLayout } from './GridLayout';

export interface CellView {
  box: CSSProperties;
  borders?: CSSProperties;
  content?: ContentView;
  appearance?: ConditionalAppearance;
  isUncomputed: boolean;
  hasNote: boolean;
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
