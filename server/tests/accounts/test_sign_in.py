import re
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from crumbwise.clock import get_now
from crumbwise.extensions import db, mail
from crumbwise.models.sign_in_code import SignInCode
from crumbwise.models.user import User
from tests.concurrency import run_concurrently
from tests.factories import create_user

EMAIL = "ana@example.org"


@pytest.fixture
def outbox(app):
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def request_code(client, outbox):
    def request_and_read_code(email=EMAIL):
        client.post("/auth/request-code", json={"email": email})
        return re.search(r"\d{6}", outbox[-1].body).group()

    return request_and_read_code


def verify_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/verify", json={"email": email, "code": code, **fields})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_the_emailed_code_starts_a_session(client, request_code):
    token = verify_code(client, request_code()).json["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["authId"] == EMAIL


def test_a_new_account_has_no_display_name(client, request_code):
    assert verify_code(client, request_code()).json["user"]["displayName"] is None


def test_case_and_spaces_in_the_address_reach_one_account(client, request_code):
    verify_code(client, request_code("ana@example.org"))

    response = verify_code(client, request_code("Ana@Example.org "), "ana@example.org")

    assert response.status_code == 200
    assert db.session.scalar(select(func.count(User.id))) == 1


@pytest.mark.parametrize("typed_code", ["012345", " 012 345 ", "012-345", "٠١٢٣٤٥"])
def test_a_code_is_accepted_as_people_paste_it(client, request_code, monkeypatch, typed_code):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 12345)
    request_code()

    assert verify_code(client, typed_code).status_code == 200


def test_a_wrong_code_is_400(client, request_code):
    response = verify_code(client, get_wrong_code(request_code()))

    assert (response.status_code, response.json["code"]) == (400, "invalid_code")


def test_a_code_does_not_sign_in_another_address(client, request_code):
    code = request_code()

    assert verify_code(client, code, "other@example.org").status_code == 400


def test_a_code_works_once(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).status_code == 400


def test_a_code_verified_twice_at_once_starts_one_session(app, request_code):
    code = request_code()

    def send_verification():
        return verify_code(app.test_client(), code).status_code

    assert sorted(run_concurrently(send_verification, send_verification)) == [200, 400]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_a_code_lasts_ten_minutes(client, request_code, time_machine, age_seconds, expected_status):
    time_machine.move_to(get_now(), tick=False)
    code = request_code()
    time_machine.shift(timedelta(seconds=age_seconds))

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_a_code_allows_five_attempts(client, request_code, wrong_attempt_count, expected_status):
    code = request_code()
    for _ in range(wrong_attempt_count):
        verify_code(client, get_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_a_newer_code_replaces_the_older(client, request_code, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))
    older_code = request_code()
    request_code()

    assert verify_code(client, older_code).status_code == 400


def test_neither_the_code_nor_the_address_is_stored_as_text(request_code):
    code = request_code()

    stored_values = [
        str(value) for value in db.session.execute(SignInCode.__table__.select()).one()
    ]

    assert code not in stored_values
    assert EMAIL not in " ".join(stored_values)


def test_known_and_unknown_addresses_get_the_same_answer(client):
    create_user(email=EMAIL)

    responses = [
        client.post("/auth/request-code", json={"email": email})
        for email in (EMAIL, "unknown@example.org")
    ]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


@pytest.mark.parametrize(
    "email", ["", "ana", "ana@", "ana@example.org\nBcc: x@example.org", "a\x00@example.org"]
)
def test_an_invalid_address_is_422(client, email):
    response = client.post("/auth/request-code", json={"email": email})

    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("de", "ist dein"), ("fr-CA", "est votre"), ("ar", "رمزك"), ("sv", "is your")],
)
def test_the_email_is_in_the_requested_language(client, outbox, language, expected_text):
    client.post("/auth/request-code", json={"email": EMAIL, "language": language})

    assert expected_text in outbox[0].subject


def test_signing_in_records_when_the_disclaimer_was_accepted(client, request_code):
    accepted_at = datetime(2025, 3, 1, 9, 30, tzinfo=UTC).isoformat()

    response = verify_code(client, request_code(), disclaimerAcceptedAt=accepted_at)

    assert response.json["user"]["disclaimerAcceptedAt"] == accepted_at


@pytest.mark.parametrize("language", ["e\x00n", "e\ud800n"])
def test_a_language_with_an_invalid_character_is_422(client, language):
    response = client.post(
        "/auth/request-code", json={"email": "ana@example.org", "language": language}
    )

    assert (response.status_code, list(response.json["fields"])) == (422, ["language"])
