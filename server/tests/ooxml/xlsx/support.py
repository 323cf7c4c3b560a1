"""Builds workbooks with openpyxl, and edits their Yjs documents as the editor does."""

import io
import zipfile

import openpyxl
from lxml import etree
from openpyxl.chart import BarChart, LineChart, Reference
from openpyxl.chart.label import DataLabelList
from openpyxl.chart.marker import DataPoint
from openpyxl.chart.shapes import GraphicalProperties
from openpyxl.comments import Comment
from openpyxl.drawing.image import Image as SheetImage
from openpyxl.formatting.rule import FormulaRule
from openpyxl.styles import Font, PatternFill
from openpyxl.workbook.defined_name import DefinedName
from openpyxl.worksheet.datavalidation import DataValidation
from openpyxl.worksheet.pagebreak import Break
from openpyxl.worksheet.table import Table, TableStyleInfo
from PIL import Image
from pycrdt import Map

from ranzen.ooxml import xlsx
from ranzen.ooxml.package import build_archive


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def create_workbook(*rows):
    workbook = openpyxl.Workbook()
    workbook.active.title = "Noten"
    for row in rows:
        workbook.active.append(row)
    return workbook


def create_grade_workbook():
    """A teacher's list with one of each feature that holds references."""
    workbook = create_workbook(
        ["Name", "Punkte", "Prozent"],
        ["Anna", 18, "=B2/Maximum"],
        ["Ben", 9, "=B3/Maximum"],
        ["Cem", 15, "=B4/Maximum"],
        [],
        ["Summe", "=SUM(B2:B4)"],
        ["Klassenarbeit 1"],
    )
    sheet = workbook.active
    workbook.create_sheet("Übersicht").append([20, "=Noten!B6", "=MAX(Liste[Punkte])"])
    workbook.defined_names["Maximum"] = DefinedName("Maximum", attr_text="Übersicht!$A$1")
    style = TableStyleInfo(name="TableStyleMedium2", showRowStripes=True)
    sheet.add_table(Table(displayName="Liste", ref="A1:C4", tableStyleInfo=style))
    sheet.merge_cells("A7:C7")
    sheet.freeze_panes = "A2"
    sheet.print_area = "A1:C7"
    sheet.row_breaks.append(Break(id=4))
    sheet.column_dimensions["A"].width = 14
    sheet["A6"].font = Font(name="Calibri", sz=11, bold=True)
    for (cell,) in sheet["C2:C4"]:
        cell.number_format = "0%"
    sheet["A3"].comment = Comment("Hat nachgeschrieben", "Lena Kaya")
    sheet["A4"].hyperlink = "https://example.org/cem"
    fill = PatternFill(bgColor="FFC7CE")
    sheet.conditional_formatting.add("B2:B4", FormulaRule(formula=["B2<10"], fill=fill))
    sheet.add_data_validation(
        DataValidation(
            type="whole",
            formula1="0",
            formula2="Übersicht!$A$1",
            sqref="B2:B4",
            showErrorMessage=True,
        )
    )
    chart = BarChart()
    chart.add_data(Reference(sheet, 2, 1, 2, 4), titles_from_data=True)
    chart.set_categories(Reference(sheet, 1, 2, 1, 4))
    chart.width, chart.height = 6, 4.5
    sheet.add_chart(chart, "A9")
    picture = io.BytesIO()
    Image.new("RGB", (40, 40), "navy").save(picture, "PNG")
    sheet.add_image(SheetImage(picture), "E2")
    return workbook


def create_climate_workbook():
    """Temperatures as a line, and rainfall as labelled bars on a secondary axis."""
    workbook = create_workbook(
        ["Monat", "°C", "mm"], ["Jan", -1, 42], ["Apr", 9, 37], ["Jul", 19, 85]
    )
    sheet = workbook.active
    line, bars = LineChart(), BarChart()
    for column, chart in enumerate((line, bars), 2):
        chart.add_data(Reference(sheet, column, 1, column, 4), titles_from_data=True)
        chart.set_categories(Reference(sheet, 1, 2, 1, 4))
        chart.y_axis.title = sheet.cell(1, column).value
    bars.y_axis.axId = 200
    bars.y_axis.scaling.max = 120
    bars.series[0].dLbls = DataLabelList(showVal=True)
    bars.series[0].dPt = [DataPoint(idx=2, spPr=GraphicalProperties(solidFill="000080"))]
    line += bars
    sheet.add_chart(line, "A6")
    return workbook


def read_parts(content):
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def create_package_with_sheet(children):
    """Return a workbook whose worksheet has the XML `children`, for what openpyxl cannot write."""
    namespace = "http://schemas.openxmlformats.org/spreadsheetml/2006/main"
    worksheet = f'<worksheet xmlns="{namespace}">{children}</worksheet>'.encode()
    parts = read_parts(save_workbook(create_workbook()))
    return build_archive(parts | {"xl/worksheets/sheet1.xml": worksheet})


def create_formula(text, language="de"):
    """Return the content of a typed formula. `|` stands for the delimiter of references."""
    return {"formula": text.replace("|", "\x01"), "mode": "dynamic", "language": language}


class EditedWorkbook:
    def __init__(self, workbook, is_public=False):
        self.content = workbook if isinstance(workbook, bytes) else save_workbook(workbook)
        self.imported = xlsx.import_package(self.content, is_public=is_public)
        self.document = self.imported.document
        self.sheets = self.document.get("sheets", type=Map)
        self.sheet = self.sheets["s0"]

    def export(self):
        return xlsx.export_package(self.content, self.document, lambda _resource_id: None)

    def load_saved(self, **options):
        return openpyxl.load_workbook(io.BytesIO(self.export()), **options)

    def parse_saved(self, part_name="xl/worksheets/sheet1.xml"):
        return etree.fromstring(read_parts(self.export())[part_name])

    def read_saved_text(self):
        return b"".join(read_parts(self.export()).values()).decode(errors="replace")
