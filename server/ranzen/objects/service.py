import shutil
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from pathlib import Path
from tempfile import NamedTemporaryFile

from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.objects.models import ObjectDeletion
from ranzen.objects.tasks import delete_due_objects

COPY_CHUNK_BYTES = 1024 * 1024


def schedule_object_deletion(context: ServiceContext, keys: Iterable[str]) -> None:
    """Delete the objects after the retention period, unless a version still refers to them."""
    due_at = get_current_time() + timedelta(hours=context.settings.object_retention_hours)
    deletions = [ObjectDeletion(object_key=key, due_at=due_at) for key in set(keys)]
    if deletions:
        context.session.add_all(deletions)
        delete_due_objects.enqueue(context)


def discard_object(
    context: ServiceContext, key: str, multipart_upload_id: str | None = None
) -> None:
    """Delete a blocked or unfinished upload without the retention period."""
    context.session.add(
        ObjectDeletion(
            object_key=key, multipart_upload_id=multipart_upload_id, due_at=get_current_time()
        )
    )
    delete_due_objects.enqueue(context)


@contextmanager
def download_temporary_file(context: ServiceContext, key: str) -> Iterator[Path]:
    with NamedTemporaryFile(prefix="ranzen-") as file:
        with context.adapters.object_store.open_object(key) as stream:
            shutil.copyfileobj(stream, file, COPY_CHUNK_BYTES)
        file.flush()
        yield Path(file.name)
