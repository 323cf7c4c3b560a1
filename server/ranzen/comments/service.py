from uuid import UUID

from sqlalchemy import select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import User
from ranzen.clock import get_current_time
from ranzen.comments import schemas
from ranzen.comments.models import Comment
from ranzen.comments.participants import notify_participants
from ranzen.context import ServiceContext
from ranzen.errors import NotFoundError, PermissionDeniedError
from ranzen.live.events import Topic, publish_change
from ranzen.nodes.access import require_node
from ranzen.pagination import Page, PageQuery, fetch_page
from ranzen.permissions import Capability, compute_capabilities


def list_comments(
    context: ServiceContext, actor: Actor, node_id: UUID, query: PageQuery
) -> Page[schemas.Comment]:
    node = require_node(context, actor, node_id, Capability.COMMENT)
    can_moderate = compute_capabilities(context, actor, [node])[node.id].can_moderate_comments
    statement = select(Comment, User.display_name).join(User).where(Comment.node_id == node_id)
    sort_keys = [Comment.created_at, Comment.id]
    rows, next_cursor = fetch_page(context.session, statement, query, sort_keys)
    items = [_describe_comment(actor, row.Comment, row.display_name, can_moderate) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def create_comment(
    context: ServiceContext, actor: Actor, node_id: UUID, body: str
) -> schemas.Comment:
    node = require_node(context, actor, node_id, Capability.COMMENT)
    comment = Comment(node_id=node_id, author_id=actor.user_id, body=body)
    context.session.add(comment)
    context.session.flush()
    notify_participants(context, actor, node)
    publish_change(context, Topic.NODE, node_id)
    return _describe_comment(actor, comment, actor.display_name)


def update_comment(
    context: ServiceContext, actor: Actor, comment_id: UUID, body: str
) -> schemas.Comment:
    comment = _get_comment(context, comment_id)
    require_node(context, actor, comment.node_id, Capability.COMMENT)
    if comment.author_id != actor.user_id:
        raise PermissionDeniedError(f"only its author can edit comment_id={comment_id}")
    if body != comment.body:
        comment.body = body
        comment.edited_at = get_current_time()
        publish_change(context, Topic.NODE, comment.node_id)
    return _describe_comment(actor, comment, actor.display_name)


def delete_comment(context: ServiceContext, actor: Actor, comment_id: UUID) -> None:
    comment = _get_comment(context, comment_id)
    is_author = comment.author_id == actor.user_id
    capability = Capability.COMMENT if is_author else Capability.MODERATE_COMMENTS
    require_node(context, actor, comment.node_id, capability)
    context.session.delete(comment)
    publish_change(context, Topic.NODE, comment.node_id)


def _get_comment(context: ServiceContext, comment_id: UUID) -> Comment:
    if comment := context.session.get(Comment, comment_id, with_for_update=True):
        return comment
    raise NotFoundError(f"comment_id={comment_id} does not exist")


def _describe_comment(
    actor: Actor, comment: Comment, author_name: str, can_moderate: bool = False
) -> schemas.Comment:
    is_author = comment.author_id == actor.user_id
    return schemas.Comment(
        id=comment.id,
        node_id=comment.node_id,
        author_id=comment.author_id,
        author_name=author_name,
        body=comment.body,
        created_at=comment.created_at,
        edited_at=comment.edited_at,
        can_edit=is_author,
        can_delete=is_author or can_moderate,
    )
