import gzip
import json

import pytest

from crumbwise.clock import get_now
from crumbwise.extensions import db
from crumbwise.pagination import encode_cursor
from crumbwise.schemas.venues import VenueSchema
from tests.venue_factories import HELSINKI, build_venue, create_report, create_venue, offset_north


def list_pages(search_venues, **query):
    pages = [search_venues(**query).json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(search_venues(**query, cursor=cursor).json)
    return [page["items"] for page in pages]


def test_empty_area_has_no_venues(search_venues):
    assert search_venues().json == {"items": [], "nextCursor": None}


def test_venues_are_sorted_by_distance(search_venues):
    for meters in (900, 0, 300):
        create_venue(**offset_north(meters))

    assert [venue["distanceMeters"] for venue in search_venues().json["items"]] == [0, 300, 900]


@pytest.mark.parametrize("filters", [{}, {"cuisine": "thai"}], ids=str)
def test_radius_defaults_to_5_km(search_names, filters):
    create_venue(name="Inside", cuisines=["thai"], **offset_north(4990))
    create_venue(name="Outside", cuisines=["thai"], **offset_north(5010))

    assert search_names(**filters) == ["Inside"]
    assert search_names(radius=6, **filters) == ["Inside", "Outside"]


@pytest.mark.parametrize("filters", [{}, {"cuisine": "thai"}], ids=str)
@pytest.mark.parametrize(
    ("origin", "position", "expected_km"),
    [((-16.8, 179.99), (-16.8, -179.99), 2.13), ((89.99, 0), (89.99, 180), 2.22)],
    ids=["antimeridian", "pole"],
)
def test_search_crosses_the_edges_of_the_map(search_venues, filters, origin, position, expected_km):
    create_venue(lat=position[0], lng=position[1], cuisines=["thai"])

    [venue] = search_venues(lat=origin[0], lng=origin[1], **filters).json["items"]

    assert round(venue["distanceMeters"] / 1000, 2) == expected_km


def test_closed_venue_is_left_out(search_names):
    create_venue(closed_at=get_now())

    assert search_names() == []


def test_result_equals_the_schema_dump(search_venues, monday_noon):
    venue = create_venue(opening_hours="09:00-18:00", cuisines=["thai"], meal_types=["dinner"])
    create_report(venue, reaction="significant", gf_options="no")

    assert search_venues().json["items"] == [{**VenueSchema().dump(venue), "distanceMeters": 0}]


def test_venues_at_one_position_each_appear_once(search_venues):
    db.session.add_all(build_venue() for _ in range(120))
    db.session.commit()

    pages = list_pages(search_venues, limit=50)

    assert [len(page) for page in pages] == [50, 50, 20]
    assert len({venue["id"] for page in pages for venue in page}) == 120


def test_last_page_within_the_radius_has_no_cursor(search_venues):
    for meters in (100, 200, 9000):
        create_venue(**offset_north(meters))

    assert search_venues(limit=2).json["nextCursor"] is None


def test_open_now_pages_past_closed_venues(search_venues, monday_noon):
    for index in range(30):
        hours = "09:00-18:00" if index % 10 == 9 else "Jul 09:00-18:00"
        create_venue(name=str(index), opening_hours=hours, **offset_north(index * 10))

    pages = list_pages(search_venues, limit=2, openNow=True)

    assert [[venue["name"] for venue in page] for page in pages] == [["9", "19"], ["29"]]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("lat", "NaN"),
        ("lat", 91),
        ("lng", "inf"),
        ("radius", 51),
        ("radius", 0.5),
        ("limit", 101),
        ("cursor", "forged"),
        ("cursor", encode_cursor(["1", "not-a-uuid"])),
        ("meal", "brunch"),
        ("minGuidance", "unknown"),
        ("q", "a\x00"),
    ],
    ids=ascii,
)
def test_invalid_parameter_is_named(search_venues, name, value):
    response = search_venues(**{name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [name])


def test_response_is_compressed(client):
    create_venue()

    response = client.get("/venues", query_string=HELSINKI, headers={"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(response.data))["items"]) == 1
