"""Pivot tables cannot be edited, but they and their source ranges move with the cells."""

import re

from ranzen.ooxml.xlsx.state import SheetState
from ranzen.ooxml.xlsx.writing.chart_data import list_chart_parts
from ranzen.ooxml.xlsx.writing.context import ExportContext

# `[Workbook.xlsx]Sheet name!PivotTable1`, never quoted.
PIVOT_CHART_SOURCE = re.compile(r"(.*\])(.*)(![^!]*)")


def shift_pivot_tables(sheet_part: str, sheet: SheetState, context: ExportContext) -> None:
    for part in context.source.list_related_parts(sheet_part, "pivotTable"):
        for location in context.package.edit_xml(part).iterchildren("{*}location"):
            context.shift_sheet_area(location, sheet)


def shift_pivot_sources(context: ExportContext) -> None:
    source, package = context.source, context.package
    for part in source.list_related_parts(source.part, "pivotCacheDefinition"):
        for element in package.edit_xml(part).iter("{*}worksheetSource", "{*}rangeSet"):
            context.shift_sheet_area(element)
    for part in list_chart_parts(context):
        for name in package.edit_xml(part).iterfind("{*}pivotSource/{*}name"):
            match = PIVOT_CHART_SOURCE.fullmatch(name.text or "")
            if match and (sheet := context.find_sheet(match[2])):
                name.text = match[1] + sheet.name + match[3]
