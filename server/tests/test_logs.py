import logging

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


@pytest.mark.parametrize("logger_name", ["socketio.server", "engineio.server"])
def test_socket_errors_take_only_the_structured_handler(app, logger_name):
    assert logging.getLogger(logger_name).handlers == []
