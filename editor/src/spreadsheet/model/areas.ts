import { toCol } from '@borgar/fx';
import { range, sortBy } from 'es-toolkit';

export const MAX_ROW = 1_048_576;
export const MAX_COLUMN = 16_384;

export const DIMENSIONS = ['row', 'column'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

/** Rows and columns count from 1. */
export interface Position {
  row: number;
  column: number;
}

export interface Area {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

export function spanPositions(first: Position, second: Position = first): Area {
  return {
    top: Math.min(first.row, second.row),
    left: Math.min(first.column, second.column),
    bottom: Math.max(first.row, second.row),
    right: Math.max(first.column, second.column),
  };
}

export function spanSize({ row, column }: Position, rowCount: number, columnCount: number): Area {
  return { top: row, left: column, bottom: row + rowCount - 1, right: column + columnCount - 1 };
}

/** Returns the whole rows or columns from `first` to `last`. */
export function spanLines(dimension: Dimension, first: number, last: number): Area {
  return dimension === 'row'
    ? { top: first, left: 1, bottom: last, right: MAX_COLUMN }
    : { top: 1, left: first, bottom: MAX_ROW, right: last };
}

export function getLineSpan(area: Area, dimension: Dimension): [first: number, last: number] {
  return dimension === 'row' ? [area.top, area.bottom] : [area.left, area.right];
}

export function listLines(area: Area, dimension: Dimension): number[] {
  const [first, last] = getLineSpan(area, dimension);
  return range(first, last + 1);
}

export function countLines(area: Area, dimension: Dimension): number {
  const [first, last] = getLineSpan(area, dimension);
  return last - first + 1;
}

export function countCells(area: Area): number {
  return countLines(area, 'row') * countLines(area, 'column');
}

export function hasWholeLines(area: Area, dimension: Dimension): boolean {
  return dimension === 'row'
    ? countLines(area, 'column') === MAX_COLUMN
    : countLines(area, 'row') === MAX_ROW;
}

export function findWholeDimension(area: Area): Dimension | undefined {
  return (['column', 'row'] as const).find((dimension) => hasWholeLines(area, dimension));
}

/** Lists the dimensions in which `area` covers only some of the sheet's lines. */
export function listBoundedDimensions(area: Area): Dimension[] {
  return DIMENSIONS.filter(
    (dimension) => !hasWholeLines(area, dimension === 'row' ? 'column' : 'row'),
  );
}

export function getTopLeft(area: Area): Position {
  return { row: area.top, column: area.left };
}

export function getBottomRight(area: Area): Position {
  return { row: area.bottom, column: area.right };
}

export function listPositions(area: Area): Position[] {
  const columns = listLines(area, 'column');
  return listLines(area, 'row').flatMap((row) => columns.map((column) => ({ row, column })));
}

export function getOffset(from: Position, to: Position): Position {
  return { row: to.row - from.row, column: to.column - from.column };
}

export function addOffset(position: Position, offset: Position): Position {
  return { row: position.row + offset.row, column: position.column + offset.column };
}

export function containsPosition(area: Area, { row, column }: Position): boolean {
  return row >= area.top && row <= area.bottom && column >= area.left && column <= area.right;
}

export function containsArea(outer: Area, inner: Area): boolean {
  return (
    containsPosition(outer, getTopLeft(inner)) && containsPosition(outer, getBottomRight(inner))
  );
}

export function areOverlapping(first: Area, second: Area): boolean {
  return (
    first.top <= second.bottom &&
    second.top <= first.bottom &&
    first.left <= second.right &&
    second.left <= first.right
  );
}

/** Of areas that overlap, keeps the one that starts first. */
export function removeOverlaps(areas: Area[]): Area[] {
  let openAreas: Area[] = [];
  return sortBy(areas, ['top', 'left', 'bottom', 'right']).filter((area) => {
    openAreas = openAreas.filter(({ bottom }) => bottom >= area.top);
    const isFree = !openAreas.some((openArea) => areOverlapping(openArea, area));
    if (isFree) openAreas.push(area);
    return isFree;
  });
}

export function uniteAreas(first: Area, second: Area): Area {
  return {
    top: Math.min(first.top, second.top),
    left: Math.min(first.left, second.left),
    bottom: Math.max(first.bottom, second.bottom),
    right: Math.max(first.right, second.right),
  };
}

/** Cuts `area` off after `limit`, but keeps at least its first cell. */
export function limitArea(area: Area, limit: Position): Area {
  return {
    ...area,
    bottom: Math.max(area.top, Math.min(area.bottom, limit.row)),
    right: Math.max(area.left, Math.min(area.right, limit.column)),
  };
}

/** Cuts whole rows or columns off after `limit`, and returns any other area unchanged. */
export function limitWholeLines(area: Area, limit: Position): Area {
  return findWholeDimension(area) ? limitArea(area, limit) : area;
}

export function formatLine(dimension: Dimension, index: number): string {
  return dimension === 'row' ? String(index) : toCol(index - 1);
}

export function formatPosition({ row, column }: Position): string {
  return formatLine('column', column) + row;
}

export function formatArea(area: Area): string {
  const dimension = findWholeDimension(area);
  if (dimension) {
    return getLineSpan(area, dimension)
      .map((index) => formatLine(dimension, index))
      .join(':');
  }
  const first = formatPosition(getTopLeft(area));
  return countCells(area) === 1 ? first : `${first}:${formatPosition(getBottomRight(area))}`;
}
