from collections.abc import Iterable
from uuid import UUID

from ranzen.context import ServiceContext
from ranzen.live.recheck import RecheckScope, request_recheck
from ranzen.signals import access_changed, sessions_revoked


@access_changed.connect
def recheck_drive_sockets(context: ServiceContext, drive_id: UUID | None) -> None:
    request_recheck(context, RecheckScope(is_global=drive_id is None, drive_id=drive_id))


@sessions_revoked.connect
def recheck_session_sockets(context: ServiceContext, session_ids: Iterable[UUID]) -> None:
    request_recheck(context, RecheckScope(session_ids=frozenset(session_ids)))
