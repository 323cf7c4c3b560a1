import structlog
from sqlalchemy import select, update

from ranzen.accounts.models import User
from ranzen.adapters.user_directory import DirectoryError, PersonPage
from ranzen.clock import get_current_time
from ranzen.context import ServiceContext
from ranzen.user_directory.accounts import build_account
from ranzen.user_directory.deactivation import deactivate_unlisted_users
from ranzen.user_directory.models import DirectorySync, SyncResult
from ranzen.user_directory.provisioning import provision_accounts

logger = structlog.get_logger()


def sync_directory(context: ServiceContext) -> DirectorySync:
    """Store every listed person. Only a complete, non-empty listing deactivates anyone."""
    sync = DirectorySync(started_at=get_current_time(), listed_count=0, deactivated_count=0)
    try:
        for page in context.adapters.user_directory.list_people():
            sync.listed_count += _store_page(context, page)
            # A page locks its schools, and sign-ins at those schools wait for the lock.
            context.commit()
    except DirectoryError as error:
        logger.error("directory_sync_failed", reason=str(error))
        sync.result = SyncResult.FAILED
    else:
        sync.result = SyncResult.SUCCEEDED if sync.listed_count else SyncResult.EMPTY

    if sync.result is SyncResult.SUCCEEDED:
        sync.deactivated_count = deactivate_unlisted_users(context, sync.started_at)
    sync.finished_at = get_current_time()
    context.session.add(sync)
    return sync


def get_last_sync(context: ServiceContext) -> DirectorySync | None:
    return context.session.scalar(
        select(DirectorySync).order_by(DirectorySync.finished_at.desc()).limit(1)
    )


def _store_page(context: ServiceContext, page: PersonPage) -> int:
    """Return the number of active accounts on the page."""
    accounts = [account for person in page.people if (account := build_account(person))]
    users = provision_accounts(context, accounts)
    if page.unreadable_ids:
        # These people have not left, so they stay as they are.
        logger.warning("directory_records_unreadable", record_count=len(page.unreadable_ids))
        context.session.execute(
            update(User)
            .where(User.directory_id.in_(page.unreadable_ids))
            .values(last_listed_at=get_current_time(), is_deactivation_pending=False)
        )
    return len(users)
