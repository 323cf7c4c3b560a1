from http import HTTPStatus

from ranzen.nodes import copying, creating, queries, schemas, updating
from ranzen.nodes.describing import describe_node
from ranzen.pagination import Page
from ranzen.schemas import IdPath, JsonObject
from ranzen.web import create_blueprint, get_actor, get_context
from ranzen.web.idempotency import ignore_idempotency_key

blueprint = create_blueprint("nodes", __name__)


@blueprint.get("/nodes", responses={200: Page[schemas.Node]})
def list_nodes(query: schemas.NodeListQuery) -> JsonObject:
    """List a folder's children, folders first."""
    return queries.list_children(get_context(), get_actor(), query)


@blueprint.post("/nodes", responses={201: schemas.Node})
def create_node(body: schemas.NodeCreation) -> tuple[schemas.Node, int]:
    """Create a folder or an empty office document."""
    context, actor = get_context(), get_actor()
    node = creating.create_node(context, actor, body)
    return describe_node(context, actor, node.id), HTTPStatus.CREATED


@blueprint.get("/nodes/<uuid:id>", responses={200: schemas.NodeDetail})
def get_node(path: IdPath) -> schemas.NodeDetail:
    """Describe a node with its breadcrumbs."""
    return queries.get_node_detail(get_context(), get_actor(), path.id)


@blueprint.patch("/nodes/<uuid:id>", responses={200: schemas.Node})
def update_node(path: IdPath, body: schemas.NodeUpdate) -> schemas.Node:
    """Rename, move, tag, trash or restore a node."""
    context, actor = get_context(), get_actor()
    node = updating.update_node(context, actor, path.id, body)
    return describe_node(context, actor, node.id)


@blueprint.post("/nodes/<uuid:id>/copy", responses={201: schemas.Node})
def copy_node(path: IdPath, body: schemas.NodeCopy) -> tuple[schemas.Node, int]:
    """Copy a file, or a folder with its content."""
    context, actor = get_context(), get_actor()
    node = copying.copy_node(context, actor, path.id, body)
    return describe_node(context, actor, node.id), HTTPStatus.CREATED


@blueprint.post("/nodes/access-check", responses={200: schemas.AccessCheckResult})
@ignore_idempotency_key
def check_node_access(body: schemas.AccessCheck) -> schemas.AccessCheckResult:
    """Tell which nodes the user can still read, so that a device can delete the others."""
    node_ids = queries.filter_readable_node_ids(get_context(), get_actor(), body.node_ids)
    return schemas.AccessCheckResult(readable_node_ids=node_ids)
