import linkIcon from '@material-design-icons/svg/filled/open_in_new.svg';
import infoIcon from '@material-design-icons/svg/outlined/info.svg';
import lockIcon from '@material-design-icons/svg/outlined/lock.svg';
import noteIcon from '@material-design-icons/svg/outlined/sticky_note_2.svg';
import warningIcon from '@material-design-icons/svg/outlined/warning_amber.svg';
import { round, sum } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';

import { findContentRestriction, MAX_CELL_COUNT } from '../edits/restrictions';
import { countCells, limitArea, listPositions, spanPositions } from '../model/areas';
import type { NumberFormat } from '../model/schema';
import { findValidation } from '../model/validation';
import { formatValue, getFormatKind, type FormatKind } from '../notation/numberFormats';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import { findOpenFunction, formatSignature } from './draftAnalysis';
import styles from './Footer.module.css';

/** Help for the formula being typed, the sum of a selection, or what is special about a cell. */
export function StatusLine(): ReactNode {
  const {
    state: { draft, selectedArea, selectedDrawingId },
    notation,
  } = useSpreadsheet();
  const openFunction = draft && findOpenFunction(draft.text.slice(0, draft.caret));
  const describesSelection = !draft && !selectedDrawingId;
  return (
    <div role="status" aria-label={texts.status} className={styles.status}>
      {openFunction && formatSignature(openFunction, notation.language)}
      {describesSelection && (selectedArea ? <SelectionSummary /> : <CellRemarks />)}
    </div>
  );
}

function SelectionSummary(): ReactNode {
  const { sheet, selection, calculator, notation } = useSpreadsheet();
  const area = limitArea(selection.area, sheet.extent);
  const positions =
    countCells(area) > MAX_CELL_COUNT ? sheet.listEntries('cells', area) : listPositions(area);
  const cells = positions
    .map((position) => ({ position, value: calculator.getValue(sheet, position) }))
    .filter(
      ({ position, value }) => value !== undefined && !sheet.getLine('row', position.row).isHidden,
    );
  const numericCells = cells.filter(({ value }) => typeof value === 'number');
  const total = sum(numericCells.map(({ value }) => Number(value)));
  const { numberFormat } = sheet.getStyle(numericCells[0]?.position ?? selection.active);
  const formats: Partial<Record<FormatKind, NumberFormat>> = {
    currency: numberFormat,
    percent: numberFormat,
    time: '[h]:mm',
  };
  const formatNumber = (number: number): string =>
    formatValue(
      Math.abs(number) < 1 ? number : round(number, 4),
      formats[getFormatKind(numberFormat)],
      notation,
    );
  const figures = [
    [texts.sum, formatNumber(total)],
    [texts.average, formatNumber(total / numericCells.length)],
    [texts.count, String(cells.length)],
  ];
  return figures.slice(numericCells.length > 0 ? 0 : -1).map(([label, figure]) => (
    <span key={label}>
      {label} <strong>{figure}</strong>
    </span>
  ));
}

function CellRemarks(): ReactNode {
  const {
    sheet,
    selection: { active },
    calculator,
    isEditable,
    session,
  } = useSpreadsheet();
  const { note, link } = sheet.getAnnotation(active) ?? {};
  const restriction = isEditable ? findContentRestriction(sheet, spanPositions(active)) : undefined;
  const value = calculator.getValue(sheet, active);
  const error = typeof value === 'object' ? value.error : undefined;
  const isUncomputed =
    calculator.getResult(sheet, active)?.isUncomputed || error === '#N/IMPL!' || error === '#NAME?';
  const uncomputedText = error ? texts.uncomputable : texts.uncomputed;
  const errorText = Object.entries(texts.errors).find(([name]) => name === error)?.[1];
  return (
    <>
      <Remark icon={warningIcon} text={isUncomputed ? uncomputedText : errorText} />
      <Remark icon={noteIcon} text={note} />
      <Remark icon={infoIcon} text={findValidation(sheet, active, calculator.getValue)?.prompt} />
      <Remark icon={lockIcon} text={restriction && texts.refusals[restriction]} />
      {link && (
        <Chip icon={linkIcon} label={texts.openLink} onClick={() => session.openLink(link)} />
      )}
    </>
  );
}

function Remark({ icon, text }: { icon: string; text: string | undefined }): ReactNode {
  if (!text) return null;
  return (
    <span className={styles.remark}>
      <Icon source={icon} size={16} />
      {text}
    </span>
  );
}
