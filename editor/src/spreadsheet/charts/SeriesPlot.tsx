import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';

import styles from './Chart.module.css';
import type { ChartPoint, SeriesValues } from './chartValues';
import { fitTrendline } from './scales';

const MAX_MARKERS_ON_LINE = 40;
const LABEL_DISTANCE = 11;

export type Coordinates = Pick<ChartPoint, 'x' | 'y'>;

interface SeriesPlotProps {
  series: SeriesValues;
  /** Those of the series' value axis. */
  ticks: number[];
  /** From the centre of a category to the start of its bar, in category widths. */
  barOffset: number;
  barWidth: number;
  project: (point: Coordinates) => [number, number];
}

/** Draws the bars, line or points of one series. */
export function SeriesPlot({
  series,
  ticks,
  barOffset,
  barWidth,
  project,
}: SeriesPlotProps): ReactNode {
  const { points, hasLine } = series;
  const hasMarkers = !hasLine || points.length <= MAX_MARKERS_ON_LINE;
  const formatPoints = (corners: Coordinates[]): string => corners.map(project).join(' ');
  const limitValue = (value: number): number =>
    clamp(value, Math.min(...ticks), Math.max(...ticks));

  const renderBar = ({ x, y, base, color, label }: ChartPoint): ReactNode => {
    const start = { x: x + barOffset, y: limitValue(base) };
    const end = { x: start.x + barWidth * 0.92, y: limitValue(y) };
    const [labelX, labelY] = project({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 });
    return (
      <g key={x} fill={color}>
        <polygon
          points={formatPoints([start, { ...start, y: end.y }, end, { ...end, y: start.y }])}
        />
        {label && (
          <text className={styles.innerLabel} x={labelX} y={labelY}>
            {label}
          </text>
        )}
      </g>
    );
  };
  const renderPoint = (point: ChartPoint, index: number): ReactNode => {
    const [x, y] = project(point);
    return (
      <g key={index}>
        <circle cx={x} cy={y} r={3.5} />
        {point.label && (
          <text x={x} y={y - LABEL_DISTANCE}>
            {point.label}
          </text>
        )}
      </g>
    );
  };

  return (
    <g fill={series.color} textAnchor="middle">
      {hasLine && (
        <polyline className={styles.line} stroke={series.color} points={formatPoints(points)} />
      )}
      {series.hasBars ? points.map(renderBar) : hasMarkers && points.map(renderPoint)}
      {series.hasTrendline && (
        <polyline
          className={styles.trendline}
          stroke={series.color}
          points={formatPoints(fitTrendline(points))}
        />
      )}
    </g>
  );
}
