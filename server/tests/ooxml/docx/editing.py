"""Edits a document as a tree, in place of the editor."""

import copy

from pycrdt import Doc, Map, XmlFragment

from ranzen.ooxml import docx
from ranzen.ooxml.package import Package
from ranzen.ooxml.rich_text import Node, Text, read_nodes, write_nodes
from tests.ooxml.docx.builders import NAMESPACES, build_docx


class OpenDocument:
    def __init__(self, content, *, is_public=False):
        self.content = content
        imported = docx.import_package(content, is_public=is_public)
        self.update = imported.document.get_update()
        self.resources = {resource.id: resource for resource in imported.resources}
        self.definitions = imported.document.get("definitions", type=Map).to_py()
        self.blocks = read_nodes(imported.document.get("body", type=XmlFragment))

    @property
    def inlines(self):
        """The content of the first paragraph."""
        return self.blocks[0].children

    def duplicate_block(self, index):
        self.blocks.insert(index + 1, copy.deepcopy(self.blocks[index]))

    def save(self):
        document = Doc()
        write_nodes(document.get("body", type=XmlFragment), self.blocks)
        return SavedDocument(docx.export_package(self.content, document, self.resources.get))


class SavedDocument:
    def __init__(self, content):
        self.content = content
        self.package = Package(content)

    def query(self, xpath, part="document"):
        return self.package.read_xml(f"word/{part}.xml").xpath(xpath, namespaces=NAMESPACES)

    def query_names(self, xpath):
        return [element.tag.rpartition("}")[2] for element in self.query(xpath)]

    def reopen(self):
        return OpenDocument(self.content)


def open_document(*blocks, is_public=False, **options):
    return OpenDocument(build_docx("".join(blocks), **options), is_public=is_public)


def create_paragraph(text, **attributes):
    return Node("paragraph", attributes, [Text(text)])
