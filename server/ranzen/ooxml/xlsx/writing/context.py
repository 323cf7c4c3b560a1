"""What every step of the export needs: the original file, the edited state, and their mapping."""

from dataclasses import dataclass

from ranzen.ooxml.package import Element, Package
from ranzen.ooxml.xlsx.areas import Area, Position, encode_area, format_area, parse_areas
from ranzen.ooxml.xlsx.markup import escape_text, get_relationship_id
from ranzen.ooxml.xlsx.source import SourceWorkbook
from ranzen.ooxml.xlsx.state import SheetState, WorkbookState

WORKSHEET_ORDER = """
    sheetPr dimension sheetViews sheetFormatPr cols sheetData sheetCalcPr sheetProtection
    protectedRanges scenarios autoFilter sortState dataConsolidate customSheetViews mergeCells
    phoneticPr conditionalFormatting dataValidations hyperlinks printOptions pageMargins pageSetup
    headerFooter rowBreaks colBreaks customProperties cellWatches ignoredErrors smartTags drawing
    legacyDrawing legacyDrawingHF drawingHF picture oleObjects controls AlternateContent
    webPublishItems tableParts extLst
""".split()  # noqa: SIM905


@dataclass(frozen=True)
class ExportContext:
    source: SourceWorkbook
    workbook: WorkbookState

    @property
    def package(self) -> Package:
        return self.source.package

    def find_sheet(self, original_name: str) -> SheetState | None:
        return self.workbook.sheets.get(
            self.source.encoder.sheet_ids.get(original_name.lower(), "")
        )

    def shift_formula(
        self, formula: str, sheet: SheetState | None, offset: Position = (0, 0)
    ) -> str:
        """Update a formula of the original file to the current lines and sheet names."""
        encoded_formula = self.source.encoder.encode(formula, offset=offset)
        return self.workbook.render_formula(encoded_formula, sheet)

    def shift_sheet_area(self, element: Element, own_sheet: SheetState | None = None) -> None:
        """Update an element that names its cells by `sheet` and `ref` attributes."""
        sheet = own_sheet
        if sheet_name := element.get("sheet"):
            sheet = self.find_sheet(sheet_name)
        # A relationship id points to another workbook.
        if sheet is None or get_relationship_id(element):
            return
        if sheet_name:
            element.set("sheet", escape_text(sheet.name))
        if reference := shift_area_list(element.get("ref", ""), sheet):
            element.set("ref", reference)


def shift_area(area: Area | None, sheet: SheetState) -> Area | None:
    """Return where an area of the original file is now, or None if it was deleted."""
    return None if area is None else sheet.resolve_area(encode_area(area))


def shift_area_list(text: str, sheet: SheetState) -> str:
    """Update a `ref` or `sqref` value. The result is empty if every area was deleted."""
    areas = parse_areas(text)
    shifted_areas = [shifted for area in areas if (shifted := shift_area(area, sheet))]
    return text if shifted_areas == areas else " ".join(map(format_area, shifted_areas))
