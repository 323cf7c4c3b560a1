"""The marks of a run. An export compares them with the current marks to find what was edited."""

from ranzen.ooxml.docx.fields import FIELD, read_hyperlink_address
from ranzen.ooxml.docx.formatting import TEXT_FORMAT_NAMES, Format, read_text_format
from ranzen.ooxml.docx.markup import find_child, get_value
from ranzen.ooxml.docx.source import SourceDocument
from ranzen.ooxml.docx.structure import INSERTION_NAMES, get_wrappers
from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element
from ranzen.ooxml.rich_text import Marks

# The link mark draws these, so that text typed after a link does not look like one.
LINK_STYLE_NAMES = ("color", "underline")


def read_character_style(
    source: SourceDocument, properties: Element | None, *, is_link: bool
) -> Format:
    style_format = source.styles.get_format(get_value(find_child(properties, "rStyle")))
    names = TEXT_FORMAT_NAMES.difference(LINK_STYLE_NAMES if is_link else ())
    return {name: value for name, value in style_format.items() if name in names}


def read_run_format(source: SourceDocument, properties: Element | None, *, is_link: bool) -> Format:
    """Return the format of a `w:rPr` together with that of its character style."""
    style_format = read_character_style(source, properties, is_link=is_link)
    return style_format | read_text_format(properties, source.theme)


def read_wrapper_marks(source: SourceDocument, part_name: str, run: Element) -> Marks:
    marks: Marks = {}
    for wrapper in get_wrappers(run):
        if get_local_name(wrapper) in INSERTION_NAMES:
            marks["trackedInsertion"] = True
        elif address := read_link_address(source, part_name, wrapper):
            marks["link"] = address
    return marks


def read_link_address(source: SourceDocument, part_name: str, wrapper: Element) -> str:
    """Return the URL or "#bookmark" that `wrapper` links to, or "" if it is no link."""
    if wrapper.tag == FIELD:
        return read_hyperlink_address(wrapper)
    if get_local_name(wrapper) != "hyperlink":
        return ""
    relationship = source.find_relationship(part_name, wrapper)
    anchor = get_value(wrapper, "anchor")
    return (relationship.target if relationship else "") + (f"#{anchor}" if anchor else "")
