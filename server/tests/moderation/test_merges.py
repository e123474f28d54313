from functools import partial

import pytest

from crumbwise.clock import get_today
from tests.concurrency import run_concurrently
from tests.factories import create_auth_headers, create_user
from tests.lists.builders import build_list
from tests.venue_factories import HELSINKI, create_report, create_venue

CLAIM = {"fully_gf_venue": "yes"}


@pytest.fixture
def duplicate(app):
    return create_venue(name="Verde")


@pytest.fixture
def propose_merge(propose_correction):
    return lambda source, target: propose_correction(source, "duplicate", duplicateOfId=target.id)


@pytest.fixture
def merge_venues(propose_merge, resolve_correction):
    return lambda source, target: resolve_correction(propose_merge(source, target))


@pytest.fixture
def report_and_delete_account(client):
    """Report each `(venue, answers)` as one new diner, who then deletes the account."""

    def create_anonymized_reports(*visits):
        former_user = create_user()
        for venue, answers in visits:
            create_report(venue, former_user, **answers)
        client.delete("/me", headers=create_auth_headers(former_user))

    return create_anonymized_reports


def list_caution_kinds(venue):
    return [caution["kind"] for caution in venue.cautions]


def test_the_survivor_counts_both_venues_reports(duplicate, merge_venues, venue):
    create_report(venue, fully_gf_venue="yes")
    create_report(duplicate, fully_gf_venue="yes")

    merge_venues(duplicate, venue)

    assert (venue.report_count, venue.guidance) == (2, "dedicated")


def test_the_old_id_resolves_to_the_survivor(client, duplicate, merge_venues, venue):
    merge_venues(duplicate, venue)

    detail = client.get(f"/venues/{duplicate.id}").json
    assert (detail["id"], detail["isClosed"]) == (str(venue.id), False)


def test_the_old_id_resolves_after_a_second_merge(client, duplicate, merge_venues, venue):
    survivor = create_venue()
    merge_venues(duplicate, venue)

    merge_venues(venue, survivor)

    [result] = client.post("/venues/lookup", json={"ids": [duplicate.id]}).json["items"]
    assert result["venue"]["id"] == str(survivor.id)


def test_only_the_survivor_is_found(client, duplicate, merge_venues, venue):
    merge_venues(duplicate, venue)

    page = client.get("/venues", query_string=HELSINKI).json
    assert [item["id"] for item in page["items"]] == [str(venue.id)]


@pytest.mark.parametrize("is_newer_on_duplicate", [True, False])
def test_one_authors_two_reports_for_a_date_stay_and_the_newer_counts(
    author, client, duplicate, merge_venues, venue, is_newer_on_duplicate
):
    older_venue, newer_venue = (venue, duplicate) if is_newer_on_duplicate else (duplicate, venue)
    create_report(older_venue, author, dedicated_fryer="yes")
    create_report(newer_venue, author, dedicated_fryer="no")

    merge_venues(duplicate, venue)

    reports = client.get(f"/venues/{venue.id}/reports").json["items"]
    tally = client.get(f"/venues/{venue.id}").json["tallies"]["dedicatedFryer"]
    assert [report["isSuperseded"] for report in reports] == [False, True]
    assert tally == {"yes": 0, "no": 1, "unsure": 0}


def test_one_authors_reports_for_different_dates_both_count(author, duplicate, merge_venues, venue):
    create_report(venue, author)
    create_report(duplicate, author, visit_date=get_today().replace(get_today().year - 1, day=1))

    merge_venues(duplicate, venue)

    assert venue.report_count == 2


def test_a_deleted_account_alone_cannot_make_the_survivor_dedicated(
    duplicate, merge_venues, report_and_delete_account, venue
):
    report_and_delete_account((venue, CLAIM), (duplicate, CLAIM))

    merge_venues(duplicate, venue)

    assert (venue.report_count, venue.contributor_count, venue.guidance) == (2, 1, "unknown")


def test_a_deleted_account_is_still_one_contributor_after_a_second_merge(
    duplicate, merge_venues, report_and_delete_account, venue
):
    survivor = create_venue()
    report_and_delete_account((venue, CLAIM), (duplicate, CLAIM), (survivor, CLAIM))
    merge_venues(duplicate, venue)

    merge_venues(venue, survivor)

    assert (survivor.contributor_count, survivor.guidance) == (1, "unknown")


def test_two_deleted_accounts_at_one_venue_keep_it_dedicated(
    duplicate, merge_venues, report_and_delete_account, venue
):
    for claimed_venue in (duplicate, duplicate, venue):
        report_and_delete_account((claimed_venue, CLAIM))

    merge_venues(duplicate, venue)

    assert venue.guidance == "dedicated"


def test_an_account_deleted_after_the_merge_is_another_contributor(
    duplicate, merge_venues, report_and_delete_account, venue
):
    report_and_delete_account((duplicate, CLAIM))
    merge_venues(duplicate, venue)

    report_and_delete_account((venue, CLAIM))

    assert venue.guidance == "dedicated"


@pytest.mark.parametrize("other_answers", [{}, CLAIM], ids=str)
def test_a_deleted_accounts_caution_survives_anothers_later_yes(
    duplicate, merge_venues, report_and_delete_account, venue, other_answers
):
    report_and_delete_account((venue, {"gf_options": "no", **other_answers}))
    report_and_delete_account((duplicate, {"gf_options": "yes", **other_answers}))

    merge_venues(duplicate, venue)

    assert list_caution_kinds(venue) == ["no_gf_options"]


def test_a_deleted_accounts_yes_at_both_venues_does_not_outvote_a_no(
    duplicate, merge_venues, report_and_delete_account, venue
):
    report_and_delete_account((venue, {"gf_options": "yes"}), (duplicate, {"gf_options": "yes"}))
    create_report(venue, gf_options="no")

    merge_venues(duplicate, venue)

    assert list_caution_kinds(venue) == ["no_gf_options"]


def test_a_list_entry_follows_the_merge(author, client, duplicate, merge_venues, venue):
    headers = create_auth_headers(author)
    other_id = str(create_venue().id)
    items = [build_list(venueIds=[duplicate.id, other_id, venue.id])]
    client.put("/lists", json={"baseRevision": 0, "items": items}, headers=headers)

    merge_venues(duplicate, venue)

    lists = client.get("/lists", headers=headers).json
    assert lists["items"][1]["venueIds"] == [str(venue.id), other_id]


def test_a_venue_cannot_duplicate_itself(propose_merge, venue):
    assert list(propose_merge(venue, venue).json["fields"]) == ["duplicateOfId"]


def test_an_open_venue_is_not_merged_into_a_closed_one(
    duplicate, propose_correction, propose_merge, resolve_correction, venue
):
    proposal = propose_merge(duplicate, venue)
    resolve_correction(propose_correction(venue, "closed"))

    assert resolve_correction(proposal).json["code"] == "venue_closed"


def test_other_proposals_move_to_the_survivor(
    duplicate, list_corrections, merge_venues, propose_correction, venue
):
    propose_correction(duplicate, "closed")

    merge_venues(duplicate, venue)

    assert [item["venue"]["id"] for item in list_corrections()["items"]] == [str(venue.id)]


def test_opposite_simultaneous_merges_leave_one_venue(
    client, duplicate, propose_merge, resolve_correction, venue
):
    proposals = [propose_merge(duplicate, venue), propose_merge(venue, duplicate)]

    responses = run_concurrently(*(partial(resolve_correction, item) for item in proposals))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(client.get("/venues", query_string=HELSINKI).json["items"]) == 1
