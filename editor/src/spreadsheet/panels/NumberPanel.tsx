import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { BottomSheet, SheetSection } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { Stepper } from '@/components/Stepper';

import { formatSelection, getActiveStyle } from '../commands/general';
import {
  countDecimals,
  FORMAT_KINDS,
  formatValue,
  getFormatKind,
  NUMBER_FORMATS,
  setDecimals,
} from '../notation/numberFormats';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import type { PanelProps } from './panelProps';
import styles from './Panels.module.css';

const DECIMAL_COUNTS = range(11);
const EXAMPLE_NUMBER = 1234.5;

export function NumberPanel({ onClose }: PanelProps): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { sheet, selection, calculator, notation } = spreadsheet;
  const { numberFormat } = getActiveStyle(spreadsheet);
  const currentKind = getFormatKind(numberFormat);
  const value = calculator.getValue(sheet, selection.active);
  const example = typeof value === 'number' ? value : EXAMPLE_NUMBER;
  return (
    <BottomSheet title={texts.panels.number} onClose={onClose}>
      <output aria-label={texts.example} className={styles.example}>
        {formatValue(example, numberFormat, notation)}
      </output>
      <SheetSection label={texts.format}>
        {FORMAT_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={texts.formats[kind]}
            isSelected={kind === currentKind}
            onClick={() => formatSelection(spreadsheet, { numberFormat: NUMBER_FORMATS[kind] })}
          />
        ))}
      </SheetSection>
      {!['date', 'time', 'text'].includes(currentKind) && (
        <SheetSection label={texts.decimals}>
          <Stepper
            label={texts.decimals}
            value={countDecimals(example, numberFormat)}
            steps={DECIMAL_COUNTS}
            onChange={(count) =>
              formatSelection(spreadsheet, {
                numberFormat: setDecimals(numberFormat, count, notation.language),
              })
            }
          />
        </SheetSection>
      )}
    </BottomSheet>
  );
}
