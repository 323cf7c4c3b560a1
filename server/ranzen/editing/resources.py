"""Stores a generation's images and other parts in the object store."""

from collections.abc import Iterable
from io import BytesIO
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ranzen.context import ServiceContext
from ranzen.editing.models import DocumentResource, Generation
from ranzen.errors import NotFoundError
from ranzen.objects.service import schedule_object_deletion
from ranzen.ooxml.office_format import Resource
from ranzen.versions.models import Version

RESOURCE_KEY_PREFIX = "document-resources/"


def store_resources(
    context: ServiceContext, generation_id: UUID, resources: Iterable[Resource]
) -> None:
    """Concatenate `resources` into one object, so that an import makes one request for all."""
    object_key = RESOURCE_KEY_PREFIX + uuid4().hex
    bundle = BytesIO()
    rows = []
    for resource in {resource.id: resource for resource in resources}.values():
        location = {"offset": bundle.tell(), "size_bytes": len(resource.content)}
        rows.append({"id": resource.id, "mime": resource.mime, **location})
        bundle.write(resource.content)
    if not rows:
        return

    bundle.seek(0)
    context.adapters.object_store.put_object(object_key, bundle)
    context.run_after_rollback(lambda context: schedule_object_deletion(context, [object_key]))
    statement = (
        insert(DocumentResource)
        .values(generation_id=generation_id, object_key=object_key)
        .on_conflict_do_nothing()
        .returning(DocumentResource.id)
    )
    if not context.session.execute(statement, rows).all():
        schedule_object_deletion(context, [object_key])


def load_resource(context: ServiceContext, generation_id: UUID, resource_id: str) -> Resource:
    row = context.session.get(DocumentResource, (generation_id, resource_id))
    if row is None:
        raise NotFoundError(f"generation_id={generation_id} has no such resource")
    byte_range = range(row.offset, row.offset + row.size_bytes)
    return Resource(_read_object(context, row.object_key, byte_range), row.mime)


def load_all_resources(context: ServiceContext, generation_id: UUID) -> list[Resource]:
    statement = select(DocumentResource).filter_by(generation_id=generation_id)
    rows = context.session.scalars(statement).all()
    bundles = {key: _read_object(context, key) for key in {row.object_key for row in rows}}
    return [
        Resource(bundles[row.object_key][row.offset : row.offset + row.size_bytes], row.mime)
        for row in rows
    ]


def load_base_content(context: ServiceContext, generation: Generation) -> bytes:
    version = context.session.get_one(Version, generation.base_version_id)
    return _read_object(context, version.object_key)


def _read_object(context: ServiceContext, key: str, byte_range: range | None = None) -> bytes:
    with context.adapters.object_store.open_object(key, byte_range) as stream:
        return stream.read()
