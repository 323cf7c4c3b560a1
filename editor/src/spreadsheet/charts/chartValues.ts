import { CHART_COLORS } from '../edits/charts';
import { limitArea, listPositions } from '../model/areas';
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
}

export interface SeriesValues {
  name: string;
  color: string;
  hasLine: boolean;
  hasTrendline: boolean;
  points: ChartPoint[];
}

export interface ChartValues {
  categories: string[];
  series: SeriesValues[];
  categoryFormat?: NumberFormat;
  valueFormat?: NumberFormat;
  notation: Notation;
}

interface Datum {
  text: string;
  number?: number;
  numberFormat?: NumberFormat;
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
    const points = read(entry.values).flatMap(({ number: y }, index) => {
      const x = hasXValues ? xValues[index]?.number : firstX + index;
      return x === undefined || y === undefined ? [] : { x, y, base: 0 };
    });
    return {
      name: read(entry.name)
        .map(({ text }) => text)
        .join(' '),
      color: entry.color ?? getChartColor(chart, seriesIndex),
      hasLine: Boolean(entry.hasLine),
      hasTrendline: Boolean(entry.hasTrendline),
      points,
    };
  });
  const [labels, values] = [read(chart.series[0]?.categories), read(chart.series[0]?.values)];
  const isPercent = chart.grouping === 'percentStacked';
  return {
    categories: values.map((_value, index) => labels[index]?.text ?? String(index + 1)),
    series: isStacked(chart) ? stackSeries(series, isPercent) : series,
    categoryFormat: labels[0]?.numberFormat,
    valueFormat: isPercent ? '0%' : values[0]?.numberFormat,
    notation,
  };
}

export function isStacked({ grouping }: Chart): boolean {
  return grouping === 'stacked' || grouping === 'percentStacked';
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
        return { text: formatValue(value, numberFormat, notation).trim(), number, numberFormat };
      }),
  );
}

function stackSeries(series: SeriesValues[], isPercent: boolean): SeriesValues[] {
  const totals = new Map<number, number>();
  series
    .flatMap(({ points }) => points)
    .forEach(({ x, y }) => totals.set(x, (totals.get(x) ?? 0) + Math.abs(y)));
  // Positive and negative values stack in opposite directions.
  const ends = new Map<string, number>();
  return series.map((entry) => ({
    ...entry,
    points: entry.points.map(({ x, y }) => {
      const key = `${x},${y < 0}`;
      const base = ends.get(key) ?? 0;
      const end = base + (isPercent ? y / (totals.get(x) || 1) : y);
      ends.set(key, end);
      return { x, y: end, base };
    }),
  }));
}
