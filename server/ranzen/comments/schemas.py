from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from ranzen.comments.models import MAX_COMMENT_LENGTH
from ranzen.schemas import ApiModel, RequestModel


class Comment(ApiModel):
    id: UUID
    node_id: UUID
    author_id: UUID
    author_name: str
    body: str
    created_at: datetime
    edited_at: datetime | None
    can_edit: bool
    can_delete: bool


class CommentText(RequestModel):
    body: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_COMMENT_LENGTH)
    ]
