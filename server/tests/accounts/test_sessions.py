import uuid
from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from crumbwise.clock import get_now
from crumbwise.extensions import db
from crumbwise.models.sign_in_code import SignInCode
from crumbwise.models.user_session import UserSession
from crumbwise.services.sign_in_codes import issue_code
from crumbwise.tasks import delete_expired_credentials
from tests.factories import create_auth_headers, create_user

FOREIGN_TOKEN = jwt.encode({"sub": str(uuid.uuid4())}, None, algorithm="none")


@pytest.mark.parametrize(
    "authorization", ["", "Bearer", "Bearer nonsense", "Basic YTpi", f"Bearer {FOREIGN_TOKEN}"]
)
def test_a_bad_token_is_401(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (30, 401)])
def test_a_session_lasts_thirty_days(client, time_machine, age_days, expected_status):
    time_machine.move_to(get_now())
    headers = create_auth_headers()
    time_machine.shift(timedelta(days=age_days))

    assert client.get("/me", headers=headers).status_code == expected_status


def test_logout_ends_the_session_at_once(client):
    headers = create_auth_headers()

    client.post("/auth/logout", headers=headers)

    assert client.get("/me", headers=headers).status_code == 401


def test_logout_keeps_the_sessions_of_other_devices(client):
    user = create_user()
    other_device_headers = create_auth_headers(user)

    client.post("/auth/logout", headers=create_auth_headers(user))

    assert client.get("/me", headers=other_device_headers).status_code == 200


@pytest.mark.parametrize("model", [SignInCode, UserSession])
def test_the_cleanup_task_deletes_only_expired_rows(app, time_machine, model):
    time_machine.move_to(get_now())
    create_auth_headers()
    issue_code("expired@example.org")
    time_machine.shift(timedelta(days=31))
    create_auth_headers()
    issue_code("current@example.org")

    delete_expired_credentials.delay()

    assert db.session.scalar(select(func.count()).select_from(model)) == 1
