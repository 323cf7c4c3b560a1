"""Applies the outcome of a scan. Callers hold the drive's lock."""

from sqlalchemy import exists, select

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.live.events import Topic, publish_change
from ranzen.nodes.access import get_node_drive
from ranzen.nodes.events import publish_node_change, publish_usage_change
from ranzen.nodes.models import Node
from ranzen.objects.service import discard_object
from ranzen.scanning.audit import record_scan_event
from ranzen.scanning.inspection import Threat
from ranzen.scanning.models import ScanEvent, ScanResult
from ranzen.signals import version_scanned
from ranzen.versions.models import IS_STORED_VERSION, ScanReason, ScanState, Version
from ranzen.versions.service import promote_version


def mark_clean(context: ServiceContext, node: Node, version: Version, *, had_error: bool) -> None:
    version.scan_state = ScanState.CLEAN
    version.scan_reason = None
    version.scan_due_at = None
    promote_version(context, node, version)
    if had_error:
        _record_result(context, node, version)
    _announce_result(context, node, version)


def mark_blocked(context: ServiceContext, node: Node, version: Version, threat: Threat) -> None:
    version.scan_state = ScanState.BLOCKED
    version.scan_reason = threat.reason
    version.scan_due_at = None
    drive = get_node_drive(context, node)
    drive.used_bytes -= version.size_bytes
    discard_object(context, version.object_key)

    has_content = exists().where(Version.node_id == node.id, IS_STORED_VERSION)
    if not context.session.scalar(select(has_content)):
        # Deleted, but in no trash from which it could be restored.
        node.deleted_at = get_current_time()
        node.trash_root_id = None
    _record_result(context, node, version, threat.signature)
    publish_usage_change(context, drive, node)
    _announce_result(context, node, version)


def mark_error(context: ServiceContext, node: Node, version: Version) -> None:
    version.scan_state = ScanState.ERROR
    version.scan_reason = ScanReason.SCANNER_UNAVAILABLE
    _record_result(context, node, version)
    _announce_result(context, node, version)


def _record_result(
    context: ServiceContext, node: Node, version: Version, signature: str | None = None
) -> None:
    event = ScanEvent(
        version_id=version.id,
        uploader_id=version.author_id,
        file_name=node.name,
        result=ScanResult(version.scan_state),
        reason=version.scan_reason or ScanReason.NO_THREAT,
        signature=signature,
    )
    record_scan_event(context, node.drive_id, event)


def _announce_result(context: ServiceContext, node: Node, version: Version) -> None:
    version_scanned.send(context, node=node, version=version)
    publish_node_change(context, node)
    publish_change(context, Topic.USER, version.author_id)
