/** Describes the current state of the Yjs document by position, as the engine needs it. */
import {
  limitArea,
  listPositions,
  MAX_ROW,
  spanLines,
  spanSize,
  type Position,
} from '../model/areas';
import { parseImportedArea, resolveRule } from '../model/rules';
import { isFormula, isRichText, type CellContent } from '../model/schema';
import type { Sheet } from '../model/Sheet';
import { getFormulaPattern, renderFormula } from '../model/storedFormulas';
import type { Workbook } from '../model/Workbook';
import type { EngineCell, EngineSheet, EngineTable, EngineWorkbook } from './protocol';
import { RULES } from './rules';

const WHOLE_SHEET = spanLines('row', 1, MAX_ROW);
const CONDITIONAL_LIMIT_STEP = 64;

export function describeWorkbook({ settings, sheets }: Workbook): EngineWorkbook {
  const names = settings.names.flatMap(({ name, sheetId, formula }) => {
    const sheet = sheetId ? sheets.findIndex(({ id }) => id === sheetId) : undefined;
    const owner = sheets[sheet ?? 0];
    return owner ? { name, sheet, formula: renderFormula(formula, owner) } : [];
  });
  const isDate1904 = Boolean(settings.isDate1904);
  return { language: settings.language, isDate1904, sheets: sheets.map(describeSheet), names };
}

export function describeAllCells(workbook: Workbook, excludedPatterns: Set<string>): EngineCell[] {
  return workbook.sheets.flatMap((sheet, sheetIndex) => {
    const cells: EngineCell[] = [];
    sheet.forEachContent((content, position) =>
      cells.push(describeCell(sheet, sheetIndex, position, content, excludedPatterns)),
    );
    return cells;
  });
}

export function describeCells(
  sheet: Sheet,
  cellKeys: Set<string>,
  excludedPatterns: Set<string>,
): EngineCell[] {
  const sheetIndex = sheet.workbook.sheets.indexOf(sheet);
  return [...cellKeys]
    .flatMap((key) => sheet.findPosition(key) ?? [])
    .map((position) =>
      describeCell(sheet, sheetIndex, position, sheet.getContent(position), excludedPatterns),
    );
}

/** Typed formulas come last, because they are the likeliest cause of a hang. */
export function listFormulaPatterns({ sheets }: Workbook): string[] {
  const formulas = sheets
    .flatMap((sheet) =>
      sheet.listEntries('cells', WHOLE_SHEET).map((entry) => sheet.getContent(entry)),
    )
    .filter(isFormula)
    .sort((first, second) => Number('language' in first) - Number('language' in second));
  return [...new Set(formulas.map(({ formula }) => getFormulaPattern(formula)))];
}

/** Rules often cover whole columns. They are evaluated up to here, a little past the content. */
export function getConditionalLimit({ extent }: Sheet): Position {
  const roundUp = (index: number): number =>
    Math.ceil(index / CONDITIONAL_LIMIT_STEP) * CONDITIONAL_LIMIT_STEP;
  return { row: roundUp(extent.row), column: roundUp(extent.column) };
}

function describeCell(
  sheet: Sheet,
  sheetIndex: number,
  position: Position,
  content: CellContent | undefined,
  excludedPatterns: Set<string>,
): EngineCell {
  return {
    sheet: sheetIndex,
    row: position.row,
    column: position.column,
    content: describeContent(sheet, position, content, excludedPatterns),
  };
}

function describeContent(
  sheet: Sheet,
  position: Position,
  content: CellContent | undefined,
  excludedPatterns: Set<string>,
): EngineCell['content'] {
  if (!isFormula(content)) return isRichText(content) ? content.text : content;
  const [height, width] = content.size ?? [1, 1];
  const size: [number, number] = height * width > RULES.maxResultCells ? [1, 1] : [height, width];
  return {
    ...content,
    size,
    formula: renderFormula(content.formula, sheet, position.row),
    isExcluded: excludedPatterns.has(getFormulaPattern(content.formula)),
    storedValues: listPositions(spanSize(position, ...size)).map((entry) =>
      sheet.getStoredValue(entry),
    ),
  };
}

function describeSheet(sheet: Sheet): EngineSheet {
  const conditionalFormats = sheet.settings.conditionalFormats.map((rule) => {
    const { areas, formulas } = resolveRule(rule, sheet);
    return {
      ...rule,
      formulas,
      areas: areas.map((area) => limitArea(area, getConditionalLimit(sheet))),
      thresholds: rule.thresholds.map((entry) => ({
        ...entry,
        formula: renderFormula(entry.formula, sheet),
      })),
    };
  });
  return {
    name: sheet.name,
    isFiltered: Boolean(sheet.settings.isFiltered),
    hiddenRows: [...sheet.getMap('rowProperties').keys()]
      .flatMap((rowId) => sheet.axes.row.findIndex(rowId) ?? [])
      .filter((row) => sheet.getLine('row', row).isHidden),
    tables: describeTables(sheet),
    conditionalFormats,
  };
}

function describeTables(sheet: Sheet): EngineTable[] {
  return sheet.settings.tables.flatMap((table) => {
    const area = sheet.resolveArea(table.area);
    const { left } = parseImportedArea(table.area);
    const columnIndexes = new Map(
      table.columnNames.map((name, offset) => [
        name.toLowerCase(),
        sheet.axes.column.findIndex(String(left + offset)),
      ]),
    );
    return area ? { ...table, area, columnIndexes } : [];
  });
}
