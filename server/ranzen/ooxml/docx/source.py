"""An opened docx file. Import and export number its elements in the same way."""

from functools import cached_property

from ranzen.ooxml.docx.creation import add_related_part
from ranzen.ooxml.docx.fields import group_fields
from ranzen.ooxml.docx.formatting import Format
from ranzen.ooxml.docx.markup import find_child, get_points, get_value
from ranzen.ooxml.docx.numbering import read_lists
from ranzen.ooxml.docx.styles import StyleSheet
from ranzen.ooxml.docx.templates import STRICT_NAMESPACE_PREFIX
from ranzen.ooxml.errors import UnsupportedPackageError
from ranzen.ooxml.package import Element, Package, Relationship, parse_xml
from ranzen.ooxml.theme import read_theme

TRANSITIONAL_NAMESPACE = "http://schemas.openxmlformats.org/wordprocessingml/2006/main"
STRICT_NAMESPACE = f"{STRICT_NAMESPACE_PREFIX}wordprocessingml/main"
NOTE_KINDS = ("footnote", "endnote", "comment")
A4_WIDTH_POINTS = 595.3
A4_HEIGHT_POINTS = 841.9
DEFAULT_MARGIN_POINTS = 72
MIN_TEXT_WIDTH_POINTS = 72


class SourceDocument:
    def __init__(self, content: bytes) -> None:
        self.package = Package(content)
        self.package.validate_structure()
        self.main_part = self.package.get_main_part()
        self.body = _find_body(self.package.read_xml(self.main_part))
        self.is_strict = self.body.tag == f"{{{STRICT_NAMESPACE}}}body"
        self.theme = read_theme(self.package, self.main_part)
        self.styles = StyleSheet(self.read_part("styles"), self.theme, is_strict=self.is_strict)
        self.lists = read_lists(self.read_part("numbering"), self.styles)
        self._relationships: dict[str, dict[str, Relationship]] = {}
        group_fields(self.body)
        # The `source` of a node and the `runSource` of a text are indexes into this list.
        self.elements = list(self.body.iter())
        self.indexes = {element: index for index, element in enumerate(self.elements)}

    def find_part(self, kind: str) -> str | None:
        return self.package.find_related_part(self.main_part, kind)

    def read_part(self, kind: str) -> Element | None:
        part_name = self.find_part(kind)
        return None if part_name is None else self.package.read_xml(part_name)

    def edit_part(self, kind: str) -> Element:
        """Return the root of the `kind` part, such as "numbering", and add the part if missing."""
        part_name = self.find_part(kind)
        if part_name is None:
            namespace = STRICT_NAMESPACE if self.is_strict else TRANSITIONAL_NAMESPACE
            root = parse_xml(f'<w:{kind} xmlns:w="{namespace}"/>'.encode())
            part_name = add_related_part(self.package, self.main_part, kind, root)
        return self.package.edit_xml(part_name)

    def find_relationship(
        self, part_name: str, element: Element, attribute: str = "id"
    ) -> Relationship | None:
        """Resolve a relationship attribute, such as `r:id`, of an element in `part_name`."""
        if part_name not in self._relationships:
            self._relationships[part_name] = self.package.get_relationships(part_name)
        relationship_id = element.get(f"{{{self.relationship_namespace}}}{attribute}", "")
        return self._relationships[part_name].get(relationship_id)

    @cached_property
    def relationship_namespace(self) -> str:
        return self.package.get_relationship_type("").removesuffix("/")

    @cached_property
    def notes(self) -> dict[tuple[str, str | None], Element]:
        """The footnotes, endnotes and comments by kind and id."""
        return {
            (kind, get_value(note, "id")): note
            for kind in NOTE_KINDS
            if (root := self.read_part(f"{kind}s")) is not None
            for note in root.iterchildren(f"{{*}}{kind}")
        }

    @cached_property
    def page(self) -> Format:
        """The page size and margins of the first section."""
        section = self.body.find(".//{*}sectPr")
        size, margins = find_child(section, "pgSz"), find_child(section, "pgMar")
        page = {
            "width": abs(get_points(size, "w") or A4_WIDTH_POINTS),
            "height": abs(get_points(size, "h") or A4_HEIGHT_POINTS),
        }
        for side in ("top", "right", "bottom", "left"):
            margin = get_points(margins, side)
            page[f"margin{side.title()}"] = DEFAULT_MARGIN_POINTS if margin is None else abs(margin)
        text_width = page["width"] - page["marginLeft"] - page["marginRight"]
        return page | {"textWidth": max(text_width, MIN_TEXT_WIDTH_POINTS)}


def _find_body(root: Element) -> Element:
    # Entity references are not resolved, and would be undefined in the saved part.
    if root.getroottree().docinfo.doctype:
        raise UnsupportedPackageError("damaged", "the main part has a document type declaration")
    for body in root.iterchildren(
        f"{{{TRANSITIONAL_NAMESPACE}}}body", f"{{{STRICT_NAMESPACE}}}body"
    ):
        return body
    raise UnsupportedPackageError("damaged", "the main part has no w:body")
