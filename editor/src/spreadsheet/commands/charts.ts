import { buildSeries, CHART_COLORS, writeDrawing } from '../edits/charts';
import { refuseIf } from '../edits/restrictions';
import { createObjectId } from '../edits/sheets';
import { createAnchor } from '../grid/drawingGeometry';
import { listPositions, type Area } from '../model/areas';
import { findDataRegion } from '../model/regions';
import type { Spreadsheet } from '../Spreadsheet';
import { selectArea } from './selection';

const CHART_SIZE = { width: 330, height: 240 };
const CHART_MARGIN = 12;
const SCREEN_MARGIN = 60;
/** If the sheet's content ends within this many rows, the chart goes below all of it. */
const MAX_ROW_DISTANCE = 20;

/** Puts a bar chart below the selected data and opens its settings. */
export function insertChart(spreadsheet: Spreadsheet): void {
  spreadsheet.edit((sheet, selection) => {
    const area = findDataRegion(sheet, selection);
    const seriesLayout = {
      hasCategories: isFirstColumnAscending(spreadsheet, area),
      hasTrendline: false,
    };
    const series = buildSeries(
      { sheet, area },
      'bar',
      seriesLayout,
      spreadsheet.calculator.getValue,
    );
    refuseIf(series.length === 0, 'noChartData');
    const layout = spreadsheet.layouts.getLayout(sheet, 1);
    const lastRow =
      sheet.extent.row - area.bottom <= MAX_ROW_DISTANCE ? sheet.extent.row : area.bottom;
    const anchor = createAnchor(sheet, layout, {
      left: CHART_MARGIN,
      top: layout.row.getStart(lastRow + 1) + CHART_MARGIN,
      width: Math.min(CHART_SIZE.width, window.innerWidth - SCREEN_MARGIN),
      height: CHART_SIZE.height,
    });
    const drawingId = createObjectId();
    const chart = {
      type: 'bar' as const,
      colors: CHART_COLORS,
      source: sheet.encodeArea(area),
      series,
    };
    writeDrawing(sheet, drawingId, { kind: 'chart', anchor, chart });
    selectArea(spreadsheet, area);
    const revealedPosition = {
      row: sheet.axes.row.findStart(anchor.end.row),
      column: 1,
    };
    spreadsheet.update({ selectedDrawingId: drawingId, panel: 'chart', revealedPosition });
  });
}

/** Ascending numbers, such as times, years or grades, belong on the x axis. */
function isFirstColumnAscending({ sheet, calculator }: Spreadsheet, area: Area): boolean {
  const numbers = listPositions({ ...area, right: area.left })
    .map((position) => calculator.getValue(sheet, position))
    .filter((value) => typeof value === 'number');
  return (
    numbers.length > 2 &&
    numbers.every((number, index) => number > (numbers[index - 1] ?? -Infinity))
  );
}
