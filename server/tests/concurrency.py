"""Runs requests at the same time."""

import threading
from concurrent.futures import ThreadPoolExecutor


def run_concurrently(*functions):
    """Call each function in its own thread, all starting together, and return their results."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
