import pytest

from crumbwise.middleware import SECURITY_HEADERS
from tests.factories import create_auth_headers


@pytest.mark.parametrize("path", ["/health", "/nowhere"])
def test_every_response_has_the_security_headers(client, path):
    assert SECURITY_HEADERS.items() <= dict(client.get(path).headers).items()


def test_each_request_has_its_own_id(client):
    assert len({client.get("/health").headers["X-Request-Id"] for _ in range(2)}) == 2


def test_account_data_is_not_cached(client):
    assert client.get("/me", headers=create_auth_headers()).headers["Cache-Control"] == "no-store"


def test_the_server_is_ready_when_its_database_is(client):
    assert client.get("/ready").json == {"status": "ok"}


def test_about_gives_the_support_address(client):
    assert client.get("/about").json == {"supportEmail": "support@example.org"}
