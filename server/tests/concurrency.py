"""Runs requests at the same time."""

import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import text

from crumbwise.extensions import db
from tests.polling import wait_until

IS_BLOCKING_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks "
    "WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


def run_concurrently(*functions):
    """Call each function in its own thread, all starting together, and return their results."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


@contextmanager
def start_blocked_request(send_request):
    """Yield the future of `send_request` once it waits for a lock that the test's session holds.

    The session's transaction ends with the block, which lets the request finish.
    """
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(send_request)
        try:
            wait_until(lambda: future.done() or db.session.scalar(IS_BLOCKING_QUERY))
            yield future
        finally:
            db.session.rollback()
