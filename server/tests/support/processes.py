"""Servers that a test starts for itself, on loopback."""

import socket
import subprocess
import time
from contextlib import contextmanager

from tests.support.smtp import LOOPBACK_HOST, WAIT_TIMEOUT_SECONDS

POLL_INTERVAL_SECONDS = 0.02


def wait_until(is_satisfied):
    for _ in range(int(WAIT_TIMEOUT_SECONDS / POLL_INTERVAL_SECONDS)):
        if is_satisfied():
            return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"the condition was still false after {WAIT_TIMEOUT_SECONDS} s")


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_HOST, port)) == 0


@contextmanager
def run_server(command, port):
    with subprocess.Popen(command) as process:
        try:
            wait_until(lambda: is_listening(port))
            yield
        finally:
            process.kill()


def run_redis(port, directory, *options):
    defaults = ["--bind", LOOPBACK_HOST, "--port", str(port), "--dir", directory, "--save", ""]
    return run_server(["redis-server", *defaults, "--loglevel", "warning", *options], port)
