from ranzen.assignments.submitted_files import replace_blocked_version
from ranzen.context import ServiceContext
from ranzen.nodes.models import Node
from ranzen.signals import version_scanned
from ranzen.versions.models import ScanState, Version


@version_scanned.connect
def update_submitted_file(context: ServiceContext, node: Node, version: Version) -> None:
    if version.scan_state is ScanState.BLOCKED:
        replace_blocked_version(context, node, version)
