import { getOffset, getTopLeft, type Area } from './areas';
import type { Rule } from './schema';
import type { Sheet } from './Sheet';
import { offsetImportedFormula, renderFormula } from './storedFormulas';

export interface ResolvedRule {
  areas: Area[];
  /** A1 text, written for the first cell of the first area. */
  formulas: string[];
}

/** Resolves a conditional format or validation, also after its first cell was deleted. */
export function resolveRule(rule: Rule, sheet: Sheet): ResolvedRule {
  const origin = parseImportedArea(rule.areas[0]);
  const first = parseImportedArea(rule.areas.find((area) => sheet.resolveArea(area)));
  const offset = getOffset(getTopLeft(origin), {
    row: first.top + sheet.axes.row.countLeadingDeleted(first.top, first.bottom),
    column: first.left + sheet.axes.column.countLeadingDeleted(first.left, first.right),
  });
  return {
    areas: rule.areas.flatMap((area) => sheet.resolveArea(area) ?? []),
    formulas: rule.formulas.map((formula) =>
      renderFormula(offsetImportedFormula(formula, offset), sheet),
    ),
  };
}

/** Returns where a stored area was in the imported file. */
export function parseImportedArea(storedArea = ''): Area {
  const [top = 1, left = 1, bottom = top, right = left] = storedArea.split(',').map(Number);
  return { top, left, bottom, right };
}
