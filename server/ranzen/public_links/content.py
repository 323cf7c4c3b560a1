"""The nodes of a link as a visitor sees them."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import select

from ranzen.accounts.school_time import get_day_ending_at
from ranzen.context import ServiceContext
from ranzen.nodes.models import Node, NodeKind, build_availability_filter
from ranzen.pagination import PageQuery, fetch_page
from ranzen.public_links.schemas import PublicNode, PublicPreviewType
from ranzen.sharing.models import Share

PREVIEW_TYPES_BY_MIME_PREFIX = {
    "application/json": PublicPreviewType.TEXT,
    "application/pdf": PublicPreviewType.PDF,
    "audio/": PublicPreviewType.AUDIO,
    "image/": PublicPreviewType.IMAGE,
    "text/": PublicPreviewType.TEXT,
    "video/": PublicPreviewType.VIDEO,
}


def get_preview_type(node: Node) -> PublicPreviewType | None:
    if node.kind is NodeKind.OFFICE_DOC:
        return PublicPreviewType.OFFICE
    for prefix, preview_type in PREVIEW_TYPES_BY_MIME_PREFIX.items():
        if node.mime.startswith(prefix):
            return preview_type
    return None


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
