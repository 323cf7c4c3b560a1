"""Keeps what an SVG file draws. Editors add names, file paths and whole source documents."""

from collections.abc import Callable

from lxml import etree

from ranzen.sanitizing.errors import SanitizingError

SVG_NAMESPACE = "http://www.w3.org/2000/svg"
# Diagram editors write their labels as XHTML.
ELEMENT_NAMESPACES = (SVG_NAMESPACE, "http://www.w3.org/1999/xhtml")
REMOVED_ELEMENTS = ("metadata", "title", "desc", "script")
ADDRESS_ATTRIBUTES = ("href", "{http://www.w3.org/1999/xlink}href", "src")
SPACE_ATTRIBUTE = "{http://www.w3.org/XML/1998/namespace}space"
# draw.io stores the editable diagram in `content`.
REMOVED_ATTRIBUTE_PREFIXES = ("{", "data-", "aria-", "content", "on")


def sanitize_svg(content: bytes, sanitize_data_url: Callable[[str], str]) -> bytes:
    parser = etree.XMLParser(
        resolve_entities="internal", remove_comments=True, remove_pis=True, huge_tree=True
    )
    root = etree.fromstring(content, parser)
    if root.tag != f"{{{SVG_NAMESPACE}}}svg":
        raise SanitizingError("the root element is not svg")
    names = {etree.QName(element) for element in root.iter("*")}
    etree.strip_elements(
        root, *(name.text for name in names if not _is_drawn(name)), with_tail=False
    )
    for element in root.iter("*"):
        _sanitize_attributes(element, sanitize_data_url)
        if "data:image" in f"{element.text} {element.get('style')}":
            raise SanitizingError("a style sheet embeds an image")
    etree.cleanup_namespaces(root)
    return etree.tostring(root)


def _is_drawn(name: etree.QName) -> bool:
    return name.namespace in ELEMENT_NAMESPACES and name.localname not in REMOVED_ELEMENTS


def _sanitize_attributes(element: etree._Element, sanitize_data_url: Callable[[str], str]) -> None:
    for name, value in element.items():
        if name in ADDRESS_ATTRIBUTES:
            if value.lstrip().startswith("data:"):
                element.set(name, sanitize_data_url(value))
            elif not value.startswith("#"):
                # A browser loads no other address for an image, and it can be a local path.
                del element.attrib[name]
        elif name.startswith(REMOVED_ATTRIBUTE_PREFIXES) and name != SPACE_ATTRIBUTE:
            del element.attrib[name]
