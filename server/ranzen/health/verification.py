"""Compares objects, versions and `used_bytes`. It only reads, and can run during operation."""

import hashlib
from collections.abc import Iterator
from datetime import timedelta
from itertools import islice

from sqlalchemy import func, select, union

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.drives.models import Drive, QuotaReservation
from ranzen.editing.models import DocumentResource
from ranzen.nodes.models import Node
from ranzen.objects.keys import VERSION_KEY_PREFIX
from ranzen.objects.models import ObjectDeletion
from ranzen.objects.service import COPY_CHUNK_BYTES
from ranzen.versions.models import IS_STORED_VERSION, ScanState, Version

BATCH_SIZE = 1000
# A newer object may belong to a transaction that has not committed yet.
MIN_UNREFERENCED_AGE = timedelta(hours=1)


def find_storage_problems(context: ServiceContext, *, check_hashes: bool) -> Iterator[str]:
    yield from _find_wrong_usage(context)
    yield from _find_wrong_current_versions(context)
    yield from _find_missing_editor_resources(context)
    versions = select(Version).where(IS_STORED_VERSION).execution_options(yield_per=BATCH_SIZE)
    for version in context.session.scalars(versions):
        if problem := _check_object(context, version, check_hashes=check_hashes):
            yield f"version_id={version.id} object_key={version.object_key}: {problem}"


def find_unreferenced_keys(context: ServiceContext) -> Iterator[str]:
    """Such objects are left by a crash during an editor's save, or by restoring a backup."""
    cutoff = get_current_time() - MIN_UNREFERENCED_AGE
    objects = context.adapters.object_store.list_objects(VERSION_KEY_PREFIX)
    keys = (info.key for info in objects if info.modified_at < cutoff)
    while batch := set(islice(keys, BATCH_SIZE)):
        referenced_keys = union(
            select(Version.object_key).where(Version.object_key.in_(batch), IS_STORED_VERSION),
            select(QuotaReservation.object_key).where(QuotaReservation.object_key.in_(batch)),
            select(ObjectDeletion.object_key).where(ObjectDeletion.object_key.in_(batch)),
        )
        yield from sorted(batch - set(context.session.scalars(referenced_keys)))


def _find_wrong_usage(context: ServiceContext) -> Iterator[str]:
    version_bytes = (
        select(func.coalesce(func.sum(Version.size_bytes), 0))
        .join(Node, Node.id == Version.node_id)
        .where(Node.drive_id == Drive.id, IS_STORED_VERSION)
        .scalar_subquery()
    )
    drives = select(Drive.id, Drive.used_bytes, version_bytes)
    for drive_id, used_bytes, expected_bytes in context.session.execute(
        drives.where(Drive.used_bytes != version_bytes)
    ):
        yield f"drive_id={drive_id}: used_bytes={used_bytes}, expected {expected_bytes}"


def _find_wrong_current_versions(context: ServiceContext) -> Iterator[str]:
    newest_clean_id = (
        select(Version.id)
        .where(Version.node_id == Node.id, Version.scan_state == ScanState.CLEAN)
        .order_by(Version.number.desc())
        .limit(1)
        .scalar_subquery()
    )
    node_ids = select(Node.id).where(Node.current_version_id.is_distinct_from(newest_clean_id))
    for node_id in context.session.scalars(node_ids):
        yield f"node_id={node_id}: current_version_id is not the newest clean version"


def _find_missing_editor_resources(context: ServiceContext) -> Iterator[str]:
    keys = select(DocumentResource.object_key).distinct().execution_options(yield_per=BATCH_SIZE)
    for key in context.session.scalars(keys):
        if context.adapters.object_store.get_object_size(key) is None:
            yield f"editor resource object_key={key}: object is missing"


def _check_object(context: ServiceContext, version: Version, *, check_hashes: bool) -> str | None:
    object_store = context.adapters.object_store
    size_bytes = object_store.get_object_size(version.object_key)
    if size_bytes is None:
        return "object is missing"
    if size_bytes != version.size_bytes:
        return f"size_bytes={size_bytes}, expected {version.size_bytes}"
    if check_hashes and version.sha256:
        digest = hashlib.sha256()
        with object_store.open_object(version.object_key) as stream:
            while chunk := stream.read(COPY_CHUNK_BYTES):
                digest.update(chunk)
        if digest.hexdigest() != version.sha256:
            return f"sha256={digest.hexdigest()}, expected {version.sha256}"
    return None
