import deleteIcon from '@material-design-icons/svg/filled/delete.svg';
import addIcon from '@material-design-icons/svg/filled/add.svg';
import fillIcon from '@material-design-icons/svg/filled/format_color_fill.svg';
import { range, round } from 'es-toolkit';
import type { ReactNode } from 'react';

import { BottomSheet, SheetSection } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { MenuRow } from '@/components/MenuSheet';
import { showSnackbar } from '@/components/Snackbar';
import { Stepper } from '@/components/Stepper';
import { commonTexts } from '@/localization/commonTexts';

import type { Shape, Table } from '../model/snapshots';
import {
  computeGrid,
  deleteTrack,
  insertTrack,
  isBoundaryMerged,
  type Axis,
  type GridCell,
} from '../model/tables';
import { usePresentation } from '../presentationContext';
import { texts } from '../texts';
import { offerUndo } from '../useHistory';
import { closeSheet, leaveSelection, openSheet, useViewStore } from '../viewStore';

const PIXELS_PER_CENTIMETER = 96 / 2.54;
const COLUMN_WIDTHS = range(1, 34);

/** Edits the row and the column of the cell that holds the caret. */
export function TableMenuSheet({ shape: { table } }: { shape: Shape }): ReactNode {
  const presentation = usePresentation();
  const cellId = useViewStore((state) => state.textTarget?.cellId);
  const gridCell =
    table &&
    computeGrid(table)
      .flat()
      .find(({ id }) => id === cellId);
  const column = gridCell && table.columns[gridCell.start.columns];
  if (!column) return null;

  const setColumnWidth = (centimeters: number) =>
    presentation.updateRecord(column.record, { size: centimeters * PIXELS_PER_CENTIMETER });
  return (
    <BottomSheet title={texts.shapeKinds.table} onClose={closeSheet}>
      <MenuRow icon={fillIcon} label={texts.cellFill} onSelect={() => openSheet('fill')} />
      <TrackActions table={table} gridCell={gridCell} axis="rows" />
      <TrackActions table={table} gridCell={gridCell} axis="columns" />
      <SheetSection label={texts.columnWidth}>
        <Stepper
          label={texts.columnWidth}
          value={round(column.size / PIXELS_PER_CENTIMETER, 1)}
          steps={COLUMN_WIDTHS}
          onChange={setColumnWidth}
        />
      </SheetSection>
    </BottomSheet>
  );
}

function TrackActions(props: { table: Table; gridCell: GridCell; axis: Axis }): ReactNode {
  const { table, gridCell, axis } = props;
  const presentation = usePresentation();
  const labels = texts.tracks[axis];
  const startIndex = gridCell.start[axis];
  const track = table[axis][startIndex];
  if (!track) return null;

  const editBoundaries = (boundaryIndexes: number[], edit: () => void) => {
    closeSheet();
    const cutsMergedCell = boundaryIndexes.some((index) => isBoundaryMerged(table, axis, index));
    if (cutsMergedCell) showSnackbar(texts.mergedCellRefusal);
    else edit();
  };
  const insertAt = (index: number) =>
    editBoundaries([index], () => insertTrack(presentation, table, axis, { index, model: track }));
  const removeTrack = () =>
    editBoundaries([startIndex, startIndex + 1], () => {
      leaveSelection();
      deleteTrack(presentation, table, axis, track);
      offerUndo(presentation, labels.deleted);
    });

  return (
    <SheetSection label={labels.name}>
      <Chip icon={addIcon} label={labels.before} onClick={() => insertAt(startIndex)} />
      <Chip
        icon={addIcon}
        label={labels.after}
        onClick={() => insertAt(startIndex + gridCell.span[axis])}
      />
      {table[axis].length > 1 && (
        <Chip icon={deleteIcon} label={commonTexts.delete} onClick={removeTrack} />
      )}
    </SheetSection>
  );
}
