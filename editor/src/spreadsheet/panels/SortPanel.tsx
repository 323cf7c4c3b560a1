import descendingIcon from '@material-design-icons/svg/filled/arrow_downward.svg';
import ascendingIcon from '@material-design-icons/svg/filled/arrow_upward.svg';
import { useState, type ReactNode } from 'react';

import { BottomSheet, SheetSection } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { MenuRow } from '@/components/MenuSheet';

import { selectArea } from '../commands/selection';
import { findSortArea, sortRows } from '../edits/sort';
import { formatArea, formatLine, listLines } from '../model/areas';
import { hasHeaderRow } from '../model/regions';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import type { PanelProps } from './panelProps';

const MAX_LABEL_LENGTH = 20;

export function SortPanel({ onClose }: PanelProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { sheet, selection, calculator } = spreadsheet;
  const area = findSortArea(sheet, selection.area);
  const [hasHeader, setHasHeader] = useState(() => hasHeaderRow(sheet, area, calculator.getValue));
  const [column, setColumn] = useState(selection.active.column);
  const sortedArea = { ...area, top: area.top + Number(hasHeader) };

  const getColumnLabel = (index: number): string => {
    const heading = hasHeader
      ? calculator.getValue(sheet, { row: area.top, column: index })
      : undefined;
    return typeof heading === 'string' && heading
      ? heading.slice(0, MAX_LABEL_LENGTH)
      : texts.column(formatLine('column', index));
  };
  const applySort = (isDescending: boolean): void => {
    onClose();
    const isSorted = spreadsheet.edit(() =>
      sortRows(sheet, sortedArea, { column, isDescending }, calculator.getValue),
    );
    if (isSorted) selectArea(spreadsheet, sortedArea);
  };

  return (
    <BottomSheet title={texts.sortTitle(formatArea(area))} onClose={onClose}>
      <SheetSection label={texts.firstRow}>
        <Chip label={texts.isHeader} isSelected={hasHeader} onClick={() => setHasHeader(true)} />
        <Chip label={texts.isData} isSelected={!hasHeader} onClick={() => setHasHeader(false)} />
      </SheetSection>
      <SheetSection label={texts.sortBy}>
        {listLines(area, 'column').map((index) => (
          <Chip
            key={index}
            label={getColumnLabel(index)}
            isSelected={index === column}
            onClick={() => setColumn(index)}
          />
        ))}
      </SheetSection>
      <MenuRow
        icon={ascendingIcon}
        label={texts.ascending}
        description="A → Z, 1 → 9"
        onSelect={() => applySort(false)}
      />
      <MenuRow
        icon={descendingIcon}
        label={texts.descending}
        description="Z → A, 9 → 1"
        onSelect={() => applySort(true)}
      />
    </BottomSheet>
  );
}
