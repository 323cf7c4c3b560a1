"""The search behind the pickers."""

from enum import IntEnum
from functools import lru_cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    bindparam,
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
from ranzen.pagination import Page, PagedStatement
from ranzen.permissions.expressions import USER_ID_PARAMETER
from ranzen.permissions.grantees import (
    IS_REACHABLE_GROUP,
    IS_REACHABLE_SPACE,
    IS_REACHABLE_USER,
    IS_SAME_SCHOOL_USER,
    get_reach_parameters,
)
from ranzen.search.folding import build_infix_pattern, fold_text
from ranzen.sharing.grantees import describe_grantees, select_active_group_members
from ranzen.sharing.schemas import Grantee, GranteeQuery
from ranzen.spaces.models import Space

# Staff of other schools are found by name, and cannot be browsed.
MIN_STATEWIDE_QUERY_LENGTH = 3
STATEMENT_CACHE_SIZE = 32


class Rank(IntEnum):
    OWN_GROUP = 0
    SPACE = 1
    OTHER_GROUP = 2
    USER = 3
    EXTERNAL_USER = 4


def search_grantees(context: ServiceContext, actor: Actor, query: GranteeQuery) -> Page[Grantee]:
    """Find those whose name contains every word of the query. The actor's groups come first."""
    words = fold_text(query.q).replace(",", " ").split()
    is_statewide = len("".join(words)) >= MIN_STATEWIDE_QUERY_LENGTH
    patterns = {f"pattern_{index}": build_infix_pattern(word) for index, word in enumerate(words)}
    statement = _build_statement(len(words), is_statewide, query.include_spaces)
    rows, next_cursor = statement.fetch_page(
        context.session, query, **patterns, **get_reach_parameters(actor)
    )
    grantees = describe_grantees(context, actor, [row.id for row in rows])
    return Page(items=[grantees[row.id] for row in rows], next_cursor=next_cursor)


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def _build_statement(word_count: int, is_statewide: bool, includes_spaces: bool) -> PagedStatement:
    statements = [_select_groups(word_count), _select_users(word_count, is_statewide)]
    if includes_spaces:
        statements.append(_select_spaces(word_count))
    matches = union_all(*statements).subquery()
    return PagedStatement(select(matches.c.id), [matches.c.rank, matches.c.name, matches.c.id])


def _select_groups(word_count: int) -> Select[UUID, str, int]:
    own_group_ids = select(GroupMembership.group_id).filter_by(user_id=USER_ID_PARAMETER)
    is_own_group = Group.id.in_(own_group_ids)
    rank = case((is_own_group, Rank.OWN_GROUP.value), else_=Rank.OTHER_GROUP.value)
    # The app shows the class "8b" as "Klasse 8b" or "Class 8b".
    label = case((Group.kind == GroupKind.CLASS, "klasse class " + Group.name), else_=Group.name)
    return select(Group.id, Group.name, rank.label("rank")).where(
        IS_REACHABLE_GROUP,
        select_active_group_members().exists(),
        _build_word_filter(func.fold_search_text(label), word_count),
    )


def _select_users(word_count: int, is_statewide: bool) -> Select[UUID, str, int]:
    rank = case((IS_SAME_SCHOOL_USER, Rank.USER.value), else_=Rank.EXTERNAL_USER.value)
    return select(User.id, User.display_name, rank).where(
        IS_REACHABLE_USER if is_statewide else IS_SAME_SCHOOL_USER,
        User.id != USER_ID_PARAMETER,
        _build_word_filter(User.search_text, word_count),
    )


def _select_spaces(word_count: int) -> Select[UUID, str, int]:
    return select(Space.id, Space.name, literal(Rank.SPACE.value)).where(
        IS_REACHABLE_SPACE,
        _build_word_filter(func.fold_search_text(Space.name), word_count),
    )


def _build_word_filter(text: SQLColumnExpression[str], word_count: int) -> ColumnElement[bool]:
    patterns = (bindparam(f"pattern_{index}", type_=Text) for index in range(word_count))
    return and_(true(), *map(text.like, patterns))
