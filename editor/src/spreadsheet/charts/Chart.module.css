.chart {
  display: block;
  width: 100%;
  height: 100%;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  box-shadow: 0 1px 4px rgb(0 0 0 / 8%);
  font-size: 11px;
}

.chart text {
  fill: var(--color-secondary-text);
  dominant-baseline: central;
}

.chart .title {
  fill: var(--color-text);
  font-size: 14px;
  font-weight: 600;
}

.chart .innerLabel {
  fill: white;
  stroke: rgb(0 0 0 / 35%);
  stroke-width: 2px;
  paint-order: stroke;
  font-weight: 600;
}

.slice {
  stroke: var(--color-surface);
  stroke-width: 1.5px;
}

.gridLine {
  stroke: var(--color-border);
}

.gridLine[data-zero='true'] {
  stroke: var(--color-secondary-text);
}

.line {
  fill: none;
  stroke-width: 2.25px;
  stroke-linejoin: round;
}

.trendline {
  stroke-width: 1.5px;
  stroke-dasharray: 5 4;
}
