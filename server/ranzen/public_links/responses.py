"""The bytes that a link serves: downloads, and the media of a preview."""

from flask import Response

from ranzen.context import ServiceContext
from ranzen.errors import NotFoundError, PermissionDeniedError
from ranzen.nodes.file_types import add_document_extension
from ranzen.nodes.models import Node
from ranzen.previews.responses import build_display_image_response, build_sanitized_copy_response
from ranzen.public_links.archive import build_folder_archive
from ranzen.public_links.content import (
    MEDIA_PREVIEW_TYPES,
    get_preview_type,
    is_photo,
    needs_sanitized_copy,
)
from ranzen.sharing.models import Share, SharePermission
from ranzen.versions.history import require_current_version, require_download_version
from ranzen.versions.responses import build_content_response
from ranzen.web.zip_response import build_zip_response


def build_link_download(context: ServiceContext, link: Share, node: Node) -> Response:
    """Send a file, or a folder as a zip file."""
    if link.permission is not SharePermission.DOWNLOAD:
        raise PermissionDeniedError(f"the link has permission={link.permission}")
    if not node.is_file:
        return build_zip_response(build_folder_archive(context, node), f"{node.name}.zip")
    name = add_document_extension(node.name, node.document_type)
    return build_content_response(require_download_version(context, node), name, node.mime)


def build_media_response(context: ServiceContext, link: Share, node: Node) -> Response:
    """Send what the browser draws itself. A view link never releases an original."""
    if get_preview_type(node) not in MEDIA_PREVIEW_TYPES:
        raise NotFoundError(f"mime={node.mime} is not previewed from its bytes")
    version = require_current_version(context, node)
    if is_photo(node):
        # The original of a child's photo can hold the location of their home.
        return build_display_image_response(context, version)
    if needs_sanitized_copy(link, node):
        return build_sanitized_copy_response(context, version, node.name, node.mime)
    return build_content_response(version, node.name, node.mime, is_inline=True)
