import addIcon from '@material-design-icons/svg/filled/add.svg';
import menuIcon from '@material-design-icons/svg/filled/arrow_drop_down.svg';
import lockIcon from '@material-design-icons/svg/outlined/lock.svg';
import { useEffect, useRef, type ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';

import { commitDraft, isExpectingReference } from '../commands/draft';
import { openPanel } from '../commands/general';
import { showSheet } from '../commands/selection';
import { addSheet } from '../edits/sheets';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import styles from './Footer.module.css';

/** A tap shows a sheet, also to pick a reference. A tap on the current one opens its menu. */
export function SheetTabs(): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { workbook, isEditable } = spreadsheet;
  const currentId = spreadsheet.sheet.id;
  const tabsRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const tabs = tabsRef.current;
    const tab = tabs?.querySelector<HTMLElement>('[aria-pressed=true]');
    if (tabs && tab)
      tabs.scrollTo({ left: tab.offsetLeft - (tabs.clientWidth - tab.clientWidth) / 2 });
  }, [currentId]);

  const handleTap = (sheetId: string): void => {
    if (sheetId === currentId) {
      if (isEditable) openPanel(spreadsheet, 'sheet');
    } else if (isExpectingReference(spreadsheet) || commitDraft(spreadsheet)) {
      showSheet(spreadsheet, sheetId);
    }
  };

  return (
    <div ref={tabsRef} role="group" aria-label={texts.sheets} className={styles.chips}>
      {workbook.visibleSheets.map(({ id, name, settings }) => (
        <Chip
          key={id}
          label={name}
          icon={settings.isProtected ? lockIcon : undefined}
          trailingIcon={isEditable && id === currentId ? menuIcon : undefined}
          isSelected={id === currentId}
          onClick={() => handleTap(id)}
        />
      ))}
      <AddSheetButton />
    </div>
  );
}

export function AddSheetButton(): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { workbook } = spreadsheet;
  const appendSheet = (): void =>
    showSheet(
      spreadsheet,
      workbook.edit(() => addSheet(workbook, texts.sheetNamePrefix)),
    );
  if (!spreadsheet.isEditable) return null;
  return (
    <IconButton
      icon={addIcon}
      label={texts.addSheet}
      onClick={() => commitDraft(spreadsheet) && spreadsheet.reportRefusal(appendSheet)}
    />
  );
}
