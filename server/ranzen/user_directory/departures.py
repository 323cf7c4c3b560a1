"""Ends what a person had at a school that they left while their account stays active."""

from uuid import UUID

from sqlalchemy import Select, delete, or_, select

from ranzen.accounts.actor import Actor, load_actor
from ranzen.accounts.models import Group, SchoolMembership, User
from ranzen.context import ServiceContext
from ranzen.live.events import Topic, publish_change
from ranzen.permissions.grantees import IS_REACHABLE_USER, IS_SAME_SCHOOL_USER, get_reach_parameters
from ranzen.sharing.models import Share
from ranzen.sharing.service import end_share
from ranzen.spaces.models import SpaceMember, SpaceSchool
from ranzen.spaces.service import announce_lost_access, publish_space_change


def end_school_grants(context: ServiceContext, user_id: UUID, former_school_id: UUID) -> None:
    """Call this after the user's school memberships are updated. It deletes no file."""
    actor = load_actor(context, user_id)
    assert actor is not None, "a provisioned user is active and has a school"
    _end_space_memberships(context, actor, former_school_id)
    _end_shares(context, actor, former_school_id)
    publish_change(context, Topic.USER, user_id)


def _end_space_memberships(context: ServiceContext, actor: Actor, former_school_id: UUID) -> None:
    """A space that loses its last manager this way is flagged in the admin portal."""
    statement = delete(SpaceMember).where(
        SpaceMember.user_id == actor.user_id,
        SpaceMember.space_id.in_(_select_former_space_ids(actor, former_school_id)),
    )
    for space_id in context.session.scalars(statement.returning(SpaceMember.space_id)).all():
        publish_space_change(context, space_id)
        announce_lost_access(context, space_id)


def _end_shares(context: ServiceContext, actor: Actor, former_school_id: UUID) -> None:
    user_ids = _select_former_user_ids(former_school_id)
    is_received = (Share.grantee_user_id == actor.user_id) & Share.created_by_id.in_(user_ids)
    is_given = (Share.created_by_id == actor.user_id) & or_(
        Share.grantee_user_id.in_(user_ids),
        Share.grantee_group_id.in_(select(Group.id).where(Group.school_id == former_school_id)),
        Share.grantee_space_id.in_(_select_former_space_ids(actor, former_school_id)),
    )
    statement = select(Share).where(Share.revoked_at.is_(None), is_received | is_given)
    for share in context.session.scalars(statement, get_reach_parameters(actor)).all():
        end_share(context, share)


def _select_former_space_ids(actor: Actor, former_school_id: UUID) -> Select[UUID]:
    """Select the former school's spaces that belong to none of the actor's current schools."""
    space_ids = select(SpaceSchool.space_id).correlate(None)
    return space_ids.where(
        SpaceSchool.school_id == former_school_id,
        SpaceSchool.space_id.not_in(space_ids.where(SpaceSchool.school_id.in_(actor.school_ids))),
    )


def _select_former_user_ids(former_school_id: UUID) -> Select[UUID]:
    """Select the enclosing Share's people whom the actor knew through the former school.

    Staff of third schools remain, because a share with them never depended on a common school.
    """
    is_at_former_school = User.id.in_(
        select(SchoolMembership.user_id).where(SchoolMembership.school_id == former_school_id)
    )
    return (
        select(User.id)
        .where(
            User.id.in_([Share.created_by_id, Share.grantee_user_id]),
            ~IS_SAME_SCHOOL_USER,
            is_at_former_school | ~IS_REACHABLE_USER,
        )
        .correlate(Share)
    )
