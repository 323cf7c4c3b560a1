import { isEqual } from 'es-toolkit';

import {
  areOverlapping,
  getOffset,
  type Area,
  type Dimension,
  type Position,
} from '../model/areas';
import {
  isFormula,
  type CellContent,
  type LineProperties,
  type StyleReference,
} from '../model/schema';
import type { CellMapName, Sheet } from '../model/Sheet';
import { encodeFormula, offsetFormula, renderFormula } from '../model/storedFormulas';
import { requireEditableContent, requireUnprotected } from './restrictions';

/** Returns the content with a formula as A1 text. */
export function readContent(sheet: Sheet, position: Position): CellContent | undefined {
  const content = sheet.getContent(position);
  if (!isFormula(content)) return content;
  return { ...content, formula: renderFormula(content.formula, sheet, position.row) };
}

/** Takes a formula as A1 text. The caller checks the restrictions. */
export function writeContent(
  sheet: Sheet,
  position: Position,
  content: CellContent | undefined,
): void {
  const storedContent = isFormula(content)
    ? { ...content, formula: encodeFormula(content.formula, sheet, position.row) }
    : content;
  if (isEqual(storedContent, sheet.getContent(position))) return;
  writeEntry(sheet, 'cells', position, storedContent);
  writeEntry(sheet, 'storedValues', position, undefined);
}

/** Adjusts content that `readContent` returned for `from` to a copy at `to`. */
export function offsetContent(
  content: CellContent | undefined,
  from: Position,
  to: Position,
): CellContent | undefined {
  if (!isFormula(content)) return content;
  return { ...content, formula: offsetFormula(content.formula, getOffset(from, to)) };
}

export function writeStyle(sheet: Sheet, position: Position, style: StyleReference): void {
  if (!isEqual(style, sheet.getStyleReference(position)))
    writeEntry(sheet, 'styles', position, style);
}

export function writeEntry(
  sheet: Sheet,
  name: CellMapName,
  position: Position,
  value: unknown,
): void {
  if (value === undefined) sheet.getMap(name).delete(sheet.getKey(position));
  else sheet.getMap(name).set(sheet.getKey(position), value);
}

export function deleteEntries(sheet: Sheet, names: readonly CellMapName[], area: Area): void {
  for (const name of names) {
    sheet
      .listEntries(name, area)
      .forEach((position) => writeEntry(sheet, name, position, undefined));
  }
}

export function updateLine(
  sheet: Sheet,
  dimension: Dimension,
  index: number,
  changes: LineProperties,
): void {
  const properties = { ...sheet.getLine(dimension, index), ...changes };
  sheet.getMap(`${dimension}Properties`).set(sheet.axes[dimension].getId(index), properties);
}

/** Removes values, formulas and links. Formats and notes stay, as in Excel. */
export function clearContents(sheet: Sheet, area: Area): void {
  requireEditableContent(sheet, area);
  deleteEntries(sheet, ['cells', 'storedValues'], area);
  for (const position of sheet.listEntries('annotations', area)) {
    if (!sheet.getAnnotation(position)?.note) writeEntry(sheet, 'annotations', position, undefined);
  }
}

export function unmergeCells(sheet: Sheet, area: Area): void {
  requireUnprotected(sheet);
  const merges = sheet.getMap('merges');
  for (const key of [...merges.keys()]) {
    const merge = sheet.resolveArea(key);
    if (merge && areOverlapping(merge, area)) merges.delete(key);
  }
  sheet.invalidate('merges');
}
