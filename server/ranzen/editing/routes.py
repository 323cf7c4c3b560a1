from http import HTTPStatus

from flask import Response, request

from ranzen.editing import schemas, sessions
from ranzen.editing.access import authenticate_writer, require_readable_generation
from ranzen.editing.document_state import MAX_UPDATE_BYTES, compact_state
from ranzen.editing.errors import SaveInProgressError
from ranzen.editing.images import MAX_IMAGE_BYTES, insert_image
from ranzen.editing.importing import wait_for_import
from ranzen.editing.pages import render_editor_page
from ranzen.editing.resources import load_resource
from ranzen.editing.saving import save_and_wait
from ranzen.editing.updates import accept_unsent_update
from ranzen.schemas import IdPath
from ranzen.web import BINARY_BODY, allow_anonymous, create_blueprint, get_actor, get_context
from ranzen.web.idempotency import ignore_idempotency_key

blueprint = create_blueprint("editing", __name__, template_folder="templates")

MAX_BODY_BYTES_BY_ENDPOINT = {
    "editing.add_unsent_update": 3 * MAX_UPDATE_BYTES,
    "editing.add_document_image": MAX_IMAGE_BYTES,
    "editing.add_pasted_image": MAX_IMAGE_BYTES,
}


@blueprint.before_request
def raise_body_limit() -> None:
    # A JSON body is read before its view runs.
    request.max_content_length = MAX_BODY_BYTES_BY_ENDPOINT.get(str(request.endpoint))


@blueprint.post("/nodes/<uuid:id>/edit-session", responses={200: schemas.EditSession})
@ignore_idempotency_key
def create_edit_session(path: IdPath, query: schemas.EditSessionOptions) -> schemas.EditSession:
    """Return the address of an office document's editor page. A viewer gets a read-only one."""
    return sessions.create_edit_session(get_context(), get_actor(), path.id, query)


@blueprint.post("/nodes/<uuid:id>/document-updates", responses={200: schemas.DeliveredUpdate})
@ignore_idempotency_key
def add_unsent_update(path: IdPath, body: schemas.UnsentUpdate) -> schemas.DeliveredUpdate:
    """Deliver the edits of a page that has ended. After a replacement they become a copy."""
    return accept_unsent_update(get_context(), get_actor(), path.id, body)


@blueprint.post(
    "/nodes/<uuid:id>/document-images",
    request_body=BINARY_BODY,
    responses={201: schemas.InsertedImage},
)
def add_document_image(
    path: IdPath, query: schemas.ImageTarget
) -> tuple[schemas.InsertedImage, int]:
    """Scan and store an image that an editor is about to insert."""
    size_bytes = request.content_length or 0
    image = insert_image(get_context(), get_actor(), path.id, query, request.stream, size_bytes)
    return image, HTTPStatus.CREATED


# The remaining routes serve the editor pages, and are not part of the app's API.


@blueprint.get("/editor/pages/<uuid:id>", doc_ui=False)
def get_editor_page(path: IdPath, query: schemas.Appearance) -> Response:
    config = sessions.redeem_page_url(get_context(), get_actor(), path.id)
    return render_editor_page(get_context(), config, query)


@blueprint.get("/editor/state", doc_ui=False)
@allow_anonymous
def get_document_state(query: schemas.EditorTokenQuery) -> Response:
    context = get_context()
    generation = require_readable_generation(context, query.token)
    wait_for_import(context, generation)
    state = compact_state(context, generation.id)
    headers = {"Content-Encoding": "gzip", "Document-Sequence": str(state.sequence)}
    return Response(state.snapshot, headers=headers, mimetype="application/octet-stream")


@blueprint.get("/editor/resources/<resourceId>", doc_ui=False)
@allow_anonymous
def get_document_resource(path: schemas.ResourcePath, query: schemas.EditorTokenQuery) -> Response:
    generation = require_readable_generation(get_context(), query.token)
    resource = load_resource(get_context(), generation.id, path.resource_id)
    return Response(resource.content, mimetype=resource.mime)


@blueprint.post("/editor/images", doc_ui=False)
@allow_anonymous
def add_pasted_image(query: schemas.PastedImageQuery) -> tuple[schemas.InsertedImage, int]:
    context = get_context()
    rights = authenticate_writer(context, query.token)
    target = schemas.ImageTarget(generation_id=rights.generation.id, name=query.name)
    size_bytes = request.content_length or 0
    image = insert_image(context, rights.actor, rights.node.id, target, request.stream, size_bytes)
    return image, HTTPStatus.CREATED


@blueprint.post("/editor/save", doc_ui=False)
@allow_anonymous
def save_document_version(query: schemas.EditorTokenQuery) -> None:
    rights = authenticate_writer(get_context(), query.token)
    if not save_and_wait(get_context(), rights.generation):
        raise SaveInProgressError(f"node_id={rights.node.id} cannot be saved now")
