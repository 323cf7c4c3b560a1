"""Frees quota by deleting old versions."""

from uuid import UUID

from sqlalchemy import Select, delete, exists, func, select

from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.drives.models import Drive
from ranzen.nodes.models import Node
from ranzen.objects.service import schedule_object_deletion
from ranzen.versions.models import ScanState, Version, VersionPin

RETAINED_VERSION_COUNT = 50


def choose_versions_to_prune(
    context: ServiceContext, drive: Drive, missing_bytes: int
) -> list[UUID] | None:
    """Return the oldest prunable versions that free `missing_bytes`, or None if all do not."""
    version_ids = []
    for version_id, size_bytes in context.session.execute(_select_prunable_versions(drive)).all():
        version_ids.append(version_id)
        missing_bytes -= size_bytes
        if missing_bytes <= 0:
            return version_ids
    return None


def prune_versions(context: ServiceContext, drive: Drive, version_ids: list[UUID]) -> None:
    pruned_versions = context.session.execute(
        delete(Version)
        .where(build_id_filter(Version.id, version_ids), _IS_UNPINNED)
        .returning(Version.object_key, Version.size_bytes)
    ).all()
    drive.used_bytes -= sum(version.size_bytes for version in pruned_versions)
    schedule_object_deletion(context, (version.object_key for version in pruned_versions))


_IS_UNPINNED = ~exists().where(VersionPin.version_id == Version.id)


def _select_prunable_versions(drive: Drive) -> Select[UUID, int]:
    # Only clean versions are ranked, so the current one always has rank 1.
    rank = func.row_number().over(partition_by=Version.node_id, order_by=Version.number.desc())
    ranked = (
        select(Version.id, rank.label("rank"))
        .join(Node, Node.id == Version.node_id)
        .where(Node.drive_id == drive.id, Version.scan_state == ScanState.CLEAN)
        .subquery()
    )
    return (
        select(Version.id, Version.size_bytes)
        .join(ranked, ranked.c.id == Version.id)
        .where(ranked.c.rank > RETAINED_VERSION_COUNT, _IS_UNPINNED)
        .order_by(Version.created_at, Version.number)
        # Waits for a transaction that is pinning the version, so that the deletion sees its pin.
        .with_for_update(of=Version)
    )
