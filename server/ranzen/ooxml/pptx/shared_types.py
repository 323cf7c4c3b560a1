"""Conversion between plain values and the nested Yjs maps of a presentation."""

from dataclasses import dataclass
from typing import Any

from pycrdt import Map, XmlFragment

from ranzen.ooxml.rich_text import Node, read_nodes, write_nodes

# A table cell's text is the deepest value: slides, slide, shapes, shape, cells, cell.
MAX_MAP_DEPTH = 6


class SharedMap(dict[str, Any]):
    """Becomes a Y.Map, whose keys merge separately. A plain dict stays one atomic value."""


@dataclass(frozen=True)
class SharedText:
    """Becomes a Y.XmlFragment."""

    paragraphs: list[Node]


def write_map(target: Map[Any], values: dict[str, Any]) -> None:
    """Copy `values` into `target`, which must be part of a document. None is left out."""
    for key, value in values.items():
        if isinstance(value, SharedMap):
            target[key] = Map()
            write_map(target[key], value)
        elif isinstance(value, SharedText):
            target[key] = XmlFragment()
            write_nodes(target[key], value.paragraphs)
        elif value is not None:
            target[key] = value


def read_map(source: Map[Any], depth: int = 1) -> dict[str, Any]:
    values: dict[str, Any] = {}
    for key, value in source.items():
        if isinstance(value, XmlFragment):
            paragraphs = Node("document", {}, read_nodes(value)).get_child_nodes("paragraph")
            values[key] = SharedText(paragraphs or [Node("paragraph")])
        elif isinstance(value, Map):
            values[key] = read_map(value, depth + 1) if depth < MAX_MAP_DEPTH else None
        else:
            values[key] = value
    return values
