from collections.abc import Mapping
from uuid import UUID

from pydantic import JsonValue

from ranzen.audit.models import AuditEvent
from ranzen.context import ServiceContext


def record_audit_event(
    context: ServiceContext,
    *,
    school_id: UUID,
    actor_id: UUID | None,
    action: str,
    details: Mapping[str, JsonValue],
) -> None:
    context.session.add(
        AuditEvent(school_id=school_id, actor_id=actor_id, action=action, details=dict(details))
    )
