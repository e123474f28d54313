"""The real processes of a deployment, each on a free loopback port."""

import os
import shutil
import signal
import socket
import subprocess
import sys
import tempfile
from contextlib import contextmanager
from pathlib import Path

from crumbwise.config import SERVER_DIRECTORY
from tests.polling import wait_until
from tests.smtp_server import find_free_port


@contextmanager
def interrupt_service(service):
    """Keep `service` stopped for the duration of the block."""
    service.stop()
    try:
        yield
    finally:
        service.start()


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


class Process:
    """A child process whose output goes to `log_path`."""

    def __init__(self, command, log_path, environ=None, port=None):
        self.command = command
        self.log_path = log_path
        self.environ = {**os.environ, **(environ or {})}
        self.port = port
        self.popen = None

    def start(self):
        with self.log_path.open("a") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environ,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        if self.port:
            wait_until(lambda: is_port_open(self.port))

    def stop(self):
        os.killpg(self.popen.pid, signal.SIGKILL)
        self.popen.wait()

    def list_child_ids(self):
        output = subprocess.check_output(["pgrep", "-P", str(self.popen.pid)], text=True)
        return [int(process_id) for process_id in output.split()]


def create_redis(log_path):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return Process(command, log_path, port=port)


def create_gunicorn(log_path, environ):
    port = find_free_port()
    arguments = ["--workers", "2", "--bind", f"127.0.0.1:{port}", "crumbwise.wsgi:app"]
    return Process([sys.executable, "-m", "gunicorn", *arguments], log_path, environ, port)


def create_celery_worker(log_path, environ):
    arguments = ["-A", "crumbwise.worker", "worker", "--concurrency", "1"]
    return Process([sys.executable, "-m", "celery", *arguments], log_path, environ)


class PostgresCluster:
    """A cluster of its own, so that a test can stop it without disturbing the machine's."""

    def __init__(self):
        self.port = find_free_port()
        self.directory = Path(tempfile.mkdtemp(prefix="crumbwise-postgres-"))
        self.bin_directory = Path(
            subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        )
        # PostgreSQL refuses to run as root.
        self.user = "postgres" if os.geteuid() == 0 else None
        if self.user:
            shutil.chown(self.directory, self.user)
        self.run_tool("initdb", "--auth=trust", "--username=postgres", "--no-sync", "data")

    def get_url(self, database_name):
        return f"postgresql://postgres@127.0.0.1:{self.port}/{database_name}"

    def start(self):
        options = f"-p {self.port} -k {self.directory} -c listen_addresses=127.0.0.1"
        self.run_tool("pg_ctl", "start", "-D", "data", "-l", "postgres.log", "-o", options)

    def stop(self):
        self.run_tool("pg_ctl", "stop", "-D", "data", "-m", "fast")

    def run_tool(self, name, *arguments):
        subprocess.run(
            [self.bin_directory / name, *arguments],
            cwd=self.directory,
            user=self.user,
            stdout=subprocess.DEVNULL,
            check=True,
        )
