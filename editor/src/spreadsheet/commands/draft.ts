/** Typing into a cell. The text stays a draft until it is committed. */
import { flushSync } from 'react-dom';

import { showSnackbar } from '@/components/Snackbar';

import { enterCellInput, formatCellInput, parseCellInput, type CellInput } from '../edits/input';
import { requireEditableContent } from '../edits/restrictions';
import { formatArea, getTopLeft, spanPositions, type Area, type Position } from '../model/areas';
import type { Sheet } from '../model/Sheet';
import { formatSheetPrefix, resolveReference } from '../model/storedFormulas';
import { findValidation, isValueAllowed } from '../model/validation';
import type { Spreadsheet } from '../Spreadsheet';
import { texts } from '../texts';
import { goToCell, selectArea } from './selection';

/** Starts a draft for the active cell, with its content or with `text`. */
export function startDraft(spreadsheet: Spreadsheet, text?: string): boolean {
  const { sheet, selection, notation } = spreadsheet;
  const requireEditable = (): void =>
    requireEditableContent(sheet, spanPositions(selection.active));
  if (!spreadsheet.isEditable || !spreadsheet.reportRefusal(requireEditable)) return false;
  const initialText = formatCellInput(sheet, selection.active, notation);
  const draft = {
    sheetId: sheet.id,
    cellKey: sheet.getKey(selection.active),
    initialText,
    text: text ?? initialText,
  };
  spreadsheet.update({
    draft: { ...draft, caret: draft.text.length, isEditingInPlace: text === undefined },
    revealedPosition: selection.active,
    selectedDrawingId: undefined,
  });
  return true;
}

/** Phones open the keyboard only if the focus moves during the user's tap, so this is synchronous. */
export function startTyping(spreadsheet: Spreadsheet, text?: string): boolean {
  const hasDraft = flushSync(
    () => Boolean(spreadsheet.state.draft) || startDraft(spreadsheet, text),
  );
  if (hasDraft) spreadsheet.inputRef.current?.focus({ preventScroll: true });
  return hasDraft;
}

export function stopTyping(spreadsheet: Spreadsheet): void {
  spreadsheet.gridRef.current?.focus({ preventScroll: true });
}

export function changeDraft(
  spreadsheet: Spreadsheet,
  text: string,
  caret: number,
  referenceStart?: number,
): void {
  if (!spreadsheet.state.draft) startDraft(spreadsheet);
  const { draft } = spreadsheet.state;
  if (draft) spreadsheet.update({ draft: { ...draft, text, caret, referenceStart } });
}

/** Replaces the `replacedLength` characters before the caret. */
export function insertIntoDraft(
  spreadsheet: Spreadsheet,
  insertion: string,
  replacedLength = 0,
  isReference = false,
): void {
  const { text = '', caret = 0 } = spreadsheet.state.draft ?? {};
  const start = caret - replacedLength;
  const changedText = text.slice(0, start) + insertion + text.slice(caret);
  changeDraft(spreadsheet, changedText, start + insertion.length, isReference ? start : undefined);
}

export function insertFunction(spreadsheet: Spreadsheet, name: string): void {
  if (!startTyping(spreadsheet, '=')) return;
  if (!spreadsheet.state.draft?.text.startsWith('=')) changeDraft(spreadsheet, '=', 1);
  insertIntoDraft(spreadsheet, `${name}(`);
}

export function isExpectingReference({ state: { draft } }: Spreadsheet): boolean {
  if (!draft?.text.startsWith('=')) return false;
  return (
    draft.referenceStart !== undefined ||
    /[=(;,+\-*/^&<>:]\s*$/.test(draft.text.slice(0, draft.caret))
  );
}

/** Returns the cells of the reference that the last tap inserted, if they are on screen. */
export function findPointedArea({
  state: { draft },
  workbook,
  sheet,
}: Spreadsheet): Area | undefined {
  const draftSheet = workbook.findSheet(draft?.sheetId);
  if (!draftSheet || draft?.referenceStart === undefined) return undefined;
  const target = resolveReference(draft.text.slice(draft.referenceStart, draft.caret), draftSheet);
  return target?.sheet === sheet ? target.area : undefined;
}

/** Handles a tap or drag over `area`: it becomes a reference in the formula, or the selection. */
export function pointAtArea(spreadsheet: Spreadsheet, area: Area, active = getTopLeft(area)): void {
  const {
    sheet,
    state: { draft },
  } = spreadsheet;
  if (draft && isExpectingReference(spreadsheet)) {
    const start = draft.referenceStart ?? draft.caret;
    const needsPrefix = sheet.id !== draft.sheetId && draft.text[start - 1] !== ':';
    const prefix = needsPrefix ? formatSheetPrefix(sheet.name) : '';
    insertIntoDraft(spreadsheet, prefix + formatArea(area), draft.caret - start, true);
  } else if (commitDraft(spreadsheet)) {
    selectArea(spreadsheet, area, active);
  }
}

/** Returns false, tells the user why and keeps the draft if the cell does not accept it. */
export function commitDraft(spreadsheet: Spreadsheet): boolean {
  const { draft } = spreadsheet.state;
  if (!draft) return true;
  const sheet = spreadsheet.workbook.findSheet(draft.sheetId);
  const position = sheet?.findPosition(draft.cellKey);
  if (draft.text !== draft.initialText && spreadsheet.isEditable) {
    if (!sheet || !position) {
      startDraft(spreadsheet, draft.text);
      showSnackbar(texts.cellDeleted);
      return false;
    }
    if (!writeDraft(spreadsheet, sheet, position, draft.text)) return false;
  }
  discardDraft(spreadsheet);
  return true;
}

/** Before the editor closes, an unfinished formula is kept as text. */
export function commitDraftOrText(spreadsheet: Spreadsheet): void {
  const text = spreadsheet.state.draft?.text;
  if (commitDraft(spreadsheet) || !text?.startsWith('=')) return;
  changeDraft(spreadsheet, `'${text}`, 0);
  commitDraft(spreadsheet);
}

/** Also returns to the draft's cell after references were picked on another sheet. */
export function discardDraft(spreadsheet: Spreadsheet): void {
  const { draft, sheetId } = spreadsheet.state;
  spreadsheet.update({ draft: undefined });
  const position =
    draft && spreadsheet.workbook.findSheet(draft.sheetId)?.findPosition(draft.cellKey);
  if (position && draft.sheetId !== sheetId) {
    spreadsheet.update({ sheetId: draft.sheetId });
    goToCell(spreadsheet, position);
  }
}

function writeDraft(
  spreadsheet: Spreadsheet,
  sheet: Sheet,
  position: Position,
  text: string,
): boolean {
  let input: CellInput = { content: undefined };
  const isParsed = spreadsheet.reportRefusal(() => {
    input = parseCellInput(sheet, position, text, spreadsheet.notation);
  });
  const { content } = input;
  const validation = findValidation(sheet, position, spreadsheet.calculator.getValue);
  const isConstant = content !== undefined && typeof content !== 'object';
  if (validation && isConstant && !isValueAllowed(validation, content)) {
    showSnackbar(validation.errorMessage ?? texts.valueNotAllowed);
    return false;
  }
  return isParsed && spreadsheet.edit(() => enterCellInput(sheet, position, input));
}
