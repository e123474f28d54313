import shutil

import pytest

from crumbwise.config import DATA_DIRECTORY
from crumbwise.extensions import db
from crumbwise.models.map_point import MapPoint
from crumbwise.services.bundled_data import (
    MAP_POINTS_FILE_NAME,
    PLACES_FILE_NAME,
    POSTAL_CODES_FILE_NAME,
    load_bundled_data,
)
from crumbwise.services.geo.postal_dump import PostalRow
from data.scripts.json_lines import write_json_lines
from tests.geo.factories import build_node, build_place, build_postal_line

HELSINKI = build_place(1, "Helsinki", "FI", 60.17, 24.94, 658_864)
HELSINKI_CODE = PostalRow("FI", "00100", "Helsinki", None, 60.17, 24.94)
ESPOO_CODE = PostalRow("FI", "02210", "Espoo", None, 60.17, 24.74)
ATENEUM_BISTRO_NODE_ID = 4518279089


@pytest.fixture
def data_directory(app, tmp_path):
    write_json_lines(tmp_path / PLACES_FILE_NAME, [HELSINKI])
    write_json_lines(tmp_path / POSTAL_CODES_FILE_NAME, [HELSINKI_CODE, ESPOO_CODE])
    shutil.copy(DATA_DIRECTORY / MAP_POINTS_FILE_NAME, tmp_path)
    return tmp_path


def test_loads_places_postal_codes_and_map_points(data_directory, search_places):
    load_bundled_data(data_directory)

    assert search_places("helsinki")[0]["name"] == search_places("00100")[0]["name"] == "Helsinki"
    assert db.session.get(MapPoint, f"node/{ATENEUM_BISTRO_NODE_ID}").name == "Ateneum Bistro"


def test_second_load_does_nothing(data_directory):
    load_bundled_data(data_directory)

    assert load_bundled_data(data_directory) == []


def test_changed_file_replaces_its_earlier_version(data_directory, search_places):
    load_bundled_data(data_directory)
    write_json_lines(data_directory / POSTAL_CODES_FILE_NAME, [HELSINKI_CODE])

    assert load_bundled_data(data_directory) == [POSTAL_CODES_FILE_NAME]
    assert search_places("02210") == []


def test_changed_file_keeps_an_imported_postal_code(data_directory, import_dump, search_places):
    load_bundled_data(data_directory)
    import_dump(build_postal_line("FI", "00100", "Kamppi", 60.168, 24.93))
    write_json_lines(data_directory / POSTAL_CODES_FILE_NAME, [HELSINKI_CODE])

    load_bundled_data(data_directory)

    assert [place["name"] for place in search_places("00100")] == ["Kamppi"]


def test_load_keeps_an_imported_map_point(data_directory, import_elements):
    import_elements(build_node(ATENEUM_BISTRO_NODE_ID, {"amenity": "cafe", "name": "Renamed"}))

    load_bundled_data(data_directory)

    assert db.session.get(MapPoint, f"node/{ATENEUM_BISTRO_NODE_ID}").name == "Renamed"
