import { getLocale } from 'numfmt';

import {
  containsPosition,
  getLineSpan,
  listPositions,
  type Area,
  type Dimension,
} from '../model/areas';
import type { CellContent } from '../model/schema';
import type { Sheet } from '../model/Sheet';
import { getFormatKind, roundToPrecision } from '../notation/numberFormats';
import { offsetContent, writeContent, writeStyle } from './cells';
import { copyCells, preparePasteArea } from './clipboard';

const NAME_LISTS = ['de', 'en'].flatMap((tag) => {
  const locale = getLocale(tag);
  const lists = locale ? [locale.dddd, locale.ddd, locale.mmmm, locale.mmm] : [];
  return lists.map((names) => names.map((name) => name.replace('.', '')));
});

/** Continues the cells of `source` through `target`, which extends it in one direction. */
export function fillCells(sheet: Sheet, source: Area, target: Area): void {
  const isVertical = target.top !== source.top || target.bottom !== source.bottom;
  const dimension: Dimension = isVertical ? 'row' : 'column';
  const { rows } = copyCells(sheet, source, () => undefined);
  preparePasteArea(sheet, target);
  for (const position of listPositions(target)) {
    const seeds = isVertical
      ? rows.flatMap((row) => row[position.column - source.left] ?? [])
      : (rows[position.row - source.top] ?? []);
    const index = position[dimension] - getLineSpan(source, dimension)[0];
    const seed = seeds.at(index % seeds.length);
    if (!seed || containsPosition(source, position)) continue;
    const isDate = getFormatKind(sheet.getStyle(seed.position).numberFormat) === 'date';
    const contents = seeds.map(({ content }) => content);
    const content =
      continueSeries(contents, index, isDate) ??
      offsetContent(seed.content, seed.position, position);
    writeContent(sheet, position, content);
    if (!sheet.settings.isProtected) writeStyle(sheet, position, seed.style);
  }
}

/** Returns the filled first rows or columns of `area`, if only empty ones follow. */
export function findFillSource(sheet: Sheet, area: Area): Area | undefined {
  const filled = sheet
    .listEntries('cells', area)
    .filter((entry) => sheet.getContent(entry) !== undefined);
  const bottom = filled.reduce((last, { row }) => Math.max(last, row), 0);
  const right = filled.reduce((last, { column }) => Math.max(last, column), 0);
  if (filled.length === 0) return undefined;
  if (bottom < area.bottom) return { ...area, bottom };
  return right < area.right ? { ...area, right } : undefined;
}

/** Returns the element at `index` of the series that starts with `seeds`, if they form one. */
function continueSeries(
  seeds: (CellContent | undefined)[],
  index: number,
  isDate: boolean,
): number | string | undefined {
  if (seeds.every((seed) => typeof seed === 'number')) {
    return seeds.length > 1 || isDate ? continueNumbers(seeds, index) : undefined;
  }
  if (!seeds.every((seed) => typeof seed === 'string')) return undefined;
  const names = NAME_LISTS.find((list) => seeds.every((seed) => list.includes(seed)));
  if (names) {
    const nameIndex = continueNumbers(
      seeds.map((seed) => names.indexOf(seed)),
      index,
    );
    return nameIndex === undefined ? undefined : names.at(nameIndex % names.length);
  }
  const matches = seeds.map((seed) => /^(\D*)(\d{1,9})(\D*)$/.exec(seed) ?? []);
  const [, prefix, digits, suffix] = matches[0] ?? [];
  if (!digits || matches.some((match) => match[1] !== prefix || match[3] !== suffix))
    return undefined;
  const number = continueNumbers(
    matches.map((match) => Number(match[2])),
    index,
  );
  if (number === undefined) return undefined;
  return `${prefix}${String(Math.abs(number)).padStart(digits.length, '0')}${suffix}`;
}

function continueNumbers(numbers: number[], index: number): number | undefined {
  const [first = 0, second = first + 1] = numbers;
  // The subtraction leaves noise in the last digits, which a long series would multiply.
  const step = Number((second - first).toPrecision(12));
  const isLinear = numbers.every((number, entry) => Math.abs(first + step * entry - number) < 1e-9);
  return isLinear ? roundToPrecision(first + step * index) : undefined;
}
