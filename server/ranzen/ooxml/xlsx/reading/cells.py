"""The contents of a worksheet's cells."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cache, lru_cache
from typing import Any

from ranzen.ooxml.errors import UnsupportedPackageError
from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.areas import MAX_COLUMN, MAX_ROW, Area, Position, parse_area, parse_column
from ranzen.ooxml.xlsx.markup import JsonObject, parse_number, unescape_text
from ranzen.ooxml.xlsx.reading.layout import SheetLayout, iterate_rows
from ranzen.ooxml.xlsx.reading.styles import StyleReader
from ranzen.ooxml.xlsx.source import SourceWorkbook

MAX_FILLED_CELLS = 200_000
CELL_REFERENCE_PATTERN = re.compile(r"([A-Za-z]{1,3})([0-9]{1,7})")


@dataclass
class SheetCells:
    """Values by cell key, which is `row,column`."""

    contents: dict[str, Any] = field(default_factory=dict)
    # The results that the file holds for formulas and for the cells that they spill into.
    stored_values: dict[str, Any] = field(default_factory=dict)
    # Only the styles that differ from those of their row or column.
    style_indexes: dict[str, int] = field(default_factory=dict)
    data_tables: list[Area] = field(default_factory=list)

    @property
    def filled_count(self) -> int:
        return len(self.contents.keys() | self.stored_values.keys())


def require_cell_count(cell_count: int, max_count: int = MAX_FILLED_CELLS) -> None:
    if cell_count > max_count:
        message = f"cell_count={cell_count} exceeds {max_count}"
        raise UnsupportedPackageError("too_many_cells", message)


def iterate_cells(worksheet: Element) -> Iterator[tuple[int, int, Element]]:
    """Yield the row, the column and the element. The `r` attributes are optional in a file."""
    for row_index, row_element in iterate_rows(worksheet):
        column = 0
        row_text = str(row_index)
        for element in row_element.iterchildren("{*}c"):
            row, reference = row_index, element.get("r", "")
            # Nearly every reference ends in the number of its row, and needs no pattern match.
            letters = reference.removesuffix(row_text)
            if letters != reference and (known_column := _find_column(letters)):
                column = known_column
            elif match := CELL_REFERENCE_PATTERN.fullmatch(reference):
                row, column = int(match[2]), parse_column(match[1])
            else:
                column += 1
            if not 1 <= row <= MAX_ROW or column > MAX_COLUMN:
                message = f"row={row}, column={column} is outside the sheet"
                raise UnsupportedPackageError("damaged", message)
            yield row, column, element


@lru_cache(maxsize=MAX_COLUMN)
def _find_column(letters: str) -> int | None:
    return parse_column(letters) if re.fullmatch("[A-Z]{1,3}", letters) else None


def read_plain_text(container: Element) -> str:
    """Read a string item or a note without its phonetic runs."""
    children = container.iterchildren("{*}t", "{*}r")
    return unescape_text("".join(text.text or "" for run in children for text in run.iter("{*}t")))


@lru_cache(maxsize=1024)
def _parse_style_index(text: str | None) -> int:
    return int(text) if text and re.fullmatch("[0-9]{1,9}", text) else 0


def _find_children(cell: Element) -> tuple[Element | None, Element | None]:
    """Return the formula and the value, several times faster than lxml's wildcard search."""
    formula = value = None
    for child in cell[:]:
        tag = str(child.tag)
        if tag.endswith(("}v", "}is")):
            value = child if value is None else value
        elif tag.endswith("}f"):
            formula = child
    return formula, value


class CellReader:
    def __init__(self, source: SourceWorkbook, styles: StyleReader) -> None:
        self._encoder = source.encoder
        self._styles = styles
        self._epoch = "1904-01-01" if source.is_date_1904 else "1899-12-30"
        root = source.read_related_xml(source.part, "sharedStrings")
        items = [] if root is None else root.iterchildren("{*}si")
        self._shared_strings = {
            str(index): self._read_string(item, index) for index, item in enumerate(items)
        }

    def read_cells(self, worksheet: Element, layout: SheetLayout) -> SheetCells:
        cells = SheetCells()
        get_row_style, get_column_style = (
            cache(layout.get_row_style),
            cache(layout.get_column_style),
        )
        shared_formulas: dict[str | None, tuple[str, Position]] = {}
        array_positions: set[Position] = set()
        for row, column, element in iterate_cells(worksheet):
            key = f"{row},{column}"
            style_index, row_style = _parse_style_index(element.get("s")), get_row_style(row)
            if style_index != (get_column_style(column) if row_style is None else row_style):
                cells.style_indexes[key] = style_index
            formula, value_element = _find_children(element)
            content = None
            if formula is not None:
                content = self._read_formula(formula, (row, column), shared_formulas)
                area = parse_area(formula.get("ref")) or Area(row, column, row, column)
                if formula.get("t") == "dataTable":
                    cells.data_tables.append(area)
                elif content and formula.get("t") == "array":
                    require_cell_count(len(array_positions) + area.cell_count)
                    array_positions.update(area.list_positions())
                    content["size"] = [area.bottom - area.top + 1, area.right - area.left + 1]
                    content["mode"] = "dynamic" if element.get("cm") else "array"
            if content:
                cells.contents[key] = content
            if (value := self._read_value(element, value_element)) is not None:
                is_result = content or (array_positions and (row, column) in array_positions)
                (cells.stored_values if is_result else cells.contents)[key] = value
            require_cell_count(len(cells.contents))
        return cells

    def read_value(self, cell: Element) -> Any:
        """Return a number, a string, a boolean, `{error}`, `{text, runs}` or None."""
        return self._read_value(cell, _find_children(cell)[1])

    def _read_value(self, cell: Element, child: Element | None) -> Any:
        if child is None:
            return None
        if len(child) > 0:
            return self._read_string(child, None)
        text = child.text or ""
        match cell.get("t", "n"):
            case "n":
                return parse_number(text)
            case "s":
                return self._shared_strings.get(text.strip())
            case "b":
                return text in ("1", "true")
            case "e":
                return {"error": text}
            case "d":
                return self.parse_iso_date(text)
        return unescape_text(text)

    def _read_formula(
        self,
        formula: Element,
        position: Position,
        shared_formulas: dict[str | None, tuple[str, Position]],
    ) -> JsonObject | None:
        text, origin = formula.text or "", position
        if formula.get("t") == "shared" and text:
            shared_formulas[formula.get("si")] = text, position
        elif formula.get("t") == "shared":
            text, origin = shared_formulas.get(formula.get("si"), ("", position))
        if not text or formula.get("t") == "dataTable":
            return None
        offset = position[0] - origin[0], position[1] - origin[1]
        return {"formula": self._encoder.encode(text.removeprefix("="), position[0], offset)}

    def _read_string(self, item: Element, string_index: int | None) -> str | JsonObject:
        text = read_plain_text(item)
        runs = [
            {"text": read_plain_text(run)} | self._styles.read_font(run.find("{*}rPr"))
            for run in item.iterchildren("{*}r")
        ]
        return {"text": text, "runs": runs, "stringIndex": string_index} if runs else text

    def parse_iso_date(self, text: str) -> float | str:
        has_date = "-" in text[:5]
        try:
            moment = datetime.fromisoformat(text if has_date else f"{self._epoch}T{text}")
        except ValueError:
            return text
        elapsed = moment.replace(tzinfo=None) - datetime.fromisoformat(self._epoch)
        return elapsed / timedelta(days=1)
