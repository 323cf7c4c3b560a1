import { parseStructRef } from '@borgar/fx';

import { formatArea } from '../model/areas';
import { formatSheetPrefix, REFERENCE_ERROR } from '../model/storedFormulas';
import type { EngineTable, EngineWorkbook } from './protocol';

/**
 * Returns the A1 form of a reference such as `Grades[Points]`, or undefined for a plain name or an
 * ambiguous table.
 */
export function resolveTableReference(
  reference: string,
  workbook: EngineWorkbook,
  ownSheet: number,
  ownRow: number,
): string | undefined {
  const { table: tableName, sections = [], columns = [] } = parseStructRef(reference) ?? {};
  const name = reference.startsWith('[')
    ? findTableName(workbook.sheets[ownSheet]?.tables ?? [], ownRow)
    : (tableName ?? reference);
  if (!name) return undefined;
  for (const sheet of workbook.sheets) {
    const table = sheet.tables.find((entry) => entry.name.toLowerCase() === name.toLowerCase());
    if (!table) continue;
    const rows = (sections.length > 0 ? sections : ['data']).flatMap((section) =>
      listSectionRows(table, section, ownRow),
    );
    const indexes = columns.flatMap(
      (column) => table.columnIndexes.get(column.toLowerCase()) ?? [],
    );
    if (indexes.length < columns.length) return REFERENCE_ERROR;
    const [first = table.area.left, last = indexes[0] ?? table.area.right] = indexes;
    const area = {
      top: Math.min(...rows),
      left: Math.min(first, last),
      bottom: Math.max(...rows),
      right: Math.max(first, last),
    };
    return formatSheetPrefix(sheet.name) + formatArea(area);
  }
  return reference.includes('[') ? REFERENCE_ERROR : undefined;
}

/** Excel 2007 omits the name of a formula's own table, as in SUM([Points]). */
function findTableName(tables: EngineTable[], row: number): string | undefined {
  const matches = tables.filter(({ area }) => area.top <= row && row <= area.bottom);
  return matches.length === 1 ? matches[0]?.name : undefined;
}

function listSectionRows(table: EngineTable, section: string, ownRow: number): number[] {
  const { top, bottom } = table.area;
  const rowsBySection: Record<string, number[]> = {
    all: [top, bottom],
    headers: [top],
    totals: [bottom],
    'this row': [ownRow],
  };
  return rowsBySection[section] ?? [top + table.headerRowCount, bottom - table.totalsRowCount];
}
