import time


def wait_until(get_result, timeout_seconds=60):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        if result := get_result():
            return result
        time.sleep(0.1)
    raise TimeoutError(f"No result within timeout_seconds={timeout_seconds}")
