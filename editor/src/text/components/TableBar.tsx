import leftIcon from '@material-design-icons/svg/filled/arrow_back.svg';
import downIcon from '@material-design-icons/svg/filled/arrow_downward.svg';
import rightIcon from '@material-design-icons/svg/filled/arrow_forward.svg';
import upIcon from '@material-design-icons/svg/filled/arrow_upward.svg';
import mergeIcon from '@material-design-icons/svg/filled/call_merge.svg';
import splitIcon from '@material-design-icons/svg/filled/call_split.svg';
import deleteIcon from '@material-design-icons/svg/filled/delete.svg';
import expandIcon from '@material-design-icons/svg/filled/expand_less.svg';
import tableIcon from '@material-design-icons/svg/filled/table_chart.svg';
import rowIcon from '@material-design-icons/svg/filled/table_rows.svg';
import columnIcon from '@material-design-icons/svg/filled/view_column.svg';
import type { Command, Editor } from '@tiptap/core';
import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';

import { runDeletion } from '../editing/lockedContentGuard';
import { deleteColumn, deleteRow, mergeWithNextCell } from '../editing/tables';
import { texts } from '../texts';
import { ContextRow } from './ContextRow';

type Action = [icon: string, label: string, command: Command];

const { table: labels } = texts;

const EDITING_ACTIONS: Action[] = [
  [downIcon, labels.addRowAfter, ({ commands }) => commands.addRowAfter()],
  [upIcon, labels.addRowBefore, ({ commands }) => commands.addRowBefore()],
  [rightIcon, labels.addColumnAfter, ({ commands }) => commands.addColumnAfter()],
  [leftIcon, labels.addColumnBefore, ({ commands }) => commands.addColumnBefore()],
  [mergeIcon, labels.mergeRight, mergeWithNextCell('horiz')],
  [mergeIcon, labels.mergeDown, mergeWithNextCell('vert')],
  [splitIcon, labels.splitCell, ({ commands }) => commands.splitCell()],
];

const DELETING_ACTIONS: Action[] = [
  [rowIcon, labels.deleteRow, deleteRow],
  [columnIcon, labels.deleteColumn, deleteColumn],
  [deleteIcon, labels.deleteTable, ({ commands }) => commands.deleteTable()],
];

function listMenuItems(editor: Editor): MenuItem[] {
  const possibleActions = EDITING_ACTIONS.filter(([, , command]) => editor.can().command(command));
  return [
    ...possibleActions.map(([icon, label, command]) => ({
      icon,
      label,
      onSelect: () => editor.commands.command(command),
    })),
    ...DELETING_ACTIONS.map(([icon, label, command]) => ({
      icon,
      label,
      isDestructive: true,
      onSelect: () => runDeletion(editor, command),
    })),
  ];
}

export function TableBar({ editor }: { editor: Editor }): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <ContextRow icon={tableIcon} label={labels.title}>
      <Chip label={labels.edit} trailingIcon={expandIcon} onClick={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MenuSheet
          title={labels.edit}
          items={listMenuItems(editor)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ContextRow>
  );
}
