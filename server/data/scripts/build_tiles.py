"""Builds tiles.mbtiles in the OpenMapTiles schema: the world to zoom 6, central Helsinki to 14.

Needs ogr2ogr (GDAL 3 with SpatiaLite), tilemaker 2.2, npm and micromamba. The argument is the
directory that holds tilemaker's config-openmaptiles.json and process-openmaptiles.lua.
"""

import argparse
import json
import sqlite3
import tempfile
from contextlib import closing
from pathlib import Path
from typing import Any, NamedTuple

import osmium

from crumbwise.config import DATA_DIRECTORY
from data.scripts.geonames import GeonamesPlace, read_geonames_places
from data.scripts.sources import (
    download_helsinki_extract,
    download_natural_earth,
    require_tools,
    run_tool,
)

WORLD_MAX_ZOOM = 6
STREET_MAX_ZOOM = 14
ATTRIBUTION = "© OpenMapTiles © OpenStreetMap contributors, Natural Earth, GeoNames"
MIN_POPULATION_BY_ZOOM = {3: 3_000_000, 4: 750_000, 5: 150_000, 6: 15_000}
MIN_CITY_POPULATION = 100_000


class WorldLayer(NamedTuple):
    name: str
    min_zoom: int
    max_zoom: int
    shapefile_name: str
    columns: str
    condition: str = "1"


# Subdividing the ocean saves clipping its whole polygon for each tile.
OCEAN_COLUMNS = "ST_Subdivide(geometry, 2000) AS geometry, 'ocean' AS class"
LAKE_COLUMNS = "geometry, 'lake' AS class"
BORDER_COLUMNS = (
    "geometry, 2 AS admin_level, 0 AS maritime, featurecla NOT LIKE 'International%' AS disputed"
)
COUNTRY_COLUMNS = (
    "MakePoint(label_x, label_y, 4326) AS geometry, 'country' AS class, "
    'name_en AS name, name_en AS "name:latin", labelrank AS rank'
)
WORLD_LAYERS = [
    WorldLayer("water", 0, 3, "ne_50m_ocean", OCEAN_COLUMNS),
    WorldLayer("water", 4, 6, "ne_10m_ocean", OCEAN_COLUMNS),
    WorldLayer("water", 2, 4, "ne_50m_lakes", LAKE_COLUMNS),
    WorldLayer("water", 5, 6, "ne_10m_lakes", LAKE_COLUMNS),
    WorldLayer("waterway", 5, 6, "ne_10m_rivers_lake_centerlines", "geometry, 'river' AS class"),
    WorldLayer("landuse", 6, 6, "ne_10m_urban_areas", "geometry, 'residential' AS class"),
    WorldLayer("boundary", 0, 3, "ne_50m_admin_0_boundary_lines_land", BORDER_COLUMNS),
    WorldLayer("boundary", 4, 6, "ne_10m_admin_0_boundary_lines_land", BORDER_COLUMNS),
    WorldLayer("place", 1, 2, "ne_10m_admin_0_countries", COUNTRY_COLUMNS, "labelrank <= 2"),
    WorldLayer("place", 3, 6, "ne_10m_admin_0_countries", COUNTRY_COLUMNS, "labelrank <= 6"),
]


def build_tiles(profile_directory: Path, output_path: Path) -> None:
    require_tools("ogr2ogr", "tilemaker")
    output_path.unlink(missing_ok=True)
    with tempfile.TemporaryDirectory() as directory_name:
        work_directory = Path(directory_name)
        build_world_tiles(work_directory, output_path)
        street_tiles_path = build_street_tiles(work_directory, profile_directory)
        merge_tiles(street_tiles_path, output_path)


def build_world_tiles(work_directory: Path, output_path: Path) -> None:
    geopackage_path = work_directory / "world.gpkg"
    layer_options: dict[str, dict[str, str | int]] = {}

    def add_layer(name: str, min_zoom: int, max_zoom: int, *source: str | Path) -> None:
        table_name = f"{name}_{min_zoom}_{max_zoom}_{len(layer_options)}"
        layer_options[table_name] = {"target_name": name, "minzoom": min_zoom, "maxzoom": max_zoom}
        options = ["-append", "-explodecollections", "-a_srs", "EPSG:4326", "-nln", table_name]
        run_tool("ogr2ogr", *options, "-nlt", "GEOMETRY", geopackage_path, *source)

    for layer in WORLD_LAYERS:
        shapefile_path = next(download_natural_earth().rglob(f"{layer.shapefile_name}.shp"))
        query = f"SELECT {layer.columns} FROM {layer.shapefile_name} WHERE {layer.condition}"
        source = [str(shapefile_path), "-dialect", "sqlite", "-sql", query]
        add_layer(layer.name, layer.min_zoom, layer.max_zoom, *source)

    towns = [place for place in read_geonames_places() if place.feature_code != "PPLX"]
    towns.sort(key=lambda town: -town.population)
    for zoom, min_population in MIN_POPULATION_BY_ZOOM.items():
        features = [build_town_feature(town) for town in towns if town.population >= min_population]
        geojson_path = work_directory / f"towns_{zoom}.geojson"
        geojson_path.write_text(json.dumps({"type": "FeatureCollection", "features": features}))
        add_layer("place", zoom, zoom, geojson_path)

    creation_options = [
        f"MAXZOOM={WORLD_MAX_ZOOM}",
        f"CONF={json.dumps(layer_options)}",
        "SIMPLIFICATION=2",
        "SIMPLIFICATION_MAX_ZOOM=1",
    ]
    arguments = [argument for option in creation_options for argument in ("-dsco", option)]
    mercator_bounds = ["-180", "-85.06", "180", "85.06"]
    run_tool("ogr2ogr", *arguments, "-clipsrc", *mercator_bounds, output_path, geopackage_path)


def build_town_feature(town: GeonamesPlace) -> dict[str, Any]:
    return {
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [town.lng, town.lat]},
        "properties": {
            "name": town.name,
            "name:latin": town.name,
            "class": "city" if town.population >= MIN_CITY_POPULATION else "town",
            "rank": 1 + sum(town.population < limit for limit in MIN_POPULATION_BY_ZOOM.values()),
        },
    }


def build_street_tiles(work_directory: Path, profile_directory: Path) -> Path:
    extract_path = work_directory / "helsinki.osm.pbf"
    remove_absent_node_references(download_helsinki_extract(), extract_path)

    config = json.loads((profile_directory / "config-openmaptiles.json").read_text())
    # The layers with a source read shapefiles, whose content the world tiles already have.
    config["layers"] = {
        name: layer for name, layer in config["layers"].items() if "source" not in layer
    }
    config["settings"]["minzoom"] = WORLD_MAX_ZOOM + 1
    config_path = work_directory / "config.json"
    config_path.write_text(json.dumps(config))

    output_path = work_directory / "streets.mbtiles"
    process_path = profile_directory / "process-openmaptiles.lua"
    options = ["--config", str(config_path), "--process", str(process_path)]
    run_tool("tilemaker", *options, "--input", extract_path, "--output", output_path)
    return output_path


def remove_absent_node_references(input_path: Path, output_path: Path) -> None:
    """Copy an extract without the references to nodes outside it, on which tilemaker aborts."""
    node_ids = set()
    processor = osmium.FileProcessor(input_path)
    with osmium.SimpleWriter(output_path, header=processor.header) as writer:
        for element in processor:
            if isinstance(element, osmium.osm.Node):
                node_ids.add(element.id)
            if isinstance(element, osmium.osm.Way):
                present_ids = [node.ref for node in element.nodes if node.ref in node_ids]
                if len(present_ids) >= 2:
                    writer.add_way(clip_way(element, present_ids))
            else:
                writer.add(element)


def clip_way(way: osmium.osm.Way, node_ids: list[int]) -> osmium.osm.mutable.Way:
    if way.tags.get("natural") == "coastline":
        # In this extract, each piece of coastline encloses a bay that opens to the extract's edge.
        return way.replace(nodes=[*node_ids, node_ids[0]], tags={"natural": "water"})
    return way.replace(nodes=node_ids)


def merge_tiles(street_tiles_path: Path, output_path: Path) -> None:
    with closing(sqlite3.connect(output_path, isolation_level=None)) as connection:
        # GDAL also writes tiles for the buffer beyond the edges of the world.
        connection.execute(
            "DELETE FROM tiles WHERE min(tile_column, tile_row) < 0 "
            "OR max(tile_column, tile_row) >= 1 << zoom_level"
        )
        connection.execute("ATTACH ? AS streets", [str(street_tiles_path)])
        connection.execute(
            "INSERT INTO tiles SELECT zoom_level, tile_column, tile_row, tile_data "
            "FROM streets.tiles"
        )
        (layers_json,) = connection.execute(
            "SELECT value FROM streets.metadata WHERE name = 'json'"
        ).fetchone()
        metadata = {
            "name": "Crumbwise",
            "format": "pbf",
            "minzoom": "0",
            "maxzoom": str(STREET_MAX_ZOOM),
            "attribution": ATTRIBUTION,
            "json": layers_json,
        }
        connection.execute("DELETE FROM main.metadata")
        connection.executemany("INSERT INTO main.metadata VALUES (?, ?)", metadata.items())
        connection.execute("VACUUM")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("profile_directory", type=Path)
    build_tiles(parser.parse_args().profile_directory, DATA_DIRECTORY / "tiles.mbtiles")
