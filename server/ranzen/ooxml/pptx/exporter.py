"""Patching of the imported package with the current Yjs document."""

from typing import Any

from pycrdt import Doc

from ranzen.ooxml.office_format import ResourceLoader
from ranzen.ooxml.package import Package
from ranzen.ooxml.pptx.appearance import write_background
from ranzen.ooxml.pptx.deck import Deck
from ranzen.ooxml.pptx.edits import SlideEdit, read_slide_edits
from ranzen.ooxml.pptx.markup import set_optional_attribute
from ranzen.ooxml.pptx.notes import write_notes
from ranzen.ooxml.pptx.page_draft import PageDraft
from ranzen.ooxml.pptx.parts import create_empty_slide
from ranzen.ooxml.pptx.shape_writer import ShapeWriter
from ranzen.ooxml.pptx.slide_list import write_slide_list
from ranzen.ooxml.relationships import delete_orphaned_parts


def export_package(content: bytes, document: Doc[Any], load_resource: ResourceLoader) -> bytes:
    package = Package(content)
    deck = Deck(package)
    shape_writer = ShapeWriter(deck, load_resource)
    with delete_orphaned_parts(package):
        slide_parts = [
            _write_slide(deck, shape_writer, slide_id, edit)
            for slide_id, edit in read_slide_edits(document).items()
        ]
        write_slide_list(deck, slide_parts)
    return package.serialize()


def _write_slide(deck: Deck, shape_writer: ShapeWriter, slide_id: str, edit: SlideEdit) -> str:
    """Patch or add the slide, and return its part name."""
    draft = _create_draft(deck, slide_id, edit)
    if edit.shapes is not None:
        shape_writer.write_shapes(draft, edit.shapes)
    if edit.background:
        write_background(draft.root, edit.background)
    if edit.is_hidden not in (None, draft.source.is_hidden):
        set_optional_attribute(draft.root, "show", "0" if edit.is_hidden else None)
    draft.save_part()
    if edit.notes:
        write_notes(deck, draft, edit.notes.paragraphs)
    return draft.part


def _create_draft(deck: Deck, slide_id: str, edit: SlideEdit) -> PageDraft:
    if slide_id in deck.slides:
        return PageDraft(deck.package, deck.slides[slide_id])
    source = deck.slides.get(edit.source) or create_empty_slide(deck.get_layout(edit.layout_id))
    draft = PageDraft(deck.package, source, "slide")
    deck.package.relate_part(draft.part, "slideLayout", source.ancestors[0].part)
    return draft
