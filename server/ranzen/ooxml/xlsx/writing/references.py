"""Shifts the references that a worksheet or table part holds outside its cells."""

from ranzen.ooxml.elements import get_local_name, remove_element
from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.areas import Position, format_position, parse_area, parse_areas
from ranzen.ooxml.xlsx.markup import get_integer, set_attribute, update_count
from ranzen.ooxml.xlsx.reading.rules import get_area_list
from ranzen.ooxml.xlsx.state import SheetState
from ranzen.ooxml.xlsx.writing.context import ExportContext, shift_area, shift_area_list

FORMULA_TAGS = [
    f"{{*}}{name}"
    for name in (
        "f",
        "formula",
        "formula1",
        "formula2",
        "calculatedColumnFormula",
        "totalsRowFormula",
    )
]
FORMULA_ATTRIBUTES = {
    "cfvo": ("val",),
    "hyperlink": ("location",),
    "controlPr": ("linkedCell", "listFillRange"),
    "formControlPr": ("fmlaLink", "fmlaRange", "fmlaGroup", "fmlaTxbx"),
    "sp": ("textlink",),
    "cameraTool": ("cellRange",),
}
# An element goes when all cells of this attribute or of its `sqref` are deleted.
AREA_ATTRIBUTES = {
    "autoFilter": "ref",
    "sortState": "ref",
    "sortCondition": "ref",
    "inputCells": "r",
    "cellWatch": "r",
    "cellSmartTags": "r",
    "singleXmlCell": "r",
    "webPublishItem": "sourceRef",
}
# Elements that Excel rejects once their last child is gone.
LIST_NAMES = """
    dataValidations conditionalFormattings ignoredErrors protectedRanges scenario scenarios
    cellWatches smartTags webPublishItems sparklines sparklineGroups hyperlinks tableParts ext
    extLst
""".split()  # noqa: SIM905
# Other steps of the export write these.
SKIPPED_NAMES = ("sheetData", "mergeCells", "cols", "sheetViews")


def shift_references(root: Element, sheet: SheetState, context: ExportContext) -> None:
    sections = [child for child in root if get_local_name(child) not in SKIPPED_NAMES]
    for section in sections:
        for element in section.iter(FORMULA_TAGS):
            if element.text and len(element) == 0:
                offset = _get_rule_offset(element, sheet)
                element.text = context.shift_formula(element.text, sheet, offset)
    for element in [root, *(entry for section in sections for entry in section.iter("*"))]:
        for attribute in FORMULA_ATTRIBUTES.get(get_local_name(element), ()):
            if formula := element.get(attribute):
                element.set(attribute, context.shift_formula(formula, sheet))
        _shift_areas(element, sheet)
    for element in root.iterfind("{*}dataConsolidate//{*}dataRef"):
        context.shift_sheet_area(element, sheet)
    _shift_views(root, sheet)
    _shift_page_breaks(root, sheet)
    _shift_data_tables(root, sheet)


def remove_list_item(element: Element) -> None:
    """Remove `element` and the lists around it that become empty."""
    parent = element.getparent()
    if parent is None:
        return
    parent.remove(element)
    is_empty_list = get_local_name(parent) in LIST_NAMES and len(parent) == 0
    if is_empty_list or get_local_name(element) == "sparklines":
        remove_list_item(parent)
    elif "count" in parent.attrib:
        update_count(parent)


def _get_rule_offset(formula: Element, sheet: SheetState) -> Position:
    """A rule's formula is written for its first cell. Return how far away the new first one was."""
    area_list = next(filter(None, map(get_area_list, formula.iterancestors())), "")
    for area in parse_areas(area_list):
        if shift_area(area, sheet):
            origin = parse_areas(area_list)[0]
            row = area.top + sheet.rows.count_leading_deleted(area.top, area.bottom)
            column = area.left + sheet.columns.count_leading_deleted(area.left, area.right)
            return row - origin.top, column - origin.left
    return 0, 0


def _shift_areas(element: Element, sheet: SheetState) -> None:
    name = get_local_name(element)
    if name == "autoFilter":
        _shift_filter_columns(element, sheet)
    attribute = AREA_ATTRIBUTES.get(name, "sqref")
    area_element = element.find("{*}sqref")
    text = element.get(attribute) if area_element is None else area_element.text
    if not text:
        return
    shifted_text = shift_area_list(text, sheet)
    if not shifted_text:
        remove_list_item(element)
    elif area_element is None:
        element.set(attribute, shifted_text)
    else:
        area_element.text = shifted_text


def _shift_filter_columns(auto_filter: Element, sheet: SheetState) -> None:
    area = parse_area(auto_filter.get("ref"))
    shifted_area = shift_area(area, sheet)
    if area is None or shifted_area is None:
        return
    for entry in auto_filter.findall("{*}filterColumn"):
        column = sheet.columns.find_index(str(area.left + get_integer(entry, "colId")))
        if column is None:
            remove_element(entry)
        else:
            entry.set("colId", str(column - shifted_area.left))


def _shift_views(worksheet: Element, sheet: SheetState) -> None:
    for element in worksheet.iterfind("{*}sheetViews//*"):
        for attribute in ("topLeftCell", "activeCell"):
            area = parse_area(element.get(attribute))
            if area is None or shift_area(area, sheet) == area:
                continue
            row = sheet.rows.find_start(str(area.top))
            reference = format_position(row, sheet.columns.find_start(str(area.left)))
            element.set(attribute, reference)
            if attribute == "activeCell":
                element.set("sqref", reference)
                set_attribute(element, "activeCellId", None)


def _shift_data_tables(worksheet: Element, sheet: SheetState) -> None:
    for formula in worksheet.iterfind(".//{*}f[@t='dataTable']"):
        for attribute in ("ref", "r1", "r2"):
            if shifted_text := shift_area_list(formula.get(attribute, ""), sheet):
                formula.set(attribute, shifted_text)
            elif attribute != "ref" and attribute in formula.attrib:
                formula.set(attribute.replace("r", "del"), "1")


def _shift_page_breaks(worksheet: Element, sheet: SheetState) -> None:
    for list_name, axis in (("rowBreaks", sheet.rows), ("colBreaks", sheet.columns)):
        for page_break in worksheet.iterfind(f"{{*}}{list_name}/{{*}}brk"):
            page_break.set("id", str(axis.find_start(str(get_integer(page_break, "id") + 1)) - 1))
