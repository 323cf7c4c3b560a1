from http import HTTPStatus

from ranzen.comments import service
from ranzen.comments.schemas import Comment, CommentText
from ranzen.pagination import Page, PageQuery
from ranzen.schemas import IdPath
from ranzen.web import create_blueprint, get_actor, get_context

blueprint = create_blueprint("comments", __name__)


@blueprint.get("/nodes/<uuid:id>/comments", responses={200: Page[Comment]})
def list_comments(path: IdPath, query: PageQuery) -> Page[Comment]:
    return service.list_comments(get_context(), get_actor(), path.id, query)


@blueprint.post("/nodes/<uuid:id>/comments", responses={201: Comment})
def create_comment(path: IdPath, body: CommentText) -> tuple[Comment, int]:
    comment = service.create_comment(get_context(), get_actor(), path.id, body.body)
    return comment, HTTPStatus.CREATED


@blueprint.patch("/comments/<uuid:id>", responses={200: Comment})
def update_comment(path: IdPath, body: CommentText) -> Comment:
    return service.update_comment(get_context(), get_actor(), path.id, body.body)


@blueprint.delete("/comments/<uuid:id>", responses={204: None})
def delete_comment(path: IdPath) -> None:
    service.delete_comment(get_context(), get_actor(), path.id)
