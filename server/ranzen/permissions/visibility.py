from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, union_all

from ranzen.accounts.actor import Actor
from ranzen.nodes.models import Node, build_availability_filter
from ranzen.permissions.expressions import build_any_filter
from ranzen.permissions.memberships import select_space_drives
from ranzen.permissions.shares import build_received_share_filter
from ranzen.permissions.submissions import select_submission_root_ids
from ranzen.sharing.models import Share
from ranzen.spaces.models import SpaceRole


def build_visibility_filter(actor: Actor) -> ColumnElement[bool]:
    """Match the available nodes for which compute_capabilities grants VIEW."""
    return _build_user_filter(actor.user_id, actor.drive_id)


# The expression holds no rights, only the SQL that finds them. Building it costs more than a
# short query does.
@lru_cache(maxsize=256)
def _build_user_filter(user_id: UUID, personal_drive_id: UUID) -> ColumnElement[bool]:
    drives = select_space_drives(user_id).cte()
    managed_drive_ids = select(drives.c.drive_id).where(drives.c.role == SpaceRole.MANAGER)
    granted_nodes = union_all(
        select(drives.c.root_node_id.label("id")),
        select_submission_root_ids(user_id, select(drives.c.drive_id)),
        select(Share.node_id).where(build_received_share_filter(user_id)),
    ).cte()
    granted_node_ids = select(granted_nodes.c.id)
    return and_(
        build_availability_filter(user_id),
        or_(
            Node.drive_id == personal_drive_id,
            build_any_filter(Node.drive_id, managed_drive_ids),
            build_any_filter(Node.id, granted_node_ids),
            Node.ancestor_ids.overlap(func.array(granted_node_ids.scalar_subquery())),
        ),
    )
