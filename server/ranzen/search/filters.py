"""The filters of a search, and the values that a user can choose for them."""

from sqlalchemy import ColumnElement, exists, func, or_, select, true

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import User
from ranzen.context import ServiceContext
from ranzen.drives.models import Drive
from ranzen.nodes.models import NATURAL_COLLATION, Node, NodeKind
from ranzen.permissions.memberships import select_space_ids
from ranzen.permissions.visibility import VisibleScope, load_visible_scope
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
# A root has no name that users see.
IS_SEARCHABLE = Node.parent_id.is_not(None) & (~Node.is_file | Node.current_version_id.is_not(None))


def build_searchable_filter(scope: VisibleScope) -> ColumnElement[bool]:
    """Match the visible folders and clean files."""
    return scope.build_filter() & IS_SEARCHABLE


def build_query_filters(actor: Actor, query: SearchQuery) -> list[ColumnElement[bool]]:
    filters = []
    if query.type:
        filters.append(TYPE_FILTERS[query.type])
    if query.space_id:
        # A recipient of a share must not learn which space the shared node is in.
        drive_id = select(Drive.id).where(
            Drive.space_id == query.space_id, Drive.space_id.in_(select_space_ids(actor.user_id))
        )
        filters.append(Node.drive_id == drive_id.scalar_subquery())
    if query.tag:
        tag = func.unnest(Node.tags).column_valued()
        filters.append(exists().where(func.fold_search_text(tag) == fold_text(query.tag.strip())))
    if query.owner_id:
        filters.append(Node.owner_id == query.owner_id)
    return filters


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
        .where(build_searchable_filter(scope), func.strpos(folded_tag, fold_text(text.strip())) > 0)
        .group_by(folded_tag)
        .order_by(func.count().desc(), folded_tag)
        .limit(limit)
    )
    return list(context.session.scalars(statement))


def load_filter_options(context: ServiceContext, actor: Actor) -> SearchFilterOptions:
    scope = load_visible_scope(context, actor)
    spaces = context.session.execute(
        select(Space.id, Space.name)
        .where(Space.id.in_(select_space_ids(actor.user_id)))
        .order_by(Space.name.collate(NATURAL_COLLATION))
    ).all()
    owners = context.session.execute(
        select(User.id, User.display_name.label("name"))
        .where(User.id.in_(select(Node.owner_id).where(build_searchable_filter(scope))))
        .order_by(User.display_name.collate(NATURAL_COLLATION))
    ).all()
    return SearchFilterOptions(
        spaces=[FilterOption.model_validate(row) for row in spaces],
        owners=[FilterOption.model_validate(row) for row in owners],
        tags=_list_tags(context, scope, "", MAX_TAG_OPTION_COUNT),
    )
