from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the time in UTC. Queries use this instead of SQL `now()`, so there is one clock."""
    return datetime.now(UTC)
