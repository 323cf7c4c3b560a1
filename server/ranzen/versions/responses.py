from flask import Response

from ranzen.errors import NotFoundError
from ranzen.versions.models import Version
from ranzen.web.downloads import build_download_response


def build_content_response(
    version: Version, name: str, mime: str, *, is_inline: bool = False
) -> Response:
    if not version.is_clean:
        raise NotFoundError(f"version_id={version.id} has scan_state={version.scan_state}")
    return build_download_response(
        object_key=version.object_key,
        size_bytes=version.size_bytes,
        etag=str(version.id),
        name=name,
        mime=mime,
        is_inline=is_inline,
    )
