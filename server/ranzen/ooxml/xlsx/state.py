"""A validated snapshot of the Yjs document, with ids resolved to current positions."""

import itertools
import re
from functools import cached_property
from typing import Annotated, Any

from pydantic import Field, FiniteFloat, StrictBool, StrictStr, TypeAdapter

from ranzen.ooxml.xlsx import schema
from ranzen.ooxml.xlsx.areas import (
    MAX_COLUMN,
    MAX_ROW,
    Area,
    Corner,
    Position,
    format_corner,
    span_corners,
)
from ranzen.ooxml.xlsx.axis import Axis, is_line_id
from ranzen.ooxml.xlsx.formulas import (
    OWN_ROW,
    REFERENCE_DELIMITER,
    REFERENCE_ERROR,
    format_sheet_prefix,
)
from ranzen.ooxml.xlsx.markup import JsonObject
from ranzen.ooxml.xlsx.schema import ValueT, parse_entries, parse_value

MAX_SHEET_NAME_LENGTH = 31
INVALID_SHEET_NAME_CHARACTERS = re.compile(r"[\x00-\x1f\\/?*:\[\]]|^'|'$")

Scalar = StrictBool | StrictStr | FiniteFloat
IN_ORDER = Field(union_mode="left_to_right")
VALUE: TypeAdapter[schema.CellValue] = TypeAdapter(Annotated[Scalar | schema.ErrorValue, IN_ORDER])
CONTENT: TypeAdapter[schema.CellContent] = TypeAdapter(
    Annotated[Scalar | schema.Formula | schema.RichText | schema.ErrorValue, IN_ORDER]
)
STYLE: TypeAdapter[schema.StyleReference] = TypeAdapter(schema.StyleReference)
SLOT: TypeAdapter[str] = TypeAdapter(schema.Slot)
NUMBER: TypeAdapter[float] = TypeAdapter(FiniteFloat)
FLAG = TypeAdapter(bool)
OBJECT = TypeAdapter(JsonObject)
LINE = TypeAdapter(schema.LineProperties)
ANNOTATION = TypeAdapter(schema.Annotation)
DRAWING = TypeAdapter(schema.Drawing)
SHEET_SETTINGS = TypeAdapter(schema.SheetSettings)
WORKBOOK_SETTINGS = TypeAdapter(schema.WorkbookSettings)
DEFAULT_LINE = schema.LineProperties()


class SheetState:
    def __init__(self, sheet_id: str, name: str, data: JsonObject) -> None:
        self.id = sheet_id
        self.name = name
        self._data = data
        self.settings = parse_value(SHEET_SETTINGS, data.get("settings")) or schema.SheetSettings()
        sort_keys = self._parse_lines(SLOT, "rowSortKeys")
        self.rows = Axis(self._parse_lines(FLAG, "rowPresence"), sort_keys, MAX_ROW)
        self.columns = Axis(self._parse_lines(FLAG, "columnPresence"), {}, MAX_COLUMN)
        self.row_properties = self._parse_lines(LINE, "rowProperties")
        self.column_properties = self._parse_lines(LINE, "columnProperties")
        self.cells = self._parse_cells(CONTENT, "cells")
        self.stored_values = self._parse_cells(VALUE, "storedValues")
        self.styles = self._parse_cells(STYLE, "styles")
        self.drawings = parse_entries(DRAWING, data.get("drawings"))

    @cached_property
    def annotation_positions(self) -> dict[str, Position]:
        """The current position of each note and link by its cell key in the imported file."""
        annotations = self._parse_cells(ANNOTATION, "annotations")
        return {annotation.origin: position for position, annotation in sorted(annotations.items())}

    @property
    def frozen_counts(self) -> tuple[int, int]:
        row, column = self._data.get("frozenRow", ""), self._data.get("frozenColumn", "")
        return (
            self.rows.find_end(row) % MAX_ROW if is_line_id(row) else 0,
            self.columns.find_end(column) % MAX_COLUMN if is_line_id(column) else 0,
        )

    def list_merges(self) -> list[Area]:
        """Of merges that overlap after concurrent edits, keep the one that starts first."""
        areas = map(self.resolve_area, parse_entries(FLAG, self._data.get("merges")))
        merges: list[Area] = []
        open_merges: list[Area] = []
        for area in sorted(area for area in areas if area and area.cell_count > 1):
            open_merges = [merge for merge in open_merges if merge.bottom >= area.top]
            if all(merge.right < area.left or merge.left > area.right for merge in open_merges):
                merges.append(area)
                open_merges.append(area)
        return merges

    def get_row(self, row: int) -> schema.LineProperties:
        return self.row_properties.get(self.rows.get_id(row), DEFAULT_LINE)

    def get_column(self, column: int) -> schema.LineProperties:
        column_id = self.columns.get_id(column)
        trailing = self.settings.trailing_columns
        default = trailing if trailing and float(column_id) >= trailing.start else DEFAULT_LINE
        return self.column_properties.get(column_id, default)

    def get_style(self, position: Position) -> schema.StyleReference:
        style = self.styles.get(position)
        if style is None:
            style = self.get_row(position[0]).style
        return (self.get_column(position[1]).style or 0) if style is None else style

    def find_position(self, cell_key: str) -> Position | None:
        row_id, _, column_id = cell_key.partition(",")
        row, column = self.rows.find_index(row_id), self.columns.find_index(column_id)
        return None if row is None or column is None else (row, column)

    def resolve_area(self, coordinates: str) -> Area | None:
        corners = self.resolve_corners(coordinates)
        return None if corners is None else span_corners(corners)

    def resolve_corners(self, coordinates: str, own_row: int = 1) -> list[Corner] | None:
        """Return None if the referenced cells were deleted or `coordinates` is malformed."""
        parts = coordinates.replace(OWN_ROW, self.rows.get_slot(own_row)).split(",")
        if len(parts) not in (2, 4) or not any(parts):
            return None
        rows = _resolve_span(self.rows, parts[0], parts[-2])
        columns = _resolve_span(self.columns, parts[1], parts[-1])
        if rows is None or columns is None:
            return None
        first = Corner(rows[0], columns[0], "$" in parts[0], "$" in parts[1])
        last = Corner(rows[1], columns[1], "$" in parts[-2], "$" in parts[-1])
        return [first] if len(parts) == 2 else [first, last]

    def _parse_lines(self, adapter: TypeAdapter[ValueT], name: str) -> dict[str, ValueT]:
        entries = parse_entries(adapter, self._data.get(name))
        return {line_id: value for line_id, value in entries.items() if is_line_id(line_id)}

    def _parse_cells(self, adapter: TypeAdapter[ValueT], name: str) -> dict[Position, ValueT]:
        entries = parse_entries(adapter, self._data.get(name)).items()
        return {position: value for key, value in entries if (position := self.find_position(key))}


# Resolves the references of a name or chart that belong to no sheet.
UNEDITED_SHEET = SheetState("", "", {})


class WorkbookState:
    def __init__(self, settings: Any, sheets: Any) -> None:
        self.settings = parse_value(WORKBOOK_SETTINGS, settings) or schema.WorkbookSettings()
        # By id, in tab order.
        self.sheets: dict[str, SheetState] = {}
        entries = sorted(parse_entries(OBJECT, sheets).items())
        entries.sort(key=lambda entry: parse_value(NUMBER, entry[1].get("position")) or 0)
        for sheet_id, data in entries:
            self.add_sheet(sheet_id, data)

    def add_sheet(self, sheet_id: str, data: JsonObject) -> None:
        self.sheets[sheet_id] = SheetState(sheet_id, self._choose_name(data.get("name")), data)

    def render_formula(self, formula: str, sheet: SheetState | None, own_row: int = 1) -> str:
        """Return the A1 text of a stored formula that belongs to `sheet`."""
        parts = formula.split(REFERENCE_DELIMITER)
        parts[1::2] = [self._render_reference(part, sheet, own_row) for part in parts[1::2]]
        return "".join(parts)

    def _render_reference(self, reference: str, sheet: SheetState | None, own_row: int) -> str:
        sheet_ids, _, coordinates = reference.rpartition("!")
        prefix = ""
        if sheet_ids:
            sheets = [self.sheets.get(sheet_id) for sheet_id in sheet_ids.split(":")]
            if not all(sheets):
                return REFERENCE_ERROR
            sheet = sheets[0]
            prefix = format_sheet_prefix(*(entry.name for entry in sheets if entry))
        if not coordinates:
            return prefix
        corners = (sheet or UNEDITED_SHEET).resolve_corners(coordinates, own_row)
        return prefix + ":".join(map(format_corner, corners)) if corners else REFERENCE_ERROR

    def _choose_name(self, stored_name: object) -> str:
        """Make the name valid, and unique where co-editors chose the same one at once."""
        name = stored_name if isinstance(stored_name, str) and stored_name else "_"
        name = INVALID_SHEET_NAME_CHARACTERS.sub("_", name[:MAX_SHEET_NAME_LENGTH])
        used_names = {sheet.name.lower() for sheet in self.sheets.values()}
        suffixes = itertools.chain([""], (f" ({number})" for number in itertools.count(2)))
        candidates = (name[: MAX_SHEET_NAME_LENGTH - len(suffix)] + suffix for suffix in suffixes)
        return next(entry for entry in candidates if entry.lower() not in used_names)


def _resolve_span(axis: Axis, first: str, last: str) -> tuple[int | None, int | None] | None:
    if not first and not last:
        return None, None
    first, last = first.removeprefix("$"), last.removeprefix("$")
    return axis.find_span(first, last) if is_line_id(first) and is_line_id(last) else None
