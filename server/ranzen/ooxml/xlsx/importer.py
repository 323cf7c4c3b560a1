"""Builds the Yjs document of a workbook."""

from typing import Any

from pycrdt import Doc, Map

from ranzen.ooxml.cropping import apply_picture_crops
from ranzen.ooxml.office_format import ImportedDocument
from ranzen.ooxml.public_pictures import sanitize_pictures
from ranzen.ooxml.xlsx.formulas import FormulaEncoder
from ranzen.ooxml.xlsx.reading.workbook import WorkbookReader
from ranzen.ooxml.xlsx.source import SourceWorkbook

# The entries of a sheet that are Y.Maps, so that edits to different keys merge.
SHEET_MAP_NAMES = (
    "cells",
    "storedValues",
    "styles",
    "annotations",
    "rowPresence",
    "rowSortKeys",
    "rowProperties",
    "columnPresence",
    "columnProperties",
    "merges",
    "drawings",
)


def import_package(content: bytes, *, is_public: bool = False) -> ImportedDocument:
    source = SourceWorkbook(content)
    source.validate_structure()
    if is_public:
        sanitize_pictures(source.package)
    else:
        # The page draws pictures whole, so editors need this too.
        apply_picture_crops(source.package)
    reader = WorkbookReader(source, _create_chart_encoder(source, is_public))
    settings, sheets = reader.read_settings(), reader.read_sheets()
    if is_public:
        # Only this branch needs the calculation, whose modules are slow to load.
        from ranzen.ooxml.xlsx.reading.public_view import reduce_to_public_view

        settings, sheets = reduce_to_public_view(settings, sheets)
    document: Doc[Any] = Doc()
    with document.transaction():
        document.get("workbook", type=Map)["settings"] = settings
        sheet_maps = document.get("sheets", type=Map)
        for sheet_id, sheet in sheets.items():
            nested_maps = {name: Map(sheet.get(name, {})) for name in SHEET_MAP_NAMES}
            sheet_maps[sheet_id] = Map(sheet | nested_maps)
    resource_ids = {
        drawing.get("resourceId")
        for sheet in sheets.values()
        for drawing in sheet.get("drawings", {}).values()
    }
    resources = reader.drawings.resources.values()
    return ImportedDocument(document, [entry for entry in resources if entry.id in resource_ids])


def _create_chart_encoder(source: SourceWorkbook, is_public: bool) -> FormulaEncoder:
    sheets = [sheet for sheet in source.sheets if not (is_public and sheet.is_hidden)]
    return FormulaEncoder({sheet.name.lower(): sheet.id for sheet in sheets})
