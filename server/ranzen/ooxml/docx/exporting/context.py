"""The state of one export, and the copying of source elements into the new body."""

import copy
import itertools
from collections import defaultdict

from lxml import etree

from ranzen.ooxml.docx.importing.blocks import read_blocks
from ranzen.ooxml.docx.importing.context import ImportContext
from ranzen.ooxml.docx.markup import create_element
from ranzen.ooxml.docx.source import SourceDocument
from ranzen.ooxml.docx.structure import find_wrapper_content, is_property
from ranzen.ooxml.office_format import ResourceLoader
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Node


class ExportContext:
    def __init__(self, source: SourceDocument, load_resource: ResourceLoader) -> None:
        self.source = source
        self.load_resource = load_resource
        import_context = ImportContext(source, source.main_part, False, read_blocks)
        self.imported_blocks = read_blocks(import_context, source.body)
        self._imported_nodes = import_context.nodes_by_source
        # The elements of the new body that were made from each source element, in order.
        self.copies: defaultdict[Element, list[Element]] = defaultdict(list)
        # The source elements that were copied with all their descendants.
        self.verbatim_elements: set[Element] = set()
        # The `w:numId` of each list that was started in the editor.
        self.new_list_ids: dict[tuple[str | None, str], str] = {}
        used_ids = set(source.body.xpath(".//@*[local-name() = 'id']"))
        self._unused_ids = (
            number for number in itertools.count(1000) if str(number) not in used_ids
        )

    def find_imported_node(self, node: Node) -> Node | None:
        """Return `node` as it was imported, or None if it is new or its source is malformed."""
        source_index = node.get_integer("source")
        imported = None if source_index is None else self._imported_nodes.get(source_index)
        return imported if imported and imported.type == node.type else None

    def find_source(self, node: Node) -> Element | None:
        imported = self.find_imported_node(node)
        return (
            None if imported is None else self.source.elements[int(imported.attributes["source"])]
        )

    def is_unchanged(self, node: Node) -> bool:
        return node == self.find_imported_node(node)

    def has_changed(self, node: Node, *attribute_names: str) -> bool:
        imported = self.find_imported_node(node) or Node(node.type)
        return any(
            node.attributes.get(name) != imported.attributes.get(name) for name in attribute_names
        )

    def allocate_id(self) -> int:
        return next(self._unused_ids)

    def copy_verbatim(self, element: Element) -> Element:
        self.verbatim_elements.add(element)
        return self._register_copy(element, copy.deepcopy(element))

    def copy_without_content(self, element: Element) -> Element:
        """Copy a run, paragraph, table, row, cell or wrapper with everything but its content."""
        content = find_wrapper_content(element)
        has_content_child = content is not None and content is not element
        shell = etree.Element(element.tag, element.attrib, element.nsmap)
        for child in element:
            if child is content:
                etree.SubElement(shell, child.tag)
            elif has_content_child or is_property(child):
                shell.append(copy.deepcopy(child))
        return self._register_copy(element, shell)

    def copy_or_create(self, source: Element | None, name: str) -> Element:
        """Copy `source` without its content, or create the element `name` if there is no source."""
        if source is None:
            return create_element(self.source.body, name)
        return self.copy_without_content(source)

    def require_style(self, style_id: str) -> None:
        """Add `style_id` to the file if it is a built-in style that the file lacks."""
        styles = self.source.styles
        for required_id in (styles.default_paragraph_id, style_id):
            if required_id in styles.missing_styles:
                self.source.edit_part("styles").append(styles.missing_styles.pop(required_id))

    def add_relationship(self, kind: str, target: str, *, is_external: bool = False) -> str:
        source = self.source
        return source.package.relate_part(source.main_part, kind, target, is_external=is_external)

    def _register_copy(self, element: Element, duplicate: Element) -> Element:
        self.copies[element].append(duplicate)
        return duplicate
