/**
 * A stored formula is the file's English text in which each reference is replaced by
 * `[sheetId[:sheetId]!]row,column[,row,column]` between two delimiters. A coordinate is a slot
 * (see `Axis`) with an optional `$`, `OWN_ROW`, or empty in a whole row or column.
 */
import { isReference, parseA1Ref, tokenize, type RangeA1, type Token } from '@borgar/fx';

import { formatLine, MAX_COLUMN, MAX_ROW, type Area, type Dimension, type Position } from './areas';
import type { Sheet } from './Sheet';

export const REFERENCE_ERROR = '#REF!';
const DELIMITER = '\u0001';
const OWN_ROW = '~';
const SHEET_PREFIX_PATTERN = /^('(?:[^']|'')+'|[^'![]+|\[[^\]]*\][^'!\]]*)!(.*)$/s;
const PLAIN_SHEET_NAME_PATTERN =
  /^(?![a-z]{1,3}\d+$)(?!(r\d*)?(c\d*)?$)(?![rc]\d)[\p{L}_][\p{L}\d_]*$/iu;

export interface SheetArea {
  sheet: Sheet;
  area: Area;
}

/** `formula` is English and has no leading `=`. */
export function tokenizeFormula(formula: string): Token[] {
  return tokenize(formula, { negativeNumbers: false });
}

export function splitSheetPrefix(reference: string): { sheetName?: string; target: string } {
  const [, prefix, target = reference] = SHEET_PREFIX_PATTERN.exec(reference) ?? [];
  const isQuoted = prefix?.startsWith("'");
  return { sheetName: isQuoted ? prefix?.slice(1, -1).replaceAll("''", "'") : prefix, target };
}

export function formatSheetPrefix(...sheetNames: string[]): string {
  const names = sheetNames.join(':');
  const isPlain = sheetNames.every((name) => PLAIN_SHEET_NAME_PATTERN.test(name));
  return isPlain ? `${names}!` : `'${names.replaceAll("'", "''")}'!`;
}

/** Returns undefined for a name or other text that is no A1 reference. */
export function parseArea(reference: string): Area | undefined {
  const range = parseRange(reference);
  return (
    range && {
      top: (range.top ?? 0) + 1,
      left: (range.left ?? 0) + 1,
      bottom: (range.bottom ?? MAX_ROW - 1) + 1,
      right: (range.right ?? MAX_COLUMN - 1) + 1,
    }
  );
}

export function encodeFormula(formula: string, sheet: Sheet, ownRow?: number): string {
  return mapReferenceTokens(formula.replaceAll(DELIMITER, ''), (reference) =>
    encodeReference(reference, sheet, ownRow),
  );
}

/** Returns the A1 text of a stored formula that belongs to `sheet`. */
export function renderFormula(storedFormula: string, sheet: Sheet, ownRow = 1): string {
  return storedFormula
    .split(DELIMITER)
    .map((part, index) => (index % 2 ? renderReference(part, sheet, ownRow) : part))
    .join('');
}

/** Copies of one formula have the same pattern. */
export function getFormulaPattern(storedFormula: string): string {
  return storedFormula
    .split(DELIMITER)
    .filter((_part, index) => index % 2 === 0)
    .join('');
}

/** Lists the cells that the A1 references of `formula` point to. */
export function listReferencedAreas(formula: string, ownSheet: Sheet): SheetArea[] {
  return tokenizeFormula(formula)
    .filter(isReference)
    .flatMap((token) => resolveReference(token.value, ownSheet) ?? []);
}

export function resolveReference(reference: string, ownSheet: Sheet): SheetArea | undefined {
  const { sheetName } = splitSheetPrefix(reference);
  const sheet = sheetName === undefined ? ownSheet : ownSheet.workbook.findSheetByName(sheetName);
  const area = parseArea(reference);
  return sheet && area && { sheet, area };
}

export function mapReferenceTokens(
  formula: string,
  mapReference: (text: string) => string,
): string {
  return tokenizeFormula(formula)
    .map((token) => (isReference(token) ? mapReference(token.value) : token.value))
    .join('');
}

/** Moves the relative references of an A1 formula, as copying its cell by `offset` does. */
export function offsetFormula(formula: string, offset: Position): string {
  return mapReferenceTokens(formula, (reference) => offsetReference(reference, offset));
}

export function offsetReference(
  reference: string,
  offset: Position,
  movesAbsolute = false,
): string {
  const range = parseRange(reference);
  if (!range) return reference;
  const { target } = splitSheetPrefix(reference);
  const corners = mapCorners(range, target, (dimension, index, isAbsolute) => {
    const movedIndex = isAbsolute && !movesAbsolute ? index : index + offset[dimension];
    const isInside = movedIndex >= 1 && movedIndex <= (dimension === 'row' ? MAX_ROW : MAX_COLUMN);
    return isInside ? (isAbsolute ? '$' : '') + formatLine(dimension, movedIndex) : REFERENCE_ERROR;
  });
  const text = corners.map(([row, column]) => column + row).join(':');
  return text.includes(REFERENCE_ERROR)
    ? REFERENCE_ERROR
    : reference.slice(0, -target.length) + text;
}

/** Moves the relative references of an imported stored formula, whose slots are whole numbers. */
export function offsetImportedFormula(storedFormula: string, offset: Position): string {
  const offsetSlots = (coordinates: string): string =>
    coordinates
      .split(',')
      .map((slot, index) =>
        /^\d+$/.test(slot) ? Number(slot) + (index % 2 ? offset.column : offset.row) : slot,
      )
      .join();
  return storedFormula
    .split(DELIMITER)
    .map((part, index) => (index % 2 ? part.replace(/[^!]+$/, offsetSlots) : part))
    .join(DELIMITER);
}

function parseRange(reference: string): RangeA1 | undefined {
  const parsed = parseA1Ref(splitSheetPrefix(reference).target);
  return parsed && 'range' in parsed ? parsed.range : undefined;
}

/** Formats the row and column of each corner that `target` spells out. */
function mapCorners(
  range: RangeA1,
  target: string,
  formatCoordinate: (dimension: Dimension, index: number, isAbsolute: boolean) => string,
): [row: string, column: string][] {
  const format = (
    dimension: Dimension,
    index?: number | null,
    isAbsolute?: boolean | null,
  ): string =>
    typeof index === 'number' ? formatCoordinate(dimension, index + 1, Boolean(isAbsolute)) : '';
  const corners: [string, string][] = [
    [format('row', range.top, range.$top), format('column', range.left, range.$left)],
    [format('row', range.bottom, range.$bottom), format('column', range.right, range.$right)],
  ];
  return target.includes(':') ? corners : corners.slice(0, 1);
}

function encodeReference(reference: string, ownSheet: Sheet, ownRow?: number): string {
  const { sheetName, target } = splitSheetPrefix(reference);
  const names = sheetName?.split(':') ?? [];
  const sheets = names.flatMap((name) => ownSheet.workbook.findSheetByName(name) ?? []);
  if (sheets.length < names.length) return reference;
  const prefix = sheets.length > 0 ? `${sheets.map((sheet) => sheet.id).join(':')}!` : '';
  const range = parseRange(target);
  // As in Excel, a reference across several sheets does not follow the lines of one.
  if (!range || sheets.length > 1)
    return prefix ? DELIMITER + prefix + DELIMITER + target : reference;
  const { axes } = sheets[0] ?? ownSheet;
  const corners = mapCorners(range, target, (dimension, index, isAbsolute) => {
    if (isAbsolute) return `$${axes[dimension].getSlot(index)}`;
    const isOwnRow = !prefix && dimension === 'row' && index === ownRow;
    return isOwnRow ? OWN_ROW : axes[dimension].getSlot(index);
  });
  return DELIMITER + prefix + corners.flat().join() + DELIMITER;
}

function renderReference(reference: string, ownSheet: Sheet, ownRow: number): string {
  const prefixLength = reference.lastIndexOf('!') + 1;
  const sheetIds = prefixLength > 0 ? reference.slice(0, prefixLength - 1).split(':') : [];
  const sheets = sheetIds.flatMap((sheetId) => ownSheet.workbook.findSheet(sheetId) ?? []);
  if (sheets.length < sheetIds.length) return REFERENCE_ERROR;
  const prefix = sheets.length > 0 ? formatSheetPrefix(...sheets.map((sheet) => sheet.name)) : '';
  if (prefixLength === reference.length) return prefix;

  const sheet = sheets[0] ?? ownSheet;
  const coordinates = reference
    .slice(prefixLength)
    .replaceAll(OWN_ROW, sheet.axes.row.getSlot(ownRow))
    .split(',');
  const [top = '', left = '', bottom = top, right = left] = coordinates;
  const rows = sheet.resolveSpan('row', top, bottom);
  const columns = sheet.resolveSpan('column', left, right);
  if (!rows || !columns) return REFERENCE_ERROR;
  const format = (dimension: Dimension, coordinate: string, index: number): string =>
    coordinate && (coordinate.startsWith('$') ? '$' : '') + formatLine(dimension, index);
  const first = prefix + format('column', left, columns[0]) + format('row', top, rows[0]);
  if (coordinates.length === 2) return first;
  return `${first}:${format('column', right, columns[1])}${format('row', bottom, rows[1])}`;
}
