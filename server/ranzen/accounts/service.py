from uuid import UUID

from sqlalchemy import select

from ranzen.accounts import schemas
from ranzen.accounts.actor import Actor
from ranzen.accounts.models import School, SchoolMembership, User, get_highest_role
from ranzen.context import ServiceContext
from ranzen.drives.service import get_personal_drive
from ranzen.live.events import Topic, publish_change


def describe_user(context: ServiceContext, user_id: UUID) -> schemas.User:
    user = context.session.get_one(User, user_id)
    drive = get_personal_drive(context, user_id)
    rows = context.session.execute(
        select(School.id, School.name, SchoolMembership.role)
        .join(SchoolMembership)
        .where(SchoolMembership.user_id == user_id)
        .order_by(School.name, School.id)
    )
    schools = [schemas.UserSchool.model_validate(row) for row in rows]
    return schemas.User(
        id=user.id,
        directory_id=user.directory_id,
        display_name=user.display_name,
        role=get_highest_role(school.role for school in schools),
        school_ids=[school.id for school in schools],
        schools=schools,
        active=user.active,
        quota_bytes=drive.quota_bytes,
        used_bytes=drive.used_bytes,
        root_node_id=drive.root_node_id,
        email=user.email,
        language=user.language,
        mail_notifications_enabled=user.mail_notifications_enabled,
    )


def update_preferences(
    context: ServiceContext, actor: Actor, changes: schemas.PreferencesUpdate
) -> None:
    user = context.session.get_one(User, actor.user_id)
    if changes.language is not None:
        user.language = changes.language
    if changes.mail_notifications_enabled is not None:
        user.mail_notifications_enabled = changes.mail_notifications_enabled
    publish_change(context, Topic.USER, user.id)
