"""The references of charts, and the copies of cell values that charts hold."""

from ranzen.ooxml.elements import get_local_name, remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.areas import parse_area
from ranzen.ooxml.xlsx.calculation.engine import SheetResults
from ranzen.ooxml.xlsx.formulas import REFERENCE_ERROR, split_sheet_prefix
from ranzen.ooxml.xlsx.markup import add_child, ensure_child, escape_text, format_number
from ranzen.ooxml.xlsx.schema import RichText
from ranzen.ooxml.xlsx.writing.context import ExportContext

MAX_CACHED_POINTS = 32_000


def list_chart_parts(context: ExportContext) -> list[str]:
    source = context.source
    chart_parts = (
        chart_part
        for sheet_part in source.list_related_parts(source.part, "worksheet", "chartsheet")
        for drawing_part in source.list_related_parts(sheet_part, "drawing")
        for chart_part in source.list_related_parts(drawing_part, "chart", "chartEx")
    )
    return list(dict.fromkeys(chart_parts))


def shift_chart_references(context: ExportContext) -> None:
    for root in map(context.package.edit_xml, list_chart_parts(context)):
        for element in root.iter("{*}f", "{*}sqref"):
            element.text = context.shift_formula(element.text or "", None)


def refresh_chart_caches(context: ExportContext, results: dict[str, SheetResults]) -> None:
    """Some viewers draw the cache, and a stale one would keep deleted values in the file."""
    for root in map(context.package.edit_xml, list_chart_parts(context)):
        for reference in root.iter("{*}numRef", "{*}strRef"):
            values = _read_values(reference.findtext("{*}f") or "", context, results)
            if values is not None:
                _write_cache(reference, values)


def _read_values(
    formula: str, context: ExportContext, results: dict[str, SheetResults]
) -> list[object] | None:
    sheet_name, target = split_sheet_prefix(formula)
    area = parse_area(target)
    for sheet in context.workbook.sheets.values():
        if sheet.name == sheet_name and area and area.cell_count <= MAX_CACHED_POINTS:
            values = results[sheet.id].values
            return [values.get(entry, sheet.cells.get(entry)) for entry in area.list_positions()]
    return [] if formula == REFERENCE_ERROR else None


def _write_cache(reference: Element, values: list[object]) -> None:
    is_numeric = get_local_name(reference) == "numRef"
    name = "numCache" if is_numeric else "strCache"
    cache = ensure_child(reference, name, ["f", name, "extLst"])
    remove_children(cache, "ptCount", "pt", "extLst")
    add_child(cache, "ptCount", {"val": str(len(values))})
    for index, value in enumerate(values):
        text = value.text if isinstance(value, RichText) else value
        if isinstance(value, float):
            text = format_number(value)
        elif is_numeric:
            continue
        if isinstance(text, str):
            add_child(add_child(cache, "pt", {"idx": str(index)}), "v").text = escape_text(text)
