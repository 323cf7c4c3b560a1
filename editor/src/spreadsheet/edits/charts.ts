import {
  countLines,
  formatArea,
  listLines,
  listPositions,
  type Area,
  type Dimension,
} from '../model/areas';
import type { ValueReader } from '../model/regions';
import type { Chart, Drawing } from '../model/schema';
import type { Sheet } from '../model/Sheet';
import { encodeFormula, formatSheetPrefix } from '../model/storedFormulas';
import { requireUnprotected } from './restrictions';

export const CHART_COLORS = [
  '#3B6FE0',
  '#F08200',
  '#1FA24A',
  '#AF52DE',
  '#E5484D',
  '#12A5B8',
  '#C9A100',
  '#8A8F98',
];
const MAX_SERIES_COUNT = 32;

export interface SeriesLayout {
  /** The first column, or the first row of a wide range, holds the labels or x values. */
  hasCategories: boolean;
  hasTrendline: boolean;
}

/** Reads each column of `area` as one series. In a wide range with row labels, each row is one. */
export function buildSeries(
  { sheet, area }: { sheet: Sheet; area: Area },
  type: Chart['type'],
  layout: SeriesLayout,
  getValue: ValueReader,
): Chart['series'] {
  const hasNumber = (cells: Area): boolean =>
    listPositions(cells).some((position) => typeof getValue(sheet, position) === 'number');
  const isWide =
    countLines(area, 'column') > countLines(area, 'row') && countLines(area, 'row') <= 2;
  const dimension: Dimension = isWide ? 'row' : 'column';
  const lines = listLines(area, dimension).map((index) =>
    isWide ? { ...area, top: index, bottom: index } : { ...area, left: index, right: index },
  );
  const getHead = (line: Area): Area => ({ ...line, bottom: line.top, right: line.left });
  const getTail = (line: Area): Area =>
    isWide ? { ...line, left: line.left + 1 } : { ...line, top: line.top + 1 };

  const [firstLine = area, ...otherLines] = lines;
  const hasCategories =
    otherLines.some(hasNumber) && (layout.hasCategories || !hasNumber(firstLine));
  const valueLines = (hasCategories ? otherLines : lines).filter(hasNumber);
  const hasNames = !valueLines.map(getHead).some(hasNumber);
  const encodeData = (line: Area): string => encodeRange(sheet, hasNames ? getTail(line) : line);
  return valueLines.slice(0, type === 'pie' ? 1 : MAX_SERIES_COUNT).map((line) => ({
    ...(hasNames && { name: encodeRange(sheet, getHead(line)) }),
    ...(hasCategories && { categories: encodeData(firstLine) }),
    values: encodeData(line),
    hasLine: type === 'line',
    hasTrendline: type === 'scatter' && layout.hasTrendline,
  }));
}

export function writeDrawing(sheet: Sheet, drawingId: string, drawing: Drawing): void {
  requireUnprotected(sheet);
  sheet.getMap('drawings').set(drawingId, drawing);
}

export function deleteDrawing(sheet: Sheet, drawingId: string): void {
  requireUnprotected(sheet);
  sheet.getMap('drawings').delete(drawingId);
}

/** A chart's references are absolute and name their sheet. */
function encodeRange(sheet: Sheet, area: Area): string {
  const absoluteReference = formatArea(area).replace(/[A-Z]+|\d+/g, (part) => `$${part}`);
  return encodeFormula(formatSheetPrefix(sheet.name) + absoluteReference, sheet);
}
