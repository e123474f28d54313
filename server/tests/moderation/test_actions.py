import uuid

import pytest
from sqlalchemy import select

from crumbwise.extensions import db
from crumbwise.models.moderation_action import ModerationAction
from crumbwise.models.user import Role
from tests.factories import create_auth_headers, create_user


@pytest.fixture
def moderate_report(client, moderator_headers, report):
    return lambda action: client.post(
        f"/moderation/{report.id}/{action}", headers=moderator_headers
    )


@pytest.fixture
def set_suspension(client, moderator_headers):
    def send_request(user_id, method="PUT"):
        path = f"/moderation/suspensions/{user_id}"
        return client.open(path, method=method, headers=moderator_headers)

    return send_request


def list_actions():
    return db.session.scalars(select(ModerationAction).order_by(ModerationAction.created_at)).all()


def test_hiding_removes_a_report_from_the_aggregates(moderate_report, venue):
    assert moderate_report("hide").json["status"] == "hidden"
    assert (venue.report_count, venue.under_review_count) == (0, 0)


def test_restoring_a_hidden_report_counts_it_again(moderate_report, venue):
    moderate_report("hide")

    assert moderate_report("restore").json["status"] == "visible"
    assert (venue.report_count, venue.guidance) == (1, "well_prepared")


def test_flags_do_not_return_a_hidden_report_to_the_queue(flag_report, moderate_report, report):
    moderate_report("hide")

    for _ in range(3):
        flag_report(report)

    assert report.status == "hidden"


def test_the_same_users_cannot_flag_a_restored_report(flag_report, moderate_report, report):
    users = [create_user() for _ in range(3)]
    for user in users:
        flag_report(report, user)
    moderate_report("restore")

    for user in users:
        flag_report(report, user)

    assert (report.status, report.flag_count) == ("visible", 0)


def test_three_other_users_can_flag_a_restored_report(
    flag_report, get_queue, moderate_report, report
):
    for _ in range(3):
        flag_report(report, reason="spam")
    moderate_report("restore")

    for _ in range(3):
        flag_report(report, reason="offensive")

    assert get_queue()["items"][0]["reasons"] == {"spam": 0, "offensive": 3, "notDiningInfo": 0}


def test_the_queue_shows_who_acted_last_and_when(get_queue, moderate_report):
    for action in ("hide", "restore", "hide"):
        moderate_report(action)

    assert get_queue(status="hidden")["items"][0]["lastAction"] == {
        "action": "hide",
        "moderatorName": "Mira",
        "createdAt": list_actions()[-1].created_at.isoformat(),
    }


def test_each_change_is_recorded_once(author, moderate_report, moderator, set_suspension):
    for action in ("hide", "hide", "restore", "restore"):
        moderate_report(action)
    for method in ("PUT", "PUT", "DELETE", "DELETE"):
        set_suspension(author.id, method)

    assert [(action.kind, action.moderator_id) for action in list_actions()] == [
        (kind, moderator.id) for kind in ("hide", "restore", "suspend", "unsuspend")
    ]


def test_a_suspension_applies_to_an_open_session(client, report, set_suspension):
    user = create_user()
    headers = create_auth_headers(user)

    set_suspension(user.id)

    response = client.post(f"/reports/{report.id}/flag", json={"reason": "spam"}, headers=headers)
    assert response.json["code"] == "account_suspended"


def test_a_suspension_can_be_lifted(flag_report, report, set_suspension):
    user = create_user()
    set_suspension(user.id)

    set_suspension(user.id, "DELETE")

    assert flag_report(report, user).status_code == 204


def test_the_queue_marks_a_suspended_author(author, get_queue, moderate_report, set_suspension):
    moderate_report("hide")

    set_suspension(author.id)

    assert get_queue(status="hidden")["items"][0]["isAuthorSuspended"] is True


def test_a_moderator_cannot_be_suspended(set_suspension):
    assert set_suspension(create_user(role=Role.MODERATOR).id).status_code == 403


def test_suspending_an_unknown_user_is_not_found(set_suspension):
    assert set_suspension(uuid.uuid4()).status_code == 404
