"""Streams objects to clients, with ranges and conditional requests."""

import unicodedata
from http import HTTPStatus
from urllib.parse import quote

from flask import Response, request
from werkzeug.exceptions import RequestedRangeNotSatisfiable
from werkzeug.http import dump_options_header
from werkzeug.wsgi import FileWrapper

from ranzen.web.context import get_runtime

CHUNK_SIZE_BYTES = 256 * 1024


def build_download_response(
    *, object_key: str, size_bytes: int, etag: str, name: str, mime: str, is_inline: bool = False
) -> Response:
    response = Response(content_type=mime, headers={"Accept-Ranges": "bytes"})
    response.set_etag(etag)
    if request.if_none_match.contains_weak(etag):
        response.status_code = HTTPStatus.NOT_MODIFIED
        return response

    byte_range = _get_requested_range(size_bytes, etag)
    if byte_range:
        response.status_code = HTTPStatus.PARTIAL_CONTENT
        response.content_range.set(byte_range.start, byte_range.stop, size_bytes)
    stream = get_runtime().adapters.object_store.open_object(object_key, byte_range)
    response.response = FileWrapper(stream, CHUNK_SIZE_BYTES)
    response.content_length = len(byte_range) if byte_range else size_bytes
    response.headers["Content-Disposition"] = build_content_disposition(name, is_inline=is_inline)
    return response


def build_content_disposition(name: str, *, is_inline: bool = False) -> str:
    ascii_name = unicodedata.normalize("NFD", name).encode("ascii", "ignore").decode()
    return dump_options_header(
        "inline" if is_inline else "attachment",
        {"filename": ascii_name, "filename*": f"UTF-8''{quote(name, safe='')}"},
    )


def _get_requested_range(size_bytes: int, etag: str) -> range | None:
    """Return None where HTTP asks for the whole content: several ranges, or a stale If-Range."""
    if request.range is None or len(request.range.ranges) != 1 or size_bytes == 0:
        return None
    if "If-Range" in request.headers and request.if_range.etag != etag:
        return None
    byte_range = range(size_bytes)[slice(*request.range.ranges[0])]
    if not byte_range:
        raise RequestedRangeNotSatisfiable(size_bytes)
    return byte_range
