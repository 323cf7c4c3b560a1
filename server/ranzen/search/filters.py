"""The filters of a search, and the values that a user can choose for them."""

from sqlalchemy import ColumnElement, bindparam, exists, func, or_, select, true

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import User
from ranzen.context import ServiceContext
from ranzen.drives.models import Drive
from ranzen.nodes.models import NATURAL_COLLATION, Node, NodeKind
from ranzen.permissions.expressions import USER_ID_PARAMETER
from ranzen.permissions.memberships import select_space_ids
from ranzen.permissions.visibility import VisibleScope, build_scope_filter, load_visible_scope
from ranzen.search.folding import fold_text
from ranzen.search.schemas import FilterOption, SearchFilterOptions, SearchQuery, SearchType
from ranzen.spaces.models import Space

MAX_TAG_SUGGESTION_COUNT = 20
MAX_TAG_OPTION_COUNT = 200

MIME_PATTERNS = {
    SearchType.TEXT: (
        "%wordprocessingml%",
        "%opendocument.text",
        "application/msword",
        "%/rtf",
        "text/plain",
        "text/markdown",
    ),
    SearchType.SPREADSHEET: ("%spreadsheet%", "%ms-excel%", "text/csv", "text/tab-separated%"),
    SearchType.PRESENTATION: ("%presentation%", "%ms-powerpoint%"),
    SearchType.PDF: ("application/pdf",),
    SearchType.IMAGE: ("image/%",),
    SearchType.MEDIA: ("audio/%", "video/%"),
}
TYPE_FILTERS: dict[SearchType, ColumnElement[bool]] = {
    SearchType.FOLDER: Node.kind == NodeKind.FOLDER,
    SearchType.FILE: Node.kind != NodeKind.FOLDER,
    SearchType.OFFICE_DOC: Node.kind == NodeKind.OFFICE_DOC,
    **{key: or_(*map(Node.mime.like, patterns)) for key, patterns in MIME_PATTERNS.items()},
}
# A recipient of a share must not learn which space the shared node is in.
_SPACE_DRIVE_ID = select(Drive.id).where(
    Drive.space_id == bindparam("space_id"), Drive.space_id.in_(select_space_ids(USER_ID_PARAMETER))
)
SPACE_FILTER = Node.drive_id == _SPACE_DRIVE_ID.scalar_subquery()
TAG_FILTER = exists().where(
    func.fold_search_text(func.unnest(Node.tags).column_valued()) == bindparam("folded_tag")
)
OWNER_FILTER = Node.owner_id == bindparam("owner_id")
# Matches the visible folders and clean files. A root has no name that users see.
IS_SEARCHABLE = (
    build_scope_filter()
    & Node.parent_id.is_not(None)
    & (~Node.is_file | Node.current_version_id.is_not(None))
)


def get_query_filters(query: SearchQuery) -> tuple[ColumnElement[bool], ...]:
    """Return constant conditions, whose values come from `get_filter_parameters`."""
    filters = []
    if query.type:
        filters.append(TYPE_FILTERS[query.type])
    if query.space_id:
        filters.append(SPACE_FILTER)
    if query.tag:
        filters.append(TAG_FILTER)
    if query.owner_id:
        filters.append(OWNER_FILTER)
    return tuple(filters)


def get_filter_parameters(query: SearchQuery) -> dict[str, object]:
    folded_tag = query.tag and fold_text(query.tag.strip())
    return {"space_id": query.space_id, "folded_tag": folded_tag, "owner_id": query.owner_id}


def suggest_tags(context: ServiceContext, actor: Actor, text: str) -> list[str]:
    return _list_tags(context, load_visible_scope(context, actor), text, MAX_TAG_SUGGESTION_COUNT)


def _list_tags(context: ServiceContext, scope: VisibleScope, text: str, limit: int) -> list[str]:
    """Return the tags of visible nodes that contain `text`, the most used first."""
    tags = func.unnest(Node.tags).table_valued("tag").render_derived().lateral()
    folded_tag = func.fold_search_text(tags.c.tag)
    most_used_spelling = func.mode().within_group(tags.c.tag)
    statement = (
        select(most_used_spelling)
        .join_from(Node, tags, true())
        .where(IS_SEARCHABLE, func.strpos(folded_tag, fold_text(text.strip())) > 0)
        .group_by(folded_tag)
        .order_by(func.count().desc(), folded_tag)
        .limit(limit)
    )
    return list(context.session.scalars(statement, scope.parameters))


def load_filter_options(context: ServiceContext, actor: Actor) -> SearchFilterOptions:
    scope = load_visible_scope(context, actor)
    spaces = context.session.execute(
        select(Space.id, Space.name)
        .where(Space.id.in_(select_space_ids(actor.user_id)))
        .order_by(Space.name.collate(NATURAL_COLLATION))
    ).all()
    owners = context.session.execute(
        select(User.id, User.display_name.label("name"))
        .where(User.id.in_(select(Node.owner_id).where(IS_SEARCHABLE)))
        .order_by(User.display_name.collate(NATURAL_COLLATION)),
        scope.parameters,
    ).all()
    return SearchFilterOptions(
        spaces=[FilterOption.model_validate(row) for row in spaces],
        owners=[FilterOption.model_validate(row) for row in owners],
        tags=_list_tags(context, scope, "", MAX_TAG_OPTION_COUNT),
    )
