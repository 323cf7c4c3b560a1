from collections.abc import Sequence

from ranzen.context import ServiceContext
from ranzen.nodes.models import Node
from ranzen.previews.tasks import PDF_MIME, create_thumbnail
from ranzen.signals import nodes_changed
from ranzen.versions.service import get_current_version


@nodes_changed.connect
def enqueue_thumbnails(context: ServiceContext, nodes: Sequence[Node]) -> None:
    """Render new current versions, and files that were renamed to a supported extension."""
    for node in nodes:
        _enqueue_thumbnail(context, node)


def _enqueue_thumbnail(context: ServiceContext, node: Node) -> None:
    is_bitmap = node.mime.startswith("image/") and node.mime != "image/svg+xml"
    if not is_bitmap and node.mime != PDF_MIME:
        return
    version = get_current_version(context, node)
    if version is not None and not version.has_thumbnail:
        version.has_thumbnail = None
        create_thumbnail.enqueue(context, version.id)
