import type { Editor } from '@tiptap/core';
import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Dialog } from '@/components/Dialog';
import { Stepper } from '@/components/Stepper';

import { insertTable } from '../editing/insertion';
import { texts } from '../texts';
import styles from './bars.module.css';
import { closeAndRun } from './closeAndRun';

const ROW_COUNTS = range(1, 41);
const COLUMN_COUNTS = range(1, 13);

export function NewTableDialog(props: { editor: Editor; onClose: () => void }): ReactNode {
  const { editor, onClose } = props;
  const [rowCount, setRowCount] = useState(3);
  const [columnCount, setColumnCount] = useState(2);
  const { rows, columns } = texts.table;
  return (
    <Dialog
      title={texts.table.insert}
      confirmLabel={texts.insert}
      onCancel={onClose}
      onConfirm={() => closeAndRun(editor, onClose, insertTable(rowCount, columnCount))}
    >
      <div className={styles.labelledRow}>
        {columns}
        <Stepper
          label={columns}
          value={columnCount}
          steps={COLUMN_COUNTS}
          onChange={setColumnCount}
        />
      </div>
      <div className={styles.labelledRow}>
        {rows}
        <Stepper label={rows} value={rowCount} steps={ROW_COUNTS} onChange={setRowCount} />
      </div>
    </Dialog>
  );
}
