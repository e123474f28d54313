import osmium
import pytest
from sqlalchemy import select

from crumbwise.extensions import db
from crumbwise.models.map_point import MapPoint
from tests.geo.factories import build_node, build_osm_xml, build_relation, build_way

CAFE = {"amenity": "cafe", "name": "Aino"}
CORNERS = [build_node(1, lat=60, lng=24), build_node(2, lat=60.002, lng=24.004)]


def list_points():
    columns = select(MapPoint.osm_id, MapPoint.name, MapPoint.lat, MapPoint.lng)
    return [tuple(row) for row in db.session.execute(columns.order_by(MapPoint.osm_id))]


@pytest.fixture
def pbf_content(tmp_path):
    path = tmp_path / "source.osm.pbf"
    with osmium.SimpleWriter(path) as writer:
        writer.add_node(osmium.osm.mutable.Node(id=1, location=(24.94, 60.17), tags=CAFE))
        writer.add_way(osmium.osm.mutable.Way(id=2, nodes=[1], tags={"highway": "path"}))
    return path.read_bytes()


@pytest.mark.parametrize("file_name", ["extract.osm.pbf", "EXTRACT.PBF", "v1.2 (1).osm.pbf"])
def test_imports_a_node_from_a_pbf_file(import_file, pbf_content, file_name):
    import_file("import-osm", file_name, pbf_content)

    assert list_points() == [("node/1", "Aino", 60.17, 24.94)]


def test_ignores_what_is_not_a_place_to_eat(import_elements):
    import_elements(build_node(1, {"shop": "supermarket", "name": "Alepa"}))

    assert list_points() == []


def test_way_is_placed_at_its_centre(import_elements):
    import_elements(*CORNERS, build_way(7, [1, 2], CAFE))

    assert list_points() == [("way/7", "Aino", 60.001, 24.002)]


def test_relation_is_placed_at_the_centre_of_its_ways(import_elements):
    import_elements(*CORNERS, build_way(7, [1, 2]), build_relation(9, [7, 8], CAFE))

    assert list_points() == [("relation/9", "Aino", 60.001, 24.002)]


def test_elements_may_come_in_any_order(import_elements):
    import_elements(build_relation(9, [7], CAFE), build_way(7, [1, 2]), *reversed(CORNERS))

    assert list_points() == [("relation/9", "Aino", 60.001, 24.002)]


def test_way_cut_by_the_edge_of_the_extract_uses_its_remaining_nodes(import_elements):
    import_elements(*CORNERS, build_way(7, [1, 99], CAFE))

    assert list_points() == [("way/7", "Aino", 60, 24)]


def test_element_that_the_file_repeats_is_stored_once(import_elements):
    import_elements(build_node(1, CAFE), build_node(1, CAFE))

    assert len(list_points()) == 1


def test_summary_counts_what_was_skipped_and_why(import_elements):
    result = import_elements(
        build_node(1, CAFE), build_node(2, {"amenity": "cafe"}), build_way(7, [98, 99], CAFE)
    )

    assert result.stdout.splitlines()[:4] == [
        "Places to eat: 3",
        "  1 stored as map points",
        "  1 skipped: no name",
        "  1 skipped: no position: its nodes are not in the file",
    ]


def test_repeat_import_updates_a_point_in_place(import_elements):
    import_elements(build_node(1, CAFE))

    import_elements(build_node(1, {**CAFE, "name": "Eino"}, lat=61))

    assert list_points() == [("node/1", "Eino", 61, 24.94)]


def test_truncated_pbf_file_changes_nothing(import_file, pbf_content):
    result = import_file("import-osm", "extract.osm.pbf", pbf_content[:-5])

    assert (result.exit_code, list_points()) == (1, [])
    assert "The file is truncated" in result.stderr


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        ("extract.osm", build_osm_xml(build_node(1, CAFE), build_way(7, [1]))[:-20]),
        ("extract.osm", build_osm_xml(build_node(1, CAFE), build_node(2, CAFE, lat="north"))),
        ("extract.osm", "<html><body>Not found</body></html>"),
        ("extract.osm.pbf", "<html><body>Not found</body></html>"),
        ("extract.osm.pbf", ""),
        ("extract.csv", "name,lat,lng"),
    ],
    ids=["truncated", "bad coordinate", "HTML as XML", "HTML as PBF", "empty", "other format"],
)
def test_invalid_file_changes_nothing(import_file, file_name, content):
    result = import_file("import-osm", file_name, content)

    assert (result.exit_code, list_points()) == (1, [])
    assert f"Nothing was imported from {file_name}." in result.stderr
