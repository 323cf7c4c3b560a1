import { useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';

import { BottomSheet } from '@/components/BottomSheet';
import { MenuRow } from '@/components/MenuSheet';
import { TextField } from '@/components/TextField';

import { insertFunction } from '../commands/draft';
import { searchFunctions } from '../footer/draftAnalysis';
import { PARAMETERS } from '../notation/signatures';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import type { PanelProps } from './panelProps';
import styles from './Panels.module.css';

export function FunctionPanel({ onClose }: PanelProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { language } = spreadsheet.notation;
  const [query, setQuery] = useState('');
  const functions = searchFunctions('', language).filter((names) =>
    names[language].includes(query.trim().toUpperCase()),
  );
  return (
    <BottomSheet title={texts.panels.functions} onClose={onClose}>
      <TextField
        type="search"
        label={texts.searchFunctions}
        value={query}
        onChange={setQuery}
        autoCorrect="off"
      />
      <div className={styles.functionList}>
        {functions.length === 0 && <p className={styles.emptyList}>{texts.noFunctions}</p>}
        {functions.map((names) => (
          <MenuRow
            key={names.en}
            label={names[language]}
            description={PARAMETERS.get(names.en)?.[language]}
            onSelect={() => {
              flushSync(onClose);
              insertFunction(spreadsheet, names[language]);
            }}
          />
        ))}
      </div>
    </BottomSheet>
  );
}
