import {
  addOffset,
  areOverlapping,
  containsArea,
  containsPosition,
  countCells,
  countLines,
  DIMENSIONS,
  findWholeDimension,
  getBottomRight,
  getOffset,
  getTopLeft,
  listLines,
  listPositions,
  MAX_ROW,
  spanLines,
  spanPositions,
  spanSize,
  type Area,
  type Position,
} from '../model/areas';
import type { ValueReader } from '../model/regions';
import { isFormula, type CellContent, type CellValue, type StyleReference } from '../model/schema';
import { CELL_MAP_NAMES, type Sheet } from '../model/Sheet';
import {
  formatSheetPrefix,
  mapReferenceTokens,
  offsetReference,
  resolveReference,
  splitSheetPrefix,
  type SheetArea,
} from '../model/storedFormulas';
import {
  deleteEntries,
  offsetContent,
  readContent,
  unmergeCells,
  writeContent,
  writeEntry,
  writeStyle,
} from './cells';
import {
  MAX_CELL_COUNT,
  refuseIf,
  requireCapacity,
  requireEditableContent,
  requireUnprotected,
} from './restrictions';

export interface CopiedCell {
  position: Position;
  content: CellContent | undefined;
  value: CellValue | undefined;
  style: StyleReference;
}

export interface CopiedBlock {
  area: Area;
  rows: CopiedCell[][];
  merges: Area[];
}

export function copyCells(sheet: Sheet, area: Area, getValue: ValueReader): CopiedBlock {
  refuseIf(countCells(area) > MAX_CELL_COUNT, 'tooManyCells');
  const rows = listLines(area, 'row').map((row) =>
    listPositions({ ...area, top: row, bottom: row }).map((position) => ({
      position,
      content: readContent(sheet, position),
      value: getValue(sheet, position),
      style: sheet.getStyleReference(position),
    })),
  );
  return { area, rows, merges: sheet.merges.filter((merge) => containsArea(area, merge)) };
}

/** Repeats the block if `selection` is a multiple of its size. Returns the area that it filled. */
export function pasteCells(
  sheet: Sheet,
  selection: Area,
  block: CopiedBlock,
  isValuesOnly: boolean,
): Area {
  const isSingleCell = containsArea(sheet.getCellArea(getTopLeft(selection)), selection);
  const canRepeat = !isSingleCell && !findWholeDimension(selection);
  const [rowCount = 1, columnCount = 1] = DIMENSIONS.map((dimension) => {
    const [selected, copied] = [
      countLines(selection, dimension),
      countLines(block.area, dimension),
    ];
    return canRepeat && selected % copied === 0 ? selected : copied;
  });
  const area = spanSize(getTopLeft(selection), rowCount, columnCount);
  preparePasteArea(sheet, area);
  const includesFormats = !isValuesOnly && !sheet.settings.isProtected;
  for (const position of listPositions(area)) {
    const row = block.rows[(position.row - area.top) % block.rows.length] ?? [];
    const cell = row[(position.column - area.left) % row.length];
    if (!cell) continue;
    const content = isValuesOnly
      ? cell.value
      : offsetContent(cell.content, cell.position, position);
    writeContent(sheet, position, content);
    if (includesFormats) writeStyle(sheet, position, cell.style);
  }
  if (includesFormats)
    addMerges(sheet, block.merges, getOffset(getTopLeft(block.area), getTopLeft(area)));
  return area;
}

/** Checks that `area` can be overwritten, and splits the merged cells that would hide values. */
export function preparePasteArea(sheet: Sheet, area: Area): void {
  requireCapacity(sheet, area);
  requireEditableContent(sheet, area);
  const hasMerges = sheet.merges.some((merge) => areOverlapping(merge, area));
  if (hasMerges && countCells(area) > 1) unmergeCells(sheet, area);
}

/** Cuts and pastes. As in Excel, references to the moved cells follow them. */
export function moveCells(source: SheetArea, sheet: Sheet, topLeft: Position): Area {
  const offset = getOffset(getTopLeft(source.area), topLeft);
  const area = spanPositions(topLeft, addOffset(getBottomRight(source.area), offset));
  [source.sheet, sheet].forEach(requireUnprotected);
  requireEditableContent(source.sheet, source.area);
  const block = copyCells(source.sheet, source.area, (owner, position) =>
    owner.getStoredValue(position),
  );
  const cells = block.rows.flat().map((cell) => ({
    ...cell,
    annotation: source.sheet.getAnnotation(cell.position),
  }));
  preparePasteArea(sheet, area);

  const move = { source, target: { sheet, area }, offset };
  deleteEntries(source.sheet, CELL_MAP_NAMES, source.area);
  unmergeCells(source.sheet, source.area);
  redirectOtherFormulas(move);
  for (const cell of cells) {
    const position = addOffset(cell.position, offset);
    writeContent(sheet, position, redirectReferences(cell.content, source.sheet, sheet, move));
    writeStyle(sheet, position, cell.style);
    writeEntry(sheet, 'storedValues', position, cell.value);
    writeEntry(sheet, 'annotations', position, cell.annotation);
  }
  addMerges(sheet, block.merges, offset);
  return area;
}

interface Move {
  source: SheetArea;
  target: SheetArea;
  offset: Position;
}

function redirectOtherFormulas(move: Move): void {
  for (const sheet of move.source.sheet.workbook.sheets) {
    for (const position of sheet.listEntries('cells', spanLines('row', 1, MAX_ROW))) {
      const isOverwritten =
        sheet === move.target.sheet && containsPosition(move.target.area, position);
      const content = readContent(sheet, position);
      const redirected = redirectReferences(content, sheet, sheet, move);
      if (!isOverwritten && redirected !== content) writeContent(sheet, position, redirected);
    }
  }
}

/** Returns `content` itself if none of its references change. */
function redirectReferences(
  content: CellContent | undefined,
  previousOwner: Sheet,
  owner: Sheet,
  { source, target, offset }: Move,
): CellContent | undefined {
  if (!isFormula(content)) return content;
  const formula = mapReferenceTokens(content.formula, (reference) => {
    const referenced = resolveReference(reference, previousOwner);
    if (!referenced) return reference;
    const isMoved = referenced.sheet === source.sheet && containsArea(source.area, referenced.area);
    if (!isMoved && owner === previousOwner) return reference;
    const sheet = isMoved ? target.sheet : referenced.sheet;
    const cells = splitSheetPrefix(reference).target;
    const prefix = sheet === owner ? '' : formatSheetPrefix(sheet.name);
    return prefix + (isMoved ? offsetReference(cells, offset, true) : cells);
  });
  return formula === content.formula ? content : { ...content, formula };
}

function addMerges(sheet: Sheet, merges: Area[], offset: Position): void {
  for (const merge of merges) {
    const area = spanPositions(
      addOffset(getTopLeft(merge), offset),
      addOffset(getBottomRight(merge), offset),
    );
    sheet.getMap('merges').set(sheet.encodeArea(area), true);
  }
}
