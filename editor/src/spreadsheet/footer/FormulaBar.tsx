import checkIcon from '@material-design-icons/svg/filled/check.svg';
import closeIcon from '@material-design-icons/svg/filled/close.svg';
import {
  useEffect,
  useLayoutEffect,
  type ChangeEvent,
  type ClipboardEvent,
  type KeyboardEvent,
  type ReactNode,
} from 'react';

import { IconButton } from '@/components/IconButton';
import { useBackHandler, useCommitHandler } from '@/session/backNavigation';

import { pasteIntoSelection } from '../commands/clipboard';
import {
  changeDraft,
  commitDraft,
  commitDraftOrText,
  discardDraft,
  insertIntoDraft,
  startDraft,
  stopTyping,
} from '../commands/draft';
import { moveSelection, type Direction } from '../commands/selection';
import { formatCellInput } from '../edits/input';
import { findContentRestriction } from '../edits/restrictions';
import { ARROW_DIRECTIONS } from '../grid/useHardwareKeys';
import { formatPosition, spanPositions } from '../model/areas';
import type { Spreadsheet } from '../Spreadsheet';
import { useSpreadsheet } from '../spreadsheetContext';
import { texts } from '../texts';
import { splitDraft } from './draftAnalysis';
import styles from './FormulaBar.module.css';

export function FormulaBar(): ReactNode {
  const spreadsheet = useSpreadsheet();
  const { sheet, selection, state, isEditable, inputRef } = spreadsheet;
  const { draft, isInputFocused, activeKey } = state;
  const text = draft?.text ?? formatCellInput(sheet, selection.active, spreadsheet.notation);
  const isReadOnly =
    !isEditable ||
    (!draft && Boolean(findContentRestriction(sheet, spanPositions(selection.active))));
  useCommitHandler(() => commitDraftOrText(spreadsheet));
  useBackHandler(() => {
    commitDraftOrText(spreadsheet);
    stopTyping(spreadsheet);
  }, isInputFocused);

  // The system can end an app in the background. Leaving the input commits a typed value.
  useEffect(() => {
    const leaveInput = (): void => inputRef.current?.blur();
    document.addEventListener('visibilitychange', leaveInput);
    return () => document.removeEventListener('visibilitychange', leaveInput);
  }, [inputRef]);

  useLayoutEffect(() => {
    const input = inputRef.current;
    if (!input || !isInputFocused) return;
    // The keyboard stays open from cell to cell, and typing replaces the new cell's content.
    if (!draft) input.select();
    else if (input.selectionEnd !== draft.caret) input.setSelectionRange(draft.caret, draft.caret);
  }, [inputRef, isInputFocused, draft, activeKey, text]);

  return (
    <div className={styles.bar}>
      <button
        type="button"
        className={styles.functions}
        aria-label={texts.panels.functions}
        disabled={isReadOnly}
        onMouseDown={(event) => event.preventDefault()}
        onClick={() => spreadsheet.update({ panel: 'functions' })}
      >
        fx
      </button>
      <div className={styles.field}>
        <div aria-hidden className={styles.highlights}>
          {splitDraft(text).map((part, index) => (
            <span key={index} style={{ color: part.color }}>
              {part.text}
            </span>
          ))}{' '}
        </div>
        <textarea
          ref={inputRef}
          rows={1}
          value={text}
          readOnly={isReadOnly}
          aria-label={texts.cellContent(formatPosition(selection.active))}
          placeholder={isReadOnly ? '' : texts.placeholder}
          autoCapitalize="off"
          autoComplete="off"
          autoCorrect="off"
          spellCheck={false}
          enterKeyHint="enter"
          onFocus={() => {
            spreadsheet.update({ isInputFocused: true, usesHardwareKeys: false });
            if (!spreadsheet.state.draft) startDraft(spreadsheet);
          }}
          onBlur={() => {
            spreadsheet.update({ isInputFocused: false });
            // A formula stays open, since the user may close the keyboard to pick a reference.
            if (!spreadsheet.state.draft?.text.startsWith('=')) commitDraft(spreadsheet);
          }}
          onChange={(event) => handleChange(spreadsheet, event)}
          onSelect={({ currentTarget: { value, selectionEnd } }) => {
            const current = spreadsheet.state.draft;
            if (current?.text === value && current.caret !== selectionEnd)
              changeDraft(spreadsheet, value, selectionEnd);
          }}
          onKeyDown={(event) => handleKey(spreadsheet, event)}
          onPaste={(event) => handlePaste(spreadsheet, event)}
        />
      </div>
      {(draft ?? (isInputFocused && isEditable)) && (
        <>
          <IconButton
            icon={closeIcon}
            label={texts.discardInput}
            onClick={() => cancelInput(spreadsheet)}
          />
          <span className={styles.confirm}>
            <IconButton
              icon={checkIcon}
              label={texts.confirmInput}
              onClick={() => commitDraft(spreadsheet) && stopTyping(spreadsheet)}
            />
          </span>
        </>
      )}
    </div>
  );
}

function cancelInput(spreadsheet: Spreadsheet): void {
  discardDraft(spreadsheet);
  stopTyping(spreadsheet);
}

function commitAndMove(spreadsheet: Spreadsheet, direction: Direction): void {
  if (!commitDraft(spreadsheet)) return;
  moveSelection(spreadsheet, direction);
  if (spreadsheet.state.usesHardwareKeys) stopTyping(spreadsheet);
}

function handleChange(
  spreadsheet: Spreadsheet,
  { target, nativeEvent }: ChangeEvent<HTMLTextAreaElement>,
): void {
  // Android keyboards report Enter after a composed word only as input, not as a key.
  const isEnter = nativeEvent instanceof InputEvent && nativeEvent.inputType === 'insertLineBreak';
  if (isEnter) commitAndMove(spreadsheet, { dimension: 'row', step: 1 });
  else changeDraft(spreadsheet, target.value, target.selectionEnd);
}

/** A table that is pasted into an empty bar goes into the cells. */
function handlePaste(spreadsheet: Spreadsheet, event: ClipboardEvent): void {
  const text = event.clipboardData.getData('text/plain');
  if (spreadsheet.state.draft?.text || !/[\t\n]/.test(text)) return;
  event.preventDefault();
  cancelInput(spreadsheet);
  pasteIntoSelection(spreadsheet, text, false);
}

function handleKey(spreadsheet: Spreadsheet, event: KeyboardEvent): void {
  if (event.nativeEvent.isComposing) return;
  const { draft, usesHardwareKeys } = spreadsheet.state;
  const step = event.shiftKey ? -1 : 1;
  const isOverwriting =
    usesHardwareKeys && draft && !draft.text.startsWith('=') && !draft.isEditingInPlace;
  const directions: Record<string, Direction> = {
    ...((isOverwriting || !draft) && ARROW_DIRECTIONS),
    Enter: { dimension: 'row', step },
    Tab: { dimension: 'column', step },
  };
  const direction = directions[event.key];
  if (!direction && event.key !== 'Escape') return;
  event.preventDefault();
  // The grid would handle the same key again once it has the focus.
  event.stopPropagation();
  if (!direction) cancelInput(spreadsheet);
  else if (event.key === 'Enter' && event.altKey) insertIntoDraft(spreadsheet, '\n');
  else commitAndMove(spreadsheet, direction);
}
