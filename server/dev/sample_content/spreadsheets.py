from collections.abc import Sequence
from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font, PatternFill

LENGTHS_AND_PERIODS = ((0.2, 0.9), (0.4, 1.27), (0.6, 1.55), (0.8, 1.79), (1.0, 2.01), (1.2, 2.2))

Rows = Sequence[Sequence[str | float | None]]


def create_pendulum_workbook() -> bytes:
    trials = [
        (number, length, period, f"=4*PI()^2*B{number + 1}/C{number + 1}^2")
        for number, (length, period) in enumerate(LENGTHS_AND_PERIODS, start=1)
    ]
    measurements: Rows = [
        ("Versuch", "Länge (m)", "Zeit (s)", "g (m/s²)"),
        *trials,
        (None,),
        ("Mittelwert", None, None, "=AVERAGE(D2:D7)"),
    ]
    evaluation: Rows = [
        ("Größe", "Wert"),
        ("Gemessen", "=Messung!D9"),
        ("Literatur", 9.81),
        ("Fehler in %", "=ABS(B2-B3)/B3*100"),
    ]
    return _create_workbook({"Messung": measurements, "Auswertung": evaluation}, "0.00")


def create_class_fund_workbook() -> bytes:
    entries: Rows = [
        ("Anlass", "Einnahme", "Ausgabe", "Stand"),
        ("Beiträge", 270.0, None, "=B2-C2"),
        ("Kuchen", 86.5, None, "=D2+B3-C3"),
        ("Bus", None, 189.0, "=D3+B4-C4"),
        ("Führung", None, 54.0, "=D4+B5-C5"),
        ("Summe", "=SUM(B2:B5)", "=SUM(C2:C5)", "=B6-C6"),
    ]
    return _create_workbook({"Kasse": entries}, '#,##0.00 "€"')


def _create_workbook(rows_by_sheet: dict[str, Rows], number_format: str) -> bytes:
    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
        for cell in sheet[1]:
            cell.font = Font(bold=True)
            cell.fill = PatternFill("solid", fgColor="E3F1FD")
            sheet.column_dimensions[cell.column_letter].width = 11.5
        for cells in sheet.iter_rows(min_row=2, min_col=2):
            for cell in cells:
                cell.number_format = number_format
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
