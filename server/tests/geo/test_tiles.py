import gzip
import sqlite3
from contextlib import closing

import pytest

from crumbwise.config import DATA_DIRECTORY

GZIPPED_TILE = gzip.compress(b"gzipped tile")


@pytest.fixture
def config(config, tmp_path):
    """A file laid out as planet files are: `tiles` is a view over deduplicated content."""
    tiles_path = tmp_path / "my region #1.mbtiles"
    with closing(sqlite3.connect(tiles_path)) as connection, connection:
        connection.executescript(
            "CREATE TABLE map (zoom_level, tile_column, tile_row, tile_id);"
            "CREATE TABLE images (tile_id, tile_data);"
            "CREATE VIEW tiles AS SELECT * FROM map JOIN images USING (tile_id);"
            "INSERT INTO map VALUES (2, 1, 3, 1), (2, 2, 3, 2);"
        )
        connection.execute("INSERT INTO images VALUES (1, ?), (2, ?)", [GZIPPED_TILE, b"raw tile"])
    return {**config, "TILES_PATH": tiles_path}


def test_sends_the_stored_gzip_bytes_of_the_row_counted_from_the_north(client):
    response = client.get("/tiles/2/1/0.pbf", headers={"Accept-Encoding": "zstd, gzip"})

    assert (response.data, response.content_encoding) == (GZIPPED_TILE, "gzip")
    assert response.mimetype == "application/vnd.mapbox-vector-tile"


def test_decompresses_for_a_client_without_gzip(client):
    response = client.get("/tiles/2/1/0.pbf")

    assert (response.data, response.content_encoding) == (b"gzipped tile", None)


def test_uncompressed_tile_is_not_labelled_as_gzip(client):
    response = client.get("/tiles/2/2/0.pbf", headers={"Accept-Encoding": "gzip"})

    assert (response.data, response.content_encoding) == (b"raw tile", None)


@pytest.mark.parametrize("address", ["2/1/3", "2/4/0", "999999/0/0", f"2/0/{10**30}"])
def test_absent_tile_is_204(client, address):
    assert client.get(f"/tiles/{address}.pbf").status_code == 204


@pytest.mark.parametrize("address", ["2/1/0", "2/1/3"])
def test_present_and_absent_tiles_are_cacheable_from_any_origin(client, address):
    response = client.get(f"/tiles/{address}.pbf", headers={"Origin": "null"})

    assert response.headers["Access-Control-Allow-Origin"] == "*"
    assert response.headers["Cache-Control"] == "public, max-age=86400"


def test_unchanged_tile_is_304(client):
    etag = client.get("/tiles/2/1/0.pbf").headers["ETag"]

    assert client.get("/tiles/2/1/0.pbf", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(
    ("address", "expected_label"), [("6/31/21", b"London"), ("14/9327/4742", b"Mikonkatu")]
)
def test_bundled_file_has_world_towns_and_helsinki_streets(app, client, address, expected_label):
    app.config["TILES_PATH"] = DATA_DIRECTORY / "tiles.mbtiles"

    assert expected_label in client.get(f"/tiles/{address}.pbf").data
