import { round } from 'es-toolkit';
import type { ReactNode } from 'react';

import { BottomSheet, SheetSection } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { Stepper } from '@/components/Stepper';

import { updateLine } from '../edits/cells';
import { freezeLines, updateLines } from '../edits/structure';
import {
  CELL_PADDING,
  getDefaultLineSize,
  getFont,
  measureText,
  PIXELS_PER_UNIT,
} from '../grid/metrics';
import { ZOOM_PERCENTS } from '../grid/usePinchZoom';
import {
  DIMENSIONS,
  limitArea,
  listBoundedDimensions,
  listLines,
  spanLines,
  type Dimension,
} from '../model/areas';
import type { LineProperties } from '../model/schema';
import { formatValue } from '../notation/numberFormats';
import type { Spreadsheet } from '../Spreadsheet';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import type { PanelProps } from './panelProps';

const SIZE_STEPS: Record<Dimension, number[]> = {
  row: [10, 15, 20, 25, 30, 40, 50, 60, 80, 100, 150, 200, 300],
  column: [2, 4, 6, 8, 10, 12, 15, 18, 22, 26, 30, 40, 50, 75, 100],
};
const FROZEN_COUNTS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const MAX_FITTED_WIDTH = 60;

export function SizePanel({ onClose }: PanelProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { sheet, selection, state } = spreadsheet;
  const layout = spreadsheet.layouts.getLayout(sheet, state.zoom);
  const isWholeSheet = listBoundedDimensions(selection.area).length === 0;
  const area = isWholeSheet ? limitArea(selection.area, sheet.extent) : selection.area;

  const renderSection = (dimension: Dimension): ReactNode => {
    const changeLines = (changes: LineProperties): boolean =>
      spreadsheet.edit(() => updateLines(sheet, dimension, area, changes));
    const fitColumns = (): boolean =>
      spreadsheet.edit(() =>
        listLines(area, 'column').forEach((column) =>
          updateLine(sheet, 'column', column, {
            size: measureColumn(spreadsheet, column),
            isCustomSize: true,
          }),
        ),
      );
    const pixels = layout[dimension].getSize(selection.active[dimension]) / state.zoom;
    return (
      <SheetSection key={dimension} label={texts.lineSize[dimension]}>
        <Stepper
          label={texts.lineSize[dimension]}
          value={round(pixels / PIXELS_PER_UNIT[dimension])}
          steps={SIZE_STEPS[dimension]}
          onChange={(size) => changeLines({ size, isCustomSize: true, isHidden: false })}
        />
        <Chip
          label={texts.fitContent}
          onClick={
            dimension === 'column'
              ? fitColumns
              : () => changeLines({ size: undefined, isCustomSize: false })
          }
        />
        <Chip label={texts.hide} onClick={() => changeLines({ isHidden: true })} />
        {listLines(area, dimension).some((index) => sheet.getLine(dimension, index).isHidden) && (
          <Chip label={texts.unhide} onClick={() => changeLines({ isHidden: false })} />
        )}
      </SheetSection>
    );
  };

  return (
    <BottomSheet title={texts.panels.size} onClose={onClose}>
      {listBoundedDimensions(area).map(renderSection)}
    </BottomSheet>
  );
}

export function ViewPanel({ onClose }: PanelProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  return (
    <BottomSheet title={texts.panels.view} onClose={onClose}>
      <SheetSection label={texts.zoom}>
        <Stepper
          label={texts.zoom}
          value={round(spreadsheet.state.zoom * 100)}
          steps={ZOOM_PERCENTS}
          onChange={(percent) => spreadsheet.update({ zoom: percent / 100 })}
        />
      </SheetSection>
      {spreadsheet.isEditable &&
        DIMENSIONS.map((dimension) => (
          <SheetSection key={dimension} label={texts.frozenLines[dimension]}>
            <Stepper
              label={texts.frozenLines[dimension]}
              value={spreadsheet.sheet.getFrozenCount(dimension)}
              steps={FROZEN_COUNTS}
              onChange={(count) =>
                spreadsheet.edit((sheet) => freezeLines(sheet, dimension, count))
              }
            />
          </SheetSection>
        ))}
    </BottomSheet>
  );
}

/** Returns the width, in characters, that shows the column's longest value. */
function measureColumn({ sheet, calculator, notation }: Spreadsheet, column: number): number {
  const widths = sheet.listEntries('cells', spanLines('column', column, column)).map((position) => {
    const style = sheet.getStyle(position);
    const text = formatValue(calculator.getValue(sheet, position), style.numberFormat, notation);
    return measureText(text, getFont(style, sheet, 1)) + 3 * CELL_PADDING;
  });
  const pixels =
    widths.reduce((first, second) => Math.max(first, second), 0) ||
    getDefaultLineSize(sheet, 'column');
  return Math.min(round(pixels / PIXELS_PER_UNIT.column, 2), MAX_FITTED_WIDTH);
}
