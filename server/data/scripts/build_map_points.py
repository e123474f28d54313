"""Builds helsinki_map_points.osm.pbf: the extract's places to eat. Needs micromamba."""

import osmium

from crumbwise.config import DATA_DIRECTORY
from crumbwise.services.bundled_data import MAP_POINTS_FILE_NAME
from crumbwise.services.geo.osm_tags import FOOD_TAGS
from data.scripts.sources import download_helsinki_extract


def build_map_points() -> None:
    extract_path = download_helsinki_extract()
    elements = osmium.FileProcessor(extract_path).with_filter(osmium.filter.TagFilter(*FOOD_TAGS))
    output_path = DATA_DIRECTORY / MAP_POINTS_FILE_NAME
    with osmium.BackReferenceWriter(output_path, extract_path, overwrite=True) as writer:
        for element in elements:
            writer.add(element)


if __name__ == "__main__":
    build_map_points()
