"""Rectangles of cells and their A1 notation. Rows and columns count from 1."""

import re
from functools import cache
from typing import NamedTuple

import ironcalc

MAX_ROW = 1_048_576
MAX_COLUMN = 16_384
CORNER_PATTERN = re.compile(r"(?:(\$?)([A-Za-z]{1,3}))?(?:(\$?)([1-9][0-9]{0,6}))?")

# Row and column.
Position = tuple[int, int]


class Area(NamedTuple):
    top: int
    left: int
    bottom: int
    right: int

    @property
    def cell_count(self) -> int:
        return (self.bottom - self.top + 1) * (self.right - self.left + 1)

    def contains(self, row: int, column: int) -> bool:
        return self.top <= row <= self.bottom and self.left <= column <= self.right

    def list_positions(self) -> list[Position]:
        columns = range(self.left, self.right + 1)
        return [(row, column) for row in range(self.top, self.bottom + 1) for column in columns]


class Corner(NamedTuple):
    """One end of a reference. `row` is None in `B:B`, and `column` is None in `2:2`."""

    row: int | None
    column: int | None
    is_row_absolute: bool = False
    is_column_absolute: bool = False


@cache
def parse_column(letters: str) -> int:
    column = 0
    for letter in letters.upper():
        column = column * 26 + ord(letter) - ord("A") + 1
    return column


def parse_corners(text: str) -> list[Corner] | None:
    """Parse `A1`, `A1:B2`, `A:B` or `1:2`. Return None for other text, such as a name."""
    corners = []
    for part in text.split(":"):
        match = CORNER_PATTERN.fullmatch(part)
        if not part or match is None:
            return None
        row = int(match[4]) if match[4] else None
        column = parse_column(match[2]) if match[2] else None
        if (row or 0) > MAX_ROW or (column or 0) > MAX_COLUMN:
            return None
        corners.append(Corner(row, column, bool(match[3]), bool(match[1])))
    shapes = {(corner.row is None, corner.column is None) for corner in corners}
    is_cell = len(corners) == 1 and shapes == {(False, False)}
    return corners if is_cell or (len(corners) == 2 and len(shapes) == 1) else None


def format_corner(corner: Corner) -> str:
    text = ""
    if corner.column is not None:
        text += "$" * corner.is_column_absolute + ironcalc.column_name_from_number(corner.column)
    if corner.row is not None:
        text += "$" * corner.is_row_absolute + str(corner.row)
    return text


def parse_area(text: str | None) -> Area | None:
    corners = parse_corners(text or "")
    return None if corners is None else span_corners(corners)


def parse_areas(text: str | None) -> list[Area]:
    """Parse a space-separated list, as in an `sqref` attribute."""
    return [area for part in (text or "").split() if (area := parse_area(part))]


def span_corners(corners: list[Corner]) -> Area:
    first, last = corners[0], corners[-1]
    top, bottom = sorted((first.row or 1, last.row or MAX_ROW))
    left, right = sorted((first.column or 1, last.column or MAX_COLUMN))
    return Area(top, left, bottom, right)


def span_size(position: Position, size: tuple[int, int]) -> Area:
    """Return the area of `size` rows and columns that starts at `position`."""
    row, column = position
    return Area(row, column, min(row + size[0] - 1, MAX_ROW), min(column + size[1] - 1, MAX_COLUMN))


def format_position(row: int, column: int) -> str:
    return f"{ironcalc.column_name_from_number(column)}{row}"


def format_area(area: Area) -> str:
    first = format_position(area.top, area.left)
    return first if area.cell_count == 1 else f"{first}:{format_position(area.bottom, area.right)}"


def encode_area(area: Area) -> str:
    """Return the Yjs document's form of an area of the imported file."""
    return ",".join(map(str, area))


def encode_cell_key(reference: str | None) -> str | None:
    """Return the Yjs document's key of the first cell of `reference` in the imported file."""
    area = parse_area(reference)
    return None if area is None else f"{area.top},{area.left}"
