import { isEqual, union } from 'es-toolkit';

import {
  countCells,
  countLines,
  listLines,
  listPositions,
  spanPositions,
  spanSize,
  uniteAreas,
  type Area,
  type Position,
} from '../model/areas';
import type { CellValue } from '../model/schema';
import { DependencyIndex, type SheetArea } from './DependencyIndex';
import { EngineModel } from './EngineModel';
import type {
  CellResult,
  EngineCell,
  EngineFormula,
  EngineResponse,
  EngineWorkbook,
} from './protocol';
import { RULES } from './rules';
import { FormulaTranslator } from './translation';

const MAX_CONDITIONAL_CELLS = 20_000;
const NUMERIC_TEXT = new RegExp(RULES.numericText);

/** `area` holds the current results. */
interface FormulaCell extends Position, SheetArea {
  content: EngineFormula;
  /** The cells that the formula fills in the imported file. */
  storedArea: Area;
  /** Undefined if the engine cannot compute the formula. */
  translation: string | undefined;
  precedents: SheetArea[];
  isVolatile: boolean;
  usesStoredValues: boolean;
  /** The results for `area`, row by row. Empty until they are first read. */
  values: CellValue[];
}

type Results = Map<string, EngineResponse[number]>;

function getResultKey(sheet: number, { row, column }: Position): string {
  return `${sheet},${row},${column}`;
}

/** Calculates one layout of a workbook. Runs in the worker, since IronCalc can hang or crash. */
export class Engine {
  private model: EngineModel;
  /** All input so far, for `reload`. */
  private readonly cells = new Map<string, EngineCell>();
  private readonly formulas = new Map<string, FormulaCell>();
  private dependencies = new DependencyIndex<FormulaCell>();
  private results: Results = new Map();
  private numericTextColumns: number[] = [];

  constructor(private readonly workbook: EngineWorkbook) {
    this.model = new EngineModel(workbook);
  }

  calculate(changedCells: EngineCell[]): EngineResponse {
    changedCells.forEach((cell) => this.cells.set(getResultKey(cell.sheet, cell), cell));
    const textCells = changedCells.filter(({ content }) => isNumericText(content));
    const isOutdated = this.addNumericTextColumns(textCells.map(({ column }) => column));
    let cells =
      isOutdated && this.formulas.size > 0 ? this.reload() : this.calculateCells(changedCells);
    while (this.addNumericTextColumns(listNumericTextColumns(cells))) cells = this.reload();
    const results = this.collectResults(cells);
    this.readAppearances(results);
    return this.replaceResults(results);
  }

  free(): void {
    this.model.free();
  }

  /** Returns whether one of the `columns` is new. */
  private addNumericTextColumns(columns: number[]): boolean {
    const previousCount = this.numericTextColumns.length;
    this.numericTextColumns = union(this.numericTextColumns, columns);
    return this.numericTextColumns.length > previousCount;
  }

  /** Translates and calculates all cells in a new model. */
  private reload(): FormulaCell[] {
    this.model.free();
    this.model = new EngineModel(this.workbook);
    this.formulas.clear();
    this.dependencies = new DependencyIndex();
    return this.calculateCells([...this.cells.values()]);
  }

  private calculateCells(changedCells: EngineCell[]): FormulaCell[] {
    const formulas = changedCells.map(this.translateCell);
    if (!this.model.defineLambdas(formulas.flatMap((cell) => cell?.translation ?? [])))
      return this.reload();
    const changedAreas = this.formulas.size > 0 ? changedCells.map(this.getFilledArea) : [];
    changedCells.forEach((cell, index) => this.setCell(cell, formulas[index]));
    const cells = [...this.formulas.values()];
    // A formula that failed last time gets another try with the new input.
    for (const cell of cells) {
      if (cell.usesStoredValues && cell.translation !== undefined) this.loadFormula(cell);
    }
    this.evaluate(cells, changedAreas);
    const failures = cells.filter((cell) => this.hasFailed(cell));
    if (failures.length > 0) {
      failures.forEach((cell) => this.loadStoredValues(cell));
      this.evaluate(cells, []);
    }
    return cells;
  }

  private readonly getFilledArea = (cell: EngineCell): SheetArea => ({
    sheet: cell.sheet,
    area: this.formulas.get(getResultKey(cell.sheet, cell))?.area ?? spanPositions(cell),
  });

  private readonly translateCell = (cell: EngineCell): FormulaCell | undefined => {
    const { sheet, row, column, content } = cell;
    if (typeof content !== 'object' || 'error' in content) return undefined;
    const translator = new FormulaTranslator(
      this.workbook,
      sheet,
      row,
      content,
      this.numericTextColumns,
    );
    const storedArea = spanSize(cell, ...(content.size ?? [1, 1]));
    return {
      row,
      column,
      sheet,
      area: storedArea,
      storedArea,
      content,
      translation: content.isExcluded ? undefined : translator.translate(),
      precedents: translator.precedents,
      isVolatile: translator.isVolatile,
      usesStoredValues: false,
      values: [],
    };
  };

  private setCell(cell: EngineCell, formula: FormulaCell | undefined): void {
    const { sheet, content } = cell;
    const key = getResultKey(sheet, cell);
    const previous = this.formulas.get(key);
    if (previous) {
      this.clearFormula(previous);
      this.dependencies.remove(previous);
      this.formulas.delete(key);
    }
    if (typeof content !== 'object' || 'error' in content)
      this.model.setValue(sheet, cell, content);
    if (!formula) return;
    this.formulas.set(key, formula);
    this.dependencies.add(formula);
    this.loadFormula(formula);
  }

  private clearFormula({ sheet, storedArea, content, usesStoredValues }: FormulaCell): void {
    if (usesStoredValues || content.mode === 'array') this.model.clearArea(sheet, storedArea);
  }

  private loadFormula(cell: FormulaCell): void {
    if (cell.translation === undefined) return this.loadStoredValues(cell);
    const { mode, size = [1, 1] } = cell.content;
    this.clearFormula(cell);
    cell.usesStoredValues = false;
    cell.values = [];
    this.model.setFormula(cell.sheet, cell, cell.translation, mode === 'array' ? size : undefined);
  }

  private loadStoredValues(cell: FormulaCell): void {
    this.clearFormula(cell);
    cell.usesStoredValues = true;
    cell.values = [];
    listPositions(cell.storedArea).forEach((position, index) =>
      this.model.setValue(cell.sheet, position, getStoredValue(cell, index)),
    );
  }

  /** Reading a value takes longer than calculating it, so only those that can differ are read. */
  private evaluate(cells: FormulaCell[], changedAreas: SheetArea[]): void {
    this.model.evaluate();
    const sources = [...changedAreas];
    const outdatedCells = new Set<FormulaCell>();
    for (const cell of cells) {
      const { sheet, area: previousArea, values } = cell;
      cell.area = cell.usesStoredValues ? cell.storedArea : this.model.getResultArea(sheet, cell);
      // A change to any cell can block or unblock a spill.
      const isSingleValue = values.length === 1 && countCells(cell.area) === 1;
      if (isSingleValue && typeof values[0] !== 'object' && !cell.isVolatile) continue;
      outdatedCells.add(cell);
      sources.push({ sheet, area: uniteAreas(previousArea, cell.area) });
    }
    if (outdatedCells.size < cells.length)
      this.dependencies.findDependents(sources).forEach((cell) => outdatedCells.add(cell));
    outdatedCells.forEach((cell) => this.readValues(cell));
  }

  private readValues(cell: FormulaCell): void {
    if (countCells(cell.area) > RULES.maxResultCells)
      throw new RangeError('A result exceeds maxResultCells');
    cell.values = listPositions(cell.area).map((position, index) =>
      cell.usesStoredValues
        ? getStoredValue(cell, index)
        : this.model.getValue(cell.sheet, position),
    );
  }

  /** The file has a result for the formula, and the engine lacks something that it needs. */
  private hasFailed(cell: FormulaCell): boolean {
    if (cell.usesStoredValues || cell.content.storedValues[0] === undefined) return false;
    const [value] = cell.values;
    const error = typeof value === 'object' ? value.error : '';
    if (RULES.unsupportedErrors.includes(error)) return true;
    // The engine's INDIRECT resolves no names, and its functions return one cell as a value.
    const pattern = RULES.unsupportedErrorSources[error];
    if (pattern && new RegExp(pattern).test(cell.translation ?? '')) return true;
    // A formula from before dynamic arrays never spills in Excel.
    return !cell.content.mode && (error === '#SPILL!' || cell.values.length > 1);
  }

  /** Marks the formulas that use stored values, and those that depend on them. */
  private collectResults(cells: FormulaCell[]): Results {
    const dependents = this.dependencies.findDependents(
      cells.filter((cell) => cell.usesStoredValues),
    );
    const results: Results = new Map();
    for (const cell of cells) {
      const isUncomputed = cell.usesStoredValues || dependents.has(cell);
      const width = countLines(cell.area, 'column');
      cell.values.forEach((value, index) => {
        const row = cell.row + Math.floor(index / width);
        const position = { row, column: cell.column + (index % width) };
        extendResult(
          results,
          cell.sheet,
          position,
          isUncomputed ? { value, isUncomputed } : { value },
        );
      });
    }
    return results;
  }

  private readAppearances(results: Results): void {
    this.workbook.sheets.forEach(({ conditionalFormats }, sheet) => {
      const visitedKeys = new Set<string>();
      for (const position of conditionalFormats.flatMap((rule) =>
        rule.areas.flatMap(listPositions),
      )) {
        const key = getResultKey(sheet, position);
        if (visitedKeys.has(key) || visitedKeys.size >= MAX_CONDITIONAL_CELLS) continue;
        visitedKeys.add(key);
        const appearance = this.model.getAppearance(sheet, position);
        if (appearance) extendResult(results, sheet, position, { appearance });
      }
    });
  }

  private replaceResults(results: Results): EngineResponse {
    const previous = this.results;
    this.results = results;
    const response: EngineResponse = [];
    previous.forEach((entry, key) => {
      if (!results.has(key)) response.push({ ...entry, result: {} });
    });
    results.forEach((entry, key) => {
      if (!areResultsEqual(previous.get(key)?.result, entry.result)) response.push(entry);
    });
    return response;
  }
}

function isNumericText(value: unknown): boolean {
  return typeof value === 'string' && NUMERIC_TEXT.test(value);
}

function listNumericTextColumns(cells: FormulaCell[]): number[] {
  return cells
    .filter(({ values }) => values.some(isNumericText))
    .flatMap(({ area }) => listLines(area, 'column'));
}

function areResultsEqual(first: CellResult | undefined, second: CellResult): boolean {
  return (
    first?.isUncomputed === second.isUncomputed &&
    (first?.value === second.value || isEqual(first?.value, second.value)) &&
    (first?.appearance === second.appearance || isEqual(first?.appearance, second.appearance))
  );
}

function getStoredValue({ content }: FormulaCell, index: number): CellValue {
  return content.storedValues[index] ?? { error: content.isExcluded ? '#CALC!' : '#NAME?' };
}

function extendResult(
  results: Results,
  sheet: number,
  { row, column }: Position,
  fields: CellResult,
): void {
  const key = getResultKey(sheet, { row, column });
  results.set(key, { sheet, row, column, result: { ...results.get(key)?.result, ...fields } });
}
