"""Conditions on Share: whether a share works, and whom it reaches."""

from functools import cache

from sqlalchemy import ColumnElement, and_, literal_column, or_, select
from sqlalchemy.orm import aliased

from ranzen.accounts.models import User
from ranzen.drives.models import Drive
from ranzen.nodes.models import Node, NodeKind
from ranzen.permissions.coverage import build_coverage_filter
from ranzen.permissions.expressions import CURRENT_TIME, IdExpression, build_any_filter
from ranzen.permissions.memberships import select_space_ids, select_space_roles
from ranzen.sharing.models import Share
from ranzen.spaces.models import SpaceRole

IS_UNEXPIRED_SHARE = and_(
    Share.revoked_at.is_(None), or_(Share.expires_at.is_(None), Share.expires_at > CURRENT_TIME)
)


@cache
def build_active_share_filter() -> ColumnElement[bool]:
    """Match unexpired shares of untrashed nodes whose creator is active and may still share."""
    node, drive, creator = aliased(Node), aliased(Drive), aliased(User)
    creator_roles = select_space_roles(Share.created_by_id)
    space_id, role = creator_roles.selected_columns
    is_own_file = and_(node.owner_id == Share.created_by_id, node.kind != NodeKind.FOLDER)
    may_share_in_space = creator_roles.where(
        space_id == drive.space_id,
        or_(role == SpaceRole.MANAGER, and_(role == SpaceRole.EDITOR, is_own_file)),
    ).exists()
    may_share = (
        select(or_(drive.owner_id.is_not_distinct_from(creator.id), may_share_in_space))
        .join_from(node, drive, drive.id == node.drive_id)
        .join(creator, creator.id == Share.created_by_id)
        .where(node.id == Share.node_id, node.deleted_at.is_(None), creator.active)
        .correlate_except(node, drive, creator)
        .scalar_subquery()
    )
    return and_(IS_UNEXPIRED_SHARE, may_share.is_(True))


def build_received_share_filter(user_id: IdExpression) -> ColumnElement[bool]:
    """Match the active shares that reach the user directly, through a group or through a space."""
    return and_(
        or_(
            Share.grantee_user_id == user_id,
            build_coverage_filter(user_id, Share.grantee_group_id, Share.join_deadline),
            build_any_filter(Share.grantee_space_id, select_space_ids(user_id)),
        ),
        build_active_share_filter(),
    )


@cache
def build_is_shared_expression() -> ColumnElement[bool]:
    """Tell for a selected Node whether it has an unexpired share of its own."""
    shares = select(Share.id).where(Share.node_id == Node.id, IS_UNEXPIRED_SHARE)
    # For EXISTS, PostgreSQL may read all shares into a hash table instead of using the index.
    return shares.correlate_except(Share).limit(literal_column("1")).scalar_subquery().is_not(None)
