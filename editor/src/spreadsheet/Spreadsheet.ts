import { createRef } from 'react';
import { createStore } from 'zustand';

import { showSnackbar } from '@/components/Snackbar';
import { language } from '@/localization/language';
import type { EditorSession } from '@/session/EditorSession';

import { Calculator } from './calculation/Calculator';
import type { RunEngine } from './calculation/EngineWorker';
import type { CopiedBlock } from './edits/clipboard';
import { EditRefusedError } from './edits/restrictions';
import { LayoutCache } from './grid/LayoutCache';
import { RowRevisions } from './grid/RowRevisions';
import { containsPosition, getTopLeft, type Area, type Position } from './model/areas';
import { includeMerges } from './model/regions';
import type { Sheet } from './model/Sheet';
import { Workbook } from './model/Workbook';
import type { Notation } from './notation/numberFormats';
import { texts } from './texts';

const PREVIEW_ZOOM = 0.75;

export type PanelName =
  | 'text'
  | 'fill'
  | 'border'
  | 'number'
  | 'cells'
  | 'insert'
  | 'sort'
  | 'size'
  | 'view'
  | 'functions'
  | 'chart'
  | 'sheet'
  | 'rename';

/** What the user is typing. The cell is named by its key, so it follows a co-editor's changes. */
export interface Draft {
  sheetId: string;
  cellKey: string;
  initialText: string;
  text: string;
  caret: number;
  /** The draft started from the cell's content, so arrow keys move the caret, not the selection. */
  isEditingInPlace: boolean;
  /** Where the reference before the caret starts, if a tap inserted it. The next tap replaces it. */
  referenceStart?: number;
}

export interface ViewState {
  /** Increases when the document or a result changes. */
  revision: number;
  sheetId?: string;
  activeKey: string;
  /** A stored area. Undefined if only the active cell is selected. */
  selectedArea?: string;
  selectedDrawingId?: string;
  /** The grid scrolls to each new object. */
  revealedPosition?: Position;
  /** The area that a drag of the fill handle would fill. */
  fillTarget?: Area;
  draft?: Draft;
  isInputFocused: boolean;
  /** Typing started with a hardware key, so the focus returns to the grid after each cell. */
  usesHardwareKeys?: boolean;
  panel?: PanelName;
  zoom: number;
}

export interface CopiedCells {
  /** What went to the system clipboard. If that is still there, a paste uses `block`. */
  text: string;
  block: CopiedBlock;
  cutSource?: { sheetId: string; storedArea: string };
}

/** One user's view of a workbook. The functions in ./commands act on it. */
export class Spreadsheet {
  readonly workbook: Workbook;
  readonly calculator: Calculator;
  readonly layouts: LayoutCache;
  readonly rowRevisions: RowRevisions;
  readonly store = createStore<ViewState>(() => ({
    revision: 0,
    activeKey: '1,1',
    isInputFocused: false,
    zoom: 1,
  }));
  readonly gridRef = createRef<HTMLDivElement>();
  readonly inputRef = createRef<HTMLTextAreaElement>();
  copiedCells?: CopiedCells;
  private pendingFrame = 0;

  constructor(
    readonly session: EditorSession,
    runEngine: RunEngine,
  ) {
    this.workbook = new Workbook(session.document);
    this.layouts = new LayoutCache(this.workbook);
    this.rowRevisions = new RowRevisions(this.workbook);
    this.calculator = new Calculator(this.workbook, runEngine, {
      onResults: (changedKeys) => {
        this.rowRevisions.invalidate(changedKeys);
        this.refresh();
      },
      isEditable: () => this.isEditable,
    });
    this.workbook.subscribe(({ isLocal, affectsSheets }) =>
      isLocal || affectsSheets ? this.refresh() : this.scheduleRefresh(),
    );
    document.fonts.addEventListener('loadingdone', () => {
      this.layouts.clear();
      this.scheduleRefresh();
    });
    this.update({
      sheetId: this.workbook.visibleSheets[0]?.id,
      activeKey: this.workbook.visibleSheets[0]?.getKey({ row: 1, column: 1 }) ?? '',
      zoom: session.mode === 'preview' ? PREVIEW_ZOOM : 1,
    });
  }

  get state(): ViewState {
    return this.store.getState();
  }

  get isEditable(): boolean {
    return this.session.store.getState().access === 'edit';
  }

  get notation(): Notation {
    return { language, isDate1904: this.workbook.settings.isDate1904 };
  }

  /** The sheet on screen. If a co-editor deleted it, the first one takes over. */
  get sheet(): Sheet {
    const sheet = this.workbook.findSheet(this.state.sheetId) ?? this.workbook.visibleSheets[0];
    if (!sheet) throw new Error('The workbook has no visible sheet');
    return sheet;
  }

  get selection(): { active: Position; area: Area } {
    const { sheet, state } = this;
    const area = state.selectedArea ? sheet.resolveArea(state.selectedArea) : undefined;
    const [rowId = '1', columnId = '1'] = state.activeKey.split(',');
    const position = sheet.findPosition(state.activeKey) ?? {
      row: sheet.axes.row.findStart(rowId),
      column: sheet.axes.column.findStart(columnId),
    };
    const activeArea = sheet.getCellArea(
      area && !containsPosition(area, position) ? getTopLeft(area) : position,
    );
    return { active: getTopLeft(activeArea), area: includeMerges(sheet, area ?? activeArea) };
  }

  update(changes: Partial<ViewState>): void {
    this.store.setState(changes);
  }

  /** Applies an edit to the selection as one undo step, or tells the user why it was refused. */
  edit(applyEdit: (sheet: Sheet, area: Area) => void): boolean {
    if (!this.isEditable) return false;
    return this.reportRefusal(() =>
      this.workbook.edit(() => applyEdit(this.sheet, this.selection.area)),
    );
  }

  /** Returns whether `runAction` ran without a refusal. */
  reportRefusal(runAction: () => void): boolean {
    try {
      runAction();
      return true;
    } catch (error) {
      if (!(error instanceof EditRefusedError)) throw error;
      showSnackbar(texts.refusals[error.reason]);
      return false;
    }
  }

  private refresh(): void {
    this.update({ revision: this.state.revision + 1 });
  }

  /** The updates of a whole class are drawn once per frame. */
  private scheduleRefresh(): void {
    cancelAnimationFrame(this.pendingFrame);
    this.pendingFrame = requestAnimationFrame(() => this.refresh());
  }
}
