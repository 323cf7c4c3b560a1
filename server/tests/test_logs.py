import pytest

from ranzen.logs import redact_personal_data


@pytest.mark.parametrize(
    "entry",
    [
        {"event": "Error handling request GET /public/secret"},
        {"event": "failed", "exception": "UniqueViolation\nDETAIL:  Key (name)=(secret) exists."},
    ],
    ids=["gunicorn", "PostgreSQL"],
)
def test_values_that_a_library_quotes_are_redacted(entry):
    assert "secret" not in str(redact_personal_data(None, "error", entry))
