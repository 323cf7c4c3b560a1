"""Reads a PDF's text layer, and the answers that were typed into fields or onto its pages."""

from collections.abc import Callable, Iterator
from functools import partial
from pathlib import Path

import pypdfium2
from pypdfium2 import raw as pdfium


def read_pdf(file_path: Path) -> Iterator[str]:
    with pypdfium2.PdfDocument(file_path) as document:
        document.init_forms()
        for page in document:
            yield page.get_textpage().get_text_bounded()
            for index in range(pdfium.FPDFPage_GetAnnotCount(page)):
                annotation = pdfium.FPDFPage_GetAnnot(page, index)
                text = _read_annotation(document.formenv, annotation)
                pdfium.FPDFPage_CloseAnnot(annotation)
                yield text
            page.close()


def _read_annotation(form: object, annotation: object) -> str:
    if pdfium.FPDFAnnot_GetFlags(annotation) & pdfium.FPDF_ANNOT_FLAG_HIDDEN:
        return ""
    if pdfium.FPDFAnnot_GetSubtype(annotation) == pdfium.FPDF_ANNOT_FREETEXT:
        return _read_string(partial(pdfium.FPDFAnnot_GetStringValue, annotation, b"Contents"))
    if pdfium.FPDFAnnot_GetFormFieldType(form, annotation) == pdfium.FPDF_FORMFIELD_TEXTFIELD:
        return _read_string(partial(pdfium.FPDFAnnot_GetFormFieldValue, form, annotation))
    return ""


def _read_string(fill_buffer: Callable[[object, int], int]) -> str:
    """`fill_buffer` returns the size in bytes of a null-terminated UTF-16 string."""
    size_bytes = fill_buffer(None, 0)
    buffer = (pdfium.FPDF_WCHAR * (size_bytes // 2))()
    fill_buffer(buffer, size_bytes)
    return bytes(buffer)[:-2].decode("utf-16-le", "ignore")
