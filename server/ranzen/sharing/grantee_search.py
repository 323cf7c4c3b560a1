"""The search behind the pickers."""

from enum import IntEnum
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    case,
    func,
    literal,
    select,
    true,
    union_all,
)

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Group, GroupKind, GroupMembership, User
from ranzen.context import ServiceContext
from ranzen.pagination import Page, fetch_page
from ranzen.permissions.grantees import (
    build_reachable_group_filter,
    build_reachable_space_filter,
    build_reachable_user_filter,
    build_same_school_filter,
)
from ranzen.search.folding import fold_text
from ranzen.sharing.grantees import describe_grantees, select_active_group_members
from ranzen.sharing.schemas import Grantee, GranteeQuery
from ranzen.spaces.models import Space

# Staff of other schools are found by name, and cannot be browsed.
MIN_STATEWIDE_QUERY_LENGTH = 3


class Rank(IntEnum):
    OWN_GROUP = 0
    SPACE = 1
    OTHER_GROUP = 2
    USER = 3
    EXTERNAL_USER = 4


def search_grantees(context: ServiceContext, actor: Actor, query: GranteeQuery) -> Page[Grantee]:
    """Find those whose name contains every word of the query. The actor's groups come first."""
    words = fold_text(query.q).replace(",", " ").split()
    statements = [_select_groups(actor, words), _select_users(actor, words)]
    if query.include_spaces:
        statements.append(_select_spaces(actor, words))
    matches = union_all(*statements).subquery()
    sort_keys = [matches.c.rank, matches.c.name, matches.c.id]
    rows, next_cursor = fetch_page(context.session, select(matches.c.id), query, sort_keys)
    grantees = describe_grantees(context, actor, [row.id for row in rows])
    return Page(items=[grantees[row.id] for row in rows], next_cursor=next_cursor)


def _select_groups(actor: Actor, words: list[str]) -> Select[UUID, str, int]:
    members = select_active_group_members()
    is_own_group = members.where(GroupMembership.user_id == actor.user_id).exists()
    rank = case((is_own_group, Rank.OWN_GROUP.value), else_=Rank.OTHER_GROUP.value)
    # The app shows the class "8b" as "Klasse 8b" or "Class 8b".
    label = case((Group.kind == GroupKind.CLASS, "klasse class " + Group.name), else_=Group.name)
    return select(Group.id, Group.name, rank.label("rank")).where(
        build_reachable_group_filter(actor),
        members.exists(),
        _build_word_filter(func.fold_search_text(label), words),
    )


def _select_users(actor: Actor, words: list[str]) -> Select[UUID, str, int]:
    is_same_school = build_same_school_filter(actor)
    is_statewide = len("".join(words)) >= MIN_STATEWIDE_QUERY_LENGTH
    rank = case((is_same_school, Rank.USER.value), else_=Rank.EXTERNAL_USER.value)
    return select(User.id, User.display_name, rank).where(
        build_reachable_user_filter(actor) if is_statewide else is_same_school,
        User.id != actor.user_id,
        _build_word_filter(User.search_text, words),
    )


def _select_spaces(actor: Actor, words: list[str]) -> Select[UUID, str, int]:
    return select(Space.id, Space.name, literal(Rank.SPACE.value)).where(
        build_reachable_space_filter(actor),
        _build_word_filter(func.fold_search_text(Space.name), words),
    )


def _build_word_filter(text: SQLColumnExpression[str], words: list[str]) -> ColumnElement[bool]:
    return and_(true(), *(text.contains(word, autoescape=True) for word in words))
