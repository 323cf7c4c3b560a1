from ranzen.accounts.schemas import User
from ranzen.accounts.service import describe_user
from ranzen.admin import audit, links, overview, schemas, schools, spaces, users
from ranzen.pagination import Page, PageQuery
from ranzen.schemas import IdPath
from ranzen.web import create_blueprint, get_actor, get_context

blueprint = create_blueprint("admin", __name__)


@blueprint.get("/admin/schools/<uuid:id>", responses={200: schemas.School})
def get_school(path: IdPath) -> schemas.School:
    return schools.describe_school(get_context(), get_actor(), path.id)


@blueprint.patch("/admin/schools/<uuid:id>", responses={200: schemas.School})
def update_school(path: IdPath, body: schemas.SchoolUpdate) -> schemas.School:
    return schools.update_school(get_context(), get_actor(), path.id, body)


@blueprint.post("/admin/schools/<uuid:id>/directory-sync/confirm", responses={204: None})
def confirm_directory_sync(path: IdPath) -> None:
    """Deactivate the people whom the last sync no longer listed."""
    schools.confirm_directory_sync(get_context(), get_actor(), path.id)


@blueprint.get("/admin/schools/<uuid:id>/users", responses={200: Page[schemas.SchoolUser]})
def list_school_users(path: IdPath, query: schemas.SchoolUserQuery) -> Page[schemas.SchoolUser]:
    return users.list_users(get_context(), get_actor(), path.id, query)


@blueprint.get("/admin/schools/<uuid:id>/groups", responses={200: Page[schemas.SchoolGroup]})
def list_school_groups(path: IdPath, query: PageQuery) -> Page[schemas.SchoolGroup]:
    """List the classes that have members."""
    return users.list_groups(get_context(), get_actor(), path.id, query)


@blueprint.patch("/admin/users", responses={204: None})
def update_user_quotas(body: schemas.BulkQuotaUpdate) -> None:
    users.set_user_quotas(get_context(), get_actor(), body.user_ids, body.quota_bytes)


@blueprint.patch("/admin/users/<uuid:id>", responses={200: User})
def update_user_quota(path: IdPath, body: schemas.QuotaUpdate) -> User:
    users.set_user_quotas(get_context(), get_actor(), [path.id], body.quota_bytes)
    return describe_user(get_context(), path.id)


@blueprint.delete("/admin/users/<uuid:id>/sessions", responses={204: None})
def sign_out_user(path: IdPath) -> None:
    users.sign_out_user(get_context(), get_actor(), path.id)


@blueprint.delete("/admin/users/<uuid:id>/storage", responses={204: None})
def delete_user_storage(path: IdPath) -> None:
    """Permanently delete the personal files of someone who has left."""
    users.delete_user_storage(get_context(), get_actor(), path.id)


@blueprint.get("/admin/schools/<uuid:id>/scan-events", responses={200: Page[schemas.ScanEvent]})
def list_scan_events(path: IdPath, query: schemas.ScanEventQuery) -> Page[schemas.ScanEvent]:
    """List the files that the firewall or the scan refused, newest first."""
    return audit.list_scan_events(get_context(), get_actor(), path.id, query)


@blueprint.get("/admin/schools/<uuid:id>/audit-events", responses={200: Page[schemas.AuditEvent]})
def list_audit_events(path: IdPath, query: schemas.AuditEventQuery) -> Page[schemas.AuditEvent]:
    """List the actions of admins, newest first."""
    return audit.list_audit_events(get_context(), get_actor(), path.id, query)


@blueprint.get("/admin/schools/<uuid:id>/overview", responses={200: schemas.SchoolOverview})
def get_school_overview(path: IdPath) -> schemas.SchoolOverview:
    return overview.load_overview(get_context(), get_actor(), path.id)


@blueprint.get("/admin/schools/<uuid:id>/spaces", responses={200: Page[schemas.SchoolSpace]})
def list_school_spaces(path: IdPath, query: schemas.NameQuery) -> Page[schemas.SchoolSpace]:
    """List spaces without a manager first, and deleted ones last."""
    return spaces.list_spaces(get_context(), get_actor(), path.id, query)


@blueprint.patch("/admin/spaces/<uuid:id>", responses={204: None})
def update_space_quota(path: IdPath, body: schemas.QuotaUpdate) -> None:
    spaces.set_space_quota(get_context(), get_actor(), path.id, body.quota_bytes)


@blueprint.put("/admin/spaces/<uuid:id>/manager", responses={204: None})
def assign_space_manager(path: IdPath, body: schemas.ManagerAssignment) -> None:
    spaces.assign_manager(get_context(), get_actor(), path.id, body.user_id)


@blueprint.post("/admin/spaces/<uuid:id>/restore", responses={204: None})
def restore_school_space(path: IdPath) -> None:
    spaces.restore_space(get_context(), get_actor(), path.id)


@blueprint.get("/admin/schools/<uuid:id>/links", responses={200: Page[schemas.SchoolLink]})
def list_school_links(path: IdPath, query: schemas.NameQuery) -> Page[schemas.SchoolLink]:
    """List the active public links, without their tokens."""
    return links.list_links(get_context(), get_actor(), path.id, query)


@blueprint.delete("/admin/links/<uuid:id>", responses={204: None})
def revoke_school_link(path: IdPath) -> None:
    links.revoke_link(get_context(), get_actor(), path.id)
