import time
from collections.abc import Callable

from ranzen.context import ServiceContext

# Below the 30 seconds after which the app gives up on a request.
TIMEOUT_SECONDS = 25
MIN_INTERVAL_SECONDS = 0.02


def wait_until(context: ServiceContext, condition: Callable[[], bool]) -> bool:
    """Commit, then poll for a job's result without holding a connection. False on timeout."""
    start_time = time.monotonic()
    context.commit()
    while not condition():
        context.commit()
        elapsed_seconds = time.monotonic() - start_time
        if elapsed_seconds >= TIMEOUT_SECONDS:
            return False
        time.sleep(max(MIN_INTERVAL_SECONDS, elapsed_seconds / 20))
    return True
