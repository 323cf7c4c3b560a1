import { clamp, round } from 'es-toolkit';
import { useState, type PointerEvent, type ReactNode } from 'react';

import { updateLines } from '../edits/structure';
import {
  findWholeDimension,
  formatLine,
  getLineSpan,
  listLines,
  type Area,
  type Dimension,
} from '../model/areas';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import { startDrag } from './drag';
import styles from './Grid.module.css';
import { PIXELS_PER_UNIT } from './metrics';
import type { Viewport } from './Viewport';

/** In points for a row and in characters for a column. */
const SIZE_LIMITS: Record<Dimension, [number, number]> = { row: [6, 409], column: [1, 255] };

interface HeadersProps {
  dimension: Dimension;
  viewport: Viewport;
  paneArea: Area;
}

/** The row numbers or column letters. The last one of selected lines has a grip that resizes them. */
export function Headers({
  dimension,
  viewport: { layout, headerSize },
  paneArea,
}: HeadersProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const [draggedSize, setDraggedSize] = useState<number>();
  const { area } = spreadsheet.selection;
  const [firstSelected, lastSelected] = getLineSpan(area, dimension);
  const lines = layout[dimension];
  const isRow = dimension === 'row';
  const pixelsPerUnit = PIXELS_PER_UNIT[dimension] * layout.zoom;
  const areLinesSelected = findWholeDimension(area) === dimension;

  const startResize = (event: PointerEvent): void => {
    let size: number | undefined;
    startDrag(event, {
      onMove: (_point, { x, y }) => {
        const pixels = lines.getSize(lastSelected) + (isRow ? y : x);
        size = clamp(round(pixels / pixelsPerUnit, 2), ...SIZE_LIMITS[dimension]);
        setDraggedSize(size * pixelsPerUnit);
      },
      onEnd: () => {
        setDraggedSize(undefined);
        if (size)
          spreadsheet.edit((sheet, selection) =>
            updateLines(sheet, dimension, selection, { size, isCustomSize: true }),
          );
      },
    });
  };

  const renderHeader = (index: number): ReactNode => {
    const hasGrip = areLinesSelected && index === lastSelected && spreadsheet.isEditable;
    const start = lines.getStart(index);
    const size = (hasGrip ? draggedSize : undefined) ?? lines.getSize(index);
    const isSelected = index >= firstSelected && index <= lastSelected;
    return (
      <div
        key={index}
        role={`${dimension}header`}
        aria-label={formatLine(dimension, index)}
        aria-selected={isSelected && areLinesSelected}
        data-in-selection={isSelected}
        className={styles.header}
        style={
          isRow
            ? { top: start, height: size, left: -headerSize.column, width: headerSize.column }
            : { left: start, width: size, top: -headerSize.row, height: headerSize.row }
        }
      >
        {formatLine(dimension, index)}
        {hasGrip && (
          <span
            role="separator"
            aria-label={texts.lineSize[dimension]}
            className={styles.grip}
            onPointerDown={startResize}
          />
        )}
      </div>
    );
  };

  return (
    <div role="row">
      {listLines(paneArea, dimension)
        .filter((index) => lines.getSize(index) > 0)
        .map(renderHeader)}
    </div>
  );
}
