from ranzen.context import ServiceContext
from ranzen.objects.service import download_temporary_file
from ranzen.previews.rendering import render_image
from ranzen.subprocess_limits import run_with_limits
from ranzen.versions.models import Version

RENDER_TIMEOUT_SECONDS = 60
RENDER_MEMORY_LIMIT_BYTES = 2_000_000_000


def render_version(
    context: ServiceContext, version: Version, max_size: int, *, is_pdf: bool
) -> bytes:
    """Return an image or a PDF's first page as WebP, at most `max_size` pixels wide and high."""
    with download_temporary_file(context, version.object_key) as file_path:
        return run_with_limits(
            render_image,
            file_path,
            max_size,
            is_pdf,
            timeout_seconds=RENDER_TIMEOUT_SECONDS,
            memory_limit_bytes=RENDER_MEMORY_LIMIT_BYTES,
        )
