import { isEqual, sumBy } from 'es-toolkit';
import { memo, type ReactNode } from 'react';

import type { Rectangle } from '../grid/GridLayout';
import type { Chart } from '../model/schema';
import { formatValue } from '../notation/numberFormats';
import { texts } from '../texts';
import { AxisPlot } from './AxisPlot';
import styles from './Chart.module.css';
import { getChartColor, type ChartValues } from './chartValues';
import { CHARACTER_WIDTH, LINE_SPACING, shortenLabel } from './labels';

const PADDING = 10;
const TITLE_HEIGHT = 24;
const MAX_LEGEND_ROWS = 3;
const MAX_LEGEND_ENTRY_WIDTH = 150;
const LEGEND_KEY_WIDTH = 14;
const MIN_LABELED_SLICE = 0.05;

interface ChartViewProps {
  chart: Chart;
  values: ChartValues;
  width: number;
  height: number;
}

export const ChartView = memo(function ChartView({
  chart,
  values,
  width,
  height,
}: ChartViewProps): ReactNode {
  const title = chart.title ?? (values.series.length === 1 ? values.series[0]?.name : '');
  const entries = listLegendEntries(chart, values);
  const longestName = entries.reduce((length, { name }) => Math.max(length, name.length), 0);
  const entryWidth = Math.min(
    longestName * CHARACTER_WIDTH + 2 * LEGEND_KEY_WIDTH,
    MAX_LEGEND_ENTRY_WIDTH,
  );
  const entriesPerRow = Math.max(
    1,
    Math.min(entries.length, Math.floor((width - PADDING) / entryWidth)),
  );
  const legend = entries.slice(0, entriesPerRow * MAX_LEGEND_ROWS);
  const legendTop = height - PADDING - Math.ceil(legend.length / entriesPerRow) * LINE_SPACING;
  const top = PADDING + (title ? TITLE_HEIGHT : 0);
  const bounds = {
    left: PADDING,
    top,
    width: Math.max(0, width - 2 * PADDING),
    height: Math.max(0, legendTop - top),
  };

  return (
    <svg
      role="img"
      aria-label={texts.chartLabel(texts.chartTypes[chart.type], title)}
      className={styles.chart}
      viewBox={`0 0 ${width} ${height}`}
    >
      {title && (
        <text className={styles.title} x={width / 2} y={PADDING + 8} textAnchor="middle">
          {shortenLabel(title, width * 0.8)}
        </text>
      )}
      {chart.type === 'pie' ? (
        <PiePlot chart={chart} values={values} bounds={bounds} />
      ) : (
        <AxisPlot chart={chart} values={values} bounds={bounds} />
      )}
      {legend.map(({ name, color }, index) => {
        const x =
          (width - entriesPerRow * entryWidth + LEGEND_KEY_WIDTH) / 2 +
          (index % entriesPerRow) * entryWidth;
        const y = legendTop + (Math.floor(index / entriesPerRow) + 0.7) * LINE_SPACING;
        return (
          <g key={index} transform={`translate(${x} ${y})`}>
            <circle cx={5} r={4.5} fill={color} />
            <text x={LEGEND_KEY_WIDTH}>{shortenLabel(name, entryWidth - LEGEND_KEY_WIDTH)}</text>
          </g>
        );
      })}
    </svg>
  );
}, isEqual);

function listLegendEntries(
  chart: Chart,
  { categories, series }: ChartValues,
): { name: string; color: string }[] {
  if (chart.type === 'pie') {
    const colors = chart.series[0]?.pointColors;
    return categories.map((name, index) => ({
      name,
      color: colors?.[index] ?? getChartColor(chart, index),
    }));
  }
  if (series.length < 2) return [];
  return series.map(({ name, color }, index) => ({
    name: name || texts.seriesName(index + 1),
    color,
  }));
}

function PiePlot({
  chart,
  values,
  bounds,
}: {
  chart: Chart;
  values: ChartValues;
  bounds: Rectangle;
}): ReactNode {
  const points = (values.series[0]?.points ?? []).filter(({ y }) => y !== 0);
  const total = sumBy(points, ({ y }) => Math.abs(y));
  const radius = Math.min(bounds.width, bounds.height) / 2;
  const getPoint = (turn: number, distance: number): [number, number] => [
    Math.sin(turn * 2 * Math.PI) * distance,
    -Math.cos(turn * 2 * Math.PI) * distance,
  ];
  const starts = [0];
  points.forEach(({ y }, index) => starts.push((starts[index] ?? 0) + Math.abs(y) / total));

  return (
    <g transform={`translate(${bounds.left + bounds.width / 2} ${bounds.top + bounds.height / 2})`}>
      {points.map(({ x: category, y, color, label }, index) => {
        const start = starts[index] ?? 0;
        const share = Math.abs(y) / total;
        // An arc whose ends coincide is not drawn, so a full circle stops just short.
        const end = getPoint(start + Math.min(share, 0.9999), radius);
        const arc = `A${radius},${radius} 0 ${Number(share > 0.5)} 1 ${end.join()}`;
        const [labelX, labelY] = getPoint(start + share / 2, radius * 0.66);
        return (
          <g key={category}>
            <path
              className={styles.slice}
              d={`M0,0 L${getPoint(start, radius).join()} ${arc} Z`}
              fill={color ?? getChartColor(chart, category)}
            />
            {share >= MIN_LABELED_SLICE && (
              <text className={styles.innerLabel} x={labelX} y={labelY} textAnchor="middle">
                {label ?? formatValue(share, '0%', values.notation)}
              </text>
            )}
          </g>
        );
      })}
    </g>
  );
}
