from uuid import UUID

from sqlalchemy import select

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.nodes.access import require_locked_node
from ranzen.nodes.events import publish_node_change
from ranzen.permissions import Capability
from ranzen.scanning.tasks import schedule_scan
from ranzen.versions.models import ScanState, Version


def retry_failed_scans(context: ServiceContext, actor: Actor, node_id: UUID) -> None:
    node = require_locked_node(context, actor, node_id, Capability.EDIT)
    failed_versions = select(Version).where(
        Version.node_id == node.id, Version.scan_state == ScanState.ERROR
    )
    for version in context.session.scalars(failed_versions).all():
        version.scan_state = ScanState.PENDING
        version.scan_reason = None
        schedule_scan(context, version)
    publish_node_change(context, node)
