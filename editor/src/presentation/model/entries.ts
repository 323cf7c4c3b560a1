/**
 * Ordered collections: slides, shapes, rows and columns.
 *
 * A collection is a map of records, each with a `position`. A Y.Array has no move operation, and
 * two concurrent moves by delete and insert would double the entry.
 */
import * as Y from 'yjs';

/** Concurrent inserts can tie, and repeated halving exhausts a float's precision. */
const MIN_POSITION_GAP = 1e-6;

export type SharedRecord = Y.Map<unknown>;

export interface Entry {
  id: string;
  position: number;
  record: SharedRecord;
}

export function createRecord(values: object = {}): SharedRecord {
  return new Y.Map(Object.entries(values).filter(([, value]) => value !== undefined));
}

/** The server's export sorts in the same way. */
export function sortEntries<Item extends Entry>(entries: Item[]): Item[] {
  return entries.toSorted(
    (left, right) => left.position - right.position || (left.id < right.id ? -1 : 1),
  );
}

/** Adds `record` before `siblings[index]`, and returns its new id. */
export function insertEntry(
  collection: SharedRecord,
  siblings: Entry[],
  index: number,
  record: SharedRecord,
): string {
  const { doc } = collection;
  if (!doc) throw new Error('collection is not part of a document');
  // Yjs identifies its own items in the same way: by the client and its clock.
  const id = `${doc.clientID}-${Y.getState(doc.store, doc.clientID)}`;
  record.set('position', allocatePosition(siblings, index));
  collection.set(id, record);
  return id;
}

export function moveEntry(entries: Entry[], entry: Entry, targetIndex: number): void {
  const siblings = entries.filter(({ id }) => id !== entry.id);
  entry.record.set('position', allocatePosition(siblings, targetIndex));
}

function allocatePosition(siblings: Entry[], index: number): number {
  const previous = siblings[index - 1]?.position;
  const next = siblings[index]?.position;
  if (previous === undefined) return (next ?? 1) - 1;
  if (next === undefined) return previous + 1;
  if (next - previous > MIN_POSITION_GAP) return (previous + next) / 2;
  siblings.forEach((sibling, siblingIndex) => sibling.record.set('position', siblingIndex));
  return index - 0.5;
}
