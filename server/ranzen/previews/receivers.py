from ranzen.context import ServiceContext
from ranzen.nodes.models import Node
from ranzen.previews.tasks import PDF_MIME, create_thumbnail
from ranzen.signals import version_scanned
from ranzen.versions.models import Version


@version_scanned.connect
def enqueue_thumbnail(context: ServiceContext, node: Node, version: Version) -> None:
    is_bitmap = node.mime.startswith("image/") and node.mime != "image/svg+xml"
    if version.is_clean and not version.has_thumbnail and (is_bitmap or node.mime == PDF_MIME):
        version.has_thumbnail = None
        create_thumbnail.enqueue(context, version.id)
