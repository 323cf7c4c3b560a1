"""Adds versions to files. Callers have checked rights and hold the drive's lock."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.drives.quota import QuotaExceededError, charge_quota
from ranzen.nodes.access import get_node_drive
from ranzen.nodes.events import announce_node_change, publish_node_change, publish_usage_change
from ranzen.nodes.models import Node, NodeKind
from ranzen.signals import content_requested, version_added, version_scanned
from ranzen.versions.models import ScanState, Version, VersionSource

_LAST_NUMBER = select(func.max(Version.number)).where(Version.node_id == bindparam("node_id"))


def add_version(context: ServiceContext, node: Node, version: Version) -> Version:
    """Charge a new version, and number it if it has no number. All content takes this path."""
    drive = get_node_drive(context, node)
    try:
        charge_quota(context, drive, version.size_bytes)
    except QuotaExceededError:
        # Refusing an editor's save would lose edits that were already acknowledged.
        if version.source is not VersionSource.EDITOR:
            raise
        drive.used_bytes += version.size_bytes

    version.id = uuid4()
    version.number = version.number or _compute_next_number(context, node)
    version.node_id = node.id
    if node.current_version_id is None:
        node.size_bytes = version.size_bytes
    context.session.add(version)

    if version.is_clean:
        promote_version(context, node, version)
    send_version_signals(context, node, version)
    publish_node_change(context, node)
    publish_usage_change(context, drive, node)
    context.session.flush()
    return version


def _compute_next_number(context: ServiceContext, node: Node) -> int:
    return (context.session.scalar(_LAST_NUMBER, {"node_id": node.id}) or 0) + 1


def promote_version(context: ServiceContext, node: Node, version: Version) -> None:
    """Make a clean version current, unless a later one finished its scan first."""
    current_version = get_current_version(context, node)
    if current_version is not None and current_version.number > version.number:
        return
    node.current_version_id = version.id
    node.size_bytes = version.size_bytes
    node.updated_at = get_current_time()
    announce_node_change(context, node)


def send_version_signals(context: ServiceContext, node: Node, version: Version) -> None:
    version_added.send(context, node=node, version=version)
    if version.is_clean:
        version_scanned.send(context, node=node, version=version)


def build_version_copy(original: Version, author_id: UUID, source: VersionSource) -> Version:
    """Refer to the same object. Bytes that were found clean need no second scan."""
    return Version(
        id=uuid4(),
        object_key=original.object_key,
        size_bytes=original.size_bytes,
        sha256=original.sha256,
        author_id=author_id,
        source=source,
        scan_state=ScanState.CLEAN if original.is_clean else ScanState.PENDING,
        is_encrypted=original.is_encrypted,
        has_thumbnail=original.has_thumbnail,
    )


def get_current_version(context: ServiceContext, node: Node) -> Version | None:
    if node.current_version_id is None:
        return None
    return context.session.get(Version, node.current_version_id)


def save_live_edits(context: ServiceContext, *nodes: Node, is_replacement: bool = False) -> None:
    """Turn unsaved edits into a version. Call it before any lock or write, since it may commit."""
    if node_ids := [node.id for node in nodes if node.kind is NodeKind.OFFICE_DOC]:
        content_requested.send(context, node_ids=node_ids, is_replacement=is_replacement)
