"""The state of one import."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field, replace
from typing import Any

from ranzen.ooxml.docx.formatting import Format
from ranzen.ooxml.docx.source import SourceDocument
from ranzen.ooxml.office_format import Resource
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Node, Text

# Tables, text boxes and fields that are nested deeper are kept, but not shown.
MAX_NESTING_DEPTH = 12


@dataclass(frozen=True)
class ImportContext:
    source: SourceDocument
    # The part that is being read, against which relationship ids are resolved.
    part_name: str
    is_public: bool
    # Passed in because blocks and inline content contain each other.
    read_blocks: Callable[["ImportContext", Element], list[Node]]
    # A preview is the read-only picture of locked content. Its nodes have no source.
    is_preview: bool = False
    # Whether the style of the current paragraph hides its text.
    is_paragraph_hidden: bool = False
    depth: int = 0
    resources_by_part: dict[str, Resource | None] = field(default_factory=dict)
    nodes_by_source: dict[int, Node] = field(default_factory=dict)
    # Most cells share a few formats, so a cell stores only an index into this list.
    cell_formats: list[Format] = field(default_factory=list)

    @property
    def is_too_deep(self) -> bool:
        return self.depth > MAX_NESTING_DEPTH

    def enter_table(self) -> "ImportContext":
        return replace(self, depth=self.depth + 1)

    def enter_preview(self, part_name: str | None = None) -> "ImportContext":
        part_name = part_name or self.part_name
        return replace(self, part_name=part_name, is_preview=True, depth=self.depth + 1)

    def get_source_index(self, element: Element | None) -> int | None:
        return None if self.is_preview or element is None else self.source.indexes[element]

    def register_cell_format(self, cell_format: Format) -> int:
        if cell_format not in self.cell_formats:
            self.cell_formats.append(cell_format)
        return self.cell_formats.index(cell_format)

    def create_node(
        self,
        node_type: str,
        element: Element | None,
        children: Sequence[Node | Text] = (),
        **attributes: Any,
    ) -> Node:
        """Create the node that stands for `element`."""
        source_index = self.get_source_index(element)
        node = Node(node_type, {"source": source_index, **attributes}, list(children))
        if source_index is not None:
            self.nodes_by_source[source_index] = node
        return node

    def create_locked_inline(
        self, element: Element, kind: str, preview: Sequence[Node | Text] = (), **attributes: Any
    ) -> Node:
        encoded_preview = encode_preview(preview)
        return self.create_node(
            "lockedInline", element, kind=kind, preview=encoded_preview, **attributes
        )

    def create_locked_block(
        self, element: Element, kind: str, preview: Sequence[Node] = ()
    ) -> Node:
        return self.create_node("lockedBlock", element, kind=kind, preview=encode_preview(preview))


def encode_preview(nodes: Sequence[Node | Text]) -> list[dict[str, Any]] | None:
    """Return `nodes` in ProseMirror's JSON format, or None if there are none."""
    return [_encode_node(node) for node in nodes] or None


def _encode_node(node: Node | Text) -> dict[str, Any]:
    if isinstance(node, Text):
        marks = [{"type": name, "attrs": {"value": value}} for name, value in node.marks.items()]
        return {"type": "text", "text": node.text, "marks": marks}
    content = [_encode_node(child) for child in node.children]
    return {"type": node.type, "attrs": node.attributes, "content": content}
