"""All integration tests share one installation, and each signs in with new accounts."""

import pytest

from dev.stack import start_stack


@pytest.fixture(scope="session")
def stack():
    with start_stack() as stack:
        yield stack


@pytest.fixture
def teacher(stack):
    return stack.sign_in("teacher")


@pytest.fixture
def faulty_stack(stack):
    """For a test that kills services. Afterwards all run again, and the storage must be intact."""
    yield stack
    stack.start_services()
    result = stack.app.test_cli_runner().invoke(args=["verify-storage"])
    assert result.exit_code == 0, result.output
