"""Calendar days are those of the schools, whatever a device's time zone is."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from ranzen.clock import get_current_time

SCHOOL_TIME_ZONE = ZoneInfo("Europe/Berlin")
ONE_DAY = timedelta(days=1)


def get_current_date() -> date:
    return get_current_time().astimezone(SCHOOL_TIME_ZONE).date()


def get_end_of_day(day: date) -> datetime:
    """Return the first instant after `day`."""
    return datetime.combine(day + ONE_DAY, time.min, SCHOOL_TIME_ZONE).astimezone(UTC)


def get_day_ending_at(end_of_day: datetime) -> date:
    """The inverse of get_end_of_day."""
    return (end_of_day - timedelta.resolution).astimezone(SCHOOL_TIME_ZONE).date()
