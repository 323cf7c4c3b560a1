from flask import Response, request

from ranzen.context import ServiceContext
from ranzen.errors import NotFoundError
from ranzen.objects.keys import get_sanitized_copy_key, get_thumbnail_key
from ranzen.previews.display_images import ensure_display_image
from ranzen.previews.tasks import request_sanitized_copy
from ranzen.versions.models import Version
from ranzen.web import get_runtime
from ranzen.web.downloads import build_download_response


def build_thumbnail_response(version: Version) -> Response:
    if not version.has_thumbnail:
        raise NotFoundError(f"version_id={version.id} has no thumbnail")
    return _build_image_response(version, get_thumbnail_key(version.object_key))


def build_display_image_response(context: ServiceContext, version: Version) -> Response:
    return _build_image_response(version, ensure_display_image(context, version))


def build_sanitized_copy_response(
    context: ServiceContext, version: Version, name: str, mime: str
) -> Response:
    size_bytes = request_sanitized_copy(context, version)
    if not size_bytes:
        raise NotFoundError(f"version_id={version.id} has no sanitized copy")
    return build_download_response(
        object_key=get_sanitized_copy_key(version.object_key),
        size_bytes=size_bytes,
        etag=f"{version.id}-sanitized",
        name=name,
        mime=mime,
        is_inline=True,
    )


def _build_image_response(version: Version, object_key: str) -> Response:
    with get_runtime().adapters.object_store.open_object(object_key) as stream:
        response = Response(stream.read(), mimetype="image/webp")
    response.set_etag(str(version.id))
    response.make_conditional(request)
    return response
