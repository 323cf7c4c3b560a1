from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete

from ranzen.context import ServiceContext
from ranzen.versions.models import VersionPin


def replace_pins(context: ServiceContext, holder_id: UUID, version_ids: Iterable[UUID]) -> None:
    """Protect exactly `version_ids` from pruning on behalf of an assignment or a submission."""
    context.session.execute(delete(VersionPin).where(VersionPin.holder_id == holder_id))
    context.session.add_all(
        VersionPin(version_id=version_id, holder_id=holder_id) for version_id in version_ids
    )
