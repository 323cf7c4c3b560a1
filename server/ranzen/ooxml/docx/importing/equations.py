"""Office Math as MathML, which browsers draw. A node is `[tag, *children]` or a string."""

import re
from collections.abc import Callable
from typing import Any

from ranzen.ooxml.docx.markup import find_child, get_toggle, get_value
from ranzen.ooxml.docx.structure import DELETION_NAMES, is_property
from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element

MathNode = list[Any]

MAX_EQUATION_DEPTH = 60
TOKEN = re.compile(r"(?P<mn>\d+(?:[.,]\d+)*)|(?P<mi>[^\W\d]+)|(?P<mtext>\s+)|(?P<mo>.)")
INVISIBLE_BRACKET = re.compile("[〖〗]")
# The MathML tag of each Office Math element, and the children that become its arguments.
LAYOUTS = {
    "sSup": ("msup", "e", "sup"),
    "sSub": ("msub", "e", "sub"),
    "sSubSup": ("msubsup", "e", "sub", "sup"),
    "rad": ("mroot", "e", "deg"),
    "limLow": ("munder", "e", "lim"),
    "limUpp": ("mover", "e", "lim"),
}
SPACING_ACCENTS = {"\u20d7": "→", "\u0305": "‾", "\u0302": "^", "\u0307": "˙", "\u0303": "~"}


def convert_to_mathml(equation: Element) -> MathNode | None:
    is_too_deep = equation.find("/".join("*" * MAX_EQUATION_DEPTH)) is not None
    return None if is_too_deep else _convert_children(equation)


def _convert_children(parent: Element | None) -> MathNode:
    children = [] if parent is None else [child for child in parent if _is_visible(child)]
    return ["mrow", *(_convert_element(child) for child in children)]


def _is_visible(element: Element) -> bool:
    is_hidden = get_toggle(element.find("{*}rPr/{*}vanish"))
    return not (is_hidden or is_property(element) or get_local_name(element) in DELETION_NAMES)


def _convert_arguments(element: Element, *names: str) -> list[MathNode]:
    return [_convert_children(find_child(element, name)) for name in names]


def _convert_element(element: Element) -> MathNode:
    name = get_local_name(element)
    if name in LAYOUTS:
        tag, *argument_names = LAYOUTS[name]
        return [tag, *_convert_arguments(element, *argument_names)]
    return CONVERTERS.get(name, _convert_children)(element)


def _read_operator(element: Element, name: str, default: str) -> MathNode:
    value = get_value(find_child(element, f"{get_local_name(element)}Pr", name))
    return ["mo", default if value is None else SPACING_ACCENTS.get(value, value)]


def _convert_fraction(element: Element) -> MathNode:
    arguments = _convert_arguments(element, "num", "den")
    if get_value(find_child(element, "fPr", "type")) == "noBar":
        return ["mtable", *(["mtr", ["mtd", argument]] for argument in arguments)]
    return ["mfrac", *arguments]


def _convert_text(element: Element) -> MathNode:
    text = INVISIBLE_BRACKET.sub("", element.text or "")
    return ["mrow", *([token.lastgroup, token[0]] for token in TOKEN.finditer(text))]


def _convert_delimiters(element: Element) -> MathNode:
    content: list[MathNode] = []
    for argument in element.iterchildren("{*}e"):
        content += [_read_operator(element, "sepChr", "|"), _convert_children(argument)]
    opening, closing = (
        _read_operator(element, "begChr", "("),
        _read_operator(element, "endChr", ")"),
    )
    return ["mrow", opening, *content[1:], closing]


def _convert_large_operator(element: Element) -> MathNode:
    *limits, operand = _convert_arguments(element, "sub", "sup", "e")
    return ["mrow", ["munderover", _read_operator(element, "chr", "∫"), *limits], operand]


def _convert_prescripts(element: Element) -> MathNode:
    *scripts, base = _convert_arguments(element, "sub", "sup", "e")
    return ["mrow", ["msubsup", ["mrow"], *scripts], base]


def _convert_accent(element: Element) -> MathNode:
    default = "‾" if get_local_name(element) == "bar" else "^"
    return ["mover", *_convert_arguments(element, "e"), _read_operator(element, "chr", default)]


def _convert_cells(parent: Element) -> list[MathNode]:
    return [["mtd", _convert_children(cell)] for cell in parent.iterchildren("{*}e")]


def _convert_matrix(element: Element) -> MathNode:
    return ["mtable", *(["mtr", *_convert_cells(row)] for row in element.iterchildren("{*}mr"))]


def _convert_equation_array(element: Element) -> MathNode:
    return ["mtable", *(["mtr", cell] for cell in _convert_cells(element))]


CONVERTERS: dict[str, Callable[[Element], MathNode]] = {
    "t": _convert_text,
    "f": _convert_fraction,
    "d": _convert_delimiters,
    "nary": _convert_large_operator,
    "sPre": _convert_prescripts,
    "acc": _convert_accent,
    "bar": _convert_accent,
    "m": _convert_matrix,
    "eqArr": _convert_equation_array,
}
