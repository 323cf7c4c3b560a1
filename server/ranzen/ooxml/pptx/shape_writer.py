"""Patching of the shapes of one slide."""

from copy import deepcopy
from dataclasses import dataclass

from ranzen.ooxml.elements import remove_element
from ranzen.ooxml.images import add_image_part
from ranzen.ooxml.office_format import ResourceLoader
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.appearance import write_fill, write_outline
from ranzen.ooxml.pptx.deck import Deck, Page, append_shape, find_shapes
from ranzen.ooxml.pptx.edits import ShapeEdit, sort_entries
from ranzen.ooxml.pptx.frames import Frame, write_frame
from ranzen.ooxml.pptx.markup import find_element, find_elements, set_relationship_id
from ranzen.ooxml.pptx.page_draft import PageDraft
from ranzen.ooxml.pptx.parts import create_empty_slide
from ranzen.ooxml.pptx.placeholders import create_layout_placeholders, find_inheritance_chain
from ranzen.ooxml.pptx.shape_ids import (
    assign_shape_ids,
    detach_connector,
    find_shape_ids,
    generate_unused_ids,
    remove_shape_references,
    retarget_paragraph_animations,
)
from ranzen.ooxml.pptx.shape_kinds import (
    find_table,
    find_variants,
    get_shape_kind,
    has_editable_text,
)
from ranzen.ooxml.pptx.shape_reader import read_font_scale, read_shape_frame
from ranzen.ooxml.pptx.shape_templates import (
    PICTURE_TEMPLATE,
    TABLE_TEMPLATE,
    create_shape_templates,
)
from ranzen.ooxml.pptx.table_writer import TableWriter, ensure_default_table_style
from ranzen.ooxml.pptx.text_formats import read_list_levels
from ranzen.ooxml.pptx.text_reader import read_paragraphs
from ranzen.ooxml.pptx.text_writer import TextWriter, ensure_text_body, write_font_scale


@dataclass(frozen=True)
class ShapeSource:
    element: Element
    page: Page


class ShapeWriter:
    """Builds each shape from the package or a template, never from XML that a client sent."""

    def __init__(self, deck: Deck, load_resource: ResourceLoader) -> None:
        self._deck = deck
        self._load_resource = load_resource
        self._templates = create_shape_templates(deck.namespaces)
        shapes_by_page = [(slide, slide.shapes) for slide in deck.slides.values()] + [
            (create_empty_slide(layout), create_layout_placeholders(layout))
            for layout in deck.layouts.values()
        ]
        self._sources = {
            source: ShapeSource(element, page)
            for page, shapes in shapes_by_page
            for source, element in shapes.items()
        }

    def write_shapes(self, draft: PageDraft, edits: dict[str, ShapeEdit]) -> None:
        previous_ids = find_shape_ids(draft.root)
        unused_ids = generate_unused_ids(draft.root)
        own_shapes = dict(zip(draft.source.shapes, find_shapes(draft.root), strict=True))
        shapes = []
        for shape_id, edit in sort_entries(edits).items():
            source = self._find_source(shape_id if shape_id in own_shapes else edit.source, draft)
            if source is None or _is_empty_table(source.element, edit):
                continue
            shape = own_shapes.get(shape_id)
            if shape is None and (shape := self._copy_shape(draft, source, edit)) is not None:
                assign_shape_ids(shape, unused_ids)
            if shape is not None:
                _patch_shape(draft, shape, source, edit)
                shapes.append(shape)
        if shapes == list(own_shapes.values()):
            return
        for shape in own_shapes.values():
            remove_element(shape)
        for shape in shapes:
            append_shape(draft.root, shape)
        remove_shape_references(draft.root, previous_ids - find_shape_ids(draft.root))

    def _find_source(self, source: str, draft: PageDraft) -> ShapeSource | None:
        if source in self._templates:
            return ShapeSource(self._templates[source], draft.source)
        return self._sources.get(source)

    def _copy_shape(self, draft: PageDraft, source: ShapeSource, edit: ShapeEdit) -> Element | None:
        """Return None for a picture whose image does not exist."""
        shape = deepcopy(source.element)
        draft.adopt_references(shape, source.page)
        if edit.source == TABLE_TEMPLATE:
            ensure_default_table_style(self._deck)
        if edit.source == PICTURE_TEMPLATE:
            resource = self._load_resource(edit.image_id)
            image_part = add_image_part(draft.package, resource, "ppt/media") if resource else None
            if image_part is None:
                return None
            [image] = find_elements(shape, "blipFill/blip")
            set_relationship_id(image, draft.add_reference("image", image_part), "embed")
        return shape


def _is_empty_table(element: Element, edit: ShapeEdit) -> bool:
    """Two people can each delete one of the last two rows. PowerPoint refuses such a table."""
    return get_shape_kind(element) == "table" and not (edit.rows and edit.columns)


def _patch_shape(draft: PageDraft, shape: Element, source: ShapeSource, edit: ShapeEdit) -> None:
    frame = _get_edited_frame(shape, edit)
    if frame and frame != read_shape_frame(shape, draft.source):
        detach_connector(shape)
        for variant in find_variants(shape):
            write_frame(variant, frame)
    if edit.fill:
        write_fill(shape, edit.fill)
    if edit.outline_color or edit.outline_width:
        write_outline(shape, edit.outline_color, edit.outline_width)
    if has_editable_text(shape):
        _patch_text(draft, shape, source, edit)
    table, source_table = find_table(shape), find_table(source.element)
    if get_shape_kind(shape) == "table" and table is not None and source_table is not None:
        TableWriter(draft, table, source_table, source.page).write_table(edit)


def _get_edited_frame(shape: Element, edit: ShapeEdit) -> Frame | None:
    if edit.frame is None or get_shape_kind(shape) != "table":
        return edit.frame
    width = sum(column.size for column in sort_entries(edit.columns).values())
    height = sum(row.size for row in sort_entries(edit.rows).values())
    return edit.frame.model_copy(update={"width": width, "height": height})


def _patch_text(draft: PageDraft, shape: Element, source: ShapeSource, edit: ShapeEdit) -> None:
    if edit.font_scale and edit.font_scale != read_font_scale(shape):
        write_font_scale(ensure_text_body(shape, "p:txBody"), edit.font_scale)
    source_body = find_element(source.element, "txBody")
    if edit.text is None or edit.text.paragraphs == read_paragraphs(source_body, source.page):
        return
    paragraphs = edit.text.paragraphs
    body = ensure_text_body(shape, "p:txBody")
    levels = read_list_levels(find_inheritance_chain(source.element, source.page), source.page)
    TextWriter(draft, body, source_body, source.page, levels).write_paragraphs(paragraphs)
    source_indexes = [paragraph.get_integer("source") for paragraph in paragraphs]
    retarget_paragraph_animations(draft.root, find_shape_ids(shape), source_indexes)
