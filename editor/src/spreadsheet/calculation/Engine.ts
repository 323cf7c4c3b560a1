import { isEqual } from 'es-toolkit';

import {
  areOverlapping,
  countCells,
  listPositions,
  spanSize,
  type Area,
  type Position,
} from '../model/areas';
import type { CellValue } from '../model/schema';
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
/** Bounds the search for formulas that depend on uncomputed ones. */
const MAX_DEPENDENCY_CHECKS = 2_000_000;

interface SheetArea {
  sheet: number;
  area: Area;
}

interface FormulaCell extends Position, SheetArea {
  content: EngineFormula;
  /** Undefined if the engine cannot compute the formula. */
  translation: string | undefined;
  precedents: SheetArea[];
  usesStoredValues: boolean;
}

type Results = Map<string, EngineResponse[number]>;

function getResultKey(sheet: number, { row, column }: Position): string {
  return `${sheet},${row},${column}`;
}

/** Calculates one layout of a workbook. Runs in the worker, since IronCalc can hang or crash. */
export class Engine {
  private readonly model: EngineModel;
  private readonly formulas = new Map<string, FormulaCell>();
  private results: Results = new Map();

  constructor(private readonly workbook: EngineWorkbook) {
    this.model = new EngineModel(workbook);
  }

  calculate(changedCells: EngineCell[]): EngineResponse {
    changedCells.forEach((cell) => this.setCell(cell));
    // A formula that failed last time gets another try with the new input.
    for (const cell of this.formulas.values()) {
      if (cell.usesStoredValues && cell.translation !== undefined) this.loadFormula(cell);
    }
    this.model.evaluate();
    let results = this.readResults();
    const failures = [...this.formulas].filter(([key, cell]) =>
      this.hasFailed(cell, results.get(key)?.result.value),
    );
    if (failures.length > 0) {
      failures.forEach(([, cell]) => this.loadStoredValues(cell));
      this.model.evaluate();
      results = this.readResults();
    }
    this.markUncomputed(results);
    this.readAppearances(results);
    return this.replaceResults(results);
  }

  free(): void {
    this.model.free();
  }

  private setCell({ sheet, content, ...position }: EngineCell): void {
    const key = getResultKey(sheet, position);
    const previous = this.formulas.get(key);
    if (previous) this.clearFormula(previous);
    this.formulas.delete(key);
    if (typeof content !== 'object' || 'error' in content)
      return this.model.setValue(sheet, position, content);
    const translator = new FormulaTranslator(this.workbook, sheet, position.row, content);
    const cell: FormulaCell = {
      ...position,
      sheet,
      area: spanSize(position, ...(content.size ?? [1, 1])),
      content,
      translation: content.isExcluded ? undefined : translator.translate(),
      precedents: translator.precedents,
      usesStoredValues: false,
    };
    this.formulas.set(key, cell);
    this.loadFormula(cell);
  }

  private clearFormula({ sheet, area, content, usesStoredValues }: FormulaCell): void {
    if (usesStoredValues || content.mode === 'array') this.model.clearArea(sheet, area);
  }

  private loadFormula(cell: FormulaCell): void {
    if (cell.translation === undefined) return this.loadStoredValues(cell);
    const { mode, size = [1, 1] } = cell.content;
    this.clearFormula(cell);
    cell.usesStoredValues = false;
    this.model.setFormula(cell.sheet, cell, cell.translation, mode === 'array' ? size : undefined);
  }

  private loadStoredValues(cell: FormulaCell): void {
    this.clearFormula(cell);
    cell.usesStoredValues = true;
    listPositions(cell.area).forEach((position, index) =>
      this.model.setValue(cell.sheet, position, getStoredValue(cell, index)),
    );
  }

  /** The file has a result for the formula, and the engine lacks something that it needs. */
  private hasFailed(cell: FormulaCell, value: CellValue | undefined): boolean {
    if (cell.usesStoredValues || cell.content.storedValues[0] === undefined) return false;
    const error = typeof value === 'object' ? value.error : '';
    if (RULES.unsupportedErrors.includes(error)) return true;
    // The engine's INDIRECT resolves no names.
    if (error === '#REF!' && cell.translation?.includes('INDIRECT(')) return true;
    // A formula from before dynamic arrays never spills in Excel.
    return (
      !cell.content.mode &&
      (error === '#SPILL!' || countCells(this.model.getResultArea(cell.sheet, cell)) > 1)
    );
  }

  private readResults(): Results {
    const results: Results = new Map();
    for (const cell of this.formulas.values()) {
      const { sheet, usesStoredValues } = cell;
      const area = usesStoredValues ? cell.area : this.model.getResultArea(sheet, cell);
      if (countCells(area) > RULES.maxResultCells)
        throw new RangeError('A result exceeds maxResultCells');
      listPositions(area).forEach((position, index) => {
        const value = usesStoredValues
          ? getStoredValue(cell, index)
          : this.model.getValue(sheet, position);
        extendResult(results, sheet, position, { value });
      });
    }
    return results;
  }

  /** Marks the formulas that use stored values, and those that depend on them. */
  private markUncomputed(results: Results): void {
    const cells = [...this.formulas.values()];
    const marked = new Set(cells.filter((cell) => cell.usesStoredValues));
    let checkCount = 0;
    // Iterating a set also visits the entries that are added meanwhile.
    for (const { sheet, area } of marked) {
      listPositions(area).forEach((position) =>
        extendResult(results, sheet, position, { isUncomputed: true }),
      );
      checkCount += cells.length;
      if (checkCount > MAX_DEPENDENCY_CHECKS) continue;
      const isSource = (precedent: SheetArea): boolean =>
        precedent.sheet === sheet && areOverlapping(precedent.area, area);
      cells.filter((cell) => cell.precedents.some(isSource)).forEach((cell) => marked.add(cell));
    }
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
    const removed = [...previous].filter(([key]) => !results.has(key));
    const changed = [...results].filter(
      ([key, { result }]) => !isEqual(previous.get(key)?.result, result),
    );
    return [
      ...removed.map(([, entry]) => ({ ...entry, result: {} })),
      ...changed.map(([, entry]) => entry),
    ];
  }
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
