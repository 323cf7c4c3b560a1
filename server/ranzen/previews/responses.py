from flask import Response, request

from ranzen.context import ServiceContext
from ranzen.errors import NotFoundError
from ranzen.objects.keys import get_thumbnail_key
from ranzen.previews.display_images import ensure_display_image
from ranzen.versions.models import Version
from ranzen.web import get_runtime


def build_thumbnail_response(version: Version) -> Response:
    if not version.has_thumbnail:
        raise NotFoundError(f"version_id={version.id} has no thumbnail")
    return _build_image_response(version, get_thumbnail_key(version.object_key))


def build_display_image_response(context: ServiceContext, version: Version) -> Response:
    return _build_image_response(version, ensure_display_image(context, version))


def _build_image_response(version: Version, object_key: str) -> Response:
    with get_runtime().adapters.object_store.open_object(object_key) as stream:
        response = Response(stream.read(), mimetype="image/webp")
    response.set_etag(str(version.id))
    response.make_conditional(request)
    return response
