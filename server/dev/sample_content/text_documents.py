from collections.abc import Mapping, Sequence
from io import BytesIO

import docx
from docx.document import Document
from docx.shared import Cm, Pt, RGBColor

NAVY = RGBColor(0x1C, 0x2A, 0x4E)
PACKING_LIST = ("feste Schuhe", "Regenjacke", "Brotzeit und Getränk")
SCHEDULE = (
    ("Uhrzeit", "Programm"),
    ("08:00", "Abfahrt"),
    ("10:30", "Führung"),
    ("12:30", "Picknick im Burghof"),
    ("15:45", "Rückkehr zur Schule"),
)


def create_parent_letter(packing_list: Sequence[str] = PACKING_LIST) -> bytes:
    document = _start_document("Wandertag der 8b")
    document.add_paragraph("Liebe Eltern,")
    paragraph = document.add_paragraph("am ")
    paragraph.add_run("14. Mai").bold = True
    paragraph.add_run(" wandern wir zur Burgruine. Treffpunkt ist um 8 Uhr am Haupteingang.")
    document.add_heading("Bitte mitbringen", level=2)
    for item in packing_list:
        document.add_paragraph(item, style="List Bullet")
    table = document.add_table(rows=0, cols=2, style="Table Grid")
    for row_index, texts in enumerate(SCHEDULE):
        for cell, text in zip(table.add_row().cells, texts, strict=True):
            cell.paragraphs[0].add_run(text).bold = row_index == 0
    document.add_heading("Kosten", level=2)
    document.add_paragraph("Bitte geben Sie Ihrem Kind bis zum 7. Mai 9 € für Bus und Führung mit.")
    document.add_paragraph("Herzliche Grüße\nLena Kaya")
    return _save_document(document)


def create_outline(title: str, sections: Mapping[str, Sequence[str]]) -> bytes:
    """A section with one entry is a paragraph, and one with several is a list."""
    document = _start_document(title)
    for heading, entries in sections.items():
        document.add_heading(heading, level=2)
        for entry in entries:
            document.add_paragraph(entry, style="List Bullet" if len(entries) > 1 else None)
    return _save_document(document)


def _start_document(title: str) -> Document:
    document = docx.Document()
    section = document.sections[0]
    section.page_width, section.page_height = Cm(21), Cm(29.7)
    section.left_margin = section.right_margin = Cm(2.5)
    document.styles["Normal"].font.name = "Calibri"
    for style_name, size in (("Heading 1", 20), ("Heading 2", 14)):
        font = document.styles[style_name].font
        font.color.rgb, font.size = NAVY, Pt(size)
    document.add_heading(title, level=1)
    return document


def _save_document(document: Document) -> bytes:
    output = BytesIO()
    document.save(output)
    return output.getvalue()
