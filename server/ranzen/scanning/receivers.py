from ranzen.context import ServiceContext
from ranzen.nodes.models import Node
from ranzen.scanning.tasks import schedule_scan
from ranzen.signals import version_added
from ranzen.versions.models import Version


@version_added.connect
def scan_added_version(context: ServiceContext, node: Node, version: Version) -> None:
    if not version.is_clean:
        schedule_scan(context, version)
