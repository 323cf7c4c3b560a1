import { range } from 'es-toolkit';
import { useEffect } from 'react';

import {
  copySelection,
  copyToClipboard,
  pasteFromClipboard,
  pasteIntoSelection,
} from '../commands/clipboard';
import { insertIntoDraft, startTyping } from '../commands/draft';
import { copyFirstLine, getHistory, toggleStyle } from '../commands/general';
import { goToCell, moveSelection, selectArea, type Direction } from '../commands/selection';
import { clearContents } from '../edits/cells';
import { deleteDrawing } from '../edits/charts';
import { MAX_ROW, spanLines } from '../model/areas';
import type { Spreadsheet } from '../Spreadsheet';

const ROWS_PER_PAGE = 15;

export const ARROW_DIRECTIONS: Record<string, Direction> = {
  ArrowUp: { dimension: 'row', step: -1 },
  ArrowDown: { dimension: 'row', step: 1 },
  ArrowLeft: { dimension: 'column', step: -1 },
  ArrowRight: { dimension: 'column', step: 1 },
};

type KeyCommands = Record<string, (spreadsheet: Spreadsheet, isShifted: boolean) => void>;

const PLAIN_COMMANDS: KeyCommands = {
  enter: (spreadsheet) => startTyping(spreadsheet),
  f2: (spreadsheet) => startTyping(spreadsheet),
  tab: (spreadsheet, isShifted) =>
    moveSelection(spreadsheet, { dimension: 'column', step: isShifted ? -1 : 1 }),
  home: (spreadsheet, isShifted) =>
    goToCell(spreadsheet, { ...spreadsheet.selection.active, column: 1 }, isShifted),
  pageup: (spreadsheet, isShifted) => moveByPage(spreadsheet, -1, isShifted),
  pagedown: (spreadsheet, isShifted) => moveByPage(spreadsheet, 1, isShifted),
  delete: deleteSelection,
  backspace: deleteSelection,
};

const CONTROL_COMMANDS: KeyCommands = {
  a: (spreadsheet) => selectArea(spreadsheet, spanLines('row', 1, MAX_ROW)),
  b: (spreadsheet) => toggleStyle(spreadsheet, 'isBold'),
  i: (spreadsheet) => toggleStyle(spreadsheet, 'isItalic'),
  u: (spreadsheet) => toggleStyle(spreadsheet, 'isUnderlined'),
  d: (spreadsheet) => copyFirstLine(spreadsheet, 'row'),
  r: (spreadsheet) => copyFirstLine(spreadsheet, 'column'),
  y: (spreadsheet) => getHistory(spreadsheet).redo(),
  z: (spreadsheet, isShifted) => getHistory(spreadsheet)[isShifted ? 'redo' : 'undo'](),
  home: (spreadsheet, isShifted) => goToCell(spreadsheet, { row: 1, column: 1 }, isShifted),
  end: (spreadsheet, isShifted) =>
    goToCell(spreadsheet, { ...spreadsheet.sheet.extent }, isShifted),
};

const IS_WEBKIT = navigator.vendor.startsWith('Apple');

/** WebKit needs selected or editable text for clipboard events, so these use the app's clipboard. */
const WEBKIT_CONTROL_COMMANDS: KeyCommands = {
  ...CONTROL_COMMANDS,
  c: (spreadsheet) => copyToClipboard(spreadsheet, false),
  x: (spreadsheet) => copyToClipboard(spreadsheet, true),
  v: (spreadsheet, isShifted) => void pasteFromClipboard(spreadsheet, isShifted),
};

/** Handles the keys and the clipboard shortcuts of a hardware keyboard while the grid has the focus. */
export function useHardwareKeys(spreadsheet: Spreadsheet): void {
  useEffect(() => {
    const listeners = new AbortController();
    let isShiftDown = false;
    const addListener = <Name extends keyof DocumentEventMap>(
      name: Name,
      handleEvent: (event: DocumentEventMap[Name]) => void,
    ): void => {
      const hasFocus = (): boolean => document.activeElement === spreadsheet.gridRef.current;
      document.addEventListener(name, (event) => hasFocus() && handleEvent(event), {
        signal: listeners.signal,
      });
    };
    const handleCopy = (event: ClipboardEvent): void => {
      event.preventDefault();
      const text = copySelection(spreadsheet, event.type === 'cut');
      if (text !== undefined) event.clipboardData?.setData('text/plain', text);
    };

    addListener('keydown', (event) => {
      isShiftDown = event.shiftKey;
      handleKey(spreadsheet, event);
    });
    addListener('copy', handleCopy);
    addListener('cut', handleCopy);
    addListener('paste', (event) => {
      event.preventDefault();
      pasteIntoSelection(
        spreadsheet,
        event.clipboardData?.getData('text/plain') ?? '',
        isShiftDown,
      );
    });
    return () => listeners.abort();
  }, [spreadsheet]);
}

function handleKey(spreadsheet: Spreadsheet, event: KeyboardEvent): void {
  // AltGr, which types € and @ on a German keyboard, is reported as Ctrl and Alt.
  const isControlDown = (event.ctrlKey || event.metaKey) && !event.altKey;
  const direction = ARROW_DIRECTIONS[event.key];
  const controlCommands = IS_WEBKIT ? WEBKIT_CONTROL_COMMANDS : CONTROL_COMMANDS;
  const runCommand = (isControlDown ? controlCommands : PLAIN_COMMANDS)[event.key.toLowerCase()];
  const leavesGrid =
    event.key === 'Tab' && event.shiftKey && spreadsheet.selection.active.column === 1;
  if (direction) {
    event.preventDefault();
    moveSelection(spreadsheet, direction, {
      isExtending: event.shiftKey,
      isJumping: isControlDown,
    });
  } else if (runCommand && !leavesGrid) {
    event.preventDefault();
    runCommand(spreadsheet, event.shiftKey);
  } else if (!isControlDown && event.key.length === 1) {
    // Whether a key reaches an input that gets the focus during keydown depends on the browser.
    event.preventDefault();
    if (startTyping(spreadsheet, '')) insertIntoDraft(spreadsheet, event.key);
  } else if (!isControlDown && event.key === 'Dead') {
    startTyping(spreadsheet, '');
  }
  if (spreadsheet.state.isInputFocused) spreadsheet.update({ usesHardwareKeys: true });
}

function moveByPage(spreadsheet: Spreadsheet, step: -1 | 1, isExtending: boolean): void {
  range(ROWS_PER_PAGE).forEach(() =>
    moveSelection(spreadsheet, { dimension: 'row', step }, { isExtending }),
  );
}

function deleteSelection(spreadsheet: Spreadsheet): void {
  const drawingId = spreadsheet.state.selectedDrawingId;
  spreadsheet.edit((sheet, area) =>
    drawingId ? deleteDrawing(sheet, drawingId) : clearContents(sheet, area),
  );
}
