"""Adds a cell format to the styles part for each combination of format and changes."""

from copy import deepcopy
from functools import cached_property

from ranzen.ooxml.elements import insert_in_order, remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.markup import (
    add_child,
    ensure_child,
    format_number,
    get_integer,
    set_attribute,
)
from ranzen.ooxml.xlsx.new_package import STYLES_XML, add_workbook_part
from ranzen.ooxml.xlsx.schema import StylePatch, StyleReference
from ranzen.ooxml.xlsx.source import SourceWorkbook

STYLESHEET_ORDER = """
    numFmts fonts fills borders cellStyleXfs cellXfs cellStyles dxfs tableStyles colors extLst
""".split()  # noqa: SIM905
FONT_ORDER = """
    b i strike condense extend outline shadow u vertAlign sz color name family charset scheme
""".split()  # noqa: SIM905
BORDER_ORDER = ("left", "start", "right", "end", "top", "bottom", "diagonal", "vertical")
FONT_FLAGS = {"is_bold": "b", "is_italic": "i", "is_underlined": "u", "is_struck": "strike"}
FONT_FIELDS = {*FONT_FLAGS, "font_size", "font_name", "color"}
BORDER_FIELDS = ("border_left", "border_right", "border_top", "border_bottom")
ALIGNMENT_FIELDS = {"horizontal", "vertical", "is_wrapped"}
FIRST_CUSTOM_FORMAT_ID = 164
# Excel ignores what a file says about the first two fills.
RESERVED_FILL_COUNT = 2


class StyleWriter:
    def __init__(self, source: SourceWorkbook) -> None:
        self._source = source
        root = source.read_related_xml(source.part, "styles")
        self._imported_count = 0 if root is None else len(root.findall("{*}cellXfs/*"))
        self._indexes: dict[str, int] = {}

    def get_index(self, style: StyleReference) -> int:
        """Return the value for a cell's `s` attribute."""
        if isinstance(style, int):
            return style if style < self._imported_count else 0
        key = style.model_dump_json(exclude_unset=True)
        if key not in self._indexes:
            self._indexes[key] = self._add_cell_format(style)
        return self._indexes[key]

    @cached_property
    def _root(self) -> Element:
        package, workbook_part = self._source.package, self._source.part
        part = package.find_related_part(workbook_part, "styles")
        return package.edit_xml(
            part or add_workbook_part(package, workbook_part, "styles", STYLES_XML)
        )

    def _add_cell_format(self, patch: StylePatch) -> int:
        index, cell_format = self._copy_entry("cellXfs", "xf", self.get_index(patch.base))
        fields = patch.model_fields_set
        if "number_format" in fields:
            format_id = self._get_format_id(patch.number_format)
            cell_format.attrib.update({"numFmtId": str(format_id), "applyNumberFormat": "1"})
        if fields & FONT_FIELDS:
            font_id, font = self._copy_entry("fonts", "font", get_integer(cell_format, "fontId"))
            _patch_font(font, patch)
            cell_format.attrib.update({"fontId": str(font_id), "applyFont": "1"})
        if "fill" in fields:
            cell_format.attrib.update({"fillId": str(self._add_fill(patch.fill)), "applyFill": "1"})
        if fields.intersection(BORDER_FIELDS):
            base_id = get_integer(cell_format, "borderId")
            border_id, border = self._copy_entry("borders", "border", base_id)
            _patch_border(border, patch)
            cell_format.attrib.update({"borderId": str(border_id), "applyBorder": "1"})
        if fields & ALIGNMENT_FIELDS:
            _patch_alignment(cell_format, patch)
        return index

    def _copy_entry(self, list_name: str, name: str, base_index: int) -> tuple[int, Element]:
        """Append a copy of the entry at `base_index`. Return its index and its element."""
        entries = ensure_child(self._root, list_name, STYLESHEET_ORDER)
        existing_entries = entries.findall("*") or [add_child(entries, name)]
        entry = deepcopy(existing_entries[base_index if base_index < len(existing_entries) else 0])
        entries.append(entry)
        entries.set("count", str(len(existing_entries) + 1))
        return len(existing_entries), entry

    def _add_fill(self, color: str | None) -> int:
        fill_id = 0
        while color is not None and fill_id < RESERVED_FILL_COUNT:
            fill_id, fill = self._copy_entry("fills", "fill", 0)
            fill.clear()
            pattern = add_child(fill, "patternFill", {"patternType": "solid"})
            add_child(pattern, "fgColor", _format_color(color))
        return fill_id

    def _get_format_id(self, number_format: int | str) -> int:
        if isinstance(number_format, int):
            return number_format
        entries = ensure_child(self._root, "numFmts", STYLESHEET_ORDER)
        ids = {entry.get("formatCode"): get_integer(entry, "numFmtId") for entry in entries}
        if number_format not in ids:
            used_ids = (get_integer(entry, "numFmtId") for entry in self._root.iter("{*}numFmt"))
            ids[number_format] = max([FIRST_CUSTOM_FORMAT_ID - 1, *used_ids]) + 1
            attributes = {"numFmtId": str(ids[number_format]), "formatCode": number_format}
            add_child(entries, "numFmt", attributes)
            entries.set("count", str(len(entries)))
        return ids[number_format]


def _format_color(color: str) -> dict[str, str]:
    return {"rgb": f"FF{color[1:].upper()}"}


def _patch_font(font: Element, patch: StylePatch) -> None:
    # The attributes of each child, or None to remove it.
    children: dict[str, dict[str, str] | None] = {
        name: {} if getattr(patch, field) else None
        for field, name in FONT_FLAGS.items()
        if field in patch.model_fields_set
    }
    if "font_size" in patch.model_fields_set:
        children["sz"] = {"val": format_number(patch.font_size)}
    if "font_name" in patch.model_fields_set:
        children |= {"name": {"val": patch.font_name}, "scheme": None, "family": None}
    if "color" in patch.model_fields_set:
        children["color"] = _format_color(patch.color) if patch.color else None
    for name, attributes in children.items():
        remove_children(font, name)
        if attributes is not None:
            insert_in_order(font, add_child(font, name, attributes), FONT_ORDER)


def _patch_border(element: Element, patch: StylePatch) -> None:
    for field in filter(patch.model_fields_set.__contains__, BORDER_FIELDS):
        side = ensure_child(element, field.removeprefix("border_"), BORDER_ORDER)
        side.clear()
        if border := getattr(patch, field):
            side.set("style", border.style)
            add_child(side, "color", _format_color(border.color) if border.color else {"auto": "1"})


def _patch_alignment(cell_format: Element, patch: StylePatch) -> None:
    alignment = ensure_child(cell_format, "alignment", ("alignment", "protection", "extLst"))
    cell_format.set("applyAlignment", "1")
    if "horizontal" in patch.model_fields_set:
        set_attribute(alignment, "horizontal", patch.horizontal)
    if "vertical" in patch.model_fields_set:
        set_attribute(alignment, "vertical", patch.vertical)
    if "is_wrapped" in patch.model_fields_set:
        set_attribute(alignment, "wrapText", "1" if patch.is_wrapped else None)
