import time
from collections.abc import Callable
from typing import TypeVar

ResultT = TypeVar("ResultT")


def wait_until(
    get_result: Callable[[], ResultT | None],
    timeout_seconds: float = 180,
    interval_seconds: float = 0.1,
) -> ResultT:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result!r} was falsy for timeout_seconds={timeout_seconds}")
        time.sleep(interval_seconds)
    return result
