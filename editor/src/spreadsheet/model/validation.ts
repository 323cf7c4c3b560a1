import {
  containsPosition,
  getOffset,
  getTopLeft,
  limitArea,
  listPositions,
  type Position,
} from './areas';
import type { ValueReader } from './regions';
import { resolveRule } from './rules';
import type { CellValue, Validation } from './schema';
import type { Sheet } from './Sheet';
import { offsetFormula, renderFormula, resolveReference } from './storedFormulas';

export interface CellValidation extends Validation {
  /** The values of each formula. Empty for one that is more than a constant, range or name. */
  operands: CellValue[][];
}

const COMPARISONS: Record<string, (value: number, first: number, second: number) => boolean> = {
  between: (value, first, second) => value >= first && value <= second,
  notBetween: (value, first, second) => value < first || value > second,
  equal: (value, first) => value === first,
  notEqual: (value, first) => value !== first,
  lessThan: (value, first) => value < first,
  lessThanOrEqual: (value, first) => value <= first,
  greaterThan: (value, first) => value > first,
  greaterThanOrEqual: (value, first) => value >= first,
};

export function findValidation(
  sheet: Sheet,
  position: Position,
  getValue: ValueReader,
): CellValidation | undefined {
  for (const validation of sheet.settings.validations) {
    const { areas, formulas } = resolveRule(validation, sheet);
    if (areas[0] && areas.some((area) => containsPosition(area, position))) {
      const offset = getOffset(getTopLeft(areas[0]), position);
      const operands = formulas.map((formula) =>
        readOperand(offsetFormula(formula, offset), sheet, getValue),
      );
      return { ...validation, operands };
    }
  }
  return undefined;
}

/** A rule whose operands are unknown allows every value. */
export function isValueAllowed(validation: CellValidation, value: CellValue): boolean {
  const { type, operator = 'between', operands, isEnforced } = validation;
  if (!isEnforced || ['none', 'custom'].includes(type)) return true;
  if (type === 'list') {
    const options = operands.flat().map((option) => String(option).toLowerCase());
    return options.length === 0 || options.includes(String(value).toLowerCase());
  }
  const bounds = operands.map(([bound]) => bound);
  if (!bounds.every((bound) => typeof bound === 'number')) return true;
  const number = type === 'textLength' ? String(value).length : value;
  if (typeof number !== 'number' || (type === 'whole' && !Number.isInteger(number))) return false;
  return COMPARISONS[operator]?.(number, bounds[0] ?? number, bounds[1] ?? number) ?? true;
}

function readOperand(formula: string, ownSheet: Sheet, getValue: ValueReader): CellValue[] {
  if (/^".*"$/s.test(formula)) {
    const options = formula
      .slice(1, -1)
      .split(',')
      .map((option) => option.trim());
    return options.map((option) => (String(Number(option)) === option ? Number(option) : option));
  }
  if (formula && Number.isFinite(Number(formula))) return [Number(formula)];
  const { names } = ownSheet.workbook.settings;
  const definition = names.find(({ name }) => name.toLowerCase() === formula.toLowerCase());
  const reference = definition ? renderFormula(definition.formula, ownSheet) : formula;
  const target = resolveReference(reference, ownSheet);
  if (!target) return [];
  return listPositions(limitArea(target.area, target.sheet.extent)).flatMap(
    (position) => getValue(target.sheet, position) ?? [],
  );
}
