import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';

import { changeDraft, commitDraft, insertIntoDraft } from '../commands/draft';
import { findValidation } from '../model/validation';
import { formatValueInput } from '../notation/values';
import type { Spreadsheet } from '../Spreadsheet';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import { findNamePrefix, searchFunctions } from './draftAnalysis';
import styles from './Footer.module.css';
import { FormulaBar } from './FormulaBar';
import { SheetTabs } from './SheetTabs';
import { StatusLine } from './StatusLine';
import { ActiveToolbar } from './Toolbars';

const MAX_SUGGESTIONS = 60;

interface Suggestion {
  label: string;
  onClick: () => void;
}

export function Footer(): ReactNode {
  const spreadsheet = useSpreadsheet();
  const functions = listFunctionSuggestions(spreadsheet);
  const choices = spreadsheet.isEditable ? listChoices(spreadsheet) : [];
  return (
    <div className={styles.footer}>
      <StatusLine />
      {choices.length > 0 && <Suggestions label={texts.choices} suggestions={choices} />}
      <FormulaBar />
      {functions.length > 0 ? (
        <Suggestions label={texts.suggestions} suggestions={functions} />
      ) : (
        <SheetTabs />
      )}
      {spreadsheet.isEditable && <ActiveToolbar />}
    </div>
  );
}

function Suggestions({
  label,
  suggestions,
}: {
  label: string;
  suggestions: Suggestion[];
}): ReactNode {
  return (
    <div role="group" aria-label={label} className={styles.chips}>
      {suggestions.slice(0, MAX_SUGGESTIONS).map((suggestion, index) => (
        <Chip key={index} {...suggestion} />
      ))}
    </div>
  );
}

function listFunctionSuggestions(spreadsheet: Spreadsheet): Suggestion[] {
  const { draft } = spreadsheet.state;
  const { language } = spreadsheet.notation;
  const prefix =
    draft && draft.referenceStart === undefined
      ? findNamePrefix(draft.text.slice(0, draft.caret))
      : undefined;
  // Right after the "=", the tabs stay if the user may want a cell of another sheet.
  if (prefix === undefined || (prefix === '' && spreadsheet.workbook.visibleSheets.length > 1))
    return [];
  return searchFunctions(prefix, language).map((names) => ({
    label: names[language],
    onClick: () => insertIntoDraft(spreadsheet, `${names[language]}(`, prefix.length),
  }));
}

/** Lists the values that the active cell's drop-down list offers. */
function listChoices(spreadsheet: Spreadsheet): Suggestion[] {
  const { sheet, selection, calculator, notation } = spreadsheet;
  const validation = findValidation(sheet, selection.active, calculator.getValue);
  if (validation?.type !== 'list') return [];
  return validation.operands.flat().map((value) => {
    const text = formatValueInput(value, sheet.getStyle(selection.active).numberFormat, notation);
    const enterValue = (): void => {
      changeDraft(spreadsheet, text, text.length);
      commitDraft(spreadsheet);
    };
    return { label: text.replace(/^'/, ''), onClick: enterValue };
  });
}
