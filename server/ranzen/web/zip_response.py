from flask import Response

from ranzen.web.downloads import build_content_disposition
from ranzen.zip_archive import ZipArchive


def build_zip_response(archive: ZipArchive, file_name: str) -> Response:
    response = Response(iter(archive.stream), mimetype="application/zip")
    response.content_length = len(archive.stream)
    response.headers["Content-Disposition"] = build_content_disposition(file_name)
    return response
