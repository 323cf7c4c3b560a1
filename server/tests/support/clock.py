from datetime import timedelta

import time_machine

from ranzen.clock import get_current_time


def advance_clock(**duration):
    """Return a context manager. `duration` takes the arguments of `timedelta`."""
    return time_machine.travel(get_current_time() + timedelta(**duration))
