/** The messages between the page and the calculation worker. Sheets are named by their index. */
import type { Language } from '@/localization/language';

import type { Area, Position } from '../model/areas';
import type { ResolvedRule } from '../model/rules';
import type { CellStyle, CellValue, ConditionalFormat, Formula } from '../model/schema';

export interface EngineFormula extends Formula {
  /** The formula hung or crashed the engine before. */
  isExcluded: boolean;
  /** The imported file's results for the formula's area, row by row. */
  storedValues: (CellValue | undefined)[];
}

export interface EngineCell extends Position {
  sheet: number;
  /** A formula is A1 text. */
  content: CellValue | EngineFormula | undefined;
}

export interface EngineTable {
  name: string;
  area: Area;
  headerRowCount: number;
  totalsRowCount: number;
  /** By lower-case name. Undefined for a deleted column. */
  columnIndexes: Map<string, number | undefined>;
}

export type EngineConditionalFormat = Omit<ConditionalFormat, 'areas'> & ResolvedRule;

export interface EngineSheet {
  name: string;
  isFiltered: boolean;
  hiddenRows: number[];
  tables: EngineTable[];
  conditionalFormats: EngineConditionalFormat[];
}

export interface EngineWorkbook {
  language: Language;
  isDate1904: boolean;
  sheets: EngineSheet[];
  names: { name: string; sheet: number | undefined; formula: string }[];
}

/** With `workbook`, the engine starts anew and `cells` are all cells; otherwise the changed ones. */
export interface EngineRequest {
  workbook?: EngineWorkbook;
  cells: EngineCell[];
}

export interface ConditionalAppearance {
  style: CellStyle;
  bar?: { color: string; fraction: number };
  icon?: { symbol: string; color: string };
  isValueHidden?: boolean;
}

export interface CellResult {
  /** Set for a formula and for a cell that one spills into. */
  value?: CellValue;
  /** `value` is the file's result, or depends on one, and may be out of date. */
  isUncomputed?: boolean;
  appearance?: ConditionalAppearance;
}

/** Lists the results that differ from the previous response. An empty one clears its cell. */
export type EngineResponse = (Position & { sheet: number; result: CellResult })[];

export type WorkerMessage =
  { type: 'ready' } | { type: 'failed' } | { type: 'calculated'; response: EngineResponse };
