"""Writes the list of sheets and what refers to it: names and views."""

from ranzen.ooxml.elements import remove_children, remove_element
from ranzen.ooxml.package import PACKAGE_ROOT, Element
from ranzen.ooxml.relationships import remove_relationships
from ranzen.ooxml.xlsx.markup import (
    ensure_child,
    escape_text,
    get_integer,
    get_relationship_id,
    set_attribute,
    update_count,
)
from ranzen.ooxml.xlsx.new_package import add_worksheet
from ranzen.ooxml.xlsx.writing.context import ExportContext

CALCULATION_ORDER = """
    calcPr oleSize customWorkbookViews pivotCaches smartTagPr smartTagTypes webPublishing
    fileRecoveryPr webPublishObjects extLst
""".split()  # noqa: SIM905


def write_workbook(context: ExportContext) -> dict[str, str]:
    """Add, remove, rename and order the sheets. Return their part names by sheet id."""
    root = context.package.edit_xml(context.source.part)
    sheet_ids = list(context.workbook.sheets)
    new_indexes = {
        index: sheet_ids.index(sheet.id)
        for index, sheet in enumerate(context.source.sheets)
        if sheet.id in sheet_ids
    }
    parts = _write_sheet_entries(root, context)
    _write_names(root, new_indexes, context)
    _write_views(root, new_indexes, context)
    _remove_stale_sheet_titles(context)
    _request_recalculation(root, context)
    return parts


def _write_sheet_entries(root: Element, context: ExportContext) -> dict[str, str]:
    source, sheets = context.source, context.workbook.sheets
    parts = {sheet.id: sheet.part for sheet in source.sheets if sheet.part and sheet.id in sheets}
    entries = {sheet.id: sheet.entry for sheet in source.sheets}
    for sheet in sheets.values():
        if sheet.id not in entries:
            parts[sheet.id], entries[sheet.id] = add_worksheet(source.package, source.part)
        entries[sheet.id].set("name", escape_text(sheet.name))
    deleted_ids = {get_relationship_id(entries[sheet_id]) for sheet_id in entries.keys() - sheets}
    remove_relationships(source.package, source.part, deleted_ids)
    next(root.iterchildren("{*}sheets"))[:] = [entries[sheet_id] for sheet_id in sheets]
    return parts


def _write_names(root: Element, new_indexes: dict[int, int], context: ExportContext) -> None:
    for container in root.findall("{*}definedNames[{*}definedName]"):
        for entry in container.findall("{*}definedName"):
            formula = context.source.encoder.encode_name(entry.text or "")
            entry.text = context.workbook.render_formula(formula, None)
            sheet_index = get_integer(entry, "localSheetId", -1)
            if sheet_index in new_indexes:
                entry.set("localSheetId", str(new_indexes[sheet_index]))
            elif sheet_index >= 0:
                remove_element(entry)
        update_count(container)


def _write_views(root: Element, new_indexes: dict[int, int], context: ExportContext) -> None:
    sheets = enumerate(context.workbook.sheets.values())
    first_visible_index = next(index for index, sheet in sheets if not sheet.settings.is_hidden)
    for view in root.iterfind("{*}bookViews/{*}workbookView"):
        original_index = get_integer(view, "activeTab")
        active_index = new_indexes.get(original_index, first_visible_index)
        if active_index != original_index:
            view.set("activeTab", str(active_index))
            set_attribute(view, "firstSheet", None)


def _remove_stale_sheet_titles(context: ExportContext) -> None:
    original_names = [sheet.name for sheet in context.source.sheets]
    part = context.package.find_related_part(PACKAGE_ROOT, "extended-properties")
    if part and original_names != [sheet.name for sheet in context.workbook.sheets.values()]:
        remove_children(context.package.edit_xml(part), "TitlesOfParts")


def _request_recalculation(root: Element, context: ExportContext) -> None:
    """Excel rebuilds a missing calculation chain, but reports a stale one as damage."""
    relationships = context.package.get_relationships(context.source.part).values()
    chain_ids = {entry.id for entry in relationships if entry.kind == "calcChain"}
    remove_relationships(context.package, context.source.part, chain_ids)
    ensure_child(root, "calcPr", CALCULATION_ORDER).set("fullCalcOnLoad", "1")
