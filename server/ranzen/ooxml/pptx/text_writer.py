"""Patching of a text body with edited rich text."""

import re
from copy import deepcopy
from typing import Any

from ranzen.ooxml.elements import get_local_name, insert_in_order, remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.colors import FILL_NAMES, create_color_container
from ranzen.ooxml.pptx.deck import Page
from ranzen.ooxml.pptx.markup import (
    PERCENTAGE_UNITS,
    append_element,
    create_element,
    ensure_first_child,
    find_element,
    find_elements,
    format_emu,
    set_optional_attribute,
    set_relationship_id,
)
from ranzen.ooxml.pptx.page_draft import PageDraft
from ranzen.ooxml.pptx.text_formats import (
    ALIGNMENTS,
    AUTOFITS,
    CAPITALIZATIONS,
    FONT_SIZE_UNITS_PER_POINT,
    LIST_TYPES,
    Format,
    read_run_format,
)
from ranzen.ooxml.pptx.text_reader import (
    clamp_list_level,
    find_runs,
    read_default_marks,
    read_link,
    read_paragraphs,
    read_run_text,
)
from ranzen.ooxml.rich_text import Marks, Node, Text, omit_none

# editor/src/presentation/text/paragraphLayout.ts indents new lists by the same amount.
LIST_INDENT_PIXELS = 36
WEB_ADDRESS = re.compile(r"(https?://|mailto:|tel:)\S+", re.IGNORECASE)
BODY_CHILDREN = ("bodyPr", "lstStyle", "p")
PARAGRAPH_PROPERTY_CHILDREN = (
    *("lnSpc", "spcBef", "spcAft", "buClr", "buSzPct", "buFont", *LIST_TYPES),
    *("tabLst", "defRPr", "extLst"),
)
RUN_PROPERTY_CHILDREN = (
    *("ln", *FILL_NAMES, "effectLst", "effectDag", "highlight", "uLnTx", "uLn", "uFillTx", "uFill"),
    *("latin", "ea", "cs", "sym", "hlinkClick", "hlinkMouseOver", "rtl", "extLst"),
)
ALIGNMENT_VALUES = {alignment: value for value, alignment in ALIGNMENTS.items()}
# The attribute of `rPr` for each mark, and its value for each value of the mark.
MARK_ATTRIBUTES: dict[str, tuple[str, dict[Any, str]]] = {
    "bold": ("b", {True: "1", False: "0"}),
    "italic": ("i", {True: "1", False: "0"}),
    "underline": ("u", {True: "sng", False: "none"}),
    "strike": ("strike", {True: "sngStrike", False: "noStrike"}),
    "verticalAlign": ("baseline", {"superscript": "30000", "subscript": "-25000", "baseline": "0"}),
    "capitalization": ("cap", {name: value for value, name in CAPITALIZATIONS.items()}),
}
MARK_CHILDREN = {
    "color": FILL_NAMES,
    "highlight": ("highlight",),
    "fontFamily": ("latin",),
    "link": ("hlinkClick",),
}


class TextWriter:
    """Patches `body`, which is the copy in `draft` of `source_body` from `source_page`."""

    def __init__(
        self,
        draft: PageDraft,
        body: Element,
        source_body: Element | None,
        source_page: Page,
        levels: list[Format],
    ) -> None:
        self._draft = draft
        self._body = body
        self._palette = source_page.palette
        self._levels = levels
        self._imported_nodes = read_paragraphs(source_body, source_page)
        self._paragraphs = dict(enumerate(find_elements(body, "p")))
        self._runs = dict(enumerate(find_runs(body)))
        self._links = {
            index: read_link(find_element(run, "rPr"), source_page)
            for index, run in enumerate(find_runs(source_body))
        }

    def write_paragraphs(self, nodes: list[Node]) -> None:
        if nodes == self._imported_nodes:
            return
        paragraphs = [self._build_paragraph(node) for node in nodes]
        remove_children(self._body, "p")
        self._body.extend(paragraphs)

    def _build_paragraph(self, node: Node) -> Element:
        index = node.get_integer("source")
        if index is not None and index in self._paragraphs:
            paragraph = deepcopy(self._paragraphs[index])
            imported_node = self._imported_nodes[index]
        else:
            paragraph, imported_node = create_element(self._body, "a:p"), Node("paragraph")
        self._write_paragraph_properties(paragraph, node, imported_node)
        if node.children != imported_node.children:
            self._write_runs(paragraph, node)
        return paragraph

    def _write_paragraph_properties(self, paragraph: Element, node: Node, imported: Node) -> None:
        alignment = node.get_string("textAlign")
        if alignment != imported.get_string("textAlign"):
            properties = ensure_first_child(paragraph, "a:pPr")
            set_optional_attribute(properties, "algn", ALIGNMENT_VALUES.get(alignment or ""))

        list_type, level = _get_list_state(node)
        if (list_type, level) != _get_list_state(imported):
            properties = ensure_first_child(paragraph, "a:pPr")
            set_optional_attribute(properties, "lvl", str(level) if level else None)
            _write_indentation(properties, list_type, level, self._levels[level])
            if list_type != imported.get_string("listType"):
                _write_list_type(properties, list_type)

    def _write_runs(self, paragraph: Element, node: Node) -> None:
        default_marks = read_default_marks(paragraph, self._palette)
        end_properties = find_element(paragraph, "endParaRPr")
        # Line breaks and empty runs have no marks. They are kept unless the text is reformatted.
        is_reformatted = any(map(self._is_reformatted, node.children))
        *line_ends, final_runs = _group_textless_runs(None if is_reformatted else paragraph)
        remove_children(paragraph, "r", "fld", "br", "endParaRPr")
        marks = default_marks
        for child in node.children:
            if isinstance(child, Text):
                marks = default_marks | child.marks
                run = append_element(paragraph, "a:r")
                run.append(self._build_run_properties(marks))
                append_element(run, "a:t").text = self._restore_symbols(child)
            elif child.type == "hardBreak" and line_ends:
                paragraph.extend(line_ends.pop(0))
            elif child.type == "hardBreak":
                append_element(paragraph, "a:br").append(self._build_run_properties(marks))
            elif (field := self._find_field(child)) is not None:
                paragraph.append(deepcopy(field))
        paragraph.extend(final_runs)
        if not node.children:
            self._write_marks(append_element(paragraph, "a:endParaRPr"), {}, default_marks)
        elif end_properties is not None:
            paragraph.append(end_properties)

    def _is_reformatted(self, child: Node | Text) -> bool:
        if not isinstance(child, Text):
            return False
        source = find_element(self._runs.get(child.marks.get("runSource", -1)), "rPr")
        references = {
            name: child.marks[name] for name in child.marks.keys() & {"runSource", "link"}
        }
        return child.marks != read_run_format(source, self._palette) | references

    def _restore_symbols(self, text: Text) -> str:
        """Return the text with the symbol font characters that import replaced in its run."""
        source = self._runs.get(text.marks.get("runSource", -1))
        if source is None:
            return text.text
        original_text, imported_text = source.findtext("{*}t") or "", read_run_text(source)
        if text.text == imported_text:
            return original_text
        pairs = zip(imported_text, original_text, strict=True)
        symbols = {imported: original for imported, original in pairs if not imported.isascii()}
        return "".join(symbols.get(character, character) for character in text.text)

    def _find_field(self, node: Node) -> Element | None:
        index = node.get_integer("source")
        run = None if index is None else self._runs.get(index)
        return run if run is not None and get_local_name(run) == "fld" else None

    def _build_run_properties(self, marks: Marks) -> Element:
        run_index = marks.get("runSource", -1)
        source = find_element(self._runs.get(run_index), "rPr")
        properties = create_element(self._body, "a:rPr") if source is None else deepcopy(source)
        link = omit_none({"link": self._links.get(run_index)})
        self._write_marks(properties, read_run_format(properties, self._palette) | link, marks)
        return properties

    def _write_marks(self, properties: Element, imported_marks: Marks, marks: Marks) -> None:
        """Write only what differs, so that theme colours and underline styles are kept."""
        for name in (*MARK_ATTRIBUTES, *MARK_CHILDREN, "fontSize"):
            value = marks.get(name)
            if value == imported_marks.get(name):
                continue
            if name == "fontSize":
                size = value and str(round(value * FONT_SIZE_UNITS_PER_POINT))
                set_optional_attribute(properties, "sz", size)
            elif name in MARK_ATTRIBUTES:
                attribute_name, attribute_values = MARK_ATTRIBUTES[name]
                set_optional_attribute(properties, attribute_name, attribute_values.get(value))
            else:
                remove_children(properties, *MARK_CHILDREN[name])
                if value and (child := self._create_mark_element(name, value)) is not None:
                    insert_in_order(properties, child, RUN_PROPERTY_CHILDREN)

    def _create_mark_element(self, name: str, value: str) -> Element | None:
        match name:
            case "color":
                return create_color_container(self._body, "a:solidFill", value)
            case "highlight":
                return create_color_container(self._body, "a:highlight", value)
            case "fontFamily":
                return create_element(self._body, "a:latin", typeface=value)
            case "link" if WEB_ADDRESS.fullmatch(value):
                link = create_element(self._body, "a:hlinkClick")
                relationship_id = self._draft.add_reference("hyperlink", value, is_external=True)
                set_relationship_id(link, relationship_id)
                return link
        return None


def ensure_text_body(parent: Element, tag: str) -> Element:
    """Return the text body of a shape or table cell. Add an empty one if it has none."""
    body = find_element(parent, "txBody")
    if body is None:
        body = insert_in_order(parent, create_element(parent, tag), ("txBody", "tcPr", "extLst"))
        for name in BODY_CHILDREN:
            append_element(body, f"a:{name}")
    return body


def write_font_scale(body: Element, font_scale: float) -> None:
    properties = ensure_first_child(body, "a:bodyPr")
    autofit = find_element(properties, "normAutofit")
    if autofit is None:
        remove_children(properties, *AUTOFITS)
        autofit = create_element(body, "a:normAutofit")
        insert_in_order(properties, autofit, ("normAutofit", "scene3d", "sp3d", "flatTx", "extLst"))
    autofit.set("fontScale", str(round(font_scale * PERCENTAGE_UNITS)))


def _group_textless_runs(paragraph: Element | None) -> list[list[Element]]:
    """Return the empty runs of each line, followed by the line's break if it has one."""
    lines: list[list[Element]] = [[]]
    for run in find_runs(paragraph):
        if get_local_name(run) != "fld" and not run.findtext("{*}t"):
            lines[-1].append(run)
        if get_local_name(run) == "br":
            lines.append([])
    return lines


def _get_list_state(paragraph: Node) -> tuple[str | None, int]:
    level = clamp_list_level(paragraph.get_integer("listLevel") or 0)
    return paragraph.get_string("listType"), level


def _write_indentation(
    properties: Element, list_type: str | None, level: int, level_format: Format
) -> None:
    """A level's own indentation fits only while the paragraph agrees with it on having a marker."""
    inherited_type = level_format.get("listType", "none")
    has_marker = (list_type or inherited_type) != "none"
    if has_marker == (inherited_type != "none"):
        set_optional_attribute(properties, "marL", None)
        set_optional_attribute(properties, "indent", None)
    else:
        marker_width = LIST_INDENT_PIXELS if has_marker else 0
        properties.set("marL", format_emu(level * LIST_INDENT_PIXELS + marker_width))
        properties.set("indent", format_emu(-marker_width))


def _write_list_type(properties: Element, list_type: str | None) -> None:
    remove_children(properties, "buFont", "buFontTx", *LIST_TYPES)
    children: dict[str | None, dict[str, dict[str, str]]] = {
        "none": {"a:buNone": {}},
        "bullet": {"a:buFont": {"typeface": "Arial"}, "a:buChar": {"char": "•"}},
        "number": {"a:buFont": {"typeface": "+mj-lt"}, "a:buAutoNum": {"type": "arabicPeriod"}},
    }
    for tag, attributes in children.get(list_type, {}).items():
        child = create_element(properties, tag, **attributes)
        insert_in_order(properties, child, PARAGRAPH_PROPERTY_CHILDREN)
