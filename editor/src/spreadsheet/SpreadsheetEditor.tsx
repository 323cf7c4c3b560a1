import functionsIcon from '@material-design-icons/svg/filled/functions.svg';
import viewIcon from '@material-design-icons/svg/filled/push_pin.svg';
import sortIcon from '@material-design-icons/svg/filled/sort.svg';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { EditorLayout } from '@/components/EditorLayout';
import { useEditorSession } from '@/session/sessionContext';

import type { RunEngine } from './calculation/EngineWorker';
import { getHistory, openPanel } from './commands/general';
import { Footer } from './footer/Footer';
import { AddSheetButton } from './footer/SheetTabs';
import { Grid } from './grid/Grid';
import { OpenPanel } from './panels/OpenPanel';
import { Spreadsheet } from './Spreadsheet';
import { SpreadsheetContext, useSpreadsheet } from './spreadsheetContext';
import { texts } from './texts';

export function SpreadsheetEditor({ runEngine }: { runEngine: RunEngine }): ReactNode {
  const session = useEditorSession();
  const [spreadsheet] = useState(() => new Spreadsheet(session, runEngine));
  return (
    <SpreadsheetContext value={spreadsheet}>
      <SpreadsheetPage />
    </SpreadsheetContext>
  );
}

function SpreadsheetPage(): ReactNode {
  const spreadsheet = useSpreadsheet();
  const history = getHistory(spreadsheet);

  // Two co-editors can each delete one of the last two sheets.
  if (spreadsheet.workbook.visibleSheets.length === 0) {
    return (
      <EditorLayout history={history} footer={<AddSheetButton />}>
        <Banner message={texts.noSheets} />
      </EditorLayout>
    );
  }

  const viewItem = {
    icon: viewIcon,
    label: texts.panels.view,
    onSelect: () => openPanel(spreadsheet, 'view'),
  };
  const editItems = [
    { icon: sortIcon, label: texts.panels.sort, onSelect: () => openPanel(spreadsheet, 'sort') },
    {
      icon: functionsIcon,
      label: texts.panels.functions,
      onSelect: () => spreadsheet.update({ panel: 'functions' }),
    },
  ];
  return (
    <EditorLayout
      history={history}
      menuItems={spreadsheet.isEditable ? [...editItems, viewItem] : [viewItem]}
      footer={<Footer />}
    >
      <Grid key={spreadsheet.sheet.id} />
      <OpenPanel />
    </EditorLayout>
  );
}
