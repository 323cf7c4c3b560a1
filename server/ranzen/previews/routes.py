from flask import Response

from ranzen.nodes.access import require_node
from ranzen.permissions import Capability
from ranzen.previews.responses import build_thumbnail_response
from ranzen.previews.text import TextPreview, read_text_preview
from ranzen.schemas import IdPath
from ranzen.versions.history import require_current_version
from ranzen.web import BINARY_BODY, create_blueprint, get_actor, get_context

blueprint = create_blueprint("previews", __name__)


@blueprint.get("/nodes/<uuid:id>/thumbnail", responses={200: BINARY_BODY})
def get_thumbnail(path: IdPath) -> Response:
    """Return a WebP image of an image or of a PDF's first page."""
    context = get_context()
    node = require_node(context, get_actor(), path.id, Capability.VIEW)
    return build_thumbnail_response(require_current_version(context, node))


@blueprint.get("/nodes/<uuid:id>/text", responses={200: TextPreview})
def get_text_preview(path: IdPath) -> TextPreview:
    """Return the start of a text file in UTF-8, UTF-16 or Windows-1252."""
    context = get_context()
    node = require_node(context, get_actor(), path.id, Capability.VIEW)
    return read_text_preview(context, require_current_version(context, node))
