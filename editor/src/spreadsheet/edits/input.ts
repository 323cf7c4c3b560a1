/** Turns what a user types or pastes into the content and format of a cell, and back. */
import { isFunction, isReference } from '@borgar/fx';

import {
  addOffset,
  containsPosition,
  getTopLeft,
  spanPositions,
  spanSize,
  type Area,
  type Position,
} from '../model/areas';
import { isFormula, isRichText, type CellContent, type NumberFormat } from '../model/schema';
import type { Sheet } from '../model/Sheet';
import { listReferencedAreas, splitSheetPrefix, tokenizeFormula } from '../model/storedFormulas';
import { parseDelimitedText } from '../notation/delimitedText';
import { localizeFormula, parseFormulaInput } from '../notation/formulaText';
import {
  DATE_TIME_FORMAT,
  getFormatKind,
  NUMBER_FORMATS,
  roundToPrecision,
  type Notation,
} from '../notation/numberFormats';
import { formatValueInput, parseValueInput } from '../notation/values';
import { normalizeFunctionName } from '../notation/vocabulary';
import { readContent, writeContent } from './cells';
import { preparePasteArea } from './clipboard';
import { EditRefusedError, MAX_CELL_COUNT, MAX_TEXT_LENGTH, refuseIf } from './restrictions';
import { patchCellStyle } from './styles';

export interface CellInput {
  content: CellContent | undefined;
  numberFormat?: NumberFormat;
}

const RESULT_FORMATS: Record<string, NumberFormat> = {
  TODAY: NUMBER_FORMATS.date,
  DATE: NUMBER_FORMATS.date,
  EDATE: NUMBER_FORMATS.date,
  EOMONTH: NUMBER_FORMATS.date,
  WORKDAY: NUMBER_FORMATS.date,
  NOW: DATE_TIME_FORMAT,
  TIME: NUMBER_FORMATS.time,
};
const UNIT_PRESERVING_FUNCTIONS = ['SUM', 'AVERAGE', 'MIN', 'MAX', 'MEDIAN', 'ROUND'];

export function formatCellInput(sheet: Sheet, position: Position, notation: Notation): string {
  const content = readContent(sheet, position);
  const { numberFormat, isFormulaHidden } = sheet.getStyle(position);
  if (content === undefined || (isFormulaHidden && sheet.settings.isProtected)) return '';
  if (isFormula(content)) return localizeFormula(content.formula, notation.language);
  return formatValueInput(isRichText(content) ? content.text : content, numberFormat, notation);
}

export function parseCellInput(
  sheet: Sheet,
  position: Position,
  input: string,
  notation: Notation,
): CellInput {
  refuseIf(input.length > MAX_TEXT_LENGTH, 'textTooLong');
  const kind = getFormatKind(sheet.getStyle(position).numberFormat);
  if (input === '') return { content: undefined };
  if (kind === 'text') return { content: input };
  if (input.startsWith("'")) return { content: input.slice(1) };
  if (/^=\s*\S/.test(input)) {
    const formula = parseFormulaInput(input, notation.language, findTableName(sheet, position));
    requireKnownSheets(formula, sheet);
    return {
      content: { formula, mode: 'dynamic', language: notation.language },
      numberFormat: kind === 'general' ? inferResultFormat(formula, sheet) : undefined,
    };
  }
  const { value, numberFormat } = parseValueInput(input, notation);
  if (kind === 'percent' && typeof value === 'number' && numberFormat === undefined) {
    return { content: roundToPrecision(value / 100) };
  }
  const keepsFormat = kind !== 'general' && [kind, 'number'].includes(getFormatKind(numberFormat));
  return { content: value, numberFormat: keepsFormat ? undefined : numberFormat };
}

export function enterCellInput(sheet: Sheet, position: Position, input: CellInput): void {
  preparePasteArea(sheet, spanPositions(position));
  writeCellInput(sheet, position, input);
}

/** Pastes text from another app, and returns the area that it filled. */
export function pasteText(sheet: Sheet, topLeft: Position, text: string, notation: Notation): Area {
  const rows = parseDelimitedText(text);
  const columnCount = rows.reduce((count, fields) => Math.max(count, fields.length), 1);
  refuseIf(rows.length * columnCount > MAX_CELL_COUNT, 'tooManyCells');
  refuseIf(
    rows.flat().some((field) => field.length > MAX_TEXT_LENGTH),
    'textTooLong',
  );
  const area = spanSize(topLeft, rows.length, columnCount);
  preparePasteArea(sheet, area);
  rows.forEach((fields, row) =>
    fields.forEach((field, column) => {
      const position = addOffset(topLeft, { row, column });
      writeCellInput(sheet, position, parsePastedField(sheet, position, field, notation));
    }),
  );
  return area;
}

/** A field that only looks like a formula, such as "=> siehe oben", stays text. */
function parsePastedField(
  sheet: Sheet,
  position: Position,
  field: string,
  notation: Notation,
): CellInput {
  try {
    return field.startsWith("'")
      ? { content: field }
      : parseCellInput(sheet, position, field.trim().normalize(), notation);
  } catch (error) {
    if (error instanceof EditRefusedError) return { content: field };
    throw error;
  }
}

function writeCellInput(
  sheet: Sheet,
  position: Position,
  { content, numberFormat }: CellInput,
): void {
  writeContent(sheet, position, content);
  if (numberFormat && !sheet.settings.isProtected)
    patchCellStyle(sheet, position, { numberFormat });
}

function findTableName(sheet: Sheet, position: Position): string | undefined {
  return sheet.settings.tables.find((table) => {
    const area = sheet.resolveArea(table.area);
    return area && containsPosition(area, position);
  })?.name;
}

function requireKnownSheets(formula: string, { workbook }: Sheet): void {
  const sheetNames = tokenizeFormula(formula)
    .filter(isReference)
    .flatMap((token) => splitSheetPrefix(token.value).sheetName?.split(':') ?? []);
  // "[1]" starts the name of a sheet in a workbook that the imported file links to.
  const isKnown = (name: string): boolean =>
    /^\[\d+\]/.test(name) || Boolean(workbook.findSheetByName(name));
  refuseIf(!sheetNames.every(isKnown), 'unknownSheet');
}

/** A sum of euros is in euros and a date plus a number is a date, but a ratio has no unit. */
function inferResultFormat(formula: string, ownSheet: Sheet): NumberFormat | undefined {
  const tokens = tokenizeFormula(formula);
  const names = tokens.filter(isFunction).map(({ value }) => normalizeFunctionName(value));
  const hasOperator = (operators: string): boolean =>
    tokens.some(({ value }) => operators.includes(value));
  const resultFormat = RESULT_FORMATS[normalizeFunctionName(tokens[0]?.value ?? '')];
  if (resultFormat) return hasOperator('-*/') ? undefined : resultFormat;
  if (!names.every((name) => UNIT_PRESERVING_FUNCTIONS.includes(name))) return undefined;
  const formats = listReferencedAreas(formula, ownSheet)
    .map(({ sheet, area }) => sheet.getStyle(getTopLeft(area)).numberFormat)
    .filter((format) => !['general', 'text'].includes(getFormatKind(format)));
  const kinds = formats.map(getFormatKind);
  if (hasOperator('*/^')) {
    const currencies = formats.filter((format) => getFormatKind(format) === 'currency');
    return currencies.length === 1 ? currencies[0] : undefined;
  }
  return kinds[0] === 'date' && kinds[1] === 'date' ? undefined : formats[0];
}
