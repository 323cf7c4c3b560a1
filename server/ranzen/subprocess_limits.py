"""Runs a parser of untrusted files in a child process with a time and a memory limit."""

import gc
import os
import pickle
import resource
import subprocess
import sys
from collections.abc import Callable
from typing import TypeVar, TypeVarTuple, cast

ResultT = TypeVar("ResultT")
ArgumentsT = TypeVarTuple("ArgumentsT")


class SubprocessLimitError(Exception):
    """The child process ran out of time or memory, or crashed."""


def run_with_limits(
    function: Callable[[*ArgumentsT], ResultT],
    *arguments: *ArgumentsT,
    timeout_seconds: float,
    memory_limit_bytes: int,
) -> ResultT:
    """Return `function(*arguments)` from a new interpreter, or raise what it raised.

    The function, its arguments and its result are pickled. The child imports the function's
    module on every call, so that module should import neither Flask nor SQLAlchemy.
    """
    try:
        process = subprocess.run(
            [sys.executable, "-m", __name__, str(memory_limit_bytes)],
            input=pickle.dumps((function, arguments)),
            capture_output=True,
            timeout=timeout_seconds,
            check=True,
            # The child inherits none of the server's secrets.
            env={"PYTHONPATH": os.pathsep.join(sys.path), "MALLOC_ARENA_MAX": "1"},
        )
    except subprocess.TimeoutExpired as error:
        raise SubprocessLimitError(f"exceeded timeout_seconds={timeout_seconds}") from error
    except subprocess.CalledProcessError as error:
        raise SubprocessLimitError(f"exited with returncode={error.returncode}") from error

    result, exception = pickle.loads(process.stdout)
    if isinstance(exception, MemoryError):
        raise SubprocessLimitError(f"exceeded memory_limit_bytes={memory_limit_bytes}")
    if exception is not None:
        raise exception
    return cast(ResultT, result)


def _run_child(memory_limit_bytes: int) -> None:
    # Parsers allocate millions of acyclic objects, which the default threshold scans repeatedly.
    gc.set_threshold(200_000)
    # macOS refuses a limit on the address space.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (memory_limit_bytes, memory_limit_bytes))
    with os.fdopen(os.dup(sys.stdout.fileno()), "wb") as result_stream:
        # Whatever a library prints must not corrupt the pickled result.
        os.dup2(sys.stderr.fileno(), sys.stdout.fileno())
        try:
            function, arguments = pickle.load(sys.stdin.buffer)
            pickle.dump((function(*arguments), None), result_stream)
        except Exception as exception:
            pickle.dump((None, exception), result_stream)


if __name__ == "__main__":
    _run_child(int(sys.argv[1]))
