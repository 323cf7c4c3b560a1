from ranzen.context import ServiceContext
from ranzen.nodes.models import Node
from ranzen.previews.tasks import PDF_MIME, create_thumbnail
from ranzen.signals import node_changed
from ranzen.versions.service import get_current_version


@node_changed.connect
def enqueue_thumbnail(context: ServiceContext, node: Node) -> None:
    """Render a new current version, or a file that was renamed to a supported extension."""
    is_bitmap = node.mime.startswith("image/") and node.mime != "image/svg+xml"
    if not is_bitmap and node.mime != PDF_MIME:
        return
    version = get_current_version(context, node)
    if version is not None and not version.has_thumbnail:
        version.has_thumbnail = None
        create_thumbnail.enqueue(context, version.id)
