import json
import logging

import pytest

from crumbwise.logs import JsonFormatter


@pytest.fixture
def read_log_entries(caplog):
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_the_access_log_has_the_request_id_and_the_route(client, read_log_entries):
    response = client.get("/health")

    [entry] = read_log_entries()

    assert (entry["requestId"], entry["route"]) == (response.headers["X-Request-Id"], "/health")


def test_an_exception_is_logged_without_its_message(read_log_entries):
    logging.getLogger(__name__).error("Failed", exc_info=ValueError("ana@example.org"))

    [entry] = read_log_entries()

    assert entry["exception"]["type"] == "ValueError"
    assert "ana@example.org" not in json.dumps(entry)
