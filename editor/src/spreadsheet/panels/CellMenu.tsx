import clearIcon from '@material-design-icons/svg/filled/backspace.svg';
import mergeIcon from '@material-design-icons/svg/filled/call_merge.svg';
import unmergeIcon from '@material-design-icons/svg/filled/call_split.svg';
import copyIcon from '@material-design-icons/svg/filled/content_copy.svg';
import cutIcon from '@material-design-icons/svg/filled/content_cut.svg';
import pasteIcon from '@material-design-icons/svg/filled/content_paste.svg';
import pasteValuesIcon from '@material-design-icons/svg/filled/content_paste_go.svg';
import deleteIcon from '@material-design-icons/svg/filled/delete.svg';
import clearFormatIcon from '@material-design-icons/svg/filled/format_clear.svg';
import fillIcon from '@material-design-icons/svg/filled/keyboard_double_arrow_down.svg';
import sortIcon from '@material-design-icons/svg/filled/sort.svg';
import sizeIcon from '@material-design-icons/svg/filled/straighten.svg';
import type { ReactNode } from 'react';

import { MenuSheet, type MenuItem } from '@/components/MenuSheet';

import { copyToClipboard, pasteFromClipboard } from '../commands/clipboard';
import { fillSelection, offerUndo, openPanel } from '../commands/general';
import { clearContents, unmergeCells } from '../edits/cells';
import { deleteLines, mergeCells } from '../edits/structure';
import { clearStyles } from '../edits/styles';
import {
  areOverlapping,
  countLines,
  formatArea,
  getLineSpan,
  listBoundedDimensions,
} from '../model/areas';
import type { Spreadsheet } from '../Spreadsheet';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import type { PanelProps } from './panelProps';

export function CellMenu({ onClose }: PanelProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const copyItem = {
    icon: copyIcon,
    label: texts.copy,
    onSelect: () => copyToClipboard(spreadsheet, false),
  };
  const items = spreadsheet.isEditable ? [copyItem, ...listEditItems(spreadsheet)] : [copyItem];
  return (
    <MenuSheet title={formatArea(spreadsheet.selection.area)} items={items} onClose={onClose} />
  );
}

function listEditItems(spreadsheet: Spreadsheet): MenuItem[] {
  const { area } = spreadsheet.selection;
  const isRange = Boolean(spreadsheet.state.selectedArea);
  const hasMerges = spreadsheet.sheet.merges.some((merge) => areOverlapping(merge, area));
  const deleteItems = listBoundedDimensions(area).map((dimension) => ({
    icon: deleteIcon,
    label: texts.deleteLines[dimension](countLines(area, dimension)),
    isDestructive: true,
    onSelect: () => {
      const isDeleted = spreadsheet.edit((sheet, selection) =>
        deleteLines(sheet, dimension, ...getLineSpan(selection, dimension)),
      );
      if (isDeleted) offerUndo(spreadsheet, texts.deleted);
    },
  }));
  const items = [
    { icon: cutIcon, label: texts.cut, onSelect: () => copyToClipboard(spreadsheet, true) },
    {
      icon: pasteIcon,
      label: texts.paste,
      onSelect: () => void pasteFromClipboard(spreadsheet, false),
    },
    {
      icon: pasteValuesIcon,
      label: texts.pasteValues,
      onSelect: () => void pasteFromClipboard(spreadsheet, true),
    },
    isRange && {
      icon: fillIcon,
      label: texts.fillSeries,
      onSelect: () => fillSelection(spreadsheet),
    },
    {
      icon: clearIcon,
      label: texts.clearContents,
      onSelect: () => spreadsheet.edit(clearContents),
    },
    ...deleteItems,
    { icon: sortIcon, label: texts.panels.sort, onSelect: () => openPanel(spreadsheet, 'sort') },
    isRange &&
      !hasMerges && {
        icon: mergeIcon,
        label: texts.merge,
        onSelect: () => spreadsheet.edit(mergeCells),
      },
    hasMerges && {
      icon: unmergeIcon,
      label: texts.unmerge,
      onSelect: () => spreadsheet.edit(unmergeCells),
    },
    { icon: sizeIcon, label: texts.panels.size, onSelect: () => openPanel(spreadsheet, 'size') },
    {
      icon: clearFormatIcon,
      label: texts.clearFormats,
      onSelect: () => spreadsheet.edit(clearStyles),
    },
  ];
  return items.filter((item) => item !== false);
}
