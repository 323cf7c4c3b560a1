"""The nodes of a link as a visitor sees them."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import select

from ranzen.accounts.school_time import get_day_ending_at
from ranzen.context import ServiceContext
from ranzen.nodes.models import Node, NodeKind, build_availability_filter
from ranzen.pagination import PageQuery, fetch_page
from ranzen.public_links.schemas import PublicNode, PublicPreviewType
from ranzen.sharing.models import Share, SharePermission

PREVIEW_TYPES_BY_MIME_PREFIX = {
    "application/json": PublicPreviewType.TEXT,
    "application/pdf": PublicPreviewType.PDF,
    "audio/": PublicPreviewType.AUDIO,
    "image/": PublicPreviewType.IMAGE,
    "text/": PublicPreviewType.TEXT,
    "video/": PublicPreviewType.VIDEO,
}
# The browser draws these itself.
MEDIA_PREVIEW_TYPES = (
    PublicPreviewType.IMAGE,
    PublicPreviewType.PDF,
    PublicPreviewType.AUDIO,
    PublicPreviewType.VIDEO,
)
# A rendering would lose their animation or sharpness.
UNCONVERTED_IMAGE_MIMES = frozenset({"image/gif", "image/svg+xml"})


def get_preview_type(node: Node) -> PublicPreviewType | None:
    if node.kind is NodeKind.OFFICE_DOC:
        return PublicPreviewType.OFFICE
    for prefix, preview_type in PREVIEW_TYPES_BY_MIME_PREFIX.items():
        if node.mime.startswith(prefix):
            return preview_type
    return None


def is_photo(node: Node) -> bool:
    is_image = get_preview_type(node) is PublicPreviewType.IMAGE
    return is_image and node.mime not in UNCONVERTED_IMAGE_MIMES


def needs_sanitized_copy(link: Share, node: Node) -> bool:
    """A download link offers the original anyway, and a photo is always rendered anew."""
    is_media = get_preview_type(node) in MEDIA_PREVIEW_TYPES
    return is_media and not is_photo(node) and link.permission is not SharePermission.DOWNLOAD


def get_expiry_date(link: Share) -> date:
    assert link.expires_at is not None, "ck_shares_link_expires guarantees expires_at"
    return get_day_ending_at(link.expires_at)


def describe_public_node(node: Node) -> PublicNode:
    return PublicNode(
        id=node.id,
        name=node.name,
        kind=node.kind,
        mime=node.mime,
        size_bytes=node.size_bytes,
        updated_at=node.updated_at,
        preview_type=get_preview_type(node),
    )


def list_children(
    context: ServiceContext, folder: Node, query: PageQuery
) -> tuple[list[Node], str | None]:
    statement = select(Node).where(Node.parent_id == folder.id, build_availability_filter(None))
    sort_keys = [Node.is_file, Node.name, Node.id]
    rows, next_cursor = fetch_page(context.session, statement, query, sort_keys)
    return [row.Node for row in rows], next_cursor


def list_ancestors(context: ServiceContext, link: Share, node: Node) -> Sequence[Node]:
    """Return the folders from the shared one down to the node's parent."""
    ancestor_ids = node.ancestor_ids[node.path_ids.index(link.node_id) :]
    statement = select(Node).where(Node.id.in_(ancestor_ids)).order_by(Node.ancestor_ids)
    return context.session.scalars(statement).all()
