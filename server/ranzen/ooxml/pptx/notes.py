"""Speaker notes."""

from ranzen.ooxml.elements import insert_in_order, remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.deck import Deck, Page, append_shape
from ranzen.ooxml.pptx.markup import (
    append_element,
    create_element,
    find_element,
    find_elements,
    load_template,
    set_relationship_id,
)
from ranzen.ooxml.pptx.page_draft import PageDraft
from ranzen.ooxml.pptx.parts import add_part
from ranzen.ooxml.pptx.placeholders import create_placeholder, get_placeholder_type
from ranzen.ooxml.pptx.shape_ids import assign_shape_ids, generate_unused_ids
from ranzen.ooxml.pptx.slide_list import PRESENTATION_CHILDREN
from ranzen.ooxml.pptx.text_formats import LEVEL_COUNT
from ranzen.ooxml.pptx.text_reader import read_paragraphs
from ranzen.ooxml.pptx.text_writer import TextWriter, ensure_text_body
from ranzen.ooxml.rich_text import Node
from ranzen.ooxml.theme import add_default_theme


def read_notes(deck: Deck, slide: Page) -> list[Node]:
    notes = deck.notes_by_slide.get(slide.part)
    return read_paragraphs(_find_notes_body(notes), notes) if notes else [Node("paragraph")]


def write_notes(deck: Deck, slide: PageDraft, paragraphs: list[Node]) -> None:
    source = deck.notes_by_slide.get(slide.source.part)
    if source and slide.part == slide.source.part:
        if paragraphs == read_notes(deck, slide.source):
            return
        draft = PageDraft(deck.package, source)
    elif any(paragraph.children for paragraph in paragraphs):
        draft = PageDraft(deck.package, source or _create_page(deck, slide.source), "notesSlide")
        deck.package.relate_part(draft.part, "notesMaster", _ensure_notes_master(deck))
        deck.package.relate_part(draft.part, "slide", slide.part)
        deck.package.relate_part(slide.part, "notesSlide", draft.part)
    else:
        return
    body = ensure_text_body(_ensure_notes_shape(deck, draft.root), "p:txBody")
    writer = TextWriter(
        draft, body, _find_notes_body(draft.source), draft.source, levels=[{}] * LEVEL_COUNT
    )
    writer.write_paragraphs(paragraphs)
    draft.save_part()


def _find_notes_shape(root: Element) -> Element | None:
    shapes = find_elements(root, "cSld/spTree/sp")
    return next((shape for shape in shapes if get_placeholder_type(shape) == "body"), None)


def _find_notes_body(notes: Page) -> Element | None:
    return find_element(_find_notes_shape(notes.root), "txBody")


def _ensure_notes_shape(deck: Deck, root: Element) -> Element:
    shape = _find_notes_shape(root)
    if shape is None:
        shape = create_placeholder(deck.namespaces, {"type": "body", "idx": "1"})
        assign_shape_ids(shape, generate_unused_ids(root))
        append_shape(root, shape)
    return shape


def _create_page(deck: Deck, slide: Page) -> Page:
    return Page("", load_template("notes_slide", deck.namespaces), {}, slide.palette, None, ())


def _ensure_notes_master(deck: Deck) -> str:
    package = deck.package
    if master_part := package.find_related_part(deck.main_part, "notesMaster"):
        return master_part
    master_part = add_part(package, "notesMaster", load_template("notes_master", deck.namespaces))
    add_default_theme(package, master_part, package.allocate_part_name("ppt/theme/theme{}.xml"))
    root = package.edit_xml(deck.main_part)
    remove_children(root, "notesMasterIdLst")
    id_list = create_element(root, "p:notesMasterIdLst")
    insert_in_order(root, id_list, PRESENTATION_CHILDREN)
    relationship_id = package.relate_part(deck.main_part, "notesMaster", master_part)
    set_relationship_id(append_element(id_list, "p:notesMasterId"), relationship_id)
    return master_part
