"""Assembles the plain values of the Yjs document. docs/spreadsheets.md describes them."""

from ranzen.ooxml.elements import get_local_name
from ranzen.ooxml.package import Element
from ranzen.ooxml.xlsx.areas import encode_area, encode_cell_key, parse_area
from ranzen.ooxml.xlsx.formulas import FormulaEncoder
from ranzen.ooxml.xlsx.markup import (
    JsonObject,
    get_attribute,
    get_flag,
    get_relationship_id,
    omit_empty,
)
from ranzen.ooxml.xlsx.reading.cells import (
    CellReader,
    SheetCells,
    read_plain_text,
    require_cell_count,
)
from ranzen.ooxml.xlsx.reading.drawings import DrawingReader
from ranzen.ooxml.xlsx.reading.layout import read_frozen_counts, read_layout, read_view
from ranzen.ooxml.xlsx.reading.rules import read_conditional_formats, read_validations
from ranzen.ooxml.xlsx.reading.styles import StyleReader
from ranzen.ooxml.xlsx.reading.tables import read_table
from ranzen.ooxml.xlsx.source import SourceSheet, SourceWorkbook

MAX_FORMATTED_CELLS = 1_000_000
# Links to files and cells stay in the workbook, but the editor does not follow them.
WEB_SCHEMES = ("https:", "http:", "mailto:")


class WorkbookReader:
    def __init__(self, source: SourceWorkbook, chart_encoder: FormulaEncoder) -> None:
        """A chart keeps its own copy of the values on sheets that `chart_encoder` lacks."""
        self._source = source
        self._styles = StyleReader(source)
        self._cells = CellReader(source, self._styles)
        self.drawings = DrawingReader(source.package, self._styles.palette, chart_encoder)
        self._filled_count = 0
        self._formatted_count = 0

    def read_settings(self) -> JsonObject:
        source = self._source
        names = [
            omit_empty(
                {
                    "name": entry.get("name", ""),
                    "sheetId": entry.get("localSheetId") and f"s{entry.get('localSheetId')}",
                    "formula": source.encoder.encode_name(entry.text or ""),
                }
            )
            for entry in source.root.iterfind("{*}definedNames/{*}definedName")
        ]
        return {
            "language": source.language,
            "isDate1904": source.is_date_1904,
            "isStructureLocked": get_flag(
                source.root.find("{*}workbookProtection"), "lockStructure"
            ),
            "styles": self._styles.read_cell_styles(),
            "names": names,
        }

    def read_sheets(self) -> dict[str, JsonObject]:
        return {
            sheet.id: {"name": sheet.name, "position": position} | self._read_sheet(sheet)
            for position, sheet in enumerate(self._source.sheets)
        }

    def _read_sheet(self, sheet: SourceSheet) -> JsonObject:
        if sheet.part is None:
            return {"settings": {"isHidden": True}}
        root = self._source.package.read_xml(sheet.part)
        layout = read_layout(root)
        cells = self._cells.read_cells(root, layout)
        self._filled_count += cells.filled_count
        self._formatted_count += len(cells.style_indexes)
        require_cell_count(self._filled_count)
        require_cell_count(self._formatted_count, MAX_FORMATTED_CELLS)
        merges = (parse_area(merge.get("ref")) for merge in root.iterfind("{*}mergeCells/*"))
        frozen_row_count, frozen_column_count = read_frozen_counts(root)
        settings = self._read_sheet_settings(sheet.part, root, cells) | {
            "isHidden": sheet.is_hidden,
            "trailingColumns": layout.trailing_columns,
        }
        return {
            "settings": omit_empty(settings),
            "frozenRow": str(frozen_row_count),
            "frozenColumn": str(frozen_column_count),
            "cells": cells.contents,
            "storedValues": cells.stored_values,
            "styles": cells.style_indexes,
            "annotations": self._read_annotations(sheet.part, root),
            "rowProperties": layout.rows,
            "columnProperties": layout.columns,
            "merges": {encode_area(area): True for area in merges if area},
            "drawings": self.drawings.read_drawings(sheet.part),
        }

    def _read_sheet_settings(self, part: str, root: Element, cells: SheetCells) -> JsonObject:
        source = self._source
        tables = list(map(source.package.read_xml, source.list_related_parts(part, "table")))
        pivot_areas = [
            parse_area(get_attribute(source.package.read_xml(pivot).find("{*}location"), "ref"))
            for pivot in source.list_related_parts(part, "pivotTable")
        ]
        locks = [("pivotTable", area) for area in pivot_areas if area]
        locks += [("dataTable", area) for area in cells.data_tables]
        return read_view(root) | {
            # A chart sheet has no cells that could be saved.
            "isProtected": get_flag(root.find("{*}sheetProtection"), "sheet")
            or get_local_name(root) != "worksheet",
            "isFiltered": any(
                owner.find("{*}autoFilter/{*}filterColumn/*") is not None
                for owner in [root, *tables]
            ),
            "hasLinkedObjects": bool(
                source.list_related_parts(part, "pivotTable", "slicer", "timeline")
            ),
            "locks": [{"reason": reason, "area": encode_area(area)} for reason, area in locks],
            "tables": [entry for table in tables if (entry := read_table(table, self._styles))],
            "conditionalFormats": read_conditional_formats(root, self._styles, source.encoder),
            "validations": read_validations(root, source.encoder),
        }

    def _read_annotations(self, part: str, root: Element) -> dict[str, JsonObject]:
        """Read notes and links. `origin` lets the export find one that moved to another cell."""
        comments = self._source.read_related_xml(part, "comments")
        relationships = self._source.package.get_relationships(part)
        entries: list[tuple[Element, JsonObject]] = [
            (comment, {"note": read_plain_text(text)})
            for comment in ([] if comments is None else comments.iter("{*}comment"))
            for text in comment.iterchildren("{*}text")
        ]
        for link in root.iterfind("{*}hyperlinks/{*}hyperlink"):
            relationship = relationships.get(get_relationship_id(link))
            target = relationship.target if relationship else ""
            entries.append((link, {"link": target} if target.startswith(WEB_SCHEMES) else {}))
        annotations: dict[str, JsonObject] = {}
        for element, values in entries:
            if key := encode_cell_key(element.get("ref")):
                annotations.setdefault(key, {"origin": key}).update(values)
        return annotations
