"""The address of a public link, and the dates that its schools allow."""

from datetime import timedelta

from ranzen.accounts.actor import Actor
from ranzen.accounts.school_time import get_current_date
from ranzen.context import ServiceContext
from ranzen.nodes.models import Node
from ranzen.permissions.links import LinkRules, load_link_rules
from ranzen.settings import Settings
from ranzen.sharing.schemas import LinkAvailability, LinkPolicy

LINK_PAGE_PREFIX = "/s"


def build_link_url(settings: Settings, token: str) -> str:
    return f"{settings.public_url}{LINK_PAGE_PREFIX}/{token}"


def get_link_policy(context: ServiceContext, actor: Actor, node: Node) -> LinkPolicy:
    rules = load_link_rules(context, actor, node.drive_id)
    current_date = get_current_date()
    return LinkPolicy(
        availability=_get_availability(rules),
        max_link_days=rules.max_days,
        min_expiry_date=current_date,
        default_expiry_date=current_date + timedelta(days=rules.default_days),
        max_expiry_date=current_date + timedelta(days=rules.max_days),
    )


def _get_availability(rules: LinkRules) -> LinkAvailability:
    if not rules.allows_links:
        return LinkAvailability.DISABLED
    if not rules.allows_creator:
        return LinkAvailability.DISABLED_FOR_STUDENTS
    return LinkAvailability.ALLOWED
