from http import HTTPStatus

from flask import Response, request

from ranzen.nodes.access import require_node
from ranzen.pagination import Page, PageQuery
from ranzen.permissions import Capability
from ranzen.schemas import IdPath
from ranzen.versions import history, schemas
from ranzen.versions.responses import build_content_response
from ranzen.web import BINARY_BODY, create_blueprint, get_actor, get_context

blueprint = create_blueprint("versions", __name__)


@blueprint.get("/nodes/<uuid:id>/content", responses={200: BINARY_BODY, 206: BINARY_BODY})
def download_content(path: IdPath) -> Response:
    """Download the current version. Supports Range, If-Range and If-None-Match."""
    context = get_context()
    node = require_node(context, get_actor(), path.id, Capability.VIEW)
    # A device that keeps a file offline downloads every new version. If that download saved live
    # edits, each one would cause the next for as long as anyone types.
    if request.cache_control.max_stale:
        version = history.require_current_version(context, node)
    else:
        version = history.require_download_version(context, node)
    return build_content_response(version, node.name, node.mime)


@blueprint.get("/nodes/<uuid:id>/versions", responses={200: Page[schemas.Version]})
def list_versions(path: IdPath, query: PageQuery) -> Page[schemas.Version]:
    """List the clean versions and the user's own unscanned ones, newest first."""
    return history.list_versions(get_context(), get_actor(), path.id, query)


@blueprint.get(
    "/nodes/<uuid:id>/versions/<int:number>/content",
    responses={200: BINARY_BODY, 206: BINARY_BODY},
)
def download_version(path: schemas.VersionPath) -> Response:
    """Download one version."""
    context = get_context()
    node = require_node(context, get_actor(), path.id, Capability.EDIT)
    version = history.require_clean_version(context, node, path.number)
    return build_content_response(version, node.name, node.mime)


@blueprint.post("/nodes/<uuid:id>/versions/<int:number>/restore", responses={201: schemas.Version})
def restore_version(path: schemas.VersionPath) -> tuple[schemas.Version, int]:
    """Add a new version with the content of an earlier one."""
    version = history.restore_version(get_context(), get_actor(), path.id, path.number)
    return version, HTTPStatus.CREATED
