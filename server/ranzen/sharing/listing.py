"""The shares of one node, for those who may share it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, select

from ranzen.accounts.actor import Actor
from ranzen.accounts.school_time import get_day_ending_at
from ranzen.context import ServiceContext
from ranzen.nodes.access import require_node
from ranzen.pagination import AnyRow, Page, PageQuery, fetch_page
from ranzen.permissions import Capability
from ranzen.permissions.links import build_active_link_filter
from ranzen.permissions.shares import IS_UNEXPIRED_SHARE, build_active_share_filter
from ranzen.sharing import schemas
from ranzen.sharing.grantees import build_uncovered_names_expression, describe_grantees
from ranzen.sharing.links import build_link_url
from ranzen.sharing.models import Share

_is_active = case(
    (Share.token.is_(None), build_active_share_filter()), else_=build_active_link_filter()
)
_uncovered_names = build_uncovered_names_expression(Share.grantee_group_id, Share.join_deadline)
_SHARE_QUERY = select(Share, _is_active.label("is_active"), _uncovered_names.label("uncovered"))


def list_shares(
    context: ServiceContext, actor: Actor, node_id: UUID, query: PageQuery
) -> Page[schemas.Share]:
    require_node(context, actor, node_id, Capability.SHARE)
    statement = _SHARE_QUERY.where(Share.node_id == node_id, IS_UNEXPIRED_SHARE)
    rows, next_cursor = fetch_page(context.session, statement, query, [Share.created_at, Share.id])
    return Page(items=_describe_rows(context, actor, rows), next_cursor=next_cursor)


def describe_share(context: ServiceContext, actor: Actor, share: Share) -> schemas.Share:
    row = context.session.execute(_SHARE_QUERY.where(Share.id == share.id)).one()
    return _describe_rows(context, actor, [row])[0]


def describe_new_share(context: ServiceContext, actor: Actor, share: Share) -> schemas.Share:
    """A new share is active and covers its whole group, so this skips those checks."""
    grantees = describe_grantees(context, actor, [share.grantee_id] if share.grantee_id else [])
    return _build_share(context, share, grantees, is_active=True, uncovered_names=[])


def _describe_rows(
    context: ServiceContext, actor: Actor, rows: Sequence[AnyRow]
) -> list[schemas.Share]:
    grantee_ids = [row.Share.grantee_id for row in rows if row.Share.grantee_id]
    grantees = describe_grantees(context, actor, grantee_ids)
    return [
        _build_share(context, row.Share, grantees, row.is_active, row.uncovered) for row in rows
    ]


def _build_share(
    context: ServiceContext,
    share: Share,
    grantees: dict[UUID, schemas.Grantee],
    is_active: bool,
    uncovered_names: list[str],
) -> schemas.Share:
    return schemas.Share(
        id=share.id,
        node_id=share.node_id,
        grantee_type=share.grantee_type,
        grantee_id=share.grantee_id,
        grantee=grantees[share.grantee_id] if share.grantee_id else None,
        permission=share.permission,
        token=share.token,
        url=share.token and build_link_url(context.settings, share.token),
        has_password=share.password_hash is not None,
        expires_at=share.expires_at,
        expiry_date=get_day_ending_at(share.expires_at) if share.expires_at else None,
        revoked_at=share.revoked_at,
        is_active=is_active,
        uncovered_names=uncovered_names,
        created_by=share.created_by_id,
        created_at=share.created_at,
    )
