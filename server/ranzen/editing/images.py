"""Inserted images pass the firewall and the virus scan, and become resources of a generation."""

from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO
from uuid import UUID

from sqlalchemy import func, select

from ranzen.accounts.actor import Actor
from ranzen.adapters.virus_scanner import VirusScannerError
from ranzen.context import ServiceContext
from ranzen.editing.access import require_editable_generation
from ranzen.editing.errors import DocumentTooLargeError, ImageBlockedError, ImageUnreadableError
from ranzen.editing.image_conversion import convert_image
from ranzen.editing.models import DocumentResource
from ranzen.editing.resources import store_resources
from ranzen.editing.schemas import ImageTarget, InsertedImage
from ranzen.errors import ServiceUnavailableError
from ranzen.ooxml.office_format import Resource
from ranzen.ooxml.package import MAX_PACKAGE_BYTES
from ranzen.scanning.audit import record_scan_event
from ranzen.scanning.firewall import enforce_firewall
from ranzen.scanning.inspection import find_threat
from ranzen.scanning.models import ScanEvent, ScanResult
from ranzen.subprocess_limits import SubprocessLimitError, run_with_limits
from ranzen.uploads.body import RequestBodyReader

MAX_IMAGE_BYTES = 25_000_000
TIMEOUT_SECONDS = 20
MEMORY_LIMIT_BYTES = 2_000_000_000


def insert_image(
    context: ServiceContext,
    actor: Actor,
    node_id: UUID,
    target: ImageTarget,
    body: IO[bytes],
    size_bytes: int,
) -> InsertedImage:
    node, generation = require_editable_generation(context, actor, node_id, target.generation_id)
    enforce_firewall(context, actor.user_id, node.drive_id, [target.name])
    # The transfer holds no database connection.
    context.commit()

    with TemporaryDirectory(prefix="ranzen-") as temporary_directory:
        file_path = Path(temporary_directory, "image")
        file_path.write_bytes(RequestBodyReader(body, size_bytes).read(size_bytes))
        _scan_image(context, actor, node.drive_id, target.name, file_path)
        resource, (width, height) = _decode_image(file_path)

    _check_document_size(context, generation.id, len(resource.content))
    store_resources(context, generation.id, [resource])
    return InsertedImage(resource_id=resource.id, width=width, height=height)


def _scan_image(
    context: ServiceContext, actor: Actor, drive_id: UUID, file_name: str, file_path: Path
) -> None:
    try:
        with file_path.open("rb") as file:
            threat = find_threat(context.adapters.virus_scanner, file)
    except VirusScannerError as error:
        raise ServiceUnavailableError("the virus scanner gave no verdict") from error
    if threat is None:
        return
    event = ScanEvent(
        uploader_id=actor.user_id,
        file_name=file_name,
        result=ScanResult.BLOCKED,
        reason=threat.reason,
        signature=threat.signature,
    )
    record_scan_event(context, drive_id, event)
    context.commit()
    raise ImageBlockedError(f"image was blocked with reason={threat.reason}")


def _decode_image(file_path: Path) -> tuple[Resource, tuple[int, int]]:
    try:
        result = run_with_limits(
            convert_image,
            file_path,
            timeout_seconds=TIMEOUT_SECONDS,
            memory_limit_bytes=MEMORY_LIMIT_BYTES,
        )
    except SubprocessLimitError as error:
        raise ImageUnreadableError(f"decoding the image {error}") from error
    if result is None:
        raise ImageUnreadableError("body is not an image in a supported format")
    return result


def _check_document_size(context: ServiceContext, generation_id: UUID, added_bytes: int) -> None:
    """A saved file above the package limit could not be opened again."""
    total = select(func.sum(DocumentResource.size_bytes)).filter_by(generation_id=generation_id)
    size_bytes = int(context.session.scalar(total) or 0) + added_bytes
    if size_bytes > MAX_PACKAGE_BYTES:
        message = f"images have size_bytes={size_bytes}, max_bytes={MAX_PACKAGE_BYTES}"
        raise DocumentTooLargeError(message, max_bytes=MAX_PACKAGE_BYTES)
