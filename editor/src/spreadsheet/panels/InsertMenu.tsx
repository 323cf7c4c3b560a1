import leftIcon from '@material-design-icons/svg/filled/arrow_back.svg';
import belowIcon from '@material-design-icons/svg/filled/arrow_downward.svg';
import rightIcon from '@material-design-icons/svg/filled/arrow_forward.svg';
import aboveIcon from '@material-design-icons/svg/filled/arrow_upward.svg';
import chartIcon from '@material-design-icons/svg/filled/bar_chart.svg';
import functionIcon from '@material-design-icons/svg/filled/functions.svg';
import type { ReactNode } from 'react';

import { MenuSheet } from '@/components/MenuSheet';

import { insertChart } from '../commands/charts';
import { openPanel } from '../commands/general';
import { goToCell } from '../commands/selection';
import { insertLines } from '../edits/structure';
import { countLines, getLineSpan, listBoundedDimensions } from '../model/areas';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import type { PanelProps } from './panelProps';

const INSERTIONS = [
  { side: 'above', icon: aboveIcon, dimension: 'row', isAfter: false },
  { side: 'below', icon: belowIcon, dimension: 'row', isAfter: true },
  { side: 'left', icon: leftIcon, dimension: 'column', isAfter: false },
  { side: 'right', icon: rightIcon, dimension: 'column', isAfter: true },
] as const;

/** Inserts as many rows or columns as are selected. */
export function InsertMenu({ onClose }: PanelProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { area, active } = spreadsheet.selection;
  const lineItems = INSERTIONS.filter(({ dimension }) =>
    listBoundedDimensions(area).includes(dimension),
  ).map(({ side, icon, dimension, isAfter }) => {
    const [first, last] = getLineSpan(area, dimension);
    const count = countLines(area, dimension);
    const index = isAfter ? last + 1 : first;
    const insertAtSide = (): void => {
      const isInserted = spreadsheet.edit((sheet) =>
        insertLines(sheet, dimension, index, count, isAfter ? last : first),
      );
      if (isInserted) goToCell(spreadsheet, { ...active, [dimension]: index });
    };
    return { icon, label: texts.insertLines[side](count), onSelect: insertAtSide };
  });
  const items = [
    ...lineItems,
    { icon: chartIcon, label: texts.panels.chart, onSelect: () => insertChart(spreadsheet) },
    {
      icon: functionIcon,
      label: texts.function,
      onSelect: () => openPanel(spreadsheet, 'functions'),
    },
  ];
  return <MenuSheet title={texts.panels.insert} items={items} onClose={onClose} />;
}
