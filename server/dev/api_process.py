"""Runs the production entry point in a child process, on the current database."""

import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path


@contextmanager
def run_api_process(log_path: Path, app_name: str = "kipdee.asgi:app") -> Iterator[str]:
    """Yield the base URL, and end the process with SIGKILL on exit.

    The socket listens before the process starts, so the first request waits for the start-up.
    """
    command = [sys.executable, "-m", "uvicorn", app_name]
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("a") as log_file:
        # uvicorn does not disable Nagle's algorithm on an inherited socket.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        host, port = listener.getsockname()
        process = subprocess.Popen(
            [*command, "--fd", str(listener.fileno())],
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
    try:
        yield f"http://{host}:{port}"
    finally:
        process.kill()
        process.wait()
