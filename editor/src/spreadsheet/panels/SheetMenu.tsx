import leftIcon from '@material-design-icons/svg/filled/arrow_back.svg';
import rightIcon from '@material-design-icons/svg/filled/arrow_forward.svg';
import deleteIcon from '@material-design-icons/svg/filled/delete.svg';
import renameIcon from '@material-design-icons/svg/filled/edit.svg';
import { useState, type ReactNode } from 'react';

import { Dialog } from '@/components/Dialog';
import { MenuSheet } from '@/components/MenuSheet';
import { TextField } from '@/components/TextField';

import { offerUndo, openPanel } from '../commands/general';
import { deleteSheet, findSheetNameProblem, moveSheet, renameSheet } from '../edits/sheets';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import type { PanelProps } from './panelProps';

export function SheetMenu({ onClose }: PanelProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { sheet, workbook } = spreadsheet;
  const items = [
    { icon: renameIcon, label: texts.rename, onSelect: () => openPanel(spreadsheet, 'rename') },
    {
      icon: leftIcon,
      label: texts.moveLeft,
      isDisabled: sheet === workbook.visibleSheets[0],
      onSelect: () => spreadsheet.edit(() => moveSheet(sheet, -1)),
    },
    {
      icon: rightIcon,
      label: texts.moveRight,
      isDisabled: sheet === workbook.visibleSheets.at(-1),
      onSelect: () => spreadsheet.edit(() => moveSheet(sheet, 1)),
    },
    {
      icon: deleteIcon,
      label: texts.deleteSheet,
      isDestructive: true,
      onSelect: () =>
        spreadsheet.edit(deleteSheet) && offerUndo(spreadsheet, texts.sheetDeleted(sheet.name)),
    },
  ];
  return <MenuSheet title={sheet.name} items={items} onClose={onClose} />;
}

export function RenameDialog({ onClose }: PanelProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const [input, setInput] = useState(spreadsheet.sheet.name);
  const name = input.trim().normalize();
  const problem = findSheetNameProblem(spreadsheet.sheet, name);
  const confirmName = (): void => {
    if (problem) return;
    onClose();
    spreadsheet.edit((sheet) => renameSheet(sheet, name));
  };
  return (
    <Dialog
      title={texts.renameSheet}
      confirmLabel={texts.rename}
      onConfirm={confirmName}
      onCancel={onClose}
    >
      <TextField
        label={texts.sheetName}
        value={input}
        error={problem && texts.sheetNameProblems[problem]}
        onChange={setInput}
        onFocus={(event) => event.target.select()}
      />
    </Dialog>
  );
}
