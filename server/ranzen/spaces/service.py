from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from ranzen.accounts.actor import Actor
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.drives.service import create_drive, get_space_drive
from ranzen.errors import PermissionDeniedError
from ranzen.live.events import Topic, publish_change
from ranzen.nodes.models import Node
from ranzen.permissions import require_space_role, require_staff
from ranzen.permissions.memberships import list_space_user_ids
from ranzen.sharing.models import Share
from ranzen.signals import access_changed
from ranzen.spaces.listing import DEFAULT_QUOTA
from ranzen.spaces.models import Space, SpaceMember, SpaceRole, SpaceSchool
from ranzen.spaces.schemas import SpaceCreation, SpaceUpdate

DELETED_SPACE_RETENTION = timedelta(days=30)


def create_space(context: ServiceContext, actor: Actor, creation: SpaceCreation) -> Space:
    require_staff(actor)
    space = Space(name=creation.name, type=creation.type, created_by_id=actor.user_id)
    context.session.add(space)
    context.session.flush()
    context.session.add_all(
        SpaceSchool(space_id=space.id, school_id=school_id) for school_id in actor.staff_school_ids
    )
    context.session.add(
        SpaceMember(space_id=space.id, user_id=actor.user_id, role=SpaceRole.MANAGER)
    )
    quota_bytes = _get_default_quota(context, space.id)
    create_drive(context, space_id=space.id, creator_id=actor.user_id, quota_bytes=quota_bytes)
    publish_change(context, Topic.USER, actor.user_id)
    return space


def update_space(
    context: ServiceContext, actor: Actor, space_id: UUID, changes: SpaceUpdate
) -> None:
    space = require_space_role(context, actor, space_id, SpaceRole.MANAGER)
    if changes.name is not None:
        space.name = changes.name
    if changes.quota_bytes is not None:
        _set_quota(context, space_id, changes.quota_bytes)
    publish_space_change(context, space_id)


def delete_space(context: ServiceContext, actor: Actor, space_id: UUID) -> None:
    """Hide the space from everyone. An admin can restore it for DELETED_SPACE_RETENTION."""
    space = require_space_role(context, actor, space_id, SpaceRole.MANAGER)
    space.deleted_at = get_current_time()
    publish_space_change(context, space_id)
    announce_lost_access(context, space_id)


def restore_space(context: ServiceContext, space: Space) -> None:
    """The caller checks rights."""
    space.deleted_at = None
    publish_space_change(context, space.id)


def publish_space_change(context: ServiceContext, space_id: UUID) -> None:
    publish_change(context, Topic.SPACE, space_id)
    for user_id in list_space_user_ids(context, space_id):
        publish_change(context, Topic.USER, user_id)


def announce_lost_access(context: ServiceContext, space_id: UUID) -> None:
    """Have open sockets rechecked in the space, and in the drives that share with it."""
    sharing_drive_ids = select(Node.drive_id).join(Share).where(Share.grantee_space_id == space_id)
    own_drive_id = get_space_drive(context, space_id).id
    for drive_id in {own_drive_id, *context.session.scalars(sharing_drive_ids)}:
        access_changed.send(context, drive_id=drive_id)


def _set_quota(context: ServiceContext, space_id: UUID, quota_bytes: int) -> None:
    drive = get_space_drive(context, space_id)
    max_quota_bytes = max(_get_default_quota(context, space_id), drive.quota_bytes)
    if quota_bytes > max_quota_bytes:
        raise PermissionDeniedError(
            f"only an admin can set quota_bytes={quota_bytes} above {max_quota_bytes}",
            max_quota_bytes=max_quota_bytes,
        )
    drive.quota_bytes = quota_bytes


def _get_default_quota(context: ServiceContext, space_id: UUID) -> int:
    return context.session.scalars(select(DEFAULT_QUOTA).where(Space.id == space_id)).one()
