"""Replaces names, table references and ranges of sheets with cell references.

Mirrors editor/src/spreadsheet/calculation/referenceExpansion.ts.
"""

from dataclasses import dataclass

from ranzen.ooxml.xlsx.areas import parse_area
from ranzen.ooxml.xlsx.calculation.syntax import (
    VARIABLE_PREFIX,
    UnsupportedFormulaError,
)
from ranzen.ooxml.xlsx.calculation.table_references import resolve_table_reference
from ranzen.ooxml.xlsx.formulas import (
    Token,
    format_sheet_prefix,
    is_relative_reference,
    split_sheet_prefix,
    tokenize_formula,
)
from ranzen.ooxml.xlsx.state import SheetState, WorkbookState

MAX_NAME_DEPTH = 8
MAX_TOKEN_COUNT = 8192


@dataclass(frozen=True)
class ReferenceExpander:
    workbook: WorkbookState
    sheet: SheetState
    row: int

    def expand_references(self, text: str, depth: int = 0) -> list[Token]:
        """Tokenize `text`, with names and table references replaced by what they stand for."""
        tokens: list[Token] = []
        for token in tokenize_formula(text):
            tokens += self._expand_reference(token, depth) if token.subtype == "Range" else [token]
            if depth > MAX_NAME_DEPTH or len(tokens) > MAX_TOKEN_COUNT:
                raise UnsupportedFormulaError
        return tokens

    def _expand_reference(self, token: Token, depth: int) -> list[Token]:
        sheet_name, target = split_sheet_prefix(token.text)
        if sheet_name and ":" in sheet_name:
            return self.expand_references(self._format_union(sheet_name, target), depth + 1)
        sheets = self.workbook.sheets.values()
        sheet = next((entry for entry in sheets if entry.name == sheet_name), None)
        if sheet_name is not None and sheet is None:
            raise UnsupportedFormulaError
        if parse_area(target) or target.startswith(VARIABLE_PREFIX):
            return [token]
        if resolved := resolve_table_reference(target, self.workbook, self.sheet, self.row):
            return [token._replace(text=resolved)]
        definition = self._find_definition(target, sheet or self.sheet)
        tokens = self.expand_references(definition, depth + 1)
        if len(tokens) == 1:
            return tokens
        return [Token("(", "Paren", "Open"), *tokens, Token(")", "Paren", "Close")]

    def _format_union(self, sheet_range: str, target: str) -> str:
        """Return `target` on each sheet of a `sheet_range` such as `Jan:Dec`."""
        names = [sheet.name for sheet in self.workbook.sheets.values()]
        if not set(sheet_range.split(":")) <= set(names):
            raise UnsupportedFormulaError
        indexes = [names.index(name) for name in sheet_range.split(":")]
        prefixes = map(format_sheet_prefix, names[min(indexes) : max(indexes) + 1])
        return f"({','.join(prefix + target for prefix in prefixes)})"

    def _find_definition(self, name: str, sheet: SheetState) -> str:
        definitions = {
            entry.sheet_id: entry.formula
            for entry in self.workbook.settings.names
            if entry.name.lower() == name.lower()
        }
        text = self.workbook.render_formula(
            definitions.get(sheet.id, definitions.get(None, "")), None
        )
        if not text or any(is_relative_reference(token.text) for token in tokenize_formula(text)):
            raise UnsupportedFormulaError
        return text
