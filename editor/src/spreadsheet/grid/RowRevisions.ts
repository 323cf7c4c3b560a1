import type { MapName } from '../model/Sheet';
import type { Workbook } from '../model/Workbook';

/** A change to these maps shows only in the row of its key. */
const ROW_LOCAL_MAP_NAMES: MapName[] = ['cells', 'storedValues', 'annotations'];

/** Counts the changes to each row, so that an edit renders only the rows that it affects. */
export class RowRevisions {
  private sharedCount = 0;
  private readonly countsByRowId = new Map<string, number>();

  constructor(workbook: Workbook) {
    workbook.subscribe(({ maps }) => {
      for (const { name, keys } of maps)
        this.invalidate(ROW_LOCAL_MAP_NAMES.includes(name) ? keys : undefined);
    });
  }

  getRevision(rowId: string): number {
    return this.sharedCount + (this.countsByRowId.get(rowId) ?? 0);
  }

  /** Without `cellKeys`, every row counts as changed. */
  invalidate(cellKeys?: Iterable<string>): void {
    if (!cellKeys) this.sharedCount += 1;
    for (const key of cellKeys ?? []) {
      const [rowId = ''] = key.split(',');
      this.countsByRowId.set(rowId, (this.countsByRowId.get(rowId) ?? 0) + 1);
    }
  }
}
