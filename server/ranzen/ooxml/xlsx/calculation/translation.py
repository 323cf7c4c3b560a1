"""Rewrites a formula so that IronCalc gives Excel's result, or finds that it cannot.

Mirrors editor/src/spreadsheet/calculation/translation.ts.
"""

import re
from dataclasses import dataclass, field
from functools import cached_property

from ranzen.ooxml.xlsx.areas import parse_area
from ranzen.ooxml.xlsx.calculation.rules import (
    FUNCTION_NAMES,
    RULES,
    SCALAR_PARAMETERS,
    normalize_function_name,
)
from ranzen.ooxml.xlsx.calculation.table_references import resolve_table_reference
from ranzen.ooxml.xlsx.formulas import (
    Token,
    is_relative_reference,
    split_sheet_prefix,
    tokenize_formula,
)
from ranzen.ooxml.xlsx.schema import Formula
from ranzen.ooxml.xlsx.state import SheetState, WorkbookState

MAX_NESTING_DEPTH = 64
MAX_NAME_DEPTH = 8
MAX_TOKEN_COUNT = 8192
# The operators that bind no tighter than concatenation.
OPERAND_BOUNDARIES = ("&", "=", "<>", "<", ">", "<=", ">=")
MAP_PARAMETER = "_element"


class UnsupportedFormulaError(Exception):
    """IronCalc would fail on the formula or return a wrong result."""


class _OversizedResultError(Exception):
    """The formula would build an array that exhausts a phone's memory."""


@dataclass
class _Call:
    # Empty for plain parentheses.
    spelling: str
    arguments: list[list["Token | _Call"]] = field(default_factory=lambda: [[]])

    @cached_property
    def name(self) -> str:
        return normalize_function_name(self.spelling)

    @cached_property
    def mapped_indexes(self) -> list[int]:
        """The indexes of the arrays that stand where the engine takes a single value."""
        indexes = SCALAR_PARAMETERS.get(self.name, [])
        return [i for i, nodes in enumerate(self.arguments) if i in indexes and _is_array(nodes)]

    @property
    def returns_array(self) -> bool:
        if not self.name or self.name in RULES["elementwiseFunctions"]:
            return any(map(_is_array, self.arguments))
        return self.name in RULES["arrayResultFunctions"] or bool(self.mapped_indexes)


def count_referenced_cells(token: Token) -> int:
    area = parse_area(split_sheet_prefix(token.text)[1]) if token.subtype == "Range" else None
    return area.cell_count if area else 0


@dataclass(frozen=True)
class FormulaTranslator:
    workbook: WorkbookState
    sheet: SheetState
    row: int
    formula: Formula

    def translate(self) -> str:
        text = self.workbook.render_formula(self.formula.formula, self.sheet, self.row)
        nodes = _parse_calls(self._expand_references(text, depth=0))
        try:
            return self._translate_expression(nodes, is_scalar=True)
        except _OversizedResultError:
            # An imported formula worked in Excel, so it keeps its stored value.
            if self.formula.language is None:
                raise UnsupportedFormulaError from None
            return "#SPILL!"

    def _expand_references(self, text: str, depth: int) -> list[Token]:
        """Tokenize `text`, with names and table references replaced by what they stand for."""
        tokens: list[Token] = []
        for token in tokenize_formula(text):
            tokens += self._expand_reference(token, depth) if token.subtype == "Range" else [token]
            if depth > MAX_NAME_DEPTH or len(tokens) > MAX_TOKEN_COUNT:
                raise UnsupportedFormulaError
        return tokens

    def _expand_reference(self, token: Token, depth: int) -> list[Token]:
        sheet_name, target = split_sheet_prefix(token.text)
        sheets = self.workbook.sheets.values()
        sheet = next((entry for entry in sheets if entry.name == sheet_name), None)
        if sheet_name is not None and sheet is None:
            raise UnsupportedFormulaError
        if parse_area(target) or target.startswith("_xlpm."):
            return [token]
        if resolved := resolve_table_reference(target, self.workbook, self.row):
            return [token._replace(text=resolved)]
        definition = self._find_definition(target, sheet or self.sheet)
        tokens = self._expand_references(definition, depth + 1)
        if len(tokens) == 1:
            return tokens
        return [Token("(", "Paren", "Open"), *tokens, Token(")", "Paren", "Close")]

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

    def _translate_expression(self, nodes: list[Token | _Call], is_scalar: bool) -> str:
        if len(nodes) > 1:
            _require_small_ranges(nodes)
        operands: list[list[Token | _Call]] = [[]]
        operators = [""]
        for node in nodes:
            if isinstance(node, Token) and node.text in OPERAND_BOUNDARIES:
                operands.append([])
                operators.append(node.text)
            else:
                operands[-1].append(node)
        result = ""
        for index, operand in enumerate(operands):
            text = "".join(self._translate_node(node, is_scalar) for node in operand)
            if "&" in operators[index : index + 2] and not _is_array(operand):
                text = self._wrap_in_lambda("_STRING", text)
            result += operators[index] + text
        return result

    def _translate_node(self, node: Token | _Call, is_scalar: bool) -> str:
        if isinstance(node, _Call):
            return self._translate_call(node, is_scalar)
        # The engine fails on the range operator, as in A1:INDEX(…).
        if node.text == ":":
            raise UnsupportedFormulaError
        cell_count = count_referenced_cells(node) if is_scalar else 0
        if cell_count > 1 and self.formula.mode is None:
            return f"@{node.text}"
        if cell_count > RULES["maxResultCells"]:
            raise _OversizedResultError
        return node.text

    def _translate_call(self, call: _Call, is_scalar: bool) -> str:
        is_known = self._is_known_function(call.name) if call.name else len(call.arguments) == 1
        has_other_epoch = self.workbook.settings.is_date_1904
        if not is_known or (has_other_epoch and call.name in RULES["dateFunctions"]):
            raise UnsupportedFormulaError
        if _is_miscalculated(call):
            raise UnsupportedFormulaError
        if call.name in RULES["arrayFunctions"] or call.mapped_indexes:
            _require_small_ranges([node for nodes in call.arguments for node in nodes])
        stays_scalar = not call.name or call.name in RULES["scalarFunctions"]
        texts = [
            self._translate_expression(
                nodes, is_scalar and (stays_scalar or index in call.mapped_indexes)
            )
            for index, nodes in enumerate(call.arguments)
        ]
        if not call.mapped_indexes:
            return self._format_call(call, texts)
        index = call.mapped_indexes[0]
        array, texts[index] = texts[index], MAP_PARAMETER
        return f"MAP({array},LAMBDA({MAP_PARAMETER},{self._format_call(call, texts)}))"

    def _format_call(self, call: _Call, texts: list[str]) -> str:
        arguments = [self._wrap_argument(call, index, text) for index, text in enumerate(texts)]
        if call.name == "SUBTOTAL" and self.sheet.settings.is_filtered:
            # The engine knows hidden rows but no filters, and the codes from 101 skip those.
            arguments[0] = f"MOD({arguments[0]},100)+100"
        if replacement := self._find_lambda(f"_{call.name}"):
            # Excel reads the empty argument of VLOOKUP(A1,B:C,2,) as 0, a lambda as omitted.
            return f"{replacement}({','.join(text or '0' for text in arguments)})"
        return f"{call.spelling}({','.join(arguments)})"

    def _is_known_function(self, name: str) -> bool:
        defined_names = (entry.name.upper() for entry in self.workbook.settings.names)
        return name in FUNCTION_NAMES or name in defined_names

    def _wrap_argument(self, call: _Call, index: int, text: str) -> str:
        if call.name in RULES["booleanCountingFunctions"] and _is_computed_array(
            call.arguments[index]
        ):
            return self._wrap_in_lambda("_WITHOUT_BOOLEANS", text)
        if (
            call.name in RULES["columnScanningFunctions"]
            and index not in call.mapped_indexes
            and _is_large_range(call.arguments[index])
        ):
            return self._wrap_in_lambda("_USED_ROWS", text)
        rule = RULES["wrappedArguments"].get(call.name)
        count = len(call.arguments)
        if (
            rule is None
            or not text
            or index not in range(rule["start"], count, rule["step"] or count)
        ):
            return text
        if index in call.mapped_indexes or not _is_array(call.arguments[index]):
            return self._wrap_in_lambda(rule["lambda"], text)
        if rule["lambda"] == "_CRITERION":
            raise UnsupportedFormulaError
        return text

    def _wrap_in_lambda(self, name: str, text: str) -> str:
        lambda_name = self._find_lambda(name)
        return f"{lambda_name}({text})" if lambda_name else text

    def _find_lambda(self, name: str) -> str | None:
        language = self.formula.language or self.workbook.settings.language
        candidates = (f"{name}_{language.upper()}", name)
        return next((entry for entry in candidates if entry in RULES["lambdas"]), None)


def _is_miscalculated(call: _Call) -> bool:
    """Return whether IronCalc is known to differ from Excel or LibreOffice on such a call."""
    pattern = RULES["unsupportedArguments"].get(call.name)
    return (
        call.name in RULES["unsupportedFunctions"]
        or len(call.mapped_indexes) > 1
        or (call.name in RULES["referenceFunctions"] and _has_computed_array(call))
        or (pattern and any(re.search(pattern, _join_tokens(nodes)) for nodes in call.arguments))
        or _has_unequal_ranges(call)
    )


def _has_computed_array(call: _Call) -> bool:
    arguments = enumerate(call.arguments)
    return any(i not in call.mapped_indexes and _is_computed_array(nodes) for i, nodes in arguments)


def _join_tokens(nodes: list[Token | _Call]) -> str:
    return "".join(node.text for node in nodes if isinstance(node, Token))


def _has_unequal_ranges(call: _Call) -> bool:
    """Excel resizes the values of SUMIF to the shape of its range, and IronCalc does not."""
    if call.name not in ("SUMIF", "AVERAGEIF"):
        return False
    tokens = [node for nodes in call.arguments[::2] for node in nodes if isinstance(node, Token)]
    return len(set(map(count_referenced_cells, tokens))) > 1


def _require_small_ranges(nodes: list[Token | _Call]) -> None:
    tokens = (node for node in nodes if isinstance(node, Token))
    if any(count_referenced_cells(token) > RULES["maxOperandCells"] for token in tokens):
        raise _OversizedResultError


def _is_array(nodes: list[Token | _Call]) -> bool:
    return any(
        node.returns_array
        if isinstance(node, _Call)
        else node.type == "Array" or count_referenced_cells(node) > 1
        for node in nodes
    )


def _is_large_range(nodes: list[Token | _Call]) -> bool:
    return (
        len(nodes) == 1
        and isinstance(nodes[0], Token)
        and count_referenced_cells(nodes[0]) > RULES["maxResultCells"]
    )


def _is_computed_array(nodes: list[Token | _Call]) -> bool:
    is_reference = len(nodes) == 1 and (
        isinstance(nodes[0], Token) or nodes[0].name == "ANCHORARRAY"
    )
    return not is_reference and _is_array(nodes)


def _parse_calls(tokens: list[Token]) -> list[Token | _Call]:
    """Nest the tokens by their parentheses. An array constant stays a flat run of tokens."""
    stack = [_Call("")]
    is_in_array = False
    for token in tokens:
        is_intersection = token.type == "OpInfix" and token.text.isspace()
        if token.type == "Invalid" or is_intersection or len(stack) > MAX_NESTING_DEPTH:
            raise UnsupportedFormulaError
        is_in_array = token.subtype == "Open" if token.type == "Array" else is_in_array
        if token.type in ("Func", "Paren") and token.subtype == "Open":
            call = _Call(token.text[:-1])
            stack[-1].arguments[-1].append(call)
            stack.append(call)
        elif token.type in ("Func", "Paren"):
            stack.pop()
        elif token.text == "," and not is_in_array:
            stack[-1].arguments.append([])
        elif token.type != "Whitespace":
            stack[-1].arguments[-1].append(token)
    if len(stack[0].arguments) > 1:
        raise UnsupportedFormulaError
    return stack[0].arguments[0]
