from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, func, select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Group, User
from ranzen.context import ServiceContext
from ranzen.pagination import AnyRow, Page, PageQuery, fetch_page
from ranzen.permissions.roles import get_space_role, require_space_role
from ranzen.sharing.grantees import build_uncovered_names_expression, describe_grantees
from ranzen.spaces import schemas
from ranzen.spaces.models import SpaceMember, SpaceRole

_uncovered_names = build_uncovered_names_expression(SpaceMember.group_id, SpaceMember.join_deadline)
_MEMBER_QUERY = select(
    SpaceMember,
    func.coalesce(SpaceMember.user_id, SpaceMember.group_id).label("grantee_id"),
    _uncovered_names.label("uncovered_names"),
)


def list_members(
    context: ServiceContext, actor: Actor, space_id: UUID, query: PageQuery
) -> Page[schemas.SpaceMember]:
    """List the managers, then the groups, then the other users."""
    require_space_role(context, actor, space_id, SpaceRole.VIEWER)
    statement = (
        _MEMBER_QUERY.outerjoin_from(SpaceMember, User)
        .outerjoin_from(SpaceMember, Group)
        .where(SpaceMember.space_id == space_id)
    )
    rank = case((SpaceMember.role == SpaceRole.MANAGER, 0), (Group.id.is_not(None), 1), else_=2)
    sort_keys = (rank, func.coalesce(User.display_name, Group.name), SpaceMember.id)
    rows, next_cursor = fetch_page(context.session, statement, query, sort_keys)
    return Page(items=_describe_rows(context, actor, space_id, rows), next_cursor=next_cursor)


def describe_member(
    context: ServiceContext, actor: Actor, member: SpaceMember
) -> schemas.SpaceMember:
    row = context.session.execute(_MEMBER_QUERY.where(SpaceMember.id == member.id)).one()
    return _describe_rows(context, actor, member.space_id, [row])[0]


def _describe_rows(
    context: ServiceContext, actor: Actor, space_id: UUID, rows: Sequence[AnyRow]
) -> list[schemas.SpaceMember]:
    grantees = describe_grantees(context, actor, [row.grantee_id for row in rows])
    is_manager = get_space_role(context, actor, space_id) is SpaceRole.MANAGER
    return [
        schemas.SpaceMember(
            space_id=space_id,
            user_id=row.SpaceMember.user_id,
            group_id=row.SpaceMember.group_id,
            role=row.SpaceMember.role,
            grantee=grantees[row.grantee_id],
            uncovered_names=row.uncovered_names if is_manager else [],
        )
        for row in rows
    ]
