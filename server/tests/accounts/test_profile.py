from datetime import datetime, timedelta

import pytest

from crumbwise.clock import get_now
from crumbwise.models.user import Role
from tests.factories import create_auth_headers, create_user


def update_profile(client, user, **changes):
    client.patch("/me", json=changes, headers=create_auth_headers(user))
    return client.get("/me", headers=create_auth_headers(user)).json


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("  Ana   B \n", "Ana B"),
        ("Zoe\u0308", "Zoë"),
        ("\ufeffAna\u200b", "Ana"),
        ("\u202dAna\u202c", "Ana"),
        (None, None),
    ],
)
def test_the_display_name_is_stored_clean(client, typed_name, expected_name):
    profile = update_profile(client, create_user(display_name="Old"), displayName=typed_name)

    assert profile["displayName"] == expected_name


@pytest.mark.parametrize(
    "name", ["", "   ", "\u200b", "\u200e", "\u2060", "x" * 41, "a\x00b", "a\ud800b", 7]
)
def test_an_invalid_display_name_is_422(client, name):
    response = client.patch("/me", json={"displayName": name}, headers=create_auth_headers())

    assert (response.status_code, list(response.json["fields"])) == (422, ["displayName"])


def test_an_abusive_display_name_is_refused(client):
    response = client.patch("/me", json={"displayName": "fuck you"}, headers=create_auth_headers())

    assert response.json["code"] == "abusive_text"


@pytest.mark.parametrize(("typed_name", "expected_name"), [("New", "Old"), (None, None)])
def test_a_suspended_user_can_only_remove_their_display_name(client, typed_name, expected_name):
    user = create_user(display_name="Old", suspended_at=get_now())

    assert update_profile(client, user, displayName=typed_name)["displayName"] == expected_name


def test_a_user_cannot_change_their_role(client):
    assert update_profile(client, create_user(), role="moderator")["role"] == "diner"


def test_the_disclaimer_is_never_accepted_in_the_future(client):
    profile = update_profile(client, create_user(), disclaimerAcceptedAt="2999-01-01T00:00:00Z")

    assert datetime.fromisoformat(profile["disclaimerAcceptedAt"]) <= get_now()


@pytest.mark.parametrize(("remaining_days", "expected_supporter"), [(1, True), (-1, False)])
def test_supporter_follows_the_expiry_time(client, remaining_days, expected_supporter):
    user = create_user(supporter_until=get_now() + timedelta(days=remaining_days))

    response = client.get("/me", headers=create_auth_headers(user))

    assert response.json["supporter"] is expected_supporter


@pytest.mark.parametrize(
    ("old_role", "new_role"), [(Role.DINER, "moderator"), (Role.MODERATOR, "diner")]
)
def test_set_role_acts_on_existing_sessions(app, client, old_role, new_role):
    headers = create_auth_headers(create_user(email="ana@example.org", role=old_role))

    app.test_cli_runner().invoke(args=["users", "set-role", " Ana@Example.org", new_role])

    assert client.get("/me", headers=headers).json["role"] == new_role


def test_set_role_names_an_unknown_address(app):
    result = app.test_cli_runner().invoke(args=["users", "set-role", "x@example.org", "moderator"])

    assert result.exit_code == 1
    assert "No account has the address x@example.org" in result.output


def test_the_delete_command_ends_the_account(app, client):
    headers = create_auth_headers(create_user(email="ana@example.org"))

    app.test_cli_runner().invoke(args=["users", "delete", "ana@example.org", "--yes"])

    assert client.get("/me", headers=headers).status_code == 401
