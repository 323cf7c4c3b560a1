/** Immutable views of the shared records. A record that does not match its schema is skipped. */
import { sumBy } from 'es-toolkit';
import * as Y from 'yjs';
import * as z from 'zod/mini';

import { SHAPE_KINDS, type CellFormat, type Graphic, type ShapeDefinition } from './design';
import { createRecord, sortEntries, type SharedRecord } from './entries';
import { isTextEmpty } from './sharedText';

/** The server's export restores rows and columns with the same values. */
const RESTORED_ROW_HEIGHT = 56;
const RESTORED_COLUMN_WIDTH = 160;
const LAST_POSITION = 1e6;

/** Checks only the fields of `schema`, and keeps the value's identity for React's memoization. */
function checkImported<Value>(schema: z.ZodMiniType) {
  return z.custom<Value>((value) => schema.safeParse(value).success);
}

const collectionSchema = z.instanceof(Y.Map<unknown>);
const textSchema = z.instanceof(Y.XmlFragment);

const trackSchema = z.object({ position: z.number(), size: z.number() });

const cellSchema = z.object({
  source: z.optional(z.string()),
  format: z.optional(checkImported<CellFormat>(z.object({}))),
  fill: z.optional(z.string()),
  rowSpan: z.optional(z.number()),
  columnSpan: z.optional(z.number()),
  text: textSchema,
});

const tableSchema = z.object({
  rows: collectionSchema,
  columns: collectionSchema,
  cells: collectionSchema,
});

const shapeSchema = z.object({
  position: z.number(),
  definition: checkImported<ShapeDefinition>(z.object({ kind: z.enum(SHAPE_KINDS) })),
  frame: z.object({
    x: z.number(),
    y: z.number(),
    width: z.number(),
    height: z.number(),
    rotation: z.number(),
    flipX: z.boolean(),
    flipY: z.boolean(),
  }),
  fill: z.optional(z.string()),
  outlineColor: z.optional(z.string()),
  outlineWidth: z.optional(z.number()),
  fontScale: z.optional(z.number()),
  text: z.optional(textSchema),
});

const effectSchema = z.object({
  click: z.number(),
  shapeId: z.string(),
  isEntrance: z.boolean(),
  paragraphRange: z.optional(z.tuple([z.number(), z.number()])),
});

const slideSchema = z.object({
  position: z.number(),
  layoutId: z.string(),
  backdrop: checkImported<Graphic>(z.object({ xml: z.string() })),
  background: z.optional(z.string()),
  isHidden: z.optional(z.boolean()),
  effects: z.optional(z.array(effectSchema)),
  shapes: collectionSchema,
  notes: z.optional(textSchema),
});

type Snapshot<Schema> = z.infer<Schema> & { id: string; record: SharedRecord };

/** An entrance or exit animation of the imported file. */
export type Effect = z.infer<typeof effectSchema>;

/** A table's row or column. */
export type Track = Snapshot<typeof trackSchema>;
export type Cell = Snapshot<typeof cellSchema>;

export interface Table {
  rows: Track[];
  columns: Track[];
  cells: Map<string, Cell>;
  collections: z.infer<typeof tableSchema>;
}

export type Shape = Snapshot<typeof shapeSchema> & { table?: Table };

export type Slide = Omit<Snapshot<typeof slideSchema>, 'shapes'> & {
  shapes: Shape[];
  shapeCollection: SharedRecord;
};

const slideCache = new WeakMap<object, Slide>();
const shapeCache = new WeakMap<object, Shape>();
const orphanedCells = new WeakSet<object>();

/** The text of such a cell decides whether its deleted row or column is restored. */
export function isOrphanedCell(record: object): boolean {
  return orphanedCells.has(record);
}

export function invalidateSnapshot(record: object): void {
  slideCache.delete(record);
  shapeCache.delete(record);
}

export function readSlides(collection: SharedRecord): Slide[] {
  const readSlide = (id: string, record: SharedRecord): Slide | undefined => {
    const slide = parseRecord(slideSchema, id, record);
    if (!slide) return undefined;
    const shapes = sortEntries(readCollection(slide.shapes, readShape, shapeCache));
    return { ...slide, shapes, shapeCollection: slide.shapes };
  };
  return sortEntries(readCollection(collection, readSlide, slideCache));
}

function readShape(id: string, record: SharedRecord): Shape | undefined {
  const shape = parseRecord(shapeSchema, id, record);
  if (shape?.definition.kind !== 'table') return shape;
  const collections = parseRecord(tableSchema, id, record);
  if (!collections) return undefined;
  const [rowsById, columnsById] = [readTracks(collections.rows), readTracks(collections.columns)];
  const cells = readCollection(collections.cells, (...entry) => parseRecord(cellSchema, ...entry));
  for (const cell of cells) {
    const [rowId = '', columnId = ''] = cell.id.split(':');
    restoreTrack(rowsById, rowId, RESTORED_ROW_HEIGHT, cell);
    restoreTrack(columnsById, columnId, RESTORED_COLUMN_WIDTH, cell);
  }
  const rows = sortEntries([...rowsById.values()]);
  const columns = sortEntries([...columnsById.values()]);
  if (rows.length === 0 || columns.length === 0) return undefined;

  const getSize = (track: Track) => track.size;
  return {
    ...shape,
    frame: { ...shape.frame, width: sumBy(columns, getSize), height: sumBy(rows, getSize) },
    table: { rows, columns, cells: new Map(cells.map((cell) => [cell.id, cell])), collections },
  };
}

function readTracks(collection: SharedRecord): Map<string, Track> {
  const tracks = readCollection(collection, (...entry) => parseRecord(trackSchema, ...entry));
  return new Map(tracks.map((track) => [track.id, track]));
}

/**
 * Deleting a row does not delete its cell in a concurrently inserted column, and vice versa.
 * The row stays for as long as that cell has text. A numeric `id` is a track's initial position.
 */
function restoreTrack(tracks: Map<string, Track>, id: string, size: number, cell: Cell): void {
  if (tracks.has(id)) return;
  orphanedCells.add(cell.record);
  if (isTextEmpty(cell.text)) return;
  const position = /^\d+$/.test(id) ? Number(id) : LAST_POSITION;
  tracks.set(id, { id, position, size, record: createRecord() });
}

function readCollection<Item extends object>(
  collection: SharedRecord,
  readItem: (id: string, record: SharedRecord) => Item | undefined,
  cache?: WeakMap<object, Item>,
): Item[] {
  return [...collection].flatMap(([id, record]) => {
    if (!(record instanceof Y.Map)) return [];
    const item = cache?.get(record) ?? readItem(id, record);
    if (!item) return [];
    cache?.set(record, item);
    return [item];
  });
}

function parseRecord<Fields>(schema: z.ZodMiniType<Fields>, id: string, record: SharedRecord) {
  const result = schema.safeParse(Object.fromEntries(record));
  return result.success ? { ...result.data, id, record } : undefined;
}
