import uuid
from datetime import timedelta

import pytest
from sqlalchemy import Text, cast, func, select

from crumbwise.clock import get_today
from crumbwise.extensions import db
from crumbwise.models.moderation_action import ModerationAction
from crumbwise.models.user import Role
from crumbwise.services.sign_in_codes import compute_hmac, issue_code
from dev.fake_receipts import create_fake_receipt_verifiers
from tests.factories import create_auth_headers, create_user
from tests.lists.builders import build_list
from tests.venue_factories import create_report, create_venue

NAME = "Anastasia Quill"


@pytest.fixture
def receipt_verifiers():
    return create_fake_receipt_verifiers()


@pytest.fixture
def user(app):
    return create_user(display_name=NAME, role=Role.MODERATOR)


@pytest.fixture
def delete_account(client, user):
    return lambda **query: client.delete(
        "/me", query_string=query, headers=create_auth_headers(user)
    )


def use_every_feature(client, user):
    """Leave a trace of `user` in every table that can hold one."""
    other_user = create_user()
    venue = create_venue(created_by_id=user.id)
    own_report = create_report(venue, user, comment=f"Ask for {NAME}", items=f"{NAME}’s cake")
    deleted_report = create_report(create_venue(), user)
    other_report = create_report(venue, other_user)
    issue_code(user.email)
    db.session.add(ModerationAction(kind="unsuspend", target_user_id=user.id))
    headers, other_headers = create_auth_headers(user), create_auth_headers(other_user)

    def send_request(method, path, body=None, headers=headers):
        response = client.open(path, method=method, json=body, headers=headers)
        assert response.status_code < 300
        return response

    send_request("PUT", "/lists", {"baseRevision": 0, "items": [build_list(NAME)]})
    send_request(
        "POST", "/billing/verify", {"store": "app_store", "receipt": f"fake:active:{user.id}"}
    )
    send_request("DELETE", f"/reports/{deleted_report.id}")
    send_request("PUT", f"/me/blocks/{other_user.id}")
    send_request("PUT", f"/me/blocks/{user.id}", headers=other_headers)
    send_request("POST", f"/reports/{other_report.id}/flag", {"reason": "spam"})
    send_request("POST", f"/reports/{own_report.id}/flag", {"reason": "spam"}, other_headers)
    send_request("POST", f"/moderation/{own_report.id}/hide")
    proposal = {"clientKey": uuid.uuid4(), "kind": "closed", "note": f"From {user.email}"}
    correction = send_request("POST", f"/venues/{venue.id}/corrections", proposal).json
    send_request("POST", f"/moderation/corrections/{correction['id']}/dismiss")


def find_tables_holding(values):
    """Return the names of the tables in which any column holds one of `values`."""
    return {
        table.name
        for table in db.metadata.sorted_tables
        for value in values
        if db.session.scalar(
            select(func.count())
            .select_from(table)
            .where(cast(table.table_valued(), Text).icontains(value))
        )
    }


def test_the_scenario_reaches_every_table_that_references_a_user(client, user):
    use_every_feature(client, user)

    referencing_tables = {
        table.name
        for table in db.metadata.sorted_tables
        if any(key.column.table.name == "users" for key in table.foreign_keys)
    }
    assert find_tables_holding([str(user.id)]) == {"users", *referencing_tables}


@pytest.mark.parametrize("delete_reports", [False, True])
def test_no_table_holds_the_address_name_or_id(client, delete_account, user, delete_reports):
    use_every_feature(client, user)
    identifiers = [user.email, compute_hmac(user.email), NAME, str(user.id)]

    assert delete_account(deleteReports=delete_reports).status_code == 204

    assert find_tables_holding(identifiers) == set()


def test_every_session_ends(client, delete_account, user):
    other_device_headers = create_auth_headers(user)

    delete_account()

    assert client.get("/me", headers=other_device_headers).status_code == 401


def test_a_report_keeps_its_answers_and_loses_its_text(client, delete_account, user):
    venue = create_venue()
    create_report(venue, user, dedicated_fryer="yes", comment="Lovely", items="Chips")

    delete_account()

    [report] = client.get(f"/venues/{venue.id}/reports").json["items"]
    expected = {"userId": "deleted", "displayName": None, "comment": "", "items": None}
    assert report.items() >= {**expected, "dedicatedFryer": "yes"}.items()


def test_the_reports_still_count_as_one_contributor(delete_account, user):
    venue = create_venue()
    create_report(venue, user, fully_gf_venue="yes")
    create_report(venue, user, fully_gf_venue="yes", visit_date=get_today() - timedelta(days=1))

    delete_account()

    assert (venue.report_count, venue.contributor_count, venue.guidance) == (2, 1, "unknown")


def test_reports_at_different_venues_cannot_be_linked(delete_account, user):
    reports = [create_report(create_venue(), user) for _ in range(2)]

    delete_account()

    assert reports[0].contributor_key != reports[1].contributor_key


def test_deleting_the_reports_too_updates_the_venue(delete_account, user):
    venue = create_venue()
    create_report(venue, user)
    create_report(venue)

    delete_account(deleteReports=True)

    assert venue.report_count == 1


def test_an_added_venue_stays_without_its_creator(client, delete_account, user):
    venue = create_venue(created_by_id=user.id)

    delete_account()

    assert client.get(f"/venues/{venue.id}").json["createdBy"] == "deleted"
