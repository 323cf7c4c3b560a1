"""Conversion of one shape to its entry in the Yjs document."""

from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.appearance import read_appearance
from ranzen.ooxml.pptx.deck import Deck, Page
from ranzen.ooxml.pptx.drawn_shapes import copy_drawn_shape, find_inherited_fill
from ranzen.ooxml.pptx.frames import Frame, read_frame
from ranzen.ooxml.pptx.graphics import GraphicReader, Json
from ranzen.ooxml.pptx.markup import (
    find_element,
    get_attribute,
    get_flag,
    get_fraction,
)
from ranzen.ooxml.pptx.placeholders import find_inheritance_chain, get_placeholder_type
from ranzen.ooxml.pptx.shape_kinds import (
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
        }
        shape = SharedMap(frame=read_shape_frame(element, page).model_dump(by_alias=True))
        if definition["kind"] == "table" and (table := find_table(element)) is not None:
            shape.update(read_table(table, page, self._deck))
            definition["appearance"] = read_appearance(variant, page.palette)
            definition["tableStyle"] = shape.pop("tableStyle")
            definition["textStyleIndex"] = self._get_text_style_index([table], page)
        elif has_editable_text(element):
            shape["text"] = SharedText(read_paragraphs(find_element(element, "txBody"), page))
            shape["fontScale"] = read_font_scale(element)
            definition["textStyleIndex"] = self._get_text_style_index(chain, page)
            # Editable text is stored only as rich text, so that deleting it leaves no copy behind.
            definition |= self._read_drawing(chain, page, keeps_text=False)
        else:
            definition |= self._read_drawing(chain, page, keeps_text=True)
        shape["definition"] = omit_none(definition)
        return shape

    def read_template(self, source: str, element: Element, page: Page) -> Json:
        shape = self.read_shape(source, element, page)
        return {"definition": shape["definition"], "frame": shape["frame"]}

    def _read_drawing(self, chain: list[Element], page: Page, *, keeps_text: bool) -> Json:
        shape = copy_drawn_shape(chain, keeps_text=keeps_text)
        properties, fill = find_element(shape, "spPr"), find_inherited_fill(chain, page, self._deck)
        if fill and properties is not None:
            graphic = self._graphics.read_filled_graphic(shape, properties, fill, page)
        else:
            graphic = self._graphics.read_graphic(shape, page.relationships)
        return {"graphic": graphic, "appearance": read_appearance(shape, page.palette)}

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
