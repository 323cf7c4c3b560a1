from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime

from ranzen.nodes.models import NodeKind
from ranzen.notifications.models import NotificationKind
from ranzen.schemas import ApiModel, RequestModel


class Notification(ApiModel):
    id: UUID
    kind: NotificationKind
    sender_id: UUID
    sender_name: str
    subject_name: str
    """The current name of the assignment, node or space."""
    node_id: UUID | None
    node_kind: NodeKind | None
    space_id: UUID | None
    assignment_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class NotificationSummary(ApiModel):
    unread_count: int


class ReadMarker(RequestModel):
    until: AwareDatetime
    """`createdAt` of the newest notification that the user has seen."""
    id: UUID | None = None
    """Marks only this notification."""
