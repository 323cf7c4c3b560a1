"""Conversion of a text body to rich text nodes."""

import re

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.colors import Palette
from ranzen.ooxml.pptx.deck import Page
from ranzen.ooxml.pptx.markup import (
    find_element,
    find_elements,
    get_attribute,
    get_number,
    get_relationship_id,
)
from ranzen.ooxml.pptx.text_formats import (
    LEVEL_COUNT,
    read_letter_spacing,
    read_paragraph_format,
    read_run_format,
)
from ranzen.ooxml.rich_text import Marks, Node, Text, omit_none
from ranzen.ooxml.symbols import convert_symbols

SYMBOL_CHARACTERS = re.compile("[\uf000-\uf0ff]+")
RUN_TAGS = ("{*}r", "{*}fld", "{*}br")
DEFAULT_MARK_NAMES = ("fontSize", "fontFamily", "color")
SLIDE_JUMP_PREFIX = "ppaction://hlinkshowjump?jump="


def read_paragraphs(body: Element | None, page: Page) -> list[Node]:
    """Return at least one paragraph. `source` and `runSource` are indexes within `body`."""
    run_indexes = {run: index for index, run in enumerate(find_runs(body))}
    nodes = []
    for index, paragraph in enumerate(find_elements(body, "p")):
        properties = find_element(paragraph, "pPr")
        imported_format = read_paragraph_format(properties, page)
        imported_format |= read_letter_spacing(find_element(paragraph, "r/rPr"))
        imported_format |= read_default_marks(paragraph, page.palette)
        imported_format |= omit_none({"listLevel": read_list_level(properties) or None})
        attributes = {
            "source": index,
            "importedFormat": imported_format or None,
            **{name: imported_format.get(name) for name in ("textAlign", "listType", "listLevel")},
        }
        runs = (_read_run(run, run_indexes[run], page) for run in find_runs(paragraph))
        children = [run for run in runs if isinstance(run, Node) or run.text]
        nodes.append(Node("paragraph", attributes, children))
    return nodes or [Node("paragraph")]


def find_runs(parent: Element | None) -> list[Element]:
    return [] if parent is None else list(parent.iter(*RUN_TAGS))


def read_list_level(properties: Element | None) -> int:
    return clamp_list_level(int(get_number(properties, "lvl")))


def clamp_list_level(level: int) -> int:
    return min(max(level, 0), LEVEL_COUNT - 1)


def read_default_marks(paragraph: Element | None, palette: Palette) -> Marks:
    """Return the format of unmarked text that is typed into `paragraph`.

    LibreOffice and Google Slides format each run directly. Text that replaces those runs must not
    fall back to the master's size, font and colour.
    """
    runs = find_runs(paragraph)
    if not runs:
        return read_run_format(find_element(paragraph, "endParaRPr"), palette)
    formats = [read_run_format(find_element(run, "rPr"), palette) for run in runs]
    names = (name for name in DEFAULT_MARK_NAMES if all(name in marks for marks in formats))
    return {name: formats[0][name] for name in names}


def read_link(parent: Element | None, page: Page) -> str | None:
    """Return a URL, or `#` followed by a slide's id or by a jump such as `nextslide`."""
    link = find_element(parent, "hlinkClick")
    action = get_attribute(link, "action")
    if action.startswith(SLIDE_JUMP_PREFIX):
        return "#" + action.removeprefix(SLIDE_JUMP_PREFIX)
    relationship = page.relationships.get(get_relationship_id(link))
    if link is None or relationship is None or not relationship.target:
        return None
    return relationship.target if relationship.is_external else f"#{relationship.target}"


def _read_run(run: Element, run_index: int, page: Page) -> Node | Text:
    properties = find_element(run, "rPr")
    marks = read_run_format(properties, page.palette)
    text = read_run_text(run)
    match get_local_name(run):
        case "br":
            return Node("hardBreak")
        case "fld":
            attributes = {"source": run_index, "fieldType": run.get("type"), "text": text}
            return Node("field", attributes | {"format": marks})
        case _:
            link = read_link(properties, page)
            return Text(text, marks | omit_none({"runSource": run_index, "link": link}))


def read_run_text(run: Element) -> str:
    """PowerPoint stores a typed `-->` or `:)` as a character of a symbol font."""
    font = get_attribute(find_element(run, "rPr/sym"), "typeface", "Wingdings")
    text = run.findtext("{*}t") or ""
    return SYMBOL_CHARACTERS.sub(lambda match: convert_symbols(match[0], font), text)
