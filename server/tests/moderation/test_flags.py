from functools import partial

import pytest

from tests.concurrency import run_concurrently
from tests.factories import create_auth_headers, create_user


def test_acceptance_check_7_three_flags_move_a_report_to_the_queue(
    client, flag_report, get_queue, report, venue
):
    assert client.get(f"/venues/{venue.id}").json["reportCount"] == 1

    for _ in range(3):
        flag_report(report)

    assert client.get(f"/venues/{venue.id}/reports").json["items"] == []
    assert client.get(f"/venues/{venue.id}").json["reportCount"] == 0
    assert [entry["report"]["id"] for entry in get_queue()["items"]] == [str(report.id)]


def test_a_flagged_report_leaves_the_guidance_and_counts_as_under_review(
    flag_report, report, venue
):
    for _ in range(3):
        flag_report(report)

    assert (venue.guidance, venue.under_review_count) == ("unknown", 1)


def test_two_flags_leave_a_report_visible(flag_report, report):
    flag_report(report)
    flag_report(report)

    assert (report.status, report.flag_count) == ("visible", 2)


def test_one_users_repeated_flags_count_once(flag_report, report):
    user = create_user()

    statuses = [flag_report(report, user).status_code for _ in range(3)]

    assert (statuses, report.flag_count) == ([204, 204, 204], 1)


def test_an_author_cannot_flag_their_own_report(author, flag_report, report):
    assert flag_report(report, author).json["code"] == "own_report"


def test_an_unknown_reason_is_refused(flag_report, report):
    assert list(flag_report(report, reason="boring").json["fields"]) == ["reason"]


def test_a_deleted_report_cannot_be_flagged(author, client, flag_report, report):
    client.delete(f"/reports/{report.id}", headers=create_auth_headers(author))

    assert flag_report(report).status_code == 404


@pytest.mark.parametrize("flag_count", [3, 8])
def test_simultaneous_flags_are_all_counted(client, report, venue, flag_count):
    post_flag = partial(client.post, f"/reports/{report.id}/flag", json={"reason": "spam"})
    requests = [partial(post_flag, headers=create_auth_headers()) for _ in range(flag_count)]

    responses = run_concurrently(*requests)

    assert {response.status_code for response in responses} == {204}
    assert client.get(f"/venues/{venue.id}").json["reportCount"] == 0
    assert (report.status, report.flag_count) == ("flagged", flag_count)
