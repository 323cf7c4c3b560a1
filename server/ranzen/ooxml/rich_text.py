"""Rich text as a plain tree, and its conversion to and from the Yjs XML types of Tiptap.

editor/src/richText defines the same marks. Each mark has one attribute, `value`.
"""

import math
import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import Any, TypeGuard

from pycrdt import XmlElement, XmlFragment, XmlText

from ranzen.ooxml.elements import remove_invalid_characters

# Deeper nodes are ignored, so that a crafted document cannot exhaust the stack.
MAX_NODE_DEPTH = 100
MIN_FONT_SIZE = 1
MAX_FONT_SIZE = 1638
CSS_COLOR = re.compile("#[0-9A-Fa-f]{6}")

# The value of each mark by mark name.
Marks = dict[str, Any]


@dataclass
class Text:
    text: str
    marks: Marks = field(default_factory=dict)


@dataclass
class Node:
    """An element. Clients can store any attribute value, so read it with a typed getter."""

    type: str
    attributes: dict[str, Any] = field(default_factory=dict)
    children: list["Node | Text"] = field(default_factory=list)

    def __post_init__(self) -> None:
        self.attributes = omit_none(self.attributes)

    def get_string(self, name: str) -> str | None:
        value = self.attributes.get(name)
        return remove_invalid_characters(value) if isinstance(value, str) else None

    def get_number(self, name: str) -> float | None:
        value = self.attributes.get(name)
        return value if is_number(value) else None

    def get_integer(self, name: str) -> int | None:
        value = self.get_number(name)
        return None if value is None else int(value)

    def get_child_nodes(self, *types: str) -> list["Node"]:
        """Return the child elements, restricted to `types` if any are given."""
        nodes = (child for child in self.children if isinstance(child, Node))
        return [node for node in nodes if not types or node.type in types]


def omit_none(values: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if value is not None}


def is_number(value: object) -> TypeGuard[float]:
    return isinstance(value, int | float) and not isinstance(value, bool) and math.isfinite(value)


def is_color(value: object) -> TypeGuard[str]:
    return isinstance(value, str) and CSS_COLOR.fullmatch(value) is not None


def _is_boolean(value: object) -> bool:
    return isinstance(value, bool)


def _is_xml_string(value: object) -> bool:
    return isinstance(value, str) and value != "" and value == remove_invalid_characters(value)


MARK_VALIDATORS: dict[str, Callable[[object], bool]] = {
    "bold": _is_boolean,
    "italic": _is_boolean,
    "underline": _is_boolean,
    "strike": _is_boolean,
    "verticalAlign": lambda value: value in ("superscript", "subscript", "baseline"),
    "color": is_color,
    "highlight": is_color,
    "fontSize": lambda value: is_number(value) and MIN_FONT_SIZE <= value <= MAX_FONT_SIZE,
    "fontFamily": _is_xml_string,
    "capitalization": lambda value: value in ("uppercase", "smallCaps", "none"),
    "link": _is_xml_string,
    "runSource": lambda value: is_number(value) and value >= 0,
    "trackedInsertion": _is_boolean,
}


def write_nodes(parent: XmlFragment | XmlElement, nodes: Sequence[Node | Text]) -> None:
    """Insert `nodes` at the start of `parent`, which must already be part of a document."""
    # Prepending takes constant time, whereas appending walks all earlier children.
    for item in reversed(_group_texts(nodes)):
        if isinstance(item, Node):
            element = parent.children.insert(0, XmlElement(item.type, item.attributes))
            # Clients that type into an empty paragraph at once then share one text.
            is_empty_paragraph = item.type == "paragraph" and not item.children
            write_nodes(element, [Text("")] if is_empty_paragraph else item.children)
        else:
            _write_texts(parent.children.insert(0, XmlText()), item)


def read_nodes(parent: XmlFragment | XmlElement, depth: int = 0) -> list[Node | Text]:
    """Return the content of `parent` without malformed marks and characters that XML forbids."""
    nodes: list[Node | Text] = []
    for child in parent.children:
        if isinstance(child, XmlText):
            nodes += _read_texts(child)
        elif isinstance(child, XmlElement) and depth < MAX_NODE_DEPTH:
            attributes = dict(child.attributes.__iter__())
            nodes.append(Node(child.tag or "", attributes, read_nodes(child, depth + 1)))
    return nodes


def _group_texts(nodes: Sequence[Node | Text]) -> list[Node | list[Text]]:
    groups: list[Node | list[Text]] = []
    for node in nodes:
        if isinstance(node, Node):
            groups.append(node)
        elif groups and isinstance(groups[-1], list):
            groups[-1].append(node)
        else:
            groups.append([node])
    return groups


def _write_texts(target: XmlText, texts: list[Text]) -> None:
    byte_offset = 0
    for text in texts:
        attributes = {name: {"value": value} for name, value in text.marks.items()}
        target.insert(byte_offset, text.text, attributes)
        byte_offset += len(text.text.encode())


def _read_texts(source: XmlText) -> list[Text]:
    return [
        Text(remove_invalid_characters(content), _read_marks(attributes or {}))
        for content, attributes in source.diff()
        if isinstance(content, str)
    ]


def _read_marks(attributes: dict[str, Any]) -> Marks:
    return {
        name: mark["value"]
        for name, mark in attributes.items()
        if name in MARK_VALIDATORS
        and isinstance(mark, dict)
        and MARK_VALIDATORS[name](mark.get("value"))
    }
