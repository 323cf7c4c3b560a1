from uuid import UUID

from sqlalchemy import select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import User
from ranzen.accounts.schools import list_drive_school_ids
from ranzen.admin import schemas
from ranzen.admin.lists import build_name_filter, load_page
from ranzen.admin.overview import select_school_drives
from ranzen.admin.schemas import AuditAction, AuditDetails
from ranzen.admin.scope import require_admin_scope
from ranzen.context import ServiceContext
from ranzen.errors import NotFoundError
from ranzen.nodes.models import Node
from ranzen.pagination import Page
from ranzen.permissions import require_school_admin
from ranzen.permissions.links import build_active_link_filter
from ranzen.sharing.models import GranteeType, Share
from ranzen.sharing.service import end_share


def list_links(
    context: ServiceContext, actor: Actor, school_id: UUID, query: schemas.NameQuery
) -> Page[schemas.SchoolLink]:
    require_school_admin(actor, school_id)
    statement = (
        select(
            Share.id,
            Share.permission,
            Share.expires_at,
            Share.created_at,
            Share.password_hash.is_not(None).label("has_password"),
            Node.name.label("node_name"),
            Node.kind.label("node_kind"),
            User.display_name.label("creator_name"),
        )
        .join_from(Share, Node)
        .join(User, User.id == Share.created_by_id)
        .where(
            Node.drive_id.in_(select(select_school_drives(school_id).c.id)),
            build_active_link_filter(),
            build_name_filter(query.q, Node.name, User.display_name),
        )
    )
    sort_keys = (Share.created_at, Share.id)
    return load_page(context, schemas.SchoolLink, statement, query, sort_keys, is_descending=True)


def revoke_link(context: ServiceContext, actor: Actor, share_id: UUID) -> None:
    share = context.session.get(Share, share_id)
    if share is None or share.grantee_type is not GranteeType.LINK or share.revoked_at:
        raise NotFoundError(f"share_id={share_id} is not a public link")
    node = context.session.get_one(Node, share.node_id)
    scope = require_admin_scope(context, actor, list_drive_school_ids(context, node.drive_id))
    end_share(context, share)
    scope.record_action(AuditAction.LINK_REVOKED, AuditDetails(name=node.name))
