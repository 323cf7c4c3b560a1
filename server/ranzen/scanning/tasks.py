"""The scan job with its retries, and the jobs that recover and clean up after it."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import bindparam, delete, select, update

from ranzen.adapters.object_store import ObjectStoreError
from ranzen.adapters.virus_scanner import VirusScannerError
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.jobs import Queue, define_job
from ranzen.locks import try_transaction_lock
from ranzen.nodes.access import lock_node_drives
from ranzen.nodes.models import Node
from ranzen.scanning.report import ScanReport, create_scan_report
from ranzen.scanning.verdicts import mark_blocked, mark_clean, mark_error
from ranzen.versions.models import IS_NOT_CLEAN_VERSION, ScanState, Version, VersionSource

logger = structlog.get_logger()

MAX_RETRY_COUNT = 3
MAX_RETRY_DELAY = timedelta(hours=6)
# A scan that has not ended this long after it was due counts as lost.
LOST_JOB_TIMEOUT = timedelta(seconds=15)
REQUEUE_BATCH_SIZE = 500
# For this long, the uploader sees that a replacement was blocked.
BLOCKED_VERSION_RETENTION = timedelta(days=7)

_LOAD_VERSION = (
    select(Version).filter_by(id=bindparam("version_id")).execution_options(populate_existing=True)
)


def schedule_scan(
    context: ServiceContext, version: Version, delay: timedelta = timedelta()
) -> None:
    version.scan_due_at = get_current_time() + delay + LOST_JOB_TIMEOUT
    scan_version.enqueue_delayed(context, delay, version.id)


@define_job(time_limit=timedelta(minutes=30))
def scan_version(context: ServiceContext, version_id: UUID) -> None:
    if not try_transaction_lock(context.session, f"scan:{version_id}"):
        return
    version = _load_unscanned_version(context, version_id)
    if version is None:
        return
    try:
        report = create_scan_report(context, version)
    except Exception as error:
        # Whatever kept the scan from finishing, the file is not clean.
        logger.warning("scan_failed", version_id=str(version_id), error=repr(error))
        report = None

    nodes = lock_node_drives(context, [version.node_id])
    if version := _load_unscanned_version(context, version_id):
        _apply_report(context, nodes[version.node_id], version, report)


@define_job(interval=timedelta(seconds=5))
def requeue_due_scans(context: ServiceContext) -> None:
    """Enqueue scans whose job was lost, and failed ones once the scanner is back."""
    now = get_current_time()
    due_ids = select(Version.id).where(Version.scan_due_at <= now)
    if context.session.scalar(due_ids.limit(1)) is None:
        return
    if not _can_scan(context):
        due_ids = due_ids.where(Version.scan_state == ScanState.PENDING)
    due_ids = due_ids.order_by(Version.scan_due_at).limit(REQUEUE_BATCH_SIZE)
    version_ids = context.session.scalars(
        update(Version)
        .where(Version.id.in_(due_ids.with_for_update(key_share=True, skip_locked=True)))
        .values(scan_due_at=now + LOST_JOB_TIMEOUT)
        .returning(Version.id)
    )
    for version_id in version_ids:
        scan_version.enqueue(context, version_id)


@define_job(queue=Queue.SLOW, interval=timedelta(hours=1))
def purge_blocked_versions(context: ServiceContext) -> None:
    now = get_current_time()
    # The node of a blocked first upload is purged with the trash, together with its version.
    context.session.execute(
        delete(Version).where(
            IS_NOT_CLEAN_VERSION,
            Version.scan_state == ScanState.BLOCKED,
            # A generation remembers its save's number, so no later upload may get the same.
            Version.source != VersionSource.EDITOR,
            Version.created_at < now - BLOCKED_VERSION_RETENTION,
            Version.node_id == Node.id,
            Node.current_version_id.is_not(None),
        )
    )


def _load_unscanned_version(context: ServiceContext, version_id: UUID) -> Version | None:
    version = context.session.scalar(_LOAD_VERSION, {"version_id": version_id})
    if version is None or version.scan_state in (ScanState.CLEAN, ScanState.BLOCKED):
        return None
    return version


def _apply_report(
    context: ServiceContext, node: Node, version: Version, report: ScanReport | None
) -> None:
    if report is None:
        _record_failure(context, node, version)
    elif report.threat is not None:
        mark_blocked(context, node, version, report.threat)
    else:
        version.sha256 = report.sha256
        version.is_encrypted = report.is_encrypted_office_file
        mark_clean(context, node, version, had_error=version.scan_failure_count > MAX_RETRY_COUNT)


def _record_failure(context: ServiceContext, node: Node, version: Version) -> None:
    version.scan_failure_count += 1
    delay = timedelta(seconds=min(2**version.scan_failure_count, MAX_RETRY_DELAY.total_seconds()))
    if version.scan_failure_count <= MAX_RETRY_COUNT:
        schedule_scan(context, version, delay)
        return
    version.scan_due_at = get_current_time() + delay
    if version.scan_state is ScanState.PENDING:
        mark_error(context, node, version)


def _can_scan(context: ServiceContext) -> bool:
    try:
        context.adapters.virus_scanner.check_health()
        context.adapters.object_store.check_health()
    except (VirusScannerError, ObjectStoreError):
        return False
    return True
