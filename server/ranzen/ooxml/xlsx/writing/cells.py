"""Rebuilds `sheetData`. Rows and cells that were not edited keep their original elements."""

from collections import defaultdict
from functools import cached_property

from ranzen.ooxml.elements import remove_invalid_characters
from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.areas import Area, Position, format_area, format_position, span_size
from ranzen.ooxml.xlsx.calculation.engine import SheetResults
from ranzen.ooxml.xlsx.markup import (
    add_child,
    ensure_child,
    escape_text,
    format_number,
    get_attribute,
    set_attribute,
)
from ranzen.ooxml.xlsx.reading.cells import CellReader, iterate_cells, read_plain_text
from ranzen.ooxml.xlsx.reading.layout import iterate_rows
from ranzen.ooxml.xlsx.reading.styles import StyleReader
from ranzen.ooxml.xlsx.schema import CellValue, ErrorValue, Formula, RichText, parse_value
from ranzen.ooxml.xlsx.state import CONTENT, SheetState
from ranzen.ooxml.xlsx.writing.context import WORKSHEET_ORDER, ExportContext
from ranzen.ooxml.xlsx.writing.dynamic_arrays import ensure_array_metadata, has_range_operation
from ranzen.ooxml.xlsx.writing.layout import write_row_properties
from ranzen.ooxml.xlsx.writing.styles import StyleWriter

FILE_ERRORS = ("#NULL!", "#DIV/0!", "#VALUE!", "#REF!", "#NAME?", "#NUM!", "#N/A")
MAX_TEXT_LENGTH = 32_767
PRESERVE_SPACE = {"{http://www.w3.org/XML/1998/namespace}space": "preserve"}


class CellWriter:
    def __init__(self, context: ExportContext, styles: StyleWriter) -> None:
        source = context.source
        self._context = context
        self._styles = styles
        self._reader = CellReader(source, StyleReader(source))
        self._strings_part = source.package.find_related_part(source.part, "sharedStrings")
        root = source.read_related_xml(source.part, "sharedStrings")
        self._string_items = [] if root is None else root.findall("{*}si")
        self._used_string_indexes: set[str] = set()

    def write_cells(self, worksheet: Element, sheet: SheetState, results: SheetResults) -> None:
        sheet_data = ensure_child(worksheet, "sheetData", WORKSHEET_ORDER)
        row_elements = {
            row: element
            for original_row, element in iterate_rows(worksheet)
            if (row := sheet.rows.find_index(str(original_row)))
        }
        cell_elements = {
            position: element
            for row, column, element in iterate_cells(worksheet)
            if (position := sheet.find_position(f"{row},{column}"))
        }
        positions = sorted({*cell_elements, *sheet.cells, *sheet.styles, *results.values})
        positions_by_row: dict[int, list[Position]] = defaultdict(list)
        for position in positions:
            positions_by_row[position[0]].append(position)
        formatted_rows = filter(None, map(sheet.rows.find_index, sheet.row_properties))
        rows = sorted({*row_elements, *positions_by_row, *formatted_rows})
        for row in rows:
            if row not in row_elements:
                row_elements[row] = add_child(sheet_data, "row")
            write_row_properties(row_elements[row], row, sheet, self._styles)
            for position in positions_by_row[row]:
                if position not in cell_elements:
                    cell_elements[position] = add_child(row_elements[row], "c")
                self._write_cell(cell_elements[position], position, sheet, results)
            row_elements[row][:] = [cell_elements[position] for position in positions_by_row[row]]
        sheet_data[:] = [row_elements[row] for row in rows]
        _write_dimension(worksheet, positions or [(1, 1)])

    def erase_unused_strings(self) -> None:
        """Empty the shared strings of deleted cells, whose text would stay in the file."""
        for index, item in enumerate(self._string_items):
            if self._strings_part and str(index) not in self._used_string_indexes:
                self._context.package.edit_xml(self._strings_part)
                item.clear()
                add_child(item, "t")

    @cached_property
    def _array_metadata_index(self) -> str | None:
        return ensure_array_metadata(self._context.source)

    def _write_cell(
        self, element: Element, position: Position, sheet: SheetState, results: SheetResults
    ) -> None:
        content = sheet.cells.get(position)
        if isinstance(content, Formula):
            self._write_formula(element, position, content, sheet, results)
        elif content is None and position in results.values:
            _write_spilled_value(element, results.values[position])
        elif not self._is_unchanged(element, content):
            element.clear()
            self._write_constant(element, content)
        element.set("r", format_position(*position))
        style_index = self._styles.get_index(sheet.get_style(position))
        set_attribute(element, "s", str(style_index) if style_index else None)
        if element.get("t") == "s":
            self._used_string_indexes.add((element.findtext("{*}v") or "").strip())

    def _is_unchanged(self, element: Element, content: CellValue | RichText | None) -> bool:
        formula = next(element.iterchildren("{*}f"), None)
        if formula is not None and formula.get("t") != "dataTable":
            return False
        original = self._reader.read_value(element)
        if isinstance(original, dict):
            original = parse_value(CONTENT, original)
        return type(original) is type(content) and bool(original == content)

    def _write_formula(
        self,
        element: Element,
        position: Position,
        formula: Formula,
        sheet: SheetState,
        results: SheetResults,
    ) -> None:
        text = self._context.workbook.render_formula(formula.formula, sheet, position[0])
        area = span_size(position, results.sizes[position])
        was_array = get_attribute(next(element.iterchildren("{*}f"), None), "t") == "array"
        is_array = formula.mode == "array" or (
            formula.mode == "dynamic"
            and (was_array or area.cell_count > 1 or has_range_operation(text))
        )
        # A picture that a formula puts into the cell is found through `vm`.
        value_metadata = element.get("vm") if formula.language is None else None
        element.clear()
        set_attribute(element, "vm", value_metadata)
        if is_array and formula.mode == "dynamic":
            set_attribute(element, "cm", self._array_metadata_index)
        attributes = {"t": "array", "ref": format_area(area)} if is_array else {}
        add_child(element, "f", attributes).text = remove_invalid_characters(text)
        if position in results.values:
            _write_value(element, results.values[position])

    def _write_constant(self, element: Element, content: CellValue | RichText | None) -> None:
        if isinstance(content, RichText):
            index = content.string_index
            items = [] if index is None else self._string_items[index : index + 1]
            if items and read_plain_text(items[0]) == content.text:
                element.set("t", "s")
                add_child(element, "v").text = str(index)
                return
            content = content.text
        if isinstance(content, str):
            element.set("t", "inlineStr")
            text = escape_text(content[:MAX_TEXT_LENGTH])
            add_child(add_child(element, "is"), "t", PRESERVE_SPACE).text = text
        elif content is not None:
            _write_value(element, content)


def _write_spilled_value(element: Element, value: CellValue) -> None:
    # Excel marks the cells of a volatile array with an empty formula.
    markers = [
        entry for entry in element.iterchildren("{*}f") if not entry.text and entry.keys() == ["ca"]
    ]
    element.clear()
    element.extend(markers)
    _write_value(element, value)


def _write_value(element: Element, value: CellValue) -> None:
    cell_type: str | None
    match value:
        case ErrorValue():
            cell_type, text = "e", value.error if value.error in FILE_ERRORS else "#VALUE!"
        case bool():
            cell_type, text = "b", str(int(value))
        case str():
            cell_type, text = "str", escape_text(value[:MAX_TEXT_LENGTH])
        case _:
            cell_type, text = None, format_number(value)
    set_attribute(element, "t", cell_type)
    add_child(element, "v").text = text


def _write_dimension(worksheet: Element, positions: list[Position]) -> None:
    columns = [column for _, column in positions]
    area = Area(positions[0][0], min(columns), positions[-1][0], max(columns))
    ensure_child(worksheet, "dimension", WORKSHEET_ORDER).set("ref", format_area(area))
