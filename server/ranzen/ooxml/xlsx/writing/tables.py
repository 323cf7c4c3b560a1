"""Keeps table parts consistent with the cells, which Excel checks when it opens a file."""

import itertools
import re

from ranzen.ooxml.elements import remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.areas import Area, Position, format_area, parse_area
from ranzen.ooxml.xlsx.calculation.table_references import SPECIFIER_PATTERN, unescape_column_name
from ranzen.ooxml.xlsx.formulas import REFERENCE_ERROR, tokenize_formula
from ranzen.ooxml.xlsx.markup import (
    add_child,
    escape_text,
    format_number,
    get_integer,
    get_relationship_id,
    set_attribute,
    unescape_text,
    update_count,
)
from ranzen.ooxml.xlsx.reading.tables import get_table_name
from ranzen.ooxml.xlsx.schema import ErrorValue, Formula, RichText
from ranzen.ooxml.xlsx.state import SheetState
from ranzen.ooxml.xlsx.writing.context import ExportContext, shift_area
from ranzen.ooxml.xlsx.writing.references import FORMULA_TAGS, remove_list_item, shift_references

DEFAULT_COLUMN_NAMES = {"de": "Spalte", "en": "Column"}


class TableWriter:
    def __init__(self, context: ExportContext) -> None:
        self._context = context
        # New column names by lower-case table name and lower-case original column name.
        self._renamed_columns: dict[tuple[str, str], str] = {}
        self._deleted_columns: set[tuple[str, str]] = set()
        self._deleted_table_names = {
            get_table_name(context.package.read_xml(table_part)).lower()
            for sheet in context.source.sheets
            if sheet.part and sheet.id not in context.workbook.sheets
            for table_part in context.source.list_related_parts(sheet.part, "table")
        }

    def write_tables(self, part: str, sheet: SheetState) -> None:
        """Also gives every header cell in `sheet` the unique text that a table requires."""
        package = self._context.package
        relationships = package.get_relationships(part)
        for entry in package.edit_xml(part).findall("{*}tableParts/{*}tablePart"):
            relationship = relationships.get(get_relationship_id(entry))
            if relationship is None or not package.has_part(relationship.target):
                continue
            table = package.edit_xml(relationship.target)
            original_area = parse_area(table.get("ref"))
            area = shift_area(original_area, sheet)
            if original_area and area:
                self._write_table(table, original_area, area, sheet)
            else:
                self._deleted_table_names.add(get_table_name(table).lower())
                remove_list_item(entry)

    def update_structured_references(self, parts: list[str]) -> None:
        """Apply renamed columns and deleted tables to the formulas in `parts`."""
        if not (self._renamed_columns or self._deleted_columns or self._deleted_table_names):
            return
        for root in map(self._context.package.edit_xml, parts):
            for element in root.iter("{*}definedName", *FORMULA_TAGS):
                if element.text and "[" in element.text:
                    tokens = tokenize_formula(element.text)
                    element.text = "".join(self._update_reference(token.text) for token in tokens)

    def _update_reference(self, reference: str) -> str:
        table_name = reference.partition("[")[0].lower()

        def rename_column(match: re.Match[str]) -> str:
            name = self._renamed_columns.get((table_name, unescape_column_name(match[1]).lower()))
            return "[" + re.sub(r"([\[\]#'@])", r"'\1", name) + "]" if name else match[0]

        column_names = map(unescape_column_name, SPECIFIER_PATTERN.findall(reference.lower()))
        has_deleted_column = any(
            (table_name, name) in self._deleted_columns for name in column_names
        )
        if has_deleted_column or table_name in self._deleted_table_names:
            return REFERENCE_ERROR
        return SPECIFIER_PATTERN.sub(rename_column, reference)

    def _write_table(self, table: Element, original: Area, area: Area, sheet: SheetState) -> None:
        shift_references(table, sheet, self._context)
        totals_count = get_integer(table, "totalsRowCount")
        if area != original:
            # Concurrent deletions can remove every data row, but a table needs one.
            min_bottom = area.top + get_integer(table, "headerRowCount", 1) + totals_count
            area = area._replace(bottom=max(area.bottom, min_bottom))
            table.set("ref", format_area(area))
            for auto_filter in table.iterchildren("{*}autoFilter"):
                auto_filter.set(
                    "ref", format_area(area._replace(bottom=area.bottom - totals_count))
                )
        for container in table.iterchildren("{*}tableColumns"):
            original_entries = set(container)
            self._write_columns(container, original, area, sheet)
            self._deleted_columns |= {
                (get_table_name(table).lower(), unescape_text(entry.get("name", "")).lower())
                for entry in original_entries.difference(container)
            }
            self._name_columns(table, list(container), area, sheet)
            if totals_count:
                _update_totals(list(container), area, sheet)

    def _write_columns(
        self, container: Element, original: Area, area: Area, sheet: SheetState
    ) -> None:
        entries = container.findall("{*}tableColumn")
        by_id = {str(original.left + offset): entry for offset, entry in enumerate(entries)}
        numbers = itertools.count(
            max((get_integer(entry, "id") for entry in entries), default=0) + 1
        )
        column_ids = [sheet.columns.get_id(column) for column in range(area.left, area.right + 1)]
        for column_id in column_ids:
            if column_id not in by_id:
                by_id[column_id] = add_child(container, "tableColumn", {"id": str(next(numbers))})
        container[:] = [by_id[column_id] for column_id in column_ids]
        update_count(container)

    def _name_columns(
        self, table: Element, entries: list[Element], area: Area, sheet: SheetState
    ) -> None:
        has_header = get_integer(table, "headerRowCount", 1) > 0
        default_name = DEFAULT_COLUMN_NAMES[self._context.source.language]
        used_names: set[str] = set()
        for column, entry in enumerate(entries, area.left):
            original_name = unescape_text(entry.get("name", ""))
            text = self._read_header(sheet, (area.top, column)) if has_header else None
            name = _make_unique(text or original_name or default_name, used_names)
            used_names.add(name.lower())
            if text is not None and (text != name or name != original_name):
                sheet.cells[area.top, column] = name
            if name != original_name:
                entry.set("name", escape_text(name).replace("\n", "_x000a_"))
            if name != original_name and original_name:
                self._renamed_columns[get_table_name(table).lower(), original_name.lower()] = name

    def _read_header(self, sheet: SheetState, position: Position) -> str | None:
        """Excel allows only text in a header. Return None for a formula that the file had there."""
        match content := sheet.cells.get(position):
            case Formula(language=None):
                return None
            case Formula():
                workbook = self._context.workbook
                return f"={workbook.render_formula(content.formula, sheet, position[0])}"
            case RichText():
                return content.text
            case ErrorValue():
                return content.error
            case bool():
                return str(content).upper()
            case float():
                return format_number(content)
        return str(content or "")


def _update_totals(entries: list[Element], area: Area, sheet: SheetState) -> None:
    """Make each column's label or function agree with its cell in the totals row."""
    for column, entry in enumerate(entries, area.left):
        content = sheet.cells.get((area.bottom, column))
        if isinstance(content, Formula) and content.language is None:
            continue
        label = content.text if isinstance(content, RichText) else content
        set_attribute(
            entry, "totalsRowLabel", escape_text(label) if isinstance(label, str) else None
        )
        set_attribute(entry, "totalsRowFunction", None)
        remove_children(entry, "totalsRowFormula")


def _make_unique(name: str, used_names: set[str]) -> str:
    candidates = itertools.chain([name], (f"{name}{number}" for number in itertools.count(2)))
    return next(candidate for candidate in candidates if candidate.lower() not in used_names)
