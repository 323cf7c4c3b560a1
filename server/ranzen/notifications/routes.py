from ranzen.notifications import service
from ranzen.notifications.schemas import Notification, NotificationSummary, ReadMarker
from ranzen.pagination import Page, PageQuery
from ranzen.web import create_blueprint, get_actor, get_context

blueprint = create_blueprint("notifications", __name__)


@blueprint.get("/notifications", responses={200: Page[Notification]})
def list_notifications(query: PageQuery) -> Page[Notification]:
    return service.list_notifications(get_context(), get_actor(), query)


@blueprint.get("/notifications/summary", responses={200: NotificationSummary})
def get_notification_summary() -> NotificationSummary:
    unread_count = service.count_unread_notifications(get_context(), get_actor())
    return NotificationSummary(unread_count=unread_count)


@blueprint.post("/notifications/read", responses={204: None})
def mark_notifications_read(body: ReadMarker) -> None:
    service.mark_notifications_read(get_context(), get_actor(), body)
