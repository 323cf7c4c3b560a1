import type { ReactNode } from 'react';

import type { Rectangle } from '../grid/GridLayout';
import type { Chart, NumberFormat } from '../model/schema';
import { formatValue } from '../notation/numberFormats';
import styles from './Chart.module.css';
import { isStacked, type ChartPoint, type ChartValues, type SeriesValues } from './chartValues';
import { CHARACTER_WIDTH, LINE_SPACING, shortenLabel } from './labels';
import { computeTicks, fitTrendline, getFraction } from './scales';

const TICK_COUNT = 5;
/** The part of a category's width that its bars fill. */
const BAR_GROUP_FRACTION = 0.72;
const MAX_MARKERS_ON_LINE = 40;
const MAX_LABEL_WIDTH = 72;

/** `fraction` runs from 0 to 1 along the axis. */
interface AxisLabel {
  text: string;
  fraction: number;
}

interface AxisPlotProps {
  chart: Chart;
  values: ChartValues;
  bounds: Rectangle;
}

/** Draws bar, line and scatter charts with their axes. */
export function AxisPlot({ chart, values, bounds }: AxisPlotProps): ReactNode {
  const { categories, series, notation } = values;
  const isScatter = chart.type === 'scatter';
  const points = series.flatMap((entry) => entry.points);
  const yTicks = computeTicks([0, ...points.map(({ y }) => y)], TICK_COUNT);
  const xTicks = isScatter
    ? computeTicks(
        points.map(({ x }) => x),
        TICK_COUNT,
      )
    : [-0.5, Math.max(1, categories.length) - 0.5];
  const labelTicks = (ticks: number[], format?: NumberFormat): AxisLabel[] =>
    ticks.map((tick) => ({
      text: formatValue(tick, format, notation).trim(),
      fraction: getFraction(tick, ticks),
    }));
  const xLabels = isScatter
    ? labelTicks(xTicks, values.categoryFormat)
    : categories.map((text, index) => ({ text, fraction: getFraction(index, xTicks) }));
  const xAxis = { labels: xLabels, title: chart.categoryTitle };
  const yAxis = { labels: labelTicks(yTicks, values.valueFormat), title: chart.valueTitle };
  const [leftAxis, bottomAxis] = chart.isHorizontal ? [xAxis, yAxis] : [yAxis, xAxis];

  const leftMargin = measureLabels(leftAxis.labels) + (leftAxis.title ? LINE_SPACING : 0);
  const plot = {
    left: bounds.left + leftMargin,
    top: bounds.top + 6,
    width: Math.max(0, bounds.width - leftMargin - 8),
    height: Math.max(0, bounds.height - 6 - LINE_SPACING * (bottomAxis.title ? 2 : 1)),
  };
  const project = ({ x, y }: Pick<ChartPoint, 'x' | 'y'>): [number, number] => {
    const fractions = [getFraction(x, xTicks), getFraction(y, yTicks)];
    const [across = 0, up = 0] = chart.isHorizontal ? fractions.reverse() : fractions;
    return [plot.left + across * plot.width, plot.top + (1 - up) * plot.height];
  };
  const formatPoints = (corners: Pick<ChartPoint, 'x' | 'y'>[]): string =>
    corners.map(project).join(' ');

  const barSeries = chart.type === 'bar' ? series.filter(({ hasLine }) => !hasLine) : [];
  const barWidth = BAR_GROUP_FRACTION / (isStacked(chart) ? 1 : barSeries.length);
  const renderBars = (entry: SeriesValues): ReactNode =>
    entry.points.map(({ x, y, base }) => {
      const start =
        x - BAR_GROUP_FRACTION / 2 + (isStacked(chart) ? 0 : barSeries.indexOf(entry) * barWidth);
      const end = start + barWidth * 0.92;
      return (
        <polygon
          key={x}
          points={formatPoints([
            { x: start, y: base },
            { x: start, y },
            { x: end, y },
            { x: end, y: base },
          ])}
        />
      );
    });
  const renderPoints = (entry: SeriesValues): ReactNode => (
    <>
      {entry.hasLine && (
        <polyline
          className={styles.line}
          stroke={entry.color}
          points={formatPoints(entry.points)}
        />
      )}
      {(!entry.hasLine || entry.points.length <= MAX_MARKERS_ON_LINE) &&
        entry.points
          .map(project)
          .map(([x, y], index) => <circle key={index} cx={x} cy={y} r={3.5} />)}
    </>
  );

  return (
    <>
      {yTicks.map((y) => (
        <polyline
          key={y}
          className={styles.gridLine}
          data-zero={y === 0}
          points={formatPoints(xTicks.map((x) => ({ x, y })))}
        />
      ))}
      {series.map((entry, index) => (
        <g key={index} fill={entry.color}>
          {barSeries.includes(entry) ? renderBars(entry) : renderPoints(entry)}
          {entry.hasTrendline && (
            <polyline
              className={styles.trendline}
              stroke={entry.color}
              points={formatPoints(fitTrendline(entry.points))}
            />
          )}
        </g>
      ))}
      <LeftAxis {...leftAxis} plot={plot} titleOffset={bounds.left + 5} />
      <BottomAxis {...bottomAxis} plot={plot} titleOffset={bounds.top + bounds.height - 5} />
    </>
  );
}

interface AxisProps {
  labels: AxisLabel[];
  title?: string;
  titleOffset: number;
  plot: Rectangle;
}

function LeftAxis({ labels, title, titleOffset, plot }: AxisProps): ReactNode {
  return (
    <>
      {thinLabels(labels, plot.height / 12).map(({ text, fraction }) => (
        <text
          key={fraction}
          x={plot.left - 6}
          y={plot.top + (1 - fraction) * plot.height}
          textAnchor="end"
        >
          {shortenLabel(text, MAX_LABEL_WIDTH)}
        </text>
      ))}
      <text
        transform={`translate(${titleOffset} ${plot.top + plot.height / 2}) rotate(-90)`}
        textAnchor="middle"
      >
        {title}
      </text>
    </>
  );
}

function BottomAxis({ labels, title, titleOffset, plot }: AxisProps): ReactNode {
  const shownLabels = thinLabels(
    labels,
    plot.width / Math.min(measureLabels(labels), MAX_LABEL_WIDTH / 2),
  );
  return (
    <>
      {shownLabels.map(({ text, fraction }) => (
        <text
          key={fraction}
          x={plot.left + fraction * plot.width}
          y={plot.top + plot.height + 11}
          textAnchor="middle"
        >
          {shortenLabel(text, plot.width / shownLabels.length)}
        </text>
      ))}
      <text x={plot.left + plot.width / 2} y={titleOffset} textAnchor="middle">
        {title}
      </text>
    </>
  );
}

function measureLabels(labels: AxisLabel[]): number {
  const longest = labels.reduce((length, { text }) => Math.max(length, text.length), 0);
  return Math.min(longest * CHARACTER_WIDTH, MAX_LABEL_WIDTH) + 8;
}

/** Keeps every n-th label, so that at most `maxCount` remain. */
function thinLabels(labels: AxisLabel[], maxCount: number): AxisLabel[] {
  const interval = Math.ceil(labels.length / Math.max(1, Math.floor(maxCount)));
  return labels.filter((_label, index) => index % interval === 0);
}
