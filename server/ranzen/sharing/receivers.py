from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from ranzen.context import ServiceContext
from ranzen.database import build_id_filter
from ranzen.nodes.models import Node, build_subtree_filter
from ranzen.sharing.models import Share
from ranzen.sharing.service import end_share, publish_share_change
from ranzen.signals import node_trashing, nodes_moved_to_drive


@nodes_moved_to_drive.connect
def revoke_moved_shares(context: ServiceContext, node_ids: Sequence[UUID]) -> None:
    shares = select(Share).where(build_id_filter(Share.node_id, node_ids))
    for share in context.session.scalars(shares.where(Share.revoked_at.is_(None))):
        end_share(context, share)


@node_trashing.connect
def publish_trashed_shares(context: ServiceContext, node: Node) -> None:
    shares = select(Share).join(Node).where(build_subtree_filter(node.id))
    for share in context.session.scalars(shares.where(Share.revoked_at.is_(None))):
        publish_share_change(context, share)
