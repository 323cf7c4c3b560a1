import io
import unicodedata
import zipfile
from datetime import date

import docx
import openpyxl
import pptx
import pytest
from fpdf import FPDF

from ranzen.search.extraction import (
    MAX_PLAIN_TEXT_BYTES,
    MAX_TEXT_LENGTH,
    extract_text,
    supports_extraction,
)
from tests.support.pdfs import create_form_pdf

SENTENCE = "Größere Übungen für die Straße"


@pytest.fixture
def extract(tmp_path):
    def extract_content(file_name, content):
        file_path = tmp_path / "content"
        file_path.write_bytes(content)
        return extract_text(file_path, file_name)

    return extract_content


def serialize_document(document):
    output = io.BytesIO()
    document.save(output)
    return output.getvalue()


def build_zip(part_name, xml):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr(part_name, xml)
    return output.getvalue()


def build_docx(body):
    return build_zip("word/document.xml", f'<document xmlns="urn:word">{body}</document>')


def build_open_document(body):
    return build_zip("content.xml", f'<document xmlns="urn:text"><body>{body}</body></document>')


@pytest.mark.parametrize("file_name", ["a.txt", "a.md", "A.CSV"])
@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_reads_plain_text_in_windows_encodings(extract, file_name, encoding):
    assert extract(file_name, f"{SENTENCE}\r\n5 €".encode(encoding)) == f"{SENTENCE} 5 €"


def test_reads_big_endian_utf16(extract):
    assert extract("a.txt", f"\ufeff{SENTENCE}".encode("utf-16-be")) == SENTENCE


def test_reads_empty_file(extract):
    assert extract("a.txt", b"") == ""


def test_composes_decomposed_umlauts(extract):
    assert extract("a.txt", unicodedata.normalize("NFD", SENTENCE).encode()) == SENTENCE


def test_removes_soft_hyphens_and_resolves_ligatures(extract):
    assert extract("a.txt", "De\ufb01ni\xadtion".encode()) == "Definition"


def test_replaces_nul_characters(extract):
    assert extract("a.txt", b"eins\x00zwei") == "eins zwei"


def test_truncates_long_text_without_misreading_its_encoding(extract):
    # The leading ASCII character puts the byte limit in the middle of an umlaut.
    text = "x" + "ü" * (MAX_PLAIN_TEXT_BYTES // 2)

    assert extract("a.txt", text.encode()) == text[:MAX_TEXT_LENGTH]


def test_reads_every_pdf_page(extract):
    pdf = FPDF()
    pdf.set_font("helvetica")
    for text in (SENTENCE, "Seite zwei"):
        pdf.add_page()
        pdf.cell(text=text)

    assert extract("a.pdf", pdf.output()) == f"{SENTENCE} Seite zwei"


def test_reads_filled_pdf_form_field(extract):
    assert extract("a.pdf", create_form_pdf("Antwort:", SENTENCE)) == f"Antwort: {SENTENCE}"


def test_skips_hidden_pdf_form_field(extract):
    assert extract("a.pdf", create_form_pdf("Antwort:", SENTENCE, is_hidden=True)) == "Antwort:"


def test_joins_pdf_word_that_is_hyphenated_at_a_line_end(extract):
    pdf = FPDF()
    pdf.set_font("helvetica")
    pdf.add_page()
    pdf.multi_cell(w=100, text="Die lange Hypo-\ntenuse")

    assert extract("a.pdf", pdf.output()) == "Die lange Hypotenuse"


def test_reads_docx_paragraphs_tables_and_headers(extract):
    document = docx.Document()
    document.add_paragraph(SENTENCE)
    document.add_table(rows=1, cols=1).cell(0, 0).text = "Zelle"
    document.sections[0].header.paragraphs[0].text = "Kopfzeile"

    assert extract("a.docx", serialize_document(document)) == f"{SENTENCE} Zelle Kopfzeile"


def test_joins_docx_word_that_spans_runs(extract):
    content = build_docx("<p><r><t>Pytha</t></r><r><t>goras</t><tab/><t>Satz</t></r></p>")

    assert extract("a.docx", content) == "Pythagoras Satz"


def test_omits_docx_tracked_deletions(extract):
    content = build_docx("<p><del><r><delText>alt</delText></r></del><r><t>neu</t></r></p>")

    assert extract("a.docx", content) == "neu"


def test_reads_docx_text_box_once(extract):
    text_box = "<p><r><t>Kasten</t></r></p>"
    content = build_docx(f"<p><Choice>{text_box}</Choice><Fallback>{text_box}</Fallback></p>")

    assert extract("a.docx", content) == "Kasten"


def test_reads_xlsx_cells_and_sheet_names(extract):
    workbook = openpyxl.Workbook()
    workbook.active.title = "Noten"
    workbook.active.append([SENTENCE, None, 4711, 2.5, date(2027, 1, 5)])
    workbook.create_sheet("Leer")

    text = extract("a.xlsx", serialize_document(workbook))

    assert text == f"{SENTENCE} 4711 2,5 05.01.2027 Noten Leer"


def test_reads_pptx_slides_in_numeric_order(extract):
    presentation = pptx.Presentation()
    titles = [f"Folie{number}" for number in range(1, 12)]
    for title in titles:
        presentation.slides.add_slide(presentation.slide_layouts[0]).shapes.title.text = title

    assert extract("a.pptx", serialize_document(presentation)) == " ".join(titles)


@pytest.mark.parametrize("file_name", ["a.odt", "a.ods", "a.odp"])
def test_reads_open_document_text(extract, file_name):
    content = build_open_document("<h>Titel</h><p>Pytha<span>goras</span><s/>Satz</p>")

    assert extract(file_name, content) == "Titel Pythagoras Satz"


def test_omits_open_document_tracked_deletions(extract):
    content = build_open_document("<tracked-changes><p>alt</p></tracked-changes><p>neu</p>")

    assert extract("a.odt", content) == "neu"


@pytest.mark.parametrize("file_name", ["Foto.jpg", "pdf", "Archiv.zip"])
def test_other_formats_are_not_supported(file_name):
    assert not supports_extraction(file_name)
