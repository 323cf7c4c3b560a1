"""The slides, layouts and masters of a package, as they were before any edit."""

from dataclasses import dataclass

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.errors import UnsupportedPackageError
from ranzen.ooxml.package import Element, Package, Relationship
from ranzen.ooxml.pptx.colors import Palette
from ranzen.ooxml.pptx.markup import (
    find_element,
    find_elements,
    get_flag,
    get_namespaces,
    get_pixels,
    get_relationship_id,
)
from ranzen.ooxml.theme import read_theme

DEFAULT_SLIDE_WIDTH = 960
DEFAULT_SLIDE_HEIGHT = 720
SHAPE_NAMES = ("sp", "cxnSp", "pic", "grpSp", "graphicFrame", "contentPart", "AlternateContent")


@dataclass(frozen=True)
class Page:
    """A slide, notes page, layout or master. Export patches only a copy of `root`."""

    part: str
    root: Element
    relationships: dict[str, Relationship]
    palette: Palette
    default_text_style: Element | None
    # A slide's layout and master, or a layout's master.
    ancestors: tuple["Page", ...]

    @property
    def is_hidden(self) -> bool:
        return not get_flag(self.root, "show", default=True)

    @property
    def shapes(self) -> dict[str, Element]:
        """The top-level shapes from back to front, by the `source` that refers to them."""
        elements = find_shapes(self.root)
        return {f"{self.part}#{index}": element for index, element in enumerate(elements)}

    def get_owner(self, element: Element) -> "Page":
        """Return the layout or master that contains `element`, or else this page."""
        root = element.getroottree().getroot()
        return next((ancestor for ancestor in self.ancestors if ancestor.root is root), self)


class Deck:
    def __init__(self, package: Package) -> None:
        self.package = package
        self.main_part = package.get_main_part()
        self.root = package.read_xml(self.main_part)
        self.namespaces = get_namespaces(self.root)
        size = find_element(self.root, "sldSz")
        self.width = abs(get_pixels(size, "cx")) or DEFAULT_SLIDE_WIDTH
        self.height = abs(get_pixels(size, "cy")) or DEFAULT_SLIDE_HEIGHT
        self.layouts = self._read_layouts()
        if not self.layouts:
            raise UnsupportedPackageError("damaged", "the presentation has no slide layout")
        slide_parts = self._find_listed_parts(self.main_part, "sldIdLst/sldId")
        self.slides = {part: self._read_slide(part) for part in slide_parts}
        self.notes_by_slide = {
            part: self._read_page(notes_part, slide)
            for part, slide in self.slides.items()
            if (notes_part := package.find_related_part(part, "notesSlide"))
        }

    def get_layout(self, layout_part: str) -> Page:
        """Return the layout, or the first one if `layout_part` is unknown."""
        return self.layouts.get(layout_part) or next(iter(self.layouts.values()))

    def _read_layouts(self) -> dict[str, Page]:
        layouts = {}
        for master_part in self._find_listed_parts(self.main_part, "sldMasterIdLst/sldMasterId"):
            master = self._read_page(master_part, None)
            for part in self._find_listed_parts(master_part, "sldLayoutIdLst/sldLayoutId"):
                layouts[part] = self._read_page(part, master)
        return layouts

    def _read_slide(self, part: str) -> Page:
        layout_part = self.package.find_related_part(part, "slideLayout")
        return self._read_page(part, self.get_layout(layout_part or ""))

    def _read_page(self, part: str, parent: Page | None) -> Page:
        root = self.package.read_xml(part)
        palette = parent.palette if parent else Palette(read_theme(self.package, part), {})
        color_map = find_element(root, "clrMapOvr/overrideClrMapping" if parent else "clrMap")
        if color_map is not None:
            palette = Palette(palette.theme, dict(color_map.items()))
        return Page(
            part=part,
            root=root,
            relationships=self.package.get_relationships(part),
            palette=palette,
            default_text_style=find_element(self.root, "defaultTextStyle"),
            ancestors=(parent, *parent.ancestors) if parent else (),
        )

    def _find_listed_parts(self, source_part: str, path: str) -> list[str]:
        relationships = self.package.get_relationships(source_part)
        entries = find_elements(self.package.read_xml(source_part), path)
        listed = (relationships.get(get_relationship_id(entry)) for entry in entries)
        return [relationship.target for relationship in listed if relationship]


def get_shape_tree(root: Element) -> Element:
    shape_tree = find_element(root, "cSld/spTree")
    if shape_tree is None:
        raise UnsupportedPackageError("damaged", f"{get_local_name(root)} has no spTree")
    return shape_tree


def find_shapes(root: Element) -> list[Element]:
    return [child for child in get_shape_tree(root) if get_local_name(child) in SHAPE_NAMES]


def append_shape(root: Element, shape: Element) -> None:
    shape_tree = get_shape_tree(root)
    shape_tree.append(shape)
    shape_tree.extend(find_elements(shape_tree, "extLst"))
