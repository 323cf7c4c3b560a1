import { Model } from '@ironcalc/wasm';

import { formatArea, spanSize, type Area, type Position } from '../model/areas';
import type { CellValue } from '../model/schema';
import { convertRule, readAppearance, translateRule } from './conditionalFormats';
import type { ConditionalAppearance, EngineWorkbook } from './protocol';
import { findUsedLambdas, RULES } from './rules';

/** IronCalc only returns formatted numbers. With one digit fewer it shows 9.99…9 as 0. */
const FULL_PRECISION_FORMAT = '0.000000000000000E+00';
const CELL_TYPES = { number: 1, boolean: 4, error: 16 };

/** A panic or a stack overflow leaves the engine unusable. Any other error is a refusal. */
function ignoreRefusal(callEngine: () => void): void {
  try {
    callEngine();
  } catch (error) {
    if (error instanceof WebAssembly.RuntimeError || error instanceof RangeError) throw error;
  }
}

/** IronCalc's model, with typed values in place of its text input and output. */
export class EngineModel {
  private readonly model = new Model('workbook', 'en', RULES.timeZone, 'en');
  private readonly lambdaNames = new Set<string>();
  private hasFormulas = false;

  // IronCalc drops parentheses when a new sheet or name makes it parse the cells again.
  constructor(workbook: EngineWorkbook) {
    const { sheets, names } = workbook;
    const { model } = this;
    model.pauseEvaluation();
    sheets.forEach(({ name }, sheet) => {
      if (sheet > 0) model.newSheet();
      model.renameSheet(sheet, name);
    });
    const globalNames = names.filter(
      ({ sheet, name }) => sheet === undefined && !(name.toUpperCase() in RULES.lambdas),
    );
    // The engine accepts only ranges and lambdas. The translation inlines the other names.
    for (const { name, formula } of globalNames) {
      ignoreRefusal(() => model.newDefinedName(name, null, formula));
    }
    sheets.forEach(({ hiddenRows, conditionalFormats }, sheet) => {
      hiddenRows.forEach((row) => model.setRowsHidden(sheet, row, row, true));
      // The rule that is added last has the highest priority.
      for (const rule of [...conditionalFormats].reverse()) {
        const areas = rule.areas.map(formatArea).join(' ');
        const translatedRule = translateRule(rule, workbook, sheet);
        const { formulas, thresholds } = translatedRule;
        this.defineLambdas([...formulas, ...thresholds.map(({ formula }) => formula)]);
        ignoreRefusal(() =>
          model.addConditionalFormatting(sheet, areas, convertRule(translatedRule)),
        );
      }
    });
  }

  /**
   * Defines the lambdas that `formulas` call, and no others, since each new name parses all earlier
   * ones again. Returns false if one is missing after a formula has been set.
   */
  defineLambdas(formulas: string[]): boolean {
    for (const [name, definition] of findUsedLambdas(formulas)) {
      if (this.lambdaNames.has(name)) continue;
      if (this.hasFormulas) return false;
      this.lambdaNames.add(name);
      ignoreRefusal(() => this.model.newDefinedName(name, null, definition));
    }
    return true;
  }

  setValue(sheet: number, position: Position, value: CellValue | undefined): void {
    if (typeof value === 'object') {
      this.setInput(sheet, position, value.error.startsWith('#') ? value.error : '#VALUE!');
    } else {
      this.setInput(sheet, position, typeof value === 'string' ? `'${value}` : String(value ?? ''));
    }
  }

  setFormula(
    sheet: number,
    position: Position,
    formula: string,
    fixedSize?: [number, number],
  ): void {
    this.hasFormulas = true;
    if (!fixedSize) return this.setInput(sheet, position, `=${formula}`);
    const [height, width] = fixedSize;
    ignoreRefusal(() =>
      this.model.setUserArrayFormula(
        sheet,
        position.row,
        position.column,
        width,
        height,
        `=${formula}`,
      ),
    );
  }

  clearArea(sheet: number, { top, left, bottom, right }: Area): void {
    ignoreRefusal(() => this.model.rangeClearContents(sheet, top, left, bottom, right));
  }

  evaluate(): void {
    this.model.evaluate();
  }

  /** Returns the cells that the formula at `position` fills. */
  getResultArea(sheet: number, position: Position): Area {
    const structure = this.model.getCellArrayStructure(sheet, position.row, position.column);
    const anchors: Record<string, number[]> = typeof structure === 'string' ? {} : structure;
    const [width = 1, height = 1] = anchors.DynamicAnchor ?? anchors.ArrayAnchor ?? [];
    return spanSize(position, height, width);
  }

  getValue(sheet: number, { row, column }: Position): CellValue {
    const readText = (): string => this.model.getFormattedCellValue(sheet, row, column);
    const type = this.model.getCellType(sheet, row, column);
    let text = readText();
    if (type === CELL_TYPES.error) return { error: text };
    if (type === CELL_TYPES.boolean) return text === 'TRUE';
    if (type !== CELL_TYPES.number) return text;
    if (!/\d{15}E/.test(text)) {
      const area = { sheet, row, column, width: 1, height: 1 };
      this.model.updateRangeStyle(area, 'num_fmt', FULL_PRECISION_FORMAT);
      text = readText();
    }
    const number = Number(Number(text).toPrecision(15));
    return Number.isFinite(number) ? number : { error: '#NUM!' };
  }

  getAppearance(sheet: number, { row, column }: Position): ConditionalAppearance | undefined {
    return readAppearance(this.model.getCellStyle(sheet, row, column));
  }

  free(): void {
    this.model.free();
  }

  private setInput(sheet: number, { row, column }: Position, text: string): void {
    // The engine refuses a cell inside a fixed array, whose result then takes precedence.
    ignoreRefusal(() => this.model.setUserInput(sheet, row, column, text));
  }
}
