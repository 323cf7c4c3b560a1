from uuid import UUID

from sqlalchemy import select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import User
from ranzen.admin import schemas
from ranzen.admin.lists import build_name_filter, load_page
from ranzen.audit.models import AuditEvent
from ranzen.context import ServiceContext
from ranzen.pagination import Page
from ranzen.permissions import require_school_admin
from ranzen.scanning.models import ScanEvent


def list_scan_events(
    context: ServiceContext, actor: Actor, school_id: UUID, query: schemas.ScanEventQuery
) -> Page[schemas.ScanEvent]:
    require_school_admin(actor, school_id)
    statement = (
        select(ScanEvent.__table__, User.display_name.label("uploader_name"))
        .join(User, User.id == ScanEvent.uploader_id)
        .where(ScanEvent.school_ids.contains([school_id]))
        .where(build_name_filter(query.q, ScanEvent.file_name, User.display_name))
    )
    if query.result is not None:
        statement = statement.where(ScanEvent.result == query.result)
    if query.reason is not None:
        statement = statement.where(ScanEvent.reason == query.reason)
    sort_keys = (ScanEvent.at, ScanEvent.id)
    return load_page(context, schemas.ScanEvent, statement, query, sort_keys, is_descending=True)


def list_audit_events(
    context: ServiceContext, actor: Actor, school_id: UUID, query: schemas.AuditEventQuery
) -> Page[schemas.AuditEvent]:
    require_school_admin(actor, school_id)
    statement = (
        select(AuditEvent.__table__, User.display_name.label("actor_name"))
        .outerjoin(User, User.id == AuditEvent.actor_id)
        .where(AuditEvent.school_id == school_id)
        .where(build_name_filter(query.q, AuditEvent.details["name"].astext, User.display_name))
    )
    if query.action is not None:
        statement = statement.where(AuditEvent.action == query.action.value)
    sort_keys = (AuditEvent.at, AuditEvent.id)
    return load_page(context, schemas.AuditEvent, statement, query, sort_keys, is_descending=True)
