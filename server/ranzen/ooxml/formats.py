"""The office format of each document type."""

from typing import Literal

from ranzen.ooxml import docx, pptx, xlsx
from ranzen.ooxml.office_format import OfficeFormat

DocumentType = Literal["text", "spreadsheet", "presentation"]

OFFICE_FORMATS: dict[DocumentType, OfficeFormat] = {
    "text": docx,
    "spreadsheet": xlsx,
    "presentation": pptx,
}
