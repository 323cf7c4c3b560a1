import type { ComponentType, ReactNode } from 'react';

import type { PanelName } from '../Spreadsheet';
import { useSpreadsheet } from '../spreadsheetContext';
import { BorderPanel } from './BorderPanel';
import { CellMenu } from './CellMenu';
import { ChartPanel } from './ChartPanel';
import { FunctionPanel } from './FunctionPanel';
import { InsertMenu } from './InsertMenu';
import { SizePanel, ViewPanel } from './LayoutPanels';
import { NumberPanel } from './NumberPanel';
import type { PanelProps } from './panelProps';
import { RenameDialog, SheetMenu } from './SheetMenu';
import { SortPanel } from './SortPanel';
import { FillPanel, TextPanel } from './TextPanel';

const PANELS: Record<PanelName, ComponentType<PanelProps>> = {
  text: TextPanel,
  fill: FillPanel,
  border: BorderPanel,
  number: NumberPanel,
  cells: CellMenu,
  insert: InsertMenu,
  sort: SortPanel,
  size: SizePanel,
  view: ViewPanel,
  functions: FunctionPanel,
  chart: ChartPanel,
  sheet: SheetMenu,
  rename: RenameDialog,
};
const READER_PANELS: PanelName[] = ['cells', 'view'];

export function OpenPanel(): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { panel } = spreadsheet.state;
  if (!panel) return null;
  if (!spreadsheet.isEditable && !READER_PANELS.includes(panel)) return null;
  const Panel = PANELS[panel];
  return <Panel onClose={() => spreadsheet.update({ panel: undefined })} />;
}
