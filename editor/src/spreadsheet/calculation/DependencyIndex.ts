import { range } from 'es-toolkit';

import { areOverlapping, type Area } from '../model/areas';

const BLOCK_ROW_COUNT = 32;
/** A precedent that covers more blocks, such as a whole column, is listed once for its sheet. */
const MAX_BLOCK_COUNT = 32;

export interface SheetArea {
  sheet: number;
  area: Area;
}

/** `area` holds the formula's results. */
interface Dependent extends SheetArea {
  precedents: SheetArea[];
}

/** Finds the formulas that refer to an area. They are listed by the blocks of rows that they read. */
export class DependencyIndex<Formula extends Dependent> {
  private readonly formulasByBlock = new Map<string, Set<Formula>>();

  add(formula: Formula): void {
    for (const key of formula.precedents.flatMap(listIndexKeys)) {
      this.formulasByBlock.set(key, (this.formulasByBlock.get(key) ?? new Set()).add(formula));
    }
  }

  remove(formula: Formula): void {
    for (const key of formula.precedents.flatMap(listIndexKeys)) {
      this.formulasByBlock.get(key)?.delete(formula);
    }
  }

  /** Returns the formulas that depend on one of `sources`, directly or through other formulas. */
  findDependents(sources: SheetArea[]): Set<Formula> {
    const dependents = new Set<Formula>();
    const queue = [...sources];
    // Iterating an array also visits the entries that are added meanwhile.
    for (const source of queue) {
      const isSource = ({ sheet, area }: SheetArea): boolean =>
        sheet === source.sheet && areOverlapping(area, source.area);
      for (const key of [String(source.sheet), ...listBlockKeys(source)]) {
        for (const formula of this.formulasByBlock.get(key) ?? []) {
          if (dependents.has(formula) || !formula.precedents.some(isSource)) continue;
          dependents.add(formula);
          queue.push(formula);
        }
      }
    }
    return dependents;
  }
}

function getBlock(row: number): number {
  return Math.floor(row / BLOCK_ROW_COUNT);
}

function listBlockKeys({ sheet, area }: SheetArea): string[] {
  return range(getBlock(area.top), getBlock(area.bottom) + 1).map((block) => `${sheet},${block}`);
}

function listIndexKeys(precedent: SheetArea): string[] {
  const isTall = getBlock(precedent.area.bottom) - getBlock(precedent.area.top) >= MAX_BLOCK_COUNT;
  return isTall ? [String(precedent.sheet)] : listBlockKeys(precedent);
}
