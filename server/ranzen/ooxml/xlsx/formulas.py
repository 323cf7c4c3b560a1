"""Conversion of the imported file's formulas to the form that the Yjs document stores.

A stored formula is the file's English text in which each reference is replaced by
`[sheetId[:sheetId]!]row,column[,row,column]` between two `REFERENCE_DELIMITER`s. A coordinate is
a slot (see `Axis`) with an optional `$`, `OWN_ROW`, or empty in a whole row or column.
"""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from functools import lru_cache
from typing import NamedTuple

import formualizer

from ranzen.ooxml.xlsx.areas import MAX_COLUMN, MAX_ROW, Corner, Position, parse_corners

REFERENCE_DELIMITER = "\x01"
OWN_ROW = "~"
REFERENCE_ERROR = "#REF!"
SHEET_PREFIX_PATTERN = re.compile(r"('(?:[^']|'')+'|[^'!\[]+|\[[^\]]*\][^'!\]]*)!(.*)", re.DOTALL)
PLAIN_SHEET_NAME_PATTERN = re.compile(
    r"(?![A-Za-z]{1,3}[0-9]+$)(?!([Rr][0-9]*)?([Cc][0-9]*)?$)(?![RrCc][0-9])[^\W\d]\w*"
)


class Token(NamedTuple):
    text: str
    # The names of formualizer's TokenType and TokenSubType, such as "Func" and "Open".
    type: str
    subtype: str


# The cells of a shared formula have the same text.
@lru_cache(maxsize=1024)
def tokenize_formula(formula: str) -> tuple[Token, ...]:
    """Split `formula`, which has no leading `=`, into tokens whose texts add up to it."""
    source = f"={formula}".encode()
    try:
        raw_tokens = formualizer.tokenize(source.decode()).tokens()
    except formualizer.TokenizerError:
        return (Token(formula, "Invalid", "None"),)
    tokens = []
    start = 1
    for token in raw_tokens:
        text = source[start : token.end].decode()
        tokens.append(Token(text, str(token.token_type), str(token.subtype)))
        start = token.end
    return tuple(tokens)


def split_sheet_prefix(reference: str) -> tuple[str | None, str]:
    """Split `'My sheet'!A1` into the unquoted sheet name and the rest."""
    match = SHEET_PREFIX_PATTERN.fullmatch(reference)
    if match is None:
        return None, reference
    is_quoted = match[1].startswith("'")
    return match[1][1:-1].replace("''", "'") if is_quoted else match[1], match[2]


def format_sheet_prefix(*sheet_names: str) -> str:
    joined_names = ":".join(sheet_names)
    if all(PLAIN_SHEET_NAME_PATTERN.fullmatch(name) for name in sheet_names):
        return f"{joined_names}!"
    return "'" + joined_names.replace("'", "''") + "'!"


@dataclass(frozen=True)
class FormulaEncoder:
    # By lower-case sheet name.
    sheet_ids: Mapping[str, str]

    def encode(self, formula: str, own_row: int | None = None, offset: Position = (0, 0)) -> str:
        """Encode `formula` after moving its relative references by `offset`."""
        return "".join(
            self._encode_reference(token.text, own_row, offset)
            if token.subtype == "Range"
            else token.text
            for token in tokenize_formula(formula)
        )

    def encode_name(self, formula: str) -> str:
        """Encode a defined name, whose relative references are offsets that never shift."""
        return "".join(
            self._encode_reference(token.text, is_fixed=is_relative_reference(token.text))
            if token.subtype == "Range"
            else token.text
            for token in tokenize_formula(formula)
        )

    def _encode_reference(
        self,
        text: str,
        own_row: int | None = None,
        offset: Position = (0, 0),
        is_fixed: bool = False,
    ) -> str:
        sheet_names, target = split_sheet_prefix(text)
        prefix = ""
        if sheet_names is not None:
            sheet_ids = [self.sheet_ids.get(name.lower(), "") for name in sheet_names.split(":")]
            if not all(sheet_ids):
                return text
            prefix, own_row = ":".join(sheet_ids) + "!", None
        corners = parse_corners(target)
        # As in Excel, a reference across several sheets does not follow the lines of one.
        if corners is None or is_fixed or ":" in prefix:
            return f"{REFERENCE_DELIMITER}{prefix}{REFERENCE_DELIMITER}{target}" if prefix else text
        coordinates = ",".join(_encode_corner(corner, own_row, offset) for corner in corners)
        return f"{REFERENCE_DELIMITER}{prefix}{coordinates}{REFERENCE_DELIMITER}"


def is_relative_reference(reference: str) -> bool:
    return any(
        (corner.row and not corner.is_row_absolute)
        or (corner.column and not corner.is_column_absolute)
        for corner in parse_corners(split_sheet_prefix(reference)[1]) or []
    )


def _encode_corner(corner: Corner, own_row: int | None, offset: Position) -> str:
    row = _encode_coordinate(corner.row, corner.is_row_absolute, offset[0], MAX_ROW)
    column = _encode_coordinate(corner.column, corner.is_column_absolute, offset[1], MAX_COLUMN)
    return f"{OWN_ROW if row == str(own_row) else row},{column}"


def _encode_coordinate(index: int | None, is_absolute: bool, offset: int, max_index: int) -> str:
    if index is None:
        return ""
    return f"${index}" if is_absolute else str((index + offset - 1) % max_index + 1)
