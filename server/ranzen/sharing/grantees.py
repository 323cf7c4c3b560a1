"""Describes users, groups and spaces for pickers and for lists of shares and members."""

from collections.abc import Collection, Iterator, Sequence
from datetime import datetime
from functools import cache
from itertools import groupby
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    all_,
    any_,
    bindparam,
    func,
    select,
)

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import (
    Group,
    GroupKind,
    GroupMembership,
    Role,
    School,
    SchoolMembership,
    User,
    get_highest_role,
)
from ranzen.context import ServiceContext
from ranzen.database import ID_ARRAY, build_id_filter
from ranzen.pagination import AnyRow, AnySelect
from ranzen.permissions.grantees import ACTOR_SCHOOL_IDS, IS_REACHABLE_GROUP, get_reach_parameters
from ranzen.permissions.memberships import select_space_users
from ranzen.sharing.models import GranteeType
from ranzen.sharing.schemas import Grantee
from ranzen.spaces.models import Space

_GRANTEE_IDS = bindparam("grantee_ids", type_=ID_ARRAY)


def describe_grantees(
    context: ServiceContext, actor: Actor, grantee_ids: Collection[UUID]
) -> dict[UUID, Grantee]:
    grantees: dict[UUID, Grantee] = {}
    for describe in (_describe_users, _describe_groups, _describe_spaces):
        if remaining_ids := list(set(grantee_ids) - grantees.keys()):
            grantees |= {grantee.id: grantee for grantee in describe(context, actor, remaining_ids)}
    return grantees


def count_space_users(context: ServiceContext, space_ids: Collection[UUID]) -> dict[UUID, int]:
    users = select_space_users(*space_ids).subquery()
    statement = select(users.c.space_id, func.count(users.c.user_id.distinct()))
    rows = context.session.execute(statement.group_by(users.c.space_id))
    return dict.fromkeys(space_ids, 0) | {row[0]: row[1] for row in rows}


def build_uncovered_names_expression(
    group_id: SQLColumnExpression[UUID | None], join_deadline: SQLColumnExpression[datetime | None]
) -> ColumnElement[list[str]]:
    """List the active members of a group whom a grant with `join_deadline` does not cover."""
    names = (
        select(User.display_name)
        .join(GroupMembership)
        .where(User.active, GroupMembership.group_id == group_id)
        .where(GroupMembership.joined_at > join_deadline)
        .order_by(User.display_name)
        .correlate_except(User, GroupMembership)
    )
    return func.array(names.scalar_subquery())


def select_active_group_members() -> Select[UUID]:
    """Select the active members of the enclosing statement's Group."""
    return (
        select(GroupMembership.user_id)
        .join(User)
        .where(GroupMembership.group_id == Group.id, User.active)
    )


@cache
def _build_user_statement() -> AnySelect:
    class_name = (
        select(func.min(Group.name))
        .join(GroupMembership)
        .where(GroupMembership.user_id == User.id, Group.kind == GroupKind.CLASS)
        .where(IS_REACHABLE_GROUP)
        .scalar_subquery()
    )
    return (
        select(User.id, User.display_name, User.active, class_name.label("class_name"))
        .add_columns(SchoolMembership.role, SchoolMembership.school_id, School.name)
        .join_from(User, SchoolMembership)
        .join(School)
        .where(User.id == any_(_GRANTEE_IDS))
        # A school that the actor is also at comes first.
        .order_by(User.id, School.id != all_(ACTOR_SCHOOL_IDS), School.name)
    )


def _describe_users(context: ServiceContext, actor: Actor, ids: list[UUID]) -> Iterator[Grantee]:
    parameters = {"grantee_ids": ids, **get_reach_parameters(actor)}
    rows = context.session.execute(_build_user_statement(), parameters)
    for _, memberships in groupby(rows, key=lambda row: row.id):
        yield _describe_user(actor, list(memberships))


def _describe_user(actor: Actor, memberships: Sequence[AnyRow]) -> Grantee:
    row = memberships[0]
    role = get_highest_role(membership.role for membership in memberships)
    return Grantee(
        id=row.id,
        type=GranteeType.USER,
        name=row.display_name,
        active=row.active,
        role=role,
        class_name=row.class_name if role is Role.STUDENT else None,
        school_name=None if actor.school_ids == [row.school_id] else row.name,
    )


@cache
def _build_group_statement() -> AnySelect:
    member_count = select_active_group_members().with_only_columns(func.count()).scalar_subquery()
    return (
        select(Group, School.name, member_count).join(School).where(Group.id == any_(_GRANTEE_IDS))
    )


def _describe_groups(context: ServiceContext, actor: Actor, ids: list[UUID]) -> Iterator[Grantee]:
    rows = context.session.execute(_build_group_statement(), {"grantee_ids": ids})
    for group, school_name, count in rows:
        yield Grantee(
            id=group.id,
            type=GranteeType.CLASS,
            name=group.name,
            school_name=None if actor.school_ids == [group.school_id] else school_name,
            group_kind=group.kind,
            member_count=count,
        )


def _describe_spaces(context: ServiceContext, _: Actor, ids: list[UUID]) -> Iterator[Grantee]:
    statement = select(Space).where(build_id_filter(Space.id, ids))
    spaces = context.session.scalars(statement).all()
    counts = count_space_users(context, [space.id for space in spaces])
    for space in spaces:
        yield Grantee(
            id=space.id, type=GranteeType.SPACE, name=space.name, member_count=counts[space.id]
        )
