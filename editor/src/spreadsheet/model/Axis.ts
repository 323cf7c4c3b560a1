import { range } from 'es-toolkit';

import { compareLineIds, getWholePart, isLineId } from './lineIds';

/**
 * Maps the ids of lines (rows or columns) to their current indexes. Immutable, and mirrored by
 * server/ranzen/ooxml/xlsx/axis.py.
 *
 * An id is a decimal number: "5" is the imported file's fifth line, and "5.31" was inserted after
 * it. Ids in ascending order are the slots that references point to. Sorting assigns lines to
 * other slots, so a cell follows its line while a reference keeps its slot.
 */
export class Axis {
  /** Lines after this many imported ones are unchanged, and their ids are computed. */
  private readonly listedCount: number;
  private readonly offset: number;
  private readonly slots: string[];
  private readonly lineIds: string[];
  private readonly indexes: Map<string, number>;

  constructor(
    presence: ReadonlyMap<string, unknown>,
    sortKeys: ReadonlyMap<string, unknown>,
    readonly maxIndex: number,
  ) {
    const changedIds = [...presence.keys(), ...sortKeys.keys(), ...sortKeys.values()];
    const lastChangedLine = changedIds
      .filter(isLineId)
      .reduce((last, lineId) => Math.max(last, getWholePart(lineId)), 0);
    this.listedCount = Math.min(lastChangedLine, maxIndex);

    const getSortKey = (lineId: string): string => {
      const sortKey = sortKeys.get(lineId);
      return isLineId(sortKey) ? sortKey : lineId;
    };
    const isPresent = (lineId = ''): boolean => presence.get(lineId) !== false;
    const insertedIds = [...presence.keys()].filter((id) => isLineId(id) && id.includes('.'));
    const importedIds = range(1, this.listedCount + 1).map(String);
    const slots = [...importedIds, ...insertedIds].sort(compareLineIds);
    const lines = [...slots].sort((a, b) => compareLineIds(getSortKey(a), getSortKey(b)));
    this.slots = slots.filter((_slot, index) => isPresent(lines[index]));
    this.lineIds = lines.filter(isPresent);
    this.indexes = new Map(this.lineIds.map((lineId, index) => [lineId, index + 1]));
    this.offset = this.lineIds.length - this.listedCount;
  }

  getId(index: number): string {
    return this.lineIds[index - 1] ?? String(index - this.offset);
  }

  /** Returns "0" for index 0, which is the position before the first line. */
  getSlot(index: number): string {
    return index === 0 ? '0' : (this.slots[index - 1] ?? String(index - this.offset));
  }

  /** Returns undefined for a line that is deleted, unknown or beyond the end of the sheet. */
  findIndex(lineId: string): number | undefined {
    const wholePart = getWholePart(lineId);
    const isUnlisted = wholePart > this.listedCount && lineId === String(wholePart);
    const index = isUnlisted ? wholePart + this.offset : this.indexes.get(lineId);
    return index !== undefined && index <= this.maxIndex ? index : undefined;
  }

  /** Returns the index of the first line at or after `slot`. */
  findStart(slot: string): number {
    const count = this.countLinesUpTo(slot);
    return Math.min(this.getSlot(count) === slot ? count : count + 1, this.maxIndex);
  }

  /** Returns the index of the last line at or before `slot`, or 0. */
  findEnd(slot: string): number {
    if (getWholePart(slot) >= this.maxIndex) return this.maxIndex;
    return Math.min(this.countLinesUpTo(slot), this.maxIndex);
  }

  /** Returns the indexes for the two slots, or undefined if no line between them is left. */
  findSpan(firstSlot: string, lastSlot: string): [number, number] | undefined {
    if (compareLineIds(firstSlot, lastSlot) > 0) {
      const span = this.findSpan(lastSlot, firstSlot);
      return span && [span[1], span[0]];
    }
    const [start, end] = [this.findStart(firstSlot), this.findEnd(lastSlot)];
    return start <= end ? [start, end] : undefined;
  }

  /** Counts the imported slots from `firstSlot` on that hold no line any more. */
  countLeadingDeleted(firstSlot: number, lastSlot: number): number {
    let slot = firstSlot;
    while (slot < lastSlot && !this.findSpan(String(slot), String(slot))) slot += 1;
    return slot - firstSlot;
  }

  private countLinesUpTo(slot: string): number {
    if (getWholePart(slot) > this.listedCount) return getWholePart(slot) + this.offset;
    let [low, high] = [0, this.slots.length];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (compareLineIds(this.getSlot(middle), slot) <= 0) low = middle;
      else high = middle - 1;
    }
    return low;
  }
}
