import secrets
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import GroupMembership
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.errors import NotFoundError, ValidationFailedError
from ranzen.live.events import Topic, publish_change
from ranzen.nodes.access import lock_node_drives, require_node
from ranzen.nodes.events import publish_node_change
from ranzen.nodes.models import Node
from ranzen.notifications.delivery import notify_users
from ranzen.notifications.models import NotificationKind
from ranzen.permissions import Capability
from ranzen.permissions.coverage import compute_join_deadline
from ranzen.permissions.grantees import require_reachable_grantee
from ranzen.permissions.memberships import list_space_user_ids
from ranzen.sharing.links import get_link_policy
from ranzen.sharing.models import GranteeType, Share
from ranzen.sharing.options import apply_internal_options, apply_link_options
from ranzen.sharing.schemas import ShareCreation, ShareUpdate
from ranzen.signals import access_changed

LINK_TOKEN_BYTES = 16


def create_share(
    context: ServiceContext, actor: Actor, node_id: UUID, creation: ShareCreation
) -> Share:
    """Add a share. One with a user, group or space replaces that grantee's earlier share."""
    if creation.grantee_id is not None:
        # Concurrent shares with one grantee must replace each other in turn.
        lock_node_drives(context, [node_id])
    node = require_node(context, actor, node_id, Capability.SHARE)
    share = Share(node_id=node.id, grantee_type=creation.grantee_type, created_by_id=actor.user_id)
    if creation.grantee_id is None:
        # Hexadecimal, because messengers read "_" as emphasis and cut a trailing "-" off a link.
        share.token = secrets.token_hex(LINK_TOKEN_BYTES)
    else:
        _set_grantee(context, actor, share, creation.grantee_id)
    _apply_options(context, actor, share, creation)
    context.session.add(share)
    context.session.flush()
    _announce_share(context, actor, share, previous_user_ids=())
    return share


def update_share(
    context: ServiceContext, actor: Actor, share_id: UUID, changes: ShareUpdate
) -> Share:
    share = _require_share(context, actor, share_id)
    _apply_options(context, actor, share, changes)
    _announce_restriction(context, share)
    return share


def renew_share(context: ServiceContext, actor: Actor, share_id: UUID) -> Share:
    """Cover the group's current members, and those who join in this school year."""
    share = _require_share(context, actor, share_id)
    if share.grantee_type is not GranteeType.CLASS:
        raise ValidationFailedError(f"granteeType={share.grantee_type} cannot be renewed")
    previous_user_ids = _list_recipient_ids(context, share)
    share.join_deadline = compute_join_deadline(get_current_time())
    _announce_share(context, actor, share, previous_user_ids)
    return share


def revoke_share(context: ServiceContext, actor: Actor, share_id: UUID) -> None:
    end_share(context, _require_share(context, actor, share_id))


def end_share(context: ServiceContext, share: Share) -> None:
    """Revoke the share. The caller checks rights."""
    share.revoked_at = get_current_time()
    _announce_restriction(context, share)


def publish_share_change(context: ServiceContext, share: Share) -> None:
    publish_node_change(context, context.session.get_one(Node, share.node_id))
    for user_id in {share.created_by_id, *_list_recipient_ids(context, share)}:
        publish_change(context, Topic.USER, user_id)


def _require_share(context: ServiceContext, actor: Actor, share_id: UUID) -> Share:
    share = context.session.get(Share, share_id)
    if share is None or share.revoked_at is not None:
        raise NotFoundError(f"share_id={share_id} does not exist")
    require_node(context, actor, share.node_id, Capability.SHARE)
    return share


def _set_grantee(context: ServiceContext, actor: Actor, share: Share, grantee_id: UUID) -> None:
    if grantee_id == actor.user_id:
        raise ValidationFailedError("granteeId is the caller")
    require_reachable_grantee(context, actor, share.grantee_type, grantee_id)
    shares = select(Share).where(Share.node_id == share.node_id, Share.revoked_at.is_(None))
    for earlier_share in context.session.scalars(shares):
        if earlier_share.grantee_id == grantee_id:
            end_share(context, earlier_share)
    if share.grantee_type is GranteeType.USER:
        share.grantee_user_id = grantee_id
    elif share.grantee_type is GranteeType.SPACE:
        share.grantee_space_id = grantee_id
    else:
        share.grantee_group_id = grantee_id
        share.join_deadline = compute_join_deadline(get_current_time())


def _apply_options(
    context: ServiceContext, actor: Actor, share: Share, options: ShareUpdate
) -> None:
    if share.grantee_type is GranteeType.LINK:
        node = context.session.get_one(Node, share.node_id)
        apply_link_options(share, options, get_link_policy(context, actor, node))
    else:
        apply_internal_options(share, options)


def _list_recipient_ids(context: ServiceContext, share: Share) -> set[UUID]:
    if share.grantee_space_id is not None:
        return list_space_user_ids(context, share.grantee_space_id)
    if share.grantee_group_id is not None:
        covered_members = select(GroupMembership.user_id).where(
            GroupMembership.group_id == share.grantee_group_id,
            GroupMembership.joined_at <= share.join_deadline,
        )
        return set(context.session.scalars(covered_members))
    return {share.grantee_user_id} if share.grantee_user_id else set()


def _announce_share(
    context: ServiceContext, actor: Actor, share: Share, previous_user_ids: Collection[UUID]
) -> None:
    new_user_ids = _list_recipient_ids(context, share).difference(previous_user_ids)
    notify_users(
        context, actor, new_user_ids, NotificationKind.SHARE_RECEIVED, node_id=share.node_id
    )
    publish_share_change(context, share)


def _announce_restriction(context: ServiceContext, share: Share) -> None:
    publish_share_change(context, share)
    access_changed.send(context, drive_id=context.session.get_one(Node, share.node_id).drive_id)
