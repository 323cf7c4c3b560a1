"""The two roots of the Yjs document: the editable body and the definitions that it refers to."""

from typing import Any

from pycrdt import Doc, Map, XmlFragment

from ranzen.ooxml.docx.importing.blocks import read_blocks
from ranzen.ooxml.docx.importing.context import ImportContext, encode_preview
from ranzen.ooxml.docx.importing.figures import read_figure_items
from ranzen.ooxml.docx.importing.inlines import read_part_preview
from ranzen.ooxml.docx.importing.prompts import read_prompts
from ranzen.ooxml.docx.markup import find_child, get_toggle, get_value
from ranzen.ooxml.docx.source import SourceDocument
from ranzen.ooxml.office_format import ImportedDocument
from ranzen.ooxml.package import Element
from ranzen.ooxml.public_pictures import sanitize_pictures
from ranzen.ooxml.rich_text import Node, omit_none, write_nodes

BODY_KEY = "body"
DEFINITIONS_KEY = "definitions"


def import_package(content: bytes, *, is_public: bool = False) -> ImportedDocument:
    source = SourceDocument(content)
    if is_public:
        sanitize_pictures(source.package)
    context = ImportContext(source, source.main_part, is_public, read_blocks)
    blocks = read_blocks(context, source.body)
    definitions = {
        "page": source.page,
        "defaultFormat": source.styles.read_default_format(),
        "defaultStyleId": source.styles.default_paragraph_id,
        "styles": source.styles.describe_paragraph_styles(),
        "lists": source.lists,
        "header": encode_preview(_read_margin_content(context, "header")),
        "footer": encode_preview(_read_margin_content(context, "footer")),
        "cellFormats": context.cell_formats,
        "figureItems": read_figure_items(context),
        "prompts": None if is_public else read_prompts(source),
    }
    document: Doc[Any] = Doc()
    with document.transaction():
        document[DEFINITIONS_KEY] = Map(omit_none(definitions))
        write_nodes(document.get(BODY_KEY, type=XmlFragment), blocks)
    resources = {
        resource.id: resource for resource in context.resources_by_part.values() if resource
    }
    return ImportedDocument(document, list(resources.values()))


def _read_margin_content(context: ImportContext, kind: str) -> list[Node]:
    """Read the first header or footer that is printed and not empty."""
    source = context.source
    for section in source.body.iter("{*}sectPr"):
        for reference in _get_printed_references(section, kind):
            relationship = source.find_relationship(source.main_part, reference)
            if relationship and source.package.has_part(relationship.target):
                root = source.package.read_xml(relationship.target)
                blocks = read_part_preview(context, relationship.target, root)
                if any(block.children or block.type != "paragraph" for block in blocks):
                    return blocks
    return []


def _get_printed_references(section: Element, kind: str) -> list[Element]:
    references = {
        get_value(item, "type"): item for item in section.iterchildren(f"{{*}}{kind}Reference")
    }
    types = ("first", "default") if get_toggle(find_child(section, "titlePg")) else ("default",)
    return [references[reference_type] for reference_type in types if reference_type in references]
