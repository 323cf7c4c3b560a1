"""Lets a browser test see a public link expire without waiting for days."""

from datetime import timedelta

from flask import Blueprint
from sqlalchemy import update

from ranzen.sharing.models import Share
from ranzen.web import get_actor, get_context

blueprint = Blueprint("link_aging", __name__)


@blueprint.post("/dev/links/age/<int:day_count>")
def age_links(day_count: int) -> tuple[str, int]:
    """Move the expiry of the caller's shares back, as if `day_count` days had passed."""
    get_context().session.execute(
        update(Share)
        .where(Share.created_by_id == get_actor().user_id)
        .values(expires_at=Share.expires_at - timedelta(days=day_count))
    )
    return "", 204
