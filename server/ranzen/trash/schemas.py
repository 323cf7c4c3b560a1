from datetime import datetime

from ranzen.nodes.schemas import Node
from ranzen.pagination import PageQuery
from ranzen.schemas import OptionalId, RequestModel


class TrashEntry(Node):
    deleted_by_name: str
    purge_at: datetime


class TrashScope(RequestModel):
    space_id: OptionalId = None
    """The default is the user's personal drive."""


class TrashQuery(TrashScope, PageQuery):
    pass
