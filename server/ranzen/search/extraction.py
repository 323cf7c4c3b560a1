"""Reads the text of a file. The index job runs the parsers in a subprocess with limits."""

import re
import unicodedata
import zipfile
from collections.abc import Callable, Iterator
from datetime import date
from pathlib import Path

from lxml import etree
from python_calamine import CalamineWorkbook, SheetTypeEnum

from ranzen.ooxml.package import parse_xml
from ranzen.search.pdf_text import read_pdf
from ranzen.text_decoding import read_text_prefix

MAX_TEXT_LENGTH = 2_000_000
# No supported encoding needs more than four bytes for a character.
MAX_PLAIN_TEXT_BYTES = 4 * MAX_TEXT_LENGTH

# Soft hyphens, zero-width characters, and PDFium's marks for a hyphen at the end of a line.
INVISIBLE_CHARACTERS = re.compile("[\x02\xad\u200b\u2060\ufeff\ufffe]")
SEPARATORS = re.compile(r"[\s\x00-\x1f\x7f-\x9f\ud800-\udfff]+")
LIGATURES = re.compile("[\ufb00-\ufb06]")

# The parts of docx and pptx files that hold text, in reading order, without their number.
OOXML_TEXT_PARTS = (
    "word/document",
    "word/footnotes",
    "word/endnotes",
    "word/header",
    "word/footer",
    "word/diagrams/data",
    "word/charts/chart",
    "ppt/slides/slide",
    "ppt/diagrams/data",
    "ppt/charts/chart",
    "ppt/notesSlides/notesSlide",
)
OOXML_SEPARATOR_TAGS = ("{*}p", "{*}br", "{*}cr", "{*}tab", "{*}ptab")
ODF_SEPARATOR_TAGS = ("{*}p", "{*}h", "{*}s", "{*}tab", "{*}line-break", "{*}note")


def supports_extraction(file_name: str) -> bool:
    return _get_extension(file_name) in TEXT_READERS


def is_plain_text(file_name: str) -> bool:
    return TEXT_READERS.get(_get_extension(file_name)) is _read_plain_text


def extract_text(file_path: Path, file_name: str) -> str:
    """Return the first `MAX_TEXT_LENGTH` characters of the file as one line of NFC text."""
    passages: list[str] = []
    text_length = 0
    read_passages = TEXT_READERS[_get_extension(file_name)]
    for passage in filter(None, map(_clean_text, read_passages(file_path))):
        passages.append(passage)
        text_length += len(passage) + 1
        if text_length > MAX_TEXT_LENGTH:
            break
    return " ".join(passages)[:MAX_TEXT_LENGTH]


def _get_extension(file_name: str) -> str:
    return Path(file_name).suffix.lower()


def _clean_text(text: str) -> str:
    text = INVISIBLE_CHARACTERS.sub("", text)
    text = LIGATURES.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    return unicodedata.normalize("NFC", SEPARATORS.sub(" ", text).strip())


def _read_plain_text(file_path: Path) -> Iterator[str]:
    with file_path.open("rb") as file:
        yield read_text_prefix(file, MAX_PLAIN_TEXT_BYTES)


def _read_workbook(file_path: Path) -> Iterator[str]:
    with file_path.open("rb") as file, CalamineWorkbook.from_filelike(file) as workbook:
        for sheet in workbook.sheets_metadata:
            if sheet.typ == SheetTypeEnum.WorkSheet:
                rows = workbook.get_sheet_by_name(sheet.name, load_merged_cells=False).to_python()
                for row in rows:
                    yield " ".join(_format_cell_value(value) for value in row)
        yield from workbook.sheet_names


def _format_cell_value(value: object) -> str:
    """Write numbers and dates as a German spreadsheet shows them."""
    if isinstance(value, float):
        return f"{value:.15g}".replace(".", ",")
    return f"{value:%d.%m.%Y}" if isinstance(value, date) else str(value)


def _read_ooxml(file_path: Path) -> Iterator[str]:
    with zipfile.ZipFile(file_path) as archive:
        # Sorting by length first puts slide2.xml before slide10.xml.
        part_names = sorted(archive.namelist(), key=lambda name: (len(name), name))
        for part_prefix in OOXML_TEXT_PARTS:
            for part_name in filter(re.compile(rf"{part_prefix}\d*\.xml").fullmatch, part_names):
                yield _read_ooxml_part(archive.read(part_name))


def _read_ooxml_part(content: bytes) -> str:
    root = parse_xml(content)
    # Fallback repeats a text box for older programs, and moveFrom is tracked as deleted.
    etree.strip_elements(root, "{*}Fallback", "{*}moveFrom")
    for hyphen in root.iter("{*}noBreakHyphen"):
        hyphen.tag, hyphen.text = "t", "-"
    elements = etree.iterwalk(root, events=("start", "end"), tag=("{*}t", *OOXML_SEPARATOR_TAGS))
    pieces = []
    for event, element in elements:
        if etree.QName(element).localname != "t":
            pieces.append(" ")
        elif event == "start":
            pieces.append(element.text or "")
    return "".join(pieces)


def _read_open_document(file_path: Path) -> Iterator[str]:
    with zipfile.ZipFile(file_path) as archive:
        root = parse_xml(archive.read("content.xml"))
    etree.strip_elements(
        root, "{*}automatic-styles", "{*}tracked-changes", "{*}binary-data", with_tail=False
    )
    for element in root.iter(*ODF_SEPARATOR_TAGS):
        element.text, element.tail = f" {element.text or ''}", f" {element.tail or ''}"
    yield "".join(root.itertext())


TEXT_READERS: dict[str, Callable[[Path], Iterator[str]]] = {
    ".pdf": read_pdf,
    ".docx": _read_ooxml,
    ".pptx": _read_ooxml,
    ".xlsx": _read_workbook,
    ".odt": _read_open_document,
    ".ods": _read_open_document,
    ".odp": _read_open_document,
    ".txt": _read_plain_text,
    ".md": _read_plain_text,
    ".markdown": _read_plain_text,
    ".csv": _read_plain_text,
    ".tsv": _read_plain_text,
}
