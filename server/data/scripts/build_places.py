"""Builds places.jsonl.gz and country_names.json. Needs npm, micromamba and ogr2ogr."""

import json
import tempfile
from collections import defaultdict
from pathlib import Path

from crumbwise.config import DATA_DIRECTORY
from crumbwise.services.bundled_data import PLACES_FILE_NAME
from crumbwise.services.geo.gazetteer import PlaceRow
from crumbwise.services.geo.search_terms import COUNTRY_NAMES_PATH, create_search_key
from data.scripts.geonames import (
    GeonamesPlace,
    read_geonames_places,
    read_region_names,
    update_admin1_codes,
)
from data.scripts.json_lines import write_json_lines
from data.scripts.sources import download_natural_earth, require_tools, run_tool

COUNTRY_NAME_COLUMNS = [
    "NAME",
    "NAME_LONG",
    "ISO_A3_EH",
    *(f"NAME_{language}" for language in ("EN", "DE", "ES", "FR", "IT", "NL", "PT")),
]


def build_places() -> None:
    region_names = read_region_names("admin1")
    places = update_admin1_codes(read_geonames_places())
    rows = [build_place_row(place, region_names) for place in places]
    write_json_lines(DATA_DIRECTORY / PLACES_FILE_NAME, rows)


def build_place_row(place: GeonamesPlace, region_names: dict[str, str]) -> PlaceRow:
    # Of the names that share a search key, the shortest is kept.
    names = sorted(place.alternate_names, key=lambda name: (-len(name.encode()), name))
    names_by_key = {create_search_key(name): name for name in names}
    redundant_keys = {"", create_search_key(place.name)}
    return PlaceRow(
        id=place.id,
        name=place.name,
        region=region_names.get(f"{place.country_code}.{place.admin1_code}"),
        region_code=place.admin1_code if place.admin1_code.isalpha() else None,
        country_code=place.country_code,
        lat=round(place.lat, 4),
        lng=round(place.lng, 4),
        population=place.population,
        alternate_names=sorted(
            name for key, name in names_by_key.items() if key not in redundant_keys
        ),
    )


def build_country_names() -> None:
    require_tools("ogr2ogr")
    shapefile_path = download_natural_earth() / "cultural/ne_10m_admin_0_countries.shp"
    with tempfile.TemporaryDirectory() as directory_name:
        geojson_path = Path(directory_name) / "countries.geojson"
        run_tool("ogr2ogr", "-nlt", "NONE", geojson_path, shapefile_path)
        countries = [
            item["properties"] for item in json.loads(geojson_path.read_bytes())["features"]
        ]

    names_by_code: dict[str, set[str]] = defaultdict(set)
    for country in countries:
        if country["ISO_A2_EH"].isalpha():
            names_by_code[country["ISO_A2_EH"]].update(map(country.get, COUNTRY_NAME_COLUMNS))
    lines = [
        f'  "{code}": {json.dumps(sorted(names), ensure_ascii=False)}'
        for code, names in sorted(names_by_code.items())
    ]
    COUNTRY_NAMES_PATH.write_text("{\n" + ",\n".join(lines) + "\n}\n", encoding="utf-8")


if __name__ == "__main__":
    build_places()
    build_country_names()
