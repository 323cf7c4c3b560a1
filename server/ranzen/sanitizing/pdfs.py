"""Copies the pages of a PDF into a new one, which has no author, comments or earlier revisions."""

from pathlib import Path

import pikepdf
from pikepdf import Name
from pikepdf.sanitize import remove_attachments

from ranzen.sanitizing.jpeg import sanitize_jpeg, sanitize_jpeg_2000

DRAWN_PAGE_KEYS = {
    *("/Type", "/Parent", "/Contents", "/Resources", "/Group"),
    *("/MediaBox", "/CropBox", "/Rotate", "/UserUnit"),
}
METADATA_KEYS = {
    *("/Metadata", "/PieceInfo", "/LastModified", "/CreatorInfo", "/Alternates", "/OPI"),
    *("/PTEX.FileName", "/PTEX.InfoDict"),
}
SANITIZERS_BY_FILTER = {"/DCTDecode": sanitize_jpeg, "/JPXDecode": sanitize_jpeg_2000}


def sanitize_pdf(source_path: Path, output_path: Path) -> None:
    with pikepdf.open(source_path) as source, pikepdf.new() as output:
        remove_attachments(source)
        # Filled form fields and drawn annotations become page content, without their authors.
        source.generate_appearance_streams()
        source.flatten_annotations("screen")
        for page in source.pages:
            for key in set(page.obj.keys()) - DRAWN_PAGE_KEYS:
                del page.obj[key]
            output.pages.append(page)
        # Without this, hidden layers would be shown.
        if layers := source.Root.get(Name.OCProperties):
            output.Root.OCProperties = output.copy_foreign(source.make_indirect(layers))

        for pdf_object in output.objects:
            _remove_metadata_keys(pdf_object)
            if isinstance(pdf_object, pikepdf.Stream):
                _sanitize_photo(pdf_object)
        output.save(output_path, min_version=source.pdf_version)


def _remove_metadata_keys(pdf_object: object) -> None:
    """Clean the object and its direct children. The caller visits the indirect ones."""
    if isinstance(pdf_object, pikepdf.Dictionary | pikepdf.Stream):
        for key in METADATA_KEYS.intersection(pdf_object.keys()):
            del pdf_object[key]
        children = [child for _, child in pdf_object.items()]
    elif isinstance(pdf_object, pikepdf.Array):
        children = list(pdf_object)
    else:
        return
    for child in children:
        if isinstance(child, pikepdf.Object) and not child.is_indirect:
            _remove_metadata_keys(child)


def _sanitize_photo(stream: pikepdf.Stream) -> None:
    """A PDF embeds a JPEG file as it is, with the location where it was taken."""
    filters = _get_list(stream, Name.Filter)
    sanitize_content = SANITIZERS_BY_FILTER.get(str(filters[-1])) if filters else None
    if sanitize_content is None:
        return
    parameters: list[pikepdf.Object] | list[None]
    parameters = _get_list(stream, Name.DecodeParms) or [None] * len(filters)
    # Decodes the outer filters, such as ASCII85, and not the image.
    stream.Filter, stream.DecodeParms = pikepdf.Array(filters[:-1]), pikepdf.Array(parameters[:-1])
    content = sanitize_content(stream.read_bytes(pikepdf.StreamDecodeLevel.specialized))
    stream.write(content)
    stream.Filter, stream.DecodeParms = pikepdf.Array(filters[-1:]), pikepdf.Array(parameters[-1:])


def _get_list(stream: pikepdf.Stream, key: Name) -> list[pikepdf.Object]:
    value = stream.get(key)
    if value is None:
        return []
    return list(value) if isinstance(value, pikepdf.Array) else [value]
