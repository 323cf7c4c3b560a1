"""Rewrites a formula so that IronCalc gives Excel's result, or finds that it cannot.

Mirrors editor/src/spreadsheet/calculation/translation.ts.
"""

import re
from collections.abc import Collection
from dataclasses import dataclass

from ranzen.ooxml.xlsx.calculation.reference_expansion import ReferenceExpander
from ranzen.ooxml.xlsx.calculation.rules import FUNCTION_NAMES, RULES, SCALAR_PARAMETERS
from ranzen.ooxml.xlsx.calculation.syntax import (
    COMPARISON_OPERATORS,
    Call,
    Node,
    UnsupportedFormulaError,
    can_be_text,
    count_referenced_cells,
    get_reference_size,
    has_unknown_shape,
    is_array,
    is_computed_array,
    parse_calls,
    split_operands,
)
from ranzen.ooxml.xlsx.formulas import (
    Token,
    split_sheet_prefix,
)
from ranzen.ooxml.xlsx.schema import Formula
from ranzen.ooxml.xlsx.state import SheetState, WorkbookState

ARITHMETIC_OPERATORS = ("+", "-", "*", "/", "^", "%")
MAP_PARAMETER = "_element"
TEXT_LIMIT = re.compile('"[<>]=?[^-=>0-9]')


class _OversizedResultError(Exception):
    """The formula would build an array that exhausts a phone's memory."""


@dataclass(frozen=True)
class FormulaTranslator:
    workbook: WorkbookState
    sheet: SheetState
    row: int
    formula: Formula
    # Where any sheet holds text such as "1,5". Other references need no conversion, which is slow.
    numeric_text_columns: Collection[int]

    def translate(self) -> str:
        text = self.workbook.render_formula(self.formula.formula, self.sheet, self.row)
        expander = ReferenceExpander(self.workbook, self.sheet, self.row)
        nodes = parse_calls(expander.expand_references(text))
        try:
            return self._translate_expression(nodes, is_scalar=True)
        except _OversizedResultError:
            # An imported formula worked in Excel, so it keeps its stored value.
            if self.formula.language is None:
                raise UnsupportedFormulaError from None
            return "#SPILL!"

    def _translate_expression(self, nodes: list[Node], is_scalar: bool) -> str:
        if len(nodes) == 1:
            return self._translate_node(nodes[0], is_scalar)
        _require_small_ranges(nodes)
        operands, operators = split_operands(nodes, COMPARISON_OPERATORS)
        texts = [self._translate_concatenation(operand, is_scalar) for operand in operands]
        result = "".join(map("".join, zip(texts, [*operators, ""], strict=True)))
        name = RULES["orderOperators"].get(operators[0]) if len(operators) == 1 else None
        if not name or not all(map(can_be_text, operands)):
            return result
        return _call_for_text(name, operands, texts, result)

    def _translate_concatenation(self, nodes: list[Node], is_scalar: bool) -> str:
        operands, operators = split_operands(nodes, ("&",))
        if not operators:
            return self._translate_arithmetic(nodes, is_scalar)
        return "&".join(
            self._wrap_in_lambda("_STRING", self._translate_arithmetic(operand, is_scalar))
            for operand in operands
        )

    def _translate_arithmetic(self, nodes: list[Node], is_scalar: bool) -> str:
        operands, operators = split_operands(nodes, ARITHMETIC_OPERATORS)
        # A leading plus sign alone leaves text as it is.
        is_numeric = bool(operators) and (operators != ["+"] or bool(operands[0]))
        result = ""
        for operand, operator in zip(operands, [*operators, ""], strict=True):
            text = "".join(self._translate_node(node, is_scalar) for node in operand)
            result += (self._convert_to_number(operand, text) if is_numeric else text) + operator
        return result

    def _convert_to_number(self, nodes: list[Node], text: str) -> str:
        name = can_be_text(nodes, self.numeric_text_columns) and self._find_lambda("_NUMBER")
        return _call_for_text(name, [nodes], [text], text) if name else text

    def _translate_node(self, node: Node, is_scalar: bool) -> str:
        if isinstance(node, Call):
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

    def _translate_call(self, call: Call, is_scalar: bool) -> str:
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
        # A formula from before dynamic arrays intersects a range here, and so does the engine.
        is_intersected = is_scalar and self.formula.mode is None
        applied_indexes = [] if is_intersected else call.unknown_shape_indexes
        iterators = dict.fromkeys(call.mapped_indexes, "MAP")
        iterators |= dict.fromkeys(applied_indexes, "_APPLY")
        result = self._format_call(
            call,
            [f"{MAP_PARAMETER}{i}" if i in iterators else text for i, text in enumerate(texts)],
        )
        for index, iterator in iterators.items():
            result = f"{iterator}({texts[index]},LAMBDA({MAP_PARAMETER}{index},{result}))"
        return result

    def _format_call(self, call: Call, texts: list[str]) -> str:
        if not call.name:
            # The engine takes (1+2)% and 1+2% for the same formula, and calculates only one.
            return f"(IF(TRUE,{texts[0]}))"
        if call.name == "COUNT" and any(map(_can_be_computed_array, call.arguments)):
            return f"({'+'.join(f'_COUNT_NUMBERS({text or 0})' for text in texts)})"
        arguments = [self._wrap_argument(call, index, text) for index, text in enumerate(texts)]
        if call.name == "SUBTOTAL" and self.sheet.settings.is_filtered:
            # The engine knows hidden rows but no filters, and the codes from 101 skip those.
            arguments[0] = f"MOD({arguments[0]},100)+100"
        if call.name in ("CONCAT", "TEXTJOIN"):
            arguments = _join_arrays(call, arguments)
        if call.name == "OFFSET":
            # The engine reads an empty height or width as 0.
            sizes = zip(arguments[3:], ("ROWS", "COLUMNS"), strict=False)
            arguments[3:5] = [text or f"{name}({arguments[0]})" for text, name in sizes]
        replacement = self._find_lambda(f"_{call.name}")
        if replacement and call.name not in RULES["defaultArgumentFunctions"]:
            # Excel reads the empty argument of VLOOKUP(A1,B:C,2,) as 0, a lambda as omitted.
            arguments = [text or "0" for text in arguments]
        result = f"{replacement or call.spelling}({','.join(arguments)})"
        return result if call.name == "COUNTIF" else _guard_text_limits(call, texts, result)

    def _is_known_function(self, name: str) -> bool:
        defined_names = (entry.name.upper() for entry in self.workbook.settings.names)
        return name in FUNCTION_NAMES or name in defined_names

    def _wrap_argument(self, call: Call, index: int, text: str) -> str:
        nodes = call.arguments[index]
        if call.name in RULES["booleanCountingFunctions"] and _can_be_computed_array(nodes):
            return f"_WITHOUT_BOOLEANS({text})"
        if call.name in RULES["referenceFunctions"] and has_unknown_shape(nodes):
            return f"_REFERENCE({text})"
        is_unmapped_array = index not in call.mapped_indexes and is_array(nodes)
        if (
            call.name in RULES["columnScanningFunctions"]
            and is_unmapped_array
            and get_reference_size(nodes) > RULES["maxResultCells"]
        ):
            return f"_USED_ROWS({text})"
        if _is_number_parameter(call, index):
            text = self._convert_to_number(nodes, text)
        rule = RULES["wrappedArguments"].get(call.name)
        count = len(call.arguments)
        if rule is None or not text:
            return text
        if index not in range(rule["start"], count, rule["step"] or count):
            # Beside a criterion, the engine accepts A1:A1 but not A1.
            is_cell = get_reference_size(nodes) == 1 and ":" not in text
            needs_range = is_cell and rule["lambda"] == "_CRITERION"
            return f"{text}:{split_sheet_prefix(text)[1]}" if needs_range else text
        if not is_unmapped_array or rule["lambda"] in RULES["elementwiseLambdas"]:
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


def _call_for_text(name: str, operands: list[list[Node]], texts: list[str], plain_text: str) -> str:
    """Call the lambda `name`. Single cells are tested first, which is ten times faster."""
    call = f"{name}({','.join(texts)})"
    are_cells = all(get_reference_size(operand) == 1 for operand in operands)
    return f"IF(ISTEXT({texts[0]}),{call},{plain_text})" if are_cells else call


def _guard_text_limits(call: Call, texts: list[str], result: str) -> str:
    """Make `result` fail if a criterion compares with text, as ">M" does."""
    if RULES["wrappedArguments"].get(call.name, {}).get("lambda") != "_CRITERION":
        return result
    for index, nodes in enumerate(call.arguments):
        if TEXT_LIMIT.match(_join_tokens(nodes)):
            result = f"IF(_IS_TEXT_LIMIT({texts[index]}),#NAME?,{result})"
    return result


def _join_arrays(call: Call, texts: list[str]) -> list[str]:
    """Join each array argument to one text, since the engine joins only ranges."""
    options = ",".join(texts[:2]) if call.name == "TEXTJOIN" else '"",TRUE'
    return [
        f"_JOIN({options},{text})" if is_array(nodes) or has_unknown_shape(nodes) else text
        for nodes, text in zip(call.arguments, texts, strict=True)
    ]


def _is_number_parameter(call: Call, index: int) -> bool:
    """Return whether the function reads text in the argument at `index` as a number."""
    groups = (
        "textFunctions",
        "textParameterFunctions",
        "selectionFunctions",
        "arrayResultFunctions",
    )
    if call.name not in FUNCTION_NAMES or any(call.name in RULES[group] for group in groups):
        return False
    if call.is_elementwise or index in SCALAR_PARAMETERS.get(call.name, []):
        return True
    # Functions such as SUM skip the text in cells and arrays.
    nodes = call.arguments[index]
    return can_be_text(nodes, text_columns=()) and not (is_array(nodes) or has_unknown_shape(nodes))


def _can_be_computed_array(nodes: list[Node]) -> bool:
    return is_computed_array(nodes) or has_unknown_shape(nodes)


def _is_miscalculated(call: Call) -> bool:
    """Return whether IronCalc is known to differ from Excel or LibreOffice on such a call."""
    pattern = RULES["unsupportedArguments"].get(call.name)
    return (
        call.name in RULES["unsupportedFunctions"]
        or len(call.mapped_indexes) > 1
        or (call.name in RULES["referenceFunctions"] and _has_computed_array(call))
        or (pattern and any(re.search(pattern, _join_tokens(nodes)) for nodes in call.arguments))
        or _has_unequal_ranges(call)
    )


def _has_computed_array(call: Call) -> bool:
    arguments = enumerate(call.arguments)
    return any(i not in call.mapped_indexes and is_computed_array(nodes) for i, nodes in arguments)


def _join_tokens(nodes: list[Node]) -> str:
    return "".join(node.text for node in nodes if isinstance(node, Token))


def _has_unequal_ranges(call: Call) -> bool:
    """Excel resizes the values of SUMIF to the shape of its range, and IronCalc does not."""
    if call.name not in ("SUMIF", "AVERAGEIF"):
        return False
    tokens = [node for nodes in call.arguments[::2] for node in nodes if isinstance(node, Token)]
    return len(set(map(count_referenced_cells, tokens))) > 1


def _require_small_ranges(nodes: list[Node]) -> None:
    if any(count_referenced_cells(node) > RULES["maxOperandCells"] for node in nodes):
        raise _OversizedResultError
