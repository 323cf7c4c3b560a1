"""Runs a parser of untrusted files in a child process with a time and a memory limit."""

import os
import pickle
import socket
import time
from collections.abc import Callable, Sequence
from contextlib import suppress
from functools import cache
from typing import TypeVar, TypeVarTuple, cast

from ranzen.fork_server import ForkServer

ResultT = TypeVar("ResultT")
ArgumentsT = TypeVarTuple("ArgumentsT")

RECEIVE_BUFFER_BYTES = 262_144


class SubprocessLimitError(Exception):
    """The child process ran out of time or memory, or crashed."""


def run_with_limits(
    function: Callable[[*ArgumentsT], ResultT],
    *arguments: *ArgumentsT,
    timeout_seconds: float,
    memory_limit_bytes: int,
) -> ResultT:
    """Return `function(*arguments)` from a new process, or raise what it raised.

    The function, its arguments and its result are pickled. The fork server imports the function's
    module once, so that module should import its parsers at the top, and neither Flask nor
    SQLAlchemy.
    """
    call = pickle.dumps(memory_limit_bytes) + pickle.dumps((function, arguments))
    try:
        outcome, returncode = _run_child(function.__module__, call, timeout_seconds)
    except TimeoutError as error:
        raise SubprocessLimitError(f"exceeded timeout_seconds={timeout_seconds}") from error
    if returncode != "0" or not outcome:
        raise SubprocessLimitError(f"exited with returncode={returncode or None}")

    result, exception = pickle.loads(outcome)
    if isinstance(exception, MemoryError):
        raise SubprocessLimitError(f"exceeded memory_limit_bytes={memory_limit_bytes}")
    if exception is not None:
        raise exception
    return cast(ResultT, result)


def preload_module(module_name: str) -> None:
    """Import `module_name` in the background, ahead of the first call of one of its functions."""
    _send_request(module_name)


def _run_child(module_name: str, call: bytes, timeout_seconds: float) -> tuple[bytearray, str]:
    deadline = time.monotonic() + timeout_seconds
    data_socket, child_data_socket = socket.socketpair()
    status_socket, child_status_socket = socket.socketpair()
    with data_socket, status_socket:
        with child_data_socket, child_status_socket:
            _send_request(module_name, [child_data_socket, child_status_socket])
        data_socket.settimeout(timeout_seconds)
        # A child that stops reading has left the reason in its outcome or its return code.
        with suppress(ConnectionError):
            data_socket.sendall(call)
        return _receive_all(data_socket, deadline), _receive_all(status_socket, deadline).decode()


def _receive_all(source_socket: socket.socket, deadline: float) -> bytearray:
    content = bytearray()
    with suppress(ConnectionResetError):
        while True:
            remaining_seconds = deadline - time.monotonic()
            if remaining_seconds <= 0:
                raise TimeoutError
            source_socket.settimeout(remaining_seconds)
            if not (chunk := source_socket.recv(RECEIVE_BUFFER_BYTES)):
                break
            content += chunk
    return content


def _send_request(module_name: str, sockets: Sequence[socket.socket] = ()) -> None:
    fork_server = _get_fork_server(os.getpid())
    try:
        fork_server.send_request(module_name, sockets)
    except OSError:
        # The fork server was killed, for example by the kernel for lack of memory.
        _get_fork_server.cache_clear()
        fork_server.stop_process()
        _get_fork_server(os.getpid()).send_request(module_name, sockets)


@cache
def _get_fork_server(_process_id: int) -> ForkServer:
    """Each process has its own, also one that Celery or gunicorn has forked."""
    return ForkServer()
