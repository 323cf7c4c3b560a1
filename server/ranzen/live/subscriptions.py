from typing import Literal
from uuid import UUID

from pydantic import ConfigDict

from ranzen.accounts.actor import Actor
from ranzen.context import ServiceContext
from ranzen.drives.service import get_space_drive
from ranzen.live.events import Topic, get_room_name
from ranzen.nodes.access import require_node
from ranzen.permissions import Capability, require_space_role
from ranzen.schemas import RequestModel
from ranzen.spaces.models import SpaceRole


class Subscription(RequestModel):
    model_config = ConfigDict(frozen=True)

    topic: Literal[Topic.NODE, Topic.SPACE]
    id: UUID

    @property
    def room(self) -> str:
        return get_room_name(self.topic, self.id)


def authorize_subscription(
    context: ServiceContext, actor: Actor, subscription: Subscription
) -> UUID:
    """Return the id of the subject's drive, or raise the refusal that reading it would get."""
    if subscription.topic is Topic.NODE:
        return require_node(context, actor, subscription.id, Capability.VIEW).drive_id
    require_space_role(context, actor, subscription.id, SpaceRole.VIEWER)
    return get_space_drive(context, subscription.id).id
