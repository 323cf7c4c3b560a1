/**
 * Replaces names, table references and ranges of sheets with cell references.
 * Mirrored by server/ranzen/ooxml/xlsx/calculation/reference_expansion.py.
 */
import { isRange, isReference, type Token } from '@borgar/fx';

import type { Area } from '../model/areas';
import {
  formatSheetPrefix,
  offsetFormula,
  parseArea,
  splitSheetPrefix,
  tokenizeFormula,
} from '../model/storedFormulas';
import type { EngineWorkbook } from './protocol';
import { UnsupportedFormulaError, VARIABLE_PREFIX } from './syntax';
import { resolveTableReference } from './tableReferences';

const MAX_NAME_DEPTH = 8;
const MAX_TOKEN_COUNT = 8192;

export interface Precedent {
  sheet: number;
  area: Area;
}

export class ReferenceExpander {
  constructor(
    private readonly workbook: EngineWorkbook,
    private readonly sheet: number,
    private readonly row: number,
    /** Receives each area that the formula refers to. */
    private readonly precedents: Precedent[],
  ) {}

  /** Tokenizes `text`, with names and table references replaced by what they stand for. */
  expandReferences(text: string, depth = 0): Token[] {
    const tokens: Token[] = [];
    for (const token of tokenizeFormula(text)) {
      if (depth > MAX_NAME_DEPTH || tokens.length > MAX_TOKEN_COUNT)
        throw new UnsupportedFormulaError();
      tokens.push(...(isReference(token) ? this.expandReference(token, depth) : [token]));
    }
    return tokens;
  }

  private expandReference(token: Token, depth: number): Token[] {
    const { sheetName, target } = splitSheetPrefix(token.value);
    if (sheetName?.includes(':'))
      return this.expandReferences(this.formatUnion(sheetName, target), depth + 1);
    const sheet =
      sheetName === undefined
        ? this.sheet
        : this.workbook.sheets.findIndex(({ name }) => name === sheetName);
    if (sheet < 0) throw new UnsupportedFormulaError();
    const area = isRange(token) ? parseArea(target) : undefined;
    if (area) this.precedents.push({ sheet, area });
    if (area || target.startsWith(VARIABLE_PREFIX)) return [token];
    const definition =
      resolveTableReference(target, this.workbook, this.sheet, this.row) ??
      this.findDefinition(target, sheet);
    const tokens = this.expandReferences(definition, depth + 1);
    return tokens.length === 1
      ? tokens
      : [...tokenizeFormula('('), ...tokens, ...tokenizeFormula(')')];
  }

  /** Returns `target` on each sheet of a `sheetRange` such as `Jan:Dec`. */
  private formatUnion(sheetRange: string, target: string): string {
    const names = this.workbook.sheets.map(({ name }) => name);
    const indexes = sheetRange.split(':').map((name) => names.indexOf(name));
    if (indexes.includes(-1)) throw new UnsupportedFormulaError();
    const spannedNames = names.slice(Math.min(...indexes), Math.max(...indexes) + 1);
    return `(${spannedNames.map((name) => formatSheetPrefix(name) + target).join()})`;
  }

  private findDefinition(name: string, sheet: number): string {
    const matches = this.workbook.names.filter(
      (entry) => entry.name.toLowerCase() === name.toLowerCase(),
    );
    const { formula } =
      matches.find((entry) => entry.sheet === sheet) ??
      matches.find((entry) => entry.sheet === undefined) ??
      {};
    if (!formula || hasRelativeReference(formula)) throw new UnsupportedFormulaError();
    return formula;
  }
}

function hasRelativeReference(formula: string): boolean {
  return (
    offsetFormula(formula, { row: 1, column: 1 }) !== offsetFormula(formula, { row: 0, column: 0 })
  );
}
