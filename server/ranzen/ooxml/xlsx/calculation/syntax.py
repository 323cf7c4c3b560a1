"""A formula's syntax tree, and what it tells about the type and shape of each expression.

Mirrors editor/src/spreadsheet/calculation/syntax.ts.
"""

from collections.abc import Collection, Iterable
from dataclasses import dataclass, field
from functools import cached_property

from ranzen.ooxml.xlsx.areas import MAX_COLUMN, Area, parse_area
from ranzen.ooxml.xlsx.calculation.rules import (
    FUNCTION_NAMES,
    RULES,
    SCALAR_PARAMETERS,
    normalize_function_name,
)
from ranzen.ooxml.xlsx.formulas import Token, split_sheet_prefix

MAX_NESTING_DEPTH = 64
ALL_COLUMNS = range(1, MAX_COLUMN + 1)
COMPARISON_OPERATORS = ("=", "<>", "<", ">", "<=", ">=")
# The prefix of a variable of LET or LAMBDA.
VARIABLE_PREFIX = "_xlpm."


class UnsupportedFormulaError(Exception):
    """IronCalc would fail on the formula or return a wrong result."""


@dataclass
class Call:
    # Empty for plain parentheses.
    spelling: str
    arguments: list[list["Node"]] = field(default_factory=lambda: [[]])

    @cached_property
    def name(self) -> str:
        return normalize_function_name(self.spelling)

    @cached_property
    def mapped_indexes(self) -> list[int]:
        """The indexes of the arrays that stand where the engine takes a single value."""
        return [i for i in self._list_scalar_indexes() if is_array(self.arguments[i])]

    @cached_property
    def unknown_shape_indexes(self) -> list[int]:
        """Like `mapped_indexes`, for arguments whose shape only the calculation reveals."""
        return [i for i in self._list_scalar_indexes() if has_unknown_shape(self.arguments[i])]

    @property
    def is_elementwise(self) -> bool:
        return not self.name or self.name in RULES["elementwiseFunctions"]

    def _list_scalar_indexes(self) -> list[int]:
        return [i for i in SCALAR_PARAMETERS.get(self.name, []) if i < len(self.arguments)]


Node = Token | Call


def parse_calls(tokens: Iterable[Token]) -> list[Node]:
    """Nest the tokens by their parentheses. An array constant becomes one token."""
    stack = [Call("")]
    array_text = ""
    for token in tokens:
        is_intersection = token.type == "OpInfix" and token.text.isspace()
        if token.type == "Invalid" or is_intersection or len(stack) > MAX_NESTING_DEPTH:
            raise UnsupportedFormulaError
        if token.text == "}":
            stack[-1].arguments[-1].append(Token(array_text + token.text, "Array", "Constant"))
            array_text = ""
        elif array_text or token.text == "{":
            array_text += token.text
        elif token.type in ("Func", "Paren") and token.subtype == "Open":
            call = Call(token.text[:-1])
            stack[-1].arguments[-1].append(call)
            stack.append(call)
        elif token.type in ("Func", "Paren"):
            _flatten_unions(stack.pop())
        elif token.text == ",":
            stack[-1].arguments.append([])
        elif token.type != "Whitespace":
            stack[-1].arguments[-1].append(token)
    if len(stack[0].arguments) > 1:
        raise UnsupportedFormulaError
    return stack[0].arguments[0]


def _flatten_unions(call: Call) -> None:
    """Turn SUM((A1,B1)) into SUM(A1,B1), since the engine has no union operator."""
    if call.name in RULES["unionFunctions"]:
        call.arguments = [member for nodes in call.arguments for member in _list_members(nodes)]


def _list_members(nodes: list[Node]) -> list[list[Node]]:
    if len(nodes) == 1 and isinstance(nodes[0], Call) and not nodes[0].name:
        return [member for argument in nodes[0].arguments for member in _list_members(argument)]
    return [nodes]


def split_operands(
    nodes: list[Node], separators: tuple[str, ...]
) -> tuple[list[list[Node]], list[str]]:
    """Return the operands, and those of the `separators` that stand between them."""
    operands: list[list[Node]] = [[]]
    operators = []
    for node in nodes:
        if isinstance(node, Token) and node.text in separators:
            operands.append([])
            operators.append(node.text)
        else:
            operands[-1].append(node)
    return operands, operators


def _parse_reference(node: Node) -> Area | None:
    if isinstance(node, Call) or node.subtype != "Range":
        return None
    return parse_area(split_sheet_prefix(node.text)[1])


def count_referenced_cells(node: Node) -> int:
    area = _parse_reference(node)
    return area.cell_count if area else 0


def get_reference_size(nodes: list[Node]) -> int:
    """Return the cell count if `nodes` is a plain reference, and otherwise 0."""
    return count_referenced_cells(nodes[0]) if len(nodes) == 1 else 0


def is_array(nodes: list[Node]) -> bool:
    return any(map(_returns_array, nodes))


def _returns_array(node: Node) -> bool:
    if isinstance(node, Token):
        return node.type == "Array" or count_referenced_cells(node) > 1
    if node.is_elementwise:
        return any(map(is_array, node.arguments))
    return node.name in RULES["arrayResultFunctions"] or bool(node.mapped_indexes)


def is_computed_array(nodes: list[Node]) -> bool:
    is_spill = len(nodes) == 1 and isinstance(nodes[0], Call) and nodes[0].name == "ANCHORARRAY"
    return not is_spill and not get_reference_size(nodes) and is_array(nodes)


def has_unknown_shape(nodes: list[Node]) -> bool:
    return any(map(_returns_unknown_shape, nodes))


def _returns_unknown_shape(node: Node) -> bool:
    if isinstance(node, Token):
        return node.text.startswith(VARIABLE_PREFIX)
    if node.is_elementwise:
        return any(map(has_unknown_shape, node.arguments))
    return (
        node.name in RULES["unknownShapeFunctions"]
        or node.name not in FUNCTION_NAMES
        or bool(node.unknown_shape_indexes)
    )


def can_be_text(nodes: list[Node], text_columns: Collection[int] = ALL_COLUMNS) -> bool:
    """A reference counts only if it covers one of the `text_columns`."""
    if len(nodes) != 1:
        return set(split_operands(nodes, ("&", *COMPARISON_OPERATORS))[1]) == {"&"}
    [node] = nodes
    if isinstance(node, Token):
        area = _parse_reference(node)
        is_cell_text = area is not None and any(
            area.left <= column <= area.right for column in text_columns
        )
        return is_cell_text or '"' in node.text or node.text.startswith(VARIABLE_PREFIX)
    if node.name in RULES["textFunctions"]:
        return True
    if (
        not node.name
        or node.name in RULES["selectionFunctions"]
        or node.name in RULES["arrayResultFunctions"]
    ):
        return any(can_be_text(argument, text_columns) for argument in node.arguments)
    return node.name not in FUNCTION_NAMES
