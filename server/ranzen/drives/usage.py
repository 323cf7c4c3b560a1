from sqlalchemy import ColumnElement, func, select

from ranzen.context import ServiceContext
from ranzen.drives.models import Drive
from ranzen.nodes.models import Node
from ranzen.schemas import ApiModel
from ranzen.versions.models import IS_STORED_VERSION, ScanState, Version


class StorageUsage(ApiModel):
    quota_bytes: int
    used_bytes: int
    file_bytes: int
    """Current content and uploads that wait for their scan."""
    version_bytes: int
    """Earlier versions of files that are not trashed."""
    trash_bytes: int


def compute_storage_usage(context: ServiceContext, drive: Drive) -> StorageUsage:
    is_trashed = Node.deleted_at.is_not(None)
    is_earlier = (Version.scan_state == ScanState.CLEAN) & (Version.id != Node.current_version_id)
    file_bytes, version_bytes, trash_bytes = context.session.execute(
        select(
            _sum_sizes(~is_trashed & ~is_earlier),
            _sum_sizes(~is_trashed & is_earlier),
            _sum_sizes(is_trashed),
        )
        .join_from(Node, Version, Version.node_id == Node.id)
        .where(Node.drive_id == drive.id, IS_STORED_VERSION)
    ).one()
    return StorageUsage(
        quota_bytes=drive.quota_bytes,
        used_bytes=drive.used_bytes,
        file_bytes=file_bytes,
        version_bytes=version_bytes,
        trash_bytes=trash_bytes,
    )


def _sum_sizes(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(Version.size_bytes).filter(condition), 0)
