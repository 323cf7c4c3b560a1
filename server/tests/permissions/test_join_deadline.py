from datetime import datetime

import pytest

from ranzen.permissions.coverage import compute_join_deadline


@pytest.mark.parametrize(
    ("granted_at", "joined_at", "is_covered"),
    [
        ("2026-09-01T08:00+02:00", "2024-08-01T08:00+02:00", True),
        ("2026-09-01T08:00+02:00", "2027-05-31T23:59+02:00", True),
        ("2026-09-01T08:00+02:00", "2027-06-01T00:00+02:00", False),
        ("2027-01-15T08:00+01:00", "2027-05-31T23:59+02:00", True),
        ("2027-01-15T08:00+01:00", "2027-08-01T08:00+02:00", False),
        ("2027-06-15T08:00+02:00", "2027-06-10T08:00+02:00", True),
        ("2027-06-15T08:00+02:00", "2027-06-16T08:00+02:00", False),
        ("2027-07-31T23:59+02:00", "2027-08-02T08:00+02:00", False),
        ("2027-07-31T22:00+00:00", "2028-02-01T08:00+01:00", True),
    ],
)
def test_grant_covers_earlier_members_and_joins_before_june(granted_at, joined_at, is_covered):
    deadline = compute_join_deadline(datetime.fromisoformat(granted_at))

    assert (datetime.fromisoformat(joined_at) <= deadline) == is_covered
