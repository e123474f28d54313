import json
import uuid
from functools import partial

import pytest
from sqlalchemy import func, select

from crumbwise.clock import get_now
from crumbwise.extensions import db
from crumbwise.models.map_point import MapPoint
from crumbwise.models.venue import Venue
from tests.concurrency import run_concurrently
from tests.factories import create_auth_headers, create_user
from tests.venue_factories import HELSINKI, create_venue, offset_north


def build_body(**values):
    defaults = {"clientKey": str(uuid.uuid4()), "name": "Green Fork", "category": "cafe"}
    return {**defaults, **HELSINKI, **values}


def post_venue(client, body, headers=None):
    # The standard library escapes a lone surrogate, as JavaScript's JSON.stringify does.
    return client.post(
        "/venues",
        data=json.dumps(body),
        content_type="application/json",
        headers=headers or create_auth_headers(),
    )


def count_venues():
    return db.session.scalar(select(func.count(Venue.id)))


def test_new_venue_is_stored_with_its_derived_fields(client):
    user = create_user()

    response = post_venue(client, build_body(openingHours="24/7"), create_auth_headers(user))

    assert response.status_code == 201
    venue = client.get(f"/venues/{response.json['id']}").json
    assert venue == response.json
    assert (venue["timeZone"], venue["countryCode"]) == ("Europe/Helsinki", "FI")
    assert (venue["createdBy"], venue["openState"]) == (str(user.id), "open")


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", "  Green \n Fork ", "Green Fork"),
        ("name", "</script><img src=x onerror=alert(1)>", "</script><img src=x onerror=alert(1)>"),
        ("lng", 373.35, 13.35),
        ("cuisines", ["Coffee Shop", "coffee_shop", "Tex-Mex"], ["coffee_shop", "tex_mex"]),
        ("mealTypes", ["lunch", "lunch"], ["lunch"]),
        ("website", "example.org/menu", "https://example.org/menu"),
        ("website", "http://example.org", "http://example.org"),
        ("website", "example.org/@aino", "https://example.org/@aino"),
        ("website", " ", None),
        ("phone", "", None),
        ("address", None, ""),
        ("openingHours", "ask at the bar", "ask at the bar"),
    ],
)
def test_input_is_normalized(client, field, value, expected):
    assert post_venue(client, build_body(**{field: value})).json[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "x" * 121),
        ("name", "a\x00b"),
        ("address", "a\ud800"),
        ("category", "spa"),
        ("lat", 91),
        ("lng", float("nan")),
        ("website", "javascript:alert(1)"),
        ("website", "ftp://example.org"),
        ("website", "info@example.org"),
        ("website", "https://example.org@example.com/menu"),
        ("cuisines", ["?"]),
        ("osmId", "123"),
        ("clientKey", "abc"),
    ],
    ids=ascii,
)
def test_invalid_field_is_named(client, field, value):
    response = post_venue(client, build_body(**{field: value}))

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


@pytest.mark.parametrize("field", ["name", "address", "cuisines", "openingHours", "phone"])
def test_abusive_text_is_refused(client, field):
    value = ["Fuck you"] if field == "cuisines" else "Fuck you"

    error = post_venue(client, build_body(**{field: value})).json

    assert (error["code"], list(error["fields"])) == ("abusive_text", [field])


def test_suspended_diner_cannot_add_a_venue(client):
    headers = create_auth_headers(create_user(suspended_at=get_now()))

    assert post_venue(client, build_body(), headers).json["code"] == "account_suspended"


def test_only_entered_fields_are_protected_from_imports(client):
    post_venue(client, build_body(phone="+358 9 123", website="", cuisines=[]))

    edited_fields = db.session.scalar(select(Venue.edited_fields))

    assert edited_fields == ["category", "lat", "lng", "name", "phone"]


def test_only_changes_to_a_map_point_are_protected_from_imports(client):
    prefilled = {
        "name": "Green Fork",
        "category": "cafe",
        "phone": "123",
        "address": "",
        **HELSINKI,
    }
    tags = {"cuisines": ["thai", "asian"], "meal_types": [], "dietary_tags": ["gluten_free"]}
    db.session.add(MapPoint(osm_id="node/1", search_name="green fork", **prefilled, **tags))
    db.session.commit()

    body = build_body(osmId="node/1", **prefilled, cuisines=["asian", "thai"], dietaryTags=[])
    post_venue(client, body)

    assert db.session.scalar(select(Venue.edited_fields)) == ["dietary_tags"]


@pytest.mark.parametrize(
    ("existing_name", "new_name", "meters", "expected_status"),
    [
        ("Joe's Café", "JOES CAFE", 20, 409),
        ("Joe's Café", "Joe’s", 20, 409),
        ("The Green Fork", "Green Fork Restaurant", 20, 409),
        ("Pizzeria Luca", "Pizzeria Lucca", 20, 409),
        ("寿司さくら", "寿司さくら", 20, 409),
        ("Eagle Cafe", "Eagle Bakery", 20, 201),
        ("Thai Restaurant", "Taj Restaurant", 20, 201),
        ("Cafe Roma", "Cafe Rio", 20, 201),
        ("寿司さくら", "麺屋たけし", 20, 201),
        ("Joe's Café", "Joe's Café", 49, 409),
        ("Joe's Café", "Joe's Café", 60, 201),
    ],
)
def test_duplicate_detection(client, existing_name, new_name, meters, expected_status):
    create_venue(name=existing_name)

    response = post_venue(client, build_body(name=new_name, **offset_north(meters)))

    assert response.status_code == expected_status


def test_duplicate_error_lists_the_matches(client):
    existing = create_venue(name="Green Fork", **offset_north(20))
    create_venue(name="Blue Spoon")

    error = post_venue(client, build_body()).json

    assert error["code"] == "duplicate_venue"
    assert [(match["id"], match["distanceMeters"]) for match in error["matches"]] == [
        (str(existing.id), 20)
    ]


def test_same_map_point_is_a_duplicate_whatever_its_name_and_position(client):
    create_venue(name="Blue Spoon", osm_id="node/1", **offset_north(900))

    assert post_venue(client, build_body(osmId="node/1")).status_code == 409


def test_merged_map_point_matches_the_surviving_venue(client):
    survivor = create_venue(name="Blue Spoon")
    create_venue(osm_id="node/1", closed_at=get_now(), merged_into_id=survivor.id)

    matches = post_venue(client, build_body(osmId="node/1")).json["matches"]

    assert [match["id"] for match in matches] == [str(survivor.id)]


def test_closed_venue_can_reopen_as_a_new_one(client):
    create_venue(name="Green Fork", closed_at=get_now())

    assert post_venue(client, build_body()).status_code == 201


def test_replay_returns_the_first_venue(client):
    body, headers = build_body(), create_auth_headers()
    first = post_venue(client, body, headers)

    replay = post_venue(client, body, headers)

    assert (replay.status_code, replay.json["id"]) == (200, first.json["id"])


def test_client_key_belongs_to_one_user(client):
    body = build_body()
    post_venue(client, body)

    assert post_venue(client, {**body, "name": "Blue Spoon"}).status_code == 201


def test_simultaneous_duplicates_create_one_venue(app):
    requests = [
        partial(post_venue, app.test_client(), build_body(), create_auth_headers())
        for _ in range(4)
    ]

    responses = run_concurrently(*requests)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert count_venues() == 1


def test_simultaneous_replays_create_one_venue(app):
    body, headers = build_body(), create_auth_headers()

    responses = run_concurrently(
        *(partial(post_venue, app.test_client(), body, headers) for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert count_venues() == 1
