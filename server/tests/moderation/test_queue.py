import pytest

from tests.factories import create_auth_headers, create_user
from tests.venue_factories import create_report, create_venue


def get_report_ids(page):
    return [entry["report"]["id"] for entry in page["items"]]


def test_an_entry_shows_the_venue_and_the_reasons(flag_report, get_queue, report, venue):
    for reason in ("spam", "spam", "not_dining_info"):
        flag_report(report, reason=reason)

    [entry] = get_queue()["items"]

    assert entry["venue"] == {"id": str(venue.id), "name": "Café Verde", "address": ""}
    assert entry["reasons"] == {"spam": 2, "offensive": 0, "notDiningInfo": 1}
    assert (entry["isAuthorSuspended"], entry["lastAction"]) == (False, None)


def test_significant_reactions_come_first_across_pages(get_queue, venue):
    reactions = [None, "significant", "mild", "significant"]
    ids = [str(create_report(venue, status="flagged", reaction=item).id) for item in reactions]

    pages = [get_queue(limit=1)]
    while pages[-1]["nextCursor"]:
        pages.append(get_queue(limit=1, cursor=pages[-1]["nextCursor"]))

    assert [get_report_ids(page) for page in pages] == [[ids[1]], [ids[3]], [ids[0]], [ids[2]]]


def test_hidden_reports_have_their_own_list(get_queue, venue):
    hidden_report = create_report(venue, status="hidden")
    create_report(venue, status="flagged")

    assert get_report_ids(get_queue(status="hidden")) == [str(hidden_report.id)]


@pytest.mark.parametrize("query", ["CAFE verde", "ana", "Gloves", "100%", "risotto"])
def test_a_report_is_found_by_its_venue_author_or_text(author, get_queue, venue, query):
    report = create_report(venue, author, status="hidden", comment="100% gloves", items="Risotto")
    create_report(create_venue(), status="hidden", comment="100 chips")

    assert get_report_ids(get_queue(status="hidden", q=query)) == [str(report.id)]


def test_a_deleted_report_leaves_the_queue(author, client, get_queue, venue):
    report = create_report(venue, author, status="flagged")

    client.delete(f"/reports/{report.id}", headers=create_auth_headers(author))

    assert get_queue()["items"] == []


def test_a_forged_cursor_is_refused(get_queue):
    assert list(get_queue(cursor="forged")["fields"]) == ["cursor"]


def test_the_query_count_does_not_grow_with_the_entries(get_queue, statements):
    def count_queries_with_one_more_entry():
        create_report(create_venue(), create_user(), status="flagged")
        statements.clear()
        get_queue()
        return len(statements)

    assert len({count_queries_with_one_more_entry() for _ in range(3)}) == 1
