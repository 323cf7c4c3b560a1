from ranzen.nodes.describing import describe_node
from ranzen.nodes.schemas import Node
from ranzen.scanning.service import retry_failed_scans
from ranzen.schemas import IdPath
from ranzen.web import create_blueprint, get_actor, get_context

blueprint = create_blueprint("scanning", __name__)


@blueprint.post("/nodes/<uuid:id>/rescan", responses={200: Node})
def rescan_node(path: IdPath) -> Node:
    """Scan the file's versions in state `error` again."""
    context, actor = get_context(), get_actor()
    retry_failed_scans(context, actor, path.id)
    return describe_node(context, actor, path.id)
