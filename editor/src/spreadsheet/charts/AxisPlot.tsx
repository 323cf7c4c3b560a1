import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { Rectangle } from '../grid/GridLayout';
import type { Chart, NumberFormat, Scale } from '../model/schema';
import { formatValue } from '../notation/numberFormats';
import styles from './Chart.module.css';
import { isStacked, type ChartValues, type SeriesValues } from './chartValues';
import { CHARACTER_WIDTH, LINE_SPACING, shortenLabel } from './labels';
import { computeScaledTicks, getFraction } from './scales';
import { SeriesPlot, type Coordinates } from './SeriesPlot';

const TICK_COUNT = 5;
/** The part of a category's width that its bars fill. */
const BAR_GROUP_FRACTION = 0.72;
const MIN_NARROW_RATIO = 5 / 6;
/** Leaves room for a marker on the edge of the plot. */
const CLIP_MARGIN = 4;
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
  const [secondarySeries, primarySeries] = partition(series, (entry) => entry.isSecondary);
  const yTicks = computeValueTicks(primarySeries, chart.valueScale);
  const secondaryTicks =
    secondarySeries.length > 0 ? computeValueTicks(secondarySeries, chart.secondaryScale) : [];
  const xTicks = isScatter
    ? computeScaledTicks(
        points.map(({ x }) => x),
        TICK_COUNT,
        chart.categoryScale,
      )
    : [-0.5, Math.max(1, categories.length) - 0.5];
  if (!isScatter && chart.categoryScale?.isReversed) xTicks.reverse();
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
  const rightAxis = {
    labels: labelTicks(secondaryTicks, values.secondaryFormat),
    title: chart.secondaryTitle,
  };
  const hasRightAxis = secondarySeries.length > 0 && !chart.isHorizontal;

  const leftMargin = measureAxis(leftAxis);
  const plot = {
    left: bounds.left + leftMargin,
    top: bounds.top + 6,
    width: Math.max(0, bounds.width - leftMargin - (hasRightAxis ? measureAxis(rightAxis) : 8)),
    height: Math.max(0, bounds.height - 6 - LINE_SPACING * (bottomAxis.title ? 2 : 1)),
  };
  const project = ({ x, y }: Coordinates, ticks: number[]): [number, number] => {
    const fractions = [getFraction(x, xTicks), getFraction(y, ticks)];
    const [across = 0, up = 0] = chart.isHorizontal ? fractions.reverse() : fractions;
    return [plot.left + across * plot.width, plot.top + (1 - up) * plot.height];
  };
  const barSeries = series.filter(({ hasBars }) => hasBars);
  const barWidth = BAR_GROUP_FRACTION / (isStacked(chart) ? 1 : barSeries.length);
  const clip = {
    x: plot.left - CLIP_MARGIN,
    y: plot.top - LINE_SPACING,
    width: plot.width + 2 * CLIP_MARGIN,
    height: plot.height + LINE_SPACING + CLIP_MARGIN,
  };

  return (
    <>
      {yTicks.map((y) => (
        <polyline
          key={y}
          className={styles.gridLine}
          data-zero={y === 0}
          points={xTicks.map((x) => project({ x, y }, yTicks)).join(' ')}
        />
      ))}
      <svg {...clip} viewBox={Object.values(clip).join(' ')}>
        {[...barSeries, ...series.filter(({ hasBars }) => !hasBars)].map((entry, index) => {
          const ticks = entry.isSecondary ? secondaryTicks : yTicks;
          const barOffset = (isStacked(chart) ? 0 : index * barWidth) - BAR_GROUP_FRACTION / 2;
          return (
            <SeriesPlot
              key={index}
              series={entry}
              ticks={ticks}
              barOffset={barOffset}
              barWidth={barWidth}
              project={(point) => project(point, ticks)}
            />
          );
        })}
      </svg>
      <VerticalAxis {...leftAxis} plot={plot} titleOffset={bounds.left + 5} />
      {hasRightAxis && (
        <VerticalAxis
          {...rightAxis}
          plot={plot}
          titleOffset={bounds.left + bounds.width - 5}
          isRight
        />
      )}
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

function VerticalAxis({
  labels,
  title,
  titleOffset,
  plot,
  isRight,
}: AxisProps & { isRight?: boolean }): ReactNode {
  return (
    <>
      {thinLabels(labels, plot.height / 12).map(({ text, fraction }) => (
        <text
          key={fraction}
          x={isRight ? plot.left + plot.width + 6 : plot.left - 6}
          y={plot.top + (1 - fraction) * plot.height}
          textAnchor={isRight ? 'start' : 'end'}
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

/** As in Excel, lines and points that lie close together get an axis without zero. */
function computeValueTicks(series: SeriesValues[], scale: Scale): number[] {
  const values = series.flatMap(({ points }) => points.map(({ y }) => y));
  const maximum = values.reduce((first, second) => Math.max(first, second), 0);
  const minimum = values.reduce((first, second) => Math.min(first, second), maximum);
  const isNarrow = minimum < maximum && minimum > maximum * MIN_NARROW_RATIO;
  const includesZero = !isNarrow || series.some(({ hasBars }) => hasBars);
  return computeScaledTicks(includesZero ? [0, ...values] : values, TICK_COUNT, scale);
}

function measureAxis({ labels, title }: Pick<AxisProps, 'labels' | 'title'>): number {
  return measureLabels(labels) + (title ? LINE_SPACING : 0);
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
