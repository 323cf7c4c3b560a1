from datetime import timedelta

from sqlalchemy import delete, select, union

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.jobs import Queue, define_job
from ranzen.objects.keys import get_display_image_key, get_sanitized_copy_key, get_thumbnail_key
from ranzen.objects.models import ObjectDeletion
from ranzen.versions.models import IS_STORED_VERSION, Version

BATCH_SIZE = 500


@define_job(queue=Queue.SLOW, interval=timedelta(minutes=1))
def delete_due_objects(context: ServiceContext) -> None:
    """Delete objects without a reference. If the store fails, the rollback keeps their rows."""
    due_ids = (
        select(ObjectDeletion.id)
        .where(ObjectDeletion.due_at <= get_current_time())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    deletions = context.session.execute(
        delete(ObjectDeletion)
        .where(ObjectDeletion.id.in_(due_ids))
        .returning(ObjectDeletion.object_key, ObjectDeletion.multipart_upload_id)
    ).all()

    object_store = context.adapters.object_store
    for object_key, multipart_upload_id in deletions:
        if multipart_upload_id:
            object_store.abort_multipart_upload(object_key, multipart_upload_id)
    keys = _exclude_referenced_keys(context, {deletion.object_key for deletion in deletions})
    object_store.delete_objects(
        [
            *keys,
            *map(get_thumbnail_key, keys),
            *map(get_display_image_key, keys),
            *map(get_sanitized_copy_key, keys),
        ]
    )
    if len(deletions) >= BATCH_SIZE:
        delete_due_objects.enqueue(context)


def _exclude_referenced_keys(context: ServiceContext, keys: set[str]) -> set[str]:
    referenced_keys = union(
        select(Version.object_key).where(Version.object_key.in_(keys), IS_STORED_VERSION),
        # The retention period counts from the last reference.
        select(ObjectDeletion.object_key).where(
            ObjectDeletion.object_key.in_(keys), ObjectDeletion.due_at > get_current_time()
        ),
    )
    return keys - set(context.session.scalars(referenced_keys))
