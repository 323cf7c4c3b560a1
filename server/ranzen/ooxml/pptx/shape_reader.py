"""Conversion of one shape to its entry in the Yjs document."""

from copy import deepcopy

from ranzen.ooxml.elements import remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.appearance import read_appearance, write_fill
from ranzen.ooxml.pptx.colors import NO_FILL
from ranzen.ooxml.pptx.deck import Deck, Page
from ranzen.ooxml.pptx.frames import Frame, read_frame
from ranzen.ooxml.pptx.graphics import GraphicReader, Json
from ranzen.ooxml.pptx.markup import (
    create_element,
    find_element,
    find_elements,
    get_attribute,
    get_flag,
    get_fraction,
)
from ranzen.ooxml.pptx.placeholders import find_inheritance_chain, get_placeholder_type
from ranzen.ooxml.pptx.shape_kinds import (
    MEDIA_NAMES,
    find_table,
    find_variants,
    get_preset,
    get_shape_kind,
    has_editable_text,
)
from ranzen.ooxml.pptx.shared_types import SharedMap, SharedText
from ranzen.ooxml.pptx.table_reader import read_column_widths, read_row_heights, read_table
from ranzen.ooxml.pptx.text_formats import find_autofit, read_text_style
from ranzen.ooxml.pptx.text_reader import read_link, read_paragraphs
from ranzen.ooxml.rich_text import omit_none

GEOMETRY_TAGS = ("{*}prstGeom", "{*}custGeom")


class ShapeReader:
    def __init__(self, deck: Deck, graphics: GraphicReader) -> None:
        self._deck = deck
        self._graphics = graphics
        # Most shapes share a few styles, so each shape stores only an index into this list.
        self.text_styles: list[Json] = []

    def read_shape(self, source: str, element: Element, page: Page) -> SharedMap:
        variant = find_variants(element)[-1]
        identity = find_element(variant, "*/cNvPr")
        chain = find_inheritance_chain(variant, page)
        definition: Json = {
            "source": source,
            "kind": get_shape_kind(element),
            "preset": get_preset(variant) or None,
            "placeholderType": get_placeholder_type(variant),
            "description": get_attribute(identity, "descr") or None,
            "link": read_link(identity, page),
            "isHidden": is_shape_hidden(element) or None,
            "appearance": read_appearance(variant, page.palette),
        }
        shape = SharedMap(frame=read_shape_frame(element, page).model_dump(by_alias=True))
        if definition["kind"] == "table" and (table := find_table(element)) is not None:
            shape.update(read_table(table, page, self._deck))
            definition["tableStyle"] = shape.pop("tableStyle")
            definition["textStyleIndex"] = self._get_text_style_index([table], page)
        elif has_editable_text(element):
            shape["text"] = SharedText(read_paragraphs(find_element(element, "txBody"), page))
            shape["fontScale"] = read_font_scale(element)
            definition["textStyleIndex"] = self._get_text_style_index(chain, page)
            definition["graphic"] = self._read_graphic(_copy_without_text(chain, page), page)
        else:
            definition["graphic"] = self._read_graphic(_copy_without_media(variant), page)
        shape["definition"] = omit_none(definition)
        return shape

    def read_template(self, source: str, element: Element, page: Page) -> Json:
        shape = self.read_shape(source, element, page)
        return {"definition": shape["definition"], "frame": shape["frame"]}

    def _read_graphic(self, element: Element, page: Page) -> Json:
        return self._graphics.read_graphic(element, page.relationships)

    def _get_text_style_index(self, inheritance_chain: list[Element], page: Page) -> int:
        text_style = read_text_style(inheritance_chain, page)
        if text_style not in self.text_styles:
            self.text_styles.append(text_style)
        return self.text_styles.index(text_style)


def is_shape_hidden(element: Element) -> bool:
    return get_flag(find_element(find_variants(element)[-1], "*/cNvPr"), "hidden")


def read_font_scale(element: Element) -> float:
    return get_fraction(find_autofit([element]), "fontScale")


def read_shape_frame(element: Element, page: Page) -> Frame:
    frame = read_frame(find_inheritance_chain(find_variants(element)[-1], page))
    # Programs lay out a table by its grid, and Google Slides writes an arbitrary extent.
    if (table := find_table(element)) is not None:
        frame.width = sum(read_column_widths(table))
        frame.height = sum(read_row_heights(table))
    return frame


def _copy_without_text(inheritance_chain: list[Element], page: Page) -> Element:
    """Editable text is stored only as rich text, so that deleting it leaves no copy behind."""
    copy = deepcopy(inheritance_chain[0])
    remove_children(copy, "txBody")
    _add_inherited_geometry(copy, inheritance_chain)
    # The page's renderer ignores useBgFill and would paint the theme's accent colour instead.
    if get_flag(copy, "useBgFill"):
        write_fill(copy, _read_background_color(page))
    return copy


def _add_inherited_geometry(shape: Element, inheritance_chain: list[Element]) -> None:
    """The page's renderer draws no outline for a placeholder without a geometry of its own."""
    geometries = (entry for owner in inheritance_chain for entry in owner.iter(*GEOMETRY_TAGS))
    geometry = next(geometries, create_element(shape, "a:prstGeom", prst="rect"))
    for properties in find_elements(shape, "spPr"):
        remove_children(properties, "prstGeom", "custGeom")
        properties.append(deepcopy(geometry))


def _copy_without_media(element: Element) -> Element:
    """What remains of a video or sound is drawn as its poster picture."""
    copy = deepcopy(element)
    for properties in find_elements(copy, ".//nvPicPr/nvPr"):
        remove_children(properties, *MEDIA_NAMES, "extLst")
    return copy


def _read_background_color(page: Page) -> str:
    backgrounds = (find_element(owner.root, "cSld/bg") for owner in (page, *page.ancestors))
    background = next((entry for entry in backgrounds if entry is not None), None)
    solid_color = page.palette.read_color(find_element(background, "bgPr/solidFill"))
    return solid_color or page.palette.read_color(find_element(background, "bgRef")) or NO_FILL
