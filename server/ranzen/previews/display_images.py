"""A photo at screen size and without its metadata. It is rendered when it is first requested."""

from io import BytesIO

from ranzen.context import ServiceContext
from ranzen.errors import NotFoundError
from ranzen.locks import acquire_transaction_lock
from ranzen.objects.keys import get_display_image_key
from ranzen.previews.rendering import UnreadableFileError
from ranzen.previews.service import render_version
from ranzen.subprocess_limits import SubprocessLimitError
from ranzen.versions.models import Version

# Keeps a photographed A4 page legible.
DISPLAY_IMAGE_SIZE = 2400


def ensure_display_image(context: ServiceContext, version: Version) -> str:
    """Return the object key of the version's display image."""
    if version.has_thumbnail is False:
        raise NotFoundError(f"version_id={version.id} is not a readable image")
    object_store, key = context.adapters.object_store, get_display_image_key(version.object_key)
    # A class that opens a link together waits for one rendering.
    acquire_transaction_lock(context.session, key)
    if object_store.get_object_size(key) is None:
        try:
            content = render_version(context, version, DISPLAY_IMAGE_SIZE, is_pdf=False)
        except (UnreadableFileError, SubprocessLimitError) as error:
            raise NotFoundError(f"version_id={version.id} could not be rendered") from error
        object_store.put_object(key, BytesIO(content))
    return key
