"""Tells clients what to refetch. An event carries an id and never content."""

from enum import StrEnum
from uuid import UUID

from ranzen.context import ServiceContext

CHANGE_EVENT = "changed"


class Topic(StrEnum):
    # A node with its children, versions, comments and shares. Clients subscribe to it.
    NODE = "node"
    # A space with its members, quota, trash and assignments. Clients subscribe to it.
    SPACE = "space"
    # A user's account, quota and own lists. Every socket of that user receives it.
    USER = "user"
    # A user's notifications. Every socket of that user receives it.
    NOTIFICATIONS = "notifications"


def get_room_name(topic: Topic, subject_id: UUID) -> str:
    return f"{topic}:{subject_id}"


def build_change_payload(topic: Topic, subject_id: UUID) -> dict[str, str]:
    return {"topic": topic.value, "id": str(subject_id)}


def publish_change(context: ServiceContext, topic: Topic, subject_id: UUID) -> None:
    """Send one event after the commit, however often the transaction publishes it."""
    room = get_room_name(topic, subject_id)
    payload = build_change_payload(topic, subject_id)
    context.run_after_commit(
        lambda: context.runtime.socketio.emit(CHANGE_EVENT, payload, to=room), key=room
    )
