import type { ReactNode } from 'react';

import { BottomSheet, SheetSection } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/TextField';

import { readChartValues } from '../charts/chartValues';
import { ChartView } from '../charts/ChartView';
import { buildSeries, writeDrawing, type SeriesLayout } from '../edits/charts';
import { formatArea } from '../model/areas';
import { CHART_TYPES, type Chart } from '../model/schema';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import type { PanelProps } from './panelProps';
import styles from './Panels.module.css';

const PREVIEW_SIZE = { width: 356, height: 170 };
const MAX_TITLE_LENGTH = 100;

/** Changes the selected chart, which was created in this editor. */
export function ChartPanel({ onClose }: PanelProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { sheet, calculator, notation } = spreadsheet;
  const drawingId = spreadsheet.state.selectedDrawingId ?? '';
  const drawing = sheet.drawings.get(drawingId);
  if (!drawing?.chart?.source) return null;
  const { chart } = drawing;
  const area = sheet.resolveArea(drawing.chart.source);
  const layout: SeriesLayout = {
    hasCategories: chart.series.some(({ categories }) => categories),
    hasTrendline: chart.series.some(({ hasTrendline }) => hasTrendline),
  };

  const changeChart = (changes: Partial<Chart>): void => {
    spreadsheet.edit(() =>
      writeDrawing(sheet, drawingId, { ...drawing, chart: { ...chart, ...changes } }),
    );
  };
  const rebuildSeries = (type: Chart['type'], changes: Partial<SeriesLayout>): void =>
    changeChart({
      type,
      series: area
        ? buildSeries({ sheet, area }, type, { ...layout, ...changes }, calculator.getValue)
        : [],
    });
  const renderTitleField = (name: 'title' | 'categoryTitle' | 'valueTitle'): ReactNode => (
    <TextField
      label={texts.chartTitles[name]}
      value={chart[name] ?? ''}
      maxLength={MAX_TITLE_LENGTH}
      onChange={(text) => changeChart({ [name]: text })}
    />
  );

  return (
    <BottomSheet title={texts.panels.chart} onClose={onClose}>
      <div className={styles.chartPreview}>
        <ChartView
          chart={chart}
          values={readChartValues(chart, sheet, calculator.getValue, notation)}
          {...PREVIEW_SIZE}
        />
      </div>
      <SheetSection label={texts.chartType}>
        {CHART_TYPES.map((type) => (
          <Chip
            key={type}

            label={texts.chartTypes[type]}
            isSelected={type === chart.type}
            onClick={() => rebuildSeries(type, type === 'scatter' ? { hasCategories: true } : {})}
          />
        ))}
      </SheetSection>
      {area && (
        <SheetSection label={texts.chartData(formatArea(area))}>
          <Chip
            label={texts.firstSeriesAsLabels}
            isSelected={layout.hasCategories}
            onClick={() => rebuildSeries(chart.type, { hasCategories: !layout.hasCategories })}
          />
          {chart.type === 'scatter' && (
            <Chip
              label={texts.trendline}
              isSelected={layout.hasTrendline}
              onClick={() => rebuildSeries(chart.type, { hasTrendline: !layout.hasTrendline })}
            />
          )}
        </SheetSection>
      )}
      <div className={styles.fields}>
        {renderTitleField('title')}
        {chart.type !== 'pie' && (
          <div className={styles.fieldPair}>
            {renderTitleField('categoryTitle')}
            {renderTitleField('valueTitle')}
          </div>
        )}
      </div>
    </BottomSheet>
  );
}
