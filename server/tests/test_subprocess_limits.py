import os
import signal
import sys

import pytest

from ranzen.subprocess_limits import SubprocessLimitError, run_with_limits

LIMITS = {"timeout_seconds": 60, "memory_limit_bytes": 500_000_000}


def test_result_is_returned():
    assert run_with_limits(max, 1, 2, **LIMITS) == 2


def test_printed_text_does_not_corrupt_the_result():
    assert run_with_limits(print, "noise", **LIMITS) is None


def test_exception_is_raised_in_the_caller():
    with pytest.raises(ValueError, match="invalid literal"):
        run_with_limits(int, "x", **LIMITS)


def test_child_inherits_no_secrets(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "secret")

    assert run_with_limits(os.getenv, "SECRET_KEY", **LIMITS) is None


def test_endless_function_is_stopped():
    with pytest.raises(SubprocessLimitError, match="timeout_seconds"):
        run_with_limits(signal.pause, **{**LIMITS, "timeout_seconds": 0.2})


def test_excessive_allocation_is_stopped():
    with pytest.raises(SubprocessLimitError, match="memory_limit_bytes"):
        run_with_limits(bytearray, 1_000_000_000, **LIMITS)


def test_crash_is_reported():
    with pytest.raises(SubprocessLimitError, match="returncode=3"):
        run_with_limits(sys.exit, 3, **LIMITS)
