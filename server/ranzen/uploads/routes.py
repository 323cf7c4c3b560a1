from http import HTTPStatus

from flask import request
from werkzeug.exceptions import LengthRequired

from ranzen.nodes.describing import describe_node
from ranzen.nodes.schemas import Node
from ranzen.schemas import IdPath
from ranzen.uploads import schemas, service, sessions
from ranzen.web import BINARY_BODY, create_blueprint, get_actor, get_context
from ranzen.web.idempotency import ignore_idempotency_key

blueprint = create_blueprint("uploads", __name__)


@blueprint.post("/uploads", request_body=BINARY_BODY, responses={201: Node})
def upload_file(query: schemas.UploadTarget) -> tuple[Node, int]:
    """Upload a file in one request. It stays pending until the virus scan ends."""
    context, actor, size_bytes = get_context(), get_actor(), _accept_file_body()
    node = service.upload_file(context, actor, query, request.stream, size_bytes)
    return describe_node(context, actor, node.id), HTTPStatus.CREATED


@blueprint.post("/upload-sessions", responses={200: schemas.UploadSession})
@ignore_idempotency_key
def create_upload_session(body: schemas.UploadSessionCreation) -> schemas.UploadSession:
    """Start a resumable upload and reserve its quota."""
    return sessions.create_session(get_context(), get_actor(), body)


@blueprint.get("/upload-sessions/<uuid:id>", responses={200: schemas.UploadSession})
def get_upload_session(path: IdPath) -> schemas.UploadSession:
    """Tell which parts have arrived."""
    return sessions.describe_session(get_context(), get_actor(), path.id)


@blueprint.delete("/upload-sessions/<uuid:id>", responses={204: None})
def cancel_upload_session(path: IdPath) -> None:
    """Delete the parts and release the quota."""
    sessions.cancel_session(get_context(), get_actor(), path.id)


@blueprint.put(
    "/upload-sessions/<uuid:id>/parts/<int:number>", request_body=BINARY_BODY, responses={204: None}
)
@ignore_idempotency_key
def upload_part(path: schemas.PartPath) -> None:
    """Store or overwrite one part. Parts can arrive in any order."""
    size_bytes = _accept_file_body()
    sessions.upload_part(get_context(), get_actor(), path, request.stream, size_bytes)


@blueprint.post("/upload-sessions/<uuid:id>/complete", responses={200: Node})
def complete_upload_session(path: IdPath) -> Node:
    """Turn the parts into a pending version."""
    context, actor = get_context(), get_actor()
    node = sessions.complete_session(context, actor, path.id)
    return describe_node(context, actor, node.id)


def _accept_file_body() -> int:
    """Lift the limit for JSON bodies, and return the size that the client announced."""
    if "Transfer-Encoding" in request.headers:
        raise LengthRequired("Content-Length is required, because quota is reserved first")
    size_bytes = request.content_length or 0
    service.check_file_size(size_bytes)
    request.max_content_length = service.MAX_FILE_BYTES
    return size_bytes
