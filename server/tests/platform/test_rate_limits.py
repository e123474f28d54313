import uuid

import pytest

from tests.factories import create_auth_headers

CLIENT_LIMIT = 10
ADDRESS_LIMIT = 5
FLAG_LIMIT = 20


@pytest.fixture
def proxy_count():
    return 0


@pytest.fixture
def config(config, proxy_count):
    return {**config, "RATELIMIT_ENABLED": True, "TRUSTED_PROXY_COUNT": proxy_count}


def request_code(client, email, forwarded_for=""):
    headers = {"X-Forwarded-For": forwarded_for}
    return client.post("/auth/request-code", json={"email": email}, headers=headers)


def request_codes_past_client_limit(client, build_forwarded_for):
    return [
        request_code(client, f"diner{index}@example.org", build_forwarded_for(index))
        for index in range(CLIENT_LIMIT + 1)
    ]


def send_flag(client, headers):
    return client.post(f"/reports/{uuid.uuid4()}/flag", json={"reason": "spam"}, headers=headers)


def test_flags_are_limited_per_user(client):
    headers = create_auth_headers()
    for _ in range(FLAG_LIMIT):
        send_flag(client, headers)

    assert send_flag(client, headers).status_code == 429


def test_one_user_does_not_use_the_limit_of_another(client):
    headers = create_auth_headers()
    for _ in range(FLAG_LIMIT):
        send_flag(client, headers)

    assert send_flag(client, create_auth_headers()).status_code == 404


def test_code_requests_are_limited_per_address(client):
    for _ in range(ADDRESS_LIMIT):
        request_code(client, "ana@example.org")

    response = request_code(client, "ANA@example.org")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_one_address_does_not_use_the_limit_of_another(client):
    for _ in range(ADDRESS_LIMIT):
        request_code(client, "ana@example.org")

    assert request_code(client, "other@example.org").status_code == 204


def test_without_a_proxy_the_forwarded_header_is_ignored(client):
    responses = request_codes_past_client_limit(client, lambda index: f"192.0.2.{index}")

    assert responses[-1].status_code == 429


@pytest.mark.parametrize("proxy_count", [1])
def test_behind_a_proxy_each_client_has_its_own_limit(client):
    responses = request_codes_past_client_limit(client, lambda index: f"192.0.2.{index}")

    assert responses[-1].status_code == 204


@pytest.mark.parametrize("proxy_count", [1])
def test_behind_a_proxy_an_address_that_the_client_adds_is_ignored(client):
    responses = request_codes_past_client_limit(
        client, lambda index: f"192.0.2.{index}, 192.0.2.99"
    )

    assert responses[-1].status_code == 429
