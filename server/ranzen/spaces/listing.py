"""Spaces as a member sees them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ScalarSelect, exists, func, select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import School
from ranzen.context import ServiceContext
from ranzen.drives.models import Drive
from ranzen.pagination import AnyRow, AnySelect, Page, PageQuery, fetch_page
from ranzen.permissions import require_space_role
from ranzen.permissions.memberships import select_space_roles
from ranzen.sharing.grantees import count_space_users
from ranzen.spaces import schemas
from ranzen.spaces.models import Space, SpaceMember, SpaceRole, SpaceSchool, get_highest_space_role

# The highest `default_space_quota_bytes` among the schools of the selected Space.
DEFAULT_QUOTA: ScalarSelect[int] = (
    select(func.max(School.default_space_quota_bytes))
    .join(SpaceSchool)
    .where(SpaceSchool.space_id == Space.id)
    .scalar_subquery()
)


def list_spaces(context: ServiceContext, actor: Actor, query: PageQuery) -> Page[schemas.Space]:
    statement = _select_spaces(actor)
    rows, next_cursor = fetch_page(context.session, statement, query, [Space.name, Space.id])
    return Page(items=_describe_spaces(context, rows), next_cursor=next_cursor)


def get_space(context: ServiceContext, actor: Actor, space_id: UUID) -> schemas.Space:
    require_space_role(context, actor, space_id, SpaceRole.VIEWER)
    row = context.session.execute(_select_spaces(actor).where(Space.id == space_id)).one()
    return _describe_spaces(context, [row])[0]


def _select_spaces(actor: Actor) -> AnySelect:
    memberships = select_space_roles(actor.user_id).subquery()
    roles = (
        select(memberships.c.space_id, func.array_agg(memberships.c.role).label("roles"))
        .group_by(memberships.c.space_id)
        .subquery()
    )
    school_ids = select(SpaceSchool.school_id).where(SpaceSchool.space_id == Space.id)
    is_direct_member = exists().where(
        SpaceMember.space_id == Space.id, SpaceMember.user_id == actor.user_id
    )
    return (
        select(
            Space,
            Drive,
            roles.c.roles,
            func.array(school_ids.scalar_subquery()).label("school_ids"),
            DEFAULT_QUOTA.label("default_quota_bytes"),
            is_direct_member.label("is_direct_member"),
        )
        .join_from(Space, roles, roles.c.space_id == Space.id)
        .join(Drive, Drive.space_id == Space.id)
    )


def _describe_spaces(context: ServiceContext, rows: Sequence[AnyRow]) -> list[schemas.Space]:
    member_counts = count_space_users(context, [row.Space.id for row in rows])
    return [
        schemas.Space(
            id=row.Space.id,
            name=row.Space.name,
            type=row.Space.type,
            school_ids=row.school_ids,
            root_node_id=row.Drive.root_node_id,
            quota_bytes=row.Drive.quota_bytes,
            used_bytes=row.Drive.used_bytes,
            max_quota_bytes=max(row.default_quota_bytes, row.Drive.quota_bytes),
            member_count=member_counts[row.Space.id],
            my_role=get_highest_space_role(row.roles),
            can_leave=row.is_direct_member,
            created_by=row.Space.created_by_id,
            created_at=row.Space.created_at,
        )
        for row in rows
    ]
