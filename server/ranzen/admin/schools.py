from uuid import UUID

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import School
from ranzen.admin import schemas
from ranzen.admin.schemas import AuditAction, AuditDetails
from ranzen.admin.scope import require_admin_scope
from ranzen.context import ServiceContext
from ranzen.errors import ValidationFailedError
from ranzen.permissions import require_school_admin
from ranzen.user_directory.deactivation import confirm_pending_deactivations


def describe_school(context: ServiceContext, actor: Actor, school_id: UUID) -> schemas.School:
    require_school_admin(actor, school_id)
    return schemas.School.model_validate(context.session.get_one(School, school_id))


def update_school(
    context: ServiceContext, actor: Actor, school_id: UUID, update: schemas.SchoolUpdate
) -> schemas.School:
    scope = require_admin_scope(context, actor, [school_id])
    school = context.session.get_one(School, school_id, with_for_update={"key_share": True})
    previous_settings = schemas.School.model_validate(school).model_dump()

    for name, value in update.model_dump(exclude_none=True, by_alias=False).items():
        setattr(school, name, value)
    if update.default_link_days is None:
        school.default_link_days = min(school.default_link_days, school.max_link_days)
    if school.default_link_days > school.max_link_days:
        raise ValidationFailedError(
            f"default_link_days={school.default_link_days} exceeds "
            f"max_link_days={school.max_link_days}"
        )

    response = schemas.School.model_validate(school)
    changed_settings = {
        name: value
        for name, value in response.model_dump().items()
        if value != previous_settings[name]
    }
    if changed_settings:
        scope.record_action(AuditAction.SETTINGS_CHANGED, AuditDetails(settings=changed_settings))
    return response


def confirm_directory_sync(context: ServiceContext, actor: Actor, school_id: UUID) -> None:
    scope = require_admin_scope(context, actor, [school_id])
    if user_count := confirm_pending_deactivations(context, school_id):
        details = AuditDetails(user_count=user_count)
        scope.record_action(AuditAction.DIRECTORY_SYNC_CONFIRMED, details)
