"""Real processes on loopback ports, for tests that stop Redis or need a Celery worker."""

import os
import signal
import socket
import subprocess
import sys
import time
from pathlib import Path

import pytest
from redis import Redis

from lotwise.notifications.publisher import LIVE_EVENT_CHANNEL

SERVER_DIRECTORY = Path(__file__).parents[2]


def wait_until(get_result, *, timeout_seconds=60):
    """Call `get_result` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            pytest.fail(f"{get_result!r} stayed falsy for {timeout_seconds} seconds")
        time.sleep(0.05)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


class ChildProcess:
    """A command that runs in a process group of its own, so that its children stop with it."""

    def __init__(self, command, *, environment=None, port=None, output=None):
        """`output` is a file for standard output and standard error."""
        self.command = command
        self.environment = {**os.environ, **(environment or {})}
        self.port = port
        self.output = output
        self.process = None

    def start(self):
        self.process = subprocess.Popen(
            self.command,
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            stdout=self.output,
            stderr=self.output,
            start_new_session=True,
        )
        if self.port:
            wait_until(lambda: is_port_open(self.port))

    def suspend(self):
        """Keep the process's connections open, but let it answer nothing."""
        os.killpg(self.process.pid, signal.SIGSTOP)

    def stop(self):
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()


class RedisServer(ChildProcess):
    def __init__(self, *, output=None):
        port = find_free_port()
        options = [
            "--bind",
            "127.0.0.1",
            "--port",
            str(port),
            "--save",
            "",
            "--loglevel",
            "warning",
        ]
        super().__init__(["redis-server", *options], port=port, output=output)
        self.url = f"redis://127.0.0.1:{port}/0"

    def count_subscribers(self):
        with Redis.from_url(self.url) as redis:
            return redis.pubsub_numsub(LIVE_EVENT_CHANNEL)[0][1]


class ApiProcess(ChildProcess):
    def __init__(self, environment, *, worker_count=1, output=None):
        port = find_free_port()
        command = ["uvicorn", "lotwise.main:create_app", "--factory", "--port", str(port)]
        super().__init__(
            [sys.executable, "-m", *command, "--workers", str(worker_count)],
            environment=environment,
            port=port,
            output=output,
        )
        self.url = f"http://127.0.0.1:{port}"


class WorkerProcess(ChildProcess):
    def __init__(self, environment, *, output=None):
        command = ["celery", "-A", "lotwise.worker", "worker", "--beat", "--concurrency", "2"]
        super().__init__([sys.executable, "-m", *command], environment=environment, output=output)
