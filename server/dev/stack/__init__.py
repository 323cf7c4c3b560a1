"""A whole installation on loopback ports, for integration tests and benchmarks."""

from dev.stack.client import ApiClient
from dev.stack.installation import Stack, start_stack
from dev.stack.waiting import wait_until

__all__ = ["ApiClient", "Stack", "start_stack", "wait_until"]
