"""Conversion of a package to a Yjs document. docs/presentations.md describes its structure."""

from copy import deepcopy
from typing import Any

from pycrdt import Doc, Map

from ranzen.ooxml.elements import get_local_name, remove_children, remove_element
from ranzen.ooxml.office_format import ImportedDocument
from ranzen.ooxml.package import Element, Package
from ranzen.ooxml.pptx.animations import read_effects
from ranzen.ooxml.pptx.appearance import reset_background
from ranzen.ooxml.pptx.backgrounds import find_background_fill
from ranzen.ooxml.pptx.deck import SHAPE_NAMES, Deck, Page, get_shape_tree
from ranzen.ooxml.pptx.graphics import GraphicReader, Json
from ranzen.ooxml.pptx.markup import find_elements, get_number
from ranzen.ooxml.pptx.notes import read_notes
from ranzen.ooxml.pptx.parts import create_empty_slide
from ranzen.ooxml.pptx.placeholders import create_layout_placeholders
from ranzen.ooxml.pptx.shape_reader import ShapeReader, is_shape_hidden
from ranzen.ooxml.pptx.shape_templates import create_shape_templates
from ranzen.ooxml.pptx.shared_types import SharedMap, SharedText, write_map
from ranzen.ooxml.pptx.text_formats import find_bullet_image
from ranzen.ooxml.public_pictures import sanitize_pictures


def import_package(content: bytes, *, is_public: bool = False) -> ImportedDocument:
    """With `is_public`, speaker notes, hidden slides and hidden shapes are left out."""
    package = Package(content)
    package.validate_structure()
    if is_public:
        sanitize_pictures(package)
    importer = _Importer(Deck(package), is_public=is_public)
    document: Doc[Any] = Doc()
    slides, design = document.get("slides", type=Map), document.get("design", type=Map)
    # Reading the slides collects the text styles that the design lists.
    slide_values, design_values = importer.read_slides(), importer.read_design()
    with document.transaction():
        write_map(slides, slide_values)
        write_map(design, design_values)
    return ImportedDocument(document, list(importer.graphics.resources.values()))


class _Importer:
    def __init__(self, deck: Deck, *, is_public: bool) -> None:
        self._deck = deck
        self._is_public = is_public
        slides = deck.slides.values()
        self._slides = [slide for slide in slides if not (is_public and slide.is_hidden)]
        self.graphics = GraphicReader(deck.package)
        self._shapes = ShapeReader(deck, self.graphics)

    def read_slides(self) -> Json:
        return {
            slide.part: self._read_slide(slide, position)
            for position, slide in enumerate(self._slides)
        }

    def read_design(self) -> Json:
        deck = self._deck
        parts: Json = {}
        template_sets: Json = {}
        layouts = []
        for layout in deck.layouts.values():
            self.graphics.collect_part(layout.part, "slideLayout", parts)
            layouts.append(self._read_layout(layout, template_sets))
        return {
            "width": deck.width,
            "height": deck.height,
            "firstSlideNumber": get_number(deck.root, "firstSlideNum", 1),
            "layouts": layouts,
            "parts": parts,
            "templateSets": template_sets,
            "textStyles": self._shapes.text_styles,
            "bulletImages": self._read_bullet_images(),
        }

    def _read_bullet_images(self) -> dict[str, str]:
        """Return the resource id of each picture bullet, by part name."""
        pages = {
            owner.part: owner
            for page in (*self._slides, *self._deck.layouts.values())
            for owner in (page, *page.ancestors)
        }
        return {
            part_name: image_name.partition(".")[0]
            for page in pages.values()
            for bullet in page.root.iter("{*}buBlip")
            if (part_name := find_bullet_image(bullet, page))
            and (image_name := self.graphics.get_image_name(part_name))
        }

    def _read_slide(self, slide: Page, position: int) -> SharedMap:
        if self._is_public:
            _remove_hidden_shapes(slide.root)
        shapes = SharedMap()
        for index, (source, element) in enumerate(slide.shapes.items()):
            shapes[source] = self._shapes.read_shape(source, element, slide)
            shapes[source]["position"] = index
        return SharedMap(
            position=position,
            source=slide.part,
            layoutId=slide.ancestors[0].part,
            backdrop=self._read_backdrop(slide),
            isHidden=slide.is_hidden,
            effects=read_effects(slide) or None,
            shapes=shapes,
            notes=None if self._is_public else SharedText(read_notes(self._deck, slide)),
        )

    def _read_layout(self, layout: Page, template_sets: Json) -> Json:
        slide = create_empty_slide(layout)
        # Templates differ only in their colours, so layouts with one palette share them.
        template_set_id = " ".join((slide.ancestors[-1].part, *layout.palette.color_map.values()))
        if template_set_id not in template_sets:
            templates = create_shape_templates(self._deck.namespaces)
            template_sets[template_set_id] = self._read_templates(templates, slide)
        return {
            "id": layout.part,
            "placeholders": self._read_templates(create_layout_placeholders(layout), slide),
            "name": find_elements(layout.root, "cSld")[0].get("name", ""),
            "backdrop": self._read_backdrop(slide),
            "templateSetId": template_set_id,
        }

    def _read_templates(self, elements: dict[str, Element], slide: Page) -> list[Json]:
        return [self._shapes.read_template(key, shape, slide) for key, shape in elements.items()]

    def _read_backdrop(self, slide: Page) -> Json:
        """Return the graphic of the slide without its shapes."""
        root = deepcopy(slide.root)
        remove_children(root, "transition", "timing", "AlternateContent", "extLst")
        get_shape_tree(root).clear()
        fill = find_background_fill(slide, self._deck.package)
        # The page's renderer draws neither a theme's picture nor a recoloured one.
        if fill and get_local_name(fill.element) == "blipFill":
            return self.graphics.read_filled_graphic(root, reset_background(root), fill, slide)
        return self.graphics.read_graphic(root, slide.relationships)


def _remove_hidden_shapes(root: Element) -> None:
    for shape in list(root.iter(*(f"{{*}}{name}" for name in SHAPE_NAMES))):
        if is_shape_hidden(shape):
            remove_element(shape)
