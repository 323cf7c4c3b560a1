"""Creation of new PresentationML parts."""

from copy import deepcopy

from ranzen.ooxml.package import Element, Package, serialize_xml
from ranzen.ooxml.pptx.deck import Page
from ranzen.ooxml.pptx.markup import find_elements, get_namespaces, load_template

CONTENT_TYPE_TEMPLATE = "application/vnd.openxmlformats-officedocument.presentationml.{}+xml"


def add_part(package: Package, kind: str, root: Element, part_name: str | None = None) -> str:
    """Store `root` as a new part of a `kind` such as `slide`, and return the part's name."""
    part_name = part_name or package.allocate_part_name(f"ppt/{kind}s/{kind}{{}}.xml")
    package.write_part(part_name, serialize_xml(root), CONTENT_TYPE_TEMPLATE.format(kind))
    return part_name


def create_empty_slide(layout: Page) -> Page:
    """Return a slide without shapes that is not part of any package."""
    root = load_template("slide", get_namespaces(layout.root))
    for color_map in find_elements(layout.root, "clrMapOvr"):
        root[-1] = deepcopy(color_map)
    ancestors = (layout, *layout.ancestors)
    return Page("", root, {}, layout.palette, layout.default_text_style, ancestors)
