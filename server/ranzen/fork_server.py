"""A process that imports parsers once, and forks a child for each untrusted file.

It starts as a new interpreter with an empty environment, and never reads a call's arguments or
result. Its children therefore hold neither the server's secrets nor another document.
The fork server of `multiprocessing` would inherit the environment and import the main module.
"""

import gc
import os
import pickle
import resource
import signal
import socket
import subprocess
import sys
from collections.abc import Sequence
from contextlib import suppress
from importlib import import_module
from multiprocessing import get_context
from multiprocessing.connection import wait

# A fixed size separates the requests on the stream socket.
REQUEST_BYTES = 256


class ForkServer:
    """The caller's handle. The process exits when the caller does."""

    def __init__(self) -> None:
        self._control_socket, server_socket = socket.socketpair()
        with server_socket:
            self._process = subprocess.Popen(
                [sys.executable, "-m", __name__],
                stdin=server_socket.fileno(),
                # A library's messages can quote the file.
                stdout=subprocess.DEVNULL,
                stderr=subprocess.DEVNULL,
                env={"PYTHONPATH": os.pathsep.join(sys.path), "MALLOC_ARENA_MAX": "1"},
                start_new_session=True,
            )

    def send_request(self, module_name: str, sockets: Sequence[socket.socket] = ()) -> None:
        """Import `module_name`, and start a child if `sockets` has its data and status sockets.

        The child reads a pickled call from the data socket and writes the pickled outcome to it.
        The status socket receives its return code. Closing that socket earlier kills the child.
        """
        request = module_name.encode().ljust(REQUEST_BYTES)
        socket.send_fds(self._control_socket, [request], [entry.fileno() for entry in sockets])

    def stop_process(self) -> None:
        self._control_socket.close()
        self._process.wait()


def _serve_requests(control_socket: socket.socket) -> None:
    # Parsers allocate millions of acyclic objects, which the default threshold scans repeatedly.
    gc.set_threshold(200_000)
    # The kernel reaps the supervisors.
    signal.signal(signal.SIGCHLD, signal.SIG_IGN)
    while True:
        request, descriptors, _, _ = socket.recv_fds(control_socket, REQUEST_BYTES, maxfds=2)
        if not request:
            return
        # The child repeats a failed import, and reports its exception.
        with suppress(Exception):
            import_module(request.decode().rstrip())
        # A collection in a child would otherwise copy every page of the imported modules.
        gc.freeze()
        if descriptors and os.fork() == 0:
            try:
                control_socket.close()
                _supervise_child(*map(_open_socket, descriptors))
            finally:
                os._exit(0)
        for descriptor in descriptors:
            os.close(descriptor)


def _supervise_child(data_socket: socket.socket, status_socket: socket.socket) -> None:
    signal.signal(signal.SIGCHLD, signal.SIG_DFL)
    child = get_context("fork").Process(target=_run_call, args=(data_socket, status_socket))
    child.start()
    data_socket.close()
    wait([child.sentinel, status_socket])
    child.kill()
    child.join()
    status_socket.sendall(str(child.exitcode).encode())


def _run_call(data_socket: socket.socket, status_socket: socket.socket) -> None:
    status_socket.close()
    with data_socket.makefile("rb") as call_stream, data_socket.makefile("wb") as result_stream:
        memory_limit_bytes = pickle.load(call_stream)
        # macOS refuses a limit on the address space.
        if sys.platform == "linux":
            resource.setrlimit(resource.RLIMIT_AS, (memory_limit_bytes, memory_limit_bytes))
        try:
            function, arguments = pickle.load(call_stream)
            outcome = pickle.dumps((function(*arguments), None))
        except Exception as exception:
            outcome = pickle.dumps((None, exception))
        result_stream.write(outcome)


def _open_socket(descriptor: int) -> socket.socket:
    opened_socket = socket.socket(fileno=descriptor)
    # A caller under gevent creates non-blocking sockets.
    opened_socket.setblocking(True)
    return opened_socket


if __name__ == "__main__":
    _serve_requests(_open_socket(sys.stdin.fileno()))
