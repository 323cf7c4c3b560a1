from flask import Response, request

from ranzen.errors import NotFoundError
from ranzen.objects.keys import get_thumbnail_key
from ranzen.versions.models import Version
from ranzen.web import get_runtime


def build_thumbnail_response(version: Version) -> Response:
    if not version.has_thumbnail:
        raise NotFoundError(f"version_id={version.id} has no thumbnail")
    object_store = get_runtime().adapters.object_store
    with object_store.open_object(get_thumbnail_key(version.object_key)) as stream:
        response = Response(stream.read(), mimetype="image/webp")
    response.set_etag(str(version.id))
    response.make_conditional(request)
    return response
