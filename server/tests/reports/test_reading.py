import uuid
from datetime import date

import pytest

from crumbwise.clock import get_now
from crumbwise.extensions import db
from crumbwise.pagination import encode_cursor
from tests.factories import create_auth_headers, create_user
from tests.venue_factories import create_report, create_venue


def list_reports(client, venue, headers=None):
    return client.get(f"/venues/{venue.id}/reports", headers=headers).json["items"]


def test_pages_hold_ten_reports_newest_visit_first(client, venue):
    days, created_at = [3, 1, 2] * 4, get_now()
    for day in days:
        create_report(venue, visit_date=date(2026, 8, day), created_at=created_at)
    url = f"/venues/{venue.id}/reports"

    first_page = client.get(url).json
    last_page = client.get(url, query_string={"cursor": first_page["nextCursor"]}).json

    reports = first_page["items"] + last_page["items"]
    assert (len(first_page["items"]), last_page["nextCursor"]) == (10, None)
    assert [int(report["visitDate"][-2:]) for report in reports] == sorted(days, reverse=True)
    assert len({report["id"] for report in reports}) == len(days)


@pytest.mark.parametrize("cursor", ["forged", encode_cursor(["2026-08-01", "noon", "id"])])
def test_forged_cursor_is_named(client, venue, cursor):
    response = client.get(f"/venues/{venue.id}/reports", query_string={"cursor": cursor})

    assert list(response.json["fields"]) == ["cursor"]


@pytest.mark.parametrize("status", ["flagged", "hidden"])
def test_moderated_report_is_not_public(client, venue, status):
    create_report(venue, status=status)

    assert list_reports(client, venue) == []


def test_report_past_24_months_is_listed_as_too_old(client, venue):
    create_report(venue, visit_date=date(2024, 8, 15))
    create_report(venue, visit_date=date(2024, 8, 14))

    assert [report["isTooOld"] for report in list_reports(client, venue)] == [False, True]


def test_email_address_is_never_shown(client, venue):
    create_report(venue, create_user(email="private@example.org"))

    [report] = list_reports(client, venue)

    assert report["displayName"] is None
    assert "private" not in str(report)


def test_report_of_a_deleted_account_is_anonymous(client, venue, author):
    report = create_report(venue, author)
    report.user_id, report.contributor_key = None, uuid.uuid4()
    db.session.commit()

    [listed] = list_reports(client, venue)

    assert (listed["userId"], listed["displayName"]) == ("deleted", None)


def test_block_blanks_the_name_and_text_for_the_blocker_only(client, venue, author):
    create_report(venue, author, comment="Rude", items="Soup", dedicated_fryer="no")
    headers = create_auth_headers()
    client.put(f"/me/blocks/{author.id}", headers=headers)

    [blocked], [public] = list_reports(client, venue, headers), list_reports(client, venue)

    blank_fields = {"isBlocked": True, "displayName": None, "comment": "", "items": None}
    assert blocked == {**public, **blank_fields}
    assert (public["isBlocked"], public["comment"]) == (False, "Rude")


def test_merged_id_lists_the_survivors_reports(client, venue):
    create_report(venue)
    merged_venue = create_venue(closed_at=get_now(), merged_into_id=venue.id)

    assert len(list_reports(client, merged_venue)) == 1


def test_own_reports_have_every_status_and_the_venue_name(client, author, headers):
    create_report(create_venue(name="Roma"), author, status="hidden")
    create_report(create_venue(name="Rio"), author, visit_date=date(2026, 8, 1))
    create_report(create_venue())

    first_page = client.get("/me/reports?limit=1", headers=headers).json
    query = {"cursor": first_page["nextCursor"]}
    last_page = client.get("/me/reports", query_string=query, headers=headers).json

    reports = first_page["items"] + last_page["items"]
    assert [(report["venueName"], report["status"]) for report in reports] == [
        ("Roma", "hidden"),
        ("Rio", "visible"),
    ]


def test_single_report_is_for_its_author_and_moderators(client, venue, author):
    report = create_report(venue, author, status="hidden")
    readers = [author, create_user(role="moderator"), create_user()]

    responses = [
        client.get(f"/reports/{report.id}", headers=create_auth_headers(user)) for user in readers
    ]

    assert [response.status_code for response in responses] == [200, 200, 403]
