import uuid
from datetime import date

import pytest

from crumbwise.clock import get_now
from tests.venue_factories import create_report, create_venue


def get_detail(client, venue):
    return client.get(f"/venues/{venue.id}").json


def look_up(client, ids, **body):
    return client.post("/venues/lookup", json={"ids": [str(item) for item in ids], **body})


def create_merged_venue(survivor):
    return create_venue(closed_at=get_now(), merged_into_id=survivor.id)


@pytest.mark.parametrize("venue_id", [uuid.uuid4(), "not-a-uuid"], ids=["unknown", "malformed"])
def test_missing_venue_is_not_found(client, venue_id):
    assert client.get(f"/venues/{venue_id}").status_code == 404


def test_detail_shows_the_state_and_the_week(client, monday_noon):
    venue = create_venue(opening_hours="Mo 11:00-14:00,18:00-24:00")

    detail = get_detail(client, venue)

    assert (detail["openState"], detail["nextChangeAt"]) == ("open", "2027-01-11T14:00:00+02:00")
    assert detail["weekHours"][:2] == [
        {
            "date": "2027-01-11",
            "intervals": [
                {"opens": "11:00", "closes": "14:00"},
                {"opens": "18:00", "closes": "24:00"},
            ],
        },
        {"date": "2027-01-12", "intervals": []},
    ]


def test_unparsable_hours_are_unknown_and_keep_their_text(client):
    detail = get_detail(client, create_venue(opening_hours="ask at the bar"))

    assert (detail["openState"], detail["weekHours"]) == ("unknown", None)
    assert detail["openingHours"] == "ask at the bar"


def test_share_url_is_under_the_public_address(client):
    venue = create_venue()

    assert get_detail(client, venue)["shareUrl"] == f"https://crumbwise.example/share/{venue.id}"


@pytest.mark.parametrize(("is_imported", "expected"), [(True, "openstreetmap"), (False, "deleted")])
def test_venue_without_a_creator_names_its_source(client, is_imported, expected):
    assert get_detail(client, create_venue(is_imported=is_imported))["createdBy"] == expected


def test_closed_venue_is_readable_and_never_open(client):
    detail = get_detail(client, create_venue(closed_at=get_now(), opening_hours="24/7"))

    assert (detail["isClosed"], detail["openState"], detail["weekHours"]) == (True, "closed", None)


def test_merged_id_returns_the_surviving_venue(client):
    survivor = create_venue()

    assert get_detail(client, create_merged_venue(survivor))["id"] == str(survivor.id)


def test_lookup_keeps_the_order_and_leaves_out_unknown_and_repeated_ids(client):
    first, second = create_venue(name="First"), create_venue(name="Second")

    items = look_up(client, [second.id, uuid.uuid4(), first.id, second.id]).json["items"]

    assert [item["venue"]["name"] for item in items] == ["Second", "First"]


def test_lookup_resolves_a_merged_id(client):
    survivor = create_venue()
    merged = create_merged_venue(survivor)

    items = look_up(client, [merged.id, survivor.id]).json["items"]

    assert [(item["requestedId"], item["venue"]["id"]) for item in items] == [
        (str(merged.id), str(survivor.id)),
        (str(survivor.id), str(survivor.id)),
    ]


def test_lookup_returns_the_first_page_of_each_venue(client):
    venues = [create_venue(), create_venue(), create_venue()]
    for venue in venues[:2]:
        for day in (2, 3, 1):
            create_report(venue, visit_date=date(2026, 1, day))
        create_report(venue, status="hidden")

    items = look_up(client, [venue.id for venue in venues], reportLimit=2).json["items"]

    assert [item["reports"] for item in items] == [
        client.get(f"/venues/{venue.id}/reports?limit=2").json for venue in venues
    ]
    assert [len(item["reports"]["items"]) for item in items] == [2, 2, 0]


@pytest.mark.parametrize(("id_count", "report_limit"), [(501, 0), (21, 1)])
def test_lookup_refuses_too_many_ids(client, id_count, report_limit):
    response = look_up(client, [uuid.uuid4()] * id_count, reportLimit=report_limit)

    assert list(response.json["fields"]) == ["ids"]
