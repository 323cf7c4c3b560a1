"""Patching of a table's rows, columns and cells."""

from copy import deepcopy

from ranzen.ooxml.elements import insert_in_order, remove_children
from ranzen.ooxml.package import Element
from ranzen.ooxml.pptx.colors import FILL_NAMES, create_fill
from ranzen.ooxml.pptx.deck import Deck, Page
from ranzen.ooxml.pptx.edits import CellEdit, ShapeEdit, TrackEdit, sort_entries
from ranzen.ooxml.pptx.markup import (
    create_element,
    find_element,
    find_elements,
    format_emu,
    load_template,
    set_optional_attribute,
)
from ranzen.ooxml.pptx.page_draft import PageDraft
from ranzen.ooxml.pptx.parts import add_part
from ranzen.ooxml.pptx.table_reader import find_cells
from ranzen.ooxml.pptx.text_formats import read_list_levels
from ranzen.ooxml.pptx.text_reader import read_paragraphs
from ranzen.ooxml.pptx.text_writer import TextWriter, ensure_text_body

CELL_PROPERTY_CHILDREN = (*FILL_NAMES, "headers", "extLst")
MERGE_ATTRIBUTES = ("rowSpan", "gridSpan", "hMerge", "vMerge")

GridIndex = tuple[int, int]


class TableWriter:
    """Patches `table`, which is the copy in `draft` of `source_table` from `source_page`."""

    def __init__(
        self, draft: PageDraft, table: Element, source_table: Element, source_page: Page
    ) -> None:
        self._draft = draft
        self._table = table
        self._source_page = source_page
        self._cells = find_cells(table)
        self._source_cells = find_cells(source_table)
        self._levels = read_list_levels([source_table], source_page)

    def write_table(self, edit: ShapeEdit) -> None:
        rows, columns = sort_entries(edit.rows), sort_entries(edit.columns)
        grid = [
            [edit.cells.get(f"{row_id}:{column_id}") or CellEdit() for column_id in columns]
            for row_id in rows
        ]
        merge_attributes = _compute_merge_attributes(grid)
        for table_grid in find_elements(self._table, "tblGrid"):
            _write_tracks(table_grid, "gridCol", "w", columns)
        for row_index, row in enumerate(_write_tracks(self._table, "tr", "h", rows)):
            remove_children(row, "tc")
            for column_index, cell_edit in enumerate(grid[row_index]):
                cell = self._build_cell(cell_edit, merge_attributes[row_index, column_index])
                row.insert(column_index, cell)

    def _build_cell(self, edit: CellEdit, merge_attributes: dict[str, str]) -> Element:
        source = self._cells.get(edit.source)
        cell = create_element(self._table, "a:tc") if source is None else deepcopy(source)
        for name in MERGE_ATTRIBUTES:
            set_optional_attribute(cell, name, merge_attributes.get(name))
        if source is None:
            ensure_text_body(cell, "a:txBody")
        source_body = find_element(self._source_cells.get(edit.source), "txBody")
        if edit.text and edit.text.paragraphs != read_paragraphs(source_body, self._source_page):
            body = ensure_text_body(cell, "a:txBody")
            writer = TextWriter(self._draft, body, source_body, self._source_page, self._levels)
            writer.write_paragraphs(edit.text.paragraphs)
        if edit.fill:
            _write_cell_fill(cell, edit.fill)
        return cell


def ensure_default_table_style(deck: Deck) -> None:
    """Define the style of new tables, which only PowerPoint knows without a definition."""
    package = deck.package
    style = load_template("table_style", deck.namespaces)
    style_id = style.attrib["styleId"]
    styles_part = package.find_related_part(deck.main_part, "tableStyles")
    if styles_part is None:
        root = create_element(deck.root, "a:tblStyleLst", **{"def": style_id})
        styles_part = add_part(package, "tableStyles", root, "ppt/tableStyles.xml")
        package.relate_part(deck.main_part, "tableStyles", styles_part)
    if all(entry.get("styleId") != style_id for entry in package.read_xml(styles_part)):
        package.edit_xml(styles_part).append(style)


def _write_tracks(
    parent: Element, name: str, size_attribute: str, tracks: dict[str, TrackEdit]
) -> list[Element]:
    sources = {str(index): element for index, element in enumerate(find_elements(parent, name))}
    remove_children(parent, name)
    for track_id, track in tracks.items():
        element = sources.get(track_id, create_element(parent, f"a:{name}"))
        element.set(size_attribute, format_emu(track.size))
        insert_in_order(parent, element, (name, "extLst"))
    return find_elements(parent, name)


def _write_cell_fill(cell: Element, color: str) -> None:
    properties = find_element(cell, "tcPr")
    if properties is None:
        properties = insert_in_order(cell, create_element(cell, "a:tcPr"), ("tcPr", "extLst"))
    remove_children(properties, *FILL_NAMES)
    insert_in_order(properties, create_fill(cell, color), CELL_PROPERTY_CHILDREN)


def _compute_merge_attributes(grid: list[list[CellEdit]]) -> dict[GridIndex, dict[str, str]]:
    """Derive consistent merges, since concurrent edits can shorten a merged range."""
    attributes: dict[GridIndex, dict[str, str]] = {}
    for row_index, row in enumerate(grid):
        for column_index, cell in enumerate(row):
            if (row_index, column_index) in attributes:
                continue
            row_span = min(cell.row_span, len(grid) - row_index)
            column_span = min(cell.column_span, len(row) - column_index)
            for row_offset in range(row_span):
                for column_offset in range(column_span):
                    values = {
                        "rowSpan": row_span if row_span > 1 and row_offset == 0 else 0,
                        "gridSpan": column_span if column_span > 1 and column_offset == 0 else 0,
                        "hMerge": min(column_offset, 1),
                        "vMerge": min(row_offset, 1),
                    }
                    attributes[row_index + row_offset, column_index + column_offset] = {
                        name: str(value) for name, value in values.items() if value
                    }
    return attributes
