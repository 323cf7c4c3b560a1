from datetime import datetime
from uuid import UUID

from ranzen.nodes.schemas import Node
from ranzen.pagination import PageQuery
from ranzen.schemas import RequestModel


class TrashEntry(Node):
    deleted_by_name: str
    purge_at: datetime


class TrashScope(RequestModel):
    space_id: UUID | None = None
    """The default is the user's personal drive."""


class TrashQuery(TrashScope, PageQuery):
    pass
