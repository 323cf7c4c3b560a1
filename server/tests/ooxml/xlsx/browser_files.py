"""Workbooks for the browser tests.

`build NAME [ROW_COUNT]` writes one to standard output. `read PATH` describes a saved one as JSON.
"""

import json
import sys

import openpyxl
from openpyxl.chart import RadarChart, Reference
from openpyxl.styles import Font, PatternFill, Protection
from openpyxl.worksheet.datavalidation import DataValidation

from tests.ooxml.xlsx.support import (
    create_grade_workbook,
    create_package_with_sheet,
    create_workbook,
    save_workbook,
)


def build_measurements():
    times = [0.9, 1.27, 1.55, 1.79, 2.01, 2.2]
    workbook = create_workbook(["Versuch", "Länge (m)", "Zeit (s)", "g (m/s²)"])
    sheet = workbook.active
    for row, time in enumerate(times, 2):
        sheet.append([row - 1, (row - 1) / 5, time, f"=4*PI()^2*B{row}/C{row}^2"])
    sheet["A9"], sheet["D9"] = "Mittelwert", "=AVERAGE(D2:D7)"
    for cell in sheet[1]:
        cell.font = Font(name="Calibri", sz=11, bold=True)
        cell.fill = PatternFill("solid", fgColor="E7F3FE")
        sheet.column_dimensions[cell.column_letter].width = 11
    for cells in sheet["B2:D9"]:
        for cell in cells:
            cell.number_format = "0.00"
    sheet.title = "Messung"
    workbook.create_sheet("Auswertung")
    return save_workbook(workbook)


def build_protected_form():
    workbook = create_workbook(["Frage", "Antwort"], ["2 + 2"])
    sheet = workbook.active
    sheet["B2"].protection = Protection(locked=False)
    sheet.protection.sheet = True
    sheet.add_data_validation(
        DataValidation(type="list", formula1='"3,4,5"', sqref="B2", showErrorMessage=True)
    )
    chart = RadarChart()
    chart.add_data(Reference(sheet, 2, 2))
    chart.width, chart.height = 6, 3
    sheet.add_chart(chart, "A5")
    solutions = workbook.create_sheet("Lösungen")
    solutions.append([4])
    solutions.sheet_state = "hidden"
    return save_workbook(workbook)


def build_external_link():
    cells = "<c><f>[1]Kurse!A1</f><v>7</v></c>"
    return create_package_with_sheet(f"<sheetData><row>{cells}</row></sheetData>")


def build_large(row_count):
    """Ten formatted columns: a name, eight numbers and their sum."""
    workbook = create_workbook()
    for row in range(1, int(row_count) + 1):
        numbers = [row * column % 97 + 0.5 for column in range(8)]
        workbook.active.append([f"Probe {row}", *numbers, f"=SUM(B{row}:I{row})"])
    for cells in workbook.active.iter_rows(min_col=2):
        for cell in cells:
            cell.number_format = "0.0"
    return save_workbook(workbook)


def describe_saved_file(path):
    results = openpyxl.load_workbook(path, data_only=True)
    return {
        sheet.title: {
            "contents": read_cells(sheet, lambda cell: cell.value),
            "values": read_cells(results[sheet.title], lambda cell: cell.value),
            "formats": read_cells(sheet, describe_format),
            "merges": str(sheet.merged_cells),
            "frozenPane": sheet.freeze_panes,
            "charts": [chart.tagname for chart in sheet._charts],
        }
        for sheet in openpyxl.load_workbook(path)
    }


def read_cells(sheet, read_cell):
    cells = (cell for row in sheet.iter_rows() for cell in row if cell.value is not None)
    return {cell.coordinate: read_cell(cell) for cell in cells}


def describe_format(cell):
    return {
        "isBold": cell.font.b,
        "fill": cell.fill.fgColor.value,
        "border": cell.border.top.style,
        "alignment": cell.alignment.horizontal,
        "isWrapped": cell.alignment.wrap_text,
    }


BUILDERS = {
    "measurements": build_measurements,
    "grades": lambda: save_workbook(create_grade_workbook()),
    "protectedForm": build_protected_form,
    "externalLink": build_external_link,
    "large": build_large,
}

if __name__ == "__main__":
    command, target, *arguments = sys.argv[1:]
    if command == "build":
        sys.stdout.buffer.write(BUILDERS[target](*arguments))
    else:
        json.dump(describe_saved_file(target), sys.stdout, default=str)
