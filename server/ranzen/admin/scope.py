"""The schools on whose behalf an admin acts, and the audit entries of those actions."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Role
from ranzen.admin.schemas import AuditAction, AuditDetails
from ranzen.audit.service import record_audit_event
from ranzen.context import ServiceContext
from ranzen.errors import PermissionDeniedError


@dataclass(frozen=True)
class AdminScope:
    context: ServiceContext
    actor: Actor
    school_ids: list[UUID]
    """All schools of the user, space or link. Each one's admins see the action in their audit."""

    def record_action(self, action: AuditAction, details: AuditDetails) -> None:
        for school_id in self.school_ids:
            record_audit_event(
                self.context,
                school_id=school_id,
                actor_id=self.actor.user_id,
                action=action,
                details=details.model_dump(mode="json", exclude_none=True),
            )


def list_admin_school_ids(actor: Actor) -> list[UUID]:
    return [school_id for school_id, role in actor.roles.items() if role is Role.ADMIN]


def require_admin_scope(
    context: ServiceContext, actor: Actor, school_ids: Iterable[UUID]
) -> AdminScope:
    """Raise 403 unless the actor is an admin of at least one of `school_ids`."""
    scope = AdminScope(context, actor, list(school_ids))
    if set(scope.school_ids).isdisjoint(list_admin_school_ids(actor)):
        raise PermissionDeniedError(f"user_id={actor.user_id} is not an admin of this school")
    return scope
