import json

import pytest

from crumbwise.clock import get_now
from tests.factories import create_user
from tests.venue_factories import create_venue


@pytest.fixture
def export_features(run_command):
    return lambda: json.loads(run_command("venues", "export").stdout)["features"]


def test_empty_table_gives_a_collection_with_its_licence(run_command, tmp_path):
    run_command("venues", "export", tmp_path / "venues.geojson")

    assert json.loads((tmp_path / "venues.geojson").read_bytes()) == {
        "type": "FeatureCollection",
        "license": "ODbL-1.0",
        "attribution": "© OpenStreetMap contributors, Crumbwise contributors",
        "features": [],
    }


def test_venue_is_a_point_with_longitude_first(export_features):
    venue = create_venue(lat=60.17, lng=24.94, osm_id="node/1")

    (feature,) = export_features()

    assert feature["geometry"] == {"type": "Point", "coordinates": [24.94, 60.17]}
    assert (feature["id"], feature["properties"]["osmId"]) == (str(venue.id), "node/1")


def test_markup_in_a_name_stays_text(export_features):
    name = '</script><img src=x onerror=alert(1)> "寿司"'
    create_venue(name=name)

    assert export_features()[0]["properties"]["name"] == name


def test_closed_venue_is_marked_and_merged_venue_is_left_out(export_features):
    survivor = create_venue(name="Open")
    create_venue(name="Closed", closed_at=get_now())
    create_venue(name="Merged", closed_at=get_now(), merged_into_id=survivor.id)

    properties = [feature["properties"] for feature in export_features()]

    assert {item["name"]: item["isClosed"] for item in properties} == {
        "Open": False,
        "Closed": True,
    }


def test_export_does_not_identify_the_creator(run_command):
    user = create_user()
    create_venue(created_by_id=user.id)

    assert str(user.id) not in run_command("venues", "export").stdout
