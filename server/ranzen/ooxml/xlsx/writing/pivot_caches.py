"""A pivot cache is a copy of its source cells, and would keep deleted values in the file."""

import itertools
from collections.abc import Iterable, Iterator
from datetime import date, timedelta
from functools import cached_property
from typing import Any

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element
from ranzen.ooxml.relationships import remove_relationships
from ranzen.ooxml.xlsx.areas import MAX_COLUMN, MAX_ROW, Area, parse_area
from ranzen.ooxml.xlsx.calculation.engine import SheetResults
from ranzen.ooxml.xlsx.markup import (
    format_number,
    get_relationship_id,
    parse_number,
    set_attribute,
    unescape_text,
)
from ranzen.ooxml.xlsx.reading.cells import CellReader, iterate_cells
from ranzen.ooxml.xlsx.reading.styles import StyleReader
from ranzen.ooxml.xlsx.schema import RichText
from ranzen.ooxml.xlsx.writing.context import ExportContext

WHOLE_SHEET = Area(1, 1, MAX_ROW, MAX_COLUMN)
FIRST_PLACEHOLDER_DATE = date(1970, 1, 1)

# A number, or text in lower case, as which a pivot table groups it.
ComparableValue = float | str


class PivotCacheWriter:
    def __init__(self, context: ExportContext) -> None:
        """Read the caches' source cells, which must not have been shifted or written yet."""
        source = context.source
        self._context = context
        parts = source.list_related_parts(source.part, "pivotCacheDefinition")
        self._source_cells = {part: list(self._read_source_cells(part)) for part in parts}

    @cached_property
    def _reader(self) -> CellReader:
        return CellReader(self._context.source, StyleReader(self._context.source))

    def remove_deleted_values(self, results: dict[str, SheetResults]) -> None:
        """Empty each cache of which a source cell was changed or deleted. Excel refills it."""
        if not self._source_cells:
            return
        sheets = self._context.workbook.sheets
        values = {key: sheet.cells | results[key].values for key, sheet in sheets.items()}
        remaining_values = {
            _make_comparable(value) for entries in values.values() for value in entries.values()
        }

        def is_unchanged(sheet_id: str, cell_key: str, original: ComparableValue) -> bool:
            position = sheets[sheet_id].find_position(cell_key) if sheet_id in sheets else None
            return bool(position and _make_comparable(values[sheet_id].get(position)) == original)

        for part, cells in self._source_cells.items():
            if not all(itertools.starmap(is_unchanged, cells)):
                can_refresh = any(sheet_id in sheets for sheet_id, _, _ in cells)
                self._remove_records(part, can_refresh)
                for items in self._context.package.edit_xml(part).iter("{*}sharedItems"):
                    self._replace_deleted_items(items, remaining_values)

    def _read_source_cells(self, part: str) -> Iterator[tuple[str, str, ComparableValue]]:
        """Yield the sheet id, the cell key and the original value."""
        source = self._context.source
        for element in source.package.read_xml(part).iter("{*}worksheetSource", "{*}rangeSet"):
            area = parse_area(element.get("ref")) or WHOLE_SHEET
            # A source that is a table or a defined name can be on any sheet.
            name = element.get("sheet", "").lower()
            sheets = [sheet for sheet in source.sheets if name in ("", sheet.name.lower())]
            # A relationship id points to another workbook.
            for sheet in [] if get_relationship_id(element) else sheets:
                cells = iterate_cells(source.package.read_xml(sheet.part)) if sheet.part else []
                for row, column, cell in cells:
                    value = _make_comparable(self._reader.read_value(cell))
                    if value is not None and area.contains(row, column):
                        yield sheet.id, f"{row},{column}", value

    def _remove_records(self, part: str, can_refresh: bool) -> None:
        package = self._context.package
        root = package.edit_xml(part)
        remove_relationships(package, part, {get_relationship_id(root)})
        for name in root.keys():  # noqa: SIM118
            if name == "recordCount" or name.endswith("}id"):
                set_attribute(root, name, None)
        root.set("saveData", "0")
        root.set("missingItemsLimit", "0")
        set_attribute(root, "refreshOnLoad", "1" if can_refresh else None)

    def _replace_deleted_items(
        self, items: Element, remaining: set[ComparableValue | None]
    ) -> None:
        """Pivot tables and slicers refer to items by index, so each leaves a placeholder."""
        used_texts = {item.get("v") for item in items}
        placeholders = {
            tag: (text for text in _generate_placeholders(tag) if text not in used_texts)
            for tag in ("s", "n", "d")
        }
        for item in items.iterchildren("{*}s", "{*}n", "{*}d"):
            if self._read_item(item) not in remaining:
                item.attrib.clear()
                item.set("v", next(placeholders[get_local_name(item)]))
        numbers = [parse_number(item.get("v")) or 0 for item in items.iterchildren("{*}n")]
        _replace_limits(items, "Value", map(format_number, sorted(numbers) or [0]))
        dates = sorted(item.get("v", "") for item in items.iterchildren("{*}d"))
        _replace_limits(items, "Date", dates or [next(_generate_placeholders("d"))])

    def _read_item(self, item: Element) -> ComparableValue | None:
        text = item.get("v", "")
        match get_local_name(item):
            case "n":
                return _make_comparable(parse_number(text))
            case "d":
                return _make_comparable(self._reader.parse_iso_date(text))
        return _make_comparable(unescape_text(text))


def _make_comparable(value: Any) -> ComparableValue | None:
    if isinstance(value, RichText | dict):
        value = value.text if isinstance(value, RichText) else value.get("text")
    if isinstance(value, str):
        return value.lower() or None
    # The calculation rounds its results, and the file's are exact.
    return float(f"{value:.12g}") if isinstance(value, int | float) else None


def _generate_placeholders(tag: str) -> Iterator[str]:
    for number in itertools.count(1):
        day = FIRST_PLACEHOLDER_DATE + timedelta(days=number)
        yield {"s": f"#{number}", "n": str(number), "d": f"{day}T00:00:00"}[tag]


def _replace_limits(items: Element, suffix: str, ascending_texts: Iterable[str]) -> None:
    texts = list(ascending_texts)
    for name, text in ((f"min{suffix}", texts[0]), (f"max{suffix}", texts[-1])):
        if name in items.attrib:
            items.set(name, text)
