import { groupBy } from 'es-toolkit';

import { CHART_COLORS } from '../edits/charts';
import { limitArea, listPositions, type Dimension, type Position } from '../model/areas';
import type { ValueReader } from '../model/regions';
import type { Chart, ChartData, NumberFormat } from '../model/schema';
import type { Sheet } from '../model/Sheet';
import { listReferencedAreas, renderFormula } from '../model/storedFormulas';
import { formatValue, type Notation } from '../notation/numberFormats';

export interface ChartPoint {
  /** The index of the category, or the x value in a scatter chart. */
  x: number;
  y: number;
  /** Where the point's bar starts in a stacked chart. */
  base: number;
  /** Set if the point differs from its series. */
  color?: string;
  label?: string;
}

export interface SeriesValues {
  name: string;
  color: string;
  isSecondary: boolean;
  hasBars: boolean;
  hasLine: boolean;
  hasTrendline: boolean;
  points: ChartPoint[];
}

export interface ChartValues {
  categories: string[];
  series: SeriesValues[];
  categoryFormat?: NumberFormat;
  valueFormat?: NumberFormat;
  secondaryFormat?: NumberFormat;
  notation: Notation;
}

interface Datum {
  text: string;
  number?: number;
  numberFormat?: NumberFormat;
  position?: Position;
}

export function getChartColor({ colors }: Chart, index: number): string {
  const palette = [...colors, ...CHART_COLORS.filter((color) => !colors.includes(color))];
  return palette[index % palette.length] ?? 'gray';
}

export function readChartValues(
  chart: Chart,
  sheet: Sheet,
  getValue: ValueReader,
  notation: Notation,
): ChartValues {
  const read = (data: ChartData): Datum[] => readData(data, sheet, getValue, notation);
  const series = chart.series.map((entry, seriesIndex) => {
    const xValues = chart.type === 'scatter' ? read(entry.categories) : [];
    const hasXValues = xValues.some(({ number }) => number !== undefined);
    const firstX = chart.type === 'scatter' ? 1 : 0;
    const points = read(entry.values).flatMap(({ number: y, text }, index) => {
      const x = hasXValues ? xValues[index]?.number : firstX + index;
      if (x === undefined || y === undefined) return [];
      const label = entry.hasLabels ? text : undefined;
      return { x, y, base: 0, color: entry.pointColors?.[index], label };
    });
    return {
      name: read(entry.name)
        .map(({ text }) => text)
        .join(' '),
      color: entry.color ?? getChartColor(chart, seriesIndex),
      isSecondary: Boolean(entry.isSecondary),
      hasBars: entry.hasBars ?? (chart.type === 'bar' && !entry.hasLine),
      hasLine: Boolean(entry.hasLine),
      hasTrendline: Boolean(entry.hasTrendline),
      points,
    };
  });
  const [labels, values] = [read(chart.series[0]?.categories), read(chart.series[0]?.values)];
  const categories = joinLevels(labels, values);
  const secondaryValues = read(chart.series.find((entry) => entry.isSecondary)?.values);
  const isPercent = chart.grouping === 'percentStacked';
  return {
    categories: values.map((_value, index) => categories[index] ?? String(index + 1)),
    series: isStacked(chart) ? stackSeries(series, isPercent) : series,
    categoryFormat: labels[0]?.numberFormat,
    valueFormat: isPercent ? '0%' : values[0]?.numberFormat,
    secondaryFormat: secondaryValues[0]?.numberFormat,
    notation,
  };
}

export function isStacked({ grouping }: Chart): boolean {
  return grouping === 'stacked' || grouping === 'percentStacked';
}

/** Categories can span several lines, such as a first name and a last name. */
function joinLevels(labels: Datum[], [first, second]: Datum[]): string[] {
  const groupLabels = (dimension: Dimension): Datum[][] =>
    Object.values(groupBy(labels, ({ position }) => position?.[dimension] ?? 0));
  const [rows, columns] = [groupLabels('row'), groupLabels('column')];
  if (rows.length < 2 || columns.length < 2) return labels.map(({ text }) => text);
  const lines = first?.position?.row === second?.position?.row ? columns : rows;
  return lines.map((line) =>
    line
      .map(({ text }) => text)
      .join(' ')
      .trim(),
  );
}

/** As in Excel, hidden rows and columns are not plotted. */
function readData(
  data: ChartData,
  ownSheet: Sheet,
  getValue: ValueReader,
  notation: Notation,
): Datum[] {
  if (typeof data !== 'string') {
    return (data ?? []).map((value) => ({
      text: formatValue(value, undefined, notation),
      number: typeof value === 'number' ? value : undefined,
    }));
  }
  return listReferencedAreas(renderFormula(data, ownSheet), ownSheet).flatMap(({ sheet, area }) =>
    listPositions(limitArea(area, sheet.extent))
      .filter(
        ({ row, column }) =>
          !sheet.getLine('row', row).isHidden && !sheet.getLine('column', column).isHidden,
      )
      .map((position) => {
        const value = getValue(sheet, position);
        const { numberFormat } = sheet.getStyle(position);
        const number = typeof value === 'number' ? value : undefined;
        const text = formatValue(value, numberFormat, notation).trim();
        return { text, number, numberFormat, position };
      }),
  );
}

/** In a combined chart, only the series of the first plot are stacked. */
function stackSeries(series: SeriesValues[], isPercent: boolean): SeriesValues[] {
  const isInStack = ({ hasBars, isSecondary }: SeriesValues): boolean =>
    hasBars === series[0]?.hasBars && !isSecondary;
  const totals = new Map<number, number>();
  series
    .filter(isInStack)
    .flatMap(({ points }) => points)
    .forEach(({ x, y }) => totals.set(x, (totals.get(x) ?? 0) + Math.abs(y)));
  // Positive and negative values stack in opposite directions.
  const ends = new Map<string, number>();
  const stackPoint = (point: ChartPoint): ChartPoint => {
    const { x, y } = point;
    const key = `${x},${y < 0}`;
    const base = ends.get(key) ?? 0;
    const end = base + (isPercent ? y / (totals.get(x) || 1) : y);
    ends.set(key, end);
    return { ...point, y: end, base };
  };
  return series.map((entry) =>
    isInStack(entry) ? { ...entry, points: entry.points.map(stackPoint) } : entry,
  );
}
