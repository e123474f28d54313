import uuid

import pytest

from crumbwise.clock import get_now
from tests.factories import create_auth_headers
from tests.geo.factories import build_node
from tests.venue_factories import create_venue

DETAILED_TAGS = {
    "amenity": "restaurant",
    "name": "Ravintola Kämp",
    "cuisine": "regional",
    "lunch": "yes",
    "diet:vegan": "yes",
    "addr:street": "Esplanadi",
    "opening_hours": "Mo-Fr 11:00-22:00",
    "phone": "+358 9 123",
    "website": "example.org",
}


@pytest.fixture(autouse=True)
def map_points(import_elements):
    import_elements(
        build_node(1, {"amenity": "cafe", "name": "Fazer Café"}, lat=60.172),
        build_node(2, DETAILED_TAGS, lat=60.171),
        build_node(3, {"amenity": "cafe", "name": "Fazer Vantaa"}, lat=60.27),
        build_node(4, {"amenity": "cafe", "name": "Fazer Tampere"}, lat=61.5),
    )


def list_points(client, **parameters):
    query = {"lat": 60.17, "lng": 24.94, **parameters}
    return client.get("/venues/nearby-points", query_string=query).json["items"]


def test_lists_the_points_within_5_km_nearest_first(client):
    points = list_points(client)

    assert [(point["name"], point["distanceMeters"]) for point in points] == [
        ("Ravintola Kämp", 111),
        ("Fazer Café", 222),
    ]


def test_limit_bounds_the_list(client):
    assert len(list_points(client, limit=1)) == 1


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("KAMP", ["Ravintola Kämp"]),
        ("cafe fazer", ["Fazer Café"]),
        ("fa", ["Fazer Café", "Fazer Vantaa"]),
        ("ravintla", ["Ravintola Kämp"]),
        ("%", []),
        ("zzqqzz", []),
    ],
)
def test_searches_names_within_25_km(client, query, expected_names):
    assert [point["name"] for point in list_points(client, q=query)] == expected_names


def test_point_added_with_its_details_then_names_its_venue(client):
    point = list_points(client)[0]
    assert point.pop("venueId") is None
    del point["distanceMeters"]

    body = {**point, "clientKey": str(uuid.uuid4())}
    venue = client.post("/venues", json=body, headers=create_auth_headers()).json

    assert {name: venue[name] for name in point} == point
    assert list_points(client)[0]["venueId"] == venue["id"]


def test_point_of_a_merged_venue_names_the_surviving_venue(client):
    survivor = create_venue()
    create_venue(osm_id="node/2", merged_into_id=survivor.id, closed_at=get_now())

    assert list_points(client)[0]["venueId"] == str(survivor.id)


def test_all_points_are_read_with_one_statement(client, statements):
    statements.clear()

    list_points(client)

    assert len(statements) == 1


@pytest.mark.parametrize(
    ("query_string", "expected_field"),
    [("lat=60", "lng"), ("lat=91&lng=0", "lat"), ("lat=0&lng=0&limit=101", "limit")],
)
def test_invalid_parameter_is_named(client, query_string, expected_field):
    response = client.get(f"/venues/nearby-points?{query_string}")

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])
