import { delay, isEqual } from 'es-toolkit';

import type { Position } from '../model/areas';
import type { ValueReader } from '../model/regions';
import { isFormula, isRichText } from '../model/schema';
import { AXIS_MAP_NAMES, type MapName, type Sheet } from '../model/Sheet';
import type { Workbook, WorkbookChange } from '../model/Workbook';
import {
  describeAllCells,
  describeCells,
  describeWorkbook,
  getConditionalLimit,
  listFormulaPatterns,
} from './engineInput';
import type { RunEngine } from './EngineWorker';
import type { CellResult, EngineRequest } from './protocol';

const BASE_TIMEOUT_MS = 5000;
const TIMEOUT_MS_PER_CELL = 0.3;
const MAX_EXCLUDED_PATTERNS = 8;
/** Hidden rows count, because SUBTOTAL skips them. */
const RELOADING_MAP_NAMES: MapName[] = [...AXIS_MAP_NAMES, 'rowProperties'];

interface CalculatorCallbacks {
  /** `changedKeys` is undefined if any result may have changed. */
  onResults: (changedKeys?: string[]) => void;
  isEditable: () => boolean;
}

/** Keeps the results of a workbook's formulas and conditional formats up to date. */
export class Calculator {
  /** By sheet id and cell key, so that they stay in place while a new layout is calculated. */
  private results: Map<string, Map<string, CellResult>> | undefined;
  private changedKeys = new Map<Sheet, Set<string>>();
  private needsReload = true;
  private hasLocalEdits = false;
  private conditionalLimits: Position[] = [];
  private timeoutMs = BASE_TIMEOUT_MS;
  private readonly excludedPatterns = new Set<string>();
  private isCalculating = false;
  private pendingWork: Promise<void> = Promise.resolve();

  constructor(
    private readonly workbook: Workbook,
    private readonly runEngine: RunEngine,
    private readonly callbacks: CalculatorCallbacks,
  ) {
    workbook.subscribe((change) => this.handleChange(change));
    this.scheduleWork();
  }

  /** Until the first calculation, formulas show the results that the file holds. */
  readonly getValue: ValueReader = (sheet, position) => {
    const content = sheet.getContent(position);
    if (content !== undefined && !isFormula(content))
      return isRichText(content) ? content.text : content;
    return this.results ? this.getResult(sheet, position)?.value : sheet.getStoredValue(position);
  };

  get isStarting(): boolean {
    return this.results === undefined;
  }

  getResult(sheet: Sheet, position: Position): CellResult | undefined {
    return this.results?.get(sheet.id)?.get(sheet.getKey(position));
  }

  /** Resolves when every change so far is calculated. */
  waitUntilIdle(): Promise<void> {
    return this.pendingWork;
  }

  private handleChange({ affectsSheets, maps, isLocal }: WorkbookChange): void {
    this.hasLocalEdits ||= isLocal;
    for (const { sheet, keys } of maps.filter(({ name }) => name === 'cells')) {
      this.changedKeys.set(sheet, new Set([...(this.changedKeys.get(sheet) ?? []), ...keys]));
    }
    this.needsReload ||=
      affectsSheets ||
      maps.some(({ name }) => RELOADING_MAP_NAMES.includes(name)) ||
      !isEqual(this.conditionalLimits, this.listConditionalLimits());
    this.scheduleWork();
  }

  /** Changes that arrive during a calculation are handled together by the next one. */
  private scheduleWork(): void {
    if (!this.isCalculating) this.pendingWork = this.calculateUntilCurrent();
  }

  private async calculateUntilCurrent(): Promise<void> {
    this.isCalculating = true;
    while (this.needsReload || this.changedKeys.size > 0) {
      await this.calculateChanges().catch((error: unknown) => reportError(error));
    }
    this.isCalculating = false;
  }

  private async calculateChanges(): Promise<void> {
    if (!this.needsReload) {
      const changes = [...this.changedKeys];
      this.changedKeys.clear();
      const cells = changes.flatMap(([sheet, keys]) =>
        describeCells(sheet, keys, this.excludedPatterns),
      );
      if (!(await this.calculate({ cells }))) this.needsReload = true;
    }
    if (!this.needsReload) return;
    // The page is drawn first, since describing all cells of a large workbook takes several frames.
    await delay(0);
    for (let attempt = 0; attempt < MAX_EXCLUDED_PATTERNS; attempt += 1) {
      if (await this.reload()) return;
      this.excludedPatterns.add(await this.findFailingPattern());
    }
    listFormulaPatterns(this.workbook).forEach((pattern) => this.excludedPatterns.add(pattern));
    await this.reload();
  }

  private reload(): Promise<boolean> {
    this.needsReload = false;
    this.changedKeys.clear();
    this.conditionalLimits = this.listConditionalLimits();
    return this.calculate(this.buildLoadRequest([]));
  }

  private buildLoadRequest(omittedPatterns: string[]): EngineRequest {
    const cells = describeAllCells(
      this.workbook,
      new Set([...this.excludedPatterns, ...omittedPatterns]),
    );
    this.timeoutMs = BASE_TIMEOUT_MS + TIMEOUT_MS_PER_CELL * cells.length;
    return { workbook: describeWorkbook(this.workbook), cells };
  }

  /** Bisects for the shortest list of formula patterns on which the engine fails. */
  private async findFailingPattern(): Promise<string> {
    const patterns = listFormulaPatterns(this.workbook).filter(
      (entry) => !this.excludedPatterns.has(entry),
    );
    let [low, high] = [0, patterns.length - 1];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const request = this.buildLoadRequest(patterns.slice(middle + 1));
      if (await this.runEngine(request, this.timeoutMs)) low = middle + 1;
      else high = middle;
    }
    return patterns[low] ?? '';
  }

  private async calculate(request: EngineRequest): Promise<boolean> {
    // The response refers to the layout at the time of the request.
    const layouts = this.workbook.sheets.map((sheet) => ({ sheet, axes: sheet.axes }));
    const response = await this.runEngine(request, this.timeoutMs);
    if (!response) return false;
    if (request.workbook) this.results = new Map(layouts.map(({ sheet }) => [sheet.id, new Map()]));
    const changedKeys = layouts.flatMap(({ sheet, axes }, sheetIndex) => {
      const entries = response.filter((entry) => entry.sheet === sheetIndex);
      const results = new Map(entries.map((entry) => [sheet.getKey(entry, axes), entry.result]));
      this.storeResults(sheet.id, results);
      return [...results.keys()];
    });
    if (request.workbook) this.callbacks.onResults();
    else if (changedKeys.length > 0) this.callbacks.onResults(changedKeys);
    return true;
  }

  private storeResults(sheetId: string, results: Map<string, CellResult>): void {
    results.forEach((result, key) => this.results?.get(sheetId)?.set(key, result));
    const sheet = this.workbook.findSheet(sheetId);
    sheet?.indexCells([...results.keys()].filter((key) => results.get(key)?.value !== undefined));
    if (sheet && this.hasLocalEdits && this.callbacks.isEditable())
      discardOutdatedValues(sheet, results);
  }

  private listConditionalLimits(): Position[] {
    const sheets = this.workbook.sheets.filter(
      ({ settings }) => settings.conditionalFormats.length > 0,
    );
    return sheets.map(getConditionalLimit);
  }
}

/** An outdated result would show briefly on opening, and could repeat deleted text to a reader. */
function discardOutdatedValues(sheet: Sheet, results: Map<string, CellResult>): void {
  const storedValues = sheet.getMap('storedValues');
  sheet.workbook.document.transact(() =>
    results.forEach(({ value }, key) => {
      if (storedValues.has(key) && !isEqual(storedValues.get(key), value)) storedValues.delete(key);
    }),
  );
}
