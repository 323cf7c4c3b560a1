import type { EditHistory } from '@/components/EditorLayout';
import { showSnackbar } from '@/components/Snackbar';
import { commonTexts } from '@/localization/commonTexts';

import { copyCells, pasteCells } from '../edits/clipboard';
import { fillCells, findFillSource } from '../edits/fill';
import { EditRefusedError } from '../edits/restrictions';
import { applyStyle } from '../edits/styles';
import {
  formatArea,
  limitArea,
  limitWholeLines,
  spanPositions,
  type Area,
  type Dimension,
} from '../model/areas';
import type { CellStyle } from '../model/schema';
import { findFunction } from '../notation/vocabulary';
import type { PanelName, Spreadsheet } from '../Spreadsheet';
import { texts } from '../texts';
import { changeDraft, commitDraft, discardDraft, startTyping, stopTyping } from './draft';
import { goToCell } from './selection';

const PANELS_FOR_PROTECTED_SHEETS: PanelName[] = ['cells', 'view', 'sheet', 'rename'];

export type StyleToggle = 'isBold' | 'isItalic' | 'isUnderlined' | 'isStruck' | 'isWrapped';

export function openPanel(spreadsheet: Spreadsheet, panel: PanelName): void {
  if (spreadsheet.sheet.settings.isProtected && !PANELS_FOR_PROTECTED_SHEETS.includes(panel)) {
    showSnackbar(texts.refusals.protectedSheet);
  } else if (commitDraft(spreadsheet)) {
    stopTyping(spreadsheet);
    spreadsheet.update({ panel });
  }
}

/** Undo first discards what is being typed. */
export function getHistory(spreadsheet: Spreadsheet): EditHistory {
  const { undoManager } = spreadsheet.workbook;
  const { draft } = spreadsheet.state;
  const hasTyped = draft !== undefined && draft.text !== draft.initialText;
  return {
    canUndo: hasTyped || undoManager.canUndo(),
    canRedo: undoManager.canRedo(),
    undo: () => {
      discardDraft(spreadsheet);
      if (spreadsheet.isEditable && !hasTyped) undoManager.undo();
    },
    redo: () => {
      if (spreadsheet.isEditable && commitDraft(spreadsheet)) undoManager.redo();
    },
  };
}

export function offerUndo(spreadsheet: Spreadsheet, message: string): void {
  showSnackbar(message, {
    label: commonTexts.undo,
    onSelect: () => getHistory(spreadsheet).undo(),
  });
}

export function getActiveStyle({ sheet, selection }: Spreadsheet): CellStyle {
  return sheet.getStyle(selection.active);
}

export function formatSelection(spreadsheet: Spreadsheet, changes: CellStyle): void {
  spreadsheet.edit((sheet, area) => applyStyle(sheet, area, changes));
}

export function toggleStyle(spreadsheet: Spreadsheet, name: StyleToggle): void {
  formatSelection(spreadsheet, { [name]: !getActiveStyle(spreadsheet)[name] });
}

/** Continues the filled cells at the start of the selection through the empty ones. */
export function fillSelection(spreadsheet: Spreadsheet): void {
  spreadsheet.edit((sheet, selection) => {
    const area = limitWholeLines(selection, sheet.extent);
    const source = findFillSource(sheet, area);
    if (!source) throw new EditRefusedError('nothingToFill');
    fillCells(sheet, source, area);
  });
}

/** Copies the selection's first row or column into its other ones. */
export function copyFirstLine(spreadsheet: Spreadsheet, dimension: Dimension): void {
  spreadsheet.edit((sheet, area) => {
    const source =
      dimension === 'row' ? { ...area, bottom: area.top } : { ...area, right: area.left };
    pasteCells(sheet, area, copyCells(sheet, source, spreadsheet.calculator.getValue), false);
  });
}

/** Proposes the sum of the selection below it, or of the numbers next to the active cell. */
export function startSum(spreadsheet: Spreadsheet): void {
  if (!commitDraft(spreadsheet)) return;
  const { sheet, selection, state, notation } = spreadsheet;
  const selected = state.selectedArea ? limitArea(selection.area, sheet.extent) : undefined;
  if (selected) goToCell(spreadsheet, { row: selected.bottom + 1, column: selected.left });
  const area =
    selected ?? findNumberRun(spreadsheet, 'row') ?? findNumberRun(spreadsheet, 'column');
  const opening = `=${findFunction('SUM')?.[notation.language]}(`;
  const text = `${opening}${area ? formatArea(area) : ''})`;
  if (startTyping(spreadsheet)) changeDraft(spreadsheet, text, text.length - 1, opening.length);
}

function findNumberRun(
  { sheet, selection, calculator }: Spreadsheet,
  dimension: Dimension,
): Area | undefined {
  const { active } = selection;
  const last = active[dimension] - 1;
  let first = active[dimension];
  while (typeof calculator.getValue(sheet, { ...active, [dimension]: first - 1 }) === 'number')
    first -= 1;
  if (first > last) return undefined;
  return spanPositions({ ...active, [dimension]: first }, { ...active, [dimension]: last });
}
