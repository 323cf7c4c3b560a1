"""Saves the Yjs document by patching the workbook that it was imported from."""

from typing import Any

from pycrdt import Doc, Map

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.relationships import (
    delete_orphaned_parts,
    find_referenced_ids,
    remove_relationships,
)
from ranzen.ooxml.xlsx.calculation.engine import SheetResults
from ranzen.ooxml.xlsx.calculation.supervisor import calculate_workbook
from ranzen.ooxml.xlsx.new_package import FIRST_SHEET_NAMES
from ranzen.ooxml.xlsx.source import SourceWorkbook
from ranzen.ooxml.xlsx.state import SheetState, WorkbookState
from ranzen.ooxml.xlsx.writing.annotations import move_annotations
from ranzen.ooxml.xlsx.writing.cells import CellWriter
from ranzen.ooxml.xlsx.writing.chart_data import refresh_chart_caches, shift_chart_references
from ranzen.ooxml.xlsx.writing.context import ExportContext
from ranzen.ooxml.xlsx.writing.drawings import write_drawings
from ranzen.ooxml.xlsx.writing.layout import write_columns, write_frozen_pane, write_merges
from ranzen.ooxml.xlsx.writing.pivot_caches import PivotCacheWriter
from ranzen.ooxml.xlsx.writing.pivot_tables import shift_pivot_sources, shift_pivot_tables
from ranzen.ooxml.xlsx.writing.references import shift_references
from ranzen.ooxml.xlsx.writing.styles import StyleWriter
from ranzen.ooxml.xlsx.writing.tables import TableWriter
from ranzen.ooxml.xlsx.writing.workbook import write_workbook


def export_workbook(content: bytes, document: Doc[Any]) -> bytes:
    source = SourceWorkbook(content)
    context = ExportContext(source, _read_state(document, source))
    pivot_caches = PivotCacheWriter(context)
    with delete_orphaned_parts(source.package):
        parts = write_workbook(context)
        shift_chart_references(context)
        shift_pivot_sources(context)
        sheets_by_part = {part: context.workbook.sheets[key] for key, part in parts.items()}
        results = _write_sheets(sheets_by_part, context)
        refresh_chart_caches(context, results)
        pivot_caches.remove_deleted_values(results)
    return source.package.serialize()


def _read_state(document: Doc[Any], source: SourceWorkbook) -> WorkbookState:
    settings = document.get("workbook", type=Map).get("settings")
    workbook = WorkbookState(settings, document.get("sheets", type=Map).to_py())
    # Two co-editors can each delete one of the last two sheets.
    if all(sheet.settings.is_hidden for sheet in workbook.sheets.values()):
        workbook.add_sheet("replacement", {"name": FIRST_SHEET_NAMES[source.language]})
    return workbook


def _write_sheets(
    sheets_by_part: dict[str, SheetState], context: ExportContext
) -> dict[str, SheetResults]:
    source, package = context.source, context.package
    worksheets = {
        part: sheet
        for part, sheet in sheets_by_part.items()
        if get_local_name(package.read_xml(part)) in ("worksheet", "macrosheet")
    }
    styles, tables = StyleWriter(source), TableWriter(context)
    cells = CellWriter(context, styles)
    for part, sheet in worksheets.items():
        _shift_sheet_features(part, sheet, tables, context)
    results = calculate_workbook(context.workbook)
    for part, sheet in worksheets.items():
        root = package.edit_xml(part)
        cells.write_cells(root, sheet, results[sheet.id])
        write_columns(root, sheet, styles)
        write_merges(root, sheet)
        write_frozen_pane(root, sheet)
        tables.update_structured_references([part, *source.list_related_parts(part, "table")])
    tables.update_structured_references([source.part])
    cells.erase_unused_strings()
    return results


def _shift_sheet_features(
    part: str, sheet: SheetState, tables: TableWriter, context: ExportContext
) -> None:
    package = context.package
    root = package.edit_xml(part)

    def find_removable_ids() -> set[str]:
        sections = root.iterchildren("{*}hyperlinks", "{*}tableParts")
        return set().union(*map(find_referenced_ids, sections))

    relationship_ids = find_removable_ids()
    for entry in [part, *context.source.list_related_parts(part, "ctrlProp", "tableSingleCells")]:
        shift_references(package.edit_xml(entry), sheet, context)
    tables.write_tables(part, sheet)
    shift_pivot_tables(part, sheet, context)
    move_annotations(part, sheet, context)
    write_drawings(part, sheet, context)
    remove_relationships(package, part, relationship_ids - find_removable_ids())
